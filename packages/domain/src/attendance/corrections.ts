import { dayMs } from '../calendar';
import { Refusal } from '../refusal';
import { dateIn } from '../zones';
import { blankRecord, later, overlaps, settle, withTimes, type DayFacts } from './record';
import type { AttendanceRecord, Change, CorrectionRequest, Times } from './schemas';
import { workDateOf } from './workDate';

export const noTimes: Times = { checkIn: null, checkOut: null };

export function timesAfter(before: Times, change: Partial<Times>): Times {
  if (change.checkIn === null) return { checkIn: null, checkOut: change.checkOut ?? null };
  return {
    checkIn: change.checkIn ?? before.checkIn,
    checkOut: change.checkOut === undefined ? before.checkOut : change.checkOut,
  };
}

export function changeAskedBy(
  request: Pick<CorrectionRequest, 'checkIn' | 'checkOut' | 'voidsDay'>,
): Partial<Times> {
  if (request.voidsDay) return noTimes;
  return { checkIn: request.checkIn ?? undefined, checkOut: request.checkOut ?? undefined };
}

/** The rules that need no other record, so that a form can apply them as well. */
export function checkTimes({ checkIn, checkOut }: Times, now: string): void {
  if (checkOut && !checkIn) throw new Refusal('check_in_needed', 'The day needs a check-in time.');
  if (checkIn && checkOut && checkOut <= checkIn) {
    throw new Refusal('check_out_before_check_in', 'Check-out must come after check-in.');
  }
  if ((checkOut ?? checkIn ?? '') > now) {
    throw new Refusal('time_in_future', 'A correction cannot lie in the future.');
  }
  if (checkIn && checkOut && checkOut > later(checkIn, dayMs)) {
    throw new Refusal('day_too_long', 'A day cannot span more than 24 hours.');
  }
}

/** The times that a change leads to. Throws when a rule forbids them. */
export function checkChange(change: Change, person: DayFacts, now: string): Times {
  const { date } = change;
  const { calendar, timeZone, records } = person;
  const before = records.find((record) => record.date === date) ?? noTimes;
  const after = timesAfter(before, change);
  checkTimes(after, now);
  const { checkIn } = after;
  if (!checkIn) {
    if (before.checkIn) return after;
    throw new Refusal('nothing_to_void', 'That day has no times to void.');
  }

  const belongs =
    checkIn === before.checkIn ||
    dateIn(checkIn, timeZone) === date ||
    workDateOf(checkIn, calendar, timeZone) === date;
  if (!belongs) {
    throw new Refusal('check_in_on_other_day', `That check-in does not belong to ${date}.`, {
      date,
    });
  }
  const other = records.find((record) => record.date !== date && overlaps(record, after));
  if (other) {
    throw new Refusal('overlaps_other_day', `Those times overlap the record of ${other.date}.`, {
      date: other.date,
    });
  }
  return after;
}

/** The records to store for a correction, the corrected one first. */
export function correct(
  change: Change,
  person: DayFacts,
  { by, now, newId }: { by: string; now: string; newId: string },
): [AttendanceRecord, ...AttendanceRecord[]] {
  const after = checkChange(change, person, now);
  const before =
    person.records.find(({ date }) => date === change.date) ??
    blankRecord(person, change.date, newId);
  const corrected = {
    ...withTimes(before, after),
    checkInReceivedAt: after.checkIn === before.checkIn ? before.checkInReceivedAt : null,
    checkOutReceivedAt: after.checkOut === before.checkOut ? before.checkOutReceivedAt : null,
    unconfirmed: false,
    correctedBy: by,
    correctedAt: now,
    reason: change.reason,
  };
  return settle(corrected, person.records);
}
