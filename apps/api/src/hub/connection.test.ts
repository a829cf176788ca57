import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const { orgId, owner } = await server.company([]);
const end = '\x1e';
const handshake = JSON.stringify({ protocol: 'json', version: 1 }) + end;
const join = (invocationId) =>
  JSON.stringify({ type: 1, invocationId, target: 'JoinOrganization', arguments: [orgId] }) + end;

async function connect() {
  const socket = await server.app.injectWS('/hubs/work', {
    headers: { authorization: `Bearer ${owner.accessToken}` },
  });
  const messages = [];
  socket.on('message', (frame) => {
    messages.push(
      ...frame
        .toString()
        .split(end)
        .slice(0, -1)
        .map((text) => JSON.parse(text)),
    );
  });
  const receives = (expected) =>
    vi.waitFor(() => expect(messages).toEqual(expected), { timeout: 10_000 });
  return { socket, receives };
}

test.each([1, 7, 4000])('messages are read from frames of %i characters', async (size) => {
  const { socket, receives } = await connect();
  const stream = handshake + join('1') + join('2');
  for (let at = 0; at < stream.length; at += size) socket.send(stream.slice(at, at + size));
  await receives(
    expect.arrayContaining([{}, { type: 3, invocationId: '1' }, { type: 3, invocationId: '2' }]),
  );
  socket.terminate();
});

test('another protocol is turned down with a reason', async () => {
  const { socket, receives } = await connect();
  socket.send(JSON.stringify({ protocol: 'messagepack', version: 1 }) + end);
  await receives([{ error: 'Only the JSON protocol is spoken.' }]);
  socket.terminate();
});

test.each(['{oops', 'null', '{"type":1}'])('the message %s closes the socket', async (text) => {
  const { socket, receives } = await connect();
  socket.send(handshake + text + end);
  await receives([{}, { type: 7, error: 'Malformed message.', allowReconnect: true }]);
  socket.terminate();
});

test('a message that never ends is cut off', async () => {
  const { socket } = await connect();
  for (const frame of [handshake, 'x'.repeat(3000), 'x'.repeat(3000)]) socket.send(frame);
  const [code] = await once(socket, 'close');
  expect(code).toBe(1006);
});
