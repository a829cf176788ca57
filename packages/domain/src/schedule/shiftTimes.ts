import { addDays } from '../calendar';
import { Refusal } from '../refusal';
import { instantAt } from '../zones';
import type { ShiftHours } from './schemas';

type Times = Pick<ShiftHours, 'start' | 'end'>;

export const minutesInDay = 24 * 60;

/** Also how long a check-in stays open, so a longer shift could never be checked out of. */
export const maxShiftHours = 16;

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function endsNextDay({ start, end }: Times): boolean {
  return end <= start;
}

/** The length as the clock on the wall shows it. */
export function shiftMinutes(times: Times): number {
  const minutes = minuteOfDay(times.end) - minuteOfDay(times.start);
  return endsNextDay(times) ? minutes + minutesInDay : minutes;
}

export function checkShiftLength(times: Times): void {
  if (shiftMinutes(times) <= maxShiftHours * 60) return;
  throw new Refusal('shift_too_long', `A shift lasts at most ${maxShiftHours} hours.`, {
    hours: maxShiftHours,
  });
}

/** When the shift that starts on a date starts and ends. */
export function shiftInstants(times: Times, date: string, timeZone: string) {
  return {
    startsAt: instantAt(date, times.start, timeZone),
    endsAt: instantAt(endsNextDay(times) ? addDays(date, 1) : date, times.end, timeZone),
  };
}
