import { transactionText } from '@ttpm/domain/books/search';
import { monthOf } from '@ttpm/domain/calendar';
import { baseCurrency, roundMoney } from '@ttpm/domain/money/amounts';
import Big from 'big.js';
import type { Sql } from '../database/database';
import type { BooksTables } from './tables';

// Every transaction is written here, together with its month's total. Cash flow reads only those
// totals, so its cost does not grow with the books. The workspace's lock keeps them exact.

export type TransactionRow = Omit<BooksTables['transactions'], 'searchedText'>;
type Counted = Pick<TransactionRow, 'categoryId' | 'date' | 'amountBase'>;

async function shiftTotal(db: Sql, categoryId: string, month: string, change: Big) {
  const stored = await db
    .selectFrom('monthlyTotals')
    .select('total')
    .where('categoryId', '=', categoryId)
    .where('month', '=', month)
    .executeTakeFirst();
  const total = roundMoney(change.plus(stored?.total ?? 0), baseCurrency);
  await db
    .insertInto('monthlyTotals')
    .values({ categoryId, month, total })
    .onConflict((conflict) => conflict.columns(['categoryId', 'month']).doUpdateSet({ total }))
    .execute();
}

async function count(db: Sql, rows: Counted[], sign: 1 | -1) {
  const changes = new Map<string, { categoryId: string; month: string; sum: Big }>();
  for (const { categoryId, date, amountBase } of rows) {
    const month = monthOf(date);
    const sum = new Big(amountBase).plus(changes.get(categoryId + month)?.sum ?? 0);
    changes.set(categoryId + month, { categoryId, month, sum });
  }
  for (const { categoryId, month, sum } of changes.values()) {
    await shiftTotal(db, categoryId, month, sum.times(sign));
  }
}

/** A transaction to store. Its invoice's number is kept only as text to search for. */
type Entry = TransactionRow & { invoiceNumber: string | null };

/** Takes up to 1,500 rows, which is what one SQLite statement holds. */
export async function addToLedger(db: Sql, entries: Entry[]): Promise<void> {
  const rows = entries.map(({ invoiceNumber, ...row }) => ({
    ...row,
    searchedText: transactionText({ ...row, invoiceNumber }),
  }));
  await db.insertInto('transactions').values(rows).execute();
  await count(db, rows, 1);
}

export async function removeFromLedger(db: Sql, id: string): Promise<void> {
  const removed = await db.deleteFrom('transactions').where('id', '=', id).returningAll().execute();
  await count(db, removed, -1);
}

export async function replaceInLedger(db: Sql, row: Entry): Promise<void> {
  await removeFromLedger(db, row.id);
  await addToLedger(db, [row]);
}

/** For an invoice that is being deleted, whose number must no longer find its transactions. */
export async function unlinkInvoice(db: Sql, invoiceId: string): Promise<void> {
  const linked = db.selectFrom('transactions').selectAll().where('invoiceId', '=', invoiceId);
  for (const row of await linked.execute()) {
    await replaceInLedger(db, { ...row, invoiceId: null, invoiceNumber: null });
  }
}
