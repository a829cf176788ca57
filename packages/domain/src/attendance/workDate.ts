import { addDays, hourMs } from '../calendar';
import type { ShiftHours, WorkCalendar } from '../schedule/schemas';
import { minuteOfDay, minutesInDay, shiftMinutes } from '../schedule/shiftTimes';
import { isRotaDayOff, shiftOn } from '../schedule/workCalendar';
import { dateIn, wallTime, type Instant } from '../zones';
import type { Schedule } from './plan';
import { later } from './times';

const earliestArrivalMinutes = 4 * 60;
const usualArrivalMinutes = 60;
/** How long a day stays the current one after its shift or its check-out. */
export const lingerMs = 4 * hourMs;

/** Whether a time, some days after the date on which a shift starts, is an arrival for that shift. */
export function arrivesFor(shift: ShiftHours, time: string, daysLater: number): boolean {
  const sinceStart = minuteOfDay(time) + daysLater * minutesInDay - minuteOfDay(shift.start);
  return sinceStart >= -earliestArrivalMinutes && sinceStart < shiftMinutes(shift);
}

/**
 * The date of the shift that an instant is an arrival for. A shift claims its hours on days off
 * too, or an extra night that starts after midnight would use up the next night's check-in. But a
 * night off gives way to a shift that the rota asks for, such as the early one on the morning after,
 * and so does any night once that one is about to start.
 */
function shiftDateOf(instant: Instant, calendar: WorkCalendar, timeZone: string) {
  const { date, time } = wallTime(instant, timeZone);
  const dates = [1, 0, -1].flatMap((daysLater) => {
    const startsOn = addDays(date, -daysLater);
    const shift = shiftOn(calendar, startsOn);
    return shift && arrivesFor(shift, time, daysLater) ? startsOn : [];
  });
  const due = dates.filter((startsOn) => !isRotaDayOff(calendar, startsOn));
  const isAboutToStart = (startsOn: string) => {
    const untilStart = minuteOfDay(shiftOn(calendar, startsOn)?.start ?? time) - minuteOfDay(time);
    return startsOn === date && untilStart <= usualArrivalMinutes;
  };
  return due.find(isAboutToStart) ?? due[0] ?? dates[0];
}

/** The date that a check-in counts for. */
export function workDateOf(instant: Instant, calendar: WorkCalendar, timeZone: string): string {
  return shiftDateOf(instant, calendar, timeZone) ?? dateIn(instant, timeZone);
}

/** The date that a check-out with no check-in counts for: a shift keeps it a while past its end. */
export function leavingDateOf(instant: string, calendar: WorkCalendar, timeZone: string): string {
  const shiftJustEnded = shiftDateOf(later(instant, -lingerMs), calendar, timeZone);
  return shiftJustEnded ?? workDateOf(instant, calendar, timeZone);
}

/** Whether starting again at an instant goes on with a day that was checked out of. */
export function isBackToWork(
  at: string,
  { date, checkOut }: { date: string; checkOut: string },
  { calendar, timeZone }: Schedule,
): boolean {
  return at <= later(checkOut, lingerMs) || workDateOf(at, calendar, timeZone) === date;
}
