import { setImmediate as letOthersRun } from 'node:timers/promises';
import type {
  Transaction,
  TransactionFilter,
  TransactionQuery,
  TransactionTotal,
} from '@ttpm/domain/books/schemas';
import { categoryText, searchWords } from '@ttpm/domain/books/search';
import { totalTransactions } from '@ttpm/domain/books/totals';
import { monthOf, rangeOfMonth } from '@ttpm/domain/calendar';
import type { Page } from '@ttpm/domain/fields';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import { readAllCategories, readCategory } from './categories';
import { holdsWord } from './searching';
import type { BooksTables } from './tables';

const allTransactions = (db: Sql) => db.selectFrom('transactions');
type Rows = ReturnType<typeof allTransactions>;

export const withEveryField = (rows: Rows) =>
  rows
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('invoices')
        .select('number')
        .whereRef('invoices.id', '=', 'transactions.invoiceId')
        .as('invoiceNumber'),
    );

function toTransaction({
  searchedText,
  ...row
}: BooksTables['transactions'] & { invoiceNumber: string | null }): Transaction {
  return { ...row, isPayment: row.isPayment === 1 };
}

export async function readTransaction(db: Sql, id: string): Promise<Transaction> {
  const row = await withEveryField(allTransactions(db).where('id', '=', id)).executeTakeFirst();
  if (!row) throw notFound();
  return toTransaction(row);
}

async function narrowBySearch(context: ReadContext, rows: Rows, search: string) {
  const categories = await readAllCategories(context);
  return searchWords(search).reduce((narrowed, word) => {
    const named = categories.filter((one) => categoryText(one).includes(word)).map(({ id }) => id);
    return narrowed.where((row) =>
      named.length > 0
        ? row.or([holdsWord(word), row('categoryId', 'in', named)])
        : holdsWord(word),
    );
  }, rows);
}

/** Applies every filter but the dates, which each caller bounds in its own way. */
async function selectFiltered(context: ReadContext, filter: TransactionFilter) {
  const { orgId, type, categoryId, currency, search } = filter;
  let rows = allTransactions(context.db);
  if (categoryId) {
    // A category settles the organization and the type, which leaves the database one index to use.
    const { kind } = await readCategory(context, categoryId);
    rows = rows.where('categoryId', '=', categoryId);
    if (type && type !== kind) rows = rows.where((row) => row.lit(false));
  } else {
    rows = rows.where('orgId', '=', orgId);
    if (type) rows = rows.where('type', '=', type);
  }
  if (currency) rows = rows.where('currency', '=', currency);
  return { rows: search ? await narrowBySearch(context, rows, search) : rows };
}

/** The filtered transactions a month at a time, latest first, letting other requests in between. */
export async function* monthByMonth(context: ReadContext, filter: TransactionFilter) {
  const { orgId, from = '', to = '9999-12-31' } = filter;
  const { rows } = await selectFiltered(context, filter);
  const months = await context.db
    .selectFrom('categories')
    .innerJoin('monthlyTotals', 'monthlyTotals.categoryId', 'categories.id')
    .select('month')
    .distinct()
    .where('orgId', '=', orgId)
    .where('month', '>=', monthOf(from))
    .where('month', '<=', monthOf(to))
    .orderBy('month', 'desc')
    .execute();
  for (const { month } of months) {
    const range = rangeOfMonth(month);
    yield rows
      .where('date', '>=', range.from > from ? range.from : from)
      .where('date', '<=', range.to < to ? range.to : to);
    await letOthersRun();
  }
}

export async function listTransactions(
  context: ReadContext,
  { limit, cursor, ...filter }: TransactionQuery,
): Promise<Page<Transaction>> {
  const { from, to } = filter;
  let { rows } = await selectFiltered(context, filter);
  if (from) rows = rows.where('date', '>=', from);
  // A cursor already lies within `to`, and given both, SQLite would scan down from `to`.
  if (to && !cursor) rows = rows.where('date', '<=', to);
  const page = { limit, cursor };
  const found = await readPage(withEveryField(rows), page, ['date', 'createdAt', 'id'], 'desc');
  return mapPage(found, toTransaction);
}

export async function readTransactionTotals(context: ReadContext, filter: TransactionFilter) {
  let totals: TransactionTotal[] = [];
  for await (const rows of monthByMonth(context, filter)) {
    const month = await rows.select(['type', 'currency', 'amount', 'amountBase']).execute();
    totals = totalTransactions([...totals, ...month]);
  }
  return totals;
}
