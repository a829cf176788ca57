import type { ParsedInputOf } from '@ttpm/domain/contract';
import { Refusal } from '@ttpm/domain/refusal';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { tickStep } from '@ttpm/domain/tasks/steps';
import { tapOf } from '@ttpm/domain/tasks/taps';
import { notStuck } from '@ttpm/domain/tasks/task';
import type { WriteContext } from '../http/context';
import { selectPeople } from '../organizations/members';
import { recordActivity } from './activity';
import { managersOf, notifyReaders, withdraw } from './notices';
import { readTask } from './queries';
import { reviseTask } from './store';

// A report adds a fact to a task. It leaves the version alone, so it never conflicts with an edit.

export async function setStepDone(
  context: WriteContext,
  { taskId, stepId, done, waitedMs }: ParsedInputOf<'PUT /tasks/:taskId/steps/:stepId'>,
): Promise<Task> {
  const task = await readTask(context, { id: taskId });
  const step = task.steps.find(({ id }) => id === stepId);
  if (!step) throw new Refusal('step_removed', 'That step is no longer part of the task.');

  const tap = tapOf(context.now, waitedMs, step.changedAt ?? task.createdAt);
  const ticked = tickStep(step, done, context.actor.name || null, tap);
  if (ticked === step) return task;
  return reviseTask(context, task, {
    steps: task.steps.map((each) => (each === step ? ticked : each)),
  });
}

export async function setStuck(
  context: WriteContext,
  { taskId, reason, waitedMs }: ParsedInputOf<'PUT /tasks/:taskId/stuck'>,
): Promise<Task> {
  const before = await readTask(context, { id: taskId });
  if (reason === before.stuckReason) return before;
  const tap = tapOf(context.now, waitedMs, before.stuckAt ?? before.createdAt);
  const kind = reason ? 'stuck' : 'unstuck';
  await recordActivity(context, [{ task: before, kind, text: reason ?? '' }], tap);
  await withdraw(context, before, ['task_stuck']);

  // If the task was closed while this waited on a device, only its feed keeps the reason.
  const isStuck = reason !== null && !before.completedAt && !before.archived;
  const mark = isStuck ? { stuckReason: reason, stuckAt: tap.at } : notStuck;
  const task = await reviseTask(context, before, mark);
  if (isStuck)
    await notifyReaders(context, task, 'task_stuck', await managersOf(context, task), tap);
  return task;
}

async function hasBell({ db, actor }: WriteContext, employeeId: string) {
  const holder = await selectPeople(db, actor.workspaceId)
    .select('userId')
    .where('employees.id', '=', employeeId)
    .executeTakeFirst();
  return holder?.status === 'active' && holder.userId !== null;
}

/** A new nudge takes the place of the last, so that a bell never fills with them. */
export async function nudge(context: WriteContext, { taskId }: { taskId: string }): Promise<Task> {
  const task = await readTask(context, { id: taskId });
  if (task.completedAt || task.archived) {
    throw new Refusal('task_closed', 'This task is no longer open.');
  }
  if (!task.assigneeId || !(await hasBell(context, task.assigneeId))) {
    throw new Refusal('nobody_to_nudge', 'Nobody who uses the app holds this task.');
  }
  await recordActivity(context, [{ task, kind: 'nudged' }]);
  await withdraw(context, task, ['task_nudged']);
  await notifyReaders(context, task, 'task_nudged', [task.assigneeId]);
  return reviseTask(context, task, {});
}
