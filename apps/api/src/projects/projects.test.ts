import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const { orgId, manager, employee } = await server.company();

const newProject = () => manager.post('/projects', { orgId, name: 'Stock count' });
const read = ({ id }) => manager.get(`/projects/${id}`);
const add = ({ id }, fields = {}) =>
  manager.post('/tasks', { workspaceId: orgId, projectId: id, title: 'Count', ...fields });
const edit = ({ id, version }, changes) => manager.patch(`/tasks/${id}`, { version, ...changes });

test('deleting the only task, which was done, leaves 0%', async () => {
  const project = await newProject();
  const task = await edit(await add(project), { status: 'done' });
  expect(await read(project)).toMatchObject({ total: 1, done: 1, progress: 100 });
  await manager.delete(`/tasks/${task.id}`);
  expect(await read(project)).toMatchObject({ total: 0, done: 0, progress: 0 });
});

test('the kept counts equal a fresh count after any run of edits', async () => {
  const projects = [await newProject(), await newProject()];
  const people = [null, manager.employeeId, employee.employeeId];
  const change = fc.oneof(
    fc.record({ status: fc.constantFrom('todo', 'in_progress', 'done') }),
    fc.record(
      {
        projectId: fc.constantFrom(null, ...projects.map(({ id }) => id)),
        assigneeId: fc.constantFrom(...people),
        archived: fc.constantFrom(false, false, true),
        repeat: fc.constantFrom('none', 'daily'),
      },
      { requiredKeys: [] },
    ),
    fc.constantFrom('add', 'add', 'delete'),
  );
  const steps = fc.sample(fc.tuple(fc.nat(), change), { seed: 7, numRuns: 120 });
  const listed = (filter) => manager.list(`/tasks?workspaceId=${orgId}&limit=200&${filter}`);

  for (const [pick, step] of steps) {
    const tasks = [...(await listed('')), ...(await listed('archived=true'))];
    const task = tasks[pick % tasks.length];
    if (step === 'add' || !task) await add(projects[pick % 2], { assigneeId: people[pick % 3] });
    else if (step === 'delete') await manager.delete(`/tasks/${task.id}`);
    else await manager.send('PATCH', `/tasks/${task.id}`, { version: task.version, ...step });

    const project = projects[pick % 2];
    const counted = await listed(`projectId=${project.id}`);
    expect(await read(project)).toMatchObject({
      total: counted.length,
      done: counted.filter(({ status }) => status === 'done').length,
      inProgress: counted.filter(({ status }) => status === 'in_progress').length,
      peopleCount: new Set(counted.flatMap(({ assigneeId }) => assigneeId ?? [])).size,
    });
  }
});

test('tasks turn overdue by the clock alone', async () => {
  server.setTime('2027-03-01T09:00:00Z');
  const project = await newProject();
  const [soon, later] = ['2027-03-01T10:00:00.000Z', '2027-03-09T10:00:00.000Z'];
  for (const dueAt of [later, null, soon]) await add(project, { dueAt });
  await add(project, { dueAt: '2027-02-01T00:00:00Z', status: 'done' });
  expect(await read(project)).toMatchObject({ overdue: 0, nextDueAt: soon });
  server.setTime('2027-03-01T10:00:01Z');
  expect(await read(project)).toMatchObject({ overdue: 1, nextDueAt: later });
});

test("history has each day's closing counts, by the organization's calendar", async () => {
  server.setTime('2027-03-01T09:00:00Z');
  const project = await newProject();
  const [first] = [await add(project), await add(project)];
  server.setTime('2027-03-02T21:30:00Z');
  await edit(first, { status: 'done' });
  server.setTime('2027-03-04T09:00:00Z');
  const history = await manager.list(`/projects/${project.id}/history`);
  expect(history).toEqual([
    { date: '2027-02-28', total: 0, done: 0 },
    { date: '2027-03-01', total: 2, done: 0 },
    { date: '2027-03-02', total: 2, done: 0 },
    { date: '2027-03-03', total: 2, done: 1 },
    { date: '2027-03-04', total: 2, done: 1 },
  ]);
  expect(await manager.list(`/projects/${project.id}/history?days=1`)).toEqual(history.slice(-1));
  expect(await manager.list(`/projects/${project.id}/activity`)).toHaveLength(3);
});

test('an archived project takes no new tasks until it is restored', async () => {
  const project = await newProject();
  await manager.patch(`/projects/${project.id}`, { archived: true });
  await expect(add(project)).rejects.toThrow('project_archived');
  await manager.patch(`/projects/${project.id}`, { archived: false, name: 'Renamed' });
  expect(await add(project)).toMatchObject({ projectName: 'Renamed' });
});

test("an employee sees a project's name on their task, and nothing of the project", async () => {
  const project = await newProject();
  const task = await add(project, { assigneeId: employee.employeeId });
  expect(await employee.get(`/tasks/${task.id}`)).toMatchObject({ projectName: 'Stock count' });
  for (const path of ['', '/history', '/activity']) {
    expect((await employee.send('GET', `/projects/${project.id}${path}`)).status).toBe(403);
  }
});

test('deleting a project keeps its tasks and tells their holders', async () => {
  const project = await newProject();
  const task = await add(project, { assigneeId: employee.employeeId });
  const { events } = await employee.listen(orgId);
  await manager.delete(`/projects/${project.id}`);
  const kept = await employee.get(`/tasks/${task.id}`);
  expect(kept).toMatchObject({ projectId: null, projectName: null, version: 2 });
  await vi.waitFor(() => expect(events).toContainEqual(expect.objectContaining({ record: kept })));
});
