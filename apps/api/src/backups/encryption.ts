import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

// The library is loaded on first use, since most servers never need it.

async function encrypterFor(publicKeys: string[]) {
  const encrypter = new (await import('age-encryption')).Encrypter();
  for (const key of publicKeys) encrypter.addRecipient(key);
  return encrypter;
}

/** Throws for a key that was mistyped. */
export async function checkPublicKeys(publicKeys: string[]): Promise<void> {
  if (publicKeys.length > 0) await encrypterFor(publicKeys);
}

/** With no keys, the bytes pass as they are. */
export async function* encrypted(plain: AsyncIterable<Uint8Array>, publicKeys: string[]) {
  if (publicKeys.length === 0) return yield* plain;
  const encrypter = await encrypterFor(publicKeys);
  yield* await encrypter.encrypt(webStreamOf(plain));
}

export async function* decrypted(sealed: AsyncIterable<Uint8Array>, secretKeys: string[]) {
  const decrypter = new (await import('age-encryption')).Decrypter();
  for (const key of secretKeys) decrypter.addIdentity(key);
  yield* await decrypter.decrypt(webStreamOf(sealed));
}

const webStreamOf = (bytes: AsyncIterable<Uint8Array>) =>
  Readable.toWeb(Readable.from(bytes, { highWaterMark: 1 })) as ReadableStream<Uint8Array>;

/** Reads a file as `age-keygen` writes it. */
export async function readSecretKeys(file: string): Promise<string[]> {
  const keys = (await readFile(file, 'utf8')).match(/^AGE-SECRET-KEY-\S+/gm);
  if (!keys) throw new Error(`${file} holds no line that starts with AGE-SECRET-KEY-.`);
  return keys;
}
