import {
  checkBalance,
  checkNoOverlap,
  countLeave,
  daysAvailable,
  isStanding,
  mayCancel,
  mayDecide,
} from '@ttpm/domain/leave/rules';
import type { LeaveDecision, LeaveRequest, NewLeaveRequest } from '@ttpm/domain/leave/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { claimId } from '../database/ids';
import { ownEmployeeId } from '../http/actor';
import { announce, type WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { membersWhoCan } from '../organizations/members';
import { loadWorkCalendar } from '../schedule/workCalendar';
import { readBalances, readRequest } from './queries';
import type { LeaveTables } from './tables';

type Decision = LeaveDecision & { id: string };

async function countDays(
  context: WriteContext,
  request: Pick<LeaveRequest, 'employeeId' | 'startDate' | 'endDate'>,
) {
  const { employeeId, startDate: from, endDate: to } = request;
  const dates = countLeave(await loadWorkCalendar(context, { employeeId, from, to }), request);
  return { days: dates.length, countedDates: JSON.stringify(dates) };
}

/** One's own step rings the bells of those who decide, and anyone else's the requester's. */
async function announceLeave(context: WriteContext, request: LeaveRequest): Promise<void> {
  const { actor } = context;
  const { employeeId, status, type, startDate, endDate } = request;
  announce(context, 'leave', { holding: 'seeLeave', employeeIds: [employeeId] });
  const notice = { kind: `leave_${status}`, details: { type, startDate, endDate } };
  if (employeeId !== actor.employeeId) {
    return notify(context, [employeeId], { ...notice, link: 'leave' });
  }
  const deciders = await membersWhoCan(context, 'decideLeave');
  return notify(context, deciders, { ...notice, link: 'leave-approvals' });
}

export async function requestLeave(
  context: WriteContext,
  input: NewLeaveRequest,
): Promise<LeaveRequest> {
  const { db, actor, now } = context;
  const id = await claimId(db, 'leaveRequests', input.id);
  const wanted = { ...input, id, employeeId: ownEmployeeId(actor) };
  const counted = await countDays(context, wanted);
  const nearby = await db
    .selectFrom('leaveRequests')
    .select(['startDate', 'endDate', 'status'])
    .where('employeeId', '=', wanted.employeeId)
    .where('endDate', '>=', wanted.startDate)
    .execute();
  checkNoOverlap(wanted, nearby);
  checkBalance(counted.days, daysAvailable(await readBalances(context, wanted), wanted.type));

  await db
    .insertInto('leaveRequests')
    .values({ ...wanted, ...counted, status: 'pending', createdAt: now, version: 1 })
    .execute();
  const request = await readRequest(context, { id });
  await announceLeave(context, request);
  return request;
}

/** Takes days off the person's balance, or gives them back, and tells every screen that shows it. */
async function moveDays(context: WriteContext, { employeeId, type }: LeaveRequest, days: number) {
  const employeeIds = [employeeId];
  announce(context, 'attendance', { holding: 'manageAttendance', employeeIds });
  if (type === 'unpaid') return announce(context, 'payroll', { holding: 'managePay' });

  const column = type === 'vacation' ? 'vacationDays' : 'sickDays';
  await context.db
    .updateTable('employees')
    .set((row) => ({ [column]: row(column, '+', days), version: row('version', '+', 1) }))
    .where('id', '=', employeeId)
    .execute();
  announce(context, 'people', { holding: 'seeLeave', employeeIds });
}

async function conclude(
  context: WriteContext,
  { id, version }: LeaveRequest,
  note: Decision['note'],
  outcome: Partial<LeaveTables['leaveRequests']>,
): Promise<LeaveRequest> {
  const review = { reviewerId: context.actor.employeeId, reviewNote: note || null };
  await context.db
    .updateTable('leaveRequests')
    .set({ ...outcome, ...review, version: version + 1 })
    .where('id', '=', id)
    .execute();
  const request = await readRequest(context, { id });
  await announceLeave(context, request);
  return request;
}

const alreadyDecided = ({ status }: LeaveRequest) =>
  new Refusal(`leave_already_${status}`, `That request was already ${status}.`);

async function readUndecided(context: WriteContext, decision: Decision): Promise<LeaveRequest> {
  const request = await readRequest(context, decision);
  if (!mayDecide(context.actor, request)) throw forbidden();
  if (request.status !== 'pending') throw alreadyDecided(request);
  checkVersion(request, decision.version);
  return request;
}

/** Counts the days again, since holidays and shifts may have changed while the request waited. */
export async function approveLeave(context: WriteContext, decision: Decision) {
  const request = await readUndecided(context, decision);
  const counted = await countDays(context, request);
  checkBalance(counted.days, request.balance);
  await moveDays(context, request, -counted.days);
  return conclude(context, request, decision.note, { ...counted, status: 'approved' });
}

export async function rejectLeave(context: WriteContext, decision: Decision) {
  const request = await readUndecided(context, decision);
  return conclude(context, request, decision.note, { status: 'rejected' });
}

export async function cancelLeave(context: WriteContext, decision: Decision) {
  const { actor, now } = context;
  const request = await readRequest(context, decision);
  if (!mayCancel(actor, request, dateIn(now, actor.timeZone))) throw forbidden();
  if (!isStanding(request)) throw alreadyDecided(request);
  checkVersion(request, decision.version);
  if (request.status === 'approved') await moveDays(context, request, request.days);
  return conclude(context, request, decision.note, { status: 'cancelled' });
}
