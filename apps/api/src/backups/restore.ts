import type { Kysely } from 'kysely';
import { listTables } from '../database/catalog';
import type { Database, Sql } from '../database/database';
import { appliedMigrations, applyMigrations, refuseNewer } from '../database/migrate';
import type { BackupServices } from './backupServices';
import { backUp } from './folder';
import { isLeftOut, type Batch } from './format';
import { openSource, type Source } from './source';
import { noteUpkeep } from './upkeep';

interface RestoreOptions {
  force?: boolean;
  secretKeys?: string[];
  skipLostPhotos?: boolean;
}

/** A backup's tables are those of its own release, which today's types don't describe. */
const untyped = (db: Sql) => db as unknown as Kysely<Record<string, Record<string, unknown>>>;

async function holdsData(db: Sql): Promise<boolean> {
  const applied = await appliedMigrations(db);
  refuseNewer(applied, 'database');
  if (applied.length > 0) {
    return Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
  }
  if ((await listTables(db)).length === 0) return false;
  throw new Error("The database holds another program's tables. Restore into an empty one.");
}

async function insertBatch(db: Sql, source: Source, { table, columns, rows }: Batch) {
  const wanted = [...columns.entries()].filter(([, column]) => !isLeftOut(table, column));
  if (wanted.length === 0) return;
  const values = [];
  for (const row of rows) {
    const fields: Record<string, unknown> = {};
    for (const [at, column] of wanted) {
      const cell = row[at];
      fields[column] = cell && typeof cell === 'object' ? await source.contentOf(cell) : cell;
    }
    values.push(fields);
  }
  await untyped(db).insertInto(table).values(values).execute();
}

/** Returns the names of the backup's tables that are not this server's. */
async function loadRows(database: Database, db: Sql, source: Source): Promise<string[]> {
  const known = new Set((await listTables(db)).map(({ name }) => name));
  const unknown = new Set<string>();
  const withLostPhoto: { table: string; id: unknown }[] = [];
  await database.deferReferences(db, async () => {
    await source.readBatches(async (batch) => {
      const { table, columns, rows } = batch;
      if (!known.has(table)) return void unknown.add(table);
      await insertBatch(db, source, batch);
      for (const row of rows.filter((cells) => cells.some(source.isLost))) {
        withLostPhoto.push({ table, id: row[columns.indexOf('id')] });
      }
    });
  });
  // They are loaded and then deleted, so that the rows which refer to them follow.
  for (const { table, id } of withLostPhoto) {
    await untyped(db).deleteFrom(table).where('id', '=', id).execute();
  }
  return [...unknown];
}

function refuseLostPhotos({ lostPhotos }: Source) {
  if (lostPhotos.size === 0) return;
  const [reason] = lostPhotos.values();
  throw new Error(
    `${lostPhotos.size} of the backup's photos could not be read (${reason}). Put its photos ` +
      'folder beside it, or add --skip-lost-photos to restore without them. Nothing was changed.',
  );
}

/** Replaces everything in one transaction, so a failure at any point leaves what was there. */
export async function restore(services: BackupServices, file: string, options?: RestoreOptions) {
  const { database, clock } = services;
  const { force, secretKeys = [], skipLostPhotos } = options ?? {};
  const source = await openSource(file, secretKeys);
  const { createdAt, migrations } = source;
  refuseNewer(migrations, 'backup');
  if (!skipLostPhotos) refuseLostPhotos(source);
  const overwrites = await holdsData(database.db);
  if (overwrites && !force) {
    throw new Error('The database already holds data. Add --force to replace it with the backup.');
  }
  if (await database.isOpenElsewhere()) {
    throw new Error('A running server is using the database. Stop it, then restore.');
  }
  const replacedCopy = overwrites ? await backUp(services, 'before-restore') : undefined;

  return database.bulkWrite(async (db) => {
    await database.lock(db, 'schema');
    await database.dropTables(db);
    // The rows go into the tables of their own release, and are then upgraded like any others.
    await applyMigrations(db, migrations);
    const unknownTables = await loadRows(database, db, source);
    await applyMigrations(db);
    await noteUpkeep(db, {
      restored: new Date(clock()).toISOString(),
      restoredBackupMade: createdAt,
      backedUp: createdAt,
    });
    return { createdAt, replacedCopy, unknownTables, lostPhotos: source.lostPhotos.size };
  });
}
