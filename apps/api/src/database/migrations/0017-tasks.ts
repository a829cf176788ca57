import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import type { BackupRules } from '../backupRules';
import { belongsTo, emptyList, primary, required } from '../columns';

export const inBackups: BackupRules = { keptOnce: ['taskPhotos.thumbnail', 'taskPhotos.bytes'] };

const zeroAtFirst = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

async function widenTasks({ schema }: Kysely<unknown>) {
  const tasks = schema.alterTable('tasks');
  for (const column of ['steps', 'photos']) {
    await tasks.addColumn(column, 'text', emptyList).execute();
  }
  for (const column of ['revision', 'needsPhoto', 'overdueTold']) {
    await tasks.addColumn(column, 'integer', zeroAtFirst).execute();
  }
  const stuck = ['stuckReason', 'stuckAt'];
  const routine = ['routineId', 'routineDate', 'missedAt'];
  for (const column of ['statusAt', 'countedAt', ...stuck, ...routine]) {
    await tasks.addColumn(column, 'text').execute();
  }
  await schema.alterTable('taskActivity').addColumn('waited', 'integer', zeroAtFirst).execute();
}

async function fillTasks(db: Kysely<unknown>) {
  // Nobody's bell should ring for every deadline that passed before the upgrade.
  await sql`update tasks set "overdueTold" = 1
    where "completedAt" is null and "dueAt" < ${new Date().toISOString()}`.execute(db);
  await sql`update tasks set "statusAt" = (
      select max("createdAt") from "taskActivity"
      where "taskId" = tasks.id and changes like '%"status":%'
    ) where version > 1`.execute(db);
  await sql`update tasks set "statusAt" = "completedAt"
    where "statusAt" is null and "completedAt" is not null`.execute(db);
  // A task whose successor was deleted may have another.
  await sql`update tasks set "successorId" = null where "successorId" is not null
    and not exists (select 1 from tasks as later where later.id = tasks."successorId")`.execute(db);
}

async function createPhotos({ schema }: Kysely<unknown>) {
  await schema
    .createTable('taskPhotos')
    .addColumn('id', 'text', primary)
    .addColumn('taskId', 'text', belongsTo('tasks'))
    // No reference: these rows go with their task.
    .addColumn('workspaceId', 'text', required)
    .addColumn('size', 'integer', required)
    // Last, so that SQLite reads the other columns without them.
    .addColumn('thumbnail', 'bytea')
    .addColumn('bytes', 'bytea', required)
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await widenTasks(db);
  await fillTasks(db);
  await createPhotos(db);

  const index = (name: string, table: string, columns: string[]) =>
    db.schema.createIndex(name).on(table).columns(columns);
  await index('photosByTask', 'taskPhotos', ['taskId']).execute();
  await index('photoSizes', 'taskPhotos', ['workspaceId', 'size']).execute();
  await index('noticesByLink', 'notices', ['link', 'kind']).execute();
  await index('tasksBySuccessor', 'tasks', ['successorId'])
    .where(sql<boolean>`"successorId" is not null`)
    .execute();
  await index('stuckTasks', 'tasks', ['workspaceId', 'assigneeId'])
    .where(sql<boolean>`"stuckAt" is not null`)
    .execute();
  await index('tasksToChase', 'tasks', ['dueAt'])
    .where(sql<boolean>`"overdueTold" = 0 and archived = 0 and "completedAt" is null`)
    .execute();
}
