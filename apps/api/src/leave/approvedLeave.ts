import type { LeaveType } from '@ttpm/domain/leave/schemas';
import type { Sql } from '../database/database';

export interface LeaveDay {
  employeeId: string;
  date: string;
  type: LeaveType;
  /** False for a working day that the rota added beyond the days approved, which costs nothing. */
  isCounted: boolean;
}

interface Wanted {
  orgId: string;
  from: string;
  to: string;
  employeeId?: string;
}

/** Every date that is still approved leave between two dates, both included. */
export async function readLeaveDays(
  db: Sql,
  { orgId, from, to, employeeId }: Wanted,
): Promise<LeaveDay[]> {
  const approved = await db
    .selectFrom('leaveRequests')
    .select(['employeeId', 'type', 'leaveDates', 'countedDates'])
    .where((where) => where.and(employeeId ? { employeeId, orgId } : { orgId }))
    .where('status', '=', 'approved')
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .orderBy('startDate')
    .execute();
  return approved.flatMap(({ leaveDates, countedDates, ...request }) => {
    const counted = JSON.parse(countedDates) as string[];
    return (JSON.parse(leaveDates) as string[])
      .filter((date) => date >= from && date <= to)
      .map((date) => ({ ...request, date, isCounted: counted.includes(date) }));
  });
}
