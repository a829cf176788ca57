import { join } from 'node:path';
import { blameSetting } from '../settings';
import { makePrivateFolder } from './database';

/** An open SQLite transaction holds the system's own file lock, which ends with the process. */
async function takeLock(dataDir: string) {
  const { default: Sqlite } = await import('better-sqlite3');
  makePrivateFolder(dataDir);
  // The short wait lets one of two servers that start together win.
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 1000 });
  try {
    return lock.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}

/** Two servers on one SQLite file would not hear each other's events, so the second is refused. */
export async function withDataDirLocked(dataDir: string, work: () => Promise<void>) {
  const lock = await takeLock(dataDir).catch(blameSetting('DATA_DIR'));
  if (!lock) throw new Error(`Another server is using ${dataDir} (DATA_DIR). Stop it first.`);
  await work().finally(() => lock.close());
}
