import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { versionQuery } from '../versions';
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
} from './schemas';

export const booksContract = {
  'GET /categories': {
    summary: 'Categories by name, archived ones included',
    needs: 'manageBooks',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(categorySchema),
  },
  'POST /categories': {
    summary: 'Add a category',
    needs: 'manageBooks',
    input: newCategory,
    reply: categorySchema,
  },
  'PATCH /categories/:id': {
    summary: 'Rename, archive or restore a category',
    needs: 'manageBooks',
    input: categoryChanges,
    reply: categorySchema,
  },
  'GET /transactions': {
    summary: 'Income and expenses, latest date first',
    needs: 'manageBooks',
    input: transactionQuery,
    reply: pageOf(transactionSchema),
  },
  'GET /transactions/:id': {
    summary: 'One transaction',
    needs: 'manageBooks',
    reply: transactionSchema,
  },
  'POST /transactions': {
    summary: 'Log income or an expense',
    needs: 'manageBooks',
    input: newTransaction,
    reply: transactionSchema,
  },
  'PATCH /transactions/:id': {
    summary: 'Change a transaction that is not an invoice payment',
    needs: 'manageBooks',
    input: transactionChanges,
    reply: transactionSchema,
  },
  'DELETE /transactions/:id': {
    summary: 'Delete a transaction that is not an invoice payment',
    needs: 'manageBooks',
    input: versionQuery,
    reply: deletedSchema,
  },
  'GET /cash-flow': {
    summary: 'Income, expense and net in dollars for each month, with totals by category',
    needs: 'manageBooks',
    input: cashFlowQuery,
    reply: pageOf(cashFlowMonthSchema),
  },
  'GET /invoices': {
    summary: 'Invoices, newest first',
    needs: 'manageBooks',
    input: invoiceQuery,
    reply: pageOf(invoiceSchema),
  },
  'GET /invoices/:id': {
    summary: 'One invoice',
    needs: 'manageBooks',
    reply: invoiceSchema,
  },
  'POST /invoices': {
    summary: 'Create a draft under the next number',
    needs: 'manageBooks',
    input: newInvoice,
    reply: invoiceSchema,
  },
  'PATCH /invoices/:id': {
    summary: 'Change a draft, or the client and dates of a sent invoice',
    needs: 'manageBooks',
    input: invoiceChanges,
    reply: invoiceSchema,
  },
  'DELETE /invoices/:id': {
    summary: 'Delete a draft; its number stays used',
    needs: 'manageBooks',
    input: versionQuery,
    reply: deletedSchema,
  },
  'POST /invoices/:id/send': {
    summary: 'Mark a draft as sent, which locks its lines',
    needs: 'manageBooks',
    input: versioned,
    reply: invoiceSchema,
  },
  'POST /invoices/:id/void': {
    summary: 'Void an invoice that has no payments',
    needs: 'manageBooks',
    input: versioned,
    reply: invoiceSchema,
  },
  'POST /invoices/:invoiceId/payments': {
    summary: 'Record a payment and its income transaction',
    needs: 'manageBooks',
    input: newPayment,
    reply: invoiceSchema,
  },
  'DELETE /invoices/:invoiceId/payments/:id': {
    summary: 'Remove a payment and its income transaction',
    needs: 'manageBooks',
    reply: invoiceSchema,
  },
} satisfies Routes;
