import { openBooks } from '../apps/api/testing/books.js';
import { choice, logExpense, save, sheet } from './support/books.js';
import { button, expect, field, goTo, test, text } from './support/test.js';

async function confirm(page, opener, action = opener) {
  await button(page, opener).click();
  await button(sheet(page), action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function writeInvoice(page) {
  await button(page, 'Add').click();
  await field(page, 'Client name').fill('Example Client');
  await choice(page, 'USD').click();
  await field(page, 'Description').fill('Shelving');
  await field(page, 'Quantity').fill('2');
  await field(page, 'Unit price').fill('250');
  await expect(text(sheet(page), '500.00 USD')).toBeVisible();
  await save(page);
}

async function pay(page, amount) {
  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill(amount);
  await save(page);
}

test('check 9: 130,000 IQD at 0.00076 shows as 98.80 USD and reaches Cash Flow', async ({
  open,
  server,
}) => {
  const { orgId, accountant } = await openBooks(server);
  const page = await open(accountant, `/w/${orgId}/transactions`);
  await logExpense(page, { amount: '130,000', rate: '0.00076', category: 'Utilities' });
  await expect(text(sheet(page), '98.80 USD')).toBeVisible();
  await save(page);
  await expect(button(page, /Utilities.*130,000 IQD.*98\.80 USD/)).toBeVisible();

  await goTo(page, 'Cash Flow');
  await expect(page.getByRole('radio', { checked: true, name: /expenses/ })).toHaveAccessibleName(
    /income 0\.00 USD, expenses 98\.80 USD, net -98\.80 USD/,
  );
  await expect(page.getByRole('progressbar', { name: 'Utilities' })).toBeVisible();
});

test('check 10: paying 200 of 500 makes an invoice partially paid and books the income', async ({
  open,
  server,
}) => {
  const { orgId, accountant, transactions } = await openBooks(server);
  const page = await open(accountant, `/w/${orgId}/invoices`);
  await writeInvoice(page);
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await confirm(page, 'Mark sent');
  await pay(page, '200');
  await expect(text(page, 'Partially paid')).toBeVisible();
  await expect(text(page, '300.00 USD')).toBeVisible();

  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('350');
  await button(page, 'Save').click();
  await expect(text(page, 'Only 300.00 USD is left to pay.')).toBeVisible();
  await confirm(page, 'Close', 'Discard');

  await goTo(page, 'Transactions');
  await expect(button(page, /INV-0001.*Invoice payments.*200\.00 USD.*Income/)).toBeVisible();
  expect(await transactions()).toMatchObject([{ type: 'income', amount: '200.00' }]);
});

test('the last rate is offered as it was typed, and a transaction is edited, filtered and deleted', async ({
  open,
  server,
}) => {
  const { orgId, accountant, transactions } = await openBooks(server);
  const page = await open(accountant, `/w/${orgId}/transactions`);
  await logExpense(page, { amount: '131.000', rate: '١٣١٠', category: 'Rent' });
  await button(page, 'Save').click();
  await expect(text(page, 'This could be read two ways.')).toBeVisible();
  await field(page, 'Amount').fill('١٣١٬٠٠٠');
  await save(page);

  await logExpense(page, { amount: '45,50', category: 'Transport' });
  await expect(field(page, 'Exchange rate')).toHaveValue('1,310');
  await choice(page, 'USD').click();
  await save(page);
  await expect(button(page, /Transport.*45\.50 USD/)).toBeVisible();

  await button(page, 'Filters').click();
  await button(page, 'Currency: Choose').click();
  await choice(page, 'IQD').click();
  await button(page, 'Show transactions').click();
  await expect(button(page, /Transport/)).toHaveCount(0);
  await button(page, /Rent.*100\.00 USD/).click();
  await field(page, 'Amount').fill('262000');
  await save(page);
  await button(page, /Rent.*200\.00 USD/).click();
  await confirm(page, 'Delete transaction', 'Delete');
  await expect(text(page, 'Nothing matches.')).toBeVisible();
  expect(await transactions()).toMatchObject([{ amount: '45.50', rateToBase: '1' }]);
});

test('another local currency asks which way round its rate is', async ({ open, server }) => {
  const { orgId, accountant, transactions } = await openBooks(server, [], { localCurrency: 'EUR' });
  const page = await open(accountant, `/w/${orgId}/transactions`);
  await logExpense(page, { amount: '100', rate: '0.8', category: 'Rent' });
  await expect(text(sheet(page), '125.00 USD')).toBeVisible();
  await choice(page, 'Dollars per EUR').click();
  await save(page);
  expect(await transactions()).toMatchObject([{ rateToBase: '0.8', amountBase: '80.00' }]);
});

test('two people changing one transaction see both amounts, and one chooses', async ({
  open,
  server,
}) => {
  const { orgId, owner, accountant, expense, cashFlow } = await openBooks(server);
  const { id } = await accountant.post('/transactions', expense());
  const page = await open(accountant, `/w/${orgId}/transactions`);
  await button(page, /Rent/).click();
  await field(page, 'Amount').fill('12');
  await owner.patch(`/transactions/${id}`, { amount: '15' });
  await button(page, 'Save').click();

  await expect(sheet(page)).toContainText(
    /Your version\s*Amount\s*12\.00.*Their version\s*Amount\s*15\.00/,
  );
  await button(page, 'Keep mine').click();
  await expect.poll(() => cashFlow('2027-03')).toMatchObject([{ expense: '12.00' }]);
});

test('a category is added, renamed, and no longer offered once archived', async ({
  open,
  server,
}) => {
  const { orgId, accountant } = await openBooks(server);
  const page = await open(accountant, `/w/${orgId}/categories`);
  await expect(button(page, 'Archive Rent')).toBeVisible();
  await button(page, 'Add').click();
  await field(page, 'Name').fill(' rent');
  await button(page, 'Save').click();
  await expect(text(page, 'A category already has this name.')).toBeVisible();
  await field(page, 'Name').fill('Fuel');
  await save(page);
  await button(page, 'Rename Fuel').click();
  await field(page, 'Name').fill('Generator fuel');
  await save(page);
  await button(page, 'Archive Rent').click();
  await expect(button(page, 'Restore Rent')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'New transaction').click();
  await button(page, 'Category: Choose').click();
  await expect(choice(page, 'Generator fuel')).toBeVisible();
  await expect(choice(page, 'Rent')).toHaveCount(0);
});

test('an invoice written, sent and paid offline reaches the server once', async ({
  open,
  server,
}) => {
  const { orgId, accountant, sentInvoice, transactions } = await openBooks(server);
  const { id } = await sentInvoice({ clientName: 'Earlier Client' });
  const page = await open(accountant, `/w/${orgId}/invoices/${id}`);
  await button(page, 'Back').click();
  await expect(button(page, /Earlier Client/)).toBeVisible();

  await page.context().setOffline(true);
  await writeInvoice(page);
  await expect(button(page, 'Share as PDF')).toBeDisabled();
  await confirm(page, 'Mark sent');
  await pay(page, '50');
  await pay(page, '200');
  await confirm(page, 'Remove the payment of 50.00 USD', 'Remove');
  await expect(text(page, '300.00 USD')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();
  await expect(text(page, 'Waiting to sync')).toHaveCount(0);
  await expect(text(page, '300.00 USD')).toBeVisible();
  expect(await transactions()).toMatchObject([{ amount: '200.00', invoiceNumber: 'INV-0002' }]);
});

test('a draft is edited and deleted, and a sent invoice voided', async ({ open, server }) => {
  const { orgId, accountant, invoice, sentInvoice } = await openBooks(server);
  await accountant.post('/invoices', invoice());
  await sentInvoice();
  const page = await open(accountant, `/w/${orgId}/invoices`);
  await button(page, /INV-0001/).click();
  await button(page, 'Edit').click();
  await button(page, 'Add line').click();
  const line = page.getByRole('group', { name: 'Line 2' });
  await field(line, 'Description').fill('Delivery');
  await field(line, 'Unit price').fill('10.10');
  await save(page);
  await expect(text(page, '510.10 USD')).toHaveCount(2);
  await confirm(page, 'Delete draft');

  await button(page, /INV-0002/).click();
  await confirm(page, 'Void invoice');
  await expect(button(page, 'Record payment')).toHaveCount(0);
  expect(await accountant.list(`/invoices?orgId=${orgId}`)).toMatchObject([{ status: 'void' }]);
});

test('HR is refused every page of the books', async ({ open, server }) => {
  const { orgId, hr } = await server.company(['hr']);
  const page = await open(hr, `/w/${orgId}`);
  for (const name of ['transactions', 'categories', 'invoices', 'cash-flow']) {
    await page.goto(`/w/${orgId}/${name}`);
    await expect(text(page, "You don't have access")).toBeVisible();
  }
});
