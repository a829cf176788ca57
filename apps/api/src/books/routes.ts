import {
  cashFlowMonthSchema,
  cashFlowQuery,
  categoryChanges,
  categorySchema,
  invoiceChanges,
  invoiceQuery,
  invoiceSchema,
  newCategory,
  newInvoice,
  newPayment,
  newTransaction,
  transactionChanges,
  transactionQuery,
  transactionSchema,
  versioned,
} from '@ttpm/domain/books/schemas';
import { byId, deletedSchema, id, pageOf, pageQuery, version } from '@ttpm/domain/fields';
import { z } from 'zod';
import { wholePage } from '../database/paging';
import { announce } from '../http/context';
import { byOrgId, byRecord, type Locate } from '../http/locate';
import { command, query } from '../http/route';
import { readCashFlow } from './cashFlow';
import { createCategory, listCategories, updateCategory } from './categories';
import { listInvoices, readInvoice } from './invoiceQueries';
import { createInvoice, deleteInvoice, sendInvoice, updateInvoice, voidInvoice } from './invoices';
import { recordPayment, removePayment } from './payments';
import {
  createTransaction,
  deleteTransaction,
  listTransactions,
  readTransaction,
  updateTransaction,
} from './transactions';

const needs = 'manageBooks';

/** A command that also tells everyone who keeps the books to fetch them again. */
const announced: typeof command = (route) =>
  command({
    ...route,
    run(context, input, settings) {
      announce(context, 'books', { holding: needs });
      return route.run(context, input, settings);
    },
  });

const inOrganization = { needs, workspace: byOrgId } as const;
const onTransaction = { needs, workspace: byRecord('transactions'), params: byId } as const;
const onInvoice = { needs, workspace: byRecord('invoices'), params: byId } as const;

const byInvoiceId: Locate<{ invoiceId: string }> = ({ invoiceId }, db, caller) =>
  onInvoice.workspace({ id: invoiceId }, db, caller);

const versionQuery = z.object({ version: z.coerce.number().pipe(version).optional() });

export const booksRoutes = [
  query({
    ...inOrganization,
    url: '/categories',
    summary: 'Categories by name, archived ones included',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(categorySchema),
    run: listCategories,
  }),
  announced({
    ...inOrganization,
    method: 'POST',
    url: '/categories',
    summary: 'Add a category',
    input: newCategory,
    reply: categorySchema,
    run: createCategory,
  }),
  announced({
    method: 'PATCH',
    url: '/categories/:id',
    summary: 'Rename, archive or restore a category',
    needs,
    workspace: byRecord('categories'),
    params: byId,
    input: categoryChanges,
    reply: categorySchema,
    run: updateCategory,
  }),

  query({
    ...inOrganization,
    url: '/transactions',
    summary: 'Income and expenses, latest date first',
    input: transactionQuery,
    reply: pageOf(transactionSchema),
    run: listTransactions,
  }),
  query({
    ...onTransaction,
    url: '/transactions/:id',
    summary: 'One transaction',
    reply: transactionSchema,
    run: ({ db }, input) => readTransaction(db, input.id),
  }),
  announced({
    ...inOrganization,
    method: 'POST',
    url: '/transactions',
    summary: 'Log income or an expense',
    input: newTransaction,
    reply: transactionSchema,
    run: createTransaction,
  }),
  announced({
    ...onTransaction,
    method: 'PATCH',
    url: '/transactions/:id',
    summary: 'Change a transaction that is not an invoice payment',
    input: transactionChanges,
    reply: transactionSchema,
    run: updateTransaction,
  }),
  announced({
    ...onTransaction,
    method: 'DELETE',
    url: '/transactions/:id',
    summary: 'Delete a transaction that is not an invoice payment',
    input: versionQuery,
    reply: deletedSchema,
    run: deleteTransaction,
  }),
  query({
    ...inOrganization,
    url: '/cash-flow',
    summary: 'Income, expense and net in dollars for each month, with totals by category',
    input: cashFlowQuery,
    reply: pageOf(cashFlowMonthSchema),
    run: async ({ db }, input) => wholePage(await readCashFlow(db, input)),
  }),

  query({
    ...inOrganization,
    url: '/invoices',
    summary: 'Invoices, newest first',
    input: invoiceQuery,
    reply: pageOf(invoiceSchema),
    run: listInvoices,
  }),
  query({
    ...onInvoice,
    url: '/invoices/:id',
    summary: 'One invoice',
    reply: invoiceSchema,
    run: (context, input) => readInvoice(context, input.id),
  }),
  announced({
    ...inOrganization,
    method: 'POST',
    url: '/invoices',
    summary: 'Create a draft under the next number',
    input: newInvoice,
    reply: invoiceSchema,
    run: createInvoice,
  }),
  announced({
    ...onInvoice,
    method: 'PATCH',
    url: '/invoices/:id',
    summary: 'Change a draft, or the client and dates of a sent invoice',
    input: invoiceChanges,
    reply: invoiceSchema,
    run: updateInvoice,
  }),
  announced({
    ...onInvoice,
    method: 'DELETE',
    url: '/invoices/:id',
    summary: 'Delete a draft; its number stays used',
    input: versionQuery,
    reply: deletedSchema,
    run: deleteInvoice,
  }),
  announced({
    ...onInvoice,
    method: 'POST',
    url: '/invoices/:id/send',
    summary: 'Mark a draft as sent, which locks its lines',
    input: versioned,
    reply: invoiceSchema,
    run: sendInvoice,
  }),
  announced({
    ...onInvoice,
    method: 'POST',
    url: '/invoices/:id/void',
    summary: 'Void an invoice that has no payments',
    input: versioned,
    reply: invoiceSchema,
    run: voidInvoice,
  }),
  announced({
    method: 'POST',
    url: '/invoices/:invoiceId/payments',
    summary: 'Record a payment and its income transaction',
    needs,
    workspace: byInvoiceId,
    params: z.object({ invoiceId: id }),
    input: newPayment,
    reply: invoiceSchema,
    run: recordPayment,
  }),
  announced({
    method: 'DELETE',
    url: '/invoices/:invoiceId/payments/:id',
    summary: 'Remove a payment and its income transaction',
    needs,
    workspace: byInvoiceId,
    params: byId.extend({ invoiceId: id }),
    reply: invoiceSchema,
    run: removePayment,
  }),
];
