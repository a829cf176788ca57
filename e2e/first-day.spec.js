import { randomUUID } from 'node:crypto';
import { card, choose, isLive } from './support/tasks.js';
import {
  button,
  expect,
  field,
  goTo,
  letDoubleTapPass,
  signInOnScreen,
  test,
  text,
} from './support/test.js';

test("a first day: from sign-up to the new employee's finished task and check-in", async ({
  page: boss,
  browser,
  server,
}) => {
  await boss.goto('/');
  await signInOnScreen(boss, server, `${randomUUID()}@example.com`);
  await button(boss, 'Create organization').click();
  await field(boss, 'Organization name').fill('Example Trading');
  await field(boss, 'Your name').fill('Test owner');
  await button(boss, 'Create').click();

  const email = `${randomUUID()}@example.com`;
  await button(boss, /^Start by adding/).click();
  await button(boss, 'Add person').click();
  await field(boss, 'E-mail').fill(email);
  await field(boss, 'Name').fill('New hire');
  await button(boss.getByRole('dialog'), 'Add').click();
  await expect(boss.getByRole('dialog')).toHaveCount(0);

  const worker = await browser.newPage();
  await worker.goto('/');
  await signInOnScreen(worker, server, email);
  await button(worker, 'Accept').click();
  await worker.getByRole('link', { name: /^My Tasks/ }).click();
  await isLive(worker);

  await goTo(boss, 'Projects');
  await button(boss, 'New project').click();
  await field(boss, 'Name').fill('Stock count');
  await button(boss, 'Create').click();
  await expect(boss.getByRole('dialog')).toHaveCount(0);
  await button(boss, 'New task').click();
  await field(boss, 'Title').fill('Count shelf A');
  await button(boss, /^Assignee:/).click();
  await choose(boss, /^New hire/);
  await button(boss, /^Project:/).click();
  await choose(boss, 'Stock count');
  await boss.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await button(boss, 'Save').click();
  await expect(card(worker, 'Count shelf A')).toContainText('Due in');

  await button(boss, /Stock count/).click();
  await button(boss, 'Assign to').click();
  await choose(boss, /^New hire/);
  await boss.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await field(boss, 'Add a task').click();
  await boss.keyboard.type('Count shelf B\nCount shelf C\n');
  await expect(text(boss, '0 of 3')).toBeVisible();

  await expect(card(worker, 'Count shelf C')).toContainText('Stock count');
  await button(worker, 'Start: Count shelf A').click();
  await expect(card(boss, 'Count shelf A')).toContainText('In progress');
  await button(worker, 'Done: Count shelf A').click();
  await expect(card(boss, 'Count shelf A')).toContainText('Done');
  await expect(boss.getByRole('progressbar', { name: 'Stock count' })).toHaveAttribute(
    'aria-valuenow',
    '33',
  );

  await goTo(boss, 'Team Attendance');
  await goTo(worker, 'Attendance');
  await button(worker, 'Check in').click();
  await expect(text(worker, /^Confirmed/)).toBeVisible();
  await expect(boss.getByRole('checkbox', { name: 'Working: 1' })).toBeVisible();
  await letDoubleTapPass(worker);
  await button(worker, 'Check in').click();
  await expect(worker.getByRole('alert')).toContainText('You already checked in today');
  await worker.close();
});
