import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { inMarch, teamWithTasks } from '../../testing/tasks';
import { taskJobs } from './jobs';

const server = await startServer();

async function chaseAt(wall) {
  server.setTime(inMarch(wall));
  // As two processes might.
  await Promise.all([1, 2].map(() => taskJobs[0].run(server.services)));
}

async function start() {
  server.setTime(inMarch('01T08:00'));
  return teamWithTasks(server);
}

describe('an overdue task', () => {
  test('rings its holder and creator once, and again only for a new deadline', async () => {
    const { assign, edit, kindsInBell, owner, manager, employee } = await start();
    const task = await assign({ dueAt: inMarch('01T17:00') });
    await chaseAt('01T16:59');
    expect(await kindsInBell(manager)).toEqual([]);

    await chaseAt('01T17:01');
    await edit(manager, task, { priority: 'high' });
    await chaseAt('01T17:02');
    expect(await kindsInBell(manager)).toEqual(['task_overdue']);
    expect(await kindsInBell(employee)).toEqual(['task_assigned', 'task_overdue']);
    expect(await kindsInBell(owner)).toEqual([]);

    await edit(manager, task, { dueAt: inMarch('02T17:00') });
    expect(await kindsInBell(manager)).toEqual([]);
    await chaseAt('02T17:01');
    expect(await kindsInBell(manager)).toEqual(['task_overdue']);
  });

  test('is passed over when finished or archived, and many are all told', async () => {
    const { assign, kindsInBell, manager } = await start();
    const dueAt = inMarch('01T17:00');
    await assign({ dueAt, status: 'done' });
    await assign({ dueAt, archived: true });
    await Promise.all(Array.from({ length: 60 }, () => assign({ dueAt })));
    await manager.post('/tasks', { workspaceId: manager.user.id, title: 'Private', dueAt });
    await chaseAt('01T17:01');
    expect(await kindsInBell(manager)).toHaveLength(60);
  });
});

describe('being stuck', () => {
  const setStuck = (who, { id }, reason) => who.send('PUT', `/tasks/${id}/stuck`, { reason });

  test('marks the task and tells its manager, until it is cleared', async () => {
    const { orgId, assign, bellOf, feedOf, manager, employee } = await start();
    const [task] = [await assign(), await assign()];
    const { body } = await setStuck(employee, task, 'No key to the store');
    expect(body).toMatchObject({ stuckReason: 'No key to the store', version: 1 });
    expect(await bellOf(manager)).toMatchObject([{ details: { reason: 'No key to the store' } }]);
    expect(await manager.list(`/tasks?workspaceId=${orgId}&stuck=true`)).toEqual([body]);
    const loads = await manager.list(`/workload?orgId=${orgId}`);
    expect(loads.filter(({ stuck }) => stuck)).toMatchObject([{ name: 'Test employee', stuck: 1 }]);

    expect((await setStuck(manager, task, null)).body.stuckAt).toBeNull();
    expect(await bellOf(manager)).toEqual([]);
    expect((await feedOf(task)).map(({ kind }) => kind).sort()).toEqual([
      'created',
      'stuck',
      'unstuck',
    ]);
  });

  test.each([{ status: 'done' }, { archived: true }, { assigneeId: null }])(
    'ends with %j',
    async (changes) => {
      const { assign, edit, kindsInBell, manager, employee } = await start();
      const task = await assign();
      await setStuck(employee, task, 'No key');
      expect((await edit(manager, task, changes)).body.stuckReason).toBeNull();
      expect(await kindsInBell(manager)).toEqual([]);
    },
  );

  test('tells every manager once its creator has left', async () => {
    const { assign, kindsInBell, owner, manager, employee } = await start();
    const task = await assign();
    await owner.delete(`/memberships/${manager.membershipId}`);
    await setStuck(employee, task, 'No key');
    expect(await kindsInBell(owner)).toEqual(['task_stuck']);
  });
});

test('nudges leave one notice, and need an open task whose holder has the app', async () => {
  const { orgId, assign, kindsInBell, owner, manager, employee } = await start();
  const nudge = async ({ id }) => (await manager.send('POST', `/tasks/${id}/nudge`)).body;
  const task = await assign();
  await nudge(task);
  await nudge(task);
  expect(await kindsInBell(employee)).toEqual(['task_assigned', 'task_nudged']);

  const porter = await owner.post('/employees', { orgId, name: 'Test porter' });
  expect((await nudge(await assign({ assigneeId: porter.id }))).code).toBe('nobody_to_nudge');
  expect((await nudge(await assign({ status: 'done' }))).code).toBe('task_closed');
});

describe('the bell stays true', () => {
  test('Undo takes "finished" back, and says so to whoever had read it', async () => {
    const { orgId, assign, edit, kindsInBell, manager, employee } = await start();
    const task = await assign();
    await edit(employee, task, { status: 'done' });
    await edit(employee, task, { status: 'todo' });
    expect(await kindsInBell(manager)).toEqual([]);

    await edit(employee, task, { status: 'done' });
    await manager.post('/notices/read', { workspaceId: orgId });
    await edit(employee, task, { status: 'todo' });
    expect(await kindsInBell(manager)).toEqual(['task_reopened']);
  });

  test('a holder hears that a manager reopened their task', async () => {
    const { assign, edit, kindsInBell, manager, employee } = await start();
    await edit(manager, await assign({ status: 'done' }), { status: 'todo' });
    expect(await kindsInBell(employee)).toEqual(['task_reopened']);
  });

  test('whoever loses a task is told, and keeps no notice that opens nothing', async () => {
    const { assign, edit, bellOf, manager, employee, hr } = await start();
    const task = await assign();
    await edit(manager, task, { assigneeId: hr.employeeId });
    expect(await bellOf(employee)).toMatchObject([{ kind: 'task_taken', link: 'my-tasks' }]);
    await manager.delete(`/tasks/${task.id}`);
    expect(await bellOf(hr)).toMatchObject([{ kind: 'task_withdrawn', link: 'my-tasks' }]);
  });
});

test("the week's count keeps what a leaver finished", async () => {
  const { orgId, assign, owner, employee, hr } = await start();
  await Promise.all(Array.from({ length: 14 }, () => assign({ status: 'done' })));
  for (const leaver of [employee, hr]) await owner.delete(`/memberships/${leaver.membershipId}`);
  const loads = await owner.list(`/workload?orgId=${orgId}`);
  expect(loads.filter(({ hasLeft }) => hasLeft)).toMatchObject([{ doneInLastWeek: 14 }]);
});

test('a reminder needs a date, and goes with it', async () => {
  const { assign, edit, manager } = await start();
  const task = await assign();
  expect((await edit(manager, task, { reminderMinutes: 10 })).body.code).toBe(
    'reminder_needs_date',
  );
  await edit(manager, task, { reminderMinutes: 10, dueAt: inMarch('02T09:00') });
  expect((await edit(manager, task, { dueAt: null })).body.reminderMinutes).toBeNull();
});

test("a project's history says that a task was moved out", async () => {
  const { orgId, assign, edit, feedOf, manager } = await start();
  const project = await manager.post('/projects', { orgId, name: 'Wedding' });
  const task = await assign({ projectId: project.id });
  await edit(manager, task, { projectId: null });
  const kindsIn = (feed) => feed.map(({ kind }) => kind);
  expect(kindsIn(await manager.list(`/projects/${project.id}/activity`))).toEqual([
    'movedOut',
    'created',
  ]);
  expect(kindsIn(await feedOf(task))).toEqual(['changed', 'created']);
});

test('a filter is counted as it is listed', async () => {
  const { orgId, assign, manager, employee, hr } = await start();
  await Promise.all(Array.from({ length: 82 }, () => assign()));
  await assign({ assigneeId: hr.employeeId, title: 'Order rice' });
  const count = async (who, filter = '') =>
    (await who.get(`/task-count?workspaceId=${orgId}${filter}`)).count;
  expect(await count(manager, `&assigneeId=${employee.employeeId}&open=true`)).toBe(82);
  expect([await count(manager), await count(manager, '&search=rice'), await count(hr)]).toEqual([
    83, 1, 1,
  ]);
});
