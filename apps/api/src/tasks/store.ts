import { describeChanges } from '@ttpm/domain/tasks/activity';
import { countShifts } from '@ttpm/domain/projects/progress';
import { searchedTextOf, urgencyOf } from '@ttpm/domain/tasks/listing';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { latestOf, type Tap } from '@ttpm/domain/tasks/taps';
import { foldForSearch } from '@ttpm/domain/text';
import type { Updateable } from 'kysely';
import { compiled, type Slots } from '../database/compiled';
import { insertAll } from '../database/insertAll';
import { publish, type WriteContext } from '../http/context';
import { countNewTasks, countTaskChange } from '../projects/counts';
import { recordActivity } from './activity';
import { publishTask, readersOf } from './events';
import { withdraw } from './notices';
import type { StoredTask } from './queries';
import type { TaskTables } from './tables';

// Every write of a task comes through here, so that its row, its project's counts, the feed and
// the hub's event always agree.

export const newlyStored = (task: Task, creatorId: string | null): StoredTask => ({
  ...task,
  creatorId,
  statusAt: null,
  countedAt: null,
  overdueTold: false,
});

export function toTaskRow(task: StoredTask): TaskTables['tasks'] {
  const { projectName, assigneeName, ...columns } = task;
  return Object.assign(columns, {
    archived: Number(task.archived),
    needsPhoto: Number(task.needsPhoto),
    overdueTold: Number(task.overdueTold),
    steps: JSON.stringify(task.steps),
    photos: JSON.stringify(task.photos),
    urgency: urgencyOf(task),
    searchedText: foldForSearch(searchedTextOf(task)),
  });
}

/** Only what differs is written, which spares the indexes and foreign keys of the rest. */
function changedColumns(before: StoredTask, after: StoredTask): Updateable<TaskTables['tasks']> {
  const old = new Map(Object.entries(toTaskRow(before)));
  return Object.fromEntries(
    Object.entries(toTaskRow(after)).filter(([column, value]) => old.get(column) !== value),
  );
}

const updateRow = compiled(
  (db, { id, columns }: Slots<{ id: string; columns: Updateable<TaskTables['tasks']> }>) =>
    db.updateTable('tasks').set(columns).where('id', '=', id),
);

export async function insertTasks(
  context: WriteContext,
  tasks: StoredTask[],
  kind: 'created' | 'repeated',
  tap: Tap,
): Promise<void> {
  await insertAll(context.db, 'tasks', tasks.map(toTaskRow));
  await countNewTasks(context, tasks, tap.at);
  const entries = tasks.map((task) => ({
    task,
    kind: task.routineId ? ('scheduled' as const) : kind,
    authorId: context.actor.employeeId ?? task.creatorId,
  }));
  await recordActivity(context, entries, tap);
  for (const task of tasks) publishTask(context, undefined, task);
}

const movesCounts = (before: Task, after: Task) =>
  [...countShifts(before, after).values()].some(({ total, done }) => total !== 0 || done !== 0);

async function writeTask(context: WriteContext, before: StoredTask, after: StoredTask, at: string) {
  const task = { ...after, revision: before.revision + 1 };
  // A late Done must not count in a project on a day before the task was in it.
  const countedAt = latestOf(at, before.countedAt ?? before.createdAt);
  if (movesCounts(before, task)) task.countedAt = countedAt;
  await updateRow(context.db, { id: before.id, columns: changedColumns(before, task) });
  await countTaskChange(context, before, task, countedAt);
  publishTask(context, before, task);
  return task;
}

/** Stores an edit, and tells the feed what it changed. */
export async function replaceTask(
  context: WriteContext,
  before: StoredTask,
  after: StoredTask,
  tap: Tap,
): Promise<StoredTask> {
  const task = await writeTask(context, before, after, tap.at);
  const changes = describeChanges(before, task);
  if (Object.keys(changes).length > 0) {
    await recordActivity(context, [{ task, kind: 'changed', changes }], tap);
  }
  if (before.projectId && before.projectId !== task.projectId) {
    const inOldProject = { ...task, projectId: before.projectId };
    const { projectName } = task;
    await recordActivity(
      context,
      [{ task: inOldProject, kind: 'movedOut', changes: { projectName } }],
      tap,
    );
  }
  return task;
}

/** Stores what is no edit, such as a tick. The version stays, so nobody's edit goes stale. */
export const reviseTask = (context: WriteContext, task: StoredTask, changes: Partial<Task>) =>
  writeTask(context, task, { ...task, ...changes }, context.now);

/** Its activity and photos go with its row. */
export async function removeTask(context: WriteContext, task: Task): Promise<void> {
  const { id, version } = task;
  await context.db.deleteFrom('tasks').where('id', '=', id).execute();
  await countTaskChange(context, task, undefined, context.now);
  await withdraw(context, task);
  publish(context, 'TaskChanged', { id, version: version + 1, gone: true }, readersOf(task));
}
