import { describeChanges } from '@ttpm/domain/tasks/activity';
import { searchedTextOf, urgencyOf } from '@ttpm/domain/tasks/listing';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { foldForSearch } from '@ttpm/domain/text';
import type { Updateable } from 'kysely';
import { compiled, type Slots } from '../database/compiled';
import { publish, type WriteContext } from '../http/context';
import { countTaskChange } from '../projects/counts';
import { recordActivity } from './activity';
import { publishTask, readersOf } from './events';
import type { StoredTask } from './queries';
import type { TaskTables } from './tables';

// Every write of a task comes through here, so that its row, its project's counts, the feed and
// the hub's event always agree.

export function toTaskRow(task: StoredTask): TaskTables['tasks'] {
  const { projectName, assigneeName, ...columns } = task;
  return Object.assign(columns, {
    archived: Number(task.archived),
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

export async function insertTask(
  context: WriteContext,
  task: StoredTask,
  kind: 'created' | 'repeated',
): Promise<void> {
  await context.db.insertInto('tasks').values(toTaskRow(task)).execute();
  await countTaskChange(context, undefined, task);
  await recordActivity(context, [{ task, kind }]);
  publishTask(context, undefined, task);
}

export async function replaceTask(
  context: WriteContext,
  before: StoredTask,
  after: StoredTask,
): Promise<void> {
  await updateRow(context.db, { id: before.id, columns: changedColumns(before, after) });
  await countTaskChange(context, before, after);
  const changes = describeChanges(before, after);
  if (Object.keys(changes).length > 0) {
    await recordActivity(context, [{ task: after, kind: 'changed', changes }]);
  }
  publishTask(context, before, after);
}

export async function removeTask(context: WriteContext, task: Task): Promise<void> {
  const { id, version } = task;
  await context.db.deleteFrom('tasks').where('id', '=', id).execute();
  await countTaskChange(context, task, undefined);
  publish(context, 'TaskChanged', { id, version: version + 1, gone: true }, readersOf(task));
}
