import { randomUUID } from 'node:crypto';
import { makeWorkbook } from '../apps/api/testing/workbook.js';
import { chooseInMenu, importList } from './support/people.js';
import { button, confirm, expect, field, goTo, test, text } from './support/test.js';

const newAddress = () => `${randomUUID()}@example.com`;
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('someone is added with a name alone, and invited later by a shared link', async ({
  open,
  server,
}) => {
  const { orgId, hr } = await server.company(['hr']);
  const nadia = await server.signIn();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(hr, `/w/${orgId}/directory`, { permissions });
  await button(page, 'Add person').click();
  await field(page, 'Name').fill('Nadia Sample');
  await field(page, 'Monthly salary').fill('٦٠٠٬٠٠٠');
  await confirm(page, 'Add');
  await button(page, /Nadia Sample.*No account/).click();
  await expect(text(page, '600,000 IQD').first()).toBeVisible();

  await button(page, 'Invite to the app').click();
  await field(page, 'E-mail').fill('mistyped@example.com');
  await confirm(page, 'Send invite');
  await button(page, 'Correct invite').click();
  await field(page, 'E-mail').fill(nadia.email);
  await confirm(page, 'Send invite');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Share invite link').click();
  await expect(text(page, /^Link copied/)).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());

  const hers = await open(nadia, message.split('\n').at(-1));
  await button(hers, 'Accept').click();
  await expect(button(page, 'Share invite link')).toHaveCount(0);
  await goTo(hers, 'Profile');
  await button(hers, 'Leave organization').click();
  await confirm(hers, 'Leave organization');
  await expect(button(hers, 'Create organization')).toBeVisible();

  await button(page, 'Invite again').click();
  await confirm(page, 'Send invite');
  await button(hers, 'Decline').click();
  await confirm(hers, 'Decline');
  await expect(button(hers, 'Accept')).toHaveCount(0);
  await expect(text(page, 'Former member')).toBeVisible();
  expect(await hr.list(`/employees?orgId=${orgId}`)).toHaveLength(3);
});

test("a leaver's address under another name asks who it is", async ({ open, server }) => {
  const { orgId, owner, employee } = await server.company(['employee']);
  await owner.delete(`/memberships/${employee.membershipId}`);
  const page = await open(owner, `/w/${orgId}/directory`);
  await chooseInMenu(page, 'Invite by e-mail');
  await field(page, 'E-mail').fill(employee.email);
  await field(page, 'Name').fill('New hire');
  await confirm(page, 'Send invite');
  await radio(page, 'Someone new').click();
  await expect(async () => {
    await confirm(page, 'Send invite');
    await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 2000 });
  }).toPass();
  await expect(button(page, /New hire.*Invited/)).toBeVisible();
  await expect(button(page, /Test employee.*Former member/)).toBeVisible();
});

test('a workbook is previewed, settled, imported, and its people invited', async ({
  open,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const page = await open(owner, `/w/${orgId}/directory`);
  await button(page, 'Import your staff from Excel').click();
  const buffer = makeWorkbook({
    Staff: [
      ['Our people'],
      ['Name', 'E-mail', 'Station', 'Start date', 'Salary'],
      ['Nadia Sample', newAddress(), 'Baker', '03/04/2022', 700000],
      ['حسن تجريبي', '', 'Waiter', '05/06/2023', 550000],
      ['Omar Sample', 'omar at home', 'Driver', '', ''],
    ],
  });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'staff.xlsx', mimeType: 'application/zip', buffer });

  await expect(text(page, 'Row 5, E-mail: “omar at home”')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await radio(page, 'The day').click();
  await radio(page, 'IQD').click();
  await button(page, 'Leave out row 5').click();
  await button(page, /^Station/).click();
  await text(page.getByRole('dialog'), 'Job title').click();
  await expect(button(page, /^Station.*Job title/)).toBeVisible();
  await button(page, 'Import').click();

  await button(page, 'Invite everyone with an address').click();
  await confirm(page, 'Send invites');
  await expect(text(page, 'Sent: 1 of 1')).toBeVisible();
  const staff = await owner.list(`/employees?orgId=${orgId}`);
  expect(staff).toHaveLength(3);
  expect(staff.find(({ name }) => name === 'Nadia Sample')).toMatchObject({
    status: 'invited',
    jobTitle: 'Baker',
    hireDate: '2022-04-03',
    baseSalary: '700000',
  });
});

test('pasted rows fill a directory that is dense on a phone and a table on a desktop', async ({
  open,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const page = await open(owner, `/w/${orgId}/directory`);
  const rows = Array.from({ length: 12 }, (_, at) => `Person ${at + 10}\tطبّاخ`);
  await importList(page, ['الاسم\tالوظيفة', ...rows].join('\n'));
  await button(page, 'Open the directory').click();
  await expect(button(page, /Person 16.*طبّاخ/)).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 1366, height: 800 });
  await page.getByRole('row', { name: /Person 11/ }).click();
  await button(page, 'Added by mistake').click();
  await confirm(page, 'Added by mistake');
  await expect(page.getByRole('row', { name: /Person 11/ })).toHaveCount(0);
  await expect(page.getByRole('columnheader', { name: 'Monthly salary' })).toBeVisible();
});
