import { once } from 'node:events';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { waitFor } from '../../testing/process';
import { startServer } from '../../testing/server';

const server = await startServer();
const limited = await startServer({ env: { RATE_LIMIT: '5' } });
const proxied = await startServer({ env: { RATE_LIMIT: '5', TRUST_PROXY: '127.0.0.1' } });
const person = await server.signIn();
const workspaceId = person.user.id;

async function statusesOf(count, send) {
  const statuses = [];
  for (let turn = 0; turn < count; turn += 1) statuses.push((await send(turn)).status);
  return statuses;
}

test('a body, a text or a page past its limit is refused by name', async () => {
  const create = (notes) => person.send('POST', '/tasks', { workspaceId, title: 'Long', notes });
  expect(await create('x'.repeat(2 ** 20))).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
  expect((await create('x'.repeat(5001))).body.fields).toEqual({ notes: 'too_long:5000' });
  const page = await person.send('GET', `/tasks?workspaceId=${workspaceId}&limit=201`);
  expect(page.body.fields).toEqual({ limit: 'too_big:200' });
});

test("one user's calls are limited without holding up another's", async () => {
  const [eager, calm] = [await limited.signIn(), await limited.signIn()];
  await statusesOf(5, () => eager.send('GET', '/account'));
  const refused = await eager.send('GET', '/workspaces');
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_often' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await calm.send('GET', '/account')).status).toBe(200);
});

test('a forwarded address counts only when it comes from a trusted proxy', async () => {
  const fromMany = ({ nobody }) =>
    statusesOf(7, (turn) =>
      nobody.send('GET', '/health', undefined, { 'x-forwarded-for': `192.0.2.${turn}` }),
    );
  expect(await fromMany(limited)).toContain(429);
  expect(await fromMany(proxied)).not.toContain(429);
});

const frame = (message) => `${JSON.stringify(message)}\x1e`;
const joinFrame = frame({ type: 1, target: 'JoinOrganization', arguments: [workspaceId] });

async function openSocket({ greet = true } = {}) {
  const token = await person.getToken();
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/hubs/work`, {
    headers: { authorization: `Bearer ${token}` },
  });
  socket.on('error', () => undefined);
  await once(socket, 'open');
  if (greet) socket.send(frame({ protocol: 'json', version: 1 }));
  return socket;
}

test('the hub still delivers after any frames at all', async () => {
  const field = fc.jsonValue({ maxDepth: 2 });
  const message = fc.record(
    {
      type: fc.oneof(fc.constant(1), fc.nat(10), field),
      target: fc.oneof(fc.constant('JoinOrganization'), field),
      arguments: fc.oneof(fc.array(field), field),
      invocationId: fc.oneof(fc.string(), field),
    },
    { requiredKeys: ['type'] },
  );
  const anyFrame = fc.oneof(message.map(frame), field.map(frame), fc.string(), fc.uint8Array());
  const talks = fc.sample(fc.tuple(fc.boolean(), fc.array(anyFrame)), { seed: 2027, numRuns: 200 });
  const { hub, events } = await person.listen();
  for (const [greet, frames] of talks) {
    const socket = await openSocket({ greet });
    for (const data of frames) socket.send(data);
    socket.close();
    await once(socket, 'close');
  }
  const task = await person.post('/tasks', { workspaceId, title: 'Still here' });
  await expect.poll(() => events.map(({ id }) => id), { timeout: 30_000 }).toContain(task.id);
  await hub.stop();
});

test.each([
  ['a message that is too long', ['x'.repeat(5000)]],
  ['a message that never ends', Array(5).fill('x'.repeat(1000))],
  ['a flood of calls', Array(500).fill(joinFrame.repeat(40))],
])('the hub drops a client that sends %s', async (_what, frames) => {
  const socket = await openSocket();
  for (const data of frames) socket.send(data);
  await waitFor('the socket to close', () => socket.readyState === WebSocket.CLOSED);
  expect((await person.send('GET', '/account')).status).toBe(200);
});

test('the hub drops a client that stops reading, instead of holding its events', async () => {
  const socket = await openSocket();
  await once(socket, 'message');
  socket.pause();
  const { clients } = server.app.websocketServer;
  const held = [...clients].at(-1);
  const payload = { workspaceId, filler: 'x'.repeat(2 ** 19) };
  const event = { type: 'event', name: 'TaskChanged', payload, audience: { holding: 'ownTasks' } };
  for (let sent = 0; sent < 100 && clients.has(held); sent += 1) {
    await server.services.database.write(async (_db, signals) => signals.push(event));
  }
  expect(clients.has(held)).toBe(false);
  socket.terminate();
});
