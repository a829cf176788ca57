// Taps that come twice, links into another workspace, and going back.
import { card, inMinutes, isLive, team } from './support/tasks.js';
import { button, expect, field, test, text } from './support/test.js';

const dueNow = () => ({ dueAt: inMinutes(5), reminderMinutes: 10 });

async function touchTwice(page, target, gapMs) {
  const { x, y, width, height } = await target.boundingBox();
  const touch = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await touch();
  await page.waitForTimeout(gapMs);
  await touch();
}

test('a double touch acts once, and the toast names the task', async ({ open, server }) => {
  const { orgId, home, employee, add, held } = await team(server);
  for (const title of ['First', 'Second']) await add(title, held);
  const page = await open(employee, `${home}/my-tasks`, { hasTouch: true });
  const statuses = async () =>
    (await employee.list(`/tasks?workspaceId=${orgId}`)).map(
      ({ title, status }) => `${title} ${status}`,
    );
  await isLive(page);

  await touchTwice(page, button(page, 'Start: First'), 120);
  await expect(text(page, /^Started .*First/)).toBeVisible();
  await expect.poll(statuses).toEqual(['First in_progress', 'Second todo']);

  await touchTwice(page, button(page, 'Done: First'), 450);
  await expect(card(page, 'First')).toHaveCount(0);
  await expect(text(page, /^Finished .*First/)).toBeVisible();
  await expect.poll(statuses).toEqual(['Second todo', 'First done']);
});

test("a reminder opens its task in that task's own workspace, offline too", async ({
  open,
  server,
}) => {
  const { home, employee, add, held } = await team(server);
  await employee.post('/tasks', { workspaceId: employee.user.id, title: 'Private', ...dueNow() });
  const page = await open(employee, `${home}/my-tasks`);
  await expect(button(page, 'Reminder: Private')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Reminder: Private').click();
  await expect(page.getByRole('heading', { name: 'Private' })).toBeVisible();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(field(page, 'Comment')).toHaveCount(0);

  await page.context().setOffline(false);
  await add('For the team', { ...held, ...dueNow() });
  await button(page, 'Reminder: For the team').click();
  await expect(field(page, 'Comment')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(page).toHaveURL(new RegExp(`/w/${employee.user.id}`));
  await expect(text(page, /^Personal$/)).toBeVisible();
});

test('Home shows a new task after its only one was finished on another page', async ({
  open,
  server,
}) => {
  const me = await server.signIn();
  await me.post('/tasks', { workspaceId: me.user.id, title: 'Only one', ...dueNow() });
  const page = await open(me, `/w/${me.user.id}`);
  await button(page, 'Reminder: Only one').click();
  await button(page, 'Done: Only one').click();
  await expect(button(page, 'Reopen: Only one')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Everything is done.')).toBeVisible();

  await field(page, 'Add a task for today').fill('Another');
  await button(page, 'Add').click();
  await page.getByRole('checkbox', { name: 'Done: Another' }).click();
  await expect(text(page, /^Finished .*Another/)).toBeVisible();
});

test("the browser's Back asks before it drops a half-filled form", async ({ open, server }) => {
  const { home, manager, add } = await team(server);
  await add('Count shelf A');
  const page = await open(manager, `${home}/team-tasks`);
  await card(page, 'Count shelf A').getByRole('link').click();
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Start from the top');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Notes')).toHaveValue('Start from the top');
  await expect(page).toHaveURL(/tasks\/[\w-]+$/);

  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Team Tasks' })).toBeVisible();
});

test('a refused task shows again once it is handed back', async ({ open, server }) => {
  const { home, employee, add, edit, held } = await team(server);
  const task = await add('Count shelf A');
  const page = await open(employee, `${home}/tasks/${task.id}`);
  await expect(text(page, "You don't have access")).toBeVisible();
  await edit(task, held);
  await expect(button(page, 'Start: Count shelf A')).toBeVisible();
});

test('a second device in another zone offers its zone, and does not impose it', async ({
  open,
  server,
}) => {
  const me = await server.signIn();
  const home = `/w/${me.user.id}`;
  const zone = async () => (await me.get('/account')).timeZone;
  await open(me, home, { timezoneId: 'Asia/Dubai' });
  await expect.poll(zone).toBe('Asia/Dubai');

  const office = await open(me, home, { timezoneId: 'Europe/London' });
  await expect(text(office, /^This device is set to/)).toBeVisible();
  expect(await zone()).toBe('Asia/Dubai');
  await button(office, 'Switch').click();
  await expect.poll(zone).toBe('Europe/London');
});
