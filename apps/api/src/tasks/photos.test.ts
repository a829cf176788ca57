import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tinyPicture } from '../../testing/pictures';
import { startServer } from '../../testing/server';
import { teamWithTasks } from '../../testing/tasks';

const server = await startServer({ env: { PHOTO_STORAGE_MB: '1' } });
const { manager, employee, hr, assign, edit, feedOf } = await teamWithTasks(server);

const jpegOf = (bytes) =>
  Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(bytes - 3)]).toString('base64');
const send = (who, task, { id, ...upload } = {}, headers?) =>
  who.send(
    'POST',
    `/tasks/${task.id}/photos`,
    { id, upload: { base64: tinyPicture, ...upload } },
    headers,
  );

test('a photo comes back as it was sent, once, to readers of its task alone', async () => {
  const [task, id, base64] = [await assign(), randomUUID(), jpegOf(3000)];
  const key = { 'idempotency-key': id };
  await send(employee, task, { id, base64, thumbnail: tinyPicture }, key);
  const { body } = await send(employee, task, { id, base64, thumbnail: tinyPicture }, key);
  expect(body).toMatchObject({ version: 1, photos: [{ id, authorId: employee.employeeId }] });
  expect((await feedOf(task))[0]).toMatchObject({ id, kind: 'photo', authorName: 'Test employee' });

  const path = `/tasks/${task.id}/photos/${id}`;
  expect((await manager.get(path)).uri).toBe(`data:image/jpeg;base64,${base64}`);
  expect((await manager.get(`${path}?size=thumbnail`)).uri).toBe(
    `data:image/png;base64,${tinyPicture}`,
  );

  const own = await assign({ assigneeId: hr.employeeId });
  expect((await hr.send('GET', `/tasks/${own.id}/photos/${id}`)).status).toBe(404);
  await edit(manager, task, { assigneeId: hr.employeeId });
  expect((await employee.send('GET', path)).status).toBe(403);
});

test('a file is judged by its bytes and its size', async () => {
  const task = await assign();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>').toString('base64');
  expect((await send(employee, task, { base64: svg })).body.code).toBe('not_a_picture');
  expect((await send(employee, task, { thumbnail: svg })).body.code).toBe('not_a_picture');
  const { body } = await send(employee, task, { base64: jpegOf(700_010) });
  expect(body.fields).toEqual({ 'upload.base64': 'photo_too_large' });
});

test('a task holds twenty photos', async () => {
  const task = await assign();
  const replies = await Promise.all(Array.from({ length: 21 }, () => send(employee, task)));
  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['too_many_photos']);
});

test("an organization's photos stop at its limit, and deleting a task erases its own", async () => {
  const team = await teamWithTasks(server);
  const [first, second] = [await team.assign(), await team.assign()];
  const large = { base64: jpegOf(600_000) };
  expect((await send(team.employee, first, large)).status).toBe(200);
  expect((await send(team.employee, second, large)).body.code).toBe('photo_storage_full');

  await team.manager.delete(`/tasks/${first.id}`);
  expect((await send(team.employee, second, large)).status).toBe(200);
});

test('a required photo binds the holder, whose proof then stays', async () => {
  const task = await assign({ needsPhoto: true, repeat: 'daily' });
  expect((await edit(employee, task, { status: 'done' })).body.code).toBe('photo_needed');
  const [{ id }] = (await send(employee, task)).body.photos;
  const { body: done } = await edit(employee, task, { status: 'done', photoId: id });

  const path = `/tasks/${task.id}/photos/${id}`;
  expect((await employee.send('DELETE', path)).body.code).toBe('photo_is_proof');
  const next = await manager.get(`/tasks/${done.successorId}`);
  expect(next).toMatchObject({ needsPhoto: true, photos: [] });
  expect((await edit(manager, next, { status: 'done' })).status).toBe(200);
});

test('a photo is deleted by its author or a manager, with its line in the feed', async () => {
  const task = await assign();
  await send(manager, task);
  const [theirs, own] = (await send(employee, task)).body.photos;
  const pathOf = ({ id }) => `/tasks/${task.id}/photos/${id}`;
  expect((await employee.send('DELETE', pathOf(theirs))).status).toBe(403);
  await employee.delete(pathOf(own));
  expect((await manager.delete(pathOf(theirs))).photos).toEqual([]);
  expect((await manager.send('GET', pathOf(own))).status).toBe(404);
  expect(await feedOf(task)).toMatchObject([{ kind: 'created' }]);
});
