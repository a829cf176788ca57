import { currentDay, nextChangeOf } from '@ttpm/domain/attendance/live';
import { timesAsked } from '@ttpm/domain/attendance/requests';
import type { Grid, GridRow } from '@ttpm/domain/attendance/sheets';
import { addDays } from '@ttpm/domain/calendar';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { eachPersonsDays, momentIn } from './days';
import { loadPendingRequests } from './requestStore';

/** Today's grid follows each person's current day, which for a night worker may be yesterday. */
export async function readGrid(context: ReadContext, query: { date?: string }): Promise<Grid> {
  const moment = momentIn(context);
  const date = query.date ?? moment.today;
  const isLive = date === moment.today;
  const shown = { from: date, to: date };
  const range = isLive ? { from: addDays(date, -2), to: moment.tomorrow } : shown;
  const requestsOf = groupsBy(await loadPendingRequests(context, range), 'employeeId');

  const rows: GridRow[] = [];
  const watched = [];
  let holidayName = null;
  for await (const { person, days } of eachPersonsDays(context, range)) {
    const { employeeId, name, jobTitle, calendar } = person;
    const day = isLive ? currentDay(days, moment) : days[0];
    if (!day || (day.state === 'not_employed' && !day.record && !person.isListed(shown))) continue;
    const request = requestsOf(employeeId).find((each) => each.date === day.date);
    const asked = request && timesAsked(request, day.record);
    const isAskedIn = Boolean(
      asked?.checkIn && (!day.record?.checkIn || (day.record.checkOut && !asked.checkOut)),
    );
    rows.push({ ...day, employeeId, name, jobTitle, isAskedIn });
    watched.push(...days);
    holidayName = calendar.holidays[date] ?? null;
  }
  return { holidayName, rows, changesAt: nextChangeOf(watched, moment) };
}
