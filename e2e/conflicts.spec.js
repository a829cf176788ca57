import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openBooks } from '../apps/api/testing/books.js';
import { card, editTask, isLive, setOffline, teamTasks } from './support/offline.js';
import { button, confirm, expect, field, signInOnScreen, test, text } from './support/test.js';

const sheet = (page) => page.getByRole('dialog').last();
const side = (page, name) => sheet(page).getByRole('group', { name, exact: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

for (const [kept, title] of [
  ['Keep mine', 'My title'],
  ['Keep theirs', 'Their title'],
]) {
  test(`a conflict comes up by itself with both versions, and "${kept}" settles it`, async ({
    open,
    server,
  }) => {
    const { page, owner, made, onServer } = await teamTasks(server, open, { title: 'Old title' });
    await setOffline(page, true);
    await editTask(page, 'Old title', 'Title', 'My title');
    await owner.patch(`/tasks/${made[0].id}`, {
      version: 1,
      title: 'Their title',
      reminderMinutes: 1440,
      dueAt: '2199-01-01T09:00:00Z',
    });
    await setOffline(page, false);

    await expect(side(page, 'Your version')).toHaveText(/Title\W*My title\W*$/);
    await expect(side(page, 'Their version')).toContainText('Their title');
    await expect(side(page, 'They changed')).toContainText('1 day before');
    await confirm(page, kept);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(card(page, title)).toBeVisible();
    expect(await onServer()).toMatchObject([{ title, reminderMinutes: 1440 }]);
  });
}

test('one tap keeps both for every task whose other fields were changed', async ({
  open,
  server,
}) => {
  const { page, owner, made, onServer } = await teamTasks(
    server,
    open,
    { title: 'One' },
    { title: 'Two' },
  );
  await setOffline(page, true);
  for (const { id, title } of made) {
    await editTask(page, title, 'Notes', 'Mine');
    await owner.patch(`/tasks/${id}`, { version: 1, priority: 'high' });
  }
  await setOffline(page, false);
  await expect(side(page, 'They changed').first()).toContainText('Priority: High');
  await confirm(page, 'Keep both for all 2');
  await expect.poll(onServer).toMatchObject(Array(2).fill({ notes: 'Mine', priority: 'high' }));
});

test('notes on a task that was deleted can be read, copied and made into a new task', async ({
  open,
  server,
}) => {
  const { page, owner, made, onServer } = await teamTasks(server, open, { title: 'Count shelf A' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const notes = Array.from({ length: 6 }, (_, line) => `Line ${line}`).join('\n');
  await setOffline(page, true);
  await editTask(page, 'Count shelf A', 'Notes', notes);
  await owner.delete(`/tasks/${made[0].id}`);
  await setOffline(page, false);

  await text(page, '1 change needs your attention').click();
  await expect(sheet(page)).toContainText('This task was deleted before your change arrived.');
  await expect(sheet(page)).toContainText('Line 5');
  await confirm(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(notes);
  await confirm(page, 'Add as a new task');
  await expect.poll(onServer).toMatchObject([{ title: 'Count shelf A', notes }]);
});

test('a task that was taken away offline says so, and no longer opens', async ({
  open,
  server,
}) => {
  const { orgId, owner, employee } = await server.company(['employee']);
  const { id } = await owner.post('/tasks', {
    workspaceId: orgId,
    title: 'Lock up',
    assigneeId: employee.employeeId,
  });
  const page = await open(employee, `/w/${orgId}/tasks/${id}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await setOffline(page, true);
  await page.getByRole('textbox').fill('The key is under the mat');
  await button(page, /^Send/).click();
  await page.goto(`/w/${orgId}/my-tasks`);
  await expect(text(page, 'Lock up')).toBeVisible();
  await owner.patch(`/tasks/${id}`, { version: 1, assigneeId: owner.employeeId });
  await setOffline(page, false);

  await text(page, '1 change needs your attention').click();
  await expect(sheet(page)).toContainText('no longer yours');
  await confirm(page, 'Add to my personal list');
  await expect
    .poll(() => employee.list(`/tasks?workspaceId=${employee.user.id}`))
    .toMatchObject([{ title: 'Lock up', notes: 'The key is under the mat' }]);

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('forbidden'));
  await setOffline(page, true);
  await page.goto(`/w/${orgId}/tasks/${id}`);
  await expect(text(page, "You don't have access")).toBeVisible();
});

async function booksWith(server, open, count) {
  const books = await openBooks(server);
  const { orgId, owner, accountant } = books;
  const categories = await owner.list(`/categories?orgId=${orgId}`);
  const idOf = (wanted) => categories.find(({ name }) => name === wanted).id;
  const spend = (category, date) =>
    owner.post('/transactions', {
      orgId,
      date,
      type: 'expense',
      amount: '131000',
      currency: 'IQD',
      rateToBase: '0.000763358779',
      categoryId: idOf(category),
    });
  const oldest = await spend('Rent', '2026-01-05');
  for (let made = 1; made < count; made++) await spend('Utilities', '2026-06-05');
  const page = await open(accountant, `/w/${orgId}/transactions`);
  await expect(button(page, /131,000 IQD/).first()).toBeVisible();
  return { ...books, page, idOf, oldest };
}

test('an amount in dinars is kept in dinars when somebody else made it dollars', async ({
  open,
  server,
}) => {
  const { page, owner, oldest } = await booksWith(server, open, 1);
  await setOffline(page, true);
  await button(page, /131,000 IQD/).click();
  await field(page, 'Amount').fill('140,000');
  await button(page, 'Save').click();
  await owner.patch(`/transactions/${oldest.id}`, { amount: '100', currency: 'USD' });
  await setOffline(page, false);

  await expect(side(page, 'Your version')).toContainText(/140,000 IQD.*1,310.* IQD per dollar/);
  await expect(side(page, 'Their version')).toContainText('100.00 USD');
  await confirm(page, 'Keep mine');
  await expect
    .poll(() => owner.get(`/transactions/${oldest.id}`))
    .toMatchObject({ amount: '140000', currency: 'IQD' });
});

test('an expense whose category was archived is opened, mended and sent again', async ({
  open,
  server,
}) => {
  const { page, owner, idOf, oldest } = await booksWith(server, open, 1);
  await setOffline(page, true);
  await button(page, /131,000 IQD/).click();
  await button(page, 'Category: Rent').click();
  await choice(page, 'Utilities').click();
  await button(page, 'Save').click();
  await owner.patch(`/categories/${idOf('Utilities')}`, { archived: true });
  await setOffline(page, false);

  await text(page, '1 change needs your attention').click();
  await confirm(page, 'Open and fix');
  await button(sheet(page), /^Category/).click();
  await choice(page, 'Supplies').click();
  await confirm(page, 'Send again');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.get(`/transactions/${oldest.id}`)).categoryId).toBe(idOf('Supplies'));
});

test('offline, a filter that reaches past what the device holds says so', async ({
  open,
  server,
}) => {
  const { page } = await booksWith(server, open, 52);
  await setOffline(page, true);
  await button(page, 'Filters').click();
  await button(page, 'Category: Choose').click();
  await page.getByRole('radio', { name: /^Rent/ }).click();
  await button(page, 'Show transactions').click();
  await expect(text(page, 'Older records need a connection')).toBeVisible();
  await expect(text(page, /Nothing matches/)).toHaveCount(0);
});

test('after a restore the app shows the restored data, says so, and still sends what waited', async ({
  open,
  server,
}) => {
  const { page, owner, manager, orgId, made } = await teamTasks(
    server,
    open,
    { title: 'A' },
    { title: 'B' },
  );
  const folder = mkdtempSync(join(tmpdir(), 'restore-'));
  const file = join(folder, 'backup.jsonl.gz');
  server.run('backup', file);
  for (const version of [1, 2, 3])
    await owner.patch(`/tasks/${made[0].id}`, { version, title: `A${version}` });
  await owner.delete(`/tasks/${made[1].id}`);
  await expect(card(page, 'B')).toHaveCount(0);
  await setOffline(page, true);
  await editTask(page, 'A3', 'Notes', 'Written offline');

  await server.whileStopped(() => server.run('restore', file, '--force'));
  rmSync(folder, { recursive: true });
  await setOffline(page, false);
  await page.reload();
  await signInOnScreen(page, server, manager.email);
  await expect(text(page, /The server went back to its backup of/)).toBeVisible();
  await page.goto(`/w/${orgId}/team-tasks`);
  await confirm(page, 'Keep both');
  await isLive(page);
  await expect(card(page, 'A')).toBeVisible();
  await expect(card(page, 'B')).toBeVisible();
  const again = await server.signIn(owner.email);
  await expect
    .poll(() => again.get(`/tasks/${made[0].id}`))
    .toMatchObject({ title: 'A', notes: 'Written offline' });
});
