import { addDays } from '../calendar';
import type { ShiftHours, WorkCalendar } from '../schedule/schemas';
import { minuteOfDay, minutesInDay, shiftMinutes } from '../schedule/shiftTimes';
import { shiftOn } from '../schedule/workCalendar';
import { wallTime, type Instant } from '../zones';

const earliestArrivalMinutes = 4 * 60;

/** Whether a time, some days after the date on which a shift starts, is an arrival for that shift. */
export function arrivesFor(shift: ShiftHours, time: string, daysLater: number): boolean {
  const sinceStart = minuteOfDay(time) + daysLater * minutesInDay - minuteOfDay(shift.start);
  return sinceStart >= -earliestArrivalMinutes && sinceStart < shiftMinutes(shift);
}

/**
 * The date that a check-in counts for. A shift claims its hours on days off too, or an extra night
 * that starts after midnight would use up the next night's check-in.
 */
export function workDateOf(instant: Instant, calendar: WorkCalendar, timeZone: string): string {
  const { date, time } = wallTime(instant, timeZone);
  const daysLater = [1, 0, -1].find((days) => {
    const shift = shiftOn(calendar, addDays(date, -days));
    return shift && arrivesFor(shift, time, days);
  });
  return addDays(date, -(daysLater ?? 0));
}
