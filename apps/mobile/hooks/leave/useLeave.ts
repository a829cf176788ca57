import { balanceEffects, leaveEffects } from '@ttpm/domain/leave/edits';
import {
  spanProblem,
  type LeaveBalances,
  type LeaveForm,
  type LeaveRequest,
  type Span,
  type TimeAway,
} from '@ttpm/domain/leave/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits, useWithUnsent } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

const soonestFirst = (a: TimeAway, b: TimeAway) =>
  compareText(a.startDate + a.id, b.startDate + b.id);

const requests: Collection<'GET /leave'> = {
  records: 'GET /leave',
  scope: 'orgId',
  follows: ['leave', 'people'],
  matches: (request, { employeeId = request.employeeId, status = request.status }) =>
    request.employeeId === employeeId && request.status === status,
  order: (a, b) => soonestFirst(b, a),
  effects: leaveEffects,
};
const waitingRequests = { ...requests, order: soonestFirst };

const timeAway: Collection<'GET /leave/away'> = {
  records: 'GET /leave/away',
  scope: 'orgId',
  follows: ['leave'],
  order: soonestFirst,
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

/** One's own, unless somebody is named. One's own unsent requests count as pending too. */
export function useBalances(employeeId?: string): LeaveBalances | undefined {
  const { id: orgId } = useWorkspace();
  const { data } = useServer(
    'GET /leave/balances',
    { orgId, ...(employeeId && { employeeId }) },
    { follows: ['leave', 'people'] },
  );
  const withUnsent = useWithUnsent(balanceEffects);
  return data && (employeeId ? data : withUnsent(data));
}

/** Someone's days off in a span, one's own by default. Until they are known, the weekend stands in. */
export function useLeaveCalendar({ startDate: from, endDate: to }: Span, employeeId?: string) {
  const enabled = spanProblem(from, to) === undefined;
  const { id: orgId, weekend } = useWorkspace();
  const { data } = useServer(
    'GET /work-calendar',
    { orgId, from, to, ...(employeeId && { employeeId }) },
    { follows: ['schedule', 'workspaces'], enabled },
  );
  return { calendar: data ?? { weekend, holidays: {}, periods: [] }, isExact: data !== undefined };
}

export function useLeaveEdits() {
  const { t } = useTranslation('leave');
  const { id: orgId, employeeId } = useWorkspace();
  const { submit } = useEdits();
  return {
    /** For oneself, unless a person is given. */
    request: (form: LeaveForm, days: number, person?: { id: string; name: string }) =>
      submit({
        kind: 'requestLeave',
        input: { ...form, orgId, id: newId(), ...(person && { employeeId: person.id }) },
        shown: {
          days,
          employeeId: person?.id ?? employeeId ?? '',
          employeeName: person?.name ?? '',
        },
        label: t(person ? 'enter' : 'request'),
      }),
    shorten: ({ id }: LeaveRequest, span: Span, days: number) =>
      submit({
        kind: 'shortenLeave',
        input: { ...span, id },
        shown: { days },
        label: t('shortenTitle'),
      }),
    cancel: ({ id }: LeaveRequest) =>
      submit({ kind: 'cancelLeave', input: { id }, label: t('cancelLeave') }),
  };
}

export type Verdict = 'approve' | 'reject';

export const useDecideLeave = ({ id, version }: LeaveRequest, verdict: Verdict) =>
  useOnlineAction((call, note: string) =>
    call(`POST /leave/:id/${verdict}`, { id, note, version }),
  );

export function useLeaveFigure() {
  const { t } = useTranslation('leave');
  return { figure: useBalances()?.vacation.balance, caption: t('vacationLeft') };
}

export function useApprovalsFigure() {
  const { t } = useTranslation('leave');
  const { data, hasMore } = useTeamLeave('pending');
  return { figure: data && `${data.length}${hasMore ? '+' : ''}`, caption: t('waiting') };
}
