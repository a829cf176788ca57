import { gapOn, type Gap } from '@ttpm/domain/people/gaps';
import { isDayOff } from '@ttpm/domain/schedule/workCalendar';
import type { ReadContext } from '../http/context';
import { selectPeople } from '../organizations/members';
import { loadWorkCalendars } from '../schedule/workCalendar';

/** Those of the people who are on the staff on a date, and not on leave. */
async function loadPresent({ db, actor }: ReadContext, employeeIds: string[], date: string) {
  const onLeave = db
    .selectFrom('leaveRequests')
    .select('employeeId')
    .where('employeeId', 'in', employeeIds)
    .where('status', '=', 'approved')
    .where('endDate', '>=', date)
    .where('startDate', '<=', date);
  const people = await selectPeople(db, actor.workspaceId)
    .select(['hireDate', 'joinedOn', 'lastDay', 'gaps'])
    .where('employees.id', 'in', employeeIds)
    .where('employees.id', 'not in', onLeave)
    .execute();
  const present = people.filter(({ status, hireDate, joinedOn, lastDay, gaps }) => {
    const hasJoined = status === 'active' || (status === 'invited' && joinedOn !== null);
    const isEmployed = (hireDate ?? date) <= date && date <= (lastDay ?? date);
    return hasJoined && isEmployed && !gapOn(JSON.parse(gaps) as Gap[], date);
  });
  return new Set(present.map(({ id }) => id));
}

/**
 * Who of some people is at work on a date, in the order given. On a holiday, those put on the rota
 * for that very date replace the rest.
 */
export async function loadWorkday(context: ReadContext, employeeIds: string[], date: string) {
  const calendarOf = await loadWorkCalendars(context, { from: date, to: date, employeeIds });
  const present = await loadPresent(context, employeeIds, date);
  const isHoliday = employeeIds.some((id) => date in calendarOf(id).holidays);
  const usual = employeeIds.filter((id) => present.has(id) && !isDayOff(calendarOf(id), date));
  const calledIn = isHoliday ? usual.filter((id) => calendarOf(id).days?.[date]) : [];
  return { isHoliday, working: calledIn.length > 0 ? calledIn : usual };
}
