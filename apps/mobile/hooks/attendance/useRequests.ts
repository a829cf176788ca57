import { requestEffects } from '@ttpm/domain/attendance/edits';
import type { Change, CorrectionRequest } from '@ttpm/domain/attendance/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecords } from '@/hooks/data/useRecords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

const requests: Collection<'GET /attendance/requests'> = {
  records: 'GET /attendance/requests',
  scope: 'orgId',
  follows: ['requests'],
  matches: ({ employeeId, status }, filter) =>
    employeeId === filter.employeeId && status === filter.status,
  order: (a, b) => compareText(b.date, a.date),
  effects: requestEffects,
};

export const usePendingRequests = (employeeId: string | null) =>
  useRecords(
    requests,
    { employeeId: employeeId ?? undefined, status: 'pending' },
    { pageSize: 200, enabled: Boolean(employeeId) },
  );

export function useRequestEdits() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id: orgId, employeeId } = useWorkspace();
  const { submit, queue } = useEdits();
  return {
    request: (change: Change) =>
      submit({
        kind: 'requestCorrection',
        input: { ...change, orgId, id: newId() },
        shown: { employeeId: employeeId ?? '' },
        label: t('queued.request', { date: format.day(change.date) }),
      }),
    withdraw: ({ id, date }: CorrectionRequest) =>
      queue({
        kind: 'withdrawRequest',
        input: { id },
        label: t('queued.withdraw', { date: format.day(date) }),
      }),
  };
}

export type Verdict = 'approve' | 'reject';

/** The version makes sure that what is approved is what was on screen. */
export const useDecideRequest = ({ id, version }: CorrectionRequest, verdict: Verdict) =>
  useOnlineAction((call, note: string) =>
    call(`POST /attendance/requests/:id/${verdict}`, { id, note, version }),
  );
