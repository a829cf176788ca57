import type { Membership } from '@ttpm/domain/organizations/schemas';
import { useTranslation } from 'react-i18next';
import { InviteButton } from '@/components/people/InviteSheet';
import { PersonSummary } from '@/components/people/PersonSummary';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { useMembers } from '@/hooks/people/useMembers';
import { usePages } from '@/hooks/workspaces/useWorkspace';

function MemberCard({ member }: { member: Membership }) {
  const pages = usePages();
  return (
    <Card onPress={() => pages.open(`directory/${member.employeeId}`)}>
      <PersonSummary {...member} caption={member.inviteEmail} />
    </Card>
  );
}

const renderMember = (member: Membership) => <MemberCard member={member} />;

export function MembersScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <RecordList
      title={t('members.title')}
      subtitle={t('members.subtitle')}
      backTo="settings"
      action={<InviteButton />}
      list={useMembers()}
      renderItem={renderMember}
      empty={{ icon: 'users', message: t('common:nothingFound') }}
    />
  );
}
