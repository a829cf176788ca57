import {
  adds,
  changes,
  copiesInput,
  editedFields,
  editKind,
  removes,
  type ById,
  type Effects,
  type Unsent,
} from '../editKind';
import { roundMoney } from '../money/amounts';
import { dateIn } from '../zones';
import { priceLines, stageOf, statusOn, withPayments } from './invoices';
import type { Category, Invoice, LineInput, NewPayment, Transaction } from './schemas';
import type { Seller } from './seller';
import { renamed } from './starterCategories';
import { valueAfter, valueOf } from './transactions';
import type { Wages, WagesBooking } from './wages';

const areas = ['books' as const];

const onCategory = {
  areas,
  records: 'GET /categories' as const,
  fields: editedFields<Category>({ types: { name: 'text', archived: 'flag' } }),
};

const categoryEdits = {
  createCategory: editKind({ ...onCategory, route: 'POST /categories', does: 'create' }),
  changeCategory: editKind({ ...onCategory, route: 'PATCH /categories/:id', does: 'change' }),
};

const onTransaction = {
  areas,
  records: 'GET /transactions' as const,
  fields: editedFields<Transaction>({
    types: {
      type: 'choice',
      amount: 'money',
      currency: 'choice',
      rateToBase: 'rate',
      categoryId: 'category',
      date: 'date',
      note: 'longText',
      invoiceId: 'invoice',
    },
    together: [
      ['amount', 'currency', 'rateToBase'],
      ['type', 'categoryId'],
    ],
  }),
};

const transactionEdits = {
  createTransaction: editKind({ ...onTransaction, route: 'POST /transactions', does: 'create' }),
  changeTransaction: editKind({
    ...onTransaction,
    route: 'PATCH /transactions/:id',
    does: 'change',
  }),
  deleteTransaction: editKind({
    ...onTransaction,
    route: 'DELETE /transactions/:id',
    does: 'delete',
  }),
  bookWages: editKind({
    ...onTransaction,
    route: 'POST /wages/:wagesId/book',
    does: 'report',
    fields: editedFields<WagesBooking>({
      types: { rateToBase: 'rate', categoryId: 'category', date: 'date' },
    }),
  }),
};

const sellerEdits = {
  changeSeller: editKind({
    areas,
    records: 'GET /sellers',
    route: 'PATCH /sellers/:id',
    does: 'change',
    fields: editedFields<Seller>({
      types: { address: 'longText', phone: 'text', paymentDetails: 'longText' },
    }),
  }),
};

const onInvoice = {
  areas,
  records: 'GET /invoices' as const,
  fields: editedFields<Invoice>({
    types: {
      clientName: 'text',
      clientEmail: 'text',
      clientPhone: 'text',
      issueDate: 'date',
      dueDate: 'date',
      currency: 'choice',
      lines: 'lines',
    },
    together: [['currency', 'lines']],
    asInput: (invoice) => ({
      ...invoice,
      lines: invoice.lines.map(({ description, qty, unitPrice }) => ({
        description,
        qty,
        unitPrice,
      })),
    }),
  }),
};

const invoiceEdits = {
  createInvoice: editKind({ ...onInvoice, route: 'POST /invoices', does: 'create' }),
  changeInvoice: editKind({ ...onInvoice, route: 'PATCH /invoices/:id', does: 'change' }),
  deleteInvoice: editKind({ ...onInvoice, route: 'DELETE /invoices/:id', does: 'delete' }),
  sendInvoice: editKind({ ...onInvoice, route: 'POST /invoices/:id/send', does: 'action' }),
  voidInvoice: editKind({ ...onInvoice, route: 'POST /invoices/:id/void', does: 'action' }),
  recordPayment: editKind({
    ...onInvoice,
    route: 'POST /invoices/:invoiceId/payments',
    does: 'report',
    fields: editedFields<NewPayment>({
      alongside: { invoiceId: 'invoice' },
      types: { amount: 'money', rateToBase: 'rate', date: 'date' },
    }),
  }),
  removePayment: editKind({
    ...onInvoice,
    route: 'DELETE /invoices/:invoiceId/payments/:id',
    does: 'report',
    fields: editedFields({ alongside: { invoiceId: 'invoice' }, types: {} }),
  }),
};

export const booksEdits = {
  ...categoryEdits,
  ...transactionEdits,
  ...invoiceEdits,
  ...sellerEdits,
};

export const sellerEffects: Effects<typeof sellerEdits, ById<Seller>> = {
  changeSeller: copiesInput,
};

export const categoryEffects: Effects<typeof categoryEdits, ById<Category>> = {
  createCategory: adds(({ input, recordId }) => ({
    ...input,
    id: recordId,
    starter: null,
    archived: false,
    builtIn: false,
    version: 1,
  })),
  changeCategory: changes((category, { input }) => ({
    ...renamed(category, input.name),
    ...input,
  })),
};

export const transactionEffects: Effects<typeof transactionEdits, ById<Transaction>> = {
  createTransaction: adds(({ input, shown, recordId, at }) => ({
    note: '',
    invoiceId: null,
    invoiceNumber: null,
    ...shown,
    ...input,
    ...valueOf(input.amount, input.currency, input.rateToBase),
    id: recordId,
    isPayment: false,
    wagesId: null,
    createdAt: at,
    version: 1,
  })),
  changeTransaction: changes((transaction, { input, shown }) => ({
    ...transaction,
    ...('invoiceId' in input && { invoiceNumber: shown.invoiceNumber ?? null }),
    ...input,
    ...valueAfter(transaction, input),
  })),
  deleteTransaction: removes,
  bookWages(records, { input, shown: { amount, currency }, recordId, workspaceId, at }) {
    const isBooked = [...records.values()].some(({ wagesId }) => wagesId === input.wagesId);
    if (isBooked || !amount || !currency) return records;
    return records.set(recordId, {
      note: '',
      ...input,
      ...valueOf(amount, currency, input.rateToBase),
      id: recordId,
      orgId: workspaceId,
      type: 'expense',
      invoiceId: null,
      invoiceNumber: null,
      isPayment: false,
      createdAt: at,
      version: 1,
    });
  },
};

export const unbookedEffects: Effects<Pick<typeof transactionEdits, 'bookWages'>, Wages[]> = {
  bookWages: (totals, { input }) => totals.filter(({ id }) => id !== input.wagesId),
};

/** Lines have no ids of their own until the server has them. */
function priced(invoiceId: string, typed: LineInput[], currency: string) {
  const { lines, total } = priceLines(typed, currency);
  return { total, lines: lines.map((line, index) => ({ ...line, id: `${index}`, invoiceId })) };
}

const withStatus = (invoice: Invoice, { at, timeZone }: Pick<Unsent, 'at' | 'timeZone'>) => ({
  ...invoice,
  status: statusOn(dateIn(at, timeZone), stageOf(invoice), invoice.dueDate),
});

const otherPayments = ({ payments }: Invoice, id?: string) =>
  payments.filter((payment) => payment.id !== id);

export const invoiceEffects: Effects<typeof invoiceEdits, ById<Invoice>> = {
  createInvoice: adds(({ input, recordId }) => ({
    clientEmail: null,
    clientPhone: null,
    ...input,
    ...priced(recordId, input.lines, input.currency),
    id: recordId,
    number: '',
    sequence: '',
    status: 'draft',
    paid: roundMoney('0', input.currency),
    payments: [],
    version: 1,
  })),
  changeInvoice: changes((invoice, edit) => {
    const { lines, ...changed } = { ...invoice, ...edit.input };
    return withStatus({ ...changed, ...priced(invoice.id, lines, changed.currency) }, edit);
  }),
  deleteInvoice: removes,
  sendInvoice: changes((invoice, edit) =>
    invoice.status === 'draft' ? withStatus({ ...invoice, status: 'sent' }, edit) : invoice,
  ),
  voidInvoice: changes((invoice) => ({ ...invoice, status: 'void' })),
  recordPayment: changes((invoice, edit) => {
    const { id = edit.at, date, amount, rateToBase } = edit.input;
    const payment = { id, date, ...valueOf(amount, invoice.currency, rateToBase) };
    return withStatus(withPayments(invoice, [...otherPayments(invoice, id), payment]), edit);
  }),
  removePayment: changes((invoice, edit) =>
    withStatus(withPayments(invoice, otherPayments(invoice, edit.input.id)), edit),
  ),
};
