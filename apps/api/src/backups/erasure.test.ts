import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { facts, makeReleasedInstallation } from '../../releases/released';
import { addUser, openEmpty, openInUse, serveFrom } from '../../testing/backups';
import { onPostgres } from '../../testing/database';
import { makeInstallation } from '../../testing/installation';
import { waitFor } from '../../testing/process';
import { runDueJobs } from '../jobs/schedule';
import { backupJobs } from './jobs';

const erasingJobs = backupJobs.filter(({ name }) => name === 'erasing');

/** Another process reads the files, since closing one here would drop SQLite's locks on it. */
function readableIn({ dataDir }, texts) {
  const files = readdirSync(dataDir).filter((name) => name.startsWith('database'));
  const print = 'for (const f of process.argv.slice(1)) process.stdout.write(fs.readFileSync(f))';
  const args = ['-e', print, ...files.map((name) => join(dataDir, name))];
  const bytes = execFileSync(process.execPath, args, { maxBuffer: Infinity });
  return texts.filter((text) => bytes.includes(text));
}

async function fillAccount(server) {
  const person = await server.signIn();
  const [phone, photo] = ['07712345678', `/9j/${'privatePhoto'.repeat(2000)}`];
  await person.patch('/account', { phone }, { 'idempotency-key': 'one' });
  await person.put('/account/photo', { base64: photo });
  for (let count = 0; count < 30; count += 1) {
    const task = { workspaceId: person.user.id, title: `Private title ${count}` };
    const { id } = await person.post('/tasks', task, { 'idempotency-key': `task-${count}` });
    await person.patch(`/tasks/${id}`, { version: 1, notes: 'Private note. '.repeat(count * 10) });
  }
  return { person, personal: [person.email, phone, 'privatePhoto', 'Private', 'private title'] };
}

const owed = ({ database }) => database.db.selectFrom('owedErasures').selectAll().execute();

test('deleting accounts side by side owes nothing afterwards, and holds up no write', async () => {
  const site = await openEmpty();
  const server = await serveFrom(site);
  const [stays, ...leavers] = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  let [isDeleting, added] = [true, 0];
  const writer = (async () => {
    for (; isDeleting; added += 1) {
      await stays.post('/tasks', { workspaceId: stays.user.id, title: 'Meanwhile' });
    }
  })();
  await Promise.all(leavers.map((leaver) => leaver.delete('/account')));
  isDeleting = false;
  await writer;
  expect(await site.database.db.selectFrom('tasks').select('id').execute()).toHaveLength(added);
  expect(await owed(site)).toEqual([]);
});

describe.skipIf(onPostgres)("SQLite's file and its log", () => {
  test('hold nothing of an account once its deletion is answered', async () => {
    const site = await makeInstallation();
    const { person, personal } = await fillAccount(await site.start());
    expect(readableIn(site.settings, personal)).toEqual(personal);
    await person.delete('/account');
    expect(readableIn(site.settings, personal)).toEqual([]);
  });

  test('lose it as soon as a backup that was reading them has ended', async () => {
    const site = await openEmpty();
    const server = await serveFrom(site);
    const { person, personal } = await fillAccount(server);
    await site.database.snapshot(async ({ db }) => {
      await db.selectFrom('users').selectAll().execute();
      await person.delete('/account');
    });
    expect(await owed(site)).toHaveLength(1);
    await runDueJobs(server.services, erasingJobs);
    expect(readableIn(site.settings, personal)).toEqual([]);
    expect(await owed(site)).toEqual([]);
  });

  test('keep no copy of a row from when its page was split', async () => {
    const { database, settings } = await openInUse();
    await database.write(async (db) => {
      for (let count = 0; count < 3000; count += 1) await addUser(db);
      await db.updateTable('users').set({ name: 'Leaver' }).where('id', '<', '8').execute();
      await db.deleteFrom('workspaces').execute();
    });
    const gone = await database.write((db) =>
      db.deleteFrom('users').where('name', '=', 'Leaver').returning('email').execute(),
    );
    expect(await database.eraseDeleted('quick')).toBe(true);
    const addresses = gone.map(({ email }) => email);
    expect(readableIn(settings, addresses)).toEqual([]);
  });

  test('lose the accounts that were deleted under release 0.1.0', async () => {
    const site = await makeReleasedInstallation();
    expect(readableIn(site.settings, facts.erased)).not.toEqual([]);
    await site.start();
    await waitFor('the erasing', () => readableIn(site.settings, facts.erased).length === 0);
  });
});
