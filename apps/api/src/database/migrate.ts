import type { Migration } from 'kysely';
import type { BackupRules } from './backupRules';
import { listTables } from './catalog';
import { primary } from './columns';
import type { Database, Sql } from './database';
import * as accounts from './migrations/0001-accounts';
import * as organizations from './migrations/0002-organizations';
import * as tasks from './migrations/0003-tasks';
import * as schedule from './migrations/0004-schedule';
import * as attendance from './migrations/0005-attendance';
import * as leave from './migrations/0006-leave';
import * as payroll from './migrations/0007-payroll';
import * as books from './migrations/0008-books';
import * as profiles from './migrations/0009-profiles';
import * as jobs from './migrations/0010-jobs';
import * as signIn from './migrations/0011-sign-in';
import * as backups from './migrations/0012-backups';
import * as staffList from './migrations/0013-staff-list';
import * as rota from './migrations/0014-rota';
import * as workingDay from './migrations/0015-attendance';
import * as latePay from './migrations/0016-pay';
import * as taskReports from './migrations/0017-tasks';
import * as routines from './migrations/0018-routines';
import * as kiosks from './migrations/0019-kiosks';
import * as monthEnd from './migrations/0020-books';

/** Applied in this order. A released migration never changes. */
const migrations: Record<string, Migration & { inBackups?: BackupRules }> = {
  '0001-accounts': accounts,
  '0002-organizations': organizations,
  '0003-tasks': tasks,
  '0004-schedule': schedule,
  '0005-attendance': attendance,
  '0006-leave': leave,
  '0007-payroll': payroll,
  '0008-books': books,
  '0009-profiles': profiles,
  '0010-jobs': jobs,
  '0011-sign-in': signIn,
  '0012-backups': backups,
  '0013-staff-list': staffList,
  '0014-rota': rota,
  '0015-attendance': workingDay,
  '0016-pay': latePay,
  '0017-tasks': taskReports,
  '0018-routines': routines,
  '0019-kiosks': kiosks,
  '0020-books': monthEnd,
};

/** Secrets are left out of an older release's data too, whichever migration names them. */
export const leftOutOfBackups = new Set(
  Object.values(migrations).flatMap(({ inBackups }) => inBackups?.leftOut ?? []),
);

/** Follows the data's own migrations, so that its release can read the backup made before an upgrade. */
export const keptOnceInBackups = (applied: string[]) =>
  new Set(applied.flatMap((name) => migrations[name]?.inBackups?.keptOnce ?? []));

/** Lists the migrations that a database has had. */
export const migrationsTable = 'migrations';

export async function appliedMigrations(db: Sql): Promise<string[]> {
  if (!(await listTables(db)).some(({ name }) => name === migrationsTable)) return [];
  const rows = await db.selectFrom(migrationsTable).select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}

export function refuseNewer(applied: string[], what: 'database' | 'backup'): void {
  if (applied.every((name) => name in migrations)) return;
  throw new Error(`This ${what} comes from a newer release. Upgrade first. Nothing was changed.`);
}

/**
 * Runs inside the caller's write. Kysely's own migrator uses no transaction on SQLite, where a
 * crash would leave half a migration behind.
 */
export async function applyMigrations(db: Sql, wanted = Object.keys(migrations)): Promise<void> {
  const applied = await appliedMigrations(db);
  if (applied.length === 0) {
    await db.schema.createTable(migrationsTable).addColumn('name', 'text', primary).execute();
  }
  for (const [name, { up }] of Object.entries(migrations)) {
    if (!wanted.includes(name) || applied.includes(name)) continue;
    await up(db);
    await db.insertInto(migrationsTable).values({ name }).execute();
  }
}

/** Brings the database up to date, whole or not at all. `beforeUpgrade` runs if it holds older data. */
export function migrate(database: Database, beforeUpgrade: () => Promise<unknown>): Promise<void> {
  return database.write(async (db) => {
    await database.lock(db, 'schema');
    const applied = await appliedMigrations(db);
    refuseNewer(applied, 'database');
    if (applied.length === Object.keys(migrations).length) return;
    if (applied.length > 0) await beforeUpgrade();
    await applyMigrations(db);
  });
}
