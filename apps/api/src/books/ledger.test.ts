import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openBooks } from '../../testing/books';
import { startServer } from '../../testing/server';

const server = await startServer();

// The expected sums use whole cents in BigInt, so they share no arithmetic with the server.
const units = (amount) => BigInt(amount.replace('.', ''));
const sum = (rows, field) => rows.reduce((total, row) => total + units(row[field]), 0n);

const months = ['2027-01', '2027-02', '2027-03'];
const step = fc.record({
  action: fc.constantFrom('pay', 'pay', 'pay', 'unpay', 'void', 'log', 'log', 'edit', 'delete'),
  pick: fc.nat(),
  size: fc.integer({ min: 1, max: 30_000 }),
  month: fc.constantFrom(...months),
  rate: fc.constantFrom('0.00076', '0.000763358779', '0.0005'),
});

async function take(books, invoiceIds, { action, pick, size, month, rate }) {
  const { accountant, expense, category } = books;
  const invoice = await accountant.get(`/invoices/${invoiceIds[pick % invoiceIds.length]}`);
  const rows = await books.transactions();
  const rowId = rows[pick % rows.length]?.id ?? invoice.id;
  const dollars = String(size).padStart(3, '0').replace(/..$/, '.$&');
  const value =
    invoice.currency === 'USD'
      ? { date: `${month}-28`, currency: 'USD', amount: dollars }
      : { date: `${month}-01`, currency: 'IQD', amount: String(size), rateToBase: rate };
  const filed = size % 2 ? { type: 'income', categoryId: category('Sales').id } : {};
  const request = {
    pay: ['POST', `/invoices/${invoice.id}/payments`, value],
    unpay: ['DELETE', `/invoices/${invoice.id}/payments/${invoice.payments[0]?.id ?? rowId}`],
    void: ['POST', `/invoices/${invoice.id}/void`],
    log: ['POST', '/transactions', expense({ ...value, ...filed, invoiceId: invoice.id })],
    edit: ['PATCH', `/transactions/${rowId}`, expense({ ...value, ...filed })],
    delete: ['DELETE', `/transactions/${rowId}`],
  }[action];
  expect([200, 404, 422]).toContain((await accountant.send(...request)).status);
}

test('after any run of edits, paid equals the payments and cash flow the sum of its rows', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 40 }),
    async (steps) => {
      const books = await openBooks(server);
      const lines = [{ description: 'Paper', qty: 1, unitPrice: '50000' }];
      const invoices = [
        await books.sentInvoice(),
        await books.sentInvoice(),
        await books.sentInvoice({ currency: 'IQD', lines }),
      ];
      const invoiceIds = invoices.map(({ id }) => id);
      for (const one of steps) await take(books, invoiceIds, one);

      const rows = await books.transactions();
      for (const invoice of await books.accountant.list(`/invoices?orgId=${books.orgId}`)) {
        const payments = rows.filter((row) => row.isPayment && row.invoiceId === invoice.id);
        expect(units(invoice.paid)).toBe(sum(payments, 'amount'));
        expect(units(invoice.paid)).toBeLessThanOrEqual(units(invoice.total));
        if (invoice.status === 'void') expect(payments).toEqual([]);
      }
      for (const flow of await books.cashFlow(months[0], months.at(-1))) {
        const inMonth = rows.filter(({ date }) => date.startsWith(flow.month));
        const totalWhere = (field, value) =>
          sum(
            inMonth.filter((row) => row[field] === value),
            'amountBase',
          );
        expect(units(flow.income)).toBe(totalWhere('type', 'income'));
        expect(units(flow.expense)).toBe(totalWhere('type', 'expense'));
        expect(units(flow.net)).toBe(units(flow.income) - units(flow.expense));
        for (const { categoryId, total } of flow.categories) {
          expect(units(total)).toBe(totalWhere('categoryId', categoryId));
        }
      }
    },
  );
  await fc.assert(property, { seed: 27, numRuns: 10 });
});
