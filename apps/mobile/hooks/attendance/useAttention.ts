import type { Area } from '@ttpm/domain/events';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const follows: Area[] = ['attendance', 'requests'];

export const useAttention = () =>
  useServer('GET /attendance/attention', { orgId: useWorkspace().id }, { follows });

export const useAttentionCount = () =>
  useServer('GET /attendance/attention/count', { orgId: useWorkspace().id }, { follows }).data
    ?.count;

export function useConfirmCheckIns() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, ids: string[]) => call('POST /attendance/confirm', { orgId, ids }));
}
