import { z } from 'zod';
import { currencyCode, date, id, version } from '../fields';
import { positiveAmount } from '../money/schemas';

const rateKind = z.enum(['salary', 'allowance']);
export type RateKind = z.infer<typeof rateKind>;

/** A monthly salary or standing allowance, which holds until the next of its kind starts. */
export const payRateSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  employeeId: z.string(),
  kind: rateKind,
  /** Empty for one that has held from the start. */
  startsOn: z.string().nullable(),
  /** Empty when none is paid from that date. */
  amount: z.string().nullable(),
  currency: z.string(),
  version: z.number(),
});
export type PayRate = z.infer<typeof payRateSchema>;

const rateFields = z.object({
  amount: positiveAmount().nullable(),
  currency: currencyCode,
  startsOn: date.nullable(),
});

export const newPayRate = rateFields.extend({
  orgId: id,
  id: id.optional(),
  employeeId: id,
  kind: rateKind,
});
export type NewPayRate = z.infer<typeof newPayRate>;

export const payRateChanges = rateFields.extend({ version }).partial();
export type PayRateChanges = z.infer<typeof payRateChanges>;
