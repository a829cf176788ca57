import { randomUUID } from 'node:crypto';
import type { Deleted } from '@ttpm/domain/fields';
import { can } from '@ttpm/domain/permissions';
import { nextOccurrence } from '@ttpm/domain/tasks/repeats';
import { taskSchema, type NewTask, type Task, type TaskChanges } from '@ttpm/domain/tasks/schemas';
import { applyTaskChanges, checkStatusMove, draftTask } from '@ttpm/domain/tasks/task';
import { dateIn } from '@ttpm/domain/zones';
import { claimId } from '../database/ids';
import type { WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { commentersOn } from './activity';
import { notifyOfChange } from './events';
import { checkLinks, findAssignable } from './links';
import { findTask, readTask, type StoredTask } from './queries';
import { insertTask, removeTask, replaceTask } from './store';

export async function createTask(context: WriteContext, input: NewTask): Promise<Task> {
  const { db, actor, now } = context;
  const id = await claimId(db, 'tasks', input.id);
  const task = {
    ...draftTask({ ...input, ...(await checkLinks(context, input)), id }, now),
    creatorId: actor.employeeId,
    repeatDay: null,
    successorId: null,
  };
  await insertTask(context, task, 'created');
  await notifyOfChange(context, undefined, task);
  return task;
}

/** The next occurrence of a task that has just been finished, unless it has had one. */
function successorOf({ actor, now }: WriteContext, task: StoredTask): StoredTask | undefined {
  const next = task.successorId ? undefined : nextOccurrence(task, now, actor.timeZone);
  if (!next) return undefined;
  const fresh = { id: randomUUID(), createdAt: now, version: 1, successorId: null };
  return { ...task, ...next, ...fresh, status: 'todo', completedAt: null };
}

/** Reopening takes back a successor that nobody has touched, and never gives work to a leaver. */
async function reopen(context: WriteContext, task: StoredTask): Promise<StoredTask> {
  const reopened = { ...task };
  const successor = task.successorId ? await findTask(context, task.successorId) : undefined;
  if (successor?.version === 1 && (await commentersOn(context, successor)).length === 0) {
    await removeTask(context, successor);
    reopened.successorId = null;
  }
  const { assigneeId } = task;
  const heldByAnother = assigneeId && assigneeId !== context.actor.employeeId;
  if (heldByAnother && !(await findAssignable(context, assigneeId))) {
    return { ...reopened, assigneeId: null, assigneeName: null };
  }
  return reopened;
}

export async function updateTask(
  context: WriteContext,
  { id, version, ...changes }: TaskChanges & { id: string; version: number },
): Promise<Task> {
  const { actor, now } = context;
  const before = await readTask(context, { id });
  const onlyStatus = Object.keys(changes).every((field) => field === 'status');
  if (!onlyStatus && !can(actor.role, 'manageTasks')) throw forbidden();
  checkVersion(taskSchema.parse(before), version);
  checkStatusMove(before, changes);

  const names = await checkLinks(context, changes, before);
  let task: StoredTask = {
    ...before,
    ...applyTaskChanges(before, { ...changes, ...names }, now),
    version: version + 1,
  };
  const dueDate = ({ dueAt }: Task) => dueAt && dateIn(dueAt, actor.timeZone);
  if (task.repeatDay && dueDate(task) !== dueDate(before)) task.repeatDay = null;
  if (before.status === 'done' && task.status !== 'done') task = await reopen(context, task);

  const finished = before.status !== 'done' && task.status === 'done';
  const successor = finished && !task.archived ? successorOf(context, task) : undefined;
  if (successor) task.successorId = successor.id;
  await replaceTask(context, before, task);
  if (successor) await insertTask(context, successor, 'repeated');
  await notifyOfChange(context, before, task);
  return task;
}

export async function deleteTask(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  const task = await readTask(context, { id });
  checkVersion(taskSchema.parse(task), version);
  await removeTask(context, task);
  return { id, deleted: true };
}
