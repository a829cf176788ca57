import { z } from 'zod';
import { addDays, weekdayOf } from '../calendar';
import {
  shiftInForceSchema,
  workCalendarSchema,
  type ShiftInForce,
  type WorkCalendar,
} from './schemas';

// A person's shift on a date is their one-day entry, else a dated assignment, else their standing
// one. The server and the app both resolve these layers here, so unsent edits show exactly.

export interface DateRange {
  from: string;
  to: string;
}

const span = { startsOn: z.string(), endsOn: z.string() };

export const swapSchema = z.object({
  id: z.string(),
  fromShiftId: z.string(),
  toShiftId: z.string(),
  ...span,
  version: z.number(),
});
export type Swap = z.infer<typeof swapSchema>;

/** What everybody in an organization shares. */
export const sharedLayersSchema = workCalendarSchema
  .pick({ weekend: true, pastWeekends: true, holidays: true })
  .extend({
    /** Each shift's hours by its id, in date order. */
    hours: z.record(
      z.string(),
      z.array(z.object({ startsOn: z.string(), shift: shiftInForceSchema })),
    ),
    swaps: z.array(swapSchema),
  });
export type SharedLayers = z.infer<typeof sharedLayersSchema>;

export const ownLayersSchema = z.object({
  /** In date order. Each lasts until the next one starts. */
  standing: z.array(z.object({ startsOn: z.string(), shiftId: z.string().nullable() })),
  /** In the order in which they were set. The last that covers a date wins. */
  dated: z.array(z.object({ ...span, shiftId: z.string().nullable() })),
  /** Shift ids by date. Null is a day off. */
  days: z.record(z.string(), z.string().nullable()),
});
export type OwnLayers = z.infer<typeof ownLayersSchema>;

interface Span {
  startsOn: string;
  endsOn?: string;
}

/** The last of these that holds on a date. */
export function holdingOn<Item extends Span>(items: Item[], date: string): Item | undefined {
  return items.filter(({ startsOn, endsOn = date }) => startsOn <= date && date <= endsOn).at(-1);
}

export type Assignments = Pick<OwnLayers, 'standing' | 'dated'>;

export function assignedShiftId({ dated, standing }: Assignments, date: string): string | null {
  return (holdingOn(dated, date) ?? holdingOn(standing, date))?.shiftId ?? null;
}

/** Stands for no one-day entry, where a shift's id or null for a day off could stand. */
export const usual = 'usual';

/** What the assignments alone give, before swaps: a shift's id, null for its day off, or `usual`. */
export function assignedDay({ hours }: SharedLayers, own: Assignments, date: string) {
  const shiftId = assignedShiftId(own, date);
  const shift = shiftId && holdingOn(hours[shiftId] ?? [], date)?.shift;
  if (!shift) return usual;
  return shift.workingDays.includes(weekdayOf(date)) ? shiftId : null;
}

/** The same with the one-day entry laid over it. */
export function plannedDay(shared: SharedLayers, own: OwnLayers, date: string): string | null {
  const entry = own.days[date];
  return entry === undefined ? assignedDay(shared, own, date) : entry;
}

/** A swap changes the hours and leaves people their own days off. Swaps never chain. */
function shiftInForce({ hours, swaps }: SharedLayers, shiftId: string | null, date: string) {
  const hoursOf = (id: string) => holdingOn(hours[id] ?? [], date)?.shift;
  const shift = shiftId && hoursOf(shiftId);
  if (!shift) return null;
  const ownSwaps = swaps.filter(({ fromShiftId }) => fromShiftId === shiftId);
  const swap = holdingOn(ownSwaps, date);
  const swapped = swap && hoursOf(swap.toShiftId);
  return swapped ? { ...swapped, workingDays: shift.workingDays } : shift;
}

/** The first date of the range, and every later one on which something starts or has just ended. */
function turningDates(shared: SharedLayers, own: OwnLayers, { from, to }: DateRange): string[] {
  const assignments = [...own.standing, ...own.dated];
  const shiftIds = new Set(assignments.map(({ shiftId }) => shiftId));
  const swaps = shared.swaps.filter(({ fromShiftId }) => shiftIds.has(fromShiftId));
  const hours = [...shiftIds, ...swaps.map(({ toShiftId }) => toShiftId)].flatMap(
    (id) => (id && shared.hours[id]) || [],
  );
  const spans: Span[] = [...assignments, ...swaps, ...hours];
  const dates = spans.flatMap(({ startsOn, endsOn }) =>
    endsOn && endsOn < to ? [startsOn, addDays(endsOn, 1)] : [startsOn],
  );
  return [from, ...new Set(dates.filter((date) => from < date && date <= to).sort())];
}

export function calendarOf(shared: SharedLayers, own: OwnLayers, range: DateRange): WorkCalendar {
  const periods: WorkCalendar['periods'] = [];
  for (const startsOn of turningDates(shared, own, range)) {
    const shift = shiftInForce(shared, assignedShiftId(own, startsOn), startsOn);
    if (shift !== (periods.at(-1)?.shift ?? null)) periods.push({ startsOn, shift });
  }
  const days: Record<string, ShiftInForce | null> = {};
  for (const [date, shiftId] of Object.entries(own.days)) {
    days[date] = shiftInForce(shared, shiftId, date);
  }
  const { weekend, pastWeekends, holidays } = shared;
  return { weekend, pastWeekends, holidays, periods, days };
}
