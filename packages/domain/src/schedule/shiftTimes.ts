import { addDays, minuteMs } from '../calendar';
import { Refusal } from '../refusal';
import { instantAt } from '../zones';
import type { PlannedBreak, ShiftHours } from './schemas';

type Times = Pick<ShiftHours, 'start' | 'end'>;
type TimesWithBreak = Times & { plannedBreak?: PlannedBreak | null };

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

/** How long after the shift's start the clock next shows a time. */
function minutesInto({ start }: Times, time: string): number {
  return (minuteOfDay(time) - minuteOfDay(start) + minutesInDay) % minutesInDay;
}

/** The length less the gap or planned lunch, as the clock on the wall shows it. */
export function paidMinutes(times: TimesWithBreak): number {
  return shiftMinutes(times) - (times.plannedBreak ? shiftMinutes(times.plannedBreak) : 0);
}

export function checkShiftTimes(times: TimesWithBreak): void {
  if (shiftMinutes(times) > maxShiftHours * 60) {
    throw new Refusal('shift_too_long', `A shift lasts at most ${maxShiftHours} hours.`, {
      hours: maxShiftHours,
    });
  }
  if (!times.plannedBreak) return;
  const breakStart = minutesInto(times, times.plannedBreak.start);
  if (breakStart > 0 && breakStart + shiftMinutes(times.plannedBreak) < shiftMinutes(times)) return;
  throw new Refusal('break_outside_shift', 'The gap or lunch must lie inside the shift.');
}

function instantInShift(times: Times, time: string, date: string, timeZone: string): string {
  return instantAt(time <= times.start ? addDays(date, 1) : date, time, timeZone);
}

/** When the shift that starts on a date starts and ends. */
function shiftInstants(times: Times, date: string, timeZone: string) {
  return {
    startsAt: instantAt(date, times.start, timeZone),
    endsAt: instantInShift(times, times.end, date, timeZone),
  };
}

export interface ShiftPlan {
  startsAt: string;
  endsAt: string;
  plannedBreak: { kind: PlannedBreak['kind']; startsAt: string; endsAt: string } | null;
  /** The real length less the planned break, so a clock change counts. */
  scheduledMinutes: number;
}

const lengthOf = ({ startsAt, endsAt }: { startsAt: string; endsAt: string }) =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / minuteMs;

/** An hour that a clock change skips can push one time past the next, which must not happen. */
const between = (earliest: string, instant: string, latest: string) =>
  instant < earliest ? earliest : instant > latest ? latest : instant;

/** The shift that starts on a date, as instants. Zone lookups are slow, so keep it when looping. */
export function shiftPlan(times: TimesWithBreak, date: string, timeZone: string): ShiftPlan {
  const { startsAt, endsAt: end } = shiftInstants(times, date, timeZone);
  const whole = { startsAt, endsAt: end < startsAt ? startsAt : end };
  if (!times.plannedBreak) {
    return { ...whole, plannedBreak: null, scheduledMinutes: lengthOf(whole) };
  }
  const at = (time: string, earliest: string) =>
    between(earliest, instantInShift(times, time, date, timeZone), whole.endsAt);
  const breakStart = at(times.plannedBreak.start, startsAt);
  const plannedBreak = {
    kind: times.plannedBreak.kind,
    startsAt: breakStart,
    endsAt: at(times.plannedBreak.end, breakStart),
  };
  return { ...whole, plannedBreak, scheduledMinutes: lengthOf(whole) - lengthOf(plannedBreak) };
}
