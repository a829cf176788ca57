import { card, choose } from './support/tasks.js';
import { button, expect, field, goTo, test, text } from './support/test.js';

const dayMs = 86_400_000;
const tick = (page, title) => page.getByRole('checkbox', { name: `Done: ${title}` });

/** The section headings and task titles, from the top of the page down. */
const agenda = (page) =>
  page
    .locator('[role=main] :is([aria-level="2"], [role=group])')
    .evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.getAttribute('aria-label') ?? node.textContent),
    );

test('check 1: a new account is empty, and its first task appears under Today', async ({
  open,
  server,
}) => {
  const me = await server.signIn();
  const page = await open(me, '/choose');
  await button(page, /^Personal/).click();
  await expect(text(page, 'No tasks yet – add your first')).toBeVisible();

  await field(page, 'Add a task for today').fill('Buy paper');
  await button(page, 'Add').click();
  await expect.poll(() => agenda(page)).toEqual(['Today', 'Buy paper']);

  // These come from the same person's other device.
  const workspaceId = me.user.id;
  await expect.poll(() => me.list(`/tasks?workspaceId=${workspaceId}`)).toHaveLength(1);
  const inDays = (days) => new Date(Date.now() + days * dayMs).toISOString();
  await me.post('/tasks', { workspaceId, title: 'Some day' });
  await me.post('/tasks', { workspaceId, title: 'Renew licence', dueAt: inDays(3) });
  await me.post('/tasks', { workspaceId, title: 'Pay rent', dueAt: inDays(-2) });
  await expect
    .poll(() => agenda(page))
    .toEqual([
      'Overdue',
      'Pay rent',
      'Today',
      'Buy paper',
      'Upcoming',
      'Renew licence',
      'Some day',
    ]);
});

test('check 2: finishing a weekly task makes another, due seven days later', async ({
  open,
  server,
}) => {
  const me = await server.signIn();
  const openTasks = () => me.list(`/tasks?workspaceId=${me.user.id}&open=true`);
  const page = await open(me, `/w/${me.user.id}`);
  await button(page, 'New task').click();
  await field(page, 'Title').fill('Water plants');
  await page.getByRole('checkbox', { name: 'Today' }).click();
  await choose(page, 'Weekly');
  await button(page, 'Save').click();
  await expect.poll(openTasks).toHaveLength(1);
  const [first] = await openTasks();

  await tick(page, 'Water plants').click();
  await expect.poll(() => agenda(page)).toEqual(['Upcoming', 'Water plants']);
  const [next] = await openTasks();
  expect(Date.parse(next.dueAt) - Date.parse(first.dueAt)).toBe(7 * dayMs);

  await choose(page, 'Finished');
  await expect(tick(page, 'Water plants')).toBeChecked();
  await tick(page, 'Water plants').click();
  await expect.poll(openTasks).toMatchObject([{ id: first.id }]);
});

test("check 5: a personal task is absent from the owner's organization tasks", async ({
  open,
  server,
}) => {
  const { orgId, owner, employee } = await server.company(['employee']);
  const secret = await employee.post('/tasks', {
    workspaceId: employee.user.id,
    title: 'See the dentist',
  });
  await owner.post('/tasks', { workspaceId: owner.user.id, title: 'Call home' });
  await owner.post('/tasks', { workspaceId: orgId, title: 'Count shelf A' });

  const page = await open(owner, `/w/${orgId}`);
  await goTo(page, 'Team Tasks');
  await expect.poll(() => agenda(page)).toContain('Count shelf A');
  await expect(page.getByRole('group')).toHaveCount(1);
  await page.goto(`/w/${orgId}/tasks/${secret.id}`);
  await expect(text(page, "You don't have access")).toBeVisible();
});

test('the editor checks the title, saves each field, and asks before deleting', async ({
  open,
  server,
}) => {
  const me = await server.signIn();
  const { id } = await me.post('/tasks', { workspaceId: me.user.id, title: 'Draft' });
  const page = await open(me, `/w/${me.user.id}`);
  await button(card(page, 'Draft'), /^Draft/).click();
  await field(page, 'Title').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(text(page, 'Use at most 200 characters.')).toBeVisible();

  await field(page, 'Title').fill('Renew licence');
  await field(page, 'Notes').fill('Bring two photos');
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await button(page, /^Time/).click();
  await field(page, 'Time').fill('٠٨:٣٠');
  await button(page, 'Set time').click();
  await choose(page, 'High');
  await button(page, /^Reminder/).click();
  await choose(page, /^1 hour before/);
  await button(page, 'Save').click();
  await expect
    .poll(() => me.get(`/tasks/${id}`))
    .toMatchObject({
      notes: 'Bring two photos',
      dueAt: expect.stringMatching(/T05:30:00/),
      priority: 'high',
      reminderMinutes: 60,
    });

  await button(card(page, 'Renew licence'), /^Renew licence/).click();
  await button(page, 'Delete task').click();
  await expect(text(page, 'Delete this task?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, 'No tasks yet – add your first')).toBeVisible();
});
