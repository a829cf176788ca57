import type { Notice } from '@ttpm/domain/bell/schemas';
import { can } from '@ttpm/domain/permissions';
import type { Task } from '@ttpm/domain/tasks/schemas';
import type { Tap } from '@ttpm/domain/tasks/taps';
import { isOverdue } from '@ttpm/domain/tasks/task';
import { notify, withdrawNotices } from '../bell/notify';
import { compiled, type Slots } from '../database/compiled';
import type { WriteContext } from '../http/context';
import { membersWhoCan } from '../organizations/members';
import type { StoredTask } from './queries';

// The bell says only what is still true, and every notice in it opens something.

type TaskNotice =
  | 'task_assigned'
  | 'task_deadline_moved'
  | 'task_commented'
  | 'task_photo_added'
  | 'task_finished'
  | 'task_reopened'
  | 'task_overdue'
  | 'task_nudged'
  | 'task_stuck';

/** A job has no name to put in a sentence, so its notices are of kinds that need none. */
const namelessKinds: Record<string, string> = {
  task_assigned: 'task_given',
  task_taken: 'task_dropped',
  task_withdrawn: 'task_dropped',
  task_deadline_moved: 'task_redated',
};

const kindFor = ({ actor }: WriteContext, kind: string) =>
  (actor.employeeId ? undefined : namelessKinds[kind]) ?? kind;

const linkTo = ({ id }: Task) => `tasks/${id}`;

const findRoles = compiled((db, { employeeIds }: Slots<{ employeeIds: string[] }>) =>
  db
    .selectFrom('employees')
    .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
    .select(['employees.id', 'role'])
    .where('employees.id', 'in', employeeIds)
    .where('status', '!=', 'removed'),
);

async function readersAmong({ db }: WriteContext, task: Task, people: (string | null)[]) {
  const employeeIds = people.flatMap((id) => id ?? []);
  if (employeeIds.length === 0) return [];
  return (await findRoles(db, { employeeIds }))
    .filter(({ id, role }) => id === task.assigneeId || can(role, 'manageTasks'))
    .map(({ id }) => id);
}

/** Rings the bells of those who may still read the task, since a notice shows its title. */
export async function notifyReaders(
  context: WriteContext,
  task: Task,
  kind: TaskNotice,
  people: (string | null)[],
  tap?: Tap,
): Promise<void> {
  const others = people.filter((id) => id !== context.actor.employeeId);
  const details = {
    title: task.title,
    ...(kind === 'task_stuck' && { reason: task.stuckReason ?? '' }),
  };
  const readers = await readersAmong(context, task, others);
  await notify(
    context,
    readers,
    { kind: kindFor(context, kind), details, link: linkTo(task) },
    tap,
  );
}

export const withdraw = (context: WriteContext, task: Task, kinds?: TaskNotice[]) =>
  withdrawNotices(context, { link: linkTo(task), kinds });

/** Whoever set the task, or every manager if that person holds it or can no longer read it. */
export async function managersOf(context: WriteContext, task: StoredTask): Promise<string[]> {
  const creator = task.creatorId === task.assigneeId ? null : task.creatorId;
  const readers = await readersAmong(context, task, [creator]);
  return readers.length > 0 ? readers : membersWhoCan(context, 'manageTasks');
}

const isOnTheirList = (task: Task) => !task.archived && task.status !== 'done';

/** Opens the holder's own list, since the task may now be closed to them. */
async function tellItIsGone(
  context: WriteContext,
  task: Task,
  kind: 'task_taken' | 'task_withdrawn',
  tap?: Tap,
) {
  if (!isOnTheirList(task)) return;
  const notice = { kind: kindFor(context, kind), details: { title: task.title }, link: 'my-tasks' };
  await notify(context, [task.assigneeId], notice, tap);
}

async function withdrawUntrue(context: WriteContext, before: StoredTask, task: Task) {
  const kinds: TaskNotice[] = [];
  if (before.stuckAt && !task.stuckAt) kinds.push('task_stuck');
  // A Done that was tapped in time may arrive after the deadline.
  const wasLate = isOverdue({ ...task, status: 'todo' }, task.completedAt ?? context.now);
  if (before.overdueTold && !wasLate) kinds.push('task_overdue');
  if (kinds.length > 0) await withdraw(context, task, kinds);
}

async function notifyOfHandOver(context: WriteContext, before: Task, task: Task, tap: Tap) {
  const former = before.assigneeId;
  if (former) {
    const stillReads = (await readersAmong(context, task, [former])).length > 0;
    if (!stillReads) await withdrawNotices(context, { link: linkTo(task), employeeId: former });
    await tellItIsGone(context, before, 'task_taken', tap);
  }
  if (isOnTheirList(task)) {
    await notifyReaders(context, task, 'task_assigned', [task.assigneeId], tap);
  }
}

export async function notifyOfChange(
  context: WriteContext,
  before: StoredTask,
  task: StoredTask,
  tap: Tap,
): Promise<void> {
  if (context.actor.role === 'personal') return;
  const tell = (kind: TaskNotice, people: (string | null)[]) =>
    notifyReaders(context, task, kind, people, tap);
  const keepsHolder = before.assigneeId === task.assigneeId;

  await withdrawUntrue(context, before, task);
  if (!keepsHolder) await notifyOfHandOver(context, before, task, tap);
  if (before.completedAt && !task.completedAt) {
    const heardItFinished = await withdraw(context, task, ['task_finished']);
    const holder = keepsHolder ? task.assigneeId : null;
    if (!task.archived) await tell('task_reopened', [holder, ...heardItFinished]);
  } else if (task.archived) {
    if (keepsHolder) await tellItIsGone(context, before, 'task_withdrawn', tap);
  } else if (task.completedAt) {
    if (before.completedAt) return;
    await withdraw(context, task, ['task_reopened']);
    // A routine's tasks would fill the bell every day, and its page already shows them.
    if (!task.routineId) await tell('task_finished', [task.creatorId]);
  } else if (keepsHolder && before.archived) {
    await tell('task_assigned', [task.assigneeId]);
  } else if (keepsHolder && before.dueAt !== task.dueAt) {
    await tell('task_deadline_moved', [task.assigneeId]);
  }
}

export const notifyOfDeletion = (context: WriteContext, task: Task) =>
  tellItIsGone(context, task, 'task_withdrawn');

/** One notice for each holder, however many of the new tasks are theirs. */
export async function notifyOfNew(context: WriteContext, tasks: Task[], tap: Tap): Promise<void> {
  const open = tasks.filter(isOnTheirList);
  for (const holder of new Set(open.map(({ assigneeId }) => assigneeId))) {
    const [first, ...more] = open.filter(({ assigneeId }) => assigneeId === holder);
    if (!first) continue;
    const notice: Pick<Notice, 'kind' | 'details' | 'link'> =
      more.length === 0
        ? {
            kind: kindFor(context, 'task_assigned'),
            details: { title: first.title },
            link: linkTo(first),
          }
        : { kind: 'tasks_assigned', details: { number: `${more.length + 1}` }, link: 'my-tasks' };
    await notify(context, [holder], notice, tap);
  }
}
