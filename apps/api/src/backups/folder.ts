import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { dayMs } from '@ttpm/domain/calendar';
import { makePrivateFolder } from '../database/database';
import type { Services } from '../services';
import { backupLines, readBackup } from './format';

export type BackupServices = Pick<Services, 'database' | 'settings' | 'clock'>;

type Occasion = 'daily' | 'manual' | 'before-upgrade' | 'before-restore';

const isDaily = (name: string) => /^backup-\d{8}T\d{9}Z-daily\.jsonl\.gz$/.test(name);
const isUnfinished = (name: string) => /^\.backup-[\w-]+\.partial$/.test(name);

async function syncToDisk(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** The file gets its name only once it is on disk and has been read back whole. */
export async function writeBackup({ database, clock }: BackupServices, file: string) {
  const createdAt = new Date(clock()).toISOString();
  const partial = join(dirname(file), `.backup-${randomUUID()}.partial`);
  try {
    await database.snapshot(async (snapshot) => {
      const lines = backupLines(snapshot, createdAt);
      const output = createWriteStream(partial, { mode: 0o600, flush: true });
      await pipeline(lines, createGzip(), output).finally(() => lines.return());
    });
    await readBackup(partial);
    await rename(partial, file);
    if (process.platform !== 'win32') await syncToDisk(dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}

/** Only daily backups expire, and what a killed process left unfinished. */
async function removeExpired({ backupDir, backupsKept }: Services['settings']) {
  const names = (await readdir(backupDir)).sort();
  const expired = names.filter(isDaily).slice(0, -backupsKept);
  for (const name of names.filter(isUnfinished)) {
    const { mtimeMs } = await stat(join(backupDir, name));
    if (mtimeMs < Date.now() - dayMs) expired.push(name);
  }
  for (const name of expired) await rm(join(backupDir, name), { force: true });
}

/** Writes a backup into the backup folder and returns its path. */
export async function backUp(services: BackupServices, occasion: Occasion): Promise<string> {
  const { settings, clock } = services;
  const time = new Date(clock()).toISOString().replace(/[-:.]/g, '');
  const file = join(settings.backupDir, `backup-${time}-${occasion}.jsonl.gz`);
  makePrivateFolder(settings.backupDir);
  await writeBackup(services, file);
  if (occasion === 'daily') await removeExpired(settings);
  return file;
}
