// The clock alone changes what a day says: a grace ends, a night is over, a record lapses.
import { instantAt } from '../zones';
import { graceEndOf, isAtWork, shiftTimesOf, type Moment } from './day';
import { partsOf } from './plan';
import type { Day } from './schemas';
import { later } from './times';
import { lingerMs } from './workDate';

/** Until when yesterday, if it ran late or into today, is the day to show. */
function lingersUntil(day: Day, timeZone: string): string | null {
  const isExpected = day.state !== 'not_employed';
  const { shiftEnd } = shiftTimesOf(day, timeZone);
  const endedAt = day.record?.checkOut ?? (isExpected ? shiftEnd : null);
  return endedAt && later(endedAt, lingerMs);
}

/** Of one person's days around now, the one that is in progress or has just ended; else today. */
export function currentDay(days: Day[], moment: Moment): Day | undefined {
  const { now, timeZone } = moment;
  const on = (date: string) => days.find((day) => day.date === date);
  const [yesterday, today, tomorrow] = [
    on(moment.yesterday),
    on(moment.today),
    on(moment.tomorrow),
  ];
  const begun = days.find(isAtWork) ?? [tomorrow, today].find((day) => day?.record?.checkIn);
  if (begun || !yesterday) return begun ?? today;
  if (yesterday.dueAt) return yesterday;
  const isDueSoon = today?.dueAt && now >= later(today.dueAt, -lingerMs);
  return !isDueSoon && now < (lingersUntil(yesterday, timeZone) ?? now) ? yesterday : today;
}

/** The next instant at which any of these days may read differently with no new fact. */
export function nextChangeOf(days: Day[], moment: Moment): string {
  const { now, timeZone } = moment;
  let next = instantAt(moment.tomorrow, '00:00', timeZone);
  const consider = (instant: string | null | undefined) => {
    if (instant && instant > now && instant < next) next = instant;
  };
  for (const day of days) {
    consider(day.record?.openUntil);
    if (day.date === moment.yesterday) consider(lingersUntil(day, timeZone));
    if (!day.dueAt) continue;
    const due = shiftTimesOf(day, timeZone);
    consider(later(day.dueAt, -lingerMs));
    consider(graceEndOf(day.dueAt, due.graceMinutes));
    for (const { end } of partsOf(due)) consider(end);
  }
  return next;
}
