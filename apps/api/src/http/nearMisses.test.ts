import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const { orgId, owner } = await server.company([]);
const faultsOf = async (method, path, body) => (await owner.send(method, path, body)).body.fields;
const newTask = (fields) => ({ workspaceId: orgId, title: 'Count stock', ...fields });

test.each([
  '\u200b',
  '\u200f \u200e',
  '\u0007\u001b',
  '\u0085',
  '\u00ad\u2060',
  '\u3164',
  '\u2800',
  '\ufe0f',
  '\u064e',
  '\u{e0041}',
])('text that shows nothing counts as empty (%#)', async (blank) => {
  expect(await faultsOf('POST', '/tasks', newTask({ title: blank }))).toEqual({
    title: 'required',
  });
  for (const [method, path, rest] of [
    ['PATCH', '/account'],
    ['POST', '/organizations'],
    ['POST', '/projects', { orgId }],
    ['POST', '/categories', { orgId, kind: 'income' }],
    ['POST', '/holidays', { orgId, date: '2027-03-21' }],
  ]) {
    expect(await faultsOf(method, path, { ...rest, name: blank })).toEqual({ name: 'required' });
  }
  expect((await owner.post('/tasks', newTask({ notes: blank }))).notes).toBe('');
});

test.each(['👩‍🍳', '❤️', 'می\u200cخواهم', '\u200fمُحَمَّد', '…', '٧'])(
  'the title %s is kept as typed',
  async (title) => {
    expect((await owner.post('/tasks', newTask({ title }))).title).toBe(title);
  },
);

test('a local currency must exist, unless the organization already has it', async () => {
  const fault = { localCurrency: 'unknown_currency' };
  const misspelt = { name: 'Branch', localCurrency: 'IDQ' };
  expect(await faultsOf('POST', '/organizations', misspelt)).toEqual(fault);
  const { id } = await owner.post('/organizations', { name: 'Branch', localCurrency: ' jod' });
  const path = `/organizations/${id}`;
  expect(await faultsOf('PATCH', path, misspelt)).toEqual(fault);

  await server.services.database.write((db) =>
    db.updateTable('workspaces').set({ localCurrency: 'IDQ' }).where('id', '=', id).execute(),
  );
  expect((await owner.patch(path, misspelt)).localCurrency).toBe('IDQ');
  expect((await owner.patch(path, { localCurrency: 'IQD' })).localCurrency).toBe('IQD');
});

test.each(['2199-12-31T23:59:59-12:00', '1900-01-01T00:00:00+03:00', '9999-12-31T23:59:59-12:00'])(
  '%s is refused, since in UTC it is outside the years',
  async (dueAt) => {
    expect(await faultsOf('POST', '/tasks', newTask({ dueAt }))).toEqual({
      dueAt: 'year_out_of_range',
    });
  },
);

test('the last instant can be sent back, and repeats no further', async () => {
  const { id: projectId } = await owner.post('/projects', { orgId, name: 'Far off' });
  const last = { projectId, dueAt: '2200-01-01T02:59:59+03:00', repeat: 'weekly' };
  const { id, version, dueAt } = await owner.post('/tasks', newTask(last));
  await owner.patch(`/tasks/${id}`, { version, dueAt, status: 'done' });
  expect(await owner.list(`/tasks?workspaceId=${orgId}&projectId=${projectId}`)).toHaveLength(1);
});

test('500 notices are marked read in one call', async () => {
  const read = (length) => ({
    workspaceId: orgId,
    ids: Array.from({ length }, () => randomUUID()),
  });
  await owner.post('/notices/read', read(500));
  expect(await faultsOf('POST', '/notices/read', read(501))).toEqual({ ids: 'too_many:500' });
});
