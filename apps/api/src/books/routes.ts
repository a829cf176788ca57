import type { booksContract } from '@ttpm/domain/books/contract';
import { wholePage } from '../database/paging';
import { announce, type WriteContext } from '../http/context';
import { byOrgId, byRecord, type Locate } from '../http/locate';
import type { Handlers } from '../http/route';
import { readCashFlow } from './cashFlow';
import { createCategory, listCategories, updateCategory } from './categories';
import { exportInvoices, exportTransactions } from './exports';
import { listInvoices, readInvoice, readInvoiceTotals } from './invoiceQueries';
import { createInvoice, deleteInvoice, sendInvoice, updateInvoice, voidInvoice } from './invoices';
import { recordPayment, removePayment } from './payments';
import { readSeller, updateSeller } from './seller';
import { listTransactions, readTransaction, readTransactionTotals } from './transactionQueries';
import { createTransaction, deleteTransaction, updateTransaction } from './transactions';
import { bookWages, listUnbookedWages } from './wages';

/** A command that also tells everyone who keeps the books to fetch them again. */
function announced<Input, Reply>(run: (context: WriteContext, input: Input) => Promise<Reply>) {
  return (context: WriteContext, input: Input) => {
    announce(context, 'books', { holding: 'manageBooks' });
    return run(context, input);
  };
}

const byInvoice = byRecord('invoices');
const byInvoiceId: Locate<{ invoiceId: string }> = ({ invoiceId }, db, caller) =>
  byInvoice({ id: invoiceId }, db, caller);
const byWages = byRecord('payrollTotals');
const byWagesId: Locate<{ wagesId: string }> = ({ wagesId }, db, caller) =>
  byWages({ id: wagesId }, db, caller);

export const booksRoutes: Handlers<typeof booksContract> = {
  'GET /categories': { workspace: byOrgId, run: listCategories },
  'POST /categories': { workspace: byOrgId, run: announced(createCategory) },
  'PATCH /categories/:id': { workspace: byRecord('categories'), run: announced(updateCategory) },
  'GET /transactions': { workspace: byOrgId, run: listTransactions },
  'GET /transactions/totals': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await readTransactionTotals(context, input)),
  },
  'GET /transactions/export': { workspace: byOrgId, run: exportTransactions },
  'GET /transactions/:id': {
    workspace: byRecord('transactions'),
    run: ({ db }, input) => readTransaction(db, input.id),
  },
  'POST /transactions': { workspace: byOrgId, run: announced(createTransaction) },
  'PATCH /transactions/:id': {
    workspace: byRecord('transactions'),
    run: announced(updateTransaction),
  },
  'DELETE /transactions/:id': {
    workspace: byRecord('transactions'),
    run: announced(deleteTransaction),
  },
  'GET /wages': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listUnbookedWages(context)),
  },
  'POST /wages/:wagesId/book': { workspace: byWagesId, run: announced(bookWages) },
  'GET /sellers': {
    workspace: byOrgId,
    run: async (context) => wholePage([await readSeller(context)]),
  },
  'PATCH /sellers/:id': { workspace: byRecord('sellers'), run: announced(updateSeller) },
  'GET /cash-flow': {
    workspace: byOrgId,
    run: async ({ db }, input) => wholePage(await readCashFlow(db, input)),
  },
  'GET /invoices': { workspace: byOrgId, run: listInvoices },
  'GET /invoices/totals': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await readInvoiceTotals(context, input)),
  },
  'GET /invoices/export': { workspace: byOrgId, run: exportInvoices },
  'GET /invoices/:id': {
    workspace: byInvoice,
    run: (context, input) => readInvoice(context, input.id),
  },
  'POST /invoices': { workspace: byOrgId, run: announced(createInvoice) },
  'PATCH /invoices/:id': { workspace: byInvoice, run: announced(updateInvoice) },
  'DELETE /invoices/:id': { workspace: byInvoice, run: announced(deleteInvoice) },
  'POST /invoices/:id/send': { workspace: byInvoice, run: announced(sendInvoice) },
  'POST /invoices/:id/void': { workspace: byInvoice, run: announced(voidInvoice) },
  'POST /invoices/:invoiceId/payments': { workspace: byInvoiceId, run: announced(recordPayment) },
  'DELETE /invoices/:invoiceId/payments/:id': {
    workspace: byInvoiceId,
    run: announced(removePayment),
  },
};
