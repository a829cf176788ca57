import type { Deleted } from '@ttpm/domain/fields';
import { can } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { taskSchema, type Task, type TaskUpdate } from '@ttpm/domain/tasks/schemas';
import { tapOf } from '@ttpm/domain/tasks/taps';
import {
  applyTaskChanges,
  checkReminder,
  checkStatusMove,
  lacksPhoto,
  notStuck,
} from '@ttpm/domain/tasks/task';
import { dateIn } from '@ttpm/domain/zones';
import type { WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { withIds } from './create';
import { checkLinks, findAssignable } from './links';
import { notifyOfChange, notifyOfDeletion, withdraw } from './notices';
import { readTask, selectTasks, toTask, type StoredTask } from './queries';
import { draftSuccessor, takeBackSuccessor } from './repeats';
import { insertTasks, removeTask, replaceTask, reviseTask } from './store';

/** Reopening takes back a successor that nobody has touched, and never gives work to a leaver. */
async function reopen(context: WriteContext, task: StoredTask): Promise<StoredTask> {
  const reopened = (await takeBackSuccessor(context, task)) ? { ...task, successorId: null } : task;
  const { assigneeId } = task;
  const heldByAnother = assigneeId && assigneeId !== context.actor.employeeId;
  if (heldByAnother && !(await findAssignable(context, assigneeId))) {
    return { ...reopened, assigneeId: null, assigneeName: null };
  }
  return reopened;
}

function checkProof({ actor }: WriteContext, before: Task, task: Task, photoId?: string) {
  const isFinishedWithout =
    !before.completedAt && task.completedAt && lacksPhoto(task, actor.employeeId);
  if (isFinishedWithout || (photoId && !task.photos.some(({ id }) => id === photoId))) {
    throw new Refusal('photo_needed', 'Add a photo before finishing this task.');
  }
}

export async function updateTask(
  context: WriteContext,
  { id, version, waitedMs, successorId, photoId, ...changes }: TaskUpdate & { id: string },
): Promise<Task> {
  const { actor, now } = context;
  const before = await readTask(context, { id });
  const onlyStatus = Object.keys(changes).every((field) => field === 'status');
  if (!onlyStatus && !can(actor.role, 'manageTasks')) throw forbidden();
  checkVersion(taskSchema.parse(before), version);

  const movesStatus = (changes.status ?? before.status) !== before.status;
  const previous = movesStatus ? (before.statusAt ?? before.createdAt) : before.updatedAt;
  const tap = tapOf(now, waitedMs, previous);
  checkStatusMove(before, changes, tap.at);
  checkReminder(changes, before);

  const names = await checkLinks(context, changes, before);
  const steps = changes.steps && withIds(changes.steps);
  let task: StoredTask = {
    ...before,
    ...applyTaskChanges(before, { ...changes, ...names, steps }, tap.at),
    version: version + 1,
  };
  checkProof(context, before, task, photoId);
  if (movesStatus) task.statusAt = tap.at;
  if (task.dueAt !== before.dueAt) task.overdueTold = false;
  const dueDate = ({ dueAt }: Task) => dueAt && dateIn(dueAt, actor.timeZone);
  if (task.repeatDay && dueDate(task) !== dueDate(before)) task.repeatDay = null;
  if (before.completedAt && !task.completedAt) task = await reopen(context, task);

  const successor = await draftSuccessor(context, before, task, successorId);
  if (successor) task.successorId = successor.id;
  task = await replaceTask(context, before, task, tap);
  // Done in time after all, so its routine no longer counts it as missed.
  if (before.missedAt && task.completedAt) {
    await context.db
      .updateTable('routineTasks')
      .set({ wasMissed: 0 })
      .where('taskId', '=', id)
      .execute();
  }
  if (successor) await insertTasks(context, [successor], 'repeated', tap);
  await notifyOfChange(context, before, task, tap);
  return task;
}

/** Archives a routine's task as missed. The version stays, so that a Done on its way still counts. */
export async function markMissed(context: WriteContext, task: StoredTask, missedAt: string) {
  if (task.stuckAt) await withdraw(context, task, ['task_stuck']);
  return reviseTask(context, task, { ...notStuck, archived: true, missedAt });
}

export async function deleteTask(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  const task = await readTask(context, { id });
  checkVersion(taskSchema.parse(task), version);
  await removeTask(context, task);
  await notifyOfDeletion(context, task);

  // The task before it in a repeat now leads to the one after it, or is free to make another.
  const earlier = await selectTasks(context.db, task.workspaceId)
    .where('successorId', '=', id)
    .executeTakeFirst();
  if (earlier) await reviseTask(context, toTask(earlier), { successorId: task.successorId });
  return { id, deleted: true };
}
