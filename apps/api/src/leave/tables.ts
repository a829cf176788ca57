import type { LeaveRequest } from '@ttpm/domain/leave/schemas';

/** Each list of dates is a JSON array. */
export interface LeaveRow extends Omit<LeaveRequest, 'employeeName' | 'reviewerName' | 'balance'> {
  /** The working days on which the person is away, as the records now stand. */
  leaveDates: string;
  /** Those of them that cost a day. */
  countedDates: string;
  /** The days that were approved, or asked for while it is pending. It never costs more. */
  approvedDates: string;
}

export interface LeaveTables {
  leaveRequests: LeaveRow;
}
