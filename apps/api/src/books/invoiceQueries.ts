import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isUnsettled, statusOn, unsettledStages } from '@ttpm/domain/books/invoices';
import type { Invoice, InvoiceFilter, InvoiceQuery } from '@ttpm/domain/books/schemas';
import { searchWords } from '@ttpm/domain/books/search';
import { totalInvoices } from '@ttpm/domain/books/totals';
import type { Page } from '@ttpm/domain/fields';
import { dateIn } from '@ttpm/domain/zones';
import { readPage } from '../database/paging';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import { holdsWord } from './searching';
import type { BooksTables } from './tables';

const invoicesPerBatch = 1000;

type Row = BooksTables['invoices'];

const todayOf = ({ now, actor }: ReadContext) => dateIn(now, actor.timeZone);

function withStatus(context: ReadContext, rows: Row[]) {
  const today = todayOf(context);
  return rows.map(({ stage, searchedText, ...row }) => ({
    ...row,
    status: statusOn(today, stage, row.dueDate),
  }));
}

/** Adds lines, payments and today's status, with two queries however many invoices there are. */
async function complete(context: ReadContext, rows: Row[]): Promise<Invoice[]> {
  if (rows.length === 0) return [];
  const invoices = new Map<string | null, Invoice>(
    withStatus(context, rows).map((row) => [row.id, { ...row, lines: [], payments: [] }]),
  );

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

function readFiltered(context: ReadContext, { orgId, status, search, ...page }: InvoiceQuery) {
  let rows = context.db.selectFrom('invoices').selectAll().where('orgId', '=', orgId);
  if (status) {
    const overdue = status === 'overdue';
    rows = rows.where('stage', 'in', overdue ? unsettledStages : [status]);
    if (isUnsettled(status)) rows = rows.where('dueDate', overdue ? '<' : '>=', todayOf(context));
  }
  for (const word of searchWords(search)) rows = rows.where(holdsWord(word));
  return readPage(rows, page, ['sequence'], 'desc');
}

export async function listInvoices(
  context: ReadContext,
  query: InvoiceQuery,
): Promise<Page<Invoice>> {
  const { items, nextCursor } = await readFiltered(context, query);
  return { items: await complete(context, items), nextCursor };
}

/** Every filtered invoice, without lines or payments, letting other requests in between batches. */
export async function* invoicesInBatches(context: ReadContext, filter: InvoiceFilter) {
  let cursor: string | undefined;
  do {
    const page = await readFiltered(context, { ...filter, limit: invoicesPerBatch, cursor });
    yield withStatus(context, page.items);
    cursor = page.nextCursor ?? undefined;
    await letOthersRun();
  } while (cursor);
}

export async function readInvoiceTotals(context: ReadContext, filter: InvoiceFilter) {
  const invoices = [];
  for await (const batch of invoicesInBatches(context, filter)) invoices.push(...batch);
  return totalInvoices(invoices, filter.status);
}
