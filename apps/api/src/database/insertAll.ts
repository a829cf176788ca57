import type { Insertable } from 'kysely';
import type { Sql } from './database';
import type { Tables } from './tables';

/** Keeps a statement of the widest table within both databases' limits on bound values. */
const rowsPerInsert = 500;

/** Inserts any number of rows, none included. */
export async function insertAll<Table extends keyof Tables>(
  db: Sql,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (let first = 0; first < rows.length; first += rowsPerInsert) {
    const batch = rows.slice(first, first + rowsPerInsert);
    await db.insertInto(table).values(batch).execute();
  }
}
