import { chmodSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Kysely } from 'kysely';
import type { Signal } from '../hub/signals';
import { blameSetting, type Settings } from '../settings';
import type { Tables } from './tables';

export type Sql = Kysely<Tables>;

/** Work inside one transaction. What it adds to `signals` is published once that has committed. */
export type Write<Result> = (db: Sql, signals: Signal[]) => Promise<Result>;

export type Row = Record<string, string | number | Buffer | null>;

/** The database as it stood at one moment, however long the reading takes. */
export interface Snapshot {
  db: Sql;
  batchesOf(table: string, size: number): AsyncIterable<Row[]>;
}

export interface Database {
  /** For reads. Inside a write, use the handle that the write is given. */
  db: Sql;
  /** The work should wait for nothing but the database: on SQLite, all else waits for it. */
  write<Result>(work: Write<Result>): Promise<Result>;
  /** Inside a write, lines it up behind any process's other writes that name the same thing. */
  lock(db: Sql, name: string): Promise<void>;
  /** Hears the signals of every process that shares this database. */
  listen(listener: (signals: Signal[]) => void): void;
  /** Holds up no write. */
  snapshot<Result>(read: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  /** A write too large to keep in memory, by the only process that has the database open. */
  bulkWrite<Result>(work: Write<Result>): Promise<Result>;
  /** Inside a write, removes every table. */
  dropTables(db: Sql): Promise<void>;
  /** Inside a write, checks foreign keys after the work, so that rows may come in any order. */
  deferReferences(db: Sql, work: () => Promise<void>): Promise<void>;
  /**
   * Clears what deleted rows left in the database's files, while other writes wait. Resolves to
   * false if some may remain: a backup is still reading them, or `quick` ruled out a long wait.
   */
  eraseDeleted(effort: 'quick' | 'thorough'): Promise<boolean>;
  isOpenElsewhere(): Promise<boolean>;
  close(): Promise<void>;
}

/** A folder that already holds other files keeps the mode that its owner gave it. */
export function makePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).length === 0) chmodSync(folder, 0o700);
}

async function openFolder(dataDir: string) {
  makePrivateFolder(dataDir);
  return (await import('./sqlite')).openSqlite(join(dataDir, 'database.sqlite'));
}

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (!databaseUrl) return openFolder(dataDir).catch(blameSetting('DATA_DIR'));
  return (await import('./postgres')).openPostgres(databaseUrl).catch(blameSetting('DATABASE_URL'));
}
