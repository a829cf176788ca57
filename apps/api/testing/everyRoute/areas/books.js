import { accountants, leaders } from '../callers';

export const after = ['payroll'];

export const marks = {
  books: { text: (world) => `client-${world}`, readers: accountants },
};

const invoiceFields = (clientName) => ({
  clientName,
  currency: 'USD',
  issueDate: '2027-03-01',
  dueDate: '2027-03-31',
  lines: [{ description: 'Shelving', qty: 2, unitPrice: '250' }],
});

export async function addRows({ members: { owner, accountant }, marks, ids }) {
  const add = async (path, fields) =>
    (await accountant.post(path, { orgId: ids.org, ...fields })).id;
  const addInvoice = () => add('/invoices', invoiceFields(marks.books));
  const category = await add('/categories', { name: marks.books, kind: 'income' });
  const sale = { date: '2027-03-10', type: 'income', amount: '10', currency: 'USD' };
  const [draft, sent, partPaid] = [await addInvoice(), await addInvoice(), await addInvoice()];
  for (const id of [sent, partPaid]) await accountant.post(`/invoices/${id}/send`);
  const paid = await accountant.post(`/invoices/${partPaid}/payments`, sale);
  const transaction = await add('/transactions', { ...sale, categoryId: category });
  const first = async (path) => (await accountant.list(`${path}?orgId=${ids.org}`))[0].id;
  const [seller, wages] = [await first('/sellers'), await first('/wages')];
  await owner.patch(`/sellers/${seller}`, { paymentDetails: marks.books });
  const expenseCategory = await add('/categories', { name: 'Crew', kind: 'expense' });
  return {
    seller,
    wages,
    expenseCategory,
    category,
    transaction,
    draft,
    sent,
    partPaid,
    payment: paid.payments[0].id,
  };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const sale = { date: '2027-03-10', type: 'income', amount: '10', currency: 'USD', categoryId: id.category, invoiceId: id.sent };
  return [
    ['GET /categories', accountants, org],
    ['POST /categories', accountants, { ...org, name: 'New', kind: 'expense' }],
    ['PATCH /categories/{id}', accountants, { id: id.category, archived: true }],
    ['GET /transactions', accountants, { ...org, categoryId: id.category }],
    ['POST /transactions', accountants, { ...org, ...sale, currency: 'IQD', amount: '130000', rateToBase: '0.00076' }],
    ['GET /transactions/{id}', accountants, { id: id.transaction }],
    ['PATCH /transactions/{id}', accountants, { id: id.transaction, ...sale }],
    ['DELETE /transactions/{id}', accountants, { id: id.transaction }],
    ['GET /transactions/totals', accountants, { ...org, categoryId: id.category }],
    ['GET /transactions/export', accountants, { ...org, categoryId: id.category }],
    ['GET /wages', accountants, org],
    ['POST /wages/{wagesId}/book', accountants, { wagesId: id.wages, date: '2027-02-28', rateToBase: '0.00076', categoryId: id.expenseCategory }],
    ['GET /sellers', accountants, org],
    ['PATCH /sellers/{id}', leaders, { id: id.seller, address: 'River Street' }],
    ['GET /invoices/totals', accountants, org],
    ['GET /invoices/export', accountants, org],
    ['GET /cash-flow', accountants, { ...org, from: '2027-01', to: '2027-03' }],
    ['GET /invoices', accountants, org],
    ['POST /invoices', accountants, { ...org, ...invoiceFields('New') }],
    ['GET /invoices/{id}', accountants, { id: id.partPaid }],
    ['PATCH /invoices/{id}', accountants, { id: id.draft, ...invoiceFields('Renamed') }],
    ['DELETE /invoices/{id}', accountants, { id: id.draft }],
    ['POST /invoices/{id}/send', accountants, { id: id.draft }],
    ['POST /invoices/{id}/void', accountants, { id: id.sent }],
    ['POST /invoices/{invoiceId}/payments', accountants, { invoiceId: id.sent, amount: '5', date: '2027-03-10' }],
    ['DELETE /invoices/{invoiceId}/payments/{id}', accountants, { invoiceId: id.partPaid, id: id.payment }],
  ];
}
