import { z } from 'zod';
import { date, id } from '../fields';
import { decimalField, positiveAmount } from '../money/schemas';
import { foldForSearch } from '../text';
import { rateWays, readFormRate, type RateWay } from './rates';
import {
  categoryFields,
  invoiceFields,
  lineInput,
  maxInvoiceLines,
  transactionFields,
  type Category,
} from './schemas';
import { namesInEveryLanguage } from './starterCategories';

// The API's schemas, narrowed by what a form already knows, so that each fault shows at its field.

const valueFields = (currency: string, way: RateWay) => ({
  amount: positiveAmount(currency),
  rateToBase: decimalField((typed) => readFormRate(typed, currency, way)),
  rateWay: z.enum(rateWays),
});
export type ValueInput = z.input<z.ZodObject<ReturnType<typeof valueFields>>>;

export const transactionForm = (currency: string, way: RateWay) =>
  transactionFields.extend({
    ...valueFields(currency, way),
    note: transactionFields.shape.note.unwrap(),
    invoiceId: id.nullable(),
  });
export type TransactionForm = ReturnType<typeof transactionForm>;

export const paymentForm = (currency: string, way: RateWay) =>
  z.object({ ...valueFields(currency, way), date });
export type PaymentForm = ReturnType<typeof paymentForm>;

/** `amount` is the month's total in `currency`, which the form shows but nobody types. */
export const wagesForm = (currency: string, way: RateWay) =>
  paymentForm(currency, way).extend({ categoryId: id });
export type WagesForm = ReturnType<typeof wagesForm>;

export const invoiceForm = (currency: string, issueDate: string) =>
  invoiceFields.extend({
    dueDate: date.refine((dueDate) => dueDate >= issueDate, 'due_before_issue'),
    lines: z
      .array(lineInput.extend({ unitPrice: positiveAmount(currency) }))
      .min(1)
      .max(maxInvoiceLines),
  });
export type InvoiceForm = ReturnType<typeof invoiceForm>;

/** The API takes twins, since two offline devices may each add one. A form knows better. */
export const categoryForm = (others: Category[]) =>
  categoryFields.refine(
    ({ name, kind }) =>
      !others
        .filter((other) => other.kind === kind)
        .flatMap(namesInEveryLanguage)
        .some((taken) => foldForSearch(taken) === foldForSearch(name)),
    { path: ['name'], error: 'category_exists' },
  );
