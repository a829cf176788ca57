import type { Attendee } from '@ttpm/domain/attendance/day';
import type { DayFacts } from '@ttpm/domain/attendance/record';
import { addDays } from '@ttpm/domain/calendar';
import type { Gap } from '@ttpm/domain/people/gaps';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { selectPeople } from '../organizations/members';
import { loadWorkCalendars } from '../schedule/workCalendar';
import { loadRecords, type Range } from './records';

/** Each person's work calendar and dates of approved leave. */
async function loadExpectations(context: ReadContext, range: Range) {
  const { db, actor } = context;
  const { from, to, employeeId } = range;
  const calendarOf = await loadWorkCalendars(context, range);
  const leaveOf = groupsBy(
    await db
      .selectFrom('leaveRequests')
      .select(['employeeId', 'countedDates'])
      .where((where) => where.and(employeeId ? { employeeId } : { orgId: actor.workspaceId }))
      .where('status', '=', 'approved')
      .where('endDate', '>=', from)
      .where('startDate', '<=', to)
      .execute(),
    'employeeId',
  );
  return (id: string) => ({
    calendar: calendarOf(id),
    leaveDates: leaveOf(id).flatMap(({ countedDates }) => JSON.parse(countedDates) as string[]),
  });
}

/** A record may start the day before its date or after it and last a day, so this many can touch. */
const reachDays = 3;

export function rangeAround(date: string, employeeId?: string): Range {
  return { from: addDays(date, -reachDays), to: addDays(date, reachDays), employeeId };
}

/** What the rules need to judge a tap or a correction inside the range, by Employee id. */
export async function loadDayFacts(context: ReadContext, range: Range) {
  const expectationsOf = await loadExpectations(context, range);
  const recordsOf = groupsBy(await loadRecords(context, range), 'employeeId');
  return (employeeId: string): DayFacts => ({
    ...expectationsOf(employeeId),
    employeeId,
    timeZone: context.actor.timeZone,
    records: recordsOf(employeeId),
  });
}

export interface Person extends Attendee {
  employeeId: string;
  name: string;
  jobTitle: string;
  /** Whether they belong on a sheet of the range even with no record in it. */
  listed: boolean;
}

/** Everyone in name order, those who have left included, or the one person named. */
export async function loadPeople(context: ReadContext, range: Range): Promise<Person[]> {
  const { from, to, employeeId: only } = range;
  const expectationsOf = await loadExpectations(context, range);
  const rows = await selectPeople(context.db, context.actor.workspaceId)
    .select(['hireDate', 'joinedOn', 'lastDay', 'gaps'])
    .where((where) => where.and(only ? { 'employees.id': only } : {}))
    .orderBy('name')
    .orderBy('employees.id')
    .execute();
  return rows.map(({ id, name, jobTitle, status, hireDate, joinedOn, lastDay, gaps }) => {
    const firstDay = joinedOn && hireDate && hireDate > joinedOn ? hireDate : joinedOn;
    // Those still here are listed before they joined too, so that earlier days can be entered.
    const wasHere = firstDay !== null && firstDay <= to && from <= (lastDay ?? from);
    const listed = status === 'removed' ? wasHere : (hireDate ?? to) <= to;
    const employment = { firstDay, lastDay, gaps: JSON.parse(gaps) as Gap[] };
    return { employeeId: id, name, jobTitle, listed, ...employment, ...expectationsOf(id) };
  });
}
