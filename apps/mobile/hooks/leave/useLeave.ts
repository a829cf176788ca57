import type { LeaveBalances, LeaveForm, LeaveRequest, TimeAway } from '@ttpm/domain/leave/schemas';
import type { WorkCalendar } from '@ttpm/domain/schedule/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';

type Filter = Partial<Pick<LeaveRequest, 'employeeId' | 'status'>>;

const soonestFirst = (a: TimeAway, b: TimeAway) =>
  compareText(a.startDate + a.id, b.startDate + b.id);

const requests: Collection<LeaveRequest, Filter> = {
  path: '/leave',
  scope: 'orgId',
  areas: ['leave'],
  follows: ['leave', 'people'],
  matches: (request, { employeeId = request.employeeId, status = request.status }) =>
    request.employeeId === employeeId && request.status === status,
  compare: (a, b) => soonestFirst(b, a),
};
const waitingRequests = { ...requests, compare: soonestFirst };

const timeAway: Collection<TimeAway> = {
  path: '/leave/away',
  scope: 'orgId',
  areas: [],
  follows: ['leave'],
  compare: soonestFirst,
};

export const useOwnLeave = () =>
  useRecords(requests, { employeeId: useWorkspace().employeeId ?? undefined });

export const useTeamLeave = (status: LeaveRequest['status']) =>
  useRecords(status === 'pending' ? waitingRequests : requests, { status });

/** The people who are on approved leave today, each with their last day of it. */
export function useAwayToday(): Map<string, string> {
  const today = useFormat().today();
  const away = useRecords(timeAway, {}, { pageSize: 200, enabled: useCan('seeLeave') }).data ?? [];
  const current = away.filter(({ startDate, endDate }) => startDate <= today && today <= endDate);
  return new Map(current.map(({ employeeId, endDate }) => [employeeId, endDate]));
}

/** Requests that are still unsent count as pending too. */
export function useOwnBalances(): LeaveBalances | undefined {
  const { id: orgId } = useWorkspace();
  const { data } = useServer<LeaveBalances>({
    workspaceId: orgId,
    path: '/leave/balances',
    params: { orgId },
    follows: ['leave', 'people'],
  });
  const unsent = usePendingEdits(requests.path)
    .filter(({ path, problem }) => path === requests.path && !problem)
    .map(({ seen }) => seen as LeaveRequest);
  const withUnsent = (type: keyof LeaveBalances, { balance, pending }: LeaveBalances['sick']) => ({
    balance,
    pending: unsent.reduce(
      (sum, request) => (request.type === type ? sum + request.days : sum),
      pending,
    ),
  });
  return (
    data && { vacation: withUnsent('vacation', data.vacation), sick: withUnsent('sick', data.sick) }
  );
}

/** One's own days off between two dates. Until they are known, the weekend stands in. */
export function useOwnCalendar(from: string, to: string, enabled: boolean) {
  const { id: orgId, weekend } = useWorkspace();
  const { data } = useServer<WorkCalendar>({
    workspaceId: orgId,
    path: '/work-calendar',
    params: { orgId, from, to },
    follows: ['schedule', 'workspaces'],
    enabled,
  });
  return { calendar: data ?? { weekend, holidays: {}, periods: [] }, isExact: data !== undefined };
}

export function useLeaveEdits() {
  const { t } = useTranslation('leave');
  const { id: orgId, employeeId } = useWorkspace();
  const { submit } = useEdits();
  const edits = editsTo(requests);
  const undecided = {
    status: 'pending',
    reviewerId: null,
    reviewerName: null,
    reviewNote: null,
  } as const;
  return {
    request(form: LeaveForm, days: number) {
      const draft = {
        ...form,
        ...undecided,
        orgId,
        days,
        employeeId: employeeId ?? '',
        employeeName: '',
        balance: null,
      };
      return submit(
        edits.create(
          t('request'),
          { ...form, orgId },
          { ...draft, createdAt: new Date().toISOString() },
        ),
      );
    },
    cancel: (request: LeaveRequest) =>
      submit(edits.act(t('cancelLeave'), request, 'cancel', { status: 'cancelled' })),
  };
}

export type Verdict = 'approve' | 'reject';

export const useDecideLeave = ({ id, version }: LeaveRequest, verdict: Verdict) =>
  useOnlineAction((note: string) => ({
    method: 'POST',
    path: `/leave/${id}/${verdict}`,
    body: { note, version },
  }));

export function useLeaveFigure() {
  const { t } = useTranslation('leave');
  return { figure: useOwnBalances()?.vacation.balance, caption: t('vacationLeft') };
}

export function useApprovalsFigure() {
  const { t } = useTranslation('leave');
  const { data, hasMore } = useTeamLeave('pending');
  return { figure: data && `${data.length}${hasMore ? '+' : ''}`, caption: t('waiting') };
}
