import { datesFrom, weekdayOf } from '../calendar';
import type { ShiftInForce, WorkCalendar } from './schemas';

/** The shift whose hours apply on a date. On a day off it is the one they would have had. */
export function shiftOn({ periods, days }: WorkCalendar, date: string): ShiftInForce | null {
  return days?.[date] ?? periods.filter(({ startsOn }) => startsOn <= date).at(-1)?.shift ?? null;
}

function weekendOn({ weekend, pastWeekends }: WorkCalendar, date: string): number[] {
  return pastWeekends?.find(({ before }) => date < before)?.weekend ?? weekend;
}

/** Whether the rota gives the day off: by a one-day entry, or by the weekdays of their shift. */
export function isRotaDayOff(calendar: WorkCalendar, date: string): boolean {
  const entry = calendar.days?.[date];
  if (entry !== undefined) return entry === null;
  return shiftOn(calendar, date)?.workingDays.includes(weekdayOf(date)) === false;
}

/** The shift that the rota shows on a date, holiday or not. */
export function rotaShiftOn(calendar: WorkCalendar, date: string): ShiftInForce | null {
  return isRotaDayOff(calendar, date) ? null : shiftOn(calendar, date);
}

/** A day off by the rota, or by the weekend for someone with no shift. Holidays are not looked at. */
export function isDayOff(calendar: WorkCalendar, date: string): boolean {
  if (isRotaDayOff(calendar, date)) return true;
  return !shiftOn(calendar, date) && weekendOn(calendar, date).includes(weekdayOf(date));
}

export function isWorkingDay(calendar: WorkCalendar, date: string): boolean {
  return !(date in calendar.holidays) && !isDayOff(calendar, date);
}

/** The shift that a day is measured against: none on a holiday or a day off. */
export function dueShiftOn(calendar: WorkCalendar, date: string): ShiftInForce | null {
  return date in calendar.holidays ? null : rotaShiftOn(calendar, date);
}

/** The shift to come in for. On a holiday that is only one given for that very date. */
export function calledShiftOn(calendar: WorkCalendar, date: string): ShiftInForce | null {
  return calendar.days?.[date] ?? dueShiftOn(calendar, date);
}

/** The working days from the first date to the last, both included. */
export function workingDates(calendar: WorkCalendar, first: string, last: string): string[] {
  return datesFrom(first, last).filter((date) => isWorkingDay(calendar, date));
}
