import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../src/database/database';
import { readSettings } from '../src/settings';
import { createPostgresDatabase, onPostgres } from './database';
import { runCommand, startProcess } from './process';

/** A data folder and an empty database that outlive any one process, until the test ends. */
export async function makeInstallation({ postgres = onPostgres, ...extra } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'installation-'));
  const shared = postgres ? await createPostgresDatabase() : undefined;
  const env = { DATA_DIR: join(folder, 'data'), DATABASE_URL: shared?.url, ...extra };
  const settings = readSettings(env);
  const cleanUps = [() => rmSync(folder, { recursive: true }), () => shared?.drop()];
  onTestFinished(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });

  return {
    folder,
    settings,
    run: (args, more) => runCommand(args, { ...env, ...more }),
    async start(more) {
      const server = await startProcess({ ...env, ...more });
      cleanUps.push(() => server.stop('SIGKILL'));
      return server;
    },
    /** What backups and migrations need, in the test's own process. */
    async open() {
      const database = await openDatabase(settings);
      cleanUps.push(() => database.close());
      return { settings, database, clock: Date.now };
    },
  };
}
