import { balanceEffects, leaveEffects } from '@ttpm/domain/leave/edits';
import type { LeaveBalances, LeaveForm, LeaveRequest, TimeAway } from '@ttpm/domain/leave/schemas';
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

/** Requests that are still unsent count as pending too. */
export function useOwnBalances(): LeaveBalances | undefined {
  const { id: orgId } = useWorkspace();
  const { data } = useServer('GET /leave/balances', { orgId }, { follows: ['leave', 'people'] });
  const withUnsent = useWithUnsent(balanceEffects);
  return data && withUnsent(data);
}

/** One's own days off between two dates. Until they are known, the weekend stands in. */
export function useOwnCalendar(from: string, to: string, enabled: boolean) {
  const { id: orgId, weekend } = useWorkspace();
  const { data } = useServer(
    'GET /work-calendar',
    { orgId, from, to },
    { follows: ['schedule', 'workspaces'], enabled },
  );
  return { calendar: data ?? { weekend, holidays: {}, periods: [] }, isExact: data !== undefined };
}

export function useLeaveEdits() {
  const { t } = useTranslation('leave');
  const { id: orgId, employeeId } = useWorkspace();
  const { submit } = useEdits();
  return {
    request: (form: LeaveForm, days: number) =>
      submit({
        kind: 'requestLeave',
        input: { ...form, orgId, id: newId() },
        shown: { days, employeeId: employeeId ?? '' },
        label: t('request'),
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
  return { figure: useOwnBalances()?.vacation.balance, caption: t('vacationLeft') };
}

export function useApprovalsFigure() {
  const { t } = useTranslation('leave');
  const { data, hasMore } = useTeamLeave('pending');
  return { figure: data && `${data.length}${hasMore ? '+' : ''}`, caption: t('waiting') };
}
