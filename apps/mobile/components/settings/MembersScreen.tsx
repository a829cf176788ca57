import type { Membership } from '@ttpm/domain/organizations/schemas';
import { useTranslation } from 'react-i18next';
import { InviteButton } from '@/components/people/InviteSheet';
import { RoleBadges } from '@/components/people/RoleBadges';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/Table';
import { useMembers } from '@/hooks/people/useMembers';
import { usePages } from '@/hooks/workspaces/useWorkspace';

export function MembersScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const pages = usePages();
  const open = (member: Membership) => pages.open(`directory/${member.employeeId}`);
  const columns: TableColumn<Membership>[] = [
    {
      key: 'name',
      title: t('common:fields.name'),
      cell: ({ name }) => name,
      sortValue: ({ name }) => name,
    },
    {
      key: 'email',
      title: t('common:fields.email'),
      cell: ({ inviteEmail }) => inviteEmail,
      sortValue: ({ inviteEmail }) => inviteEmail,
    },
    {
      key: 'role',
      title: t('common:fields.role'),
      cell: (member) => <RoleBadges {...member} />,
      sortValue: ({ role }) => t(`common:values.role.${role}`),
    },
  ];
  return (
    <RecordList
      title={t('members.title')}
      subtitle={t('members.subtitle')}
      backTo="settings"
      action={<InviteButton />}
      list={useMembers()}
      dense
      renderItem={(member) => (
        <ListRow
          title={member.name}
          caption={member.inviteEmail}
          start={<Avatar name={member.name} employeeId={member.employeeId} />}
          end={<RoleBadges {...member} />}
          onPress={() => open(member)}
        />
      )}
      table={{ columns, onOpen: open }}
      empty={{ icon: 'users', message: t('common:nothingFound') }}
    />
  );
}
