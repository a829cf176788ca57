import { randomUUID } from 'node:crypto';
import { invoiceText, transactionText } from '@ttpm/domain/books/search';
import { starterCategories, starters } from '@ttpm/domain/books/starterCategories';
import type { Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

type Texts<Column extends string> = Record<Column | 'id', string>;

interface Tables {
  sellers: Texts<'orgId' | 'address' | 'phone' | 'paymentDetails'> & { version: number };
  categories: Texts<'orgId' | 'name' | 'kind' | 'starter'> & { builtIn: number };
  transactions: Texts<'note' | 'amount' | 'invoiceId' | 'searchedText'>;
  invoices: Texts<
    'number' | 'clientName' | 'clientEmail' | 'clientPhone' | 'total' | 'searchedText'
  >;
}

async function addSellers(db: Kysely<Tables>) {
  await db.schema
    .createTable('sellers')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', (column) => belongsTo('workspaces')(column).unique())
    .addColumn('address', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('paymentDetails', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  const blank = { address: '', phone: '', paymentDetails: '', version: 1 };
  for (const { orgId } of await db.selectFrom('categories').select('orgId').distinct().execute()) {
    await db
      .insertInto('sellers')
      .values({ ...blank, id: randomUUID(), orgId })
      .execute();
  }
}

/** A starting category that nobody renamed still has its name, in one language or the other. */
async function markStarters(db: Kysely<Tables>) {
  await db.schema.alterTable('categories').addColumn('starter', 'text').execute();
  for (const starter of starters) {
    const { kind, en, ar } = starterCategories[starter];
    await db
      .updateTable('categories')
      .set({ starter })
      .where('kind', '=', kind)
      .where('name', 'in', [en, ar])
      .execute();
  }
}

async function addSearchedText(db: Kysely<Tables>) {
  for (const table of ['transactions', 'invoices']) {
    await db.schema
      .alterTable(table)
      .addColumn('searchedText', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
  }
  const store = (table: 'transactions' | 'invoices', id: string, searchedText: string) =>
    db.updateTable(table).set({ searchedText }).where('id', '=', id).execute();

  for (const invoice of await db.selectFrom('invoices').selectAll().execute()) {
    await store('invoices', invoice.id, invoiceText(invoice));
  }
  const transactions = await db
    .selectFrom('transactions')
    .leftJoin('invoices', 'invoices.id', 'transactions.invoiceId')
    .select(['transactions.id', 'note', 'amount', 'number as invoiceNumber'])
    .execute();
  for (const row of transactions) await store('transactions', row.id, transactionText(row));
}

export async function up(db: Kysely<Tables>): Promise<void> {
  await addSellers(db);
  await markStarters(db);
  await addSearchedText(db);
  await db.schema
    .alterTable('transactions')
    .addColumn('wagesId', 'text', pointsTo('payrollTotals'))
    .execute();
  await db.schema
    .createIndex('oneExpensePerWages')
    .unique()
    .on('transactions')
    .column('wagesId')
    .execute();
}
