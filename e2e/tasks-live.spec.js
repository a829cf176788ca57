import { card, inMinutes, isLive, team } from './support/tasks.js';
import { button, expect, field, test, text } from './support/test.js';

test("a comment made offline reaches the manager's feed and bell, and spares their typing", async ({
  open,
  server,
}) => {
  const { home, manager, employee, add, held } = await team(server);
  const task = await add('Count shelf A', held);
  const boss = await open(manager, `${home}/tasks/${task.id}`);
  const worker = await open(employee, home);
  await button(worker, 'Notifications, 1 unread').click();
  await button(worker, /assigned you “Count shelf A”/).click();
  await expect(text(worker, 'Created the task')).toBeVisible();
  await expect(button(worker, 'Edit')).toHaveCount(0);
  await field(boss, 'Comment').fill('Half a thought');

  await worker.context().setOffline(true);
  await field(worker, 'Comment').fill('The ladder is missing');
  await button(worker, 'Send').click();
  await expect(text(worker, 'Waiting to sync')).toBeVisible();
  await worker.context().setOffline(false);

  await expect(text(boss, 'The ladder is missing')).toBeVisible();
  await expect(button(boss, 'Notifications, 1 unread')).toBeVisible();
  await expect(field(boss, 'Comment')).toHaveValue('Half a thought');
  await expect(text(worker, 'Waiting to sync')).toHaveCount(0);
  await expect(text(worker, 'The ladder is missing')).toHaveCount(1);
});

test('a task turns overdue by the clock, with no event', async ({ open, server }) => {
  const { home, manager, add } = await team(server);
  await add('Lock the gate', { dueAt: inMinutes(4) });
  const page = await open(manager, '/choose');
  await page.clock.install();
  await page.goto(`${home}/team-tasks?overdue=true`);
  await expect(text(page, 'Nothing matches.')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward('06:00');
  await expect(card(page, 'Lock the gate')).toContainText('overdue');
});

test('a burst of 500 changes costs few requests, and leaves the rows in view where they are', async ({
  open,
  server,
}) => {
  const { home, manager, add, edit } = await team(server);
  const tasks = [];
  for (let number = 1; number <= 70; number += 1) {
    tasks.push(await add(`Task ${number}`, { dueAt: inMinutes(3000 + number) }));
  }
  const page = await open(manager, `${home}/team-tasks`);
  await isLive(page);
  await card(page, 'Task 1').hover();
  await page.mouse.wheel(0, 600);
  const watched = card(page, 'Task 12');
  await expect(watched).toBeInViewport();
  const place = async () => Math.round((await watched.boundingBox()).y);
  const before = await place();

  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await add('Jumps the queue', { dueAt: inMinutes(5) });
  await add('So does this', { dueAt: inMinutes(6) });
  await edit(tasks[1], { status: 'done' });
  await Promise.all(
    tasks.slice(20).map(async (task) => {
      for (let round = 0; round < 10; round += 1)
        task = await edit(task, { reminderMinutes: round });
    }),
  );
  await edit(tasks[11], { status: 'in_progress' });
  await expect(watched).toContainText('In progress');
  expect(await place()).toBe(before);
  expect(requests).not.toContain('/tasks');
  expect(requests.length).toBeLessThan(30);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'Task 2')).toContainText('Done', { timeout: 500 });
  }).toPass();
});

test('a list waits for a resting thumb, whose swipe then starts the task under it', async ({
  open,
  server,
}) => {
  const { home, employee, add, edit, held } = await team(server);
  const task = await add('Count shelf A', held);
  const page = await open(employee, `${home}/my-tasks`, { hasTouch: true });
  await isLive(page);
  const { x, y } = await card(page, 'Count shelf A').boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...distances) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: distances.map((along) => ({ x: x + 60 + along, y: y + 28 })),
    });

  await touch('touchStart', 0);
  await add('Jumps the queue', { ...held, dueAt: inMinutes(5) });
  await edit(task, { title: 'Count shelf B' });
  await expect(card(page, 'Count shelf B')).toBeVisible();
  await expect(card(page, 'Jumps the queue')).toHaveCount(0);
  for (const along of [25, 50, 90, 130, 170]) await touch('touchMove', along);
  await touch('touchEnd');
  await expect(card(page, 'Jumps the queue')).toContainText('To do');
  await expect(card(page, 'Count shelf B')).toContainText('In progress');
});
