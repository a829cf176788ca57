import { addDays, datesFrom, minuteMs, weekdayOf } from '../calendar';
import { isInLeave } from './changes';
import { dayPlanned, type DayState } from './comingDays';
import { calendarOf } from './layers';
import type { RotaPerson, RotaSheet } from './rotaSchemas';
import type { ShiftInForce } from './schemas';
import { shiftPlan } from './shiftTimes';

export const leastRestHours = 11;
const saturday = 6;

/** The week starts on the day after the weekend, or on Saturday where there is none. */
export function weekStartOf(date: string, weekend: number[]): string {
  const lastDayOff = weekend.filter((day) => !weekend.includes((day + 1) % 7)).at(-1);
  const firstWeekday = lastDayOff === undefined ? saturday : lastDayOff + 1;
  return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

/** A week with a day on each side, which the rest between shifts depends on. */
export const sheetRangeOf = (weekStart: string) => ({
  from: addDays(weekStart, -1),
  to: addDays(weekStart, 7),
});

export interface RotaCell {
  date: string;
  state: DayState | 'not_employed';
  /** Only on a day that is worked. */
  shift: ShiftInForce | null;
  hasAskedLeave: boolean;
  /** The minutes of rest before or after the shift, where they are too few. */
  shortRest: number | null;
}

export interface RotaRow {
  id: string;
  person: RotaPerson;
  cells: RotaCell[];
  minutes: number;
}

interface Stretch {
  startMs: number;
  endMs: number;
  scheduledMinutes: number;
}

/** Many people share a shift, and working out its instants is slow. */
function planFinder(timeZone: string) {
  const plans = new Map<string, Stretch>();
  return (shift: ShiftInForce, date: string) => {
    const key = `${shift.id} ${date}`;
    const known = plans.get(key);
    if (known) return known;
    const { startsAt, endsAt, scheduledMinutes } = shiftPlan(shift, date, timeZone);
    const plan = { startMs: Date.parse(startsAt), endMs: Date.parse(endsAt), scheduledMinutes };
    plans.set(key, plan);
    return plan;
  };
}

function restBetween(earlier?: Stretch | null, later?: Stretch | null): number {
  if (!earlier || !later) return Infinity;
  return Math.max(0, later.startMs - earlier.endMs) / minuteMs;
}

/** Gives a person's row for the dates inside a sheet's first and last, working it out once. */
export function rowMaker(sheet: Omit<RotaSheet, 'people'>) {
  const dates = datesFrom(sheet.from, sheet.to);
  const planOf = planFinder(sheet.timeZone);
  const made = new WeakMap<RotaPerson, RotaRow>();

  return (person: RotaPerson): RotaRow => {
    const known = made.get(person);
    if (known) return known;
    const calendar = calendarOf(sheet, person, sheet);
    function dayOn(date: string): Pick<RotaCell, 'state' | 'shift'> {
      const { hireDate, lastDay, leave } = person;
      const isEmployed = (hireDate ?? date) <= date && date <= (lastDay ?? date);
      if (!isEmployed) return { state: 'not_employed', shift: null };
      return dayPlanned(calendar, date, isInLeave(leave, date));
    }
    const days = dates.map((date) => ({ date, ...dayOn(date) }));
    const plans = days.map(({ shift, date }) => shift && planOf(shift, date));
    const cells = days.map((day, at) => {
      const rest = Math.min(
        restBetween(plans[at - 1], plans[at]),
        restBetween(plans[at], plans[at + 1]),
      );
      return {
        ...day,
        hasAskedLeave: day.state !== 'day_off' && isInLeave(person.askedLeave, day.date),
        shortRest: rest < leastRestHours * 60 ? rest : null,
      };
    });
    const minutes = plans
      .slice(1, -1)
      .reduce((sum, plan) => sum + (plan?.scheduledMinutes ?? 0), 0);
    const row = { id: person.id, person, cells: cells.slice(1, -1), minutes };
    made.set(person, row);
    return row;
  };
}

export const headsOn = (rows: RotaRow[], date: string) =>
  rows.filter(({ cells }) => cells.some((cell) => cell.date === date && cell.shift)).length;

export const hasShortRest = ({ cells }: RotaRow) => cells.some((cell) => cell.shortRest !== null);
