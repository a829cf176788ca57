// The backups in a folder share its `photos` folder, where each photo is named by its SHA-256.
// Each backup also leaves a plain list there, so that pruning needs no key to know what it uses.
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { decrypted, encrypted } from './encryption';
import { isUnfinished, readPart, sha256Of, writeWhole } from './files';

export const photoName = /^[0-9a-f]{64}(\.[0-9a-f]{8}\.age)?$/;
const listName = /^used-by-[0-9a-f]+\.txt$/;

export const photoFolderIn = (backupDir: string) => join(backupDir, 'photos');

/** A backup's last bytes are a checksum. They find its list even after the file is renamed. */
const listNameOf = async (backup: string) =>
  `used-by-${(await readPart(backup, -16, 16)).toString('hex')}.txt`;

/** Stores the photos of one backup. */
export function photoKeeper(backupDir: string, publicKeys: string[]) {
  const folder = photoFolderIn(backupDir);
  const isPlain = publicKeys.length === 0;
  // A change of keys gives every photo a new file, which the new keys open.
  const ending = isPlain ? '' : `.${sha256Of([...publicKeys].sort().join()).slice(0, 8)}.age`;
  const used = new Set<string>();

  /** An encrypted copy can't be compared here, so it is trusted. */
  const isKept = async (file: string, bytes: Buffer) =>
    existsSync(file) && (!isPlain || bytes.equals(await readFile(file)));

  return {
    /** Returns the name by which the backup refers to the photo. */
    async keep(bytes: Buffer): Promise<string> {
      const name = sha256Of(bytes) + ending;
      const file = join(folder, name);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      if (!(await isKept(file, bytes))) {
        await writeWhole(file, encrypted(Readable.from([bytes]), publicKeys));
      }
      used.add(name);
      return name;
    },

    async writeListFor(backup: string): Promise<void> {
      if (used.size === 0) return;
      await writeWhole(join(folder, await listNameOf(backup)), Readable.from([...used].join('\n')));
    },
  };
}

/** Throws if the photo is missing or damaged. */
export async function readPhoto(backupDir: string, name: string, secretKeys: string[]) {
  const file = join(photoFolderIn(backupDir), name);
  const bytes = name.endsWith('.age')
    ? await buffer(decrypted(createReadStream(file), secretKeys))
    : await readFile(file);
  if (!name.startsWith(sha256Of(bytes))) throw new Error(`${file} is damaged`);
  return bytes;
}

/** Removes the photos and lists that no backup in the folder needs. */
export async function removeUnusedPhotos(backupDir: string): Promise<void> {
  const folder = photoFolderIn(backupDir);
  if (!existsSync(folder)) return;
  const unused = new Set(await readdir(folder));
  const files = (await readdir(backupDir, { withFileTypes: true })).filter((one) => one.isFile());
  // A backup that is still being written has no list yet.
  if (files.some(({ name }) => isUnfinished(name))) return;

  for (const { name } of files) {
    const list = await listNameOf(join(backupDir, name));
    if (!existsSync(join(folder, list))) continue;
    unused.delete(list);
    for (const photo of (await readFile(join(folder, list), 'utf8')).split('\n')) {
      unused.delete(photo);
    }
  }
  for (const name of unused) {
    const isOurs = photoName.test(name) || listName.test(name) || isUnfinished(name);
    if (isOurs) await rm(join(folder, name), { force: true });
  }
}
