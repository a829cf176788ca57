import { once } from 'node:events';
import { afterEach, expect, test } from 'vitest';
import WebSocket from 'ws';
import { apiClient } from '../../testing/client';
import { waitFor } from '../../testing/process';
import { startServer } from '../../testing/server';

const server = await startServer();
const person = await server.signIn();
afterEach(() => server.setTime());

/** The socket once it is open, or else the status that refused it. */
function open(query, headers) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/hubs/work${query}`, {
    headers,
  });
  return new Promise((resolve) => {
    socket.on('open', () => resolve(socket));
    socket.on('error', ({ message }) => resolve(Number(message.slice(-3))));
  });
}

async function negotiateAsBrowser(client = person) {
  const page = { 'sec-fetch-site': 'same-origin' };
  const { body, headers } = await client.send('POST', '/hubs/work/negotiate', {}, page);
  const [cookie] = headers.get('set-cookie').split(';');
  return { ticket: body.accessToken, query: `?access_token=${body.accessToken}`, cookie };
}

test("an address from a proxy's log opens nothing, even if it never reached the server", async () => {
  const { ticket, query, cookie } = await negotiateAsBrowser();
  const reader = apiClient(server.url, () => ticket);
  const readersOwn = await negotiateAsBrowser(await server.signIn());

  expect((await reader.send('GET', '/account')).status).toBe(401);
  expect((await reader.send('POST', '/hubs/work/negotiate', {})).status).toBe(401);
  expect(await open(query)).toBe(401);
  expect(await open(query, { cookie: readersOwn.cookie })).toBe(401);
  expect(await open('', { authorization: `Bearer ${ticket}` })).toBe(401);
  expect(await open(query, { cookie })).toBeInstanceOf(WebSocket);
});

test('a ticket opens one socket, within half a minute, while its session lasts', async () => {
  const leaver = await server.signIn();
  const [used, late, ended] = await Promise.all([person, person, leaver].map(negotiateAsBrowser));
  const openWith = ({ query, cookie }) => open(query, { cookie });
  await leaver.post('/auth/sign-out', { refreshToken: leaver.refreshToken });

  expect(await openWith(used)).toBeInstanceOf(WebSocket);
  expect([await openWith(used), await openWith(ended)]).toEqual([401, 401]);
  server.setTime(Date.now() + 30_000);
  expect(await openWith(late)).toBe(401);
});

test('an access token in the address is refused', async () => {
  expect(await open(`?access_token=${person.accessToken}`)).toBe(401);
});

test('an account holds fifty sockets, however they are timed, and others still connect', async () => {
  const eager = await server.signIn();
  const headers = { authorization: `Bearer ${eager.accessToken}` };
  const tries = await Promise.all(Array.from({ length: 120 }, () => open('', headers)));
  const held = () => tries.filter((socket) => socket.readyState === WebSocket.OPEN);
  await waitFor('the rest to close', () => held().length === 50);
  expect(await open('', headers)).toBe(429);
  expect((await eager.send('POST', '/hubs/work/negotiate', {})).body.code).toBe('too_many_sockets');
  await (await person.listen()).hub.stop();

  const [socket] = held();
  socket.close();
  await once(socket, 'close');
  await waitFor('room for another', async () => (await open('', headers)) instanceof WebSocket);
});
