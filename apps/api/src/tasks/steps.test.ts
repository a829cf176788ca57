import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../testing/server';
import { teamWithTasks } from '../../testing/tasks';
import { writeInWorkspace } from '../http/writePath';
import { copyOf, createTasks } from './create';

const server = await startServer();
const { orgId, manager, employee, hr, assign, edit, feedOf, bellOf } = await teamWithTasks(server);
const steps = ['Gas off', 'Mop', 'Lock up'].map((text) => ({ text }));
const tick = (who, task, index, done = true) =>
  who.send('PUT', `/tasks/${task.id}/steps/${task.steps[index].id}`, { done });

test('a tick says who and when, reaches readers live, and makes no edit stale', async () => {
  const task = await assign({ steps });
  const hub = await manager.listen(orgId);
  const { body: ticked } = await tick(employee, task, 1);

  expect(ticked.steps.map(({ doneBy }) => doneBy)).toEqual([null, 'Test employee', null]);
  expect(ticked).toMatchObject({ version: task.version, revision: task.revision + 1 });
  await vi.waitFor(() =>
    expect(hub.events).toContainEqual(expect.objectContaining({ record: ticked })),
  );
  const renamed = await manager.patch(`/tasks/${task.id}`, { version: 1, title: 'Close up' });
  expect(renamed.steps).toEqual(ticked.steps);
});

test('ticks that arrive together all count, and a second tick of a step changes nothing', async () => {
  const task = await assign({ steps });
  await Promise.all([0, 1, 2].map((index) => tick(employee, task, index)));
  const { body } = await tick(manager, task, 0);
  expect(body.steps.map(({ doneBy }) => doneBy)).toEqual(Array(3).fill('Test employee'));
  expect((await tick(manager, task, 0, false)).body.steps[0]).toMatchObject({
    doneAt: null,
    doneBy: null,
  });
});

test('reordering and rewording keep the ticks, even one made meanwhile', async () => {
  const task = await assign({ steps });
  const [gas, , lock] = task.steps;
  await tick(employee, task, 2);
  const { body } = await edit(manager, task, {
    steps: [{ id: lock.id, text: 'Lock both doors' }, { text: 'Bins out' }, gas],
  });
  expect(body.steps.map(({ text, doneBy }) => [text, doneBy])).toEqual([
    ['Lock both doors', 'Test employee'],
    ['Bins out', null],
    ['Gas off', null],
  ]);
  expect((await tick(employee, task, 1)).body.code).toBe('step_removed');
});

test('only the holder and managers tick, and only managers edit the list', async () => {
  const task = await assign({ steps });
  expect((await tick(hr, task, 0)).status).toBe(403);
  expect((await edit(employee, task, { steps: [] })).status).toBe(403);
});

test('a list that is too long, has a blank step or repeats an id is refused', async () => {
  const [task, id] = [await assign(), randomUUID()];
  const faultsOf = async (list) => (await edit(manager, task, { steps: list })).body.fields;
  expect(await faultsOf(Array(51).fill({ text: 'Mop' }))).toEqual({ steps: 'too_many:50' });
  expect(await faultsOf([{ text: ' ' }])).toEqual({ 'steps.0.text': 'required' });
  expect(await faultsOf(Array(2).fill({ id, text: 'Mop' }))).toEqual({ steps: 'malformed' });
});

test('a repeat starts afresh, in a personal workspace too', async () => {
  const fields = { workspaceId: hr.user.id, title: 'Pack', repeat: 'daily', steps };
  const task = await hr.post('/tasks', fields);
  await tick(hr, task, 0);
  const { successorId } = await hr.patch(`/tasks/${task.id}`, { version: 1, status: 'done' });
  expect((await hr.get(`/tasks/${successorId}`)).steps).toEqual(task.steps);
});

test('a job copies tasks in bulk, unticked, with one notice for their holder', async () => {
  const { body: source } = await tick(employee, await assign({ steps, needsPhoto: true }), 0);
  const draft = { ...copyOf(source), creatorId: manager.employeeId, routineId: randomUUID() };
  const made = await writeInWorkspace(server.services, orgId, (context) =>
    createTasks(context, Array(3).fill(draft)),
  );

  expect(await employee.get(`/tasks/${made[2].id}`)).toMatchObject({
    needsPhoto: true,
    routineId: draft.routineId,
    steps: steps.map((step) => ({ ...step, doneAt: null })),
  });
  expect(await feedOf(made[0])).toMatchObject([{ kind: 'scheduled', authorName: 'Test manager' }]);
  expect((await bellOf(employee))[0]).toMatchObject({
    kind: 'tasks_assigned',
    details: { number: '3' },
  });
});
