import type { NewTransaction, Transaction, TransactionChanges } from '@ttpm/domain/books/schemas';
import {
  checkCategory,
  checkCurrency,
  checkNotPayment,
  valueAfter,
  valueOf,
} from '@ttpm/domain/books/transactions';
import type { Deleted } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import type { Sql } from '../database/database';
import { claimId } from '../database/ids';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import { readCategory } from './categories';
import { addToLedger, removeFromLedger, replaceInLedger, type TransactionRow } from './ledger';
import { readTransaction } from './transactionQueries';

/** Checks what a row refers to, and gives it with its invoice's number. */
async function checked(context: ReadContext, row: TransactionRow, currentCategoryId?: string) {
  checkCurrency(row.currency, context.actor.localCurrency);
  checkCategory(await readCategory(context, row.categoryId), row.type, currentCategoryId);
  if (!row.invoiceId) return { ...row, invoiceNumber: null };
  const invoice = await context.db
    .selectFrom('invoices')
    .select('number')
    .where('id', '=', row.invoiceId)
    .where('orgId', '=', row.orgId)
    .executeTakeFirst();
  if (!invoice) throw new Refusal('unknown_invoice', 'This organization has no such invoice.');
  return { ...row, invoiceNumber: invoice.number };
}

export async function createTransaction(
  context: WriteContext,
  { note = '', invoiceId = null, ...input }: NewTransaction & { wagesId?: string },
): Promise<Transaction> {
  const { db, now } = context;
  const row = {
    ...input,
    ...valueOf(input.amount, input.currency, input.rateToBase),
    id: await claimId(db, 'transactions', input.id),
    note,
    invoiceId,
    isPayment: 0,
    wagesId: input.wagesId ?? null,
    createdAt: now,
    version: 1,
  };
  await addToLedger(db, [await checked(context, row)]);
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
  const current = await readEditable(context.db, id, version);
  const row = {
    ...current,
    ...changes,
    ...valueAfter(current, changes),
    isPayment: 0,
    version: current.version + 1,
  };
  await replaceInLedger(context.db, await checked(context, row, current.categoryId));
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
