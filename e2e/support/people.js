import { button, expect, field, text } from './test.js';

export async function chooseInMenu(page, item) {
  await button(page, 'More ways to add people').click();
  await page.getByRole('menuitem', { name: item }).click();
}

/** From the Directory: pastes a list that raises no question, and imports it. */
export async function importList(page, rows) {
  await chooseInMenu(page, 'Import a list');
  await field(page, 'Or paste rows').fill(rows);
  await button(page, 'Preview').click();
  await button(page, 'Import').click();
  await expect(text(page, /^People added/)).toBeVisible();
}
