import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { dayMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { addUser, onDay, openEmpty, openInUse, readBackedUp } from '../../testing/backups';
import { onPostgres } from '../../testing/database';
import { makeWorld } from '../../testing/everyRoute/world';
import { startServer } from '../../testing/server';
import { readTables } from '../../testing/tables';
import { appliedMigrations, applyMigrations } from '../database/migrate';
import { runDueJobs } from '../jobs/schedule';
import { prepareServices } from '../services';
import { backUp } from './folder';
import { restore } from './restore';

test('every table is the same after a trip to SQLite and back', async () => {
  const source = await openEmpty();
  const server = await startServer({ database: source.database });
  const { members, ids } = await makeWorld(server);
  const roster = { orgId: ids.org, employeeIds: [ids.employee], shiftId: ids.shift };
  await members.owner.post('/roster', roster, { 'idempotency-key': 'kept' });
  await runDueJobs(server.services, [{ name: 'idle', everyMs: dayMs, run: async () => undefined }]);
  const before = await readBackedUp(source.database);
  const empty = Object.keys(before).filter((table) => before[table].length === 0);
  expect(empty, 'tables that the trip would not try').toEqual([]);

  let from = source;
  for (const postgres of [false, onPostgres]) {
    const to = await openEmpty({ postgres });
    await restore(to, await backUp(from, 'manual'));
    expect(await readBackedUp(to.database)).toEqual(before);
    from = to;
  }
  // Foreign keys are in force again: a workspace still takes its records with it.
  await from.database.db.deleteFrom('workspaces').execute();
  expect((await readBackedUp(from.database)).payslips).toEqual([]);
  await restore(source, await backUp(source, 'manual'), { force: true });
  expect(await readBackedUp(source.database)).toEqual(before);
});

test('a backup taken during writes holds each of them whole or not at all', async () => {
  const source = await openInUse();
  let writing = true;
  const writer = (async () => {
    while (writing) await source.database.write(addUser);
  })();
  for (let count = 0; count < 250; count += 1) await source.database.write(addUser);
  const file = await backUp(source, 'manual');
  writing = false;
  await writer;

  const target = await openEmpty();
  await restore(target, file);
  const { users, workspaces } = await readBackedUp(target.database);
  expect(users.length).toBeGreaterThan(250);
  expect(workspaces).toHaveLength(users.length);
});

test('replaces data only when forced, and keeps a backup of what it replaced', async () => {
  const [source, target] = [await openInUse(), await openInUse()];
  const file = await backUp(source, 'manual');
  const before = await readBackedUp(target.database);
  await expect(restore(target, file)).rejects.toThrow('--force');
  expect(await readBackedUp(target.database)).toEqual(before);

  const { replacedCopy } = await restore(target, file, { force: true });
  expect(await readBackedUp(target.database)).toEqual(await readBackedUp(source.database));
  await restore(target, replacedCopy, { force: true });
  expect(await readBackedUp(target.database)).toEqual(before);
});

test('refuses a damaged file whole', async () => {
  const services = await openInUse();
  const file = await backUp(services, 'manual');
  await services.database.write(addUser);
  const before = await readTables(services.database);
  const bytes = readFileSync(file);
  const text = gunzipSync(bytes).toString();
  const damaged = {
    empty: '',
    notGzip: text,
    cutShort: bytes.subarray(0, -4),
    flippedBit: bytes.map((byte, index) => (index === bytes.length >> 1 ? byte ^ 1 : byte)),
    edited: gzipSync(text.replace('example.com', 'example.org')),
    lastLineLost: gzipSync(text.replace(/.*\n$/, '')),
    doubled: gzipSync(text + text),
    otherJson: gzipSync('{"hello":1}\n'),
  };
  for (const [kind, content] of Object.entries(damaged)) {
    writeFileSync(file, content);
    await expect(restore(services, file, { force: true }), kind).rejects.toThrow('damaged');
  }
  await expect(restore(services, `${file}.gone`)).rejects.toThrow('no such file');
  expect(await readTables(services.database)).toEqual(before);
});

test('a restore that fails part of the way leaves what was there', async () => {
  const [source, target] = [await openInUse(), await openInUse()];
  await source.database.db.schema.alterTable('workspaces').addColumn('stray', 'text').execute();
  const before = await readTables(target.database);
  const file = await backUp(source, 'manual');
  await expect(restore(target, file, { force: true })).rejects.toThrow('stray');
  expect(await readTables(target.database)).toEqual(before);
});

test("leaves another program's tables alone", async () => {
  const [source, target] = [await openInUse(), await openEmpty()];
  await target.database.db.schema.createTable('recipes').addColumn('id', 'text').execute();
  const file = await backUp(source, 'manual');
  await expect(restore(target, file, { force: true })).rejects.toThrow('another program');
});

test('backs up before an upgrade, and that older backup restores into this release', async () => {
  const older = await openEmpty();
  const all = await appliedMigrations((await openInUse()).database.db);
  await older.database.write(async (db) => {
    await applyMigrations(db, all.slice(0, -1));
    await addUser(db);
  });
  await prepareServices(older);
  await prepareServices(older);
  const names = readdirSync(older.settings.backupDir);
  expect(names).toEqual([expect.stringContaining('before-upgrade')]);

  const target = await openEmpty();
  await restore(target, join(older.settings.backupDir, names[0]));
  const { users, migrations } = await readTables(older.database);
  expect(await readTables(target.database)).toMatchObject({ users, migrations });
});

test('refuses a database or a backup from a newer release, and changes nothing', async () => {
  const newer = await openInUse();
  await newer.database.db.insertInto('migrations').values({ name: '9999-later' }).execute();
  const before = await readTables(newer.database);
  await expect(prepareServices(newer)).rejects.toThrow('newer release');
  expect(await readTables(newer.database)).toEqual(before);

  const target = await openEmpty();
  await expect(restore(target, await backUp(newer, 'manual'))).rejects.toThrow('newer release');
  expect(await readTables(target.database)).toEqual({});
});

test('keeps the newest daily backups, and every other file', async () => {
  const services = await openInUse({ BACKUPS_KEPT: '2' });
  await backUp(onDay(services, 1), 'manual');
  for (const day of [2, 3, 4, 5]) await backUp(onDay(services, day), 'daily');
  expect(readdirSync(services.settings.backupDir).sort()).toEqual([
    'backup-20270301T000000000Z-manual.jsonl.gz',
    'backup-20270304T000000000Z-daily.jsonl.gz',
    'backup-20270305T000000000Z-daily.jsonl.gz',
  ]);
});

test.each([
  ['ahead', 365],
  ['behind', -365],
])('a backup made with the clock a year %s does not crowd out later ones', async (_way, jump) => {
  const services = await openInUse({ BACKUPS_KEPT: '1' });
  for (const day of [1, jump, 2]) {
    const file = await backUp(onDay(services, day), 'daily');
    expect(readdirSync(services.settings.backupDir)).toEqual([basename(file)]);
  }
});
