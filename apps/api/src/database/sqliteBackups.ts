import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { listTables } from './catalog';
import type { Database, Row } from './database';
import type { Tables } from './tables';

type BackupParts = Pick<
  Database,
  'snapshot' | 'bulkWrite' | 'dropTables' | 'deferReferences' | 'isOpenElsewhere'
>;

const bulkSettings = {
  // The pages that a savepoint changes would otherwise be copied into memory.
  temp_store: 'FILE',
  // Finding a page in the write-ahead log takes longer the more it holds.
  journal_mode: 'DELETE',
  cache_size: -64_000,
};

const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

export function backupParts(connection: Sqlite.Database, write: Database['write']): BackupParts {
  /** Lasts until the transaction ends, whose commit then fails if a reference is broken. */
  const deferChecks = () => connection.pragma('defer_foreign_keys = ON');

  return {
    // In WAL mode a second connection keeps its view while the first goes on writing.
    async snapshot(read) {
      const reader = new Sqlite(connection.name, { readonly: true });
      const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: reader }) });
      async function* batchesOf(table: string, size: number) {
        const query = db.selectFrom(table as keyof Tables).selectAll();
        const batch: Row[] = [];
        for await (const row of query.stream()) {
          if (batch.push(row as Row) === size) yield batch.splice(0);
        }
        if (batch.length > 0) yield batch;
      }
      try {
        reader.exec('begin');
        return await read({ db, batchesOf });
      } finally {
        reader.close();
      }
    },

    async bulkWrite(work) {
      const usual = Object.keys(bulkSettings).map(
        (name) => `${name} = ${connection.pragma(name, { simple: true })}`,
      );
      for (const [name, value] of Object.entries(bulkSettings)) {
        connection.pragma(`${name} = ${value}`);
      }
      try {
        return await write(work);
      } finally {
        for (const setting of usual) connection.pragma(setting);
      }
    },

    async dropTables(db) {
      deferChecks();
      const left = new Set((await listTables(db)).map(({ name }) => name));
      const referrers = connection
        .prepare(
          `select own.name from sqlite_schema own, pragma_foreign_key_list(own.name) reference
           where reference."table" = ? and own.name != reference."table"`,
        )
        .pluck();
      // A table goes after those that refer to it, or its cascades would lead to missing tables.
      async function drop(table: string) {
        if (!left.delete(table)) return;
        for (const referrer of referrers.all(table)) await drop(String(referrer));
        await db.schema.dropTable(table).execute();
      }
      for (const table of left) await drop(table);
    },

    // Each new row is searched for among those that refer to its table. Without an index on every
    // reference, which older releases lack, the time grows with the square of the data.
    async deferReferences(_db, work) {
      deferChecks();
      const unindexed = connection
        .prepare<[], { owner: string; column: string }>(
          `select own.name as owner, reference."from" as column
           from sqlite_schema own, pragma_foreign_key_list(own.name) reference
           where own.type = 'table' and not exists (
             select 1 from pragma_index_list(own.name) list, pragma_index_info(list.name) part
             where part.seqno = 0 and part.name = reference."from"
           )`,
        )
        .all();
      for (const [number, { owner, column }] of unindexed.entries()) {
        connection.exec(`create index loading${number} on ${quoted(owner)} (${quoted(column)})`);
      }
      await work();
      for (const number of unindexed.keys()) connection.exec(`drop index loading${number}`);
    },

    // The exclusive lock is refused while any other connection has the file open.
    async isOpenElsewhere() {
      connection.exec('select 1 from sqlite_schema');
      connection.pragma('locking_mode = EXCLUSIVE');
      try {
        connection.exec('begin immediate; commit');
        return false;
      } catch (error) {
        if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return true;
        throw error;
      } finally {
        connection.pragma('locking_mode = NORMAL');
        connection.exec('select 1 from sqlite_schema');
      }
    },
  };
}
