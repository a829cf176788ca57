import { randomUUID } from 'node:crypto';
import { isUntouched, successorOf } from '@ttpm/domain/tasks/repeats';
import type { WriteContext } from '../http/context';
import { commentersOn } from './activity';
import { findTask, type StoredTask } from './queries';
import { newlyStored, removeTask } from './store';

async function isInArchivedProject({ db }: WriteContext, { projectId }: StoredTask) {
  if (!projectId) return false;
  const project = db.selectFrom('projects').select('archived').where('id', '=', projectId);
  return (await project.executeTakeFirst())?.archived === 1;
}

/** The device's id for the next task, unless it is taken: that is no reason to refuse a Done. */
async function freeId({ db }: WriteContext, wanted: string) {
  const taken = db.selectFrom('tasks').select('id').where('id', '=', wanted);
  return (await taken.executeTakeFirst()) ? randomUUID() : wanted;
}

/** The task that an edit brings round, not yet stored. An archived project takes none. */
export async function draftSuccessor(
  context: WriteContext,
  before: StoredTask,
  after: StoredTask,
  id: string = randomUUID(),
): Promise<StoredTask | undefined> {
  const next = successorOf(before, after, id, context.actor.timeZone);
  if (!next || (await isInArchivedProject(context, after))) return undefined;
  return newlyStored({ ...next, id: await freeId(context, id) }, after.creatorId);
}

/** Removes a reopened task's successor if nobody has touched it, and says whether it did. */
export async function takeBackSuccessor(context: WriteContext, task: StoredTask) {
  const successor = task.successorId ? await findTask(context, task.successorId) : undefined;
  if (!successor || !isUntouched(successor)) return false;
  if ((await commentersOn(context, successor)).length > 0) return false;
  await removeTask(context, successor);
  return true;
}
