import type {
  NewTransaction,
  Transaction,
  TransactionChanges,
  TransactionQuery,
} from '@ttpm/domain/books/schemas';
import {
  checkCategory,
  checkCurrency,
  checkNotPayment,
  valueAfter,
  valueOf,
} from '@ttpm/domain/books/transactions';
import type { Deleted, Page } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import type { Sql } from '../database/database';
import { claimId } from '../database/ids';
import { mapPage, readPage, wholePage } from '../database/paging';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion, notFound } from '../http/errors';
import { readCategory } from './categories';
import { addToLedger, removeFromLedger, replaceInLedger } from './ledger';
import type { BooksTables } from './tables';

type Row = BooksTables['transactions'];

const selectTransactions = (db: Sql) =>
  db
    .selectFrom('transactions')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('invoices')
        .select('number')
        .whereRef('invoices.id', '=', 'transactions.invoiceId')
        .as('invoiceNumber'),
    );

function toTransaction(row: Row & { invoiceNumber: string | null }): Transaction {
  return { ...row, isPayment: row.isPayment === 1 };
}

export async function readTransaction(db: Sql, id: string): Promise<Transaction> {
  const row = await selectTransactions(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return toTransaction(row);
}

export async function listTransactions(
  context: ReadContext,
  { orgId, type, categoryId, currency, from, to, ...page }: TransactionQuery,
): Promise<Page<Transaction>> {
  let rows = selectTransactions(context.db);
  if (categoryId) {
    // A category settles the organization and the type, which leaves the database one index to use.
    const { kind } = await readCategory(context, categoryId);
    if (type && type !== kind) return wholePage([]);
    rows = rows.where('categoryId', '=', categoryId);
  } else {
    rows = rows.where('orgId', '=', orgId);
    if (type) rows = rows.where('type', '=', type);
  }
  if (currency) rows = rows.where('currency', '=', currency);
  if (from) rows = rows.where('date', '>=', from);
  // A cursor already lies within `to`, and given both, SQLite would scan down from `to`.
  if (to && !page.cursor) rows = rows.where('date', '<=', to);
  return mapPage(await readPage(rows, page, ['date', 'createdAt', 'id'], 'desc'), toTransaction);
}

async function checkReferences(context: ReadContext, row: Row, currentCategoryId?: string) {
  checkCurrency(row.currency, context.actor.localCurrency);
  checkCategory(await readCategory(context, row.categoryId), row.type, currentCategoryId);
  if (!row.invoiceId) return;
  const invoice = await context.db
    .selectFrom('invoices')
    .select('id')
    .where('id', '=', row.invoiceId)
    .where('orgId', '=', row.orgId)
    .executeTakeFirst();
  if (!invoice) throw new Refusal('unknown_invoice', 'This organization has no such invoice.');
}

export async function createTransaction(
  context: WriteContext,
  { note = '', invoiceId = null, ...input }: NewTransaction,
): Promise<Transaction> {
  const { db, now } = context;
  const row = {
    ...input,
    ...valueOf(input.amount, input.currency, input.rateToBase),
    id: await claimId(db, 'transactions', input.id),
    note,
    invoiceId,
    isPayment: 0,
    createdAt: now,
    version: 1,
  };
  await checkReferences(context, row);
  await addToLedger(db, [row]);
  return readTransaction(db, row.id);
}

async function readEditable(db: Sql, id: string, version: number | undefined) {
  const current = await readTransaction(db, id);
  checkNotPayment(current);
  checkVersion(current, version);
  return current;
}

export async function updateTransaction(
  context: WriteContext,
  { id, version, ...changes }: TransactionChanges & { id: string },
): Promise<Transaction> {
  const { invoiceNumber, ...current } = await readEditable(context.db, id, version);
  const row = {
    ...current,
    ...changes,
    ...valueAfter(current, changes),
    isPayment: 0,
    version: current.version + 1,
  };
  await checkReferences(context, row, current.categoryId);
  await replaceInLedger(context.db, row);
  return readTransaction(context.db, id);
}

export async function deleteTransaction(
  { db }: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  await readEditable(db, id, version);
  await removeFromLedger(db, id);
  return { id, deleted: true };
}
