import { button, expect, field, text } from './test.js';

export const card = (page, title) => page.getByRole('group', { name: title, exact: true });
export const banner = (page) => text(page, 'Offline – changes will sync');
export const isLive = (page) => expect(text(page, /^Live$/)).toBeVisible();
export const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const isKeptOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** A manager with Team Tasks open and live, and an owner who acts from elsewhere. */
export async function teamTasks(server, open, ...tasks) {
  const { orgId, owner, manager } = await server.company(['manager']);
  const made = [];
  for (const task of tasks) made.push(await owner.post('/tasks', { workspaceId: orgId, ...task }));
  const page = await open(manager, `/w/${orgId}/team-tasks`);
  await isLive(page);
  for (const { title } of tasks) await expect(card(page, title)).toBeVisible();
  await isKeptOffline(page);
  const onServer = () => owner.list(`/tasks?workspaceId=${orgId}`);
  return { page, orgId, owner, manager, made, onServer };
}

export async function editTask(page, title, name, value) {
  await text(card(page, title), title).click();
  await button(page, 'Edit').click();
  await field(page, name).fill(value);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').click();
}

export async function addTask(page, title) {
  await button(page, 'New task').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
  await expect(card(page, title)).toBeVisible();
}
