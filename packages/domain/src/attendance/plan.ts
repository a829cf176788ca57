// What a date asks of a person, and so what their record of it is measured against.
import type { ShiftInForce, WorkCalendar } from '../schedule/schemas';
import { shiftPlan } from '../schedule/shiftTimes';
import { dueShiftOn, isRotaDayOff } from '../schedule/workCalendar';
import { defaultBreakRules, type DatedBreakRules, type Plan } from './schemas';

export interface Schedule {
  timeZone: string;
  calendar: WorkCalendar;
  leaveDates: string[];
  /** In date order. */
  breakRules?: DatedBreakRules[];
}

export type ShiftTimes = Omit<Plan, 'isAllOvertime' | 'paidBreakMinutes'>;

const noShift: ShiftTimes = {
  shiftStart: null,
  shiftEnd: null,
  graceMinutes: 0,
  plannedBreak: null,
  scheduledMinutes: 0,
};

// Reading a zone's clock is slow, and a whole team shares a few shifts.
const known = new Map<string, ShiftTimes>();
const maxKnown = 5000;

export function shiftTimesOn(shift: ShiftInForce | null, date: string, timeZone: string) {
  if (!shift) return noShift;
  const { start, end, graceMinutes, plannedBreak: pause } = shift;
  const key = `${timeZone}${date}${start}${end}${graceMinutes}${pause?.kind}${pause?.start}${pause?.end}`;
  let times = known.get(key);
  if (!times) {
    const { startsAt, endsAt, plannedBreak, scheduledMinutes } = shiftPlan(shift, date, timeZone);
    times = {
      shiftStart: startsAt,
      shiftEnd: endsAt,
      graceMinutes,
      plannedBreak: plannedBreak && {
        kind: plannedBreak.kind === 'gap' ? 'away' : 'lunch',
        start: plannedBreak.startsAt,
        end: plannedBreak.endsAt,
      },
      scheduledMinutes,
    };
    if (known.size >= maxKnown) known.clear();
    known.set(key, times);
  }
  return times;
}

export function breakRulesOn({ breakRules = [] }: Pick<Schedule, 'breakRules'>, date: string) {
  return breakRules.filter(({ startsOn }) => startsOn <= date).at(-1) ?? defaultBreakRules;
}

export function planOn(person: Schedule, date: string): Plan {
  const { calendar, leaveDates, timeZone } = person;
  const isLeave = leaveDates.includes(date);
  return {
    ...shiftTimesOn(isLeave ? null : dueShiftOn(calendar, date), date, timeZone),
    isAllOvertime: !isLeave && (date in calendar.holidays || isRotaDayOff(calendar, date)),
    paidBreakMinutes: breakRulesOn(person, date).paidBreakMinutes,
  };
}

/** A split shift has two parts, and each has its own start to be late for. */
export function partsOf({ shiftStart, shiftEnd, plannedBreak }: ShiftTimes) {
  if (!shiftStart || !shiftEnd) return [];
  if (plannedBreak?.kind !== 'away') return [{ start: shiftStart, end: shiftEnd }];
  return [
    { start: shiftStart, end: plannedBreak.start },
    { start: plannedBreak.end, end: shiftEnd },
  ];
}
