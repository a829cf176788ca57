import { createHmac } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { SignJWT } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { facts, releasedFile, startReleasedServer } from '../../releases/released';
import { openEmpty, openInUse, serveFrom, textOfBackup } from '../../testing/backups';
import { apiClient } from '../../testing/client';
import { readTables } from '../../testing/tables';
import { appliedMigrations, keptOnceInBackups, leftOutOfBackups } from '../database/migrate';
import { backUp } from './folder';
import { restore } from './restore';

const batchesIn = (file) =>
  textOfBackup(file)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter(({ table }) => table);

test('every rule names a table or column that exists, and can be restored', async () => {
  const { db } = (await openInUse()).database;
  const tables = await db.introspection.getTables();
  const columnsOf = (table) => tables.find(({ name }) => name === table)?.columns;
  const columnAt = (table, column) => columnsOf(table)?.find(({ name }) => name === column);

  for (const rule of leftOutOfBackups) {
    const [table, column] = rule.split('.');
    const found = columnAt(table, column);
    expect(
      column ? found?.isNullable || found?.hasDefaultValue : columnsOf(table),
      rule,
    ).toBeTruthy();
  }
  for (const rule of keptOnceInBackups(await appliedMigrations(db))) {
    const [table, column] = rule.split('.');
    expect(columnAt(table, column) && columnAt(table, 'id'), rule).toBeTruthy();
  }
});

test('a backup holds no secret, session or code, and a restore signs everyone out', async () => {
  const source = await openEmpty();
  const server = await serveFrom(source);
  const person = await server.signIn();
  await server.nobody.post('/auth/otp/request', { email: person.email });
  const code = server.lastCode(person.email);
  await server.nobody.post('/auth/passkey/assert/options');
  const file = await backUp(source, 'manual');
  expect(batchesIn(file).map(({ table }) => table)).toEqual(['users', 'workspaces']);

  await restore(source, file, { force: true });
  const { nobody, url, signIn } = await serveFrom(source);
  const { refreshToken, accessToken, email } = person;
  expect((await apiClient(url, () => accessToken).send('GET', '/account')).status).toBe(401);
  expect((await nobody.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await nobody.send('POST', '/auth/otp/verify', { email, code })).status).toBe(422);
  expect((await signIn(email)).user.id).toBe(person.user.id);
});

test('a column that is left out is neither written nor restored', async () => {
  const source = await openInUse();
  await source.database.db.updateTable('users').set({ phone: '07700000001' }).execute();
  const older = await backUp(source, 'manual');
  leftOutOfBackups.add('users.phone');
  onTestFinished(() => void leftOutOfBackups.delete('users.phone'));

  const newer = await backUp(source, 'daily');
  expect(textOfBackup(newer)).not.toContain('07700000001');
  for (const file of [older, newer]) {
    const target = await openEmpty();
    await restore(target, file);
    const { users } = await readTables(target.database);
    expect(users).toEqual([expect.stringContaining('"phone":null')]);
  }
});

describe('the secret in a backup of release 0.1.0', () => {
  const released = batchesIn(releasedFile('backup.jsonl.gz'));
  const secretText = released.find(({ table }) => table === 'secrets').rows[0][1];
  const secret = Buffer.from(secretText, 'base64');
  const { userId, sessionId, refreshToken } = facts.people.owner;

  /** Tokens as that release made them. */
  const refreshTokenOf = (id, generation) =>
    `${id}.${generation}.${createHmac('sha256', secret).update(`refresh ${id} ${generation}`).digest('base64url')}`;
  const accessTokenOf = (id) =>
    new SignJWT({ sub: userId, sid: id })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime('100y')
      .sign(secret);

  async function expectRefused({ url, nobody }, id) {
    const reader = apiClient(url, () => accessTokenOf(id));
    expect((await reader.send('GET', '/account')).status).toBe(401);
    for (const generation of [5, 4, 3, 2, 1]) {
      const body = { refreshToken: refreshTokenOf(id, generation) };
      expect((await nobody.send('POST', '/auth/refresh', body)).status).toBe(401);
    }
  }

  test('is the one that signed the tokens of that release', () => {
    expect(refreshTokenOf(sessionId, 3)).toBe(refreshToken);
  });

  test('lets nobody in after a restore', async () => {
    const server = await startReleasedServer({ from: 'backup' });
    await expectRefused(server, sessionId);
    await expectRefused(server, (await server.people.owner.list('/sessions'))[0].id);
  });

  test('is not in the backup made before the upgrade, which that release can read', async () => {
    const { backupDir } = (await startReleasedServer()).site.settings;
    const [name, ...others] = readdirSync(backupDir);
    expect(others).toEqual([]);
    expect(textOfBackup(join(backupDir, name))).not.toContain(secretText);
    const cells = batchesIn(join(backupDir, name)).flatMap(({ rows }) => rows.flat());
    expect(cells.filter((cell) => cell && typeof cell === 'object')).toEqual([]);
  });
});
