import type { OvertimeDecision } from '@ttpm/domain/attendance/inputs';
import type { AttendanceRecord } from '@ttpm/domain/attendance/schemas';
import type { Area } from '@ttpm/domain/events';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useRefetchAt } from './useRefetchAt';

const follows: Area[] = ['attendance', 'requests'];

export const useAttention = () =>
  useRefetchAt(useServer('GET /attendance/attention', { orgId: useWorkspace().id }, { follows }));

export const useAttentionCount = () =>
  useRefetchAt(
    useServer('GET /attendance/attention/count', { orgId: useWorkspace().id }, { follows }),
  ).data?.count;

export type Settlement = 'confirm' | 'applyBreak' | OvertimeDecision['status'];

/** Settles some days in one way. The versions make sure that they are as they were on screen. */
export function useSettle(settlement: Settlement) {
  const { t } = useTranslation('attendance');
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, days: AttendanceRecord[]) => {
    const records = days.map(({ id, version }) => ({ id, version }));
    switch (settlement) {
      case 'confirm':
        return call('POST /attendance/confirm', { orgId, ids: days.map(({ id }) => id) });
      case 'applyBreak':
        return call('POST /attendance/corrections/planned-breaks', {
          orgId,
          records,
          reason: t('reasons.plannedBreak'),
        });
      case 'approved':
      case 'declined':
        return call('POST /attendance/overtime', { orgId, records, status: settlement });
    }
  });
}
