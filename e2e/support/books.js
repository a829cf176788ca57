import { readFile } from 'node:fs/promises';
import { button, expect, field } from './test.js';

export const sheet = (page) => page.getByRole('dialog').last();
export const choice = (scope, name) => scope.getByRole('radio', { name, exact: true });

export async function logExpense(page, { amount, rate, category }) {
  await button(page, 'Add').click();
  await field(page, 'Amount').fill(amount);
  if (rate) await field(page, 'Exchange rate').fill(rate);
  await button(page, 'Category: Choose').click();
  await choice(page, category).click();
}

export async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The lines of the CSV file that `start` downloads. */
export async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return (await readFile(await download.path(), 'utf8')).slice(1).trimEnd().split('\r\n');
}

export const exportList = (page) =>
  downloaded(page, async () => {
    await button(page, 'More').click();
    await page.getByRole('menuitem', { name: 'Export CSV' }).click();
  });

/** Shares a PDF in a language, and gives the pages that the browser was asked to print. */
export async function printed(page, opener, language) {
  // Chromium cannot make a PDF while its own print dialog is under way.
  await page.evaluate(() => {
    window.wasPrinted = false;
    window.print = () => (window.wasPrinted = true);
  });
  await opener.click();
  await button(sheet(page), language).click();
  await page.waitForFunction(() => window.wasPrinted);
  return page.locator('#printout article');
}
