// A backup is gzipped JSON, one value a line: a header, then each table's columns and batches of
// its rows, then the SHA-256 of all the lines before. Nothing in it belongs to one kind of database.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { listTables } from '../database/catalog';
import type { Snapshot } from '../database/database';
import { appliedMigrations, migrationsTable } from '../database/migrate';

const format = 'team-task-payroll-manager backup 1';
const rowsPerLine = 100;

const header = z.object({
  format: z.literal(format),
  createdAt: z.string(),
  migrations: z.array(z.string()),
});
const batch = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
});
const trailer = z.object({ sha256: z.string() });
const entry = z.union([batch, header, trailer]);

export type Header = z.infer<typeof header>;
export type Batch = z.infer<typeof batch>;

async function* entriesOf({ db, batchesOf }: Snapshot, createdAt: string) {
  yield { format, createdAt, migrations: await appliedMigrations(db) } satisfies Header;
  for (const { name, columns } of await listTables(db)) {
    if (name === migrationsTable) continue;
    for await (const found of batchesOf(name, rowsPerLine)) {
      const rows = found.map((row) => columns.map((column) => row[column] ?? null));
      yield { table: name, columns, rows } satisfies Batch;
    }
  }
}

export async function* backupLines(snapshot: Snapshot, createdAt: string) {
  const hash = createHash('sha256');
  for await (const value of entriesOf(snapshot, createdAt)) {
    const line = JSON.stringify(value);
    hash.update(line);
    yield `${line}\n`;
  }
  yield `${JSON.stringify({ sha256: hash.digest('hex') })}\n`;
}

/** Not `readline`, which can miss a stream's error and then waits for ever. */
async function* linesOf(file: string) {
  const [source, text] = [createReadStream(file), createGunzip().setEncoding('utf8')];
  source.on('error', (error) => text.destroy(error)).pipe(text);
  text.on('close', () => source.destroy());
  let rest = '';
  for await (const piece of text as AsyncIterable<string>) {
    const lines = piece.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    yield* lines;
  }
  if (rest) yield rest;
}

/** Hands over each batch in turn, and throws at the end unless the file was whole. */
export async function readBackup(
  file: string,
  take?: (batch: Batch) => Promise<void>,
): Promise<Header> {
  const hash = createHash('sha256');
  let found: Header | undefined;
  let isWhole = false;
  for await (const line of linesOf(file)) {
    const value = entry.safeParse(JSON.parse(line)).data;
    if (!value) throw new Error('it is no backup that this release can read');
    isWhole = 'sha256' in value && value.sha256 === hash.copy().digest('hex');
    hash.update(line);
    if ('format' in value) found = value;
    if ('table' in value) await take?.(value);
  }
  if (!found || !isWhole) throw new Error('its checksum is wrong or missing');
  return found;
}
