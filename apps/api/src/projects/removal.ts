import { releaseProjectTasks } from '../tasks/unassign';
import { tasksPerSlice, type Slice } from './slices';

const entriesPerSlice = 10 * tasksPerSlice;

/** Lets go of a deleted project's tasks, then of its feed, and last removes its row. */
export const releaseNextTasks: Slice = async (context, projectId) => {
  const { db } = context;
  if ((await releaseProjectTasks(context, projectId, tasksPerSlice)) === tasksPerSlice) return true;

  const entries = db
    .selectFrom('taskActivity')
    .select('id')
    .where('projectId', '=', projectId)
    .limit(entriesPerSlice);
  const { numUpdatedRows } = await db
    .updateTable('taskActivity')
    .set({ projectId: null })
    .where('id', 'in', entries)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) === entriesPerSlice) return true;

  await db.deleteFrom('projects').where('id', '=', projectId).execute();
  return false;
};
