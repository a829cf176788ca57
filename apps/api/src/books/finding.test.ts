import { expect, test } from 'vitest';
import { startReleasedServer } from '../../releases/released';
import { openBooks } from '../../testing/books';
import { startServer } from '../../testing/server';

const server = await startServer();

async function filledBooks() {
  const books = await openBooks(server);
  const { orgId, accountant, expense, category, sentInvoice, pay } = books;
  const dinars = { currency: 'IQD', rateToBase: '0.00076' };
  for (const fields of [
    { note: 'إيجار المخزن', amount: '130000', ...dinars, date: '2027-01-31' },
    { note: '=1+1, 100% "fresh"', amount: '20.50', categoryId: category('Supplies').id },
    { note: '0770', amount: '65000', ...dinars, date: '2027-02-01' },
  ]) {
    await accountant.post('/transactions', expense(fields));
  }
  const invoice = await sentInvoice({ clientName: 'شركة المثال', clientPhone: '0770 000 0000' });
  await pay(invoice.id, '200', { date: '2027-03-11' });
  const query = (filter) => new URLSearchParams({ orgId, ...filter });
  return {
    ...books,
    find: (path, filter) => accountant.list(`${path}?${query(filter)}`),
    csv: async (path, filter) =>
      (await accountant.get(`${path}/export?${query(filter)}`)).csv
        .slice(1)
        .trimEnd()
        .split('\r\n'),
  };
}
const books = await filledBooks();

test.each([
  [{ search: 'المخزن ايجار' }, ['130000']],
  [{ search: '١٣٠٬٠٠٠' }, ['130000']],
  [{ search: 'RENT' }, ['65000', '130000']],
  [{ search: 'المستلزمات fresh' }, ['20.50']],
  [{ search: 'inv-0001' }, ['200.00']],
  [{ search: '%' }, ['20.50']],
  [{ search: '_' }, []],
  [{ search: 'rent', from: '2027-02-01' }, ['65000']],
  [{ to: '2027-01-31' }, ['130000']],
  [{ from: '2027-03-11', to: '2027-03-11' }, ['200.00']],
  [{ type: 'expense', currency: 'USD' }, ['20.50']],
])('%j gives the same rows in the list, its total and its export', async (filter, amounts) => {
  expect((await books.find('/transactions', filter)).map(({ amount }) => amount)).toEqual(amounts);
  const totals = await books.find('/transactions/totals', filter);
  expect(totals.reduce((sum, { count }) => sum + count, 0)).toBe(amounts.length);
  const lines = (await books.csv('/transactions', filter)).slice(1);
  expect(lines.map((line) => line.split(',').at(-4))).toEqual(amounts);
});

test('totals never mix types or currencies', async () => {
  expect(await books.find('/transactions/totals')).toEqual([
    { type: 'expense', currency: 'IQD', count: 2, amount: '195000', amountBase: '148.20' },
    { type: 'expense', currency: 'USD', count: 1, amount: '20.50', amountBase: '20.50' },
    { type: 'income', currency: 'USD', count: 1, amount: '200.00', amountBase: '200.00' },
  ]);
});

test('exports keep typed text as text, and name things in the chosen language', async () => {
  expect((await books.csv('/transactions', { type: 'expense', language: 'ar' })).slice(1)).toEqual([
    `2027-03-10,مصروف,المستلزمات,"'=1+1, 100% ""fresh""",,20.50,USD,1,20.50`,
    "2027-02-01,مصروف,الإيجار,'0770,,65000,IQD,0.00076,49.40",
    '2027-01-31,مصروف,الإيجار,إيجار المخزن,,130000,IQD,0.00076,98.80',
  ]);
  expect(await books.csv('/invoices', { search: 'المثال' })).toEqual([
    'Number,Client,E-mail,Phone,Issue date,Due date,Status,Currency,Total,Paid,Owed',
    "INV-0001,شركة المثال,,'07700000000,2027-03-01,2199-03-31,Partially paid,USD,500.00,200.00,300.00",
  ]);
});

test('a draft owes nothing, and a void invoice counts only among void ones', async () => {
  const { accountant, invoice, sentInvoice, find } = await filledBooks();
  await accountant.post('/invoices', invoice());
  await accountant.post(`/invoices/${(await sentInvoice()).id}/void`);
  expect(await find('/invoices/totals')).toMatchObject([{ total: '1000.00', owed: '300.00' }]);
  expect(await find('/invoices/totals', { status: 'void' })).toMatchObject([
    { total: '500.00', owed: '0.00' },
  ]);
});

test('a search follows edits and deletions', async () => {
  const { accountant, invoice, expense, find } = await filledBooks();
  const draft = await accountant.post('/invoices', invoice());
  await accountant.patch(`/invoices/${draft.id}`, { clientName: 'Reed Boat' });
  expect(await find('/invoices', { search: 'reed' })).toHaveLength(1);
  expect(await find('/invoices', { search: 'example' })).toEqual([]);

  const { id } = await accountant.post('/transactions', expense({ invoiceId: draft.id }));
  await accountant.patch(`/transactions/${id}`, { note: 'Ice' });
  expect(await find('/transactions', { search: `ice ${draft.number}` })).toHaveLength(1);
  await accountant.send('DELETE', `/invoices/${draft.id}`);
  expect(await find('/transactions', { search: draft.number })).toEqual([]);
});

test('a category stops being a starting one when it is renamed, and only then', async () => {
  const { accountant, category } = await openBooks(server);
  const change = (fields) => accountant.patch(`/categories/${category('Rent').id}`, fields);
  expect(await change({ name: 'Rent', archived: true })).toMatchObject({ starter: 'rent' });
  expect(await change({ name: 'Shop rent' })).toMatchObject({ starter: null });
});

test('the books of release 0.1.0 can be searched, translated and given a seller', async () => {
  const { people, ids } = await startReleasedServer();
  const { orgId, number } = await people.accountant.get(`/invoices/${ids.partPaidInvoice}`);
  const list = (path, search = '') =>
    people.accountant.list(`${path}?${new URLSearchParams({ orgId, search })}`);
  expect(await list('/invoices', number)).toMatchObject([{ number }]);
  expect(await list('/transactions', number)).toContainEqual(
    expect.objectContaining({ isPayment: true }),
  );
  expect(await list('/categories')).toContainEqual(
    expect.objectContaining({ builtIn: true, starter: 'invoicePayments' }),
  );
  expect(await list('/sellers')).toMatchObject([{ address: '' }]);
});
