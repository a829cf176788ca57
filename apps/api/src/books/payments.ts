import { checkPayment, withPayments } from '@ttpm/domain/books/invoices';
import type { Invoice, NewPayment } from '@ttpm/domain/books/schemas';
import { valueOf } from '@ttpm/domain/books/transactions';
import { claimId } from '../database/ids';
import type { WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { readPaymentCategory } from './categories';
import { readInvoice } from './invoiceQueries';
import { saveInvoice } from './invoices';
import { addToLedger, removeFromLedger } from './ledger';

export async function recordPayment(
  context: WriteContext,
  input: NewPayment & { invoiceId: string },
): Promise<Invoice> {
  const { db, now } = context;
  const invoice = await readInvoice(context, input.invoiceId);
  checkPayment(invoice, input.amount);
  const payment = {
    ...valueOf(input.amount, invoice.currency, input.rateToBase),
    id: await claimId(db, 'transactions', input.id),
    date: input.date,
  };
  const category = await readPaymentCategory(context);
  await addToLedger(db, [
    {
      ...payment,
      orgId: invoice.orgId,
      type: 'income',
      categoryId: category.id,
      note: invoice.clientName,
      invoiceId: invoice.id,
      invoiceNumber: invoice.number,
      isPayment: 1,
      wagesId: null,
      createdAt: now,
      version: 1,
    },
  ]);
  return saveInvoice(context, withPayments(invoice, [...invoice.payments, payment]));
}

export async function removePayment(
  context: WriteContext,
  { id, invoiceId }: { id: string; invoiceId: string },
): Promise<Invoice> {
  const invoice = await readInvoice(context, invoiceId);
  const kept = invoice.payments.filter((payment) => payment.id !== id);
  if (kept.length === invoice.payments.length) throw notFound();
  await removeFromLedger(context.db, id);
  return saveInvoice(context, withPayments(invoice, kept));
}
