import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

/** February is processed: 900 USD for one person, and 600,000 + 700,000 IQD for two others. */
async function processedFebruary() {
  const company = await wagesCompany(server, ['accountant']);
  const { orgId, hr, accountant } = company;
  for (const baseSalary of ['600000', '700000']) {
    await company.add({ baseSalary, salaryCurrency: 'IQD' });
  }
  const run = await company.pay('02');
  const list = (path) => accountant.list(`${path}?orgId=${orgId}`);
  return {
    ...company,
    list,
    send: () => hr.post(`/payroll/${run.id}/send-to-books`),
    book: ({ id, currency, categoryId }, fields, who = accountant) =>
      who.send('POST', `/wages/${id}/book`, {
        date: '2027-02-28',
        rateToBase: currency === 'IQD' ? '0.00076' : undefined,
        categoryId,
        ...fields,
      }),
  };
}

test('the books get one total for each currency, once HR sends them', async () => {
  const { list, send, book, accountant, orgId } = await processedFebruary();
  expect(await list('/wages')).toEqual([]);
  await send();
  const totals = await list('/wages');
  const { id: categoryId } = (await list('/categories')).find(({ name }) => name === 'Salaries');
  const common = { id: expect.any(String), month: '2027-02', categoryId };
  expect(totals).toEqual([
    { ...common, currency: 'IQD', amount: '1300000' },
    { ...common, currency: 'USD', amount: '900.00' },
  ]);

  for (const total of totals) await book(total);
  expect(await list('/wages')).toEqual([]);
  // 1,300,000 × 0.00076 = 988, and 900 more.
  expect(await accountant.list(`/cash-flow?orgId=${orgId}&from=2027-02&to=2027-02`)).toMatchObject([
    { expense: '1888.00' },
  ]);
});

test('two people booking at once, and a third booking later, make one expense', async () => {
  const { list, send, book, owner } = await processedFebruary();
  await send();
  const [dinars] = await list('/wages');
  const replies = await Promise.all([book(dinars), book(dinars, { rateToBase: '0.0007' }, owner)]);
  replies.push(await book(dinars, { rateToBase: '0.0008' }));
  const expenses = await list('/transactions');
  expect(expenses).toHaveLength(1);
  for (const { body } of replies) expect(body).toEqual(expenses[0]);
});

test('an edited expense stays booked and sets the category, and a deleted one is offered again', async () => {
  const { list, send, book, accountant, orgId } = await processedFebruary();
  await send();
  const [dinars] = await list('/wages');
  const { id } = (await book(dinars)).body;
  const crew = await accountant.post('/categories', { orgId, name: 'Crew', kind: 'expense' });
  await accountant.patch(`/transactions/${id}`, { categoryId: crew.id });
  expect(await list('/wages')).toMatchObject([{ currency: 'USD', categoryId: crew.id }]);
  await accountant.send('DELETE', `/transactions/${id}`);
  expect(await list('/wages')).toMatchObject([{ currency: 'IQD' }, { currency: 'USD' }]);
});

test('dinars need a rate, and no booking sets its own amount', async () => {
  const { list, send, book } = await processedFebruary();
  await send();
  const [dinars] = await list('/wages');
  expect((await book(dinars, { rateToBase: undefined })).body.code).toBe('rate_needed');
  await book(dinars, { amount: '1' });
  expect(await list('/transactions')).not.toContainEqual(expect.objectContaining({ amount: '1' }));
});
