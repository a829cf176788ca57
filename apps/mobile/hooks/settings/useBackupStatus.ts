import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

/** Follows the bell, which rings when a backup is overdue. */
export const useBackupStatus = () =>
  useServer('GET /backups/latest', { orgId: useWorkspace().id }, { follows: ['bell'] });
