import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../testing/client';
import { createPostgresDatabase, onPostgres } from '../../testing/database';
import { waitFor } from '../../testing/process';
import { startServer } from '../../testing/server';
import { openDatabase } from '../database/database';
import { buildServer } from '../http/server';
import { prepareServices } from '../services';
import { readSettings } from '../settings';
import { openSession } from './sessions';

const server = await startServer({ env: { PUBLIC_URL: 'https://work.example.com' } });
const { nobody } = server;
afterEach(() => server.setTime());

const refresh = ({ refreshToken }) => nobody.send('POST', '/auth/refresh', { refreshToken });
const callWith = async ({ accessToken }, url = server.url) =>
  (await apiClient(url, () => accessToken).send('GET', '/account')).status;

describe('tokens', () => {
  test('give access for fifteen minutes, and again after a refresh', async () => {
    const first = await server.signIn();
    expect(await callWith(first)).toBe(200);
    server.setTime(Date.now() + 15 * 60_000);
    expect(await callWith(first)).toBe(401);

    const { body: second } = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await callWith(second)).toBe(200);
  });

  test.each([0, 3])(
    'survive lost replies and parallel refreshes, keeping reply %i',
    async (kept) => {
      const first = await server.signIn();
      const replies = await Promise.all([refresh(first), refresh(first), refresh(first)]);
      server.setTime(Date.now() + 30 * 86_400_000);
      replies.push(await refresh(first));
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
      expect((await refresh(replies[kept].body)).status).toBe(200);
    },
  );

  test.each([
    [59, 200],
    [60, 401],
  ])(
    'are spent for good: %i seconds after the reply is seen to arrive, %i',
    async (seconds, status) => {
      const start = Date.now();
      server.setTime(start);
      const first = await server.signIn();
      const { body: second } = await refresh(first);
      await callWith(second);
      const session = server.services.database.db
        .selectFrom('sessions')
        .select('receivedAt')
        .where('userId', '=', first.user.id);
      await waitFor('the note', async () => (await session.executeTakeFirst()).receivedAt);

      server.setTime(start + seconds * 1000);
      expect((await refresh(first)).status).toBe(status);
      expect(await callWith(second)).toBe(status);
    },
  );

  test('end their session when a copy follows one step behind, however closely', async () => {
    const first = await server.signIn();
    const [{ body: device }, { body: copy }] = [await refresh(first), await refresh(first)];
    const { body: next } = await refresh(device);
    expect((await refresh(copy)).status).toBe(401);
    expect([await callWith(copy), await callWith(next)]).toEqual([401, 401]);
  });

  test('do not keep a session alive by being repeated', async () => {
    const first = await server.signIn();
    await refresh(first);
    server.setTime(Date.now() + 89 * 86_400_000);
    expect((await refresh(first)).status).toBe(200);
    server.setTime(Date.now() + 91 * 86_400_000);
    expect((await refresh(first)).status).toBe(401);
  });

  test('end their session when a copy from two rotations ago turns up', async () => {
    const first = await server.signIn();
    const { body: third } = await refresh((await refresh(first)).body);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
    expect(await callWith(third)).toBe(401);
  });

  test('are refused when altered, without harm to the session', async () => {
    const person = await server.signIn();
    for (const refreshToken of ['', 'a.b.c', person.refreshToken.replace('.1.', '.0.')]) {
      expect((await refresh({ refreshToken })).status).toBe(401);
    }
    expect(await callWith({ accessToken: `${person.accessToken}x` })).toBe(401);
    expect((await refresh(person)).status).toBe(200);
  });

  test('lapse after ninety idle days', async () => {
    const person = await server.signIn();
    server.setTime(Date.now() + 90 * 86_400_000);
    expect((await refresh(person)).status).toBe(401);
  });
});

test('a browser holds its refresh token in a cookie that scripts cannot read', async () => {
  const email = 'browser@example.com';
  await nobody.post('/auth/otp/request', { email });
  const verification = { email, code: server.lastCode(email), useCookie: true };
  const signedIn = await nobody.send('POST', '/auth/otp/verify', verification);
  const cookieOf = ({ headers }) => ({ cookie: headers.get('set-cookie').split(';')[0] });

  expect(signedIn.headers.get('set-cookie').split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth']),
  );
  const refreshed = await nobody.send('POST', '/auth/refresh', {}, cookieOf(signedIn));
  expect([signedIn, refreshed].map(({ body }) => body.refreshToken)).toEqual([
    undefined,
    undefined,
  ]);
  expect(cookieOf(refreshed)).not.toEqual(cookieOf(signedIn));

  const signedOut = await nobody.send('POST', '/auth/sign-out', {}, cookieOf(refreshed));
  expect(cookieOf(signedOut)).toEqual({ cookie: 'refreshToken=' });
  expect(await callWith(refreshed.body)).toBe(401);
});

test("a device is signed out at once from another of one's own", async () => {
  const laptop = await server.signIn();
  const phone = await server.signIn(laptop.email);
  const devices = await laptop.list('/sessions');
  expect(devices).toHaveLength(2);
  const path = `/sessions/${devices.find(({ current }) => !current).id}`;

  expect((await (await server.signIn()).send('DELETE', path)).status).toBe(404);
  await laptop.delete(path);
  expect([await callWith(phone), (await refresh(phone)).status]).toEqual([401, 401]);
  expect(await callWith(laptop)).toBe(200);
});

test('the hundred-and-first device signs the longest idle one out', async () => {
  server.setTime(Date.now() - 60_000);
  const idle = await server.signIn();
  server.setTime();
  await Promise.all(Array.from({ length: 99 }, () => openSession(server.services, idle.user.id)));
  expect(await callWith(idle)).toBe(200);
  const newest = await server.signIn(idle.email);
  expect(await callWith(idle)).toBe(401);
  expect(await newest.list('/sessions?limit=200')).toHaveLength(100);
});

test('tokens outlive a restart', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'restart-'));
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  onTestFinished(async () => {
    rmSync(dataDir, { recursive: true });
    await postgres?.drop();
  });
  const settings = readSettings({ DATA_DIR: dataDir, DATABASE_URL: postgres?.url });
  let code;
  const mailer = async ({ terminalLine }) => void (code = terminalLine.slice(-6));

  async function whileRunning(work) {
    const database = await openDatabase(settings);
    const app = await buildServer(
      await prepareServices({ settings, database, mailer, clock: Date.now }),
    );
    const url = await app.listen({ port: 0, host: '127.0.0.1' });
    return work(apiClient(url), url).finally(() => app.close().then(() => database.close()));
  }

  const email = 'restart@example.com';
  const tokens = await whileRunning(async (client) => {
    await client.post('/auth/otp/request', { email });
    return client.post('/auth/otp/verify', { email, code });
  });
  await whileRunning(async (client, url) => {
    expect(await callWith(tokens, url)).toBe(200);
    expect((await client.post('/auth/refresh', tokens)).user.email).toBe(email);
  });
});
