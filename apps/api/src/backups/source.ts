import { createReadStream } from 'node:fs';
import { dirname } from 'node:path';
import { messageOf } from '../log';
import { decrypted } from './encryption';
import { readPart } from './files';
import { readBackup, type Batch, type Cell } from './format';
import { readPhoto } from './photos';

const ageHeader = 'age-encryption.org/';

const isPhoto = (cell: Cell) => typeof cell === 'object' && cell !== null && 'photo' in cell;

export type Source = Awaited<ReturnType<typeof openSource>>;

/** Reads a backup and its photos through, so that every fault is known before anything changes. */
export async function openSource(file: string, secretKeys: string[]) {
  const refuse = (error: unknown): never => {
    throw new Error(`${file} is damaged or unreadable (${messageOf(error)}). Nothing was changed.`);
  };
  const start = await readPart(file, 0, ageHeader.length).catch(refuse);
  const isEncrypted = start.toString() === ageHeader;
  if (isEncrypted && secretKeys.length === 0) {
    throw new Error(`${file} is encrypted. Name the file that holds its secret key with --key.`);
  }

  function readBatches(take: (batch: Batch) => Promise<void>) {
    const bytes = createReadStream(file);
    return readBackup(isEncrypted ? decrypted(bytes, secretKeys) : bytes, take);
  }
  const photoNamed = (name: string) => readPhoto(dirname(file), name, secretKeys);

  /** Why each could not be read, by its name. */
  const lostPhotos = new Map<string, string>();
  const header = await readBatches(async ({ rows }) => {
    for (const { photo } of rows.flat().filter(isPhoto)) {
      await photoNamed(photo).catch((error) => lostPhotos.set(photo, messageOf(error)));
    }
  }).catch(refuse);

  const isLost = (cell: Cell) => isPhoto(cell) && lostPhotos.has(cell.photo);

  /** The value to store for a cell that is not plain text or a number. A lost photo is empty. */
  async function contentOf(cell: Cell & object): Promise<string | Buffer> {
    if ('base64' in cell) return Buffer.from(cell.base64, 'base64');
    const bytes = isLost(cell) ? Buffer.alloc(0) : await photoNamed(cell.photo);
    return cell.isText ? bytes.toString() : bytes;
  }

  return { ...header, lostPhotos, readBatches, isLost, contentOf };
}
