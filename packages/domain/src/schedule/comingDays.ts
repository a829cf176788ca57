import { datesFrom } from '../calendar';
import type { DateRange } from './layers';
import type { ShiftInForce, WorkCalendar } from './schemas';
import { shiftPlan, type ShiftPlan } from './shiftTimes';
import { calledShiftOn, isDayOff } from './workCalendar';

export type DayState = 'shift' | 'no_shift' | 'day_off' | 'leave' | 'holiday';

/** What a day holds for a person. It has a shift only if they are to come in for one. */
export function dayPlanned(
  calendar: WorkCalendar,
  date: string,
  isLeave: boolean,
): { state: DayState; shift: ShiftInForce | null } {
  const shift = calledShiftOn(calendar, date);
  if (!shift && date in calendar.holidays) return { state: 'holiday', shift };
  if (!shift && isDayOff(calendar, date)) return { state: 'day_off', shift };
  if (isLeave) return { state: 'leave', shift: null };
  return { state: shift ? 'shift' : 'no_shift', shift };
}

export interface ComingDay extends ReturnType<typeof dayPlanned> {
  date: string;
  plan: ShiftPlan | null;
  holiday?: string;
}

export function comingDays(
  calendar: WorkCalendar,
  isLeave: (date: string) => boolean,
  { from, to }: DateRange,
  timeZone: string,
): ComingDay[] {
  return datesFrom(from, to).map((date) => {
    const day = dayPlanned(calendar, date, isLeave(date));
    const plan = day.shift && shiftPlan(day.shift, date, timeZone);
    return { ...day, date, plan, holiday: calendar.holidays[date] };
  });
}
