import { describeChanges } from '@ttpm/domain/tasks/activity';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { notStuck } from '@ttpm/domain/tasks/task';
import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import type { WriteContext } from '../http/context';
import { recountPeople } from '../projects/counts';
import { recordActivity } from './activity';
import { publishTask } from './events';
import { withdraw } from './notices';
import { selectTasks, toTask } from './queries';

const nameOf = { assigneeId: 'assigneeName', projectId: 'projectName' } as const;

/** Clears one link on all its tasks, or on `limit` of them. Returns the tasks as they now are. */
async function unlink(
  context: WriteContext,
  link: keyof typeof nameOf,
  id: string,
  limit?: number,
) {
  const { db, now } = context;
  // Finished work keeps the name of whoever did it.
  const affected = (task: ExpressionBuilder<Tables, 'tasks'>) =>
    task.and([
      task(link, '=', id),
      ...(link === 'assigneeId' ? [task('status', '!=', 'done')] : []),
    ]);

  const cleared = { [link]: null, ...(link === 'assigneeId' && notStuck) };
  const found = selectTasks(db, context.actor.workspaceId).where(affected);
  const rows = await (limit ? found.limit(limit) : found).execute();
  if (rows.length === 0) return [];
  await db
    .updateTable('tasks')
    .set((column) => ({
      ...cleared,
      updatedAt: now,
      version: column('version', '+', 1),
      revision: column('revision', '+', 1),
    }))
    .where(affected)
    .$if(limit !== undefined, (batch) =>
      batch.where(
        'id',
        'in',
        rows.map((row) => row.id),
      ),
    )
    .execute();
  const entries = rows.map(toTask).map((before) => {
    const raised = { version: before.version + 1, revision: before.revision + 1 };
    const task: Task = { ...before, ...cleared, ...raised, [nameOf[link]]: null, updatedAt: now };
    publishTask(context, before, task);
    return { task, kind: 'changed', changes: describeChanges(before, task) } as const;
  });
  await recordActivity(context, entries);
  for (const row of link === 'assigneeId' ? rows : []) {
    if (row.stuckAt) await withdraw(context, toTask(row), ['task_stuck']);
  }
  return entries.map(({ task }) => task);
}

/** For someone who leaves. The context is that of the organization which they leave. */
export async function unassignOpenTasks(context: WriteContext, employeeId: string): Promise<void> {
  const tasks = await unlink(context, 'assigneeId', employeeId);
  for (const projectId of new Set(tasks.map((task) => task.projectId))) {
    if (projectId) await recountPeople(context, projectId);
  }
}

/** For a project that is being deleted: its tasks stay, outside any project. Returns how many. */
export async function releaseProjectTasks(
  context: WriteContext,
  projectId: string,
  limit?: number,
) {
  return (await unlink(context, 'projectId', projectId, limit)).length;
}
