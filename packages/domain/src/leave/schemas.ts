import { z } from 'zod';

export const leaveType = z.enum(['vacation', 'sick', 'unpaid']);
export type LeaveType = z.infer<typeof leaveType>;

export const leaveRequestSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  type: leaveType,
  startDate: z.string(),
  endDate: z.string(),
  days: z.number(),
  reason: z.string(),
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
  /** The Employee who approved, rejected or cancelled it last. */
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewNote: z.string().nullable(),
  createdAt: z.string(),
  version: z.number(),
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;
