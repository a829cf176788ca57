import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../scripts/lib/bundle';
import { openDatabase } from '../src/database/database';
import { readSettings } from '../src/settings';
import { createPostgresDatabase, onPostgres } from './database';
import { runCommand, startProcess } from './process';

/** The command as it is shipped, built once for a test file that needs it. */
let bundle;
const shipped = async () => ({ command: await (bundle ??= bundleServer(`dist/.${randomUUID()}`)) });
afterAll(async () => bundle && rmSync(dirname((await bundle)[1]), { recursive: true }));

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
    run: async (args, more) => runCommand(args, { ...env, ...more }, await shipped()),
    async start(more) {
      const server = await startProcess({ ...env, ...more }, await shipped());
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
