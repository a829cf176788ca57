import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

export const isUnfinished = (name: string) => /^\.backup-[\w-]+\.partial$/.test(name);

export const sha256Of = (data: string | Uint8Array) =>
  createHash('sha256').update(data).digest('hex');

/** A few bytes of a file. A negative start counts from its end. */
export async function readPart(file: string, start: number, length: number): Promise<Buffer> {
  const handle = await open(file);
  try {
    const position = start < 0 ? Math.max(0, (await handle.stat()).size + start) : start;
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

async function syncToDisk(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** The file gets its name only once it is on disk and has been read back whole. */
export async function writeWhole(
  file: string,
  content: AsyncIterable<Uint8Array | string>,
  beforeNaming?: (unnamed: string) => Promise<void>,
): Promise<void> {
  const partial = join(dirname(file), `.backup-${randomUUID()}.partial`);
  const [written, readBack] = [createHash('sha256'), createHash('sha256')];
  async function* hashed() {
    for await (const piece of content) {
      written.update(piece);
      yield piece;
    }
  }
  try {
    await pipeline(hashed, createWriteStream(partial, { mode: 0o600, flush: true }));
    for await (const piece of createReadStream(partial)) readBack.update(piece);
    if (!written.digest().equals(readBack.digest())) {
      throw new Error(`${file} did not read back as it was written. Check the disk.`);
    }
    await beforeNaming?.(partial);
    await rename(partial, file);
    if (process.platform !== 'win32') await syncToDisk(dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}
