import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { BackupServices } from '../backups/backupServices';
import { readSecretKeys } from '../backups/encryption';
import { backUp, writeBackup } from '../backups/folder';
import { restore } from '../backups/restore';
import { appliedMigrations } from '../database/migrate';

export interface RestoreFlags {
  force?: boolean;
  key?: string;
  'skip-lost-photos'?: boolean;
}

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

export async function restoreCommand(services: BackupServices, file: string, flags: RestoreFlags) {
  const { createdAt, replacedCopy, unknownTables, lostPhotos } = await restore(services, file, {
    force: flags.force,
    secretKeys: flags.key ? await readSecretKeys(flags.key) : [],
    skipLostPhotos: flags['skip-lost-photos'],
  });
  console.log(`Restored the backup of ${createdAt}. Everyone has to sign in again.`);
  if (replacedCopy) console.log(`The data that it replaced is in ${replacedCopy}`);
  if (lostPhotos > 0) console.log(`Photos left out, as missing or damaged: ${lostPhotos}`);
  if (unknownTables.length > 0) {
    console.log(`Left out, as not this server's: ${unknownTables.join(', ')}`);
  }
}
