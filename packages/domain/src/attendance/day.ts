import { addDays, minuteMs } from '../calendar';
import { gapOn, type Gap } from '../people/gaps';
import type { ShiftInForce, WorkCalendar } from '../schedule/schemas';
import { isWorkingDay, shiftOn } from '../schedule/workCalendar';
import { dateIn } from '../zones';
import { partsOf, shiftTimesOn, type ShiftTimes } from './plan';
import { isRunning } from './record';
import type { AttendanceRecord, Day, DayState, TimeOff } from './schemas';
import { later, runningBreak } from './times';

/** One instant with the organization's dates around it, worked out once for many days. */
export function momentOf(now: string, timeZone: string) {
  const today = dateIn(now, timeZone);
  return { now, timeZone, today, yesterday: addDays(today, -1), tomorrow: addDays(today, 1) };
}
export type Moment = ReturnType<typeof momentOf>;

/** What was expected of a person on a date. Closing a month keeps this for each of its days. */
export interface Expectation {
  /** Nobody is absent on the day on which their tracking starts. */
  tracking: 'none' | 'starts' | 'on';
  timeOff: TimeOff | null;
  shift: ShiftInForce | null;
  isClosed?: boolean;
}

export interface Attendee {
  calendar: WorkCalendar;
  leaveDates: string[];
  /** The day on which tracking starts. Null for an invite that has no recorded day yet. */
  trackedFrom: string | null;
  hireDate?: string | null;
  lastDay: string | null;
  gaps?: Gap[];
}

function trackingOn(person: Attendee, date: string): Expectation['tracking'] {
  const { trackedFrom, hireDate, lastDay, gaps = [] } = person;
  const isEmployed = (hireDate ?? date) <= date && date <= (lastDay ?? date) && !gapOn(gaps, date);
  if (!isEmployed || trackedFrom === null || date < trackedFrom) return 'none';
  const returns = gaps.some(({ leftOn, returnedOn }) => leftOn < date && returnedOn === date);
  return date === trackedFrom || returns ? 'starts' : 'on';
}

function timeOffOn(
  { calendar, leaveDates }: Pick<Attendee, 'calendar' | 'leaveDates'>,
  date: string,
): TimeOff | null {
  if (leaveDates.includes(date)) return 'on_leave';
  if (date in calendar.holidays) return 'holiday';
  return isWorkingDay(calendar, date) ? null : 'day_off';
}

export const expectationOn = (person: Attendee, date: string): Expectation => ({
  tracking: trackingOn(person, date),
  timeOff: timeOffOn(person, date),
  shift: shiftOn(person.calendar, date),
});

/** The start of the part of the shift that they have yet to come in for, until that part ends. */
function dueAtOf(due: ShiftTimes, record: AttendanceRecord | undefined, now: string) {
  if (record?.checkIn && !record.checkOut) return null;
  const leftAt = record?.checkOut ?? '';
  return partsOf(due).find(({ start, end }) => start > leftAt && end > now)?.start ?? null;
}

/** The first instant at which an arrival would count as late. */
export const graceEndOf = (start: string, graceMinutes: number) =>
  later(start, (graceMinutes + 1) * minuteMs);

function stateOfRecord(record: AttendanceRecord, now: string): DayState {
  if (record.checkOut) return 'checked_out';
  if (!isRunning(record, now)) return 'missing_check_out';
  return runningBreak(record) ? 'on_break' : 'working';
}

function stateWhenExpected(date: string, due: ShiftTimes, moment: Moment): DayState {
  const { now, today } = moment;
  if (date > today) return 'upcoming';
  if (date < today && now >= (due.shiftEnd ?? now)) return 'absent';
  const isOverdue = due.shiftStart && now >= graceEndOf(due.shiftStart, due.graceMinutes);
  return isOverdue ? 'no_show' : 'not_in_yet';
}

function stateWithoutTimes(expected: Expectation, state: DayState, isExcused: boolean): DayState {
  const { tracking, timeOff } = expected;
  if (tracking === 'none') return 'not_employed';
  if (timeOff) return timeOff;
  if (isExcused) return 'excused';
  const isMissed = state === 'absent' || state === 'no_show';
  return tracking === 'starts' && isMissed ? 'not_employed' : state;
}

export function dayOf(
  expected: Expectation,
  date: string,
  record: AttendanceRecord | undefined,
  moment: Moment,
): Day {
  const { tracking, timeOff, shift, isClosed = false } = expected;
  const { now, timeZone } = moment;
  const isDue = tracking !== 'none' && !timeOff;
  const due = record?.checkIn ? record : shiftTimesOn(isDue ? shift : null, date, timeZone);
  const isNear = moment.yesterday <= date && date <= moment.tomorrow;
  const dueAt = isNear && !record?.excuse ? dueAtOf(due, record, now) : null;

  let state = record?.checkIn
    ? stateOfRecord(record, now)
    : stateWithoutTimes(expected, stateWhenExpected(date, due, moment), Boolean(record?.excuse));
  if (state === 'checked_out' && dueAt && now >= graceEndOf(dueAt, due.graceMinutes)) {
    state = 'no_show';
  }
  const isTracked = state !== 'not_employed';
  return {
    date,
    state,
    timeOff,
    shift,
    scheduledMinutes: isTracked ? due.scheduledMinutes : 0,
    dueAt: isTracked ? dueAt : null,
    isClosed,
    record: record ?? null,
  };
}

export const isAtWork = ({ state }: Pick<Day, 'state'>) =>
  state === 'working' || state === 'on_break';

/** What a day is measured against: its record's shift, or else the one that is due. */
export function shiftTimesOf({ record, shift, timeOff, date }: Day, timeZone: string): ShiftTimes {
  return record?.checkIn ? record : shiftTimesOn(timeOff ? null : shift, date, timeZone);
}

/** Someone who rang to say that they will be late is excused before they arrive. */
export const canBeExcused = ({ state, record }: Day) =>
  state === 'absent' ||
  state === 'no_show' ||
  state === 'not_in_yet' ||
  Boolean(record?.lateMinutes);
