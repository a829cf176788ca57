// What is stored about a day, and how a day reads. Lists of days are in sheets.ts.
import { z } from 'zod';
import { shiftInForceSchema } from '../schedule/schemas';

const optionalText = z.string().nullable().default(null);
const minutesOrZero = z.number().default(0);

export const maxBreaks = 50;

/** A lunch is unpaid, short breaks are paid up to an allowance, and `away` follows a check-out. */
export const breakKind = z.enum(['lunch', 'short', 'away']);
const breakSchema = z.object({ kind: breakKind, start: z.string(), end: z.string().nullable() });
export type Break = z.infer<typeof breakSchema>;

const timesSchema = z.object({
  checkIn: z.string().nullable(),
  checkOut: z.string().nullable(),
  /** In order. Only the last can be without an end. */
  breaks: z.array(breakSchema).default([]),
});
export type Times = z.infer<typeof timesSchema>;

export const currentTimesSchema = timesSchema.extend({ correctedAt: optionalText });
export type CurrentTimes = z.infer<typeof currentTimesSchema>;

export const defaultBreakRules = { paidBreakMinutes: 15, lunchMinutes: 60 };

export const breakRulesSchema = z.object({
  /** How much of a day's short breaks is paid. */
  paidBreakMinutes: z.number(),
  /** What the countdown starts from, where the shift plans no lunch. */
  lunchMinutes: z.number(),
});
export type BreakRules = z.infer<typeof breakRulesSchema>;
export type DatedBreakRules = BreakRules & { startsOn: string };

/** What a day is measured against. It follows the schedule until the month is closed. */
const planSchema = z.object({
  shiftStart: z.string().nullable(),
  shiftEnd: z.string().nullable(),
  graceMinutes: z.number(),
  /** The shift's lunch, or the gap of a split shift. */
  plannedBreak: breakSchema.extend({ end: z.string() }).nullable().default(null),
  scheduledMinutes: minutesOrZero,
  /** On a holiday, or a day off by the rota. */
  isAllOvertime: z.boolean().default(false),
  paidBreakMinutes: z.number().default(defaultBreakRules.paidBreakMinutes),
});
export type Plan = z.infer<typeof planSchema>;

/** A cleared day keeps its record, with no times, so that its history stays. */
export const recordSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  date: z.string(),
  ...timesSchema.shape,
  ...planSchema.shape,
  /** Time worked. Null until the record is closed. */
  minutes: z.number().nullable(),
  /** While it is open: the work before its last check-out, which counts whatever follows. */
  earlierMinutes: minutesOrZero,
  /** The unpaid part of the breaks. */
  breakMinutes: minutesOrZero,
  overtimeMinutes: minutesOrZero,
  shortMinutes: minutesOrZero,
  lateMinutes: z.number(),
  leftEarlyMinutes: z.number(),
  /** When an open record becomes a missing check-out. Null unless it is open. */
  openUntil: z.string().nullable(),
  overtimeStatus: z.enum(['waiting', 'approved', 'declined']).nullable().default(null),
  overtimeDecidedAt: optionalText,
  /** Why a manager excused the day's lateness or absence. */
  excuse: optionalText,
  /** A manager put these times on this date, so no change of shift moves them. */
  keepsDate: z.boolean().default(false),
  /** When a tap that was recorded offline reached the server. */
  checkInReceivedAt: z.string().nullable(),
  checkOutReceivedAt: z.string().nullable(),
  breakReceivedAt: optionalText,
  unconfirmed: z.boolean(),
  correctedBy: z.string().nullable(),
  correctedAt: z.string().nullable(),
  reason: z.string().nullable(),
  version: z.number(),
});
export type AttendanceRecord = z.infer<typeof recordSchema>;

/** `resume` ends a break, and is also Back to work after a check-out. */
export const tapKind = z.enum(['checkIn', 'checkOut', 'lunch', 'short', 'resume']);

const tapSchema = z.object({
  kind: tapKind,
  at: z.string(),
  kioskName: z.string().optional(),
  /** Nothing proves who tapped, so it changes nothing until a manager accepts it. */
  unconfirmed: z.boolean().optional(),
});
export type Tap = z.infer<typeof tapSchema>;
export type TapKind = Tap['kind'];

/** What a request leaves null stays as the record has it. */
export const requestSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  date: z.string(),
  checkIn: z.string().nullable(),
  checkOut: z.string().nullable(),
  breaks: z.array(breakSchema).nullable().default(null),
  voidsDay: z.boolean(),
  /** Asks to take the check-out away. */
  reopensDay: z.boolean().default(false),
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

/** The figures that a change of schedule can alter. */
export const measuredSchema = recordSchema.pick({
  scheduledMinutes: true,
  lateMinutes: true,
  leftEarlyMinutes: true,
  overtimeMinutes: true,
  shortMinutes: true,
});

export const historyEntrySchema = z.object({
  id: z.string(),
  kind: z.enum([
    'corrected',
    'approved',
    'confirmed',
    'tapped',
    'measured',
    'moved',
    'excused',
    'unexcused',
    'overtime_approved',
    'overtime_declined',
  ]),
  byName: z.string(),
  at: z.string(),
  before: timesSchema,
  after: timesSchema,
  reason: z.string(),
  details: z
    .object({
      tap: tapSchema,
      cause: z.enum(['schedule', 'holiday', 'leave']),
      figures: z.object({ before: measuredSchema, after: measuredSchema }),
      overtimeMinutes: z.number(),
    })
    .partial()
    .default({}),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const dayState = z.enum([
  'working',
  'on_break',
  'checked_out',
  'missing_check_out',
  'not_in_yet',
  'no_show',
  'absent',
  'excused',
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

export const daySchema = z.object({
  date: z.string(),
  state: dayState,
  /** Also set when the person came in all the same. */
  timeOff: timeOff.nullable(),
  shift: shiftInForceSchema.nullable(),
  scheduledMinutes: minutesOrZero,
  /** When they are due in, or back, for a shift that has not ended. */
  dueAt: optionalText,
  /** Its month is closed. */
  isClosed: z.boolean().default(false),
  record: recordSchema.nullable(),
});
export type Day = z.infer<typeof daySchema>;

export const totalsSchema = z.object({
  daysPresent: z.number(),
  scheduledMinutes: minutesOrZero,
  minutes: z.number(),
  breakMinutes: minutesOrZero,
  overtimeMinutes: minutesOrZero,
  approvedOvertimeMinutes: minutesOrZero,
  shortMinutes: minutesOrZero,
  lateMinutes: z.number(),
  absences: z.number(),
  leaveDays: z.number(),
  missingCheckOuts: z.number(),
  /** Days with a missing check-out or an unconfirmed check-in. */
  unresolved: z.number(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** What it leaves out stays as it is. A null check-out reopens; a null check-in clears the day. */
export type TimesChange = Partial<Times>;
export type Change = TimesChange & { date: string; reason: string };
