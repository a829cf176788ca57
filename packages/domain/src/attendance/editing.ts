// Turns the wall times that a correction form holds into instants, and previews the result.
import { addDays } from '../calendar';
import { maxShiftHours, minuteOfDay, minutesInDay, shiftMinutes } from '../schedule/shiftTimes';
import { instantAt, wallTime } from '../zones';
import { checkTimes, timesAfter } from './corrections';
import { dayOf, momentOf, shiftTimesOf } from './day';
import { measure } from './measure';
import { shiftTimesOn } from './plan';
import { blankRecord, openUntilOf } from './record';
import { defaultBreakRules, type Break, type Day, type Times, type TimesChange } from './schemas';
import { playTaps, tapsOf } from './tapping';
import { noTimes, sameTimes } from './times';
import { arrivesFor } from './workDate';

/** What a correction form holds: `HH:MM` on the organization's clocks. */
export interface PickedTimes {
  checkIn: string | null;
  checkOut: string | null;
  breaks: { kind: Break['kind']; start: string; end: string | null }[];
  /** The date of the check-in, where the user chose between two. */
  startsOn?: string | null;
  /** The user says that a check-out which looks like a slip really was on the next day. */
  longDay: boolean;
}

type InAndOut = Pick<PickedTimes, 'checkIn' | 'checkOut'>;
type DayToEdit = Pick<Day, 'date' | 'shift' | 'record'>;

/** 22:00 to 06:00 is plainly a night, but 09:00 to 08:00 is more likely a mistake. */
export function looksLikeSlip({ checkIn, checkOut }: InAndOut): boolean {
  if (!checkIn || !checkOut || checkOut > checkIn) return false;
  return shiftMinutes({ start: checkIn, end: checkOut }) > maxShiftHours * 60;
}

export function pickedFrom(times: Times, timeZone: string): PickedTimes {
  const timeOf = (instant: string) => wallTime(instant, timeZone).time;
  const [start, end] = [times.checkIn, times.checkOut].map((at) => at && wallTime(at, timeZone));
  const picked = { checkIn: start ? start.time : null, checkOut: end ? end.time : null };
  return {
    ...picked,
    breaks: times.breaks.map((each) => ({
      kind: each.kind,
      start: timeOf(each.start),
      end: each.end && timeOf(each.end),
    })),
    startsOn: null,
    longDay: Boolean(start && end && end.date > start.date) && looksLikeSlip(picked),
  };
}

/** The day's shift as times, on a day off too. Nothing, if there is none. */
export function plannedTimes(day: Day, timeZone: string): Times | undefined {
  const due = shiftTimesOf(day, timeZone);
  const { shiftStart, shiftEnd, plannedBreak } = due.shiftStart
    ? due
    : shiftTimesOn(day.shift, day.date, timeZone);
  if (!shiftStart) return undefined;
  return { checkIn: shiftStart, checkOut: shiftEnd, breaks: plannedBreak ? [plannedBreak] : [] };
}

/** The day's shift as far as it has gone. Nothing, if there is none or it has not begun. */
export function scheduledTimes(day: Day, timeZone: string, now: string): Times | undefined {
  const taps = tapsOf(plannedTimes(day, timeZone) ?? noTimes).filter(({ at }) => at <= now);
  return taps.length > 0 ? playTaps(taps) : undefined;
}

/**
 * The dates on which a picked check-in can lie, the likelier first. On a night shift 00:10 to 06:00
 * is that night, after midnight, but 05:30 to 13:30 is the work date's own morning.
 */
export function startDatesOf(
  { date, shift, record }: DayToEdit,
  picked: InAndOut,
  timeZone: string,
) {
  const { checkIn, checkOut } = picked;
  const held = record?.checkIn ? wallTime(record.checkIn, timeZone) : undefined;
  const daysLater = shift && checkIn && [1, -1].find((days) => arrivesFor(shift, checkIn, days));
  if (!shift || !checkIn || !daysLater) {
    const isNearHeld =
      held && checkIn && Math.abs(minuteOfDay(checkIn) - minuteOfDay(held.time)) < 240;
    return [isNearHeld ? held.date : date];
  }
  const other = addDays(date, daysLater);
  const sinceStart = minuteOfDay(checkIn) + daysLater * minutesInDay - minuteOfDay(shift.start);
  const length = shiftMinutes(checkOut ? { start: checkIn, end: checkOut } : shift);
  const isMostlyInShift = sinceStart + length / 2 <= shiftMinutes(shift);
  const isOther = held?.time === checkIn ? held.date === other : isMostlyInShift;
  return isOther ? [other, date] : [date, other];
}

/** The fields that differ from the day's record. A time left alone keeps its seconds and marks. */
export function changeOfPicked(day: DayToEdit, picked: PickedTimes, timeZone: string): TimesChange {
  const { checkIn: startTime, checkOut: endTime } = picked;
  if (!startTime) return {};
  const before = day.record ?? noTimes;
  const dates = startDatesOf(day, picked, timeZone);
  const startDate = dates.find((date) => date === picked.startsOn) ?? dates[0] ?? day.date;

  function instantOf(time: string, isNextDay: boolean, held: (string | null)[]) {
    const date = addDays(startDate, Number(isNextDay));
    const kept = held.find((instant) => {
      const wall = instant && wallTime(instant, timeZone);
      return wall && wall.date === date && wall.time === time;
    });
    return kept ?? instantAt(date, time, timeZone);
  }
  const checkIn = instantOf(startTime, false, [before.checkIn]);
  const endsNextDay = endTime && endTime <= startTime && (picked.longDay || !looksLikeSlip(picked));
  const checkOut = endTime && instantOf(endTime, Boolean(endsNextDay), [before.checkOut]);
  const heldStarts = [...before.breaks.map(({ start }) => start), checkIn];
  const heldEnds = [checkOut, ...before.breaks.map(({ end }) => end)];
  const breaks = picked.breaks.map(({ kind, start, end }) => ({
    kind,
    start: instantOf(start, start < startTime, heldStarts),
    end: end && instantOf(end, end < startTime, heldEnds),
  }));
  return {
    ...(checkIn !== before.checkIn && { checkIn }),
    ...(checkOut !== before.checkOut && { checkOut }),
    ...(!sameTimes(before, { ...before, breaks }) && { breaks }),
  };
}

/** A day as it will read once its record is replaced. */
function withRecord<Shown extends Day>(
  day: Shown,
  record: Day['record'],
  timeZone: string,
  now: string,
): Shown {
  const tracking = day.state === 'not_employed' ? 'none' : 'on';
  const moment = momentOf(now, timeZone);
  return { ...day, ...dayOf({ ...day, tracking }, day.date, record ?? undefined, moment) };
}

function recordOf(day: Day, timeZone: string) {
  const { date, shift, timeOff, record } = day;
  const plan = {
    ...shiftTimesOf(day, timeZone),
    isAllOvertime: timeOff === 'holiday' || (timeOff === 'day_off' && shift !== null),
    paidBreakMinutes: defaultBreakRules.paidBreakMinutes,
  };
  return record ?? blankRecord({ id: '', employeeId: '', date }, plan);
}

/**
 * A day as it will read once a change is made. Throws what the server would, overlaps aside. The
 * version stays the server's, which is what the next edit must be sent against.
 */
export function dayAfter<Shown extends Day>(
  day: Shown,
  change: TimesChange,
  timeZone: string,
  now: string,
): Shown {
  const before = recordOf(day, timeZone);
  const times = timesAfter(before, change);
  checkTimes(times, now);
  const record = {
    ...measure(before, times, before),
    openUntil: openUntilOf(times, []),
    unconfirmed: false,
    correctedAt: now,
  };
  return withRecord(day, record, timeZone, now);
}

export function dayExcused<Shown extends Day>(
  day: Shown,
  excuse: string | null,
  timeZone: string,
  now: string,
): Shown {
  return withRecord(day, { ...recordOf(day, timeZone), excuse }, timeZone, now);
}
