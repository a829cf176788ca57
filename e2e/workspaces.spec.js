import { randomUUID } from 'node:crypto';
import { button, expect, field, signInOnScreen, test, text } from './support/test.js';

test('a newcomer signs up, creates an organization, and stays signed in', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInOnScreen(page, server, `${randomUUID()}@example.com`);
  await button(page, 'Create organization').click();
  await button(page, 'Create').click();
  await expect(text(page, 'This is required.')).toHaveCount(2);
  await field(page, 'Organization name').fill('Example Trading');
  await field(page, 'Your name').fill('Test owner');
  await button(page, 'Create').click();

  await expect(page.getByRole('link', { name: /^Payroll/ })).toBeVisible();
  await page.goto('/');
  await expect(text(page, 'Hello, Test')).toBeVisible();
  await expect(text(page, /^Live$/)).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');
});

test("an invite's link leads through sign-in to Accept, and to the role's tiles", async ({
  page,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const email = `${randomUUID()}@example.com`;
  const invite = await owner.post('/invites', { orgId, email, name: 'New hire', role: 'employee' });

  await page.goto(`/invite/${invite.id}`);
  await signInOnScreen(page, server, email);
  await button(page, 'Accept').click();
  await expect(page.getByRole('link', { name: /^My Tasks/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Directory/ })).toHaveCount(0);
});

test("another organization's address is refused, and signing out erases the cache", async ({
  open,
  server,
}) => {
  const [own, other] = [await server.company([]), await server.company([])];
  const page = await open(own.owner, `/w/${other.orgId}`);
  await expect(text(page, "You don't have access")).toBeVisible();

  await button(page, /Switch workspace/).click();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Example Trading');
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect.poll(stored).not.toContain('Example Trading');
});
