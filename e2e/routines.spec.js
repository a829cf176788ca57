import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';
import { freePort } from '../scripts/lib/ports.js';
import { root } from '../scripts/lib/prepare.js';
import { startBuiltServer } from '../scripts/lib/server.js';
import { companyAt } from './support/attendance.js';
import { isLive } from './support/tasks.js';
import { test as base, button, confirm, expect, field, text } from './support/test.js';

const dayMs = 24 * 60 * 60 * 1000;
const load = (file) => tsImport(`../apps/api/${file}.ts`, import.meta.url);

const test = base.extend({
  /** A server whose clock can be set back. `restart` stops it and starts the built one on its data. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { startStandIn } = await load('standIn/standIn');
      const { openSqlite } = await load('src/database/sqlite');
      const [port, dataDir] = [await freePort(), mkdtempSync(join(tmpdir(), 'routines-'))];
      const database = openSqlite(join(dataDir, 'database.sqlite'));
      const first = await startStandIn({ port, database, webRoot: join(root, 'dist/web') });
      let stop = first.close;
      async function restart() {
        await stop();
        ({ stop } = await startBuiltServer({ PORT: String(port), DATA_DIR: dataDir }));
      }
      await use({ ...first, pageUrl: `http://localhost:${port}`, restart });
      await stop();
      rmSync(dataDir, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

test('a routine goes on across a missed day and a restart, live in two browsers', async ({
  server,
  open,
}) => {
  test.slow();
  server.setTime(Date.now() - 2 * dayMs);
  const { home, manager, employee } = await companyAt(server, 12);
  const boss = await open(manager, `${home}/routines`);
  const cook = await open(employee, home);
  await isLive(cook);

  await button(boss, 'New routine').click();
  await field(boss, 'Title').fill('Close the kitchen');
  await button(boss, /^Due at:/).click();
  await field(boss, 'Time').fill('23:00');
  await confirm(boss, 'Set time');
  await button(boss, /^People:/).click();
  await boss.getByRole('checkbox', { name: /Test employee/ }).click();
  await confirm(boss, /^Done/);
  await field(boss, 'Add a step, or paste a list').fill('Gas off');
  await confirm(boss, 'Create');
  await expect(text(boss, 'Every day, 23:00')).toBeVisible();

  async function finishToday() {
    await text(cook, /^Close the kitchen$/).click();
    await cook.getByRole('checkbox', { name: /Gas off/ }).click();
    await button(cook, 'Done: Close the kitchen').click();
    await expect(button(cook, /^Reopen/)).toBeVisible();
    await button(cook, 'Back').click();
  }
  const week = (marks) =>
    expect(boss.getByRole('img', { name: marks })).toBeVisible({ timeout: 45_000 });
  await finishToday();
  await week(/^[^;]+: On time$/);

  // The server was off for all of yesterday.
  await server.restart();
  await week(/^[^;]+: On time; [^;]+: Missed; [^;]+: Open$/);
  await server.restart();
  await cook.reload();
  await expect(button(cook, 'Start: Close the kitchen')).toHaveCount(1);
  await finishToday();
  await week(/^[^;]+: On time; [^;]+: Missed; [^;]+: On time$/);

  await button(boss, /^Close the kitchen/).click();
  await expect(button(boss, /^Test employee.*On time/)).toBeVisible();
  await button(boss, 'Pause').click();
  await expect(text(boss, /This routine is paused/)).toBeVisible();
  await button(boss, 'End').click();
  await confirm(boss, 'End routine');
  await expect(text(boss, /This routine has ended/)).toBeVisible();
});
