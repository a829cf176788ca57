import { z } from 'zod';
import { date, id, month, pageQuery, text, version } from '../fields';
import { nonNegativeAmount } from '../money/schemas';
import { toAsciiDigits } from '../text';

/** A day's pay is a thirtieth of the base, however long the month. */
export const daysInPayMonth = 30;

const runStatus = z.enum(['draft', 'processed']);

/** How the records arrive at a line's unpaid days. */
const unpaidSchema = z.object({
  leaveDates: z.array(z.string()),
  /** The absences that HR ticked. */
  absenceDates: z.array(z.string()).default([]),
  /** What a hire date or a last day cuts off the month. */
  notEmployedDays: z.number(),
  /** Working days that are paid unless they are ticked. Empty on a line that takes no ticks. */
  payableDays: z.number().nullable().default(null),
  noPayableDay: z.boolean(),
  /** The month's own unpaid days. */
  monthDays: z.number(),
  /** Only on payslips of release 0.1.0, which carried days. Fewer than none were paid back. */
  carried: z.array(z.object({ month: z.string(), days: z.number() })),
  total: z.number(),
});
export type Unpaid = z.infer<typeof unpaidSchema>;

const cause = z.enum(['schedule', 'holiday', 'leave', 'attendance', 'employment', 'salary']);
export type Cause = z.infer<typeof cause>;

/** What a processed month should have paid, less what it did. Below zero, the person owes it. */
const differenceSchema = z.object({
  id: z.string(),
  month: z.string(),
  amount: z.string(),
  currency: z.string(),
  causes: z.array(cause),
});
export type Difference = z.infer<typeof differenceSchema>;

export const openDifferenceSchema = differenceSchema.extend({
  employeeId: z.string(),
  employeeName: z.string(),
});
export type OpenDifference = z.infer<typeof openDifferenceSchema>;

const lineDifferenceSchema = differenceSchema.extend({
  /** It involves another currency, so it is never added: HR enters it. */
  byHand: z.boolean(),
  /** For one entered by hand, this says that HR has dealt with it. */
  isWaived: z.boolean(),
});
export type LineDifference = z.infer<typeof lineDifferenceSchema>;

/** Approved overtime of the line's month, or of a processed one that no run has paid. */
const overtimeOfferSchema = z.object({
  month: z.string(),
  isLate: z.boolean(),
  minutes: z.number(),
  addedMinutes: z.number(),
  /** That month's salary. Where it is empty, the line's base prices the hours. */
  base: z.string().nullable(),
});
export type OvertimeOffer = z.infer<typeof overtimeOfferSchema>;

export const defaultOvertimeRate = '1.5';

/** How a line's figures come about. */
export const workingsSchema = z.object({
  /** The month's salaries, where there was more than one. */
  salaries: z
    .array(z.object({ from: z.string(), days: z.number(), amount: z.string().nullable() }))
    .default([]),
  standingAllowance: z.string().default('0'),
  /** How far the unpaid days that HR typed lie from the records. */
  typedUnpaidDays: z.number().nullable().default(null),
  /** Every absence of the month, ticked or not, and those among them that a manager excused. */
  absenceDates: z.array(z.string()).default([]),
  excusedDates: z.array(z.string()).default([]),
  differences: z.array(lineDifferenceSchema).default([]),
  overtime: z
    .object({ rate: z.string(), offers: z.array(overtimeOfferSchema) })
    .default({ rate: defaultOvertimeRate, offers: [] }),
  /** As of the last calculation. */
  hours: z
    .object({ scheduledMinutes: z.number(), workedMinutes: z.number() })
    .nullable()
    .default(null),
  note: z.string().default(''),
});
export type Workings = z.infer<typeof workingsSchema>;

export const payslipSchema = workingsSchema.extend({
  id: z.string(),
  orgId: z.string(),
  runId: z.string(),
  month: z.string(),
  status: runStatus,
  employeeId: z.string(),
  /** On a processed payslip, the name that it was issued under. */
  employeeName: z.string(),
  base: z.string(),
  allowances: z.string(),
  deductions: z.string(),
  unpaidDays: z.number(),
  net: z.string(),
  currency: z.string(),
  /** The month's salary on record. Empty on a line that only settles earlier months. */
  salary: z.string().nullable(),
  unpaid: unpaidSchema,
  /** Pointed out only: neither changes pay by itself. */
  absences: z.number(),
  missingCheckOuts: z.number(),
  version: z.number(),
});
export type Payslip = z.infer<typeof payslipSchema>;

const leftOutSchema = z.object({
  employeeId: z.string(),
  employeeName: z.string(),
  reason: z.enum(['hired_later', 'invited_later', 'left_earlier', 'no_salary']),
  /** The hire date, invite or last day that the reason speaks of. */
  date: z.string().nullable(),
  /** Differences from processed months, which there is no line to carry. */
  differences: z.array(differenceSchema).default([]),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

/** Processed months in which someone had no line, though the records now give them pay. */
const missedSchema = z.object({
  employeeId: z.string(),
  employeeName: z.string(),
  months: z.array(z.string()),
});
export type Missed = z.infer<typeof missedSchema>;

export const runSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  month: z.string(),
  status: runStatus,
  processedAt: z.string().nullable(),
  sentToBooksAt: z.string().nullable().default(null),
  /** Rises with every change to any of its lines. */
  version: z.number(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

export const payrollRunSchema = runSummarySchema.extend({
  payslips: z.array(payslipSchema),
  totals: z.array(z.object({ currency: z.string(), net: z.string(), people: z.number() })),
  leftOut: z.array(leftOutSchema),
  missed: z.array(missedSchema).default([]),
  /** A draft whose records have changed since it was calculated. */
  outdated: z.boolean(),
  /** A draft whose month's attendance is not closed. */
  isAttendanceOpen: z.boolean().default(false),
});
export type PayrollRun = z.infer<typeof payrollRunSchema>;

export const payrollMonth = z.object({ orgId: id, month });
export type PayrollMonth = z.infer<typeof payrollMonth>;

export const runQuery = pageQuery.extend({ orgId: id, month: month.optional() });
export type RunQuery = z.infer<typeof runQuery>;

export const runSeen = z.object({ version: version.optional() });

const note = text(200);

const payslipFigures = (currency?: string) =>
  z.object({
    base: nonNegativeAmount(currency),
    allowances: nonNegativeAmount(currency),
    deductions: nonNegativeAmount(currency),
    unpaidDays: z.int().min(0).max(daysInPayMonth),
  });
export type PayslipFigures = z.infer<ReturnType<typeof payslipFigures>>;

/** The figures as a person types them. */
export const payslipForm = (currency: string) => {
  const figures = payslipFigures(currency);
  const typedDays = z
    .string()
    .overwrite((typed) => toAsciiDigits(typed).trim())
    .regex(/^\d+$/, 'not_whole_days');
  const unpaidDays = typedDays.transform(Number).pipe(figures.shape.unpaidDays);
  return figures.extend({ unpaidDays, note });
};

export const payslipEdit = payslipFigures()
  .extend({
    note,
    absence: z.object({ date, isUnpaid: z.boolean() }),
    difference: z.object({ id, isWaived: z.boolean() }),
    /** Adds all the overtime on offer to the allowances, or takes it out again. */
    withOvertime: z.boolean(),
    version,
  })
  .partial();
export type PayslipEdit = z.infer<typeof payslipEdit>;

export const payslipQuery = pageQuery.extend({
  orgId: id,
  employeeId: id.optional(),
  month: month.optional(),
  status: runStatus.optional(),
});
export type PayslipQuery = z.infer<typeof payslipQuery>;

export const differenceQuery = pageQuery.extend({
  orgId: id,
  employeeId: id.optional(),
  month: month.optional(),
});
export type DifferenceQuery = z.infer<typeof differenceQuery>;

/** A multiple of an ordinary hour's pay, from 1 to 10. */
const overtimeRate = z
  .string()
  .max(10)
  .overwrite((typed) => toAsciiDigits(typed).trim().replace(/[,٫]/, '.'))
  .regex(/^([1-9](\.\d{1,2})?|10)$/, 'not_an_overtime_rate');

export const paySettingsForm = z.object({ overtimeRate });
export const paySettingsSchema = z.object({ overtimeRate: z.string() });
