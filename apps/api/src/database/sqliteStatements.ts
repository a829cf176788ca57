import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/**
 * The driver builds a row one property at a time, which takes longer than most queries. One object
 * literal for each statement takes next to nothing. The column names come from the server's own SQL.
 */
function rowMaker(statement: Sqlite.Statement) {
  const fields = statement.columns().map(({ name }, at) => `${JSON.stringify(name)}: row[${at}]`);
  return new Function('row', `return { ${fields.join(', ')} };`) as (row: unknown) => unknown;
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
