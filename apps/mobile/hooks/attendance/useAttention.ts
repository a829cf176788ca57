import type { Attention } from '@ttpm/domain/attendance/schemas';
import type { Area } from '@ttpm/domain/events';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useSheet } from './useDays';

const follows: Area[] = ['attendance', 'requests'];

export const useAttention = () => useSheet<Attention>('attention', {}, follows);

export const useAttentionCount = () =>
  useSheet<Pick<Attention, 'count'>>('attention/count', {}, follows).data?.count;

export function useConfirmCheckIns() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((ids: string[]) => ({
    method: 'POST',
    path: '/attendance/confirm',
    body: { orgId, ids },
  }));
}
