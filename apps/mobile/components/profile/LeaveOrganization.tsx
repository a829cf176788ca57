import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '@/components/people/ConfirmedAction';
import { useLeaveOrganization } from '@/hooks/people/useMembers';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

export function LeaveOrganization() {
  const { t } = useTranslation('people');
  const { name: orgName } = useWorkspace();
  const leaving = useLeaveOrganization();
  return (
    <ConfirmedAction
      icon="log-out"
      label={t('member.leave.label')}
      title={t('member.leave.title', { orgName })}
      message={t('member.leave.message')}
      onConfirm={() => leaving.run().then(() => router.replace('/choose'))}
    />
  );
}
