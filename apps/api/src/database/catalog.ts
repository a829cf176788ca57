import { sql } from 'kysely';
import type { Sql } from './database';

/** The tables that the database itself reports, so that a new one is never left out of a backup. */
export async function listTables(db: Sql): Promise<{ name: string; columns: string[] }[]> {
  const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
  // Only PostgreSQL has schemas, and the other ones are not this server's.
  const current = tables[0]?.schema
    ? (await sql<{ name: string }>`select current_schema() as name`.execute(db)).rows[0]
    : undefined;
  return tables
    .filter(({ schema }) => schema === current?.name)
    .map(({ name, columns }) => ({ name, columns: columns.map((column) => column.name) }));
}
