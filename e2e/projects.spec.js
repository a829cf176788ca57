import { companyAt } from './support/attendance.js';
import { choose } from './support/tasks.js';
import { button, confirm, expect, field, test, text } from './support/test.js';

async function pickDay(page, day) {
  await button(page, /^Deadline:/).click();
  await button(page, 'Next month').click();
  await choose(page, new RegExp(`^${day} `));
}

test('a project gets a plan, and is duplicated to a new date', async ({ server, open }) => {
  const { orgId, home, manager, dateOf, instant } = await companyAt(server, 12);
  const { id } = await manager.post('/projects', { orgId, name: 'Wedding', deadline: dateOf(0) });
  const task = { workspaceId: orgId, projectId: id, title: 'Order lamb' };
  await manager.post('/tasks', { ...task, dueAt: instant(1, '17:00'), status: 'done' });
  await manager.post('/tasks', { ...task, title: 'Set the hall' });
  const page = await open(manager, `${home}/projects/${id}`);
  await expect(text(page, 'Too little history to tell')).toBeVisible();

  await button(page, 'Edit project').click();
  await field(page, 'Brief').fill('200 guests');
  await button(page, /^Lead:/).click();
  await choose(page, /Test owner/);
  await confirm(page, 'Save');
  await expect(text(page, 'Lead: Test owner')).toBeVisible();

  await button(page, 'Duplicate project').click();
  await confirm(page, 'Duplicate');
  await expect(text(page, 'This is required.')).toBeVisible();
  await pickDay(page, 20);
  await confirm(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'Wedding (copy)' })).toBeVisible();
  await expect(text(page, '0 of 2')).toBeVisible();
  await expect(text(page, '200 guests')).toBeVisible();
  const [lamb] = await manager.list(`/tasks?workspaceId=${orgId}&open=true&search=lamb`);
  expect(Date.parse(lamb.dueAt)).toBeGreaterThan(Date.now());
});

test('a project that is past its deadline comes first', async ({ server, open }) => {
  const { orgId, home, manager, dateOf } = await companyAt(server, 12);
  for (const [name, daysAgo] of [
    ['Aquarium', -30],
    ['Wedding', 2],
  ]) {
    const { id } = await manager.post('/projects', { orgId, name, deadline: dateOf(daysAgo) });
    await manager.post('/tasks', { workspaceId: orgId, projectId: id, title: 'Plan' });
  }
  const page = await open(manager, `${home}/projects`);
  await expect(button(page, /Aquarium|Wedding/).first()).toContainText('2 days past its deadline');
});

test('a manager turns the morning mail on, in the language that they choose', async ({
  server,
  open,
}) => {
  const { orgId, home, manager } = await companyAt(server, 12);
  const page = await open(manager, `${home}/settings`);
  await page.getByRole('switch', { name: 'Morning mail' }).click();
  await choose(page.getByRole('radiogroup', { name: 'Language of the mail' }), 'العربية');
  await expect
    .poll(() => manager.get(`/morning-mail?orgId=${orgId}`))
    .toEqual({ isOn: true, language: 'ar' });
});
