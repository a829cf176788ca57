import type { LeaveType } from '@ttpm/domain/leave/schemas';
import type { Sql } from '../database/database';

export interface LeaveDay {
  employeeId: string;
  date: string;
  type: LeaveType;
}

/** Every working day of approved leave between two dates, both included. */
export async function readLeaveDays(
  db: Sql,
  { orgId, from, to, employeeId }: { orgId: string; from: string; to: string; employeeId?: string },
): Promise<LeaveDay[]> {
  let approved = db
    .selectFrom('leaveRequests')
    .select(['employeeId', 'type', 'countedDates'])
    .where('orgId', '=', orgId)
    .where('status', '=', 'approved')
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .orderBy('startDate');
  if (employeeId) approved = approved.where('employeeId', '=', employeeId);
  return (await approved.execute()).flatMap(({ countedDates, ...request }) =>
    (JSON.parse(countedDates) as string[])
      .filter((date) => date >= from && date <= to)
      .map((date) => ({ ...request, date })),
  );
}
