import { randomBytes } from 'node:crypto';
import { card, choose, inMinutes, isLive, team } from './support/tasks.js';
import { button, confirm, expect, field, test, text } from './support/test.js';

const step = (page, name) => page.getByRole('checkbox', { name: new RegExp(`${name}`) });
const stepsOf = (...texts) => texts.map((words) => ({ text: words }));

/** A JPEG as a camera makes it: large, grainy, and with a place written into its metadata. */
async function cameraFile(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d');
    const image = context.createImageData(2400, 1800);
    for (let at = 0; at < image.data.length; at += 1) {
      image.data[at] = at % 4 === 3 ? 255 : Math.random() * 255;
    }
    context.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const note = Buffer.from('Exif\0\0Taken at 33.31N 44.36E');
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, note.length + 2]), note]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function pick(page, opener, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

test('steps are typed, pasted and reordered, and their ticks arrive live', async ({
  open,
  server,
}) => {
  const { orgId, home, manager, employee } = await team(server);
  const boss = await open(manager, `${home}/team-tasks?assigneeId=${employee.employeeId}`);
  await button(boss, 'New task').click();
  await field(boss, 'Title').fill('Close the kitchen');
  await field(boss, 'Add a step, or paste a list').click();
  await boss.keyboard.type('Mop\n');
  await expect(field(boss, 'Add a step, or paste a list')).toBeFocused();
  await boss.keyboard.insertText('1. Gas off\n\n2) Bins out');
  await boss.keyboard.type('Lock up');
  await button(boss, 'Move up: Step 2').click();
  await button(boss, 'Save').click();
  await expect(card(boss, 'Close the kitchen')).toContainText('0 of 4');
  const [task] = await manager.list(`/tasks?workspaceId=${orgId}`);
  expect(task.steps).toMatchObject(stepsOf('Gas off', 'Mop', 'Bins out', 'Lock up'));

  const worker = await open(employee, `${home}/tasks/${task.id}`);
  await step(worker, 'Gas off').click();
  await expect(card(boss, 'Close the kitchen')).toContainText('1 of 4');

  await card(boss, 'Close the kitchen').getByRole('link').click();
  await worker.context().setOffline(true);
  await step(worker, 'Mop').click();
  await expect(text(worker, '2 of 4')).toBeVisible();
  await worker.context().setOffline(false);
  await expect(step(boss, 'Mop')).toBeChecked();
  await expect(step(boss, 'Mop')).toContainText('Test employee');

  await button(worker, 'Done: Close the kitchen').click();
  await expect(text(worker, '2 steps are not ticked')).toBeVisible();
  await step(worker.getByRole('dialog'), 'Bins out').click();
  await confirm(worker, 'Finish anyway');
  await expect(text(boss, 'Finished the task')).toBeVisible();
  await expect(text(boss, '3 of 4')).toBeVisible();
});

test('a photo taken offline outlives a restart, and goes with its Done', async ({
  open,
  server,
}) => {
  const { home, manager, employee, add, held } = await team(server);
  const task = await add('Clean the grill', { ...held, needsPhoto: true });
  const boss = await open(manager, `${home}/tasks/${task.id}`);
  const worker = await open(employee, `${home}/tasks/${task.id}`);
  await isLive(worker);
  await worker.evaluate(() => navigator.serviceWorker.ready);
  await worker.reload();
  await isLive(worker);
  const file = await cameraFile(worker);
  await worker.context().setOffline(true);

  await button(worker, 'Done: Clean the grill').click();
  await expect(button(worker, 'Finish')).toBeDisabled();
  await pick(worker, button(worker, 'Camera'), file);
  await confirm(worker, 'Finish');
  await expect(button(worker, 'Reopen: Clean the grill')).toBeVisible();
  expect(await worker.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(50_000);

  await worker.reload();
  await expect(
    button(worker, 'Photo 1 of 1, Waiting to sync').first().locator('img'),
  ).toBeAttached();
  await worker.context().setOffline(false);
  await expect(text(boss, 'Finished the task')).toBeVisible();
  await button(boss, 'Photo 1 of 1').first().click();
  await expect(boss.getByRole('dialog').locator('img')).toBeAttached();

  const [{ id }] = (await manager.get(`/tasks/${task.id}`)).photos;
  const { uri } = await manager.get(`/tasks/${task.id}/photos/${id}`);
  const stored = Buffer.from(uri.split(',')[1], 'base64');
  expect(file.buffer.length).toBeGreaterThan(2_000_000);
  expect(stored.length).toBeLessThan(300_000);
  expect(stored.includes('Taken at')).toBe(false);

  await button(boss, 'Delete photo').click();
  await confirm(boss, 'Delete');
  await expect(button(worker, /^Photo 1/)).toHaveCount(0);
});

test('a half-written comment is kept, with its photo, and a broken file says so', async ({
  open,
  server,
}) => {
  const { home, employee, add, held } = await team(server);
  await add('Clean the grill', held);
  const page = await open(employee, `${home}/my-tasks`);
  const openTask = () => card(page, 'Clean the grill').getByRole('link').click();
  await openTask();
  const gallery = button(page, 'Choose from the gallery');
  await pick(page, gallery, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: randomBytes(900) });
  await expect(text(page, /could not be read as a picture/)).toBeVisible();
  await pick(page, gallery, await cameraFile(page));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'Comment').fill('The left side is cracked');

  await button(page, 'Back').click();
  await openTask();
  await expect(field(page, 'Comment')).toHaveValue('The left side is cracked');
  await button(page, 'Send').click();
  await expect(button(page, 'Photo 1 of 1')).toHaveCount(2);
  await expect(field(page, 'Comment')).toHaveValue('');
});

test('a holder is stuck, and the manager hears, nudges and shares', async ({ open, server }) => {
  const { home, manager, employee, add, held } = await team(server);
  const task = await add('Fix the tap', { ...held, steps: stepsOf('Water off') });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const boss = await open(manager, `${home}/team-tasks`, { permissions });
  const worker = await open(employee, `${home}/tasks/${task.id}`);
  await button(worker, 'I’m stuck').click();
  await field(worker, 'What is in the way?').fill('No spanner');
  await button(worker, 'Tell the manager').click();

  await expect(card(boss, 'Fix the tap')).toContainText('Stuck');
  await button(boss, 'Notifications, 1 unread').click();
  await button(boss, /is stuck on .*Fix the tap.*No spanner/).click();
  await button(boss, 'No longer stuck').click();
  await expect(button(worker, 'I’m stuck')).toBeVisible();
  await button(boss, 'Nudge').click();
  await expect(button(worker, 'Notifications, 2 unread')).toBeVisible();

  await button(boss, /^More for/).click();
  await boss.getByRole('menuitem', { name: 'Share' }).click();
  await expect(text(boss, /^Copied/)).toBeVisible();
  expect(await boss.evaluate(() => navigator.clipboard.readText())).toMatch(
    new RegExp(`^Fix the tap\\n[^]*☐ Water off\\nhttp.*${home}/tasks/${task.id}$`),
  );
});

test('finishing a daily task offline shows the next one, which reminds', async ({
  open,
  server,
}) => {
  const me = await server.signIn();
  const workspaceId = me.user.id;
  const daily = { repeat: 'daily', dueAt: inMinutes(120), reminderMinutes: 30 };
  await me.post('/tasks', { workspaceId, title: 'Take the pills', ...daily });
  const page = await open(me, '/choose');
  await page.clock.install();
  await page.goto(`/w/${workspaceId}`);
  await expect(card(page, 'Take the pills')).toContainText('30 minutes before');
  await page.context().setOffline(true);

  await page.getByRole('checkbox', { name: 'Done: Take the pills' }).click();
  await expect(card(page, 'Take the pills').filter({ hasText: 'Due in 1 day' })).toBeVisible();
  await page.clock.fastForward('25:35:00');
  await button(page, 'Reminder: Take the pills').click();
  await button(page, 'Start: Take the pills').click();
  await page.context().setOffline(false);
  await expect
    .poll(() => me.list(`/tasks?workspaceId=${workspaceId}`), { timeout: 45_000 })
    .toMatchObject([{ status: 'in_progress' }, { status: 'done' }]);
});

test('Tomorrow keeps the time, and a reminder needs a date', async ({ open, server }) => {
  const me = await server.signIn();
  const fields = { workspaceId: me.user.id, title: 'Call the bank', reminderMinutes: 60 };
  const { id } = await me.post('/tasks', { ...fields, dueAt: '2020-01-05T17:00:00+03:00' });
  const page = await open(me, `/w/${me.user.id}`);
  await button(card(page, 'Call the bank'), /^Call the bank/).click();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => me.get(`/tasks/${id}`))
    .toMatchObject({ version: 2, dueAt: expect.stringMatching(/T14:00:00/) });

  await button(card(page, 'Call the bank'), /^Call the bank/).click();
  await button(page, 'Clear Due date').click();
  await button(page, 'Save').click();
  await expect(text(page, /^Choose a date for the reminder/)).toBeVisible();
  await button(page, /^Reminder/).click();
  await choose(page, 'No reminder');
  await button(page, 'Save').click();
  await expect.poll(() => me.get(`/tasks/${id}`)).toMatchObject({ dueAt: null });
});
