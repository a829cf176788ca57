import { randomUUID } from 'node:crypto';
import { dayMs } from '@ttpm/domain/calendar';
import { taskFields, type NewTask, type Task } from '@ttpm/domain/tasks/schemas';
import type { NewStep } from '@ttpm/domain/tasks/steps';
import { tapOf, type Tap } from '@ttpm/domain/tasks/taps';
import { checkReminder, draftTask, type TaskNames } from '@ttpm/domain/tasks/task';
import { claimId } from '../database/ids';
import type { WriteContext } from '../http/context';
import { checkLinks } from './links';
import { notifyOfNew } from './notices';
import type { StoredTask } from './queries';
import { insertTasks, newlyStored } from './store';

/** A task to be made. Its creator is the caller, unless another is named. */
export type TaskDraft = Omit<NewTask, 'workspaceId' | 'waitedMs'> &
  Partial<Pick<StoredTask, 'creatorId' | 'routineId' | 'routineDate'>>;

/** A new task has no earlier change to stop its date from going back, so this does. */
const maxBackdatingMs = 90 * dayMs;

export const withIds = (steps: NewStep[]) =>
  steps.map(({ id = randomUUID(), text }) => ({ id, text }));

/** The same work to be done afresh: not started, with no ticks, photos or history. */
export const copyOf = (task: Task): TaskDraft => ({
  ...taskFields.parse(task),
  status: 'todo',
  archived: false,
  ...(!task.dueAt && { reminderMinutes: null }),
});

/** Makes any number of tasks in a few statements. `quiet` rings nobody's bell. */
export async function createTasks(
  context: WriteContext,
  drafts: TaskDraft[],
  { quiet = false, tap = { at: context.now, waited: false } }: { quiet?: boolean; tap?: Tap } = {},
): Promise<StoredTask[]> {
  const { db, actor } = context;
  const checked = new Map<string, TaskNames>();
  const tasks: StoredTask[] = [];

  for (const draft of drafts) {
    const { creatorId = actor.employeeId, routineId = null, routineDate = null, ...fields } = draft;
    checkReminder(fields);
    const links = `${fields.assigneeId} ${fields.projectId}`;
    const names = checked.get(links) ?? (await checkLinks(context, fields));
    checked.set(links, names);

    const ids = { id: await claimId(db, 'tasks', fields.id), workspaceId: actor.workspaceId };
    const steps = withIds(fields.steps ?? []);
    const task = draftTask({ ...fields, ...names, ...ids, steps }, tap.at);
    tasks.push(newlyStored({ ...task, routineId, routineDate }, creatorId));
  }
  await insertTasks(context, tasks, 'created', tap);
  if (!quiet) await notifyOfNew(context, tasks, tap);
  return tasks;
}

export async function createTask(
  context: WriteContext,
  { workspaceId, waitedMs, ...draft }: NewTask,
): Promise<Task> {
  const earliest = new Date(Date.parse(context.now) - maxBackdatingMs).toISOString();
  const [task] = await createTasks(context, [draft], {
    tap: tapOf(context.now, waitedMs, earliest),
  });
  if (!task) throw new Error('One draft makes one task.');
  return task;
}
