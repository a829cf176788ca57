// A backup is gzipped JSON, one value a line: a header, then each table's columns and batches of
// its rows, then the SHA-256 of all the lines before. Nothing in it belongs to one kind of database.
import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { listTables } from '../database/catalog';
import type { Row, Snapshot } from '../database/database';
import {
  appliedMigrations,
  keptOnceInBackups,
  leftOutOfBackups,
  migrationsTable,
} from '../database/migrate';
import { photoName } from './photos';

const format = 'team-task-payroll-manager backup 1';
const rowsPerLine = 100;
const photosPerLine = 4;

const header = z.object({
  format: z.literal(format),
  createdAt: z.string(),
  migrations: z.array(z.string()),
});
const cell = z.union([
  z.string(),
  z.null(),
  z.number(),
  z.object({ base64: z.string() }),
  z.object({ photo: z.string().regex(photoName), isText: z.boolean() }),
]);
const batch = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(cell)),
});
const trailer = z.object({ sha256: z.string() });
const entry = z.union([batch, header, trailer]);

export type Header = z.infer<typeof header>;
export type Cell = z.infer<typeof cell>;
export type Batch = z.infer<typeof batch>;

/** Stores a photo apart and returns its name. Without one, photos go into the backup itself. */
type KeepPhoto = (bytes: Buffer) => Promise<string>;

export const isLeftOut = (table: string, column: string) =>
  leftOutOfBackups.has(table) || leftOutOfBackups.has(`${table}.${column}`);

const toCell = (value: Row[string] = null): Cell =>
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value;

async function toPhotoCell(value: Row[string] | undefined, keepPhoto: KeepPhoto): Promise<Cell> {
  if (!value || typeof value === 'number') return toCell(value);
  const isText = typeof value === 'string';
  return { photo: await keepPhoto(isText ? Buffer.from(value) : value), isText };
}

async function* entriesOf({ db, batchesOf }: Snapshot, createdAt: string, keepPhoto?: KeepPhoto) {
  const migrations = await appliedMigrations(db);
  const keptOnce = keptOnceInBackups(migrations);
  yield { format, createdAt, migrations } satisfies Header;

  for (const { name: table, columns: allColumns } of await listTables(db)) {
    const columns = allColumns.filter((column) => !isLeftOut(table, column));
    if (table === migrationsTable || columns.length === 0) continue;
    const holdsPhoto = columns.map((column) => keptOnce.has(`${table}.${column}`));
    const size = holdsPhoto.includes(true) ? photosPerLine : rowsPerLine;
    for await (const found of batchesOf(table, size)) {
      const rows: Cell[][] = [];
      for (const row of found) {
        const cells: Cell[] = [];
        for (const [at, column] of columns.entries()) {
          const value = row[column];
          cells.push(
            keepPhoto && holdsPhoto[at] ? await toPhotoCell(value, keepPhoto) : toCell(value),
          );
        }
        rows.push(cells);
      }
      yield { table, columns, rows } satisfies Batch;
    }
  }
}

export async function* backupLines(snapshot: Snapshot, createdAt: string, keepPhoto?: KeepPhoto) {
  const hash = createHash('sha256');
  for await (const value of entriesOf(snapshot, createdAt, keepPhoto)) {
    const line = JSON.stringify(value);
    hash.update(line);
    yield `${line}\n`;
  }
  yield `${JSON.stringify({ sha256: hash.digest('hex') })}\n`;
}

/** Not `readline`, which can miss a stream's error and then waits for ever. */
async function* linesOf(gzipped: AsyncIterable<Uint8Array>) {
  // The loop below throws whatever error ends the pipeline.
  const text = pipeline(gzipped, createGunzip({ chunkSize: 64 * 1024 }), () => undefined);
  let rest = '';
  for await (const piece of text.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = piece.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    yield* lines;
  }
  if (rest) yield rest;
}

/** Hands over each batch in turn, and throws at the end unless the backup was whole. */
export async function readBackup(
  gzipped: AsyncIterable<Uint8Array>,
  take: (batch: Batch) => Promise<void>,
): Promise<Header> {
  const hash = createHash('sha256');
  let found: Header | undefined;
  let isWhole = false;
  for await (const line of linesOf(gzipped)) {
    const value = entry.safeParse(JSON.parse(line)).data;
    if (!value) throw new Error('it is no backup that this release can read');
    isWhole = 'sha256' in value && value.sha256 === hash.copy().digest('hex');
    hash.update(line);
    if ('format' in value) found = value;
    if ('table' in value) await take(value);
  }
  if (!found || !isWhole) throw new Error('its checksum is wrong or missing');
  return found;
}
