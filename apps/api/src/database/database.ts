import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Kysely } from 'kysely';
import type { Signal } from '../hub/signals';
import type { Settings } from '../settings';
import type { Tables } from './tables';

export type Sql = Kysely<Tables>;

/** Work inside one transaction. What it adds to `signals` is published once that has committed. */
export type Write<Result> = (db: Sql, signals: Signal[]) => Promise<Result>;

export interface Database {
  /** For reads. Inside a write, use the handle that the write is given. */
  db: Sql;
  /** The work should wait for nothing but the database: on SQLite, all else waits for it. */
  write<Result>(work: Write<Result>): Promise<Result>;
  /** Hears the signals of every process that shares this database. */
  listen(listener: (signals: Signal[]) => void): void;
  close(): Promise<void>;
}

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).openSqlite(join(dataDir, 'database.sqlite'));
}
