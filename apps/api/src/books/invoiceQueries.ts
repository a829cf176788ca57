import { isUnsettled, statusOn, unsettledStages } from '@ttpm/domain/books/invoices';
import type { Invoice, InvoiceQuery } from '@ttpm/domain/books/schemas';
import type { Page } from '@ttpm/domain/fields';
import { dateIn } from '@ttpm/domain/zones';
import { readPage } from '../database/paging';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import type { BooksTables } from './tables';

const todayOf = ({ now, actor }: ReadContext) => dateIn(now, actor.timeZone);

/** Adds lines, payments and today's status, with two queries however many invoices there are. */
async function complete(context: ReadContext, rows: BooksTables['invoices'][]): Promise<Invoice[]> {
  if (rows.length === 0) return [];
  const today = todayOf(context);
  const invoices = new Map<string | null, Invoice>();
  for (const { stage, ...row } of rows) {
    const status = statusOn(today, stage, row.dueDate);
    invoices.set(row.id, { ...row, status, lines: [], payments: [] });
  }

  const ids = rows.map(({ id }) => id);
  const lines = await context.db
    .selectFrom('invoiceLines')
    .select(['id', 'invoiceId', 'description', 'qty', 'unitPrice'])
    .where('invoiceId', 'in', ids)
    .orderBy('position')
    .execute();
  for (const line of lines) {
    invoices.get(line.invoiceId)?.lines.push({ ...line, qty: Number(line.qty) });
  }

  const payments = await context.db
    .selectFrom('transactions')
    .select(['id', 'invoiceId', 'date', 'amount', 'rateToBase', 'amountBase'])
    .where('invoiceId', 'in', ids)
    .where('isPayment', '=', 1)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  for (const { invoiceId, ...payment } of payments) invoices.get(invoiceId)?.payments.push(payment);

  return [...invoices.values()];
}

export async function readInvoice(context: ReadContext, id: string): Promise<Invoice> {
  const rows = await context.db.selectFrom('invoices').selectAll().where('id', '=', id).execute();
  const [invoice] = await complete(context, rows);
  if (!invoice) throw notFound();
  return invoice;
}

export async function listInvoices(
  context: ReadContext,
  { orgId, status, ...page }: InvoiceQuery,
): Promise<Page<Invoice>> {
  let rows = context.db.selectFrom('invoices').selectAll().where('orgId', '=', orgId);
  if (status) {
    const overdue = status === 'overdue';
    rows = rows.where('stage', 'in', overdue ? unsettledStages : [status]);
    if (isUnsettled(status)) rows = rows.where('dueDate', overdue ? '<' : '>=', todayOf(context));
  }
  const { items, nextCursor } = await readPage(rows, page, ['sequence'], 'desc');
  return { items: await complete(context, items), nextCursor };
}
