import type { Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

/** One index for each mix of the list's filters. A category implies its type. */
const transactionIndexes = {
  transactionsByDate: ['orgId'],
  transactionsByType: ['orgId', 'type'],
  transactionsByCurrency: ['orgId', 'currency'],
  transactionsByTypeAndCurrency: ['orgId', 'type', 'currency'],
  transactionsByCategory: ['categoryId'],
  transactionsByCategoryAndCurrency: ['categoryId', 'currency'],
};

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('categories')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('archived', 'integer', required)
    .addColumn('builtIn', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await schema.createIndex('categoriesByOrg').on('categories').column('orgId').execute();

  await schema
    .createTable('invoiceCounters')
    .addColumn('orgId', 'text', (column) => belongsTo('workspaces')(column).primaryKey())
    .addColumn('last', 'integer', required)
    .execute();

  await schema
    .createTable('invoices')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('sequence', 'text', required)
    .addColumn('number', 'text', required)
    .addColumn('clientName', 'text', required)
    .addColumn('clientEmail', 'text')
    .addColumn('clientPhone', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('issueDate', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('stage', 'text', required)
    .addColumn('total', 'text', required)
    .addColumn('paid', 'text', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneInvoicePerSequence', ['orgId', 'sequence'])
    .execute();
  await schema
    .createIndex('invoicesByStage')
    .on('invoices')
    .columns(['orgId', 'stage', 'sequence'])
    .execute();

  await schema
    .createTable('invoiceLines')
    .addColumn('id', 'text', primary)
    .addColumn('invoiceId', 'text', belongsTo('invoices'))
    .addColumn('position', 'integer', required)
    .addColumn('description', 'text', required)
    .addColumn('qty', 'text', required)
    .addColumn('unitPrice', 'text', required)
    .addUniqueConstraint('oneLinePerPosition', ['invoiceId', 'position'])
    .execute();

  await schema
    .createTable('transactions')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('date', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('amount', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('rateToBase', 'text', required)
    .addColumn('amountBase', 'text', required)
    .addColumn('categoryId', 'text', belongsTo('categories'))
    .addColumn('note', 'text', required)
    .addColumn('invoiceId', 'text', pointsTo('invoices'))
    .addColumn('isPayment', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  for (const [name, filters] of Object.entries(transactionIndexes)) {
    await schema
      .createIndex(name)
      .on('transactions')
      .columns([...filters, 'date', 'createdAt', 'id'])
      .execute();
  }
  await schema
    .createIndex('transactionsByInvoice')
    .on('transactions')
    .column('invoiceId')
    .execute();

  await schema
    .createTable('monthlyTotals')
    .addColumn('categoryId', 'text', belongsTo('categories'))
    .addColumn('month', 'text', required)
    .addColumn('total', 'text', required)
    .addPrimaryKeyConstraint('oneTotalPerMonth', ['categoryId', 'month'])
    .execute();
}
