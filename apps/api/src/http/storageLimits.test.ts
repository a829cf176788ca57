import { dayMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer({ env: { DAILY_WRITE_MB: '1' } });
const notes = '\ufdfa'.repeat(5000);

const addTask = (person, changes, headers) =>
  person.send(
    'POST',
    '/tasks',
    { workspaceId: person.user.id, title: 'Long', notes, ...changes },
    headers,
  );

test('a phrase sign is stored for search once, and still found by its words', async () => {
  const person = await server.signIn();
  const { body: task } = await addTask(person);
  const row = await server.services.database.db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', task.id)
    .executeTakeFirstOrThrow();
  expect(JSON.stringify(row).length).toBeLessThan(notes.length + 1000);
  const search = encodeURIComponent('صلى الله');
  expect(await person.list(`/tasks?workspaceId=${person.user.id}&search=${search}`)).toHaveLength(
    1,
  );
});

test("an account's writes stop at the day's allowance, and nothing else does", async () => {
  const noon = Date.UTC(2027, 2, 1, 12);
  server.setTime(noon);
  const [eager, calm] = [await server.signIn(), await server.signIn()];
  // Refused writes store nothing, so they use none of it.
  for (let turn = 0; turn < 70; turn += 1) await addTask(eager, { workspaceId: calm.user.id });

  const replies = await Promise.all(Array.from({ length: 100 }, () => addTask(eager)));
  const saved = replies.filter(({ status }) => status === 200);
  expect(saved).toHaveLength(65);
  const refused = await addTask(eager, { notes: '' });
  expect(refused).toMatchObject({ status: 429, body: { code: 'daily_limit' } });
  expect(refused.headers.get('retry-after')).toBe(String(12 * 3600));

  expect((await addTask(calm)).status).toBe(200);
  await eager.get(`/tasks/${saved[0].body.id}`);
  await eager.delete(`/tasks/${saved[0].body.id}`);
  await eager.post('/auth/refresh', { refreshToken: eager.refreshToken });
  server.setTime(noon + dayMs / 2);
  expect((await addTask(eager)).status).toBe(200);
});

test('answers that are kept for a repeat count too', async () => {
  const person = await server.signIn();
  let { body: task, status } = await addTask(person);
  for (let turn = 0; turn < 100 && status === 200; turn += 1) {
    const change = { version: task.version, title: `Turn ${turn}` };
    const key = { 'idempotency-key': String(turn) };
    ({ body: task, status } = await person.send('PATCH', `/tasks/${task.id}`, change, key));
  }
  expect(task.code).toBe('daily_limit');
});

test('an account owns twenty organizations, and deleting one makes room', async () => {
  const person = await server.signIn();
  const create = () => person.send('POST', '/organizations', { name: 'Branch' });
  const replies = await Promise.all(Array.from({ length: 30 }, create));
  const made = replies.filter(({ status }) => status === 200);
  expect(made).toHaveLength(20);
  expect((await create()).body).toMatchObject({
    code: 'too_many_organizations',
    details: { most: 20 },
  });
  await person.delete(`/organizations/${made[0].body.id}`);
  expect((await create()).status).toBe(200);
});
