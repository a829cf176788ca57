import { setImmediate as letOthersRun } from 'node:timers/promises';
import { employedDatesIn, leaveDatesIn, type LeaveFacts } from '@ttpm/domain/leave/counting';
import { notify } from '../bell/notify';
import { announce, type FactChange, type WriteContext } from '../http/context';
import { countedColumns, loadLeaveFacts, moveDays } from './counting';
import type { LeaveRow } from './tables';

const requestsPerTurn = 100;

function readStanding({ db, actor }: WriteContext, { employeeIds, from, to }: FactChange) {
  let requests = db
    .selectFrom('leaveRequests')
    .selectAll()
    .where('status', 'in', ['pending', 'approved']);
  requests = employeeIds
    ? requests.where('employeeId', 'in', employeeIds)
    : requests.where('orgId', '=', actor.workspaceId);
  if (from) requests = requests.where('endDate', '>=', from);
  if (to) requests = requests.where('startDate', '<=', to);
  return requests.orderBy('startDate').execute();
}

/** A pending request keeps only its part inside the employment, and is closed if it has none. */
function pendingNow(request: LeaveRow, facts: LeaveFacts): LeaveRow {
  const employed = employedDatesIn(request, facts.employment);
  const [startDate, endDate] = [employed[0], employed.at(-1)];
  if (!startDate || !endDate) return { ...request, status: 'cancelled' };
  const span = { startDate, endDate };
  return { ...request, ...span, ...countedColumns(leaveDatesIn(span, facts)) };
}

function approvedNow(request: LeaveRow, facts: LeaveFacts): LeaveRow {
  const approvedDates = JSON.parse(request.approvedDates) as string[];
  return { ...request, ...countedColumns(leaveDatesIn(request, facts), approvedDates) };
}

async function store(context: WriteContext, before: LeaveRow, after: LeaveRow): Promise<void> {
  const { id, employeeId, type, status, startDate, endDate, days } = after;
  await context.db
    .updateTable('leaveRequests')
    .set({ ...after, version: before.version + 1 })
    .where('id', '=', id)
    .execute();
  announce(context, 'leave', { holding: 'seeLeave', employeeIds: [employeeId] });
  if (status === 'approved') await moveDays(context, after, before.days - days);

  const isRecounted = status === 'approved' && days !== before.days;
  if (!isRecounted && status !== 'cancelled') return;
  // The person is told even when their own check-out was the cause.
  const asNobody = { ...context, actor: { ...context.actor, employeeId: null } };
  await notify(asNobody, [employeeId], {
    kind: isRecounted ? 'leave_recounted' : 'leave_closed',
    details: { type, startDate, endDate, days: String(days), before: String(before.days) },
    link: 'leave',
  });
}

/**
 * Counts the requests that a change touches again, and moves their balances. Returns the change,
 * widened to all the dates of any approved leave that it altered.
 */
export async function countLeaveAgain(
  context: WriteContext,
  change: FactChange,
): Promise<FactChange> {
  if (change.cause === 'salary' || change.employeeIds?.length === 0) return change;
  let { from, to } = change;
  const standing = await readStanding(context, change);
  for (let first = 0; first < standing.length; first += requestsPerTurn) {
    if (first > 0) await letOthersRun();
    const requests = standing.slice(first, first + requestsPerTurn);
    const factsOf = await loadLeaveFacts(context, requests);
    for (const before of requests) {
      const isApproved = before.status === 'approved';
      const after = (isApproved ? approvedNow : pendingNow)(before, factsOf(before.employeeId));
      if (JSON.stringify(after) === JSON.stringify(before)) continue;
      await store(context, before, after);
      if (isApproved && from && after.startDate < from) from = after.startDate;
      if (isApproved && to && after.endDate > to) to = after.endDate;
    }
  }
  return { ...change, from, to };
}
