import { dayOf, expectationOn, momentOf } from '@ttpm/domain/attendance/day';
import { nextChangeOf } from '@ttpm/domain/attendance/live';
import type { Day } from '@ttpm/domain/attendance/schemas';
import type { DayDetail } from '@ttpm/domain/attendance/sheets';
import { datesFrom } from '@ttpm/domain/calendar';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import { personToRead } from '../schedule/access';
import { inBatches } from './batches';
import { loadClosedDays } from './closedMonths';
import { loadPeople, rangeOn, type Person } from './dayFacts';
import { readHistory } from './history';
import { loadRecords, type Range } from './records';
import { selectRequests, toRequest } from './requestStore';

export const momentIn = ({ now, actor }: ReadContext) => momentOf(now, actor.timeZone);

/**
 * Each person who belongs on a sheet of the range, with every one of their days. `asPlannedNow`
 * reads a closed month by today's leave and holidays, not as it was closed.
 */
export async function* eachPersonsDays(
  context: ReadContext,
  range: Range,
  { asPlannedNow = false } = {},
): AsyncGenerator<{ person: Person; days: Day[] }> {
  const moment = momentIn(context);
  const dates = datesFrom(range.from, range.to);
  for await (const people of inBatches(await loadPeople(context, range), range)) {
    const batch = { ...range, employeeIds: people.map(({ employeeId }) => employeeId) };
    const recordsOf = groupsBy(await loadRecords(context, batch), 'employeeId');
    const closedDay = asPlannedNow ? undefined : await loadClosedDays(context, batch);
    for (const person of people) {
      const own = new Map(recordsOf(person.employeeId).map((record) => [record.date, record]));
      const days = dates.map((date) => {
        const expected = closedDay?.(person.employeeId, date) ?? expectationOn(person, date);
        return dayOf(expected, date, own.get(date), moment);
      });
      const hasPart = days.some(({ state, record }) => record ?? state !== 'not_employed');
      if (hasPart || person.isListed(range) || range.employeeIds) yield { person, days };
    }
  }
}

/** The days of the one person whom the range names. */
export async function loadOwnDays(context: ReadContext, range: Range) {
  for await (const own of eachPersonsDays(context, range)) return own;
  throw notFound();
}

export async function loadDay(context: ReadContext, date: string, employeeId: string) {
  const {
    person,
    days: [day],
  } = await loadOwnDays(context, rangeOn(date, employeeId));
  if (!day) throw notFound();
  return { person, day };
}

export async function readDay(
  context: ReadContext,
  { date, employeeId: named }: { date: string; employeeId?: string },
): Promise<DayDetail> {
  const { db } = context;
  const employeeId = await personToRead(context, named);
  const { person, day } = await loadDay(context, date, employeeId);
  const requests = await selectRequests(db)
    .where((where) => where.and({ employeeId, date }))
    .orderBy('createdAt', 'desc')
    .limit(50)
    .execute();
  return {
    ...day,
    employeeId,
    name: person.name,
    holidayName: person.calendar.holidays[date] ?? null,
    history: day.record ? await readHistory(db, day.record.id) : [],
    requests: requests.map(toRequest),
    changesAt: nextChangeOf([day], momentIn(context)),
  };
}
