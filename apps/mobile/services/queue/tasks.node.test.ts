// Repeats, ticks and photos, from a phone that is offline for a while.
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { eventually, openPhone, standInForTests } from '@/testing/phone';
import { tinyPicture } from '../../../api/testing/pictures';

const standIn = await standInForTests();
const { faults } = standIn;
let orgId, owner, employee, phone;

beforeEach(async () => {
  ({ orgId, owner, employee } = await standIn.company(['employee']));
  phone = await openPhone(standIn, employee, orgId);
});

async function assign(fields) {
  const assigned = { workspaceId: orgId, assigneeId: employee.employeeId, title: 'Close' };
  const task = await owner.post('/tasks', { ...assigned, ...fields });
  await eventually(() => phone.tasks().map(({ id }) => id)).toContain(task.id);
  return task;
}

const onServer = ({ id }) => owner.get(`/tasks/${id}`);
const onPhone = ({ id }) => phone.tasks().find((task) => task.id === id);
const unsentKinds = () => phone.unsent().map(({ kind }) => kind);

const move = (task, status, more?) =>
  phone.queue({
    kind: 'changeTask',
    input: { id: task.id, status, ...more },
    seen: onPhone(task),
    label: '',
  });

const tick = ({ id: taskId }, { id: stepId }) =>
  phone.queue({
    kind: 'tickStep',
    input: { taskId, stepId, done: true },
    recordId: stepId,
    label: '',
  });

async function addPhoto({ id: taskId }) {
  const id = randomUUID();
  phone.photos.set(id, { base64: tinyPicture, thumbnail: tinyPicture });
  const shown = { photos: [{ id, authorId: employee.employeeId }] };
  await phone.queue({ kind: 'addTaskPhoto', input: { taskId, id }, shown, label: '' });
  return id;
}

async function reconnect() {
  faults.set({ offline: false });
  await phone.flushQueue();
}

const daily = { repeat: 'daily', dueAt: '2199-03-01T06:00:00.000Z', reminderMinutes: 30 };

test('finishing a repeat offline shows the next one, which can be worked on', async () => {
  const first = await assign({ ...daily, steps: [{ text: 'Gas off' }] });
  const next = { id: randomUUID() };
  faults.set({ offline: true });
  await tick(first, first.steps[0]);
  await move(first, 'done', { successorId: next.id });

  const shown = { dueAt: '2199-03-02T06:00:00.000Z', reminderMinutes: 30, status: 'todo' };
  expect(onPhone(next)).toMatchObject({ ...shown, steps: [{ doneAt: null }] });
  await tick(next, first.steps[0]);
  await move(next, 'in_progress');
  await reconnect();

  expect(unsentKinds()).toEqual([]);
  const worked = { ...shown, status: 'in_progress', steps: [{ doneBy: 'Test employee' }] };
  expect(await onServer(next)).toMatchObject(worked);
});

test('Undo offline takes the next one back, as the server will', async () => {
  const first = await assign(daily);
  faults.set({ offline: true });
  await move(first, 'done', { successorId: randomUUID() });
  await move(first, 'todo');
  expect(phone.tasks()).toMatchObject([{ id: first.id, successorId: null }]);
  await reconnect();
  expect(await owner.list(`/tasks?workspaceId=${orgId}`)).toMatchObject([{ id: first.id }]);
});

test('work on the next one waits while the Done is in conflict, and a tick does not', async () => {
  const first = await assign({ ...daily, steps: [{ text: 'Gas off' }] });
  const next = { id: randomUUID() };
  faults.set({ offline: true });
  await move(first, 'done', { successorId: next.id });
  await tick(first, first.steps[0]);
  await move(next, 'in_progress');
  await owner.patch(`/tasks/${first.id}`, { version: 1, priority: 'high' });
  await reconnect();

  expect((await onServer(first)).steps[0].doneBy).toBe('Test employee');
  expect(phone.unsent().map(({ problem }) => problem?.code)).toEqual(['stale_version', undefined]);
  await phone.keep('mine');
  await phone.flushQueue();
  expect(await onServer(next)).toMatchObject({ status: 'in_progress', priority: 'high' });
});

test("a slow reply never hides someone else's later tick", async () => {
  const task = await assign({ steps: [{ text: 'Gas off' }] });
  await owner.send('PUT', `/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
  await eventually(() => onPhone(task).revision).toBe(1);
  phone.rememberReply(orgId, 'GET /tasks', task);
  expect(onPhone(task).steps[0].doneAt).not.toBeNull();
});

test('a photo outlives a restart, and holds up only the Done that needs it', async () => {
  const task = await assign({ needsPhoto: true });
  faults.set({ offline: true });
  const photoId = await addPhoto(task);
  await move(task, 'done', { photoId });
  await phone.queue({ kind: 'checkIn', input: { orgId }, recordId: 'clock', label: '' });
  phone = await phone.restart();
  expect([...phone.storage.entries.values()].join()).not.toContain(tinyPicture);

  faults.script(({ url }) => url.endsWith('/photos') && { unavailable: true });
  await reconnect();
  expect(unsentKinds()).toEqual(['addTaskPhoto', 'changeTask']);

  faults.script();
  await phone.flushQueue();
  await eventually(unsentKinds).toEqual([]);
  expect(await onServer(task)).toMatchObject({ status: 'done', photos: [{ id: photoId }] });
  expect(phone.photos.size).toBe(0);
});

test('a photo whose bytes have gone says so, and a discarded one leaves none', async () => {
  const task = await assign();
  faults.set({ offline: true });
  const [lost] = [await addPhoto(task), await addPhoto(task)];
  phone.photos.delete(lost);
  await phone.discardEdit(phone.unsent()[1].id);
  expect(phone.photos.size).toBe(0);

  await reconnect();
  await eventually(() => phone.unsent()[0].problem?.code).toBe('photo_lost');
});
