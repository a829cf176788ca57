import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { Activity, Task } from '@ttpm/domain/tasks/schemas';
import type { Tap } from '@ttpm/domain/tasks/taps';
import type { Selectable } from 'kysely';
import { compiled, type Slots } from '../database/compiled';
import { insertAll } from '../database/insertAll';
import { mapPage, readPage } from '../database/paging';
import type { ReadContext, WriteContext } from '../http/context';
import type { TaskTables } from './tables';

type Entry = Pick<Activity, 'kind'> &
  Partial<Pick<Activity, 'id' | 'text' | 'changes'>> & { task: Task; authorId?: string | null };

const insertOne = compiled((db, row: Slots<Selectable<TaskTables['taskActivity']>>) =>
  db.insertInto('taskActivity').values(row),
);

/** Adds to the feeds of team tasks, by default as the caller and now. Personal tasks have none. */
export async function recordActivity(
  { db, actor, now }: WriteContext,
  entries: Entry[],
  { at, waited }: Tap = { at: now, waited: false },
): Promise<void> {
  const rows = entries.flatMap((entry) => {
    const { id = randomUUID(), task, kind, text = '', changes = {} } = entry;
    const authorId = entry.authorId ?? actor.employeeId;
    if (!authorId) return [];
    // Within one millisecond, a report follows the version that it was made on.
    const isReport = !['created', 'repeated', 'scheduled', 'changed'].includes(kind);
    return {
      id,
      taskId: task.id,
      projectId: task.projectId,
      authorId,
      kind,
      text,
      changes: JSON.stringify(changes),
      position: `${at}${String(task.version).padStart(10, '0')}${Number(isReport)}`,
      createdAt: at,
      waited: Number(waited),
    };
  });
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
    .where(`taskActivity.${of}`, '=', id)
    // Only the project that a task left needs this entry. The task's own feed has the move.
    .$if(of === 'taskId', (feed) => feed.where('taskActivity.kind', '!=', 'movedOut'));
  return mapPage(await readPage(rows, paging, ['position', 'taskActivity.id'], 'desc'), (row) => ({
    ...row,
    waited: row.waited === 1,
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
