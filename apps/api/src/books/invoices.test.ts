import { afterEach, describe, expect, test } from 'vitest';
import { openBooks } from '../../testing/books';
import { startServer } from '../../testing/server';

const server = await startServer();
afterEach(() => server.setTime());

const line = (unitPrice, qty = 1) => ({ description: 'Paper', qty, unitPrice });

describe('invoices', () => {
  test('get a number each, even at the same moment, and never one that was used', async () => {
    const { accountant, invoice } = await openBooks(server);
    const create = () => accountant.post('/invoices', invoice());
    const made = await Promise.all([create(), create(), create()]);
    expect(made.map(({ number }) => number).sort()).toEqual(['INV-0001', 'INV-0002', 'INV-0003']);
    for (const { id } of made) await accountant.delete(`/invoices/${id}`);
    expect((await create()).number).toBe('INV-0004');
  });

  test('round the total once, to the unit of their currency', async () => {
    const { sentInvoice } = await openBooks(server);
    const dollars = await sentInvoice({ lines: [line('0.33', 1.5), line('0.33', '١٫٥')] });
    const dinars = await sentInvoice({ currency: 'IQD', lines: [line('1,001', 0.5)] });
    expect(dollars).toMatchObject({ total: '0.99', lines: [{ qty: 1.5 }, { qty: 1.5 }] });
    expect(dinars).toMatchObject({ total: '501', paid: '0' });
  });

  test('refuse bad lines, dates and contact details', async () => {
    const { invoice, refusal } = await openBooks(server);
    const refused = (fields) => refusal('POST', '/invoices', invoice(fields));
    for (const lines of [[], [line('0')], [line('1', 0)], [line('1', 1e-7)], [line('1', 1e10)]]) {
      expect(await refused({ lines })).toBe('malformed');
    }
    expect(await refused({ clientEmail: 'nobody' })).toBe('malformed');
    expect(await refused({ clientPhone: 'call me' })).toBe('malformed');
    expect(await refused({ lines: [line('0.01', 0.001)] })).toBe('total_out_of_range');
    expect(await refused({ lines: [line('9'.repeat(15), 2)] })).toBe('total_out_of_range');
    expect(await refused({ currency: 'IQD', lines: [line('2.5')] })).toBe('amount_too_precise');
    expect(await refused({ dueDate: '2027-02-28' })).toBe('due_before_issue');
  });

  test('lock their lines and currency when sent, but not the client or the dates', async () => {
    const { accountant, invoice, refusal } = await openBooks(server);
    const { id } = await accountant.post('/invoices', invoice({ clientEmail: 'A@example.com' }));
    const path = `/invoices/${id}`;
    const lines = [line('700')];
    expect(await accountant.patch(path, { lines, currency: 'IQD' })).toMatchObject({
      total: '700',
      paid: '0',
      clientEmail: 'a@example.com',
    });
    expect(await refusal('POST', `${path}/send`, { version: 1 })).toBe('stale_version');
    await accountant.post(`${path}/send`);

    expect(await refusal('PATCH', path, { lines: [line('1')] })).toBe('invoice_sent');
    expect(await refusal('PATCH', path, { currency: 'USD' })).toBe('invoice_sent');
    expect(await refusal('DELETE', path)).toBe('invoice_sent');
    const contact = { lines, clientEmail: '', clientPhone: '٠٧٧٠ ٠٠٠ ٠٠٠٠' };
    expect(await accountant.patch(path, contact)).toMatchObject({
      status: 'sent',
      clientEmail: null,
      clientPhone: '07700000000',
    });
  });

  test('are overdue from midnight after the due date, unless draft, paid or void', async () => {
    const { orgId, accountant, invoice, sentInvoice, pay } = await openBooks(server);
    const due = { dueDate: '2027-03-15' };
    await accountant.post('/invoices', invoice(due));
    await sentInvoice(due);
    await pay((await sentInvoice(due)).id, '200');
    await pay((await sentInvoice(due)).id, '500');
    await accountant.post(`/invoices/${(await sentInvoice(due)).id}/void`);
    const statuses = async (filter = '') =>
      (await accountant.list(`/invoices?orgId=${orgId}&${filter}`)).map(({ status }) => status);

    server.setTime('2027-03-15T23:59:59+03:00');
    expect(await statuses()).toEqual(['void', 'paid', 'partially_paid', 'sent', 'draft']);
    expect(await statuses('status=overdue')).toEqual([]);
    server.setTime('2027-03-16T00:00:00+03:00');
    expect(await statuses()).toEqual(['void', 'paid', 'overdue', 'overdue', 'draft']);
    expect(await statuses('status=overdue')).toHaveLength(2);
    expect(await statuses('status=sent')).toEqual([]);
    expect(await statuses('status=void')).toEqual(['void']);
  });
});

describe('payments', () => {
  test('of 26.20 settle lines of 10.10 and 16.10', async () => {
    const { sentInvoice, pay } = await openBooks(server);
    const { id } = await sentInvoice({ lines: [line('10.10'), line('16.10')] });
    expect((await pay(id, '26.20')).body).toMatchObject({ status: 'paid', paid: '26.20' });
  });

  test('above the balance are refused and leave no transaction', async () => {
    const { accountant, sentInvoice, pay, transactions } = await openBooks(server);
    const { id, number } = await sentInvoice();
    expect((await pay(id, '200')).body.status).toBe('partially_paid');
    expect(await pay(id, '350')).toMatchObject({
      status: 422,
      body: { code: 'more_than_balance', details: { balance: '300.00 USD' } },
    });
    expect((await accountant.get(`/invoices/${id}`)).paid).toBe('200.00');
    expect(await transactions()).toMatchObject([
      { type: 'income', amount: '200.00', invoiceId: id, invoiceNumber: number, isPayment: true },
    ]);
  });

  test('count once when replayed, and never overpay when they race', async () => {
    const { sentInvoice, pay, transactions } = await openBooks(server);
    const { id } = await sentInvoice();
    const replay = () => pay(id, '200', {}, { 'idempotency-key': 'first' });
    const replies = await Promise.all([replay(), replay()]);
    expect(replies.map(({ body }) => body.paid)).toEqual(['200.00', '200.00']);
    const race = await Promise.all([pay(id, '200'), pay(id, '200')]);
    expect(race.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await transactions()).toHaveLength(2);
  });

  test("in dinars need that day's rate", async () => {
    const { sentInvoice, pay, cashFlow } = await openBooks(server);
    const { id } = await sentInvoice({ currency: 'IQD', lines: [line('260000')] });
    expect((await pay(id, '130000')).body.code).toBe('rate_needed');
    await pay(id, '130000', { rateToBase: '0.00076' });
    await pay(id, '130000', { rateToBase: '0.0007' });
    expect(await cashFlow('2027-03')).toMatchObject([
      { income: '189.80', categories: [{ name: 'Invoice payments' }] },
    ]);
  });

  test('are refused on a draft and on a void invoice', async () => {
    const { accountant, invoice, pay } = await openBooks(server);
    const { id } = await accountant.post('/invoices', invoice());
    expect((await pay(id, '1')).body.code).toBe('invoice_not_sent');
    await accountant.post(`/invoices/${id}/void`);
    expect((await pay(id, '1')).body.code).toBe('invoice_void');
  });

  test('go only with their transaction, and must go before the invoice is voided', async () => {
    const { accountant, sentInvoice, pay, refusal, transactions } = await openBooks(server);
    const [{ id }, other] = [await sentInvoice(), await sentInvoice()];
    const [payment] = (await pay(id, '500')).body.payments;

    expect(await refusal('PATCH', `/transactions/${payment.id}`, {})).toBe('part_of_payment');
    expect(await refusal('DELETE', `/transactions/${payment.id}`)).toBe('part_of_payment');
    expect(await refusal('POST', `/invoices/${id}/void`)).toBe('invoice_has_payments');
    expect(await refusal('DELETE', `/invoices/${other.id}/payments/${payment.id}`)).toBe(
      'not_found',
    );
    expect(await accountant.delete(`/invoices/${id}/payments/${payment.id}`)).toMatchObject({
      status: 'sent',
      paid: '0.00',
    });
    expect(await transactions()).toEqual([]);
  });

  test('are not made by linking a transaction, which outlives a deleted draft', async () => {
    const { accountant, invoice, expense, transactions } = await openBooks(server);
    const { id } = await accountant.post('/invoices', invoice());
    await accountant.post('/transactions', expense({ invoiceId: id }));
    expect(await accountant.get(`/invoices/${id}`)).toMatchObject({ paid: '0.00', payments: [] });
    await accountant.delete(`/invoices/${id}`);
    expect(await transactions()).toMatchObject([{ amount: '10.00', invoiceId: null }]);
  });
});
