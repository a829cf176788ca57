import type { Page, PageQuery } from '@ttpm/domain/fields';
import { can } from '@ttpm/domain/permissions';
import { firstDoneUrgency, urgencyDueAt } from '@ttpm/domain/tasks/listing';
import type { Task, TaskFilter } from '@ttpm/domain/tasks/schemas';
import { foldForSearch } from '@ttpm/domain/text';
import { sql } from 'kysely';
import { compiled, type Operand, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import { compiledPage, mapPage } from '../database/paging';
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

export function selectTasks(db: Sql, workspaceId: Operand<string>) {
  return db
    .selectFrom('tasks')
    .leftJoin('projects', 'projects.id', 'tasks.projectId')
    .leftJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select(storedColumns)
    .where('workspaceId', '=', workspaceId);
}

export function toTask(row: Omit<StoredTask, 'archived'> & { archived: number }): StoredTask {
  return { ...row, archived: row.archived === 1 };
}

const findRows = compiled((db, { workspaceId, id }: Slots<Pick<Task, 'workspaceId' | 'id'>>) =>
  selectTasks(db, workspaceId).where('tasks.id', '=', id),
);

export async function findTask(
  { db, actor }: ReadContext,
  id: string,
): Promise<StoredTask | undefined> {
  const [row] = await findRows(db, { workspaceId: actor.workspaceId, id });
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

interface Listing extends Omit<TaskFilter, 'search'> {
  workspaceId: string;
  /** Set for a caller who sees only their own tasks. */
  holderId?: string;
  urgencyNow: string;
  patterns: string[];
}

function selectListed(db: Sql, listing: Slots<Listing>) {
  const { holderId, projectId, assigneeId, status, priority, open, overdue, unassigned } = listing;
  let rows = selectTasks(db, listing.workspaceId).where(
    'tasks.archived',
    '=',
    Number(listing.archived ?? false),
  );

  if (holderId) rows = rows.where('assigneeId', '=', holderId);
  if (projectId) rows = rows.where('projectId', '=', projectId);
  if (assigneeId) rows = rows.where('assigneeId', '=', assigneeId);
  if (status) rows = rows.where('status', '=', status);
  if (priority) rows = rows.where('priority', '=', priority);
  if (unassigned !== undefined) rows = rows.where('assigneeId', unassigned ? 'is' : 'is not', null);
  if (overdue !== undefined) rows = rows.where('urgency', overdue ? '<' : '>=', listing.urgencyNow);
  if (open !== undefined) rows = rows.where('urgency', open ? '<' : '>=', firstDoneUrgency);
  for (const pattern of listing.patterns) {
    rows = rows.where(sql<boolean>`"searchedText" like ${pattern} escape '!'`);
  }
  return rows;
}

const readListed = compiledPage(selectListed, ['urgency', 'tasks.id']);

export async function listTasks(
  { db, actor, now }: ReadContext,
  { limit, cursor, search, ...filter }: TaskFilter & PageQuery,
): Promise<Page<Task>> {
  const words = search ? foldForSearch(search).split(' ') : [];
  const listing: Listing = {
    ...filter,
    workspaceId: actor.workspaceId,
    holderId: can(actor.role, 'manageTasks') ? undefined : ownEmployeeId(actor),
    // A status also names a range of the index, so finished tasks are never read to find open ones.
    open: filter.open ?? (filter.status && filter.status !== 'done'),
    urgencyNow: urgencyDueAt(now),
    patterns: words.map((word) => `%${word.replace(/[%_!]/g, '!$&')}%`),
  };
  return mapPage(await readListed(db, listing, { limit, cursor }), toTask);
}
