import { can } from '@ttpm/domain/permissions';
import { taskSchema, type Task } from '@ttpm/domain/tasks/schemas';
import { notify } from '../bell/notify';
import { compiled, type Slots } from '../database/compiled';
import { publish, type WriteContext } from '../http/context';
import type { Audience } from '../hub/signals';
import type { StoredTask } from './queries';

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

type TaskNotice = 'task_assigned' | 'task_deadline_moved' | 'task_commented' | 'task_finished';

const findRoles = compiled((db, { employeeIds }: Slots<{ employeeIds: string[] }>) =>
  db
    .selectFrom('employees')
    .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
    .select(['employees.id', 'role'])
    .where('employees.id', 'in', employeeIds)
    .where('status', '!=', 'removed'),
);

/** Rings the bells of those who may still read the task, since a notice shows its title. */
export async function notifyReaders(
  context: WriteContext,
  task: Task,
  kind: TaskNotice,
  employeeIds: (string | null)[],
): Promise<void> {
  const others = employeeIds.flatMap((id) => (id && id !== context.actor.employeeId ? [id] : []));
  if (others.length === 0) return;
  const people = await findRoles(context.db, { employeeIds: others });
  const readers = people.filter(
    ({ id, role }) => id === task.assigneeId || can(role, 'manageTasks'),
  );
  await notify(
    context,
    readers.map(({ id }) => id),
    { kind, details: { title: task.title }, link: `tasks/${task.id}` },
  );
}

export async function notifyOfChange(
  context: WriteContext,
  before: Task | undefined,
  task: StoredTask,
): Promise<void> {
  if (task.archived) return;
  if (task.status === 'done') {
    if (before && before.status !== 'done') {
      await notifyReaders(context, task, 'task_finished', [task.creatorId]);
    }
  } else if (before?.assigneeId !== task.assigneeId) {
    await notifyReaders(context, task, 'task_assigned', [task.assigneeId]);
  } else if (before.dueAt !== task.dueAt) {
    await notifyReaders(context, task, 'task_deadline_moved', [task.assigneeId]);
  }
}
