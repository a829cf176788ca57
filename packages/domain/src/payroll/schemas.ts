import { z } from 'zod';
import { id, month, pageQuery, version } from '../fields';
import { nonNegativeAmount } from '../money/schemas';
import { toAsciiDigits } from '../text';

/** A day's pay is a thirtieth of the base, however long the month. */
export const daysInPayMonth = 30;

const runStatus = z.enum(['draft', 'processed']);

/** Unpaid days from a processed month. Fewer than none are days paid back. */
const carriedSchema = z.object({ month: z.string(), days: z.number() });
export type Carried = z.infer<typeof carriedSchema>;

/** How the records arrive at a line's unpaid days. */
const unpaidSchema = z.object({
  leaveDates: z.array(z.string()),
  /** What a hire date or a last day cuts off the month. */
  notEmployedDays: z.number(),
  noPayableDay: z.boolean(),
  /** The month's own unpaid days. */
  monthDays: z.number(),
  carried: z.array(carriedSchema),
  total: z.number(),
});
export type Unpaid = z.infer<typeof unpaidSchema>;

export const payslipSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  runId: z.string(),
  month: z.string(),
  status: runStatus,
  employeeId: z.string(),
  employeeName: z.string(),
  base: z.string(),
  allowances: z.string(),
  deductions: z.string(),
  unpaidDays: z.number(),
  net: z.string(),
  currency: z.string(),
  /** The salary on record when the line was calculated. */
  salary: z.string().nullable(),
  unpaid: unpaidSchema,
  /** Pointed out only: neither changes pay. */
  absences: z.number(),
  missingCheckOuts: z.number(),
  version: z.number(),
});
export type Payslip = z.infer<typeof payslipSchema>;

const leftOutSchema = z.object({
  employeeId: z.string(),
  employeeName: z.string(),
  reason: z.enum(['hired_later', 'left_earlier', 'invite_withdrawn']),
  /** The hire date or last day that the reason speaks of. */
  date: z.string().nullable(),
  /** Unpaid days from processed months that there is no line to carry into. */
  unsettledDays: z.number(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

export const runSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  month: z.string(),
  status: runStatus,
  processedAt: z.string().nullable(),
  /** Rises with every change to any of its lines. */
  version: z.number(),
});

export const payrollRunSchema = runSummarySchema.extend({
  payslips: z.array(payslipSchema),
  totals: z.array(z.object({ currency: z.string(), net: z.string(), people: z.number() })),
  leftOut: z.array(leftOutSchema),
  /** A draft whose people, salaries or unpaid leave have changed since it was calculated. */
  outdated: z.boolean(),
});
export type PayrollRun = z.infer<typeof payrollRunSchema>;

export const payrollMonth = z.object({ orgId: id, month });
export type PayrollMonth = z.infer<typeof payrollMonth>;

export const runQuery = pageQuery.extend({ orgId: id, month: month.optional() });
export type RunQuery = z.infer<typeof runQuery>;

export const runSeen = z.object({ version: version.optional() });

const payslipFigures = (currency?: string) =>
  z.object({
    base: nonNegativeAmount(currency),
    allowances: nonNegativeAmount(currency),
    deductions: nonNegativeAmount(currency),
    unpaidDays: z.int().min(-daysInPayMonth).max(daysInPayMonth),
  });
export type PayslipFigures = z.infer<ReturnType<typeof payslipFigures>>;

/** The figures as a person types them. */
export const payslipForm = (currency: string) => {
  const figures = payslipFigures(currency);
  const typedDays = z
    .string()
    .overwrite((typed) => toAsciiDigits(typed).trim())
    .regex(/^-?\d+$/, 'not_whole_days');
  return figures.extend({ unpaidDays: typedDays.transform(Number).pipe(figures.shape.unpaidDays) });
};

export const payslipEdit = payslipFigures().partial().extend({ version: version.optional() });
export type PayslipEdit = z.infer<typeof payslipEdit>;

export const payslipQuery = pageQuery.extend({
  orgId: id,
  employeeId: id.optional(),
  month: month.optional(),
  status: runStatus.optional(),
});
export type PayslipQuery = z.infer<typeof payslipQuery>;
