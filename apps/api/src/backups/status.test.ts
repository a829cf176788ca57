import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dayMs, hourMs, minuteMs } from '@ttpm/domain/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmpty, serveFrom } from '../../testing/backups';
import { waitFor } from '../../testing/process';
import { runDueJobs } from '../jobs/schedule';
import { backUp } from './folder';
import { backupJobs } from './jobs';
import { restore } from './restore';

const start = Date.UTC(2027, 2, 1);
const after = (ms) => new Date(start + ms).toISOString();

async function openCompany() {
  const site = await openEmpty();
  const { backupDir, dataDir } = site.settings;
  const server = await serveFrom(site);
  server.setTime(start);
  const company = await server.company(['admin']);
  const { orgId, owner } = company;
  const log = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => log.mockRestore());
  return {
    ...company,
    server,
    backupDir,
    status: () => owner.get(`/backups/latest?orgId=${orgId}`),
    warnings: async (person = owner) =>
      (await person.list(`/notices?workspaceId=${orgId}`)).filter(({ kind }) =>
        kind.startsWith('backup'),
      ),
    async runAt(...offsets) {
      for (const offset of offsets) {
        server.setTime(start + offset);
        await runDueJobs(server.services, backupJobs);
      }
    },
    /** A file takes the folder's place. */
    breakFolder() {
      rmSync(backupDir, { recursive: true, force: true });
      mkdirSync(dataDir, { recursive: true });
      writeFileSync(backupDir, '');
    },
  };
}

test('the owner is warned once a day while backups fail, and no longer', async () => {
  const company = await openCompany();
  const { status, warnings, runAt } = company;
  expect(await status()).toEqual({ backupAt: null, overdue: false });
  await runAt(0);
  company.breakFolder();
  await runAt(24 * hourMs, 25 * hourMs);
  expect(await status()).toEqual({ backupAt: after(0), overdue: false });

  await runAt(26 * hourMs);
  const { events, hub } = await company.owner.listen(company.orgId);
  await runAt(26.5 * hourMs);
  await waitFor('the bell', () => events.some(({ area }) => area === 'bell'));
  await hub.stop();
  await runAt(27 * hourMs, 40 * hourMs);
  expect(await status()).toEqual({ backupAt: after(0), overdue: true });
  expect(await warnings()).toMatchObject([
    { kind: 'backup_overdue', details: { backupAt: after(0) }, link: 'settings' },
  ]);
  expect(await warnings(company.admin)).toEqual([]);
  await runAt(51 * hourMs);
  expect(await warnings()).toHaveLength(2);

  rmSync(company.backupDir);
  await runAt(52 * hourMs, 76 * hourMs);
  expect(await status()).toEqual({ backupAt: after(76 * hourMs), overdue: false });
  expect(await warnings()).toHaveLength(2);
});

test('the owner is warned if no backup has ever succeeded', async () => {
  const { status, warnings, runAt, breakFolder } = await openCompany();
  breakFolder();
  await runAt(0, 30 * minuteMs);
  expect(await status()).toEqual({ backupAt: null, overdue: true });
  expect(await warnings()).toMatchObject([{ kind: 'backup_never_made' }]);
});

test('a server that was switched off for days backs up without a warning', async () => {
  const { warnings, runAt } = await openCompany();
  await runAt(0, 3 * dayMs, 3 * dayMs + hourMs, 6 * dayMs);
  expect(await warnings()).toEqual([]);
});

test('backups go on after a moment with the clock a year ahead', async () => {
  const { status, runAt, backupDir } = await openCompany();
  await runAt(0, 365 * dayMs, hourMs, dayMs + hourMs);
  expect(await status()).toEqual({ backupAt: after(dayMs + hourMs), overdue: false });
  expect(readdirSync(backupDir)).toHaveLength(4);
});

test('a restore says when it happened, and each edit is then applied exactly once', async () => {
  const { server, owner, orgId } = await openCompany();
  expect(await owner.get('/restores/latest')).toEqual({ restoredAt: null, backupAt: null });
  const add = (person, title) =>
    person.post('/tasks', { workspaceId: orgId, title }, { 'idempotency-key': title });
  const kept = await add(owner, 'Before');
  const file = await backUp(server.services, 'manual');
  await add(owner, 'After');

  for (const hours of [5, 2]) {
    server.setTime(start + hours * hourMs);
    await restore(server.services, file, { force: true });
    const again = await (await serveFrom(server.services)).signIn(owner.email);
    expect(await again.get('/restores/latest')).toEqual({
      restoredAt: after(hours * hourMs),
      backupAt: after(0),
    });
    expect(await add(again, 'Before')).toEqual(kept);
    for (const title of ['After', 'Unsent', 'After', 'Unsent']) await add(again, title);
    const tasks = await again.list(`/tasks?workspaceId=${orgId}`);
    expect(tasks.map(({ title }) => title).sort()).toEqual(['After', 'Before', 'Unsent']);
  }
});
