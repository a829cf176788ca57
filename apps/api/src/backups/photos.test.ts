import { randomBytes, randomUUID } from 'node:crypto';
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Decrypter, generateIdentity, identityToRecipient } from 'age-encryption';
import { describe, expect, test } from 'vitest';
import {
  addUser,
  onDay,
  openEmpty,
  openInUse,
  readBackedUp,
  textOfBackup,
} from '../../testing/backups';
import { backUp, writeBackup } from './folder';
import { photoFolderIn } from './photos';
import { restore } from './restore';
import { openSource } from './source';

async function addPhoto({ database }) {
  const uri = `data:image/png;base64,${randomBytes(90_000).toString('base64')}`;
  const photo = { id: randomUUID(), userId: await database.write(addUser), uri };
  await database.db.insertInto('photos').values(photo).execute();
  return photo;
}

const deletePhoto = ({ database }, { id }) =>
  database.db.deleteFrom('photos').where('id', '=', id).execute();

function photoFiles({ settings }) {
  const folder = photoFolderIn(settings.backupDir);
  const names = readdirSync(folder).filter((name) => !name.startsWith('used-by-'));
  return names.map((name) => join(folder, name));
}

async function makeKeys() {
  const secretKey = await generateIdentity();
  return { secretKeys: [secretKey], publicKey: await identityToRecipient(secretKey) };
}

async function restored(file, options?) {
  const target = await openEmpty();
  await restore(target, file, options);
  return readBackedUp(target.database);
}

describe.each(['plain', 'encrypted'])('%s backups', async (kind) => {
  const keys = kind === 'encrypted' ? await makeKeys() : undefined;
  const open = (env?) => openInUse({ BACKUP_PUBLIC_KEYS: keys?.publicKey, ...env });

  test('share one copy of each photo, and restore from a copy of the folder', async () => {
    const source = await open();
    for (let count = 0; count < 9; count += 1) await addPhoto(source);
    let file;
    for (const day of [1, 2, 3]) file = await backUp(onDay(source, day), 'daily');
    expect(photoFiles(source)).toHaveLength(9);
    expect(readFileSync(file).length).toBeLessThan(10_000);

    const elsewhere = join(source.settings.dataDir, 'elsewhere');
    cpSync(dirname(file), elsewhere, { recursive: true });
    rmSync(dirname(file), { recursive: true });
    const copy = join(elsewhere, basename(file));
    expect(await restored(copy, keys)).toEqual(await readBackedUp(source.database));
  });

  test('keep a photo for just as long as a backup needs it, under any name', async () => {
    const source = await open({ BACKUPS_KEPT: '2' });
    const daily = (day) => backUp(onDay(source, day), 'daily');
    const early = await addPhoto(source);
    const setAside = join(source.settings.backupDir, 'year-end');
    renameSync(await daily(1), setAside);
    await deletePhoto(source, early);
    const late = await addPhoto(source);
    await daily(2);
    await deletePhoto(source, late);

    await daily(3);
    expect(photoFiles(source)).toHaveLength(2);
    await daily(4);
    expect(photoFiles(source)).toHaveLength(1);
    expect((await restored(setAside, keys)).photos).toEqual([expect.stringContaining(early.uri)]);

    rmSync(setAside);
    await daily(5);
    expect(readdirSync(photoFolderIn(source.settings.backupDir))).toEqual([]);
  });

  test('hold their photos themselves when written to a named file', async () => {
    const source = await open();
    await addPhoto(source);
    const file = join((await openEmpty()).settings.dataDir, '../copy');
    await writeBackup(source, file);
    expect(await restored(file, keys)).toEqual(await readBackedUp(source.database));
  });

  test('fail whole when a photo cannot be stored, and work again afterwards', async () => {
    const source = await open();
    const { backupDir } = source.settings;
    for (let count = 0; count < 9; count += 1) await addPhoto(source);
    mkdirSync(backupDir, { recursive: true });
    writeFileSync(photoFolderIn(backupDir), '');
    await expect(backUp(source, 'daily')).rejects.toThrow('photos');
    expect(readdirSync(backupDir)).toEqual(['photos']);
    rmSync(photoFolderIn(backupDir));
    expect((await restored(await backUp(source, 'daily'), keys)).photos).toHaveLength(9);
  });

  test('are refused with a photo missing or damaged, unless told to skip those', async () => {
    const source = await open();
    for (let count = 0; count < 3; count += 1) await addPhoto(source);
    const file = await backUp(source, 'manual');
    const [missing, damaged] = photoFiles(source);
    rmSync(missing);
    writeFileSync(damaged, readFileSync(damaged).subarray(0, -1));

    await expect(restored(file, keys)).rejects.toThrow(/^2 of the backup's photos/);
    const { photos, users } = await restored(file, { ...keys, skipLostPhotos: true });
    expect([photos.length, users.length]).toEqual([1, 4]);
  });
});

test('the next backup mends a damaged copy of a photo', async () => {
  const source = await openInUse();
  await addPhoto(source);
  const first = await backUp(onDay(source, 1), 'daily');
  writeFileSync(photoFiles(source)[0], 'rotted');
  await backUp(onDay(source, 2), 'daily');
  expect(await restored(first)).toEqual(await readBackedUp(source.database));
});

test('no photo is pruned while another backup is being written', async () => {
  const source = await openInUse({ BACKUPS_KEPT: '1' });
  const photo = await addPhoto(source);
  await backUp(onDay(source, 1), 'daily');
  await deletePhoto(source, photo);
  writeFileSync(join(source.settings.backupDir, '.backup-other.partial'), '');
  await backUp(onDay(source, 2), 'daily');
  expect(photoFiles(source)).toHaveLength(1);
});

test('binary values come back byte for byte, kept apart or not', async () => {
  const source = await openInUse();
  const { db } = source.database;
  const { id } = await addPhoto(source);
  const bytes = randomBytes(1000);
  await db.schema.alterTable('photos').dropColumn('uri').execute();
  await db.schema.alterTable('photos').addColumn('uri', 'bytea').execute();
  await db.updateTable('photos').set({ uri: bytes }).where('id', '=', id).execute();
  const whole = join(source.settings.dataDir, '../whole');
  await writeBackup(source, whole);

  for (const file of [whole, await backUp(source, 'manual')]) {
    const { readBatches, contentOf } = await openSource(file, []);
    const found = [];
    await readBatches(async ({ table, columns, rows }) => {
      if (table === 'photos') found.push(await contentOf(rows[0][columns.indexOf('uri')]));
    });
    expect(found).toEqual([bytes]);
  }
});

describe('encryption', () => {
  test('covers every file, in a form that any of the keys opens', async () => {
    const [first, second] = [await makeKeys(), await makeKeys()];
    const source = await openInUse({
      BACKUP_PUBLIC_KEYS: `${first.publicKey},${second.publicKey}`,
    });
    const { uri, userId } = await addPhoto(source);
    const file = await backUp(source, 'daily');
    expect(file).toMatch(/\.jsonl\.gz\.age$/);
    expect(() => textOfBackup(file)).toThrow();

    for (const { secretKeys } of [first, second]) {
      const decrypter = new Decrypter();
      decrypter.addIdentity(secretKeys[0]);
      expect(gunzipSync(await decrypter.decrypt(readFileSync(file))).toString()).toContain(userId);
      expect(await decrypter.decrypt(readFileSync(photoFiles(source)[0]), 'text')).toBe(uri);
    }
  });

  test('refuses no key, a wrong key, and a file that was cut short', async () => {
    const keys = await makeKeys();
    const file = await backUp(await openInUse({ BACKUP_PUBLIC_KEYS: keys.publicKey }), 'manual');
    await expect(restored(file)).rejects.toThrow('--key');
    await expect(restored(file, await makeKeys())).rejects.toThrow('no identity matched');
    writeFileSync(file, readFileSync(file).subarray(0, -20));
    await expect(restored(file, keys)).rejects.toThrow('damaged');
  });

  test('that is turned on later, or given a new key, takes the photos along', async () => {
    const source = await openInUse({ BACKUPS_KEPT: '1' });
    await addPhoto(source);
    await backUp(onDay(source, 1), 'daily');
    for (const day of [2, 3]) {
      const keys = await makeKeys();
      const settings = { ...source.settings, backupPublicKeys: [keys.publicKey] };
      const file = await backUp({ ...onDay(source, day), settings }, 'daily');
      expect(photoFiles(source)).toEqual([expect.stringMatching(/\.age$/)]);
      expect(await restored(file, keys)).toEqual(await readBackedUp(source.database));
    }
  });
});
