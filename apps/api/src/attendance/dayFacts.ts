import type { Attendee } from '@ttpm/domain/attendance/day';
import type { DayFacts } from '@ttpm/domain/attendance/record';
import { addDays } from '@ttpm/domain/calendar';
import type { Gap } from '@ttpm/domain/people/gaps';
import { compiled, type Slots } from '../database/compiled';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { readLeaveDays } from '../leave/approvedLeave';
import { selectPeople } from '../organizations/members';
import { loadWorkCalendars } from '../schedule/workCalendar';
import { loadClosedMonths } from './closedMonths';
import { loadRecords, type Range } from './records';

function loadLeaveDays({ db, actor }: ReadContext, { from, to, employeeIds }: Range) {
  const employeeId = employeeIds?.length === 1 ? employeeIds[0] : undefined;
  return readLeaveDays(db, { orgId: actor.workspaceId, from, to, employeeId });
}

/** Each person's work calendar and dates of approved leave. */
async function loadExpectations(context: ReadContext, range: Range) {
  const calendarOf = await loadWorkCalendars(context, range);
  const leaveOf = groupsBy(await loadLeaveDays(context, range), 'employeeId');
  return (id: string) => ({
    calendar: calendarOf(id),
    leaveDates: leaveOf(id).map(({ date }) => date),
  });
}

const findBreakRules = compiled((db, { orgId }: Slots<{ orgId: string }>) =>
  db
    .selectFrom('breakRules')
    .select(['startsOn', 'paidBreakMinutes', 'lunchMinutes'])
    .where('orgId', '=', orgId)
    .orderBy('startsOn'),
);

/** A record may start the day before its date or after it and last for days, so this many can touch. */
const reachDays = 3;

export function widened({ from, to, employeeIds }: Range, days = reachDays): Range {
  return { from: addDays(from, -days), to: addDays(to, days), employeeIds };
}

export const rangeOn = (date: string, employeeId: string): Range => ({
  from: date,
  to: date,
  employeeIds: [employeeId],
});

/** The smallest range that holds some people's days. */
export function rangeOver(days: { employeeId: string; date: string }[]): Range {
  const dates = days.map(({ date }) => date).sort();
  const employeeIds = [...new Set(days.map(({ employeeId }) => employeeId))];
  return { from: dates[0] ?? '', to: dates.at(-1) ?? '', employeeIds };
}

/** What the rules need to judge a tap or a correction inside the range, by Employee id. */
export async function loadDayFacts(context: ReadContext, range: Range) {
  const { db, actor } = context;
  const expectationsOf = await loadExpectations(context, range);
  const recordsOf = groupsBy(await loadRecords(context, range), 'employeeId');
  const breakRules = await findBreakRules(db, { orgId: actor.workspaceId });
  const closedMonths = await loadClosedMonths(context);
  return (employeeId: string): Required<DayFacts> => ({
    ...expectationsOf(employeeId),
    employeeId,
    timeZone: actor.timeZone,
    breakRules,
    closedMonths,
    records: recordsOf(employeeId),
  });
}

export interface Person extends Attendee {
  employeeId: string;
  name: string;
  jobTitle: string;
  /** Whether they belong on a sheet of some dates even with no record in it. */
  isListed: (range: Range) => boolean;
}

/** Everyone in name order, those who have left included, or the people named. */
export async function loadPeople(context: ReadContext, range: Range): Promise<Person[]> {
  const { employeeIds } = range;
  const expectationsOf = await loadExpectations(context, range);
  const all = selectPeople(context.db, context.actor.workspaceId)
    .select(['hireDate', 'joinedOn', 'lastDay', 'gaps'])
    .select(({ fn, selectFrom }) =>
      fn
        .coalesce(
          'joinedOn',
          selectFrom('attendanceRecords')
            .select('date')
            .whereRef('employeeId', '=', 'employees.id')
            .where('checkIn', 'is not', null)
            .orderBy('date')
            .limit(1),
        )
        .as('trackedFrom'),
    )
    .orderBy('name')
    .orderBy('employees.id');
  const rows = await (employeeIds ? all.where('employees.id', 'in', employeeIds) : all).execute();
  return rows.map(
    ({ id, name, jobTitle, status, hireDate, joinedOn, trackedFrom, lastDay, gaps }) => ({
      ...expectationsOf(id),
      employeeId: id,
      name,
      jobTitle,
      hireDate,
      lastDay,
      trackedFrom: status === 'removed' ? joinedOn : trackedFrom,
      gaps: JSON.parse(gaps) as Gap[],
      // Those still here are listed before they joined too, so that earlier days can be entered.
      isListed: ({ from, to }) =>
        (hireDate ?? to) <= to &&
        from <= (lastDay ?? from) &&
        (status !== 'removed' || (joinedOn !== null && joinedOn <= to)),
    }),
  );
}
