// The answers that list days: one's clock, a month, the grid, the timesheet and what waits.
import { z } from 'zod';
import { workCalendarSchema } from '../schedule/schemas';
import {
  breakRulesSchema,
  currentTimesSchema,
  daySchema,
  dayState,
  historyEntrySchema,
  recordSchema,
  requestSchema,
  totalsSchema,
} from './schemas';

/** When the clock alone may next change the answer, which no event announces. */
const timed = z.object({ changesAt: z.string().nullable().default(null) });

/** All that the app needs to run one person's clock and reminders without a connection. */
export const clockSchema = z.object({
  now: z.string(),
  calendar: workCalendarSchema,
  leaveDates: z.array(z.string()),
  breakRules: z.array(breakRulesSchema.extend({ startsOn: z.string() })).default([]),
  closedMonths: z.array(z.string()).default([]),
  /** They tap at a kiosk, and not on their own device. */
  kioskOnly: z.boolean().default(false),
  /** The last few days, and older ones that still lack a check-out. */
  records: z.array(recordSchema),
});
export type Clock = z.infer<typeof clockSchema>;

export const personMonthSchema = timed.extend({ days: z.array(daySchema), totals: totalsSchema });
export type PersonMonth = z.infer<typeof personMonthSchema>;

const personDaySchema = daySchema.extend({ employeeId: z.string(), name: z.string() });
export type PersonDay = z.infer<typeof personDaySchema>;

export const dayDetailSchema = personDaySchema.extend({
  ...timed.shape,
  holidayName: z.string().nullable(),
  history: z.array(historyEntrySchema),
  requests: z.array(requestSchema),
});
export type DayDetail = z.infer<typeof dayDetailSchema>;

/** On today's grid, a row holds the night that is in progress or has just ended, if there is one. */
const gridRowSchema = personDaySchema.extend({
  jobTitle: z.string(),
  /** They have tapped or asked to be checked in, and that waits for a manager. */
  isAskedIn: z.boolean().default(false),
});
export type GridRow = z.infer<typeof gridRowSchema>;

export const gridSchema = timed.extend({
  holidayName: z.string().nullable(),
  rows: z.array(gridRowSchema),
});
export type Grid = z.infer<typeof gridSchema>;

/** The lists run in parallel, one entry for each day of the month. */
const timesheetRowSchema = z.object({
  employeeId: z.string(),
  name: z.string(),
  states: z.array(dayState),
  minutes: z.array(z.number()),
  lateMinutes: z.array(z.number()),
  overtimeMinutes: z.array(z.number()).default([]),
  totals: totalsSchema,
});
export type TimesheetRow = z.infer<typeof timesheetRowSchema>;

export const timesheetSchema = timed.extend({
  isClosed: z.boolean().default(false),
  rows: z.array(timesheetRowSchema),
});
export type Timesheet = z.infer<typeof timesheetSchema>;

const namedRecordSchema = recordSchema.extend({ employeeName: z.string() });
export type NamedRecord = z.infer<typeof namedRecordSchema>;

export const attentionCountSchema = timed.extend({ count: z.number() });
export type AttentionCount = z.infer<typeof attentionCountSchema>;

export const attentionSchema = attentionCountSchema.extend({
  requests: z.array(requestSchema.extend({ current: currentTimesSchema })),
  missingCheckOuts: z.array(namedRecordSchema),
  unconfirmed: z.array(namedRecordSchema),
  overtime: z.array(namedRecordSchema).default([]),
});
export type Attention = z.infer<typeof attentionSchema>;

const closingSchema = z.object({
  closedAt: z.string(),
  closedByName: z.string(),
  reopenedAt: z.string().nullable(),
  reopenedByName: z.string().nullable(),
  reason: z.string().nullable(),
});
export type Closing = z.infer<typeof closingSchema>;

export const monthStatusSchema = z.object({
  month: z.string(),
  isClosed: z.boolean(),
  /** Latest first. */
  closings: z.array(closingSchema),
  /** How many of each kind are still to be settled in the month. */
  unsettled: z.object({
    requests: z.number(),
    missingCheckOuts: z.number(),
    unconfirmed: z.number(),
    overtime: z.number(),
  }),
});
export type MonthStatus = z.infer<typeof monthStatusSchema>;
