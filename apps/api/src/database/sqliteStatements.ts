import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/**
 * The driver adds a row's properties one at a time. Filling in a copy of a blank row takes a third
 * less CPU: 0.34 ms against 0.53 ms to read and send 50 rows of 22 columns.
 */
function rowMaker(statement: Sqlite.Statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return (values: unknown[]) => {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = values[at]));
    return row;
  };
}

function forKysely(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  let [width, toRow] = [statement.columns().length, rowMaker(statement)];
  return {
    reader: true,
    all(parameters) {
      const rows = statement.raw().all(parameters) as unknown[][];
      // A migration may have changed what `select *` gives.
      if (rows[0] && rows[0].length !== width)
        [width, toRow] = [rows[0].length, rowMaker(statement)];
      return rows.map(toRow);
    },
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

/** Prepares each text of SQL once. */
export function statementCache(connection: Sqlite.Database) {
  const statements = new LRUCache<string, SqliteStatement>({ max: 500 });
  return (sql: string) => {
    let statement = statements.get(sql);
    if (!statement) statements.set(sql, (statement = forKysely(connection.prepare(sql))));
    return statement;
  };
}
