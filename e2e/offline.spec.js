import {
  addTask,
  banner,
  card,
  editTask,
  isLive,
  setOffline,
  stored,
  teamTasks,
} from './support/offline.js';
import {
  button,
  confirm,
  expect,
  field,
  goTo,
  signInOnScreen,
  test,
  text,
} from './support/test.js';

async function signOut(page) {
  await button(page, 'Menu').click();
  await text(page, 'Sign out').click();
}

test('check 11: a task edited offline shows the banner, and reaches the server on reconnecting', async ({
  open,
  server,
}) => {
  const { page, onServer } = await teamTasks(server, open, { title: 'Count shelf A' });
  await setOffline(page, true);
  await editTask(page, 'Count shelf A', 'Title', 'Count shelf B');
  await expect(banner(page)).toBeVisible();
  await expect(card(page, 'Count shelf B')).toContainText('Waiting to sync');
  expect(await onServer()).toMatchObject([{ title: 'Count shelf A' }]);

  await setOffline(page, false);
  await expect.poll(onServer).toMatchObject([{ title: 'Count shelf B', version: 2 }]);
  await expect(banner(page)).toHaveCount(0);
  await expect(text(page, 'Waiting to sync')).toHaveCount(0);
});

test('with no network the app reloads, opens pages never visited, and keeps its edits', async ({
  open,
  server,
}) => {
  const { page, orgId, onServer } = await teamTasks(server, open, { title: 'Count shelf A' });
  await setOffline(page, true);
  await addTask(page, 'Made offline');
  await page.reload();
  await expect(card(page, 'Count shelf A')).toBeVisible();
  await expect(card(page, 'Made offline')).toContainText('Waiting to sync');
  await expect(banner(page)).toBeVisible();

  await goTo(page, 'Attendance');
  await expect(button(page, 'Check in')).toBeVisible();
  await page.goto(`/w/${orgId}/team-attendance`);
  await expect(text(page, 'Test owner')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(onServer).toHaveLength(2);

  const kept = await page.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/']);
  expect(kept.filter((path) => path.includes('Vazirmatn'))).not.toEqual([]);
});

test('a browser with no service worker still reaches unvisited pages offline', async ({
  open,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const page = await open(owner, '/health');
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.goto(`/w/${orgId}`);
  await expect(text(page, /^Live$/)).toBeVisible();
  await setOffline(page, true);
  await goTo(page, 'Attendance');
  await expect(button(page, 'Check in')).toBeVisible();
});

test('filters and search that were never fetched work offline', async ({ open, server }) => {
  const late = { title: 'Renew the licence', dueAt: '2020-01-01T09:00:00Z' };
  const { page } = await teamTasks(server, open, late, { title: 'جرد المخزن' });
  await setOffline(page, true);
  await button(page, 'Search').click();
  const search = page.getByLabel('Search tasks');
  await search.fill('مخزن');
  await expect(card(page, late.title)).toHaveCount(0);
  await expect(card(page, 'جرد المخزن')).toBeVisible();

  await search.fill('');
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await button(page, 'Show tasks').click();
  await expect(card(page, 'جرد المخزن')).toHaveCount(0);
  await expect(card(page, late.title)).toBeVisible();
});

test('refused edits stay with their reason, to be retried or discarded', async ({
  open,
  server,
}) => {
  const { page, owner, manager, onServer } = await teamTasks(server, open);
  const makeRole = (role) => owner.patch(`/memberships/${manager.membershipId}`, { role });
  await setOffline(page, true);
  await addTask(page, 'Wanted');
  await addTask(page, 'Unwanted');
  await makeRole('employee');
  await setOffline(page, false);

  await text(page, '2 changes need your attention').click();
  const sheet = page.getByRole('dialog');
  await expect(text(sheet, "You don't have access")).toHaveCount(2);
  await makeRole('manager');
  await button(sheet, 'Retry').first().click();
  await expect(button(sheet, 'Discard')).toHaveCount(1);
  await button(sheet, 'Discard').click();
  await confirm(page, 'Discard');

  await expect(card(page, 'Wanted')).toBeVisible();
  await expect(card(page, 'Unwanted')).toHaveCount(0);
  expect(await onServer()).toMatchObject([{ title: 'Wanted' }]);
});

test('signing out warns of unsent edits, which neither show nor send under the next account', async ({
  open,
  server,
}) => {
  const { page, orgId, owner, manager, onServer } = await teamTasks(server, open, {
    title: 'Cached',
  });
  await setOffline(page, true);
  await addTask(page, 'Unsent');
  await signOut(page);
  await expect(text(page, '1 change has not been sent')).toBeVisible();
  await confirm(page, 'Sign out anyway');
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Cached');

  await setOffline(page, false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await signInOnScreen(page, server, owner.email);
  await expect(field(page, 'Code')).toHaveCount(0);
  await page.goto(`/w/${orgId}/team-tasks`);
  await isLive(page);
  await expect(card(page, 'Cached')).toBeVisible();
  await expect(card(page, 'Unsent')).toHaveCount(0);
  await signOut(page);
  expect(await onServer()).toHaveLength(1);

  await signInOnScreen(page, server, manager.email);
  await expect.poll(onServer).toHaveLength(2);
});

test('two tabs share their unsent edits, send each once, and sign out together', async ({
  open,
  server,
}) => {
  const { page, onServer } = await teamTasks(server, open);
  const other = await page.context().newPage();
  await other.goto(page.url());
  await isLive(other);
  await setOffline(page, true);
  await addTask(page, 'From the first');
  await addTask(other, 'From the second');
  await expect(card(page, 'From the second')).toContainText('Waiting to sync');

  const sent = [];
  page.context().on('requestfinished', (request) => {
    if (request.url().endsWith('/tasks')) sent.push(request.postDataJSON().title);
  });
  await setOffline(page, false);
  for (const tab of [page, other]) {
    await expect(text(tab, 'Waiting to sync')).toHaveCount(0);
    await expect(card(tab, 'From the first')).toBeVisible();
  }
  expect(sent).toEqual(['From the first', 'From the second']);
  expect(await onServer()).toHaveLength(2);

  await Promise.all([page.reload(), other.reload()]);
  await Promise.all([isLive(page), isLive(other)]);
  await signOut(other);
  await expect(field(page, 'E-mail')).toBeVisible();
});

test("a team task's reminder shows in the app from another workspace, and opens its task", async ({
  open,
  server,
}) => {
  const { orgId, owner, employee } = await server.company(['employee']);
  const page = await open(employee, `/w/${employee.user.id}`);
  const { id } = await owner.post('/tasks', {
    workspaceId: orgId,
    title: 'Lock the gate',
    assigneeId: employee.employeeId,
    dueAt: new Date(Date.now() + 10 * 60_000 + 4000).toISOString(),
    reminderMinutes: 10,
  });
  await expect(page.getByRole('alert')).toContainText('only while the app is open');
  await button(page, 'Reminder: Lock the gate').click();
  await expect(page).toHaveURL(`/w/${orgId}/tasks/${id}`);
  await expect(button(page, 'Start: Lock the gate')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
