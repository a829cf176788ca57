import { can } from '@ttpm/domain/permissions';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { compiled, type Operand, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import type { TaskLineage, TaskRow } from './tables';

export type StoredTask = Task & TaskLineage;

const storedColumns = [
  'tasks.id',
  'workspaceId',
  'projectId',
  'projects.name as projectName',
  'assigneeId',
  'employees.name as assigneeName',
  'title',
  'tasks.notes',
  'tasks.dueAt',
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
  'tasks.creatorId',
  'repeatDay',
  'successorId',
  'tasks.revision',
  'tasks.steps',
  'tasks.needsPhoto',
  'tasks.photos',
  'stuckReason',
  'stuckAt',
  'routineId',
  'routineDate',
  'missedAt',
  'statusAt',
  'countedAt',
  'overdueTold',
] as const;

export function selectTasks(db: Sql, workspaceId: Operand<string>) {
  return db
    .selectFrom('tasks')
    .leftJoin('projects', 'projects.id', 'tasks.projectId')
    .leftJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select(storedColumns)
    .where('workspaceId', '=', workspaceId);
}

export function toTask(row: TaskRow): StoredTask {
  return {
    ...row,
    archived: row.archived === 1,
    needsPhoto: row.needsPhoto === 1,
    overdueTold: row.overdueTold === 1,
    steps: JSON.parse(row.steps) as Task['steps'],
    photos: JSON.parse(row.photos) as Task['photos'],
  };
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
