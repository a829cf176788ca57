import { hourMs } from '../calendar';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import { dayOf, expectationOn, momentOf } from './day';
import { hasStarted, isClosedOn, recordOn, replaceRecords } from './record';
import { joinTap } from './requests';
import type { Day, Tap, TapKind, Times } from './schemas';
import { stanceOf, tapsFrom, type Stance } from './tapping';
import { askedDays, judgeTap, takesTaps, type TapFacts } from './taps';
import { later, noTimes } from './times';
import { lingerMs, workDateOf } from './workDate';

/** How long work may run past its work date before the check-out looks forgotten. */
const runOverMs = 2 * hourMs;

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
  /** Its times, with whatever a pending request adds to them. */
  times: Times;
  stance: Stance;
  /** What the person can tap now, the usual tap first. */
  nextTaps: TapKind[];
  /** An earlier work date that was never checked out of, and that no request closes. */
  leftOpen: Day | undefined;
  /** The day left open has only just run over, as every night shift does. */
  hasJustRunOver: boolean;
  /** The shown day's request, while it waits for a manager. */
  request: TapFacts['requests'][number] | undefined;
}

/** The days that have begun as the person sees them, requests included, the latest first. */
function begunDays(person: TapFacts) {
  const asked = askedDays(person).filter(hasStarted);
  const recorded = person.records
    .filter(hasStarted)
    .filter(({ date }) => !asked.some((day) => day.date === date));
  return [...asked, ...recorded].sort((a, b) => compareText(b.checkIn, a.checkIn));
}

export function clockFace(person: TapFacts, now: string): ClockFace {
  const { calendar, timeZone, requests } = person;
  const moment = momentOf(now, timeZone);
  const attendee = { ...person, trackedFrom: '', lastDay: null };
  const dayOn = (date: string) =>
    dayOf(expectationOn(attendee, date), date, recordOn(person, date), moment);

  const workDate = workDateOf(now, calendar, timeZone);
  const begun = begunDays(person);
  const [last] = begun;
  const live = last && takesTaps(last, now, person) ? last : undefined;
  const running = live?.checkOut ? undefined : live;
  const hasBegun = begun.some(({ date }) => date === workDate);
  const { dueAt } = dayOn(workDate);
  // Checking in on the way home from a night would use up the next night's check-in.
  const startsNewDay =
    !running && !hasBegun && (!live || (dueAt !== null && now >= later(dueAt, -lingerMs)));

  const day = dayOn(startsNewDay ? workDate : (live?.date ?? workDate));
  const times = begun.find(({ date }) => date === day.date) ?? noTimes;
  const earlier = begun.find(
    ({ date, checkOut }) =>
      !checkOut && date < workDate && recordOn(person, date)?.checkIn && !isClosedOn(person, date),
  );
  const goingOn = live ? tapsFrom[stanceOf(live)] : [];
  return {
    // An early arrival for tomorrow's shift is expected now.
    day: day.state === 'upcoming' ? { ...day, state: 'not_in_yet' } : day,
    times,
    stance: stanceOf(times),
    nextTaps: startsNewDay ? ['checkIn', ...goingOn] : goingOn,
    leftOpen: earlier && dayOn(earlier.date),
    hasJustRunOver:
      earlier !== undefined &&
      earlier === running &&
      workDateOf(later(now, -runOverMs), calendar, timeZone) <= earlier.date,
    request: requests.find(({ date }) => date === day.date),
  };
}
