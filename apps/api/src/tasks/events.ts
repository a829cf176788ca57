import { taskSchema, type Task } from '@ttpm/domain/tasks/schemas';
import { publish, type WriteContext } from '../http/context';
import type { Audience } from '../hub/signals';

export function readersOf({ assigneeId }: Task): Audience {
  return { holding: 'manageTasks', employeeIds: [assigneeId] };
}

/** Sends the whole task to its readers, and only its id to someone it was just taken from. */
export function publishTask(context: WriteContext, before: Task | undefined, task: Task): void {
  const { id, version } = task;
  publish(context, 'TaskChanged', { id, version, record: taskSchema.parse(task) }, readersOf(task));
  if (!before?.assigneeId || before.assigneeId === task.assigneeId) return;
  const formerHolder: Audience = { employeeIds: [before.assigneeId], except: 'manageTasks' };
  publish(context, 'TaskChanged', { id, version, gone: true }, formerHolder);
}
