import { sql } from 'kysely';
import { listTables } from '../database/catalog';
import type { Sql } from '../database/database';
import { appliedMigrations, applyMigrations, refuseNewer } from '../database/migrate';
import { messageOf } from '../log';
import { backUp, type BackupServices } from './folder';
import { readBackup, type Batch } from './format';

async function holdsData(db: Sql): Promise<boolean> {
  const applied = await appliedMigrations(db);
  refuseNewer(applied, 'database');
  if (applied.length > 0) {
    return Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
  }
  if ((await listTables(db)).length === 0) return false;
  throw new Error("The database holds another program's tables. Restore into an empty one.");
}

async function insertBatch(db: Sql, { table, columns, rows }: Batch) {
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    values ${sql.join(rows.map((row) => sql`(${sql.join(row)})`))}
  `.execute(db);
}

/** Replaces everything in one transaction, so a failure at any point leaves what was there. */
export async function restore(services: BackupServices, file: string, { force = false } = {}) {
  const { database } = services;
  const { createdAt, migrations } = await readBackup(file).catch((error) => {
    throw new Error(`${file} is damaged or unreadable (${messageOf(error)}). Nothing was changed.`);
  });
  refuseNewer(migrations, 'backup');
  const overwrites = await holdsData(database.db);
  if (overwrites && !force) {
    throw new Error('The database already holds data. Add --force to replace it with the backup.');
  }
  if (await database.isOpenElsewhere()) {
    throw new Error('A running server is using the database. Stop it, then restore.');
  }
  const replacedCopy = overwrites ? await backUp(services, 'before-restore') : undefined;

  const leftOut = new Set<string>();
  await database.write(async (db) => {
    await database.lock(db, 'schema');
    await database.dropTables(db);
    // The rows go into the tables of their own release, and are then upgraded like any others.
    await applyMigrations(db, migrations);
    const known = new Set((await listTables(db)).map(({ name }) => name));
    await database.deferReferences(db, async () => {
      await readBackup(file, async (batch) => {
        if (known.has(batch.table)) await insertBatch(db, batch);
        else leftOut.add(batch.table);
      });
    });
    await applyMigrations(db);
  });
  return { createdAt, replacedCopy, leftOut: [...leftOut] };
}
