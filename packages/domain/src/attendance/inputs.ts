import { z } from 'zod';
import { language } from '../accounts/schemas';
import { dayMs } from '../calendar';
import { date, id, instant, month, pageQuery, requiredText, text, version } from '../fields';
import { breakKind, maxBreaks, requestSchema } from './schemas';

const maxAtOnce = 500;

export const inOrganization = z.object({ orgId: id });

/** Wide enough for a phone whose clock was reset to 1970 while the tap waited. */
const waitedMs = z
  .number()
  .min(0)
  .max(100 * 365 * dayMs)
  .default(0);

export const tapInput = inOrganization.extend({ waitedMs });
export const breakInput = tapInput.extend({ kind: breakKind.exclude(['away']) });

export const correctionReason = requiredText(500);

const timesChange = z.object({
  checkIn: instant.nullable().optional(),
  checkOut: instant.nullable().optional(),
  /** Replaces all of the day's breaks. */
  breaks: z
    .array(z.object({ kind: breakKind, start: instant, end: instant.nullable().default(null) }))
    .max(maxBreaks)
    .optional(),
});
const changeFields = timesChange.extend({ date, reason: correctionReason });

const changesTimes = ({ checkIn, checkOut, breaks }: z.infer<typeof timesChange>) =>
  checkIn !== undefined || checkOut !== undefined || breaks !== undefined;
const needsTimes = { path: ['checkIn'], error: 'required' };
const change = changeFields.refine(changesTimes, needsTimes);

/** The record's version as the caller saw it, and 0 where they saw none. */
const seenVersion = z.int32().min(0).optional();

export const newCorrection = change.safeExtend({ employeeId: id, version: seenVersion });
export type NewCorrection = z.infer<typeof newCorrection>;

/** A person's own date and times take the place of those given for everybody. */
export const bulkCorrection = changeFields
  .extend({
    orgId: id,
    people: z
      .array(timesChange.extend({ employeeId: id, date: date.optional(), version: seenVersion }))
      .min(1)
      .max(maxAtOnce),
  })
  .refine((all) => all.people.every((own) => own.checkIn ?? all.checkIn), needsTimes);
export type BulkCorrection = z.infer<typeof bulkCorrection>;

export const checkOutFor = z.object({ employeeId: id, date, reason: correctionReason, waitedMs });
export type CheckOutFor = z.infer<typeof checkOutFor>;

/** A null reason takes the excuse back. */
export const newExcuse = z.object({ employeeId: id, date, reason: correctionReason.nullable() });
export type NewExcuse = z.infer<typeof newExcuse>;

export const newRequest = change.safeExtend({ id: id.optional(), orgId: id });
export type NewRequest = z.infer<typeof newRequest>;

export const decision = z.object({ note: text(500).default(''), version: version.optional() });
export type Decision = z.infer<typeof decision>;

export const confirmation = inOrganization.extend({ ids: z.array(id).min(1).max(maxAtOnce) });

/** The versions make sure that what is decided is what was on screen. */
const seenRecords = inOrganization.extend({
  records: z
    .array(z.object({ id, version: version.optional() }))
    .min(1)
    .max(maxAtOnce),
});
export type SeenRecords = z.infer<typeof seenRecords>;

export const overtimeDecision = seenRecords.extend({ status: z.enum(['approved', 'declined']) });
export type OvertimeDecision = z.infer<typeof overtimeDecision>;

export const plannedBreaks = seenRecords.extend({ reason: correctionReason });
export type PlannedBreaks = z.infer<typeof plannedBreaks>;

export const breakRulesFields = z.object({
  paidBreakMinutes: z.int().min(0).max(240),
  lunchMinutes: z.int().min(5).max(240),
});

export const ofMonth = inOrganization.extend({ month });
export const withReason = z.object({ reason: correctionReason });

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

export const exportQuery = ofMonth.extend({
  layout: z.enum(['days', 'totals']).default('days'),
  language: language.default('en'),
  /** Narrows it as the timesheet's search does, or to one person. */
  search: text(200).default(''),
  employeeId: id.optional(),
});
export type ExportQuery = z.infer<typeof exportQuery>;
