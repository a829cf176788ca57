import { hourMs } from '../calendar';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import { dayOf, momentOf } from './day';
import { hasStarted, isRunning, later, replaceRecords } from './record';
import type { Day, Tap } from './schemas';
import { joinTap, judgeTap, type TapFacts } from './taps';
import { workDateOf } from './workDate';

/** How long the clock keeps showing a night that ended this morning. */
const lingerMs = 4 * hourMs;
/** How long work may run past its work date before the check-out looks forgotten. */
const overtimeMs = 2 * hourMs;

/** What the server would make of a tap that reached it at once. */
export function judgeOnDevice(tap: Tap, person: TapFacts) {
  try {
    return judgeTap({ ...tap, receivedAt: tap.at, newId: tap.at }, person);
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** Plays the taps that still wait on the device. One that the server already has changes nothing. */
export function withUnsentTaps(known: TapFacts, taps: Tap[]): TapFacts {
  return taps.reduce((person, tap) => {
    const outcome = judgeOnDevice(tap, person);
    if ('refusal' in outcome) return person;
    if ('records' in outcome) {
      return { ...person, records: replaceRecords(person.records, outcome.records) };
    }
    const date = outcome.requestFor;
    const pending = person.requests.find((request) => request.date === date);
    const others = person.requests.filter((request) => request !== pending);
    return { ...person, requests: [...others, { ...joinTap(pending, tap), date }] };
  }, known);
}

export interface ClockFace {
  /** The day that the clock shows. */
  day: Day;
  /** An earlier work date that was never checked out of, and that no request closes. */
  leftOpen: Day | undefined;
  /** The day left open has only just run over, as every night shift does. */
  isOvertime: boolean;
  /** The shown day's request, while it waits for a manager. */
  request: TapFacts['requests'][number] | undefined;
  nextTap: Tap['kind'] | undefined;
}

/** A request can hold a check-out from before the day's check-in, which closes nothing. */
function asksToClose(request: ClockFace['request'], checkIn: string): boolean {
  return (request?.checkOut ?? '') > (request?.checkIn ?? checkIn);
}

export function clockFace(person: TapFacts, now: string): ClockFace {
  const { calendar, timeZone, records, requests } = person;
  const requestOn = (date: string) => requests.find((request) => request.date === date);
  const dayOn = (date: string) =>
    dayOf(
      { ...person, firstDay: date, lastDay: null },
      date,
      records.find((record) => record.date === date),
      momentOf(now, timeZone),
    );

  const workDate = workDateOf(now, calendar, timeZone);
  const started = records.filter(hasStarted).sort((a, b) => compareText(b.checkIn, a.checkIn));
  const open = started.filter(
    ({ date, checkIn, checkOut }) => !checkOut && !asksToClose(requestOn(date), checkIn),
  );
  const running = open.find((record) => isRunning(record, now));
  const [last] = started;
  const justEnded = last?.checkOut && now < later(last.checkOut, lingerMs) ? last : undefined;
  const day = dayOn((running ?? justEnded)?.date ?? workDate);
  const earlier = open.find(({ date }) => date < workDate);

  const request = requestOn(day.date);
  const isAtWork = running ?? (request?.checkIn && !request.checkOut && !day.record?.checkIn);
  const hasBegun = started.some(({ date }) => date === workDate) || requestOn(workDate)?.checkIn;
  return {
    // An early arrival for tomorrow's shift is expected now.
    day: day.state === 'upcoming' ? { ...day, state: 'not_in_yet' } : day,
    leftOpen: earlier && dayOn(earlier.date),
    isOvertime:
      earlier !== undefined &&
      earlier === running &&
      workDateOf(later(now, -overtimeMs), calendar, timeZone) <= earlier.date,
    request,
    // Checking in on the way home from a night would use up the next night's check-in.
    nextTap: isAtWork ? 'checkOut' : hasBegun || justEnded ? undefined : 'checkIn',
  };
}
