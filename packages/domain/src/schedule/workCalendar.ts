import { datesFrom, weekdayOf } from '../calendar';
import type { ShiftInForce, WorkCalendar } from './schemas';

export function shiftOn({ periods }: WorkCalendar, date: string): ShiftInForce | null {
  return periods.filter(({ startsOn }) => startsOn <= date).at(-1)?.shift ?? null;
}

function weekendOn({ weekend, pastWeekends }: WorkCalendar, date: string): number[] {
  return pastWeekends?.find(({ before }) => date < before)?.weekend ?? weekend;
}

/** A person works on their shift's days, or else outside the weekend, and never on a holiday. */
export function isWorkingDay(calendar: WorkCalendar, date: string): boolean {
  if (date in calendar.holidays) return false;
  const shift = shiftOn(calendar, date);
  const weekday = weekdayOf(date);
  return shift ? shift.workingDays.includes(weekday) : !weekendOn(calendar, date).includes(weekday);
}

/** The working days from the first date to the last, both included. */
export function workingDates(calendar: WorkCalendar, first: string, last: string): string[] {
  return datesFrom(first, last).filter((date) => isWorkingDay(calendar, date));
}
