import { describeChanges } from '@ttpm/domain/tasks/activity';
import type { Task } from '@ttpm/domain/tasks/schemas';
import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import type { WriteContext } from '../http/context';
import { recountPeople } from '../projects/counts';
import { recordActivity } from './activity';
import { publishTask } from './events';
import { selectTasks, toTask } from './queries';

const nameOf = { assigneeId: 'assigneeName', projectId: 'projectName' } as const;

/** Clears one link on any number of tasks in a few statements. Returns the tasks as they now are. */
async function unlink(context: WriteContext, link: keyof typeof nameOf, id: string) {
  const { db, now } = context;
  // Finished work keeps the name of whoever did it.
  const affected = (task: ExpressionBuilder<Tables, 'tasks'>) =>
    task.and([
      task(link, '=', id),
      ...(link === 'assigneeId' ? [task('status', '!=', 'done')] : []),
    ]);

  const rows = await selectTasks(context.db, context.actor.workspaceId).where(affected).execute();
  await db
    .updateTable('tasks')
    .set((column) => ({ [link]: null, updatedAt: now, version: column('version', '+', 1) }))
    .where(affected)
    .execute();
  const entries = rows.map(toTask).map((before) => {
    const cleared = { [link]: null, [nameOf[link]]: null };
    const task: Task = { ...before, ...cleared, updatedAt: now, version: before.version + 1 };
    publishTask(context, before, task);
    return { task, kind: 'changed', changes: describeChanges(before, task) } as const;
  });
  await recordActivity(context, entries);
  return entries.map(({ task }) => task);
}

/** For someone who leaves. The context is that of the organization which they leave. */
export async function unassignOpenTasks(context: WriteContext, employeeId: string): Promise<void> {
  const tasks = await unlink(context, 'assigneeId', employeeId);
  for (const projectId of new Set(tasks.map((task) => task.projectId))) {
    if (projectId) await recountPeople(context, projectId);
  }
}

/** For a project that is being deleted: its tasks stay, outside any project. */
export async function releaseProjectTasks(context: WriteContext, projectId: string): Promise<void> {
  await unlink(context, 'projectId', projectId);
}
