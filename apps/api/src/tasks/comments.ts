import type { Deleted } from '@ttpm/domain/fields';
import type { Activity, NewComment, Task } from '@ttpm/domain/tasks/schemas';
import { tapOf } from '@ttpm/domain/tasks/taps';
import { claimId } from '../database/ids';
import { ownEmployeeId } from '../http/actor';
import { announce, type WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { commentersOn, recordActivity } from './activity';
import { readersOf } from './events';
import { notifyReaders } from './notices';
import { readTask } from './queries';

/** One person's comments keep their order, however long each of them waited. */
async function lastCommentAt({ db, actor }: WriteContext, task: Task) {
  const { at } = await db
    .selectFrom('taskActivity')
    .select(({ fn }) => fn.max<string | null>('createdAt').as('at'))
    .where('taskId', '=', task.id)
    .where('kind', '=', 'comment')
    .where('authorId', '=', actor.employeeId)
    .executeTakeFirstOrThrow();
  return at;
}

/** A comment is no change to the task, so the version stays and nobody's edit goes stale. */
export async function addComment(
  context: WriteContext,
  { taskId, text, waitedMs, ...input }: NewComment & { taskId: string },
): Promise<Activity> {
  const { db, actor, now } = context;
  const task = await readTask(context, { id: taskId });
  const id = await claimId(db, 'taskActivity', input.id);
  const comment = { id, kind: 'comment', text, changes: {} } as const;
  const involved = [task.assigneeId, task.creatorId, ...(await commentersOn(context, task))];
  const tap = tapOf(now, waitedMs, (await lastCommentAt(context, task)) ?? task.createdAt);
  await recordActivity(context, [{ ...comment, task }], tap);
  await notifyReaders(context, task, 'task_commented', involved, tap);
  announce(context, 'comments', readersOf(task));
  return {
    ...comment,
    taskId: task.id,
    taskTitle: task.title,
    authorId: ownEmployeeId(actor),
    authorName: actor.name,
    createdAt: tap.at,
    waited: tap.waited,
  };
}

export async function deleteComment(
  context: WriteContext,
  { id, taskId }: { id: string; taskId: string },
): Promise<Deleted> {
  const { db, actor } = context;
  const task = await readTask(context, { id: taskId });
  const { authorId } = await db
    .selectFrom('taskActivity')
    .select('authorId')
    .where('id', '=', id)
    .where('taskId', '=', task.id)
    .where('kind', '=', 'comment')
    .executeTakeFirstOrThrow(notFound);
  if (authorId !== actor.employeeId) throw forbidden();
  await db.deleteFrom('taskActivity').where('id', '=', id).execute();
  announce(context, 'comments', readersOf(task));
  return { id, deleted: true };
}
