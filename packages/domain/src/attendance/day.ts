import { addDays } from '../calendar';
import { gapOn, type Gap } from '../people/gaps';
import type { ShiftHours, WorkCalendar } from '../schedule/schemas';
import { endsNextDay } from '../schedule/shiftTimes';
import { isWorkingDay, shiftOn } from '../schedule/workCalendar';
import { wallTime } from '../zones';
import { isRunning } from './record';
import type { AttendanceRecord, Day, DayState, TimeOff, Totals } from './schemas';

/** One instant with what the organization's clocks show, worked out once for many days. */
export function momentOf(now: string, timeZone: string) {
  const { date, time } = wallTime(now, timeZone);
  return { now, time, today: date, yesterday: addDays(date, -1) };
}
export type Moment = ReturnType<typeof momentOf>;

/** The part of a record that states and totals depend on. */
export type Figures = Pick<
  AttendanceRecord,
  'minutes' | 'openUntil' | 'lateMinutes' | 'unconfirmed'
>;

export interface Attendee {
  calendar: WorkCalendar;
  leaveDates: string[];
  /** The first date on which they can be absent. Null until they accept their invite. */
  firstDay: string | null;
  lastDay: string | null;
  gaps?: Gap[];
}

function isEmployedOn({ firstDay, lastDay, gaps = [] }: Attendee, date: string): boolean {
  return firstDay !== null && firstDay <= date && date <= (lastDay ?? date) && !gapOn(gaps, date);
}

export function timeOffOn(
  { calendar, leaveDates }: Pick<Attendee, 'calendar' | 'leaveDates'>,
  date: string,
): TimeOff | null {
  if (leaveDates.includes(date)) return 'on_leave';
  if (date in calendar.holidays) return 'holiday';
  return isWorkingDay(calendar, date) ? null : 'day_off';
}

/** Nothing for a voided record, whose day reads as if it had none. */
function stateOfRecord(record: Figures, now: string): DayState | undefined {
  if (record.minutes !== null) return 'checked_out';
  if (record.openUntil === null) return undefined;
  return isRunning(record, now) ? 'working' : 'missing_check_out';
}

function stateWhenExpected(date: string, shift: ShiftHours | null, moment: Moment): DayState {
  if (date > moment.today) return 'upcoming';
  const nightGoesOn =
    date === moment.yesterday && shift && endsNextDay(shift) && moment.time < shift.end;
  return date === moment.today || nightGoesOn ? 'not_in_yet' : 'absent';
}

export function dayOf<Recorded extends Figures>(
  person: Attendee,
  date: string,
  record: Recorded | undefined,
  moment: Moment,
): Omit<Day, 'record'> & { record: Recorded | null } {
  const shift = shiftOn(person.calendar, date);
  const timeOff = timeOffOn(person, date);
  const employed = isEmployedOn(person, date);
  const state =
    (record && stateOfRecord(record, moment.now)) ??
    (employed ? (timeOff ?? stateWhenExpected(date, shift, moment)) : 'not_employed');
  return { date, state, timeOff, shift, record: record ?? null };
}

const presentStates: DayState[] = ['working', 'checked_out', 'missing_check_out'];

export function totalsOf(days: { state: DayState; record: Figures | null }[]): Totals {
  const sum = (figure: (day: (typeof days)[number]) => number | boolean | null | undefined) =>
    days.reduce((total, day) => total + Number(figure(day) ?? 0), 0);
  return {
    daysPresent: sum(({ state }) => presentStates.includes(state)),
    minutes: sum(({ record }) => record?.minutes),
    lateMinutes: sum(({ record }) => record?.lateMinutes),
    absences: sum(({ state }) => state === 'absent'),
    leaveDays: sum(({ state }) => state === 'on_leave'),
    missingCheckOuts: sum(({ state }) => state === 'missing_check_out'),
    unresolved: sum(({ state, record }) => state === 'missing_check_out' || record?.unconfirmed),
  };
}
