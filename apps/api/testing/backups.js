import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { dayMs } from '@ttpm/domain/calendar';
import { onTestFinished } from 'vitest';
import { ensureUser } from '../src/accounts/users';
import { isLeftOut } from '../src/backups/format';
import { leftOutOfBackups } from '../src/database/migrate';
import { prepareServices } from '../src/services';
import { makeInstallation } from './installation';
import { openServer } from './openServer';
import { readTables } from './tables';

export const openEmpty = async (options) => (await makeInstallation(options)).open();

export const addUser = (db) =>
  ensureUser(db, `${randomUUID()}@example.com`, new Date().toISOString());

export async function openInUse(options) {
  const services = await prepareServices(await openEmpty(options));
  await services.database.write(addUser);
  return services;
}

/** A server on an opened installation's database and folders, until the test ends. */
export async function serveFrom({ database, settings }) {
  const server = await openServer({ env: { DATA_DIR: settings.dataDir }, database });
  onTestFinished(() => server.app.close());
  return server;
}

/** The same services on a day of March 2027. */
export const onDay = (services, day) => ({
  ...services,
  clock: () => Date.UTC(2027, 2, 0) + day * dayMs,
});

export const textOfBackup = (file) => gunzipSync(readFileSync(file)).toString();

/** Every row and column that a backup should carry. */
export async function readBackedUp(database) {
  const tables = Object.entries(await readTables(database));
  const strip = (table) => (row) =>
    JSON.stringify(Object.entries(JSON.parse(row)).filter(([name]) => !isLeftOut(table, name)));
  return Object.fromEntries(
    tables
      .filter(([table]) => !leftOutOfBackups.has(table))
      .map(([table, rows]) => [table, rows.map(strip(table)).sort()]),
  );
}
