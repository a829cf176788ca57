import { openBooks } from '../apps/api/testing/books.js';
import { choice, exportList, printed, save } from './support/books.js';
import { button, expect, field, test } from './support/test.js';

const total = (page) => page.getByRole('group', { name: 'Total of the list' });

/** An element's letters as they stand on the page, from left to right. */
const asDrawn = (locator) =>
  locator.evaluate(({ firstChild: words }) => {
    const range = document.createRange();
    const placed = [...words.data].map((letter, index) => {
      range.setStart(words, index);
      range.setEnd(words, index + 1);
      return { letter, left: range.getBoundingClientRect().left };
    });
    return placed
      .sort((a, b) => a.left - b.left)
      .map(({ letter }) => letter)
      .join('');
  });
const reversed = (word) => [...word].reverse().join('');

test('the PDF has the seller, keeps text as text and in order, and numbers every page', async ({
  open,
  server,
}, testInfo) => {
  const { orgId, owner, sentInvoice } = await openBooks(server);
  const tags = '<b>Bold</b> & "quoted"';
  const long = 'WIDE STEEL SHELVING, WITH ASSEMBLY '.repeat(8);
  const shelves = Array.from({ length: 52 }, (_, n) => `Shelf ${n + 1}`);
  const descriptions = [
    'ورق A4',
    'HP LaserJet طابعة مع حبر',
    tags,
    ...Array(5).fill(long),
    ...shelves,
  ];
  const { id } = await sentInvoice({
    clientName: 'شركة المثال',
    clientEmail: 'client@example.com',
    lines: descriptions.map((description) => ({ description, qty: 1.5, unitPrice: '1250.10' })),
  });
  const page = await open(owner, `/w/${orgId}/settings`);
  await button(page, 'Edit invoice details').click();
  await field(page, 'Address').fill('12 River Street\nبغداد، الكرادة');
  await field(page, 'Business phone').fill('+964 770 000 0000');
  await field(page, 'Payment details').fill('Example Bank 000-111');
  await save(page);
  await page.goto(`/w/${orgId}/invoices/${id}`);

  for (const [language, pageOf, sum] of [
    ['English', (n, of) => `Page ${n} of ${of}`, /112,509\.00 USD/],
    ['العربية', (n, of) => new RegExp(`صفحة .${n}. من .${of}.`), /112,509\.00. دولار/],
  ]) {
    const pages = await printed(page, button(page, 'Share as PDF'), language);
    await page.emulateMedia({ media: 'print' });
    await expect(page.locator('#root')).toBeHidden();
    await expect(pages.getByText(tags)).toBeVisible();
    await expect(pages.getByText('شركة المثال')).toHaveCSS('direction', 'rtl');
    expect(await asDrawn(pages.getByText('ورق A4'))).toBe(`A4 ${reversed('ورق')}`);
    expect(await asDrawn(pages.getByText('HP LaserJet'))).toBe(
      `${reversed('طابعة مع حبر')} HP LaserJet`,
    );
    await expect(pages.first()).toContainText(/12 River Street.*\+964 770 000 0000/);
    await expect(pages.last()).toContainText('Example Bank 000-111');
    await expect(pages.last()).toContainText(sum);
    if (language !== 'English') await expect(page.locator('#printout')).not.toContainText('USD');

    const count = await pages.count();
    expect(count).toBeGreaterThan(1);
    for (let index = 0; index < count; index++) {
      await expect(pages.nth(index)).toContainText('INV-0001');
      await expect(pages.nth(index)).toContainText(pageOf(index + 1, count));
    }
    const path = testInfo.outputPath(`invoice-${language}.pdf`);
    const pdf = await page.pdf({ preferCSSPageSize: true, path });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(count);
    await page.emulateMedia({ media: null });
  }

  await button(page, 'Back').click();
  await expect(page.locator('#printout')).toHaveCount(0);
});

test('a search and a filter narrow the list, its total and its export alike', async ({
  open,
  server,
}) => {
  const { orgId, accountant, expense, category } = await openBooks(server);
  // More than one page, so that the server has to add them up: 60 × 13,100 IQD at 0.00076.
  const diesel = { note: 'ديزل المولدة', amount: '13100', currency: 'IQD', rateToBase: '0.00076' };
  for (let count = 0; count < 60; count++) await accountant.post('/transactions', expense(diesel));
  const sale = {
    type: 'income',
    categoryId: category('Sales').id,
    note: 'ديزل فائض',
    amount: '25',
  };
  await accountant.post('/transactions', expense({ ...sale, date: '2027-02-01' }));
  await accountant.post('/transactions', expense({ note: 'Shop' }));

  const page = await open(accountant, `/w/${orgId}/transactions`);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('ديزل');
  await expect(total(page)).toHaveText(
    'Found61Income25.00 USDExpenses786,000 IQD · 597.60 USDNet-572.60 USD',
  );
  await choice(page, 'Income').click();
  await expect(total(page)).toHaveText('Found1Income25.00 USD');
  expect((await exportList(page)).slice(1)).toEqual([
    '2027-02-01,Income,Sales,ديزل فائض,,25.00,USD,1,25.00',
  ]);
});

test('invoices are searched and totalled offline too', async ({ open, server }) => {
  const { orgId, accountant, sentInvoice, pay } = await openBooks(server);
  await pay((await sentInvoice({ clientName: 'Palm Hotel' })).id, '200');
  await sentInvoice({ clientName: 'Palm Hotel' });
  await sentInvoice({ clientName: 'Reed Boat' });
  const page = await open(accountant, `/w/${orgId}/invoices`);
  await expect(button(page, /Reed Boat/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('palm');
  await expect(total(page)).toHaveText('Total1,000.00 USDOwed800.00 USD');
  await expect(button(page, /Reed Boat/)).toHaveCount(0);
});
