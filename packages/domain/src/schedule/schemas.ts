import { z } from 'zod';
import { daysBetween } from '../calendar';
import { date, id, requiredText, version, weekdays } from '../fields';
import { toAsciiDigits } from '../text';

/** Unpaid time inside a shift: the `gap` of a split shift, or a planned `lunch`. */
const plannedBreakSchema = z.object({
  kind: z.enum(['gap', 'lunch']),
  start: z.string(),
  end: z.string(),
});
export type PlannedBreak = z.infer<typeof plannedBreakSchema>;

/** A shift's times are `HH:MM` in the organization's zone. An end before the start is next day's. */
const shiftHoursSchema = z.object({
  start: z.string(),
  end: z.string(),
  graceMinutes: z.number(),
  workingDays: z.array(z.number()),
  plannedBreak: plannedBreakSchema.nullable().default(null),
});
export type ShiftHours = z.infer<typeof shiftHoursSchema>;

export const shiftInForceSchema = shiftHoursSchema.extend({ id: z.string(), name: z.string() });
export type ShiftInForce = z.infer<typeof shiftInForceSchema>;

/** The organization's weekend as it was before a date. */
const pastWeekendSchema = z.object({ before: z.string(), weekend: z.array(z.number()) });
export type PastWeekend = z.infer<typeof pastWeekendSchema>;

/** One person's working days and shifts. It is right only for the dates it was loaded for. */
export const workCalendarSchema = z.object({
  weekend: z.array(z.number()),
  /** In date order. */
  pastWeekends: z.array(pastWeekendSchema).optional(),
  /** Holiday names by date. */
  holidays: z.record(z.string(), z.string()),
  /** In date order. Each lasts until the next one starts. */
  periods: z.array(z.object({ startsOn: z.string(), shift: shiftInForceSchema.nullable() })),
  /** One-day rota entries by date, which win over the periods. Null is a day off. */
  days: z.record(z.string(), shiftInForceSchema.nullable()).optional(),
});
export type WorkCalendar = z.infer<typeof workCalendarSchema>;

/** A check that the dates in two fields are in order, and at most so many days apart. */
export function spanCheck<Name extends string>(first: Name, last: Name, maxDays = Infinity) {
  return z.superRefine<{ [Each in Name]?: string | null }>((fields, context) => {
    const [from, to] = [fields[first], fields[last]];
    if (!from || !to) return;
    const fault = (message: string) => context.addIssue({ code: 'custom', path: [last], message });
    if (to < from) fault('ends_before_start');
    else if (daysBetween(from, to) > maxDays) fault(`range_too_long:${maxDays}`);
  });
}

export const rangeQuery = z.object({ orgId: id, from: date, to: date, employeeId: id.optional() });

export const workCalendarQuery = rangeQuery.check(spanCheck('from', 'to', 1100));

const timeOfDay = z
  .string()
  .max(20)
  .overwrite((typed) => toAsciiDigits(typed).trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'not_a_time');

/** With today's hours, and the changes planned after today in date order. */
export const shiftSchema = shiftInForceSchema.extend({
  orgId: z.string(),
  version: z.number(),
  planned: z.array(shiftHoursSchema.extend({ startsOn: z.string() })).default([]),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftFields = z.object({
  name: requiredText(60),
  start: timeOfDay,
  end: timeOfDay,
  graceMinutes: z.int().min(0).max(240),
  workingDays: weekdays.min(1),
  plannedBreak: plannedBreakSchema.extend({ start: timeOfDay, end: timeOfDay }).nullish(),
});

export const newShift = shiftFields.extend({ id: id.optional(), orgId: id });
export type NewShift = z.infer<typeof newShift>;

/** New hours hold from `hoursFrom`, or else from today. */
export const shiftEdit = shiftFields
  .partial()
  .extend({ hoursFrom: date.optional(), version: version.optional() });
export type ShiftEdit = z.infer<typeof shiftEdit>;

export const holidaySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  date: z.string(),
  name: z.string(),
  version: z.number(),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayFields = z.object({ date, name: requiredText(100) });

export const newHoliday = holidayFields.extend({ id: id.optional(), orgId: id });
export type NewHoliday = z.infer<typeof newHoliday>;

export const holidayEdit = holidayFields.partial().extend({ version: version.optional() });
export type HolidayEdit = z.infer<typeof holidayEdit>;
