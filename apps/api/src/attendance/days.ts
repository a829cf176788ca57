import { dayOf, momentOf, type Figures } from '@ttpm/domain/attendance/day';
import type { DayDetail, Grid } from '@ttpm/domain/attendance/schemas';
import { datesFrom } from '@ttpm/domain/calendar';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import { personToRead } from '../schedule/access';
import { loadPeople } from './dayFacts';
import { fromRow, loadRecords, readHistory, type Range } from './records';
import { selectRequests, toRequest } from './requests';

/** Lays records over the range: each person who belongs on its sheet, with every one of their days. */
export async function layOutDays<Recorded extends Figures & { employeeId: string; date: string }>(
  context: ReadContext,
  range: Range,
  records: Recorded[],
) {
  const moment = momentOf(context.now, context.actor.timeZone);
  const dates = datesFrom(range.from, range.to);
  const recordsOf = groupsBy(records, 'employeeId');
  return (await loadPeople(context, range)).flatMap((person) => {
    const own = new Map(recordsOf(person.employeeId).map((record) => [record.date, record]));
    if (!person.listed && own.size === 0 && !range.employeeId) return [];
    return [{ person, days: dates.map((date) => dayOf(person, date, own.get(date), moment)) }];
  });
}

export async function loadDays(context: ReadContext, range: Range) {
  return layOutDays(context, range, await loadRecords(context, range));
}

export async function readGrid(context: ReadContext, query: { date?: string }): Promise<Grid> {
  const { db, actor, now } = context;
  const { today } = momentOf(now, actor.timeZone);
  const date = query.date ?? today;
  const sheet = await loadDays(context, { from: date, to: date });
  const running = db
    .selectFrom('attendanceRecords')
    .selectAll()
    .where('orgId', '=', actor.workspaceId)
    .where('openUntil', '>', now)
    .where('date', '!=', date);
  const runningOf = groupsBy(
    date === today ? (await running.execute()).map(fromRow) : [],
    'employeeId',
  );
  return {
    holidayName: sheet[0]?.person.calendar.holidays[date] ?? null,
    rows: sheet.flatMap(({ person: { employeeId, name, jobTitle }, days }) => {
      const stillWorking = runningOf(employeeId)[0] ?? null;
      return days.map((day) => Object.assign(day, { employeeId, name, jobTitle, stillWorking }));
    }),
  };
}

export async function readDay(
  context: ReadContext,
  { date, employeeId: named }: { date: string; employeeId?: string },
): Promise<DayDetail> {
  const { db } = context;
  const employeeId = await personToRead(context, named);
  const [sheet] = await loadDays(context, { from: date, to: date, employeeId });
  const day = sheet?.days[0];
  if (!day) throw notFound();
  const requests = await selectRequests(db)
    .where((where) => where.and({ employeeId, date }))
    .orderBy('createdAt', 'desc')
    .limit(50)
    .execute();
  return {
    ...day,
    employeeId,
    name: sheet.person.name,
    holidayName: sheet.person.calendar.holidays[date] ?? null,
    history: day.record ? await readHistory(db, day.record.id) : [],
    requests: requests.map(toRequest),
  };
}
