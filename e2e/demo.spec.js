import { test } from './support/demo.js';
import { button, expect, text } from './support/test.js';

test('the demo signs a role in with one tap, and its switch takes the app offline', async ({
  page,
  demo,
}) => {
  await page.goto(`${demo.pageUrl}/demo`);
  await expect(text(page, 'are invented')).toBeVisible();
  const opening = page.waitForEvent('popup');
  await button(page, /^Accountant/).click();
  const app = await opening;
  await expect(app.getByRole('link', { name: /^Invoices/ })).toBeVisible();

  const banner = text(app, 'Offline – changes will sync');
  await page.getByLabel('Offline').check();
  await expect(banner).toBeVisible();
  await page.getByLabel('Offline').uncheck();
  await expect(banner).toHaveCount(0, { timeout: 45_000 });

  await app.goto(`${demo.pageUrl}/demo/?as=employee&page=my-tasks`);
  await expect(text(app, 'Prepare samples for the food fair')).toBeVisible();
});
