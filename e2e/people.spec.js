import { chooseInMenu } from './support/people.js';
import { button, confirm, expect, field, goTo, test, text } from './support/test.js';

const tile = (page, name) => page.getByRole('link', { name: new RegExp(`^${name}`) });

test('check 4: an employee is refused the Directory by tile and by address, and sees no salary', async ({
  open,
  server,
}) => {
  const { orgId, owner, employee } = await server.company(['employee']);
  for (const { employeeId } of [owner, employee]) {
    await owner.patch(`/employees/${employeeId}`, { baseSalary: '876.54' });
  }
  const page = await open(employee, `/w/${orgId}`);
  const replies = [];
  page.on('response', (reply) => {
    if (reply.request().resourceType() === 'xhr') replies.push(reply.text().catch(() => ''));
  });
  await expect(tile(page, 'My Tasks')).toBeVisible();
  await expect(tile(page, 'Directory')).toHaveCount(0);

  for (const path of ['', `/${owner.employeeId}`, `/${employee.employeeId}`]) {
    await page.goto(`/w/${orgId}/directory${path}`);
    await expect(text(page, "You don't have access")).toBeVisible();
  }
  await goTo(page, 'Profile');
  await expect(text(page, 'Vacation days left')).toBeVisible();
  await expect(page.getByText(/salary/i)).toHaveCount(0);
  const received = (await Promise.all(replies)).join();
  expect(received).toContain('leaveBalances');
  expect(received).not.toMatch(/salary|876\.54/i);
});

test('a demotion closes an open salary and erases it from the device', async ({ open, server }) => {
  const { orgId, owner, hr } = await server.company(['hr']);
  await owner.patch(`/employees/${owner.employeeId}`, { baseSalary: '876.54' });
  const page = await open(hr, `/w/${orgId}`);
  await tile(page, 'Directory').click();
  await button(page, /Test owner/).click();
  await expect(text(page, '876.54').first()).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('876.54');

  await owner.patch(`/memberships/${hr.membershipId}`, { role: 'manager' });
  await expect(text(page, "You don't have access")).toBeVisible();
  await expect.poll(stored).not.toContain('876.54');
});

test('HR invites someone, sends the invite again and withdraws it', async ({ open, server }) => {
  const { orgId, owner, hr } = await server.company(['hr']);
  const invited = await server.signIn();
  const page = await open(hr, `/w/${orgId}/directory`);
  await chooseInMenu(page, 'Invite by e-mail');
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Name').fill('أحمد المثال');
  await button(page, 'Send invite').click();
  await expect(text(page, 'That person is already a member.')).toBeVisible();
  await field(page, 'E-mail').fill(invited.email.toUpperCase());
  await button(page, 'Send invite').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByLabel('Search people').fill('احمد');
  await expect(button(page, /Test owner/)).toHaveCount(0);
  await button(page, /أحمد المثال/).click();
  await button(page, 'Resend invite').click();
  await expect.poll(() => invited.list('/invites')).toMatchObject([{ version: 2 }]);
  await button(page, 'Withdraw invite').click();
  await confirm(page, 'Withdraw invite');
  await expect.poll(() => invited.list('/invites')).toEqual([]);
  await expect(text(page, 'Nothing matches.')).toBeVisible();
});

test("HR sets a colleague's job and balances offline, but never their own", async ({
  open,
  server,
}) => {
  const { orgId, owner, hr, employee } = await server.company(['hr', 'employee']);
  const page = await open(hr, `/w/${orgId}/directory/${employee.employeeId}`);
  await button(page, 'Edit').click();
  await page.context().setOffline(true);
  await field(page, 'Job title').fill('Night driver');
  await field(page, 'Vacation days left').fill('1.5');
  await button(page, 'Save').click();
  await expect(text(page, 'Check the marked fields.')).toBeVisible();
  await field(page, 'Vacation days left').fill('١٢');
  await button(page, 'Save').click();
  await expect(text(page, 'Waiting to sync')).toBeVisible();
  await expect(text(page, 'Night driver')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'Waiting to sync')).toHaveCount(0);
  expect(await owner.get(`/employees/${employee.employeeId}`)).toMatchObject({
    jobTitle: 'Night driver',
    leaveBalances: { vacation: 12, sick: 0 },
  });

  await button(page, /^Attendance/).click();
  await expect(page.getByRole('heading', { name: 'Test employee' })).toBeVisible();

  await page.goto(`/w/${orgId}/directory/${hr.employeeId}`);
  await button(page, 'Edit').click();
  await expect(text(page, /^Someone else must change/)).toBeVisible();
  await expect(field(page, 'Vacation days left')).toHaveCount(0);
});

test("a new photo shows up in the owner's open Directory, under the name on record", async ({
  open,
  server,
}) => {
  const { orgId, owner, employee } = await server.company(['employee']);
  const directory = await open(owner, `/w/${orgId}/directory`);
  const page = await open(employee, `/w/${orgId}/profile`);
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Renamed employee');
  await field(page, 'Phone').fill('٠٧٧٠ ٠٠٠ ٠٠٠٠');
  await button(page, 'Save').click();
  await expect(text(page, '07700000000')).toBeVisible();

  async function choose(file) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo').click();
    await (await chooser).setFiles(file);
  }
  await choose({ name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('only text') });
  await expect(text(page, /could not be read as a picture/)).toBeVisible();
  await choose('apps/mobile/assets/icon.png');

  const photo = button(directory, /Test employee/).locator('img[src^="data:image/jpeg"]');
  await expect(photo).toHaveCount(1);
  await button(page, 'Remove photo').click();
  await expect(photo).toHaveCount(0);
});
