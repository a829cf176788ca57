import { describe, expect, test, vi } from 'vitest';
import { openBooks } from '../../testing/books';
import { startServer } from '../../testing/server';
import { booksUseLocalCurrency } from './currencyInUse';

const server = await startServer();
const dinars = { amount: '130,000', currency: 'IQD', rateToBase: '0.00076' };

describe('transactions', () => {
  test('store the dollar amount, and reach cash flow with empty months included', async () => {
    const { accountant, expense, cashFlow } = await openBooks(server);
    expect(await accountant.post('/transactions', expense(dinars))).toMatchObject({
      amount: '130000',
      amountBase: '98.80',
    });
    expect(await cashFlow('2027-02', '2027-04')).toMatchObject([
      { month: '2027-02', income: '0.00', expense: '0.00', net: '0.00', categories: [] },
      { expense: '98.80', net: '-98.80', categories: [{ name: 'Rent', total: '98.80' }] },
      { month: '2027-04', categories: [] },
    ]);
  });

  test.each([
    ['٢٥٠٬٠٠٠', 'IQD', '250000'],
    ['۲۵۰۰۰۰', 'IQD', '250000'],
    ['١٢٫٥', 'USD', '12.50'],
    ['45,50', 'USD', '45.50'],
  ])('read %s in %s as %s', async (typed, currency, amount) => {
    const { accountant, expense } = await openBooks(server);
    const entry = expense({ ...(currency === 'IQD' && dinars), amount: typed });
    expect(await accountant.post('/transactions', entry)).toMatchObject({ amount });
  });

  test('refuse what the rules forbid, and store none of it', async () => {
    const { expense, refusal, transactions } = await openBooks(server);
    const other = await openBooks(server);
    const refused = (fields) => refusal('POST', '/transactions', expense(fields));

    for (const amount of ['0', '-1', '1.005', '1e3', 10, '9'.repeat(16)]) {
      expect(await refused({ amount })).toBe('malformed');
    }
    expect(await refused({ ...dinars, rateToBase: '0' })).toBe('malformed');
    expect(await refused({ ...dinars, rateToBase: '0.0000000000001' })).toBe('malformed');
    expect(await refused({ ...dinars, amount: '10.5' })).toBe('amount_too_precise');
    expect(await refused({ currency: 'IQD' })).toBe('rate_needed');
    expect(await refused({ rateToBase: '2' })).toBe('dollar_rate_is_one');
    expect(await refused({ currency: 'EUR', rateToBase: '1.1' })).toBe('currency_not_kept');
    expect(await refused({ type: 'income' })).toBe('wrong_category_kind');
    expect(await refused({ categoryId: other.category('Rent').id })).toBe('unknown_category');
    expect(await refused({ invoiceId: (await other.sentInvoice()).id })).toBe('unknown_invoice');
    expect(await transactions()).toEqual([]);
  });

  test('take their amount along when edited into another month, or deleted', async () => {
    const { accountant, expense, cashFlow, refusal } = await openBooks(server);
    const { id } = await accountant.post('/transactions', expense({ ...dinars, note: 'Fuel' }));
    const path = `/transactions/${id}`;
    const expenses = async () => (await cashFlow('2027-03', '2027-04')).map((one) => one.expense);

    const moved = await accountant.patch(path, { version: 1, date: '2027-04-01', amount: '65000' });
    expect(moved).toMatchObject({ amountBase: '49.40', note: 'Fuel', version: 2 });
    expect(await expenses()).toEqual(['0.00', '49.40']);
    expect(await refusal('PATCH', path, { version: 1, amount: '1' })).toBe('stale_version');
    expect(await refusal('DELETE', `${path}?version=1`)).toBe('stale_version');

    expect((await accountant.patch(path, { currency: 'USD' })).amountBase).toBe('65000.00');
    expect(await refusal('PATCH', path, { currency: 'IQD' })).toBe('rate_needed');
    await accountant.delete(path);
    expect(await expenses()).toEqual(['0.00', '0.00']);
  });

  test('filter by type, category, currency and date, and page latest first', async () => {
    const { orgId, accountant, expense, category, transactions } = await openBooks(server);
    const sales = category('Sales').id;
    for (const fields of [
      { note: 'a', date: '2027-03-01' },
      { note: 'b', date: '2027-03-02', ...dinars },
      { note: 'c', date: '2027-03-03', type: 'income', categoryId: sales },
    ]) {
      await accountant.post('/transactions', expense(fields));
    }
    const notes = async (filter) => (await transactions(filter)).map(({ note }) => note).join('');

    expect(await notes('type=expense')).toBe('ba');
    expect(await notes(`categoryId=${sales}`)).toBe('c');
    expect(await notes(`categoryId=${sales}&type=expense`)).toBe('');
    expect(await notes('currency=usd')).toBe('ca');
    expect(await notes('from=2027-03-02&to=2027-03-02')).toBe('b');
    const { nextCursor } = await accountant.get(`/transactions?orgId=${orgId}&limit=2`);
    expect(await notes(`cursor=${nextCursor}`)).toBe('a');
  });

  test('logged at the same moment all count', async () => {
    const { accountant, expense, cashFlow } = await openBooks(server);
    const entry = expense({ amount: '0.10' });
    await Promise.all(Array.from({ length: 12 }, () => accountant.post('/transactions', entry)));
    expect(await cashFlow('2027-03')).toMatchObject([{ expense: '1.20' }]);
  });

  test('fix the local currency once one of them, or an invoice, uses it', async () => {
    const [first, second] = [await openBooks(server), await openBooks(server)];
    const inUse = ({ orgId }) => booksUseLocalCurrency(server.services.database.db, orgId);
    await first.accountant.post('/transactions', first.expense());
    await second.sentInvoice({ currency: 'IQD' });
    expect([await inUse(first), await inUse(second)]).toEqual([false, true]);
    await first.accountant.post('/transactions', first.expense(dinars));
    expect(await inUse(first)).toBe(true);
  });
});

describe('categories', () => {
  test('keep their transactions when archived, and take no new ones', async () => {
    const { orgId, accountant, expense, refusal, cashFlow } = await openBooks(server);
    const fuel = await accountant.post('/categories', { orgId, name: 'Fuel', kind: 'expense' });
    const entry = expense({ categoryId: fuel.id });
    const { id } = await accountant.post('/transactions', entry);
    await accountant.patch(`/categories/${fuel.id}`, { name: 'Diesel', archived: true });

    expect(await refusal('POST', '/transactions', entry)).toBe('category_archived');
    await accountant.patch(`/transactions/${id}`, { amount: '12' });
    expect((await cashFlow('2027-03'))[0].categories).toEqual([
      { categoryId: fuel.id, name: 'Diesel', starter: null, kind: 'expense', total: '12.00' },
    ]);
  });

  test('include one for invoice payments that cannot be archived', async () => {
    const { category, refusal } = await openBooks(server);
    const path = `/categories/${category('Invoice payments').id}`;
    expect(await refusal('PATCH', path, { archived: true })).toBe('category_built_in');
  });
});

describe('the books', () => {
  test('turn down a cash-flow range that is backwards, too long or no range', async () => {
    const { orgId, refusal, cashFlow } = await openBooks(server);
    for (const range of ['2027-03&to=2027-02', '2017-01&to=2027-01', 'soon&to=zz']) {
      expect(await refusal('GET', `/cash-flow?orgId=${orgId}&from=${range}`)).toBe('malformed');
    }
    expect(await cashFlow('2017-02', '2027-01')).toHaveLength(120);
  });

  test('are closed to managers, HR, employees and other organizations', async () => {
    const books = await openBooks(server, ['admin', 'manager', 'hr', 'employee']);
    const { orgId, accountant, expense, sentInvoice } = books;
    const { id } = await accountant.post('/transactions', expense());
    const invoice = await sentInvoice();
    const requests = [
      ['GET', `/categories?orgId=${orgId}`],
      ['GET', `/transactions?orgId=${orgId}`],
      ['GET', `/transactions/${id}`],
      ['GET', `/invoices?orgId=${orgId}`],
      ['GET', `/invoices/${invoice.id}`],
      ['GET', `/cash-flow?orgId=${orgId}&from=2027-03&to=2027-03`],
      ['POST', '/transactions', expense()],
      ['POST', `/invoices/${invoice.id}/payments`, { amount: '1', date: '2027-03-10' }],
    ];
    const statuses = async (person) =>
      new Set(await Promise.all(requests.map(async (one) => (await person.send(...one)).status)));

    for (const person of [books.manager, books.hr, books.employee, await server.signIn()]) {
      expect(await statuses(person)).toEqual(new Set([403]));
    }
    for (const person of [books.owner, books.admin]) {
      expect(await statuses(person)).toEqual(new Set([200]));
    }
  });

  test('tell open screens about a change', async () => {
    const { orgId, owner, accountant, expense } = await openBooks(server);
    const { events } = await owner.listen(orgId);
    await accountant.post('/transactions', expense());
    await vi.waitFor(() => expect(events.map(({ area }) => area)).toContain('books'));
  });
});
