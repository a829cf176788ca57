import { dayMs, minuteMs } from '../calendar';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import { wallTime } from '../zones';
import {
  blankRecord,
  hasStarted,
  later,
  overlaps,
  settle,
  withTimes,
  type DayFacts,
} from './record';
import type { AttendanceRecord, CorrectionRequest, Tap, Times } from './schemas';
import { leavingDateOf, workDateOf } from './workDate';

const offlineAfterMs = 2 * minuteMs;
const unconfirmedAfterMs = 15 * minuteMs;
const requestAfterMs = dayMs;

export interface ReceivedTap extends Tap {
  receivedAt: string;
  /** For the record, should the tap start one. */
  newId: string;
}

/** A person's facts with their pending requests. */
export interface TapFacts extends DayFacts {
  requests: Pick<CorrectionRequest, 'date' | 'checkIn' | 'checkOut' | 'reason' | 'taps'>[];
}

/** The records to store, the tapped one first, or else the date whose request the tap joins. */
export type TapOutcome =
  { records: [AttendanceRecord, ...AttendanceRecord[]] } | { requestFor: string };

const waitOf = ({ at, receivedAt }: ReceivedTap) => Date.parse(receivedAt) - Date.parse(at);

const wasOffline = (tap: ReceivedTap) => waitOf(tap) > offlineAfterMs;

/** The person could not have known the record as it now stands when they tapped. */
const tappedBlind = (tap: ReceivedTap, { correctedAt }: AttendanceRecord) =>
  wasOffline(tap) || (correctedAt !== null && tap.at < correctedAt);

function checkIn(tap: ReceivedTap, person: TapFacts): TapOutcome {
  const { calendar, timeZone, records } = person;
  const date = workDateOf(tap.at, calendar, timeZone);
  const existing = records.find((record) => record.date === date);
  if (waitOf(tap) > requestAfterMs) return { requestFor: date };

  if (existing) {
    if (!existing.checkIn) return { requestFor: date };
    const cameFirst = later(tap.at, offlineAfterMs) < existing.checkIn;
    if (existing.correctedAt ? tappedBlind(tap, existing) : cameFirst) return { requestFor: date };
    const { time } = wallTime(existing.checkIn, timeZone);
    throw new Refusal('already_checked_in', `You already checked in today, at ${time}.`, { time });
  }

  const times = { checkIn: tap.at, checkOut: null };
  if (records.some((record) => overlaps(record, times))) return { requestFor: date };
  const record = {
    ...withTimes(blankRecord(person, date, tap.newId), times),
    checkInReceivedAt: wasOffline(tap) ? tap.receivedAt : null,
    unconfirmed: waitOf(tap) > unconfirmedAfterMs,
  };
  return { records: settle(record, records) };
}

/** Of the days that began within 24 hours before an instant, the last. */
function lastBegun<Day extends Pick<Times, 'checkIn'>>(days: Day[], at: string): Day | undefined {
  return days
    .filter(({ checkIn }) => checkIn && checkIn < at && at <= later(checkIn, dayMs))
    .sort((a, b) => compareText(a.checkIn ?? '', b.checkIn ?? ''))
    .at(-1);
}

function checkOut(tap: ReceivedTap, person: TapFacts): TapOutcome {
  const { calendar, timeZone, records } = person;
  const record = lastBegun(records.filter(hasStarted), tap.at);
  // A check-in that still waits in a request has no record to close.
  const requested = lastBegun(person.requests, tap.at);
  const takesTap = requested && (!requested.checkOut || wasOffline(tap));
  if (takesTap && (!record || requested.date > record.date)) return { requestFor: requested.date };

  const tooOld = waitOf(tap) > requestAfterMs;
  if (record?.openUntil && tap.at <= record.openUntil) {
    if (tooOld) return { requestFor: record.date };
    const closed = {
      ...withTimes(record, { checkIn: record.checkIn, checkOut: tap.at }),
      checkOutReceivedAt: wasOffline(tap) ? tap.receivedAt : null,
    };
    return { records: settle(closed, records) };
  }

  const date = leavingDateOf(tap.at, calendar, timeZone);
  const sameDay = records.find((other) => other.date === date);
  if (sameDay?.checkIn && sameDay.checkIn >= tap.at) {
    if (tooOld || sameDay.correctedAt) return { requestFor: date };
    throw new Refusal('check_out_before_check_in', 'Check-out must come after check-in.');
  }
  if (!record) {
    if (wasOffline(tap)) return { requestFor: date };
    throw new Refusal('not_checked_in', 'You are not checked in.');
  }
  const isRepeat =
    record.checkOut && Math.abs(Date.parse(record.checkOut) - Date.parse(tap.at)) <= offlineAfterMs;
  if (!isRepeat && tappedBlind(tap, record)) return { requestFor: record.date };
  if (record.checkOut) throw new Refusal('not_checked_in', 'You are not checked in.');
  throw new Refusal(
    'check_out_missed',
    'That check-in is too old to close. Request a correction with the time you left.',
  );
}

/** Judges a tap by when it was made, not by when it arrived. Throws when a rule blocks it. */
export function judgeTap(tap: ReceivedTap, person: TapFacts): TapOutcome {
  return tap.kind === 'checkIn' ? checkIn(tap, person) : checkOut(tap, person);
}

type Joinable = Pick<CorrectionRequest, 'checkIn' | 'checkOut' | 'reason' | 'taps'>;

/** Adds a tap to a request: first in, last out, but never over a time that the person typed. */
export function joinTap(request: Joinable | undefined, { kind, at }: Tap): Joinable {
  const { checkIn = null, checkOut = null, reason = '', taps = [] } = request ?? {};
  const joined = { checkIn, checkOut, reason, taps: [...taps, { kind, at }] };
  const held = joined[kind];
  const widens = held !== null && !reason && (kind === 'checkIn' ? at < held : at > held);
  return held === null || widens ? { ...joined, [kind]: at } : joined;
}
