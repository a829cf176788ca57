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

export const workCalendarQuery = z
  .object({ orgId: id, from: date, to: date, employeeId: id.optional() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'ends_before_start' })
  .refine(({ from, to }) => !(daysBetween(from, to) > 1100), {
    path: ['to'],
    error: 'range_too_long:1100',
  });

const timeOfDay = z
  .string()
  .max(20)
  .overwrite((typed) => toAsciiDigits(typed).trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'not_a_time');

export const shiftSchema = shiftInForceSchema.extend({ orgId: z.string(), version: z.number() });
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

export const shiftEdit = shiftFields.partial().extend({ version: version.optional() });
export type ShiftEdit = z.infer<typeof shiftEdit>;

/** With no shift, these people follow the weekend again. With no date, it starts today. */
export const newAssignment = z.object({
  orgId: id,
  employeeIds: z.array(id).min(1).max(500),
  shiftId: id.nullable(),
  startsOn: date.optional(),
});
export type NewAssignment = z.infer<typeof newAssignment>;

/** A person with today's shift and the changes planned after today. */
export const rosterEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  shiftId: z.string().nullable(),
  planned: z.array(z.object({ startsOn: z.string(), shiftId: z.string().nullable() })),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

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
