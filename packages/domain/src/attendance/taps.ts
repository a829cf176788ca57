// Judges a tap by when it was made, not by when it arrived.
import { dayMs, hourMs, minuteMs } from '../calendar';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import { wallTime } from '../zones';
import { measure } from './measure';
import { planOn } from './plan';
import {
  hasStarted,
  isClosedOn,
  openUntilOf,
  recordOn,
  recordOrBlank,
  settle,
  workBeganAt,
  type DayFacts,
} from './record';
import { timesAsked, type Asking } from './requests';
import type { AttendanceRecord, Tap, Times } from './schemas';
import { afterTap, stanceOf, tapsFrom, tapsOf } from './tapping';
import { later, overlaps } from './times';
import { isBackToWork, leavingDateOf, workDateOf } from './workDate';

const offlineAfterMs = 2 * minuteMs;
const unconfirmedAfterMs = 15 * minuteMs;
const requestAfterMs = dayMs;
/** However often someone comes back to work, one record ends at some point. */
const maxReopenMs = 48 * hourMs;

export interface ReceivedTap extends Tap {
  receivedAt: string;
  /** For the record, should the tap start one. */
  newId: string;
}

/** A person's facts with their pending requests. */
export interface TapFacts extends DayFacts {
  requests: (Asking & { date: string })[];
}

/** The records to store, the tapped one first, or else the date whose request the tap joins. */
export type TapOutcome =
  { records: [AttendanceRecord, ...AttendanceRecord[]] } | { requestFor: string };

export type BegunDay = Times & { date: string; checkIn: string };

const waitOf = ({ at, receivedAt }: ReceivedTap) => Date.parse(receivedAt) - Date.parse(at);

const wasOffline = (tap: ReceivedTap) => waitOf(tap) > offlineAfterMs;

/** The person could not have known the record as it now stands when they tapped. */
const tappedBlind = (tap: ReceivedTap, { correctedAt }: AttendanceRecord) =>
  wasOffline(tap) || (correctedAt !== null && tap.at < correctedAt);

const needsManager = (tap: ReceivedTap, person: TapFacts, date: string) =>
  Boolean(tap.unconfirmed) || waitOf(tap) > requestAfterMs || isClosedOn(person, date);

function store(tap: ReceivedTap, person: TapFacts, before: AttendanceRecord, times: Times) {
  const record = measure(before, times, planOn(person, before.date));
  const receivedAt = wasOffline(tap) ? tap.receivedAt : null;
  switch (tap.kind) {
    case 'checkIn':
      record.checkInReceivedAt = receivedAt;
      record.unconfirmed = waitOf(tap) > unconfirmedAfterMs;
      break;
    case 'checkOut':
      record.checkOutReceivedAt = receivedAt;
      break;
    case 'lunch':
    case 'short':
    case 'resume':
      record.breakReceivedAt = receivedAt ?? before.checkOutReceivedAt ?? before.breakReceivedAt;
      record.checkOutReceivedAt = null;
      break;
    default:
      tap.kind satisfies never;
  }
  return { records: settle(record, person.records) };
}

function startDay(tap: ReceivedTap, person: TapFacts): TapOutcome {
  const { calendar, timeZone, records } = person;
  const date = workDateOf(tap.at, calendar, timeZone);
  if (needsManager(tap, person, date)) return { requestFor: date };
  const existing = recordOrBlank(person, date, tap.newId);

  if (existing.checkIn) {
    const cameFirst = later(tap.at, offlineAfterMs) < existing.checkIn;
    const cameBack = wasOffline(tap) && existing.checkOut !== null && tap.at > existing.checkOut;
    const differs = existing.correctedAt ? tappedBlind(tap, existing) : cameFirst || cameBack;
    if (differs) return { requestFor: date };
    const { time } = wallTime(existing.checkIn, timeZone);
    if (!existing.checkOut) {
      throw new Refusal('already_checked_in', `You already checked in today, at ${time}.`, {
        time,
      });
    }
    const message = `You already checked in today, at ${time}. Tap Back to work to go on.`;
    throw new Refusal('already_checked_in', message, { time, next: 'resume' });
  }

  const times = { checkIn: tap.at, checkOut: null, breaks: [] };
  const wasCleared = existing.correctedAt !== null;
  if (wasCleared || records.some((record) => overlaps(record, times))) return { requestFor: date };
  return store(tap, person, existing, times);
}

/** The last day that began before an instant, if work on it began within 24 hours of it. */
function lastBegun<Day extends BegunDay>(days: Day[], at: string): Day | undefined {
  return days
    .filter((day) => day.checkIn <= at && at <= later(workBeganAt(day), dayMs))
    .sort((a, b) => compareText(a.checkIn, b.checkIn))
    .at(-1);
}

/** Whether a day still takes taps at an instant: it has not lapsed, or it can be reopened. */
export function takesTaps(day: BegunDay, at: string, person: DayFacts): boolean {
  // A request may ask for an earlier check-in than its own date's record has.
  const others = person.records.filter(({ date }) => date !== day.date);
  if (!day.checkOut) return at <= (openUntilOf(day, others) ?? at);
  const hasMovedOn = others.some(({ checkIn }) => checkIn && checkIn > day.checkIn);
  if (hasMovedOn || at > later(day.checkIn, maxReopenMs)) return false;
  return isBackToWork(at, { date: day.date, checkOut: day.checkOut }, person);
}

/** The days that have a pending request, with the times that it asks for. */
export function askedDays(person: TapFacts) {
  return person.requests.map((request) => ({
    ...timesAsked(request, recordOn(person, request.date)),
    date: request.date,
  }));
}

function refusalOf(tap: Tap, record: (AttendanceRecord & BegunDay) | undefined, person: TapFacts) {
  if (record?.checkOut && tap.kind === 'resume') {
    return new Refusal('resume_too_late', 'That day has ended. Check in to start a new one.');
  }
  if (!record || record.checkOut) return new Refusal('not_checked_in', 'You are not checked in.');
  if (!takesTaps(record, tap.at, person)) {
    const message =
      'That check-in is too old to close. Request a correction with the time you left.';
    return new Refusal('check_out_missed', message);
  }
  if (tap.kind === 'checkOut') {
    return new Refusal('check_out_before_check_in', 'Check-out must come after check-in.');
  }
  return tap.kind === 'resume'
    ? new Refusal('not_on_break', 'You are not on a break.')
    : new Refusal('already_on_break', 'You are already on a break.');
}

/** A tap that can't follow its day is kept for a manager, unless it is plainly a slip or a repeat. */
function judgeMisfit(tap: ReceivedTap, person: TapFacts): TapOutcome {
  const { calendar, timeZone, records } = person;
  const record = lastBegun(records.filter(hasStarted), tap.at);
  const leavingDate = leavingDateOf(tap.at, calendar, timeZone);
  const hasEnded =
    record?.checkOut && !isBackToWork(tap.at, { ...record, checkOut: record.checkOut }, person);
  const date = record && !hasEnded ? record.date : leavingDate;
  if (tap.unconfirmed) return { requestFor: date };

  const sameDay = recordOn(person, leavingDate);
  if (tap.kind === 'checkOut' && sameDay?.checkIn && sameDay.checkIn >= tap.at) {
    const isKept = needsManager(tap, person, leavingDate) || sameDay.correctedAt;
    if (isKept) return { requestFor: leavingDate };
    throw new Refusal('check_out_before_check_in', 'Check-out must come after check-in.');
  }
  if (!record) {
    if (wasOffline(tap)) return { requestFor: date };
    throw refusalOf(tap, record, person);
  }
  const isRepeat = tapsOf(record).some(
    ({ kind, at }) =>
      kind === tap.kind && Math.abs(Date.parse(at) - Date.parse(tap.at)) <= offlineAfterMs,
  );
  const wasOvertaken =
    takesTaps(record, tap.at, person) && tapsFrom[stanceOf(record)].includes(tap.kind);
  if (!isRepeat && (wasOvertaken || tappedBlind(tap, record))) return { requestFor: date };
  throw refusalOf(tap, record, person);
}

function continueDay(tap: ReceivedTap, person: TapFacts): TapOutcome {
  const follow = (day: BegunDay | undefined) =>
    day && takesTaps(day, tap.at, person) ? afterTap(day, tap) : undefined;
  const record = lastBegun(person.records.filter(hasStarted), tap.at);
  const asked = lastBegun(askedDays(person).filter(hasStarted), tap.at);

  // A check-in that still waits in a request has no record to go on with.
  const isOnlyAsked = asked && (!record || asked.date > record.date);
  if (isOnlyAsked && (follow(asked) || wasOffline(tap))) return { requestFor: asked.date };

  const times = follow(record);
  if (record && times) {
    const managerClosedIt = record.checkOut && (record.correctedAt ?? '') >= record.checkOut;
    const waits = managerClosedIt || needsManager(tap, person, record.date);
    return waits ? { requestFor: record.date } : store(tap, person, record, times);
  }
  if (asked && asked.date === record?.date && follow(asked)) return { requestFor: asked.date };
  return judgeMisfit(tap, person);
}

/** Throws when a rule blocks the tap. */
export function judgeTap(tap: ReceivedTap, person: TapFacts): TapOutcome {
  switch (tap.kind) {
    case 'checkIn':
      return startDay(tap, person);
    case 'checkOut':
    case 'lunch':
    case 'short':
    case 'resume':
      return continueDay(tap, person);
  }
}
