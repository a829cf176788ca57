import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { backUp, writeBackup, type BackupServices } from '../backups/folder';
import { restore } from '../backups/restore';
import { appliedMigrations } from '../database/migrate';

export async function backupCommand(services: BackupServices, file?: string): Promise<void> {
  // A mistyped setting must not yield an empty backup that looks like a good one.
  if ((await appliedMigrations(services.database.db)).length === 0) {
    throw new Error('There is no data to back up here. Check DATA_DIR or DATABASE_URL.');
  }
  if (!file) return console.log(await backUp(services, 'manual'));
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  await writeBackup(services, file);
  console.log(resolve(file));
}

export async function restoreCommand(services: BackupServices, file: string, force?: boolean) {
  const { createdAt, replacedCopy, leftOut } = await restore(services, file, { force });
  console.log(`Restored the backup of ${createdAt}.`);
  if (replacedCopy) console.log(`The data that it replaced is in ${replacedCopy}`);
  if (leftOut.length > 0) console.log(`Left out, as not this server's: ${leftOut.join(', ')}`);
}
