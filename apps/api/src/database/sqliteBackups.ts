import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { listTables } from './catalog';
import type { Database, Row } from './database';
import type { Tables } from './tables';

type BackupParts = Pick<
  Database,
  'snapshot' | 'dropTables' | 'deferReferences' | 'isOpenElsewhere'
>;

export function backupParts(connection: Sqlite.Database): BackupParts {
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

    async dropTables(db) {
      deferChecks();
      const tables = await listTables(db);
      // Dropping a table with rows would follow its cascades into tables that are already gone.
      for (const { name } of tables) await db.deleteFrom(name as keyof Tables).execute();
      for (const { name } of tables) await db.schema.dropTable(name).execute();
    },

    deferReferences(_db, work) {
      deferChecks();
      return work();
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
