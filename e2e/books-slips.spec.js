import { openBooks } from '../apps/api/testing/books.js';
import { choice, logExpense, save, sheet } from './support/books.js';
import { button, expect, field, test, text } from './support/test.js';

test('a rate that is far from any usual one, or from the last, is asked about', async ({
  open,
  server,
}) => {
  const { orgId, accountant, transactions } = await openBooks(server);
  const page = await open(accountant, `/w/${orgId}/transactions`);
  await logExpense(page, { amount: '131,000', rate: '0.076', category: 'Rent' });
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('a dollar worth 13.1579 IQD');
  await button(page, 'Keep editing').click();
  expect(await transactions()).toEqual([]);
  await field(page, 'Exchange rate').fill('1,310');
  await save(page);

  await logExpense(page, { amount: '190,000', rate: '1,900', category: 'Transport' });
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('worth 1,900 IQD. Last time it was 1,310 IQD.');
  await button(page, 'Save anyway').click();
  await expect(button(page, /Transport.*100\.00 USD/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a payment dated before its invoice is asked about', async ({ open, server }) => {
  const { orgId, accountant, sentInvoice, transactions } = await openBooks(server);
  const { id } = await sentInvoice({ issueDate: '2198-01-01' });
  const page = await open(accountant, `/w/${orgId}/invoices/${id}`);
  await button(page, 'Record payment').click();
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('is before the invoice was issued, on 1 Jan 2198.');
  expect(await transactions()).toEqual([]);
});

test('a quantity that reads two ways is refused, and a double tap removes one line', async ({
  open,
  server,
}) => {
  const { orgId, accountant, invoice } = await openBooks(server);
  const lines = ['Rice', 'Oil', 'Tea', 'Salt'].map((description) => ({
    description,
    qty: 1.125,
    unitPrice: '8',
  }));
  const { id } = await accountant.post('/invoices', invoice({ lines }));
  const page = await open(accountant, `/w/${orgId}/invoices/${id}`);
  await button(page, 'Edit').click();
  await button(page, 'Remove line 1').dblclick({ delay: 60 });
  await field(page, 'Quantity').first().fill('1.500');
  await button(page, 'Save').click();
  await expect(text(page, 'This could be read two ways.')).toHaveCount(1);
  await field(page, 'Quantity').first().fill('1500');
  await save(page);
  expect((await accountant.get(`/invoices/${id}`)).lines).toMatchObject([
    { description: 'Oil', qty: 1500 },
    { description: 'Tea', qty: 1.125 },
    { description: 'Salt', qty: 1.125 },
  ]);
});

test('a double tap on Archive archives one category', async ({ open, server }) => {
  const { orgId, accountant } = await openBooks(server);
  const page = await open(accountant, `/w/${orgId}/categories`);
  await button(page, 'Archive Rent').dblclick({ delay: 100 });
  await expect(text(page, 'Waiting to sync')).toHaveCount(0);
  await expect(button(page, /^Restore/)).toHaveAccessibleName('Restore Rent');
});

test('starting categories follow the reader’s language until they are renamed', async ({
  open,
  server,
}) => {
  const { orgId, accountant, category, expense } = await openBooks(server);
  await accountant.patch(`/categories/${category('Supplies').id}`, { name: 'Boxes' });
  await accountant.post('/transactions', expense());
  const page = await open(accountant, `/w/${orgId}/settings`);
  await choice(page, 'العربية').click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await page.goto(`/w/${orgId}/categories`);
  await expect(text(page, 'Boxes')).toBeVisible();

  // Saving the translated name is no renaming.
  await button(page, /إعادة تسمية.*الإيجار/).click();
  await button(page, 'حفظ').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, /أرشفة.*الإيجار/).click();
  await expect
    .poll(() => accountant.list(`/categories?orgId=${orgId}`))
    .toContainEqual(expect.objectContaining({ name: 'Rent', starter: 'rent', archived: true }));
});
