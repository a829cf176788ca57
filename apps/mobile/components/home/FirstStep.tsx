import { useTranslation } from 'react-i18next';
import { Card, Line } from '@/components/ui/Card';
import { usePeople } from '@/hooks/people/usePeople';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';

/** Shown until the organization has a second person, invited or active. */
export function FirstStep() {
  const { t } = useTranslation('people');
  const pages = usePages();
  const mayInvite = useCan('invite');
  const people = usePeople().data?.filter(({ status }) => status !== 'removed');
  if (!mayInvite || people?.length !== 1) return null;
  return (
    <Card edge="link">
      <Line
        icon="user-plus"
        title={t('invite.first')}
        caption={t('invite.firstHint')}
        onPress={() => pages.open('directory')}
      />
    </Card>
  );
}
