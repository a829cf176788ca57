import { z } from 'zod';
import { csvFileSchema } from '../csv';
import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { versionQuery } from '../versions';
import {
  cashFlowMonthSchema,
  cashFlowQuery,
  categoryChanges,
  categorySchema,
  invoiceChanges,
  invoiceExport,
  invoiceFilter,
  invoiceQuery,
  invoiceSchema,
  invoiceTotalSchema,
  newCategory,
  newInvoice,
  newPayment,
  newTransaction,
  transactionChanges,
  transactionExport,
  transactionFilter,
  transactionQuery,
  transactionSchema,
  transactionTotalSchema,
  versioned,
} from './schemas';
import { sellerChanges, sellerSchema } from './seller';
import { wagesBooking, wagesSchema } from './wages';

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
  'GET /transactions/totals': {
    summary: 'What the filtered transactions add up to, for each type and currency',
    needs: 'manageBooks',
    input: transactionFilter,
    reply: pageOf(transactionTotalSchema),
  },
  'GET /transactions/export': {
    summary: 'The filtered transactions as CSV',
    needs: 'manageBooks',
    input: transactionExport,
    reply: csvFileSchema,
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
  'GET /wages': {
    summary: 'Payroll totals that were sent to the books and are not booked yet, oldest first',
    needs: 'manageBooks',
    input: z.object({ orgId: id }),
    reply: pageOf(wagesSchema),
  },
  'POST /wages/:wagesId/book': {
    summary:
      'Book a payroll total as an expense. If it is booked already, answers with that expense',
    needs: 'manageBooks',
    input: wagesBooking,
    reply: transactionSchema,
  },
  'GET /sellers': {
    summary: "The organization's address, phone and payment details for invoices, as one item",
    needs: 'manageBooks',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(sellerSchema),
  },
  'PATCH /sellers/:id': {
    summary: 'Change the address, phone or payment details on invoices',
    needs: 'editSettings',
    input: sellerChanges,
    reply: sellerSchema,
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
  'GET /invoices/totals': {
    summary: 'What the filtered invoices add up to and what is owed on them, for each currency',
    needs: 'manageBooks',
    input: invoiceFilter,
    reply: pageOf(invoiceTotalSchema),
  },
  'GET /invoices/export': {
    summary: 'The filtered invoices as CSV',
    needs: 'manageBooks',
    input: invoiceExport,
    reply: csvFileSchema,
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
