import type { Change, CorrectionRequest } from '@ttpm/domain/attendance/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecords } from '@/hooks/data/useRecords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const requests: Collection<CorrectionRequest, { employeeId: string | null; status: 'pending' }> = {
  path: '/attendance/requests',
  scope: 'orgId',
  areas: ['requests'],
  follows: ['requests'],
  matches: ({ employeeId, status }, filter) =>
    employeeId === filter.employeeId && status === filter.status,
  compare: (a, b) => compareText(b.date, a.date),
};

export const usePendingRequests = (employeeId: string | null) =>
  useRecords(
    requests,
    { employeeId, status: 'pending' },
    { pageSize: 200, enabled: Boolean(employeeId) },
  );

export function useRequestEdits() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id: orgId, employeeId } = useWorkspace();
  const { submit, queue } = useEdits();
  const edits = editsTo(requests);

  function request(change: Change) {
    const { date, reason, checkIn = null, checkOut = null } = change;
    const label = t('queued.request', { date: format.day(date) });
    return submit(
      edits.create(
        label,
        { ...change, orgId },
        {
          employeeId: employeeId ?? '',
          employeeName: '',
          date,
          checkIn,
          checkOut,
          voidsDay: change.checkIn === null,
          reason,
          taps: [],
          status: 'pending',
          reviewerName: null,
          reviewNote: null,
          createdAt: new Date().toISOString(),
        },
      ),
    );
  }

  function withdraw(pending: CorrectionRequest) {
    const label = t('queued.withdraw', { date: format.day(pending.date) });
    return queue(edits.act(label, pending, 'withdraw', { status: 'withdrawn' }));
  }

  return { request, withdraw };
}

export type Verdict = 'approve' | 'reject';

/** The version makes sure that what is approved is what was on screen. */
export const useDecideRequest = ({ id, version }: CorrectionRequest, verdict: Verdict) =>
  useOnlineAction((note: string) => ({
    method: 'POST',
    path: `${requests.path}/${id}/${verdict}`,
    body: { note, version },
  }));
