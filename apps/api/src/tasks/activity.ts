import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { Activity, Task } from '@ttpm/domain/tasks/schemas';
import { compiled, type Slots } from '../database/compiled';
import { insertAll } from '../database/insertAll';
import { mapPage, readPage } from '../database/paging';
import type { ReadContext, WriteContext } from '../http/context';
import type { TaskTables } from './tables';

type Entry = { task: Task } & Pick<Activity, 'kind'> &
  Partial<Pick<Activity, 'id' | 'text' | 'changes'>>;

const insertOne = compiled((db, row: Slots<TaskTables['taskActivity']>) =>
  db.insertInto('taskActivity').values(row),
);

/** Adds to the feeds of team tasks. Personal tasks have none. */
export async function recordActivity(
  { db, actor, now }: WriteContext,
  entries: Entry[],
): Promise<void> {
  const authorId = actor.employeeId;
  if (!authorId) return;
  const rows = entries.map(({ id = randomUUID(), task, kind, text = '', changes = {} }) => ({
    id,
    taskId: task.id,
    projectId: task.projectId,
    authorId,
    kind,
    text,
    changes: JSON.stringify(changes),
    // A comment follows the version that it was made on.
    position: `${now}${String(task.version).padStart(10, '0')}${Number(kind === 'comment')}`,
    createdAt: now,
  }));
  if (rows.length === 1 && rows[0]) return void (await insertOne(db, rows[0]));
  await insertAll(db, 'taskActivity', rows);
}

/** The feed of one task or one project, newest first. */
export async function listActivity(
  { db }: ReadContext,
  of: 'taskId' | 'projectId',
  { id, ...paging }: PageQuery & { id: string },
): Promise<Page<Activity>> {
  const rows = db
    .selectFrom('taskActivity')
    .innerJoin('tasks', 'tasks.id', 'taskActivity.taskId')
    .innerJoin('employees', 'employees.id', 'taskActivity.authorId')
    .selectAll('taskActivity')
    .select(['tasks.title as taskTitle', 'employees.name as authorName'])
    .where(`taskActivity.${of}`, '=', id);
  return mapPage(await readPage(rows, paging, ['position', 'taskActivity.id'], 'desc'), (row) => ({
    ...row,
    changes: JSON.parse(row.changes) as Activity['changes'],
  }));
}

export async function commentersOn({ db }: ReadContext, task: Task): Promise<string[]> {
  const rows = await db
    .selectFrom('taskActivity')
    .select('authorId')
    .distinct()
    .where('taskId', '=', task.id)
    .where('kind', '=', 'comment')
    .execute();
  return rows.map(({ authorId }) => authorId);
}
