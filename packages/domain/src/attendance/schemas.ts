import { z } from 'zod';
import { dayMs } from '../calendar';
import { language } from '../accounts/schemas';
import { date, id, instant, month, pageQuery, requiredText, text, version } from '../fields';
import { shiftInForceSchema, workCalendarSchema } from '../schedule/schemas';

const timesSchema = z.object({ checkIn: z.string().nullable(), checkOut: z.string().nullable() });
export type Times = z.infer<typeof timesSchema>;

/** A voided day keeps its record, with no times, so that its history stays. */
export const recordSchema = timesSchema.extend({
  id: z.string(),
  employeeId: z.string(),
  date: z.string(),
  /** Null until the record is closed. */
  minutes: z.number().nullable(),
  /** When an open record becomes a missing check-out. Null unless it is open. */
  openUntil: z.string().nullable(),
  /** The shift that was due that day, as it stood then. */
  shiftStart: z.string().nullable(),
  shiftEnd: z.string().nullable(),
  graceMinutes: z.number(),
  lateMinutes: z.number(),
  leftEarlyMinutes: z.number(),
  /** When a tap that was recorded offline reached the server. */
  checkInReceivedAt: z.string().nullable(),
  checkOutReceivedAt: z.string().nullable(),
  unconfirmed: z.boolean(),
  correctedBy: z.string().nullable(),
  correctedAt: z.string().nullable(),
  reason: z.string().nullable(),
  version: z.number(),
});
export type AttendanceRecord = z.infer<typeof recordSchema>;

const tapSchema = z.object({ kind: z.enum(['checkIn', 'checkOut']), at: z.string() });
export type Tap = z.infer<typeof tapSchema>;

/** A time that a request leaves null stays as the record has it. */
export const requestSchema = timesSchema.extend({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  date: z.string(),
  voidsDay: z.boolean(),
  /** Empty when the request was made by taps alone. */
  reason: z.string(),
  /** The taps that could not be applied as they stood. */
  taps: z.array(tapSchema),
  status: z.enum(['pending', 'approved', 'rejected', 'withdrawn']),
  reviewerName: z.string().nullable(),
  reviewNote: z.string().nullable(),
  createdAt: z.string(),
  version: z.number(),
});
export type CorrectionRequest = z.infer<typeof requestSchema>;

export const tapAnswer = z.union([recordSchema, z.object({ request: requestSchema })]);
export type TapAnswer = z.infer<typeof tapAnswer>;

const historyEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['corrected', 'approved', 'confirmed']),
  byName: z.string(),
  at: z.string(),
  before: timesSchema,
  after: timesSchema,
  reason: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const dayState = z.enum([
  'working',
  'checked_out',
  'missing_check_out',
  'not_in_yet',
  'absent',
  'on_leave',
  'holiday',
  'day_off',
  'upcoming',
  'not_employed',
]);
export type DayState = z.infer<typeof dayState>;

/** Why nobody is expected on a date. */
const timeOff = dayState.extract(['on_leave', 'holiday', 'day_off']);
export type TimeOff = z.infer<typeof timeOff>;

const daySchema = z.object({
  date: z.string(),
  state: dayState,
  /** Also set when the person came in all the same. */
  timeOff: timeOff.nullable(),
  shift: shiftInForceSchema.nullable(),
  record: recordSchema.nullable(),
});
export type Day = z.infer<typeof daySchema>;

const totalsSchema = z.object({
  daysPresent: z.number(),
  minutes: z.number(),
  lateMinutes: z.number(),
  absences: z.number(),
  leaveDays: z.number(),
  missingCheckOuts: z.number(),
  /** Days with a missing check-out or an unconfirmed check-in. */
  unresolved: z.number(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** All that the app needs to run one person's clock and reminders without a connection. */
export const clockSchema = z.object({
  now: z.string(),
  calendar: workCalendarSchema,
  leaveDates: z.array(z.string()),
  records: z.array(recordSchema),
});
export type Clock = z.infer<typeof clockSchema>;

export const personMonthSchema = z.object({ days: z.array(daySchema), totals: totalsSchema });
export type PersonMonth = z.infer<typeof personMonthSchema>;

export const dayDetailSchema = daySchema.extend({
  employeeId: z.string(),
  name: z.string(),
  holidayName: z.string().nullable(),
  history: z.array(historyEntrySchema),
  requests: z.array(requestSchema),
});
export type DayDetail = z.infer<typeof dayDetailSchema>;

const gridRowSchema = daySchema.extend({
  employeeId: z.string(),
  name: z.string(),
  jobTitle: z.string(),
  /** On today's grid: a record of another work date, such as last night's, that is still running. */
  stillWorking: recordSchema.nullable(),
});
export type GridRow = z.infer<typeof gridRowSchema>;

export const gridSchema = z.object({
  holidayName: z.string().nullable(),
  rows: z.array(gridRowSchema),
});
export type Grid = z.infer<typeof gridSchema>;

/** The three lists run in parallel, one entry for each day of the month. */
const timesheetRowSchema = z.object({
  employeeId: z.string(),
  name: z.string(),
  states: z.array(dayState),
  minutes: z.array(z.number()),
  lateMinutes: z.array(z.number()),
  totals: totalsSchema,
});
export type TimesheetRow = z.infer<typeof timesheetRowSchema>;

export const timesheetSchema = z.object({ rows: z.array(timesheetRowSchema) });
export type Timesheet = z.infer<typeof timesheetSchema>;

export const exportSchema = z.object({ fileName: z.string(), csv: z.string() });
export type TimesheetExport = z.infer<typeof exportSchema>;

const namedRecordSchema = recordSchema.extend({ employeeName: z.string() });
export type NamedRecord = z.infer<typeof namedRecordSchema>;

export const attentionCountSchema = z.object({ count: z.number() });

export const attentionSchema = attentionCountSchema.extend({
  requests: z.array(requestSchema.extend({ current: timesSchema })),
  missingCheckOuts: z.array(namedRecordSchema),
  unconfirmed: z.array(namedRecordSchema),
});
export type Attention = z.infer<typeof attentionSchema>;

/** Wide enough for a phone whose clock was reset to 1970 while the tap waited. */
const maxWaitMs = 100 * 365 * dayMs;

export const tapInput = z.object({
  orgId: id,
  waitedMs: z.number().min(0).max(maxWaitMs).default(0),
});
export type TapInput = z.infer<typeof tapInput>;

export const correctionReason = requiredText(500);

/** A time that is left out stays as it is. A null check-out reopens; a null check-in voids the day. */
const changeFields = z.object({
  date,
  checkIn: instant.nullable().optional(),
  checkOut: instant.nullable().optional(),
  reason: correctionReason,
});
export type Change = z.infer<typeof changeFields>;

const change = changeFields.refine(
  ({ checkIn, checkOut }) => checkIn !== undefined || checkOut !== undefined,
  { path: ['checkIn'], error: 'required' },
);

/** The record's version as the caller saw it, and 0 where they saw none. */
const seenVersion = z.int32().min(0);

export const newCorrection = change.safeExtend({ employeeId: id, version: seenVersion.optional() });
export type NewCorrection = z.infer<typeof newCorrection>;

export const bulkCorrection = changeFields.extend({
  orgId: id,
  checkIn: instant,
  people: z
    .array(z.object({ employeeId: id, version: seenVersion.optional() }))
    .min(1)
    .max(500),
});
export type BulkCorrection = z.infer<typeof bulkCorrection>;

export const newRequest = change.safeExtend({ id: id.optional(), orgId: id });
export type NewRequest = z.infer<typeof newRequest>;

export const decision = z.object({ note: text(500).default(''), version: version.optional() });
export type Decision = z.infer<typeof decision>;

export const confirmation = z.object({ orgId: id, ids: z.array(id).min(1).max(500) });

export const recordQuery = pageQuery
  .extend({ orgId: id, from: date.optional(), to: date.optional(), employeeId: id.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'ends_before_start',
  });
export type RecordQuery = z.infer<typeof recordQuery>;

export const requestQuery = pageQuery.extend({
  orgId: id,
  employeeId: id.optional(),
  status: requestSchema.shape.status.optional(),
});
export type RequestQuery = z.infer<typeof requestQuery>;

export const exportQuery = z.object({
  orgId: id,
  month,
  layout: z.enum(['days', 'totals']).default('days'),
  language: language.default('en'),
});
export type ExportQuery = z.infer<typeof exportQuery>;
