import { can, mayActOn, type Standing } from '../permissions';
import { Refusal } from '../refusal';
import type { LeaveBalances, LeaveRequest, LeaveType, Span } from './schemas';

interface Member {
  role: Standing;
  employeeId: string | null;
}

/** The days that a new request may take. Unpaid leave has no limit. */
export function daysAvailable(balances: LeaveBalances, type: LeaveType): number | null {
  return type === 'unpaid' ? null : Math.max(0, balances[type].balance - balances[type].pending);
}

export function checkBalance(days: number, available: number | null): void {
  if (available === null || days <= available) return;
  throw new Refusal(
    'not_enough_leave',
    `Not enough leave. Days needed: ${days}. Days available: ${available}.`,
    { days, available },
  );
}

/** Whether a request still holds its dates. */
export function isStanding({ status }: Pick<LeaveRequest, 'status'>): boolean {
  return status === 'pending' || status === 'approved';
}

export function checkNoOverlap(wanted: Span, others: (Span & Pick<LeaveRequest, 'status'>)[]) {
  const clash = others.find(
    (other) =>
      isStanding(other) && other.startDate <= wanted.endDate && other.endDate >= wanted.startDate,
  );
  if (!clash) return;
  const { startDate, endDate } = clash;
  throw new Refusal(
    'leave_overlaps',
    `Those dates overlap the request from ${startDate} to ${endDate}.`,
    { startDate, endDate },
  );
}

export function mayDecide(member: Member, { employeeId }: Pick<LeaveRequest, 'employeeId'>) {
  return can(member.role, 'decideLeave') && mayActOn(member, employeeId);
}

/** Everyone may take back or shorten their own request, except approved leave that has begun. */
export function mayCancel(
  member: Member,
  request: Pick<LeaveRequest, 'employeeId' | 'status' | 'startDate'>,
  today: string,
): boolean {
  const begun = request.status === 'approved' && request.startDate <= today;
  return mayDecide(member, request) || (request.employeeId === member.employeeId && !begun);
}

/** The request's dates once it starts later or ends earlier. */
export function shortened(request: Span, wanted: Partial<Span>): Span {
  const { startDate = request.startDate, endDate = request.endDate } = wanted;
  if (request.startDate <= startDate && startDate <= endDate && endDate <= request.endDate) {
    return { startDate, endDate };
  }
  throw new Refusal('leave_not_shorter', 'The new dates must lie inside the leave.', {
    startDate: request.startDate,
    endDate: request.endDate,
  });
}
