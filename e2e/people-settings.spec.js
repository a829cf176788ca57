import { button, confirm, expect, field, test, text } from './support/test.js';

test("the owner changes the organization's settings, and a refusal keeps the form", async ({
  open,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const salary = { baseSalary: '900000', salaryCurrency: 'IQD' };
  await owner.patch(`/employees/${owner.employeeId}`, salary);
  const page = await open(owner, `/w/${orgId}/settings`);
  await button(page, 'Edit organization').click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await field(page, 'Invoice prefix').fill('ET-');
  await field(page, 'Local currency').fill('jod');
  await button(page, 'Save').click();
  await expect(text(page, 'Records in IQD exist')).toBeVisible();

  await field(page, 'Local currency').fill('IQD');
  await button(page, 'Save').click();
  await expect(text(page, 'ET-')).toBeVisible();
  await expect.poll(() => owner.get(`/organizations/${orgId}`)).toMatchObject({ weekend: [5] });

  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
});

test('a role change and a removal reach the open screen of their person', async ({
  open,
  server,
}) => {
  const { orgId, admin, employee } = await server.company(['admin', 'employee']);
  const theirs = await open(employee, `/w/${orgId}`);
  const page = await open(admin, `/w/${orgId}/settings`);
  await button(page, /Members and roles/).click();
  await button(page, /Test employee/).click();
  await expect(button(page, 'Transfer ownership')).toHaveCount(0);
  await button(page, 'Change role').click();
  await button(page, 'Role: Employee').click();
  await expect(text(page, /^Everything except/)).toHaveCount(0);
  await text(page, 'Accountant').click();
  await button(page, 'Save').click();
  await expect(theirs.getByRole('link', { name: /^Invoices/ })).toBeVisible();
  await button(theirs, 'Notifications, 1 unread').click();
  await expect(text(theirs, /changed your role to .?Accountant/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, 'Remove member')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Remove member').click();
  await confirm(page, 'Remove member');
  await expect(text(page, 'Former member')).toBeVisible();
  await expect(text(theirs, "You don't have access")).toBeVisible();
});

test('an owner deletes their account after handing the organization over', async ({
  open,
  server,
}) => {
  const { orgId, owner, manager } = await server.company(['manager']);
  const page = await open(owner, `/w/${orgId}/settings`);
  await button(page, 'Delete account').click();
  await expect(text(page, 'You own Example Trading')).toBeVisible();
  await expect(button(page.getByRole('dialog'), 'Delete account')).toBeDisabled();

  await page.goto(`/w/${orgId}/directory/${manager.employeeId}`);
  await button(page, 'Transfer ownership').click();
  await confirm(page, 'Transfer ownership');
  await expect(button(page, 'Remove member')).toHaveCount(0);

  await page.goto(`/w/${orgId}/settings`);
  await button(page, 'Delete account').click();
  await expect(text(page, /Organizations keep your name/)).toBeVisible();
  await confirm(page, 'Delete account');
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await manager.get(`/employees/${owner.employeeId}`)).toMatchObject({ email: '' });
});

test('a sole owner deletes the organization by typing its name', async ({ open, server }) => {
  const { orgId, owner } = await server.company([]);
  const page = await open(owner, `/w/${orgId}/settings`);
  await button(page, 'Delete organization').click();
  await expect(button(page.getByRole('dialog'), 'Delete organization')).toBeDisabled();
  await field(page, 'Type its name to confirm').fill('example trading');
  await confirm(page, 'Delete organization');
  await expect(button(page, 'Create organization')).toBeVisible();
  expect(await owner.list('/workspaces')).toHaveLength(1);
});

test('signing a device out from another ends its session at once', async ({ open, server }) => {
  const person = await server.signIn();
  const lost = await open(person, '/choose');
  await expect(button(lost, /Personal/)).toBeVisible();
  const page = await open(person, `/w/${person.user.id}/settings`);
  await expect(text(page, 'This device')).toBeVisible();

  // Newest first, and the oldest session is the test's own.
  await button(page, 'Sign out Unnamed device?').first().click();
  await confirm(page, 'Sign out device');
  await expect(field(lost, 'E-mail')).toBeVisible();
});
