import { countedAmong, type LeaveFacts } from '@ttpm/domain/leave/counting';
import type { LeaveRequest, Span } from '@ttpm/domain/leave/schemas';
import { loadWorkedDays } from '../attendance/figures';
import { groupsBy } from '../database/groups';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { loadStaff } from '../payroll/staff';
import { loadWorkCalendars } from '../schedule/workCalendar';

/** What is needed to count some requests, by Employee id. */
export async function loadLeaveFacts(
  context: ReadContext,
  requests: (Span & { employeeId: string })[],
): Promise<(employeeId: string) => LeaveFacts> {
  const employeeIds = [...new Set(requests.map(({ employeeId }) => employeeId))];
  const dates = requests.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  const range = { employeeIds, from: dates[0] ?? '', to: dates.at(-1) ?? '' };
  const staffOf = groupsBy(await loadStaff(context, employeeIds), 'id');
  const calendarOf = await loadWorkCalendars(context, range);
  const workedOf = groupsBy(await loadWorkedDays(context, range), 'employeeId');
  return (employeeId) => {
    const [employment] = staffOf(employeeId);
    if (!employment) throw notFound();
    return { employment, calendar: calendarOf(employeeId), worked: workedOf(employeeId) };
  };
}

/** A request's stored dates and cost. With no approved dates given, it costs all its days. */
export function countedColumns(leaveDates: string[], approvedDates = leaveDates) {
  const counted = countedAmong(leaveDates, approvedDates);
  return {
    days: counted.length,
    leaveDates: JSON.stringify(leaveDates),
    countedDates: JSON.stringify(counted),
    approvedDates: JSON.stringify(approvedDates),
  };
}

/** Takes days off the person's balance, or gives them back, and tells every screen that shows it. */
export async function moveDays(
  context: WriteContext,
  { employeeId, type }: Pick<LeaveRequest, 'employeeId' | 'type'>,
  days: number,
): Promise<void> {
  const employeeIds = [employeeId];
  announce(context, 'attendance', { holding: 'manageAttendance', employeeIds });
  if (type === 'unpaid') return announce(context, 'payroll', { holding: 'managePay' });
  if (days === 0) return;

  const column = type === 'vacation' ? 'vacationDays' : 'sickDays';
  await context.db
    .updateTable('employees')
    .set((row) => ({ [column]: row(column, '+', days), version: row('version', '+', 1) }))
    .where('id', '=', employeeId)
    .execute();
  announce(context, 'people', { holding: 'seeLeave', employeeIds });
}
