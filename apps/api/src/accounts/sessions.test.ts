import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../testing/client';
import { createPostgresDatabase, onPostgres } from '../../testing/database';
import { startServer } from '../../testing/server';
import { openDatabase } from '../database/database';
import { buildServer } from '../http/server';
import { prepareServices } from '../services';
import { readSettings } from '../settings';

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

  test('survive a lost reply and parallel refreshes', async () => {
    const first = await server.signIn();
    const replies = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    server.setTime(Date.now() + 86_400_000);
    replies.push(await refresh(first));
    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(replies[0].body)).status).toBe(200);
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
