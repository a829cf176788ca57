import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import * as accounts from './migrations/0001-accounts';
import * as organizations from './migrations/0002-organizations';
import * as tasks from './migrations/0003-tasks';
import * as schedule from './migrations/0004-schedule';
import * as attendance from './migrations/0005-attendance';
import * as leave from './migrations/0006-leave';
import * as payroll from './migrations/0007-payroll';
import * as books from './migrations/0008-books';
import * as profiles from './migrations/0009-profiles';

/** Applied in the order of their names. A released migration never changes. */
const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-organizations': organizations,
  '0003-tasks': tasks,
  '0004-schedule': schedule,
  '0005-attendance': attendance,
  '0006-leave': leave,
  '0007-payroll': payroll,
  '0008-books': books,
  '0009-profiles': profiles,
};

export async function migrate({ db }: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
