import { countRequest, leaveDatesIn } from '@ttpm/domain/leave/counting';
import {
  checkBalance,
  checkNoOverlap,
  daysAvailable,
  isStanding,
  mayCancel,
  mayDecide,
  shortened,
} from '@ttpm/domain/leave/rules';
import type {
  LeaveDecision,
  LeaveRequest,
  NewLeaveRequest,
  ShorterLeave,
  Span,
} from '@ttpm/domain/leave/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { claimId } from '../database/ids';
import { followFacts } from '../facts';
import { ownEmployeeId } from '../http/actor';
import { announce, type WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { membersWhoCan } from '../organizations/members';
import { countedColumns, loadLeaveFacts, moveDays } from './counting';
import { readBalances, readRequest } from './queries';
import type { LeaveRow } from './tables';

type Decision = LeaveDecision & { id: string };

async function countDays(context: WriteContext, request: Span & { employeeId: string }) {
  const factsOf = await loadLeaveFacts(context, [request]);
  return countedColumns(countRequest(request, factsOf(request.employeeId)));
}

/** Those who decide hear of a person's own steps and of what waits, and the person of the rest. */
async function announceLeave(context: WriteContext, request: LeaveRequest, step: string) {
  const { employeeId, type, startDate, endDate, employeeName: name } = request;
  announce(context, 'leave', { holding: 'seeLeave', employeeIds: [employeeId] });
  const details = { type, startDate, endDate, name };
  const isOwn = employeeId === context.actor.employeeId;
  if (!isOwn)
    await notify(context, [employeeId], { kind: `leave_${step}`, details, link: 'leave' });
  if (!isOwn && step !== 'entered') return;
  const deciders = (await membersWhoCan(context, 'decideLeave')).filter((id) => id !== employeeId);
  await notify(context, deciders, { kind: `leave_${step}`, details, link: 'leave-approvals' });
}

/** What someone who may approve it enters for another is approved at once. */
export async function requestLeave(
  context: WriteContext,
  input: NewLeaveRequest,
): Promise<LeaveRequest> {
  const { db, actor, now } = context;
  const employeeId = input.employeeId ?? ownEmployeeId(actor);
  // This also refuses someone who may not enter another's leave.
  const balances = await readBalances(context, { employeeId });
  const id = await claimId(db, 'leaveRequests', input.id);
  const wanted = { ...input, id, employeeId };
  const counted = await countDays(context, wanted);
  const nearby = await db
    .selectFrom('leaveRequests')
    .select(['startDate', 'endDate', 'status'])
    .where('employeeId', '=', employeeId)
    .where('endDate', '>=', wanted.startDate)
    .execute();
  checkNoOverlap(wanted, nearby);
  checkBalance(counted.days, daysAvailable(balances, wanted.type));

  await db
    .insertInto('leaveRequests')
    .values({ ...wanted, ...counted, status: 'pending', createdAt: now, version: 1 })
    .execute();
  const isOwn = employeeId === actor.employeeId;
  if (!isOwn && mayDecide(actor, wanted)) return approveLeave(context, { id });
  const request = await readRequest(context, { id });
  await announceLeave(context, request, isOwn ? 'pending' : 'entered');
  return request;
}

/** Stores a step, moves the balance by what it changes, and lets attendance and pay follow. */
async function conclude(
  context: WriteContext,
  before: LeaveRequest,
  note: Decision['note'],
  outcome: Partial<LeaveRow>,
): Promise<LeaveRequest> {
  const { id, employeeId, startDate: from, endDate: to } = before;
  const review = { reviewerId: context.actor.employeeId, reviewNote: note || null };
  await context.db
    .updateTable('leaveRequests')
    .set({ ...outcome, ...review, version: before.version + 1 })
    .where('id', '=', id)
    .execute();
  const after = { ...before, ...outcome };
  if ([before, after].some(({ status }) => status === 'approved')) {
    const cost = ({ status, days }: typeof after) => (status === 'approved' ? days : 0);
    await moveDays(context, before, cost(before) - cost(after));
    await followFacts(context, { cause: 'leave', employeeIds: [employeeId], from, to });
  }
  const request = await readRequest(context, { id });
  await announceLeave(context, request, outcome.status ?? 'shortened');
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

export async function approveLeave(context: WriteContext, decision: Decision) {
  const request = await readUndecided(context, decision);
  const counted = await countDays(context, request);
  checkBalance(counted.days, request.balance);
  return conclude(context, request, decision.note, { ...counted, status: 'approved' });
}

export async function rejectLeave(context: WriteContext, decision: Decision) {
  const request = await readUndecided(context, decision);
  return conclude(context, request, decision.note, { status: 'rejected' });
}

async function readRevocable(context: WriteContext, decision: Decision): Promise<LeaveRequest> {
  const { actor, now } = context;
  const request = await readRequest(context, decision);
  if (!mayCancel(actor, request, dateIn(now, actor.timeZone))) throw forbidden();
  if (!isStanding(request)) throw alreadyDecided(request);
  checkVersion(request, decision.version);
  return request;
}

export async function cancelLeave(context: WriteContext, decision: Decision) {
  const request = await readRevocable(context, decision);
  return conclude(context, request, decision.note, { status: 'cancelled' });
}

export async function shortenLeave(context: WriteContext, input: ShorterLeave & { id: string }) {
  const request = await readRevocable(context, input);
  const span = shortened(request, input);
  if (span.startDate === request.startDate && span.endDate === request.endDate) return request;

  const stored = await context.db
    .selectFrom('leaveRequests')
    .select('approvedDates')
    .where('id', '=', request.id)
    .executeTakeFirstOrThrow();
  const approvedDates = (JSON.parse(stored.approvedDates) as string[]).filter(
    (date) => span.startDate <= date && date <= span.endDate,
  );
  if (approvedDates.length === 0) {
    throw new Refusal('no_working_days', 'Those dates hold no working day.');
  }
  const facts = (await loadLeaveFacts(context, [request]))(request.employeeId);
  const counted = countedColumns(leaveDatesIn(span, facts), approvedDates);
  return conclude(context, request, input.note ?? request.reviewNote, { ...span, ...counted });
}
