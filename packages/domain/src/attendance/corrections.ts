import { dayMs, monthOf } from '../calendar';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import { dateIn } from '../zones';
import { measure } from './measure';
import { planOn } from './plan';
import { isClosedOn, recordOn, recordOrBlank, settle, type DayFacts } from './record';
import type { AttendanceRecord, Change, Times, TimesChange } from './schemas';
import { lastTimeOf, later, noTimes, overlaps, withBreaksInside } from './times';
import { workDateOf } from './workDate';

/** What a change leaves out stays, and breaks that stay are cut to fit the new times. */
export function timesAfter(before: Times, change: TimesChange): Times {
  if (change.checkIn === null) return { ...noTimes, checkOut: change.checkOut ?? null };
  const checkIn = change.checkIn ?? before.checkIn;
  const checkOut = change.checkOut === undefined ? before.checkOut : change.checkOut;
  if (!change.breaks) return withBreaksInside({ checkIn, checkOut, breaks: before.breaks });
  const breaks = [...change.breaks].sort((a, b) => compareText(a.start, b.start));
  // A break that was still running ends with the day.
  return {
    checkIn,
    checkOut,
    breaks: breaks.map((each) => ({ ...each, end: each.end ?? checkOut })),
  };
}

/** One person's share of a correction for several. */
export function changeFor(own: TimesChange & { date?: string }, all: Change): Change {
  const { checkIn, checkOut, breaks } = own.checkIn ? own : all;
  return { checkIn, checkOut, breaks, date: own.date ?? all.date, reason: all.reason };
}

function checkBreaks({ checkIn, checkOut, breaks }: Times): void {
  breaks.forEach(({ kind, start, end }, index) => {
    if (
      start < (checkIn ?? start) ||
      (checkOut && (start >= checkOut || (end ?? start) > checkOut))
    ) {
      throw new Refusal('break_outside_day', 'A break must lie between check-in and check-out.');
    }
    if (end ? end <= start : kind === 'away') {
      throw new Refusal('break_ends_before_start', 'A break must end after it starts.');
    }
    const next = breaks[index + 1];
    if (next && (!end || next.start < end)) {
      throw new Refusal('breaks_overlap', 'Two breaks cannot overlap.');
    }
  });
}

export const checkInNeeded = () => new Refusal('check_in_needed', 'The day needs a check-in time.');

/** The rules that need no other record, so that a form can apply them as well. */
export function checkTimes(times: Times, now: string): void {
  const { checkIn, checkOut, breaks } = times;
  if (!checkIn && (checkOut || breaks.length > 0)) throw checkInNeeded();
  if (checkIn && checkOut && checkOut <= checkIn) {
    throw new Refusal('check_out_before_check_in', 'Check-out must come after check-in.');
  }
  checkBreaks(times);
  const last = lastTimeOf(times) ?? '';
  if (last > now) throw new Refusal('time_in_future', 'A correction cannot lie in the future.');
  if (checkIn && last > later(checkIn, dayMs)) {
    throw new Refusal('day_too_long', 'A day cannot span more than 24 hours.');
  }
}

export const monthClosed = (month: string) =>
  new Refusal('month_closed', `Attendance for ${month} is closed. Reopen the month first.`, {
    month,
  });

/** The times that a change leads to. Throws when a rule forbids them. */
export function checkChange(change: TimesChange & { date: string }, person: DayFacts, now: string) {
  const { date } = change;
  const { calendar, timeZone, records } = person;
  const before = recordOn(person, date) ?? noTimes;
  const after = timesAfter(before, change);
  checkTimes(after, now);
  const { checkIn } = after;
  if (!checkIn) {
    if (before.checkIn) return after;
    throw new Refusal('nothing_to_void', 'That day has no times to clear.');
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
  const { date, reason } = change;
  if (isClosedOn(person, date)) throw monthClosed(monthOf(date));
  const after = checkChange(change, person, now);
  const before = recordOrBlank(person, date, newId);
  const { checkIn } = after;
  const isOffItsDate =
    checkIn !== null && workDateOf(checkIn, person.calendar, person.timeZone) !== date;
  const corrected = {
    ...measure(before, after, planOn(person, date)),
    checkInReceivedAt: checkIn === before.checkIn ? before.checkInReceivedAt : null,
    checkOutReceivedAt: after.checkOut === before.checkOut ? before.checkOutReceivedAt : null,
    breakReceivedAt: change.breaks || !checkIn ? null : before.breakReceivedAt,
    keepsDate: isOffItsDate && (checkIn !== before.checkIn || before.keepsDate),
    unconfirmed: false,
    correctedBy: by,
    correctedAt: now,
    reason,
  };
  return settle(corrected, person.records);
}
