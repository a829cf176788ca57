import type { Page, PageQuery } from '@ttpm/domain/fields';
import { can } from '@ttpm/domain/permissions';
import { firstDoneUrgency, urgencyDueAt } from '@ttpm/domain/tasks/listing';
import type { Task, TaskFilter } from '@ttpm/domain/tasks/schemas';
import { foldForSearch } from '@ttpm/domain/text';
import { sql } from 'kysely';
import { mapPage, readPage } from '../database/paging';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import type { TaskLineage } from './tables';

export type StoredTask = Task & TaskLineage;

const storedColumns = [
  'tasks.id',
  'workspaceId',
  'projectId',
  'projects.name as projectName',
  'assigneeId',
  'employees.name as assigneeName',
  'title',
  'notes',
  'dueAt',
  'reminderMinutes',
  'repeat',
  'priority',
  'status',
  'tasks.archived',
  'completedAt',
  'tasks.createdAt',
  'updatedAt',
  'tasks.version',
  'urgency',
  'creatorId',
  'repeatDay',
  'successorId',
] as const;

export function selectTasks({ db, actor }: ReadContext) {
  return db
    .selectFrom('tasks')
    .leftJoin('projects', 'projects.id', 'tasks.projectId')
    .leftJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select(storedColumns)
    .where('workspaceId', '=', actor.workspaceId);
}

export function toTask(row: Omit<StoredTask, 'archived'> & { archived: number }): StoredTask {
  return { ...row, archived: row.archived === 1 };
}

export async function findTask(context: ReadContext, id: string): Promise<StoredTask | undefined> {
  const row = await selectTasks(context).where('tasks.id', '=', id).executeTakeFirst();
  return row && toTask(row);
}

/** The task, if the caller manages tasks or holds this one. */
export async function readTask(context: ReadContext, { id }: { id: string }): Promise<StoredTask> {
  const { actor } = context;
  const task = await findTask(context, id);
  if (!task) throw notFound();
  if (can(actor.role, 'manageTasks') || task.assigneeId === ownEmployeeId(actor)) return task;
  throw forbidden();
}

/** For a repeated write: the task may have been handed to someone else since. */
export async function recheckTask(context: ReadContext, input: { id: string }): Promise<void> {
  if (!can(context.actor.role, 'manageTasks')) await readTask(context, input);
}

export async function listTasks(
  context: ReadContext,
  filter: TaskFilter & PageQuery,
): Promise<Page<Task>> {
  const { actor, now } = context;
  const { projectId, assigneeId, status, priority, overdue, unassigned, search } = filter;
  let rows = selectTasks(context).where('tasks.archived', '=', Number(filter.archived ?? false));

  if (!can(actor.role, 'manageTasks')) rows = rows.where('assigneeId', '=', ownEmployeeId(actor));
  if (projectId) rows = rows.where('projectId', '=', projectId);
  if (assigneeId) rows = rows.where('assigneeId', '=', assigneeId);
  if (status) rows = rows.where('status', '=', status);
  if (priority) rows = rows.where('priority', '=', priority);
  if (unassigned !== undefined) rows = rows.where('assigneeId', unassigned ? 'is' : 'is not', null);
  if (overdue !== undefined) rows = rows.where('urgency', overdue ? '<' : '>=', urgencyDueAt(now));
  // A status also names a range of the index, so finished tasks are never read to find open ones.
  const open = filter.open ?? (status && status !== 'done');
  if (open !== undefined) rows = rows.where('urgency', open ? '<' : '>=', firstDoneUrgency);
  for (const word of search ? foldForSearch(search).split(' ') : []) {
    const pattern = `%${word.replace(/[%_!]/g, '!$&')}%`;
    rows = rows.where(sql<boolean>`"searchedText" like ${pattern} escape '!'`);
  }
  return mapPage(await readPage(rows, filter, ['urgency', 'tasks.id']), toTask);
}
