import { z } from 'zod';
import { daysBetween } from '../calendar';
import { date, id } from '../fields';

/** A shift's times are `HH:MM` in the organization's zone. An end before the start is next day's. */
export const shiftHoursSchema = z.object({
  start: z.string(),
  end: z.string(),
  graceMinutes: z.number(),
  workingDays: z.array(z.number()),
});
export type ShiftHours = z.infer<typeof shiftHoursSchema>;

export const shiftInForceSchema = shiftHoursSchema.extend({ id: z.string(), name: z.string() });
export type ShiftInForce = z.infer<typeof shiftInForceSchema>;

/** One person's working days and shifts. It is right only for the dates it was loaded for. */
export const workCalendarSchema = z.object({
  weekend: z.array(z.number()),
  /** Holiday names by date. */
  holidays: z.record(z.string(), z.string()),
  /** In date order. Each lasts until the next one starts. */
  periods: z.array(z.object({ startsOn: z.string(), shift: shiftInForceSchema.nullable() })),
});
export type WorkCalendar = z.infer<typeof workCalendarSchema>;

export const workCalendarQuery = z
  .object({ orgId: id, from: date, to: date, employeeId: id.optional() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'ends_before_start' })
  .refine(({ from, to }) => !(daysBetween(from, to) > 1100), {
    path: ['to'],
    error: 'range_too_long:1100',
  });
