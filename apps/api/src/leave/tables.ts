import type { LeaveRequest } from '@ttpm/domain/leave/schemas';

export interface LeaveTables {
  leaveRequests: Omit<LeaveRequest, 'employeeName' | 'reviewerName' | 'balance'> & {
    /** A JSON array of the working days taken. Approval fixes them for good. */
    countedDates: string;
  };
}
