import { z } from 'zod';
import { currencyCode, date, id, version } from '../fields';
import { roundMoney } from '../money/amounts';
import { checkAmount, positiveAmount } from '../money/schemas';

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

/** The same fields as a person types them. An empty amount ends the salary or allowance. */
export const payRateForm = rateFields
  .extend({
    amount: z
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(rateFields.shape.amount),
  })
  .superRefine(({ amount, currency }, context) => {
    if (amount) checkAmount(context, ['amount'], amount, currency);
  })
  .transform((rate) => ({
    ...rate,
    amount: rate.amount && roundMoney(rate.amount, rate.currency),
  }));
export type PayRateForm = z.output<typeof payRateForm>;

export const newPayRate = rateFields.extend({
  orgId: id,
  id: id.optional(),
  employeeId: id,
  kind: rateKind,
});
export type NewPayRate = z.infer<typeof newPayRate>;

export const payRateChanges = rateFields.extend({ version }).partial();
export type PayRateChanges = z.infer<typeof payRateChanges>;
