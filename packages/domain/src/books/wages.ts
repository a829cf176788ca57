import { z } from 'zod';
import { rangeOfMonth } from '../calendar';
import { id } from '../fields';
import { transactionFields } from './schemas';

/** What one month's payroll came to in one currency, which is all that the books learn of it. */
export const wagesSchema = z.object({
  id: z.string(),
  month: z.string(),
  currency: z.string(),
  amount: z.string(),
  /** Where wages were last booked, or else the starting category for salaries. */
  categoryId: z.string().nullable(),
});
export type Wages = z.infer<typeof wagesSchema>;

/** The `id` is the new expense's. */
export const wagesBooking = transactionFields
  .pick({ date: true, rateToBase: true, categoryId: true, note: true })
  .extend({ id: id.optional() });
export type WagesBooking = z.infer<typeof wagesBooking>;

/** Wages count in the month that they are for. */
export function wagesDate(month: string, today: string): string {
  const { to } = rangeOfMonth(month);
  return to < today ? to : today;
}
