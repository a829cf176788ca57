import { sql } from 'kysely';
import { listTables } from './catalog';
import type { Database, Row, Sql } from './database';

async function* batchesOf(db: Sql, table: string, size: number) {
  await sql`declare batches no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(size)} from batches`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(db);
}

export function snapshotsOf(db: Sql): Database['snapshot'] {
  return (read) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((held) => read({ db: held, batchesOf: (...what) => batchesOf(held, ...what) }));
}

export async function dropTables(db: Sql): Promise<void> {
  for (const { name } of await listTables(db)) await db.schema.dropTable(name).cascade().execute();
}

/** Takes the foreign keys off and puts them back, which checks every row, as pg_restore does. */
export async function deferReferences(db: Sql, work: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select relname as owner, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid)
  `.execute(db);
  for (const { owner, name } of keys) {
    await db.schema.alterTable(owner).dropConstraint(name).execute();
  }
  await work();
  for (const { owner, name, definition } of keys) {
    await sql`
      alter table ${sql.id(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}
    `.execute(db);
  }
}
