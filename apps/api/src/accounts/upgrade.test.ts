import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { facts, releasedFile, startReleasedServer } from '../../releases/released';
import { apiClient } from '../../testing/client';
import { tablesHolding } from '../../testing/database';

const { owner } = facts.people;

async function upgrade() {
  const server = await startReleasedServer();
  return {
    ...server,
    refresh: (refreshToken) => server.nobody.send('POST', '/auth/refresh', { refreshToken }),
    callWith: async (token) =>
      (await apiClient(server.url, () => token).send('GET', '/account')).status,
  };
}

test.each(['refreshToken', 'previousRefreshToken'])(
  'a device that holds its %s stays signed in, even if the first reply is lost',
  async (held) => {
    const { refresh, callWith } = await upgrade();
    expect(await callWith(owner.accessToken)).toBe(401);
    await refresh(owner[held]);
    const { body } = await refresh(owner[held]);
    expect(await callWith(body.accessToken)).toBe(200);
    expect((await refresh(body.refreshToken)).status).toBe(200);
  },
);

test('a device can still sign out', async () => {
  const { nobody, refresh } = await upgrade();
  await nobody.post('/auth/sign-out', { refreshToken: owner.refreshToken });
  expect((await refresh(owner.refreshToken)).status).toBe(401);
});

test('the secret in an earlier backup is gone, and what it signs is refused', async () => {
  const backup = gunzipSync(readFileSync(releasedFile('backup.jsonl.gz'))).toString();
  const [, secret] = backup.match(/\["signing","([^"]+)"\]/);
  const key = Buffer.from(secret, 'base64');
  const server = await upgrade();
  const { refresh, callWith } = server;
  const signed = (sessionId, generation) =>
    `${sessionId}.${generation}.${createHmac('sha256', key).update(`refresh ${sessionId} ${generation}`).digest('base64url')}`;
  const generation = Number(owner.refreshToken.split('.')[1]);
  expect(signed(owner.sessionId, generation)).toBe(owner.refreshToken);
  expect(await tablesHolding(server, secret)).toEqual([]);

  const accessToken = await new SignJWT({ sub: owner.userId, sid: owner.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date('2100-01-01'))
    .sign(key);
  expect(await callWith(accessToken)).toBe(401);

  const { body } = await refresh(owner.refreshToken);
  const [laterSessionId] = (await server.signIn(owner.email)).refreshToken.split('.');
  for (const token of [signed(owner.sessionId, generation + 1), signed(laterSessionId, 1)]) {
    expect((await refresh(token)).status).toBe(401);
  }
  expect((await refresh(body.refreshToken)).status).toBe(200);
});

test("a copy of a device's last token from before the upgrade is noticed", async () => {
  const { refresh, callWith } = await upgrade();
  const { body: copy } = await refresh(owner.refreshToken);
  const { body: next } = await refresh(copy.refreshToken);
  expect((await refresh(owner.refreshToken)).status).toBe(401);
  expect(await callWith(next.accessToken)).toBe(401);
});
