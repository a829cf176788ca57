import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Empty, NotLoaded } from '@/components/ui/States';
import { space } from '@/constants/theme';
import { WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { useWorkspaces } from '@/hooks/workspaces/useWorkspaces';
import { usePreferences } from '@/stores/preferences';
import { Header } from './Header';
import { Shell } from './Shell';

export function OpenWorkspace({ id, children }: { id: string; children: ReactNode }) {
  const { t } = useTranslation();
  const workspaces = useWorkspaces();
  const workspace = workspaces.data?.find((candidate) => candidate.id === id);
  const lastWorkspaceId = workspace?.id;
  useEffect(() => {
    usePreferences.setState({ lastWorkspaceId });
  }, [lastWorkspaceId]);

  if (workspace) {
    return (
      <WorkspaceContext key={id} value={workspace}>
        <Shell>{children}</Shell>
      </WorkspaceContext>
    );
  }
  const switchWorkspace = {
    label: t('workspaces.switch'),
    onPress: () => router.replace('/choose'),
  };
  return (
    <>
      <Header title={t('appName')} />
      <Column role="main" style={{ padding: space.lg }}>
        {workspaces.data ? (
          <Empty icon="lock" message={t('errors.forbidden')} action={switchWorkspace} />
        ) : (
          <NotLoaded {...workspaces} />
        )}
      </Column>
    </>
  );
}
