import { hourMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { inMarch, teamWithTasks } from '../../testing/tasks';
import { writeInWorkspace } from '../http/writePath';
import { markMissed } from './commands';
import { taskJobs } from './jobs';
import { findTask } from './queries';

const server = await startServer();
const at = (wall) => server.setTime(inMarch(wall));
const hours = (count) => ({ waitedMs: count * hourMs });
/** The server's clock runs on from where it is set. */
const minuteOf = (instant) =>
  new Date(Math.round(Date.parse(instant) / 60_000) * 60_000).toISOString();

async function start() {
  at('01T08:00');
  return teamWithTasks(server);
}

test('a Done tapped before the deadline is on time in the task, the feed and the bell', async () => {
  const { assign, edit, feedOf, bellOf, kindsInBell, employee, manager } = await start();
  const task = await assign({ dueAt: inMarch('01T17:00') });
  at('02T09:00');
  await taskJobs[0].run(server.services);
  expect(await kindsInBell(manager)).toEqual(['task_overdue']);

  const { body: done } = await edit(employee, task, { status: 'done', ...hours(17) });
  expect(minuteOf(done.completedAt)).toBe(inMarch('01T16:00'));
  expect((await feedOf(task))[0]).toMatchObject({ createdAt: done.completedAt, waited: true });
  expect(await bellOf(manager)).toMatchObject([
    { kind: 'task_finished', createdAt: done.completedAt, details: { waited: 'yes' } },
  ]);
  expect(await kindsInBell(employee)).toEqual(['task_assigned']);
});

test('a Done tapped after the deadline leaves the overdue notice', async () => {
  const { assign, edit, kindsInBell, employee, manager } = await start();
  const task = await assign({ dueAt: inMarch('01T17:00') });
  at('02T09:00');
  await taskJobs[0].run(server.services);
  await edit(employee, task, { status: 'done', ...hours(1) });
  expect(await kindsInBell(manager)).toEqual(['task_finished', 'task_overdue']);
});

test('a comment takes its place in the feed by its tap, and a prompt one is not marked', async () => {
  const { assign, feedOf, employee, manager } = await start();
  const task = await assign();
  at('01T12:00');
  await manager.post(`/tasks/${task.id}/comments`, { text: 'Any news?', waitedMs: 900 });
  await employee.post(`/tasks/${task.id}/comments`, { text: 'On it', ...hours(2) });
  expect(await feedOf(task)).toMatchObject([
    { text: 'Any news?', waited: false },
    { text: 'On it', waited: true },
    { kind: 'created' },
  ]);
});

test('nothing reaches back before the creation, or the last change of its kind', async () => {
  const { assign, edit, feedOf, employee, manager } = await start();
  const task = await assign({ steps: [{ text: 'Gas off' }] });
  at('01T12:00');
  const comment = await employee.post(`/tasks/${task.id}/comments`, { text: 'Hi', ...hours(900) });
  const path = `/tasks/${task.id}/steps/${task.steps[0].id}`;
  const { body: ticked } = await employee.send('PUT', path, { done: true, ...hours(900) });
  expect([comment.createdAt, ticked.steps[0].doneAt]).toEqual([task.createdAt, task.createdAt]);

  await edit(manager, task, { status: 'in_progress' });
  const [started] = await feedOf(task);
  at('01T14:00');
  await edit(manager, task, { priority: 'high' });
  const { body: done } = await edit(employee, task, { status: 'done', ...hours(5) });
  expect(done.completedAt).toBe(started.createdAt);
});

test('a task that was both added and finished offline keeps both times', async () => {
  const { manager } = await start();
  const fields = { workspaceId: manager.user.id, title: 'Buy paper', ...hours(5) };
  const { id, createdAt } = await manager.post('/tasks', fields);
  const done = await manager.patch(`/tasks/${id}`, { version: 1, status: 'done', ...hours(3) });
  expect([createdAt, done.completedAt].map(minuteOf)).toEqual(
    ['01T03:00', '01T05:00'].map(inMarch),
  );
});

test.each([
  [3, { status: 'done', archived: false, missedAt: null }],
  [1, { code: 'task_missed' }],
])('a Done that waited %i hours, two after its task was missed', async (waited, result) => {
  const { orgId, assign, employee } = await start();
  const task = await assign();
  at('02T05:00');
  await writeInWorkspace(server.services, orgId, async (context) =>
    markMissed(context, await findTask(context, task.id), context.now),
  );
  at('02T07:00');
  const change = { version: task.version, status: 'done', ...hours(waited) };
  expect((await employee.send('PATCH', `/tasks/${task.id}`, change)).body).toMatchObject(result);
});

test("a late Done counts on its own day of the project's chart, and on every day since", async () => {
  const { orgId, assign, edit, employee, manager } = await start();
  const { id: projectId } = await manager.post('/projects', { orgId, name: 'Wedding' });
  const [first, second] = [await assign({ projectId }), await assign()];
  at('03T09:00');
  await edit(manager, second, { projectId });
  at('04T09:00');
  // Both were tapped on the 2nd, when only the first was in the project.
  for (const task of [first, second]) await edit(employee, task, { status: 'done', ...hours(48) });

  const days = await manager.list(`/projects/${projectId}/history`);
  expect(days.slice(-4).map(({ done, total }) => `${done}/${total}`)).toEqual([
    '0/1',
    '1/1',
    '2/2',
    '2/2',
  ]);
});
