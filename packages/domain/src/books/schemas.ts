import { z } from 'zod';
import { language, phone } from '../accounts/schemas';
import { addMonths } from '../calendar';
import {
  currencyCode,
  date,
  email,
  id,
  month,
  pageQuery,
  requiredText,
  text,
  version,
} from '../fields';
import { positive, readDecimal, readsTwoWays } from '../money/reading';
import { decimalField, positiveAmount } from '../money/schemas';
import { readRate } from './rates';
import { starters } from './starterCategories';

const maxCashFlowMonths = 120;

const kind = z.enum(['income', 'expense']);
export type Kind = z.infer<typeof kind>;

const rate = decimalField(readRate);
const created = { id: id.optional(), orgId: id };
export const versioned = z.object({ version: version.optional() });

/** Which starting category it is, while nobody has renamed it. */
const starter = z.enum(starters).nullable().default(null);

export const categorySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  starter,
  kind,
  archived: z.boolean(),
  /** Invoice payments are booked here. Each organization has one such category. */
  builtIn: z.boolean(),
  version: z.number(),
});
export type Category = z.infer<typeof categorySchema>;

export const categoryFields = z.object({ name: requiredText(60), kind });
export const newCategory = categoryFields.extend(created);
export type NewCategory = z.infer<typeof newCategory>;

export const categoryChanges = versioned.extend({
  name: categoryFields.shape.name.optional(),
  archived: z.boolean().optional(),
});
export type CategoryChanges = z.infer<typeof categoryChanges>;

export const transactionSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  date: z.string(),
  type: kind,
  amount: z.string(),
  currency: z.string(),
  rateToBase: z.string(),
  amountBase: z.string(),
  categoryId: z.string(),
  note: z.string(),
  invoiceId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  /** Made by recording a payment, unlike one that was only linked to its invoice by hand. */
  isPayment: z.boolean(),
  /** The payroll total that it books. */
  wagesId: z.string().nullable().default(null),
  createdAt: z.string(),
  version: z.number(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const transactionFields = z.object({
  date,
  type: kind,
  amount: positiveAmount(),
  currency: currencyCode,
  rateToBase: rate.optional(),
  categoryId: id,
  note: text(500).optional(),
  invoiceId: id.nullable().optional(),
});
export const newTransaction = transactionFields.extend(created);
export type NewTransaction = z.infer<typeof newTransaction>;

export const transactionChanges = transactionFields.partial().extend(versioned.shape);
export type TransactionChanges = z.infer<typeof transactionChanges>;

const search = text(100).optional();
const exported = { language: language.default('en') };

export const transactionFilter = z.object({
  orgId: id,
  search,
  type: kind.optional(),
  categoryId: id.optional(),
  currency: currencyCode.optional(),
  from: date.optional(),
  to: date.optional(),
});
export type TransactionFilter = z.infer<typeof transactionFilter>;

export const transactionQuery = pageQuery.extend(transactionFilter.shape);
export type TransactionQuery = z.infer<typeof transactionQuery>;

export const transactionExport = transactionFilter.extend(exported);

export const transactionTotalSchema = transactionSchema
  .pick({ type: true, currency: true, amount: true, amountBase: true })
  .extend({ count: z.number() });
export type TransactionTotal = z.infer<typeof transactionTotalSchema>;

const invoiceStatus = z.enum(['draft', 'sent', 'partially_paid', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

/** A payment is an income transaction, and has that transaction's id. */
const paymentSchema = transactionSchema.pick({
  id: true,
  date: true,
  amount: true,
  rateToBase: true,
  amountBase: true,
});
export type Payment = z.infer<typeof paymentSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  number: z.string(),
  /** The number's count, padded with zeros so that text order is number order. */
  sequence: z.string(),
  clientName: z.string(),
  clientEmail: z.string().nullable(),
  clientPhone: z.string().nullable(),
  currency: z.string(),
  issueDate: z.string(),
  dueDate: z.string(),
  status: invoiceStatus,
  total: z.string(),
  paid: z.string(),
  lines: z.array(
    z.object({
      id: z.string(),
      invoiceId: z.string(),
      description: z.string(),
      qty: z.number(),
      unitPrice: z.string(),
    }),
  ),
  payments: z.array(paymentSchema),
  version: z.number(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** A number as text that reads one way only: 1.125 becomes `1.1250`. */
export const typedQuantity = (qty: number) => (readsTwoWays(String(qty)) ? `${qty}0` : String(qty));

const readQuantity = (typed: string) =>
  readsTwoWays(typed) ? { problem: 'ambiguous_quantity' } : positive(readDecimal(typed, 3));

/** A number or typed text. Within these limits a JSON number holds every quantity exactly. */
export const quantity = z
  .union([z.number(), z.string()])
  .transform((given) => (typeof given === 'number' ? typedQuantity(given) : given))
  .pipe(decimalField(readQuantity))
  .transform(Number)
  .pipe(z.number().max(1_000_000_000));

export const lineInput = z.object({
  description: requiredText(300),
  qty: quantity,
  unitPrice: positiveAmount(),
});
export type LineInput = z.infer<typeof lineInput>;

/** A contact detail that may be left blank. */
const contact = (filled: z.ZodString) =>
  text(254)
    .nullable()
    .transform((typed) => typed || null)
    .pipe(filled.nullable())
    .optional();

export const maxInvoiceLines = 100;

export const invoiceFields = z.object({
  clientName: requiredText(200),
  clientEmail: contact(email),
  clientPhone: contact(phone),
  currency: currencyCode,
  issueDate: date,
  dueDate: date,
  lines: z.array(lineInput).min(1).max(maxInvoiceLines),
});
export const newInvoice = invoiceFields.extend(created);
export type NewInvoice = z.infer<typeof newInvoice>;

export const invoiceChanges = invoiceFields.partial().extend(versioned.shape);
export type InvoiceChanges = z.infer<typeof invoiceChanges>;

export const invoiceFilter = z.object({ orgId: id, search, status: invoiceStatus.optional() });
export type InvoiceFilter = z.infer<typeof invoiceFilter>;

export const invoiceQuery = pageQuery.extend(invoiceFilter.shape);
export type InvoiceQuery = z.infer<typeof invoiceQuery>;

export const invoiceExport = invoiceFilter.extend(exported);

export const invoiceTotalSchema = z.object({
  currency: z.string(),
  count: z.number(),
  total: z.string(),
  owed: z.string(),
});
export type InvoiceTotal = z.infer<typeof invoiceTotalSchema>;

export const newPayment = z.object({
  id: id.optional(),
  amount: positiveAmount(),
  date,
  rateToBase: rate.optional(),
});
export type NewPayment = z.infer<typeof newPayment>;

const categoryTotal = z.object({
  categoryId: z.string(),
  name: z.string(),
  starter,
  kind,
  total: z.string(),
});
export type CategoryTotal = z.infer<typeof categoryTotal>;

/** In dollars throughout. */
export const cashFlowMonthSchema = z.object({
  month: z.string(),
  income: z.string(),
  expense: z.string(),
  net: z.string(),
  categories: z.array(categoryTotal),
});
export type CashFlowMonth = z.infer<typeof cashFlowMonthSchema>;

export const cashFlowQuery = z
  .object({ orgId: id, from: month, to: month })
  .superRefine(({ from, to }, context) => {
    // This also runs when a field has failed a check of its own.
    if (context.issues.length > 0) return;
    const blame = (message: string) => context.addIssue({ code: 'custom', message, path: ['to'] });
    if (to < from) blame('before_start');
    else if (to >= addMonths(from, maxCashFlowMonths)) blame(`too_many:${maxCashFlowMonths}`);
  });
export type CashFlowQuery = z.infer<typeof cashFlowQuery>;
