import { readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import { dayMs } from '@ttpm/domain/calendar';
import { makePrivateFolder } from '../database/database';
import type { Settings } from '../settings';
import type { BackupServices } from './backupServices';
import { encrypted } from './encryption';
import { isUnfinished, writeWhole } from './files';
import { backupLines } from './format';
import { photoKeeper, removeUnusedPhotos } from './photos';

type Occasion = 'daily' | 'manual' | 'before-upgrade' | 'before-restore';

const isDaily = (name: string) => /^backup-\d{8}T\d{9}Z-daily\.jsonl\.gz(\.age)?$/.test(name);

/** Without `photos` to keep them apart, the one file holds everything. */
export async function writeBackup(
  { database, clock, settings }: BackupServices,
  file: string,
  photos?: ReturnType<typeof photoKeeper>,
): Promise<void> {
  const createdAt = new Date(clock()).toISOString();
  await database.snapshot(async (snapshot) => {
    const lines = backupLines(snapshot, createdAt, photos?.keep);
    async function* gzipped() {
      // Reading the result throws whatever error ends the pipeline.
      yield* pipeline(lines, createGzip(), () => undefined);
    }
    const content = encrypted(gzipped(), settings.backupPublicKeys);
    await writeWhole(file, content, photos?.writeListFor).finally(() => lines.return());
  });
}

/** Only daily backups expire, and what a killed process left unfinished. */
async function removeExpired({ backupDir, backupsKept }: Settings, newest: string) {
  const names = (await readdir(backupDir)).sort();
  const daily = names.filter(isDaily);
  // A name later than the newest was given by another clock, and must not crowd out new backups.
  const oldestFirst = [
    ...daily.filter((name) => name > newest),
    ...daily.filter((name) => name <= newest),
  ];
  const expired = oldestFirst.slice(0, -backupsKept);
  for (const name of names.filter(isUnfinished)) {
    const { mtimeMs } = await stat(join(backupDir, name));
    if (Math.abs(Date.now() - mtimeMs) > dayMs) expired.push(name);
  }
  for (const name of expired) await rm(join(backupDir, name), { force: true });
  await removeUnusedPhotos(backupDir);
}

/** Writes a backup into the backup folder and returns its path. */
export async function backUp(services: BackupServices, occasion: Occasion): Promise<string> {
  const { settings, clock } = services;
  const { backupDir, backupPublicKeys } = settings;
  const time = new Date(clock()).toISOString().replace(/[-:.]/g, '');
  const ending = backupPublicKeys.length > 0 ? 'jsonl.gz.age' : 'jsonl.gz';
  const file = join(backupDir, `backup-${time}-${occasion}.${ending}`);
  makePrivateFolder(backupDir);
  await writeBackup(services, file, photoKeeper(backupDir, backupPublicKeys));
  if (occasion === 'daily') await removeExpired(settings, basename(file));
  return file;
}
