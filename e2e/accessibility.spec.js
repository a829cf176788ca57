import { test } from './support/demo.js';
import { accessFaults, overflowingText, scaleText } from './support/faults.js';
import { button, expect, field, text } from './support/test.js';
import { enterDemo, moveTo, tour } from './support/tour.js';

test.use({ contextOptions: { reducedMotion: 'reduce' }, serviceWorkers: 'block' });

test('axe finds no serious fault on any screen or main sheet, in either theme', async ({
  page,
  demo,
}) => {
  test.slow();
  const faults = [];
  await tour(page, demo, async (name) => {
    // The themes differ in colour alone.
    for (const [colorScheme, rules] of [['dark'], ['light', ['color-contrast']]]) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      const found = await accessFaults(page, rules);
      faults.push(...found.map((fault) => `${name} (${colorScheme}): ${fault}`));
    }
  });
  expect(faults).toEqual([]);
});

for (const scale of [1, 2]) {
  test(`no text overflows at 320 wide and ${100 * scale}% of its size`, async ({ page, demo }) => {
    test.slow();
    const faults = [];
    await page.setViewportSize({ width: 320, height: 640 });
    await scaleText(page, scale);
    await tour(page, demo, async (name) => {
      faults.push(...(await overflowingText(page)).map((words) => `${name}: ${words}`));
    });
    expect(faults).toEqual([]);
  });
}

/** Presses Tab until a control has the focus, and then a key on it. */
async function reach(page, control, key) {
  await control.waitFor();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 60 && !(await hasFocus()); presses += 1)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(key);
}

test('links, menus, choices and sheets work by keyboard alone', async ({ page, demo }) => {
  await enterDemo(page, demo, 'owner');
  await reach(page, page.getByRole('link', { name: /Projects/ }), 'Enter');

  const opener = button(page, 'New project');
  const sheet = page.getByRole('dialog');
  await reach(page, opener, 'Enter');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  for (let presses = 0; presses < 8; presses += 1) await page.keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(opener).toBeFocused();

  await reach(page, button(page, 'Menu'), 'Space');
  await reach(page, page.getByRole('menuitem', { name: 'Settings' }), 'Space');
  for (const [name, key] of [
    ['Dark', 'Space'],
    ['Light', 'Enter'],
  ]) {
    await reach(page, page.getByRole('radio', { name }), key);
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }

  await reach(page, button(page, 'Edit organization'), 'Enter');
  await expect(field(sheet, 'Organization name')).toBeVisible();
  const monday = page.getByRole('checkbox', { name: 'Mon' });
  await reach(page, monday, 'Space');
  await expect(monday).toBeChecked();
});

test('a wide list is a table that sorts and opens by keyboard', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await enterDemo(page, demo, 'owner');
  await moveTo(page, `/w/${demo.orgId}/settings/members`);
  const table = page.getByRole('table');
  await reach(page, button(table, 'Role'), 'Enter');
  await expect(table.getByRole('columnheader', { name: 'Role' })).toHaveAttribute(
    'aria-sort',
    'ascending',
  );
  expect(await accessFaults(page)).toEqual([]);

  const first = table.getByRole('row').nth(1);
  await expect(first).toContainText('Accountant');
  const name = await first.getByRole('cell').first().innerText();
  await reach(page, first, 'Enter');
  await expect(page).toHaveURL(/\/directory\/.+/);
  await expect(text(page, name).first()).toBeVisible();
});

test('a double click leaves a sheet open, and every way out asks about typed text', async ({
  page,
  demo,
}) => {
  await enterDemo(page, demo, 'owner');
  await moveTo(page, `/w/${demo.orgId}/projects`);
  await button(page, 'New project').dblclick({ delay: 50 });
  await field(page, 'Name').fill('Terrace');
  for (const leave of [
    () => page.mouse.click(10, 10),
    () => button(page, 'Close').click(),
    () => page.keyboard.press('Escape'),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Terrace');
  }
});

test('Arabic, chosen in Settings, mirrors the app and keeps a Latin name whole', async ({
  page,
  demo,
}) => {
  await enterDemo(page, demo, 'owner');
  await moveTo(page, `/w/${demo.orgId}/settings`);
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  expect((await button(page, 'القائمة').boundingBox()).x).toBeGreaterThan(300);

  await page.goto(`${demo.pageUrl}/w/${demo.orgId}`);
  const greeting = page.getByRole('heading', { level: 1 });
  await expect(greeting).toHaveText(/مرحباً، \u2068.+\u2069$/);
  await expect(greeting).toHaveCSS('font-family', /Vazirmatn/);
});
