import { z } from 'zod';
import { daysBetween } from '../calendar';
import { date, id, pageQuery, text, version } from '../fields';

export const leaveType = z.enum(['vacation', 'sick', 'unpaid']);
export type LeaveType = z.infer<typeof leaveType>;

const leaveStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);

export const leaveRequestSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  type: leaveType,
  startDate: z.string(),
  endDate: z.string(),
  /** What it costs now, which a holiday or a day worked lowers. */
  days: z.number(),
  reason: z.string(),
  status: leaveStatus,
  /** The Employee who last approved, rejected, shortened or cancelled it. */
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewNote: z.string().nullable(),
  /** The person's balance for this type of leave as it stands now. Unpaid leave has none. */
  balance: z.number().nullable(),
  createdAt: z.string(),
  version: z.number(),
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

export type Span = Pick<LeaveRequest, 'startDate' | 'endDate'>;

const maxLeaveDays = 366;

/** What is wrong with a request's dates, as a field's message. */
export function spanProblem(startDate: string, endDate: string): string | undefined {
  const span = daysBetween(startDate, endDate);
  if (span < 0) return 'ends_before_start';
  return span >= maxLeaveDays ? `range_too_long:${maxLeaveDays}` : undefined;
}

export const spanForm = z
  .object({ startDate: date, endDate: date })
  .superRefine(({ startDate, endDate }, context) => {
    const problem = spanProblem(startDate, endDate);
    if (problem) context.addIssue({ code: 'custom', path: ['endDate'], message: problem });
  });

export const leaveForm = spanForm.safeExtend({ type: leaveType, reason: text(500).default('') });
export type LeaveForm = z.infer<typeof leaveForm>;

export const newLeaveRequest = leaveForm.safeExtend({
  orgId: id,
  id: id.optional(),
  /** Left out for oneself. */
  employeeId: id.optional(),
});
export type NewLeaveRequest = z.infer<typeof newLeaveRequest>;

export const leaveDecision = z.object({ note: text(500).nullish(), version: version.optional() });
export type LeaveDecision = z.infer<typeof leaveDecision>;

export const shorterLeave = leaveDecision.extend({
  startDate: date.optional(),
  endDate: date.optional(),
});
export type ShorterLeave = z.infer<typeof shorterLeave>;

export const leaveQuery = pageQuery.extend({
  orgId: id,
  employeeId: id.optional(),
  status: leaveStatus.optional(),
});
export type LeaveQuery = z.infer<typeof leaveQuery>;

/** `pending` is the part of `balance` that undecided requests already ask for. */
const balanceSchema = z.object({ balance: z.number(), pending: z.number() });

export const leaveBalancesSchema = z.object({ vacation: balanceSchema, sick: balanceSchema });
export type LeaveBalances = z.infer<typeof leaveBalancesSchema>;

/** Someone's approved leave, without its type or reason. */
export const timeAwaySchema = leaveRequestSchema.pick({
  id: true,
  employeeId: true,
  startDate: true,
  endDate: true,
});
export type TimeAway = z.infer<typeof timeAwaySchema>;
