import { minuteMs } from '@ttpm/domain/calendar';
import { sql } from 'kysely';
import type { WriteContext } from '../http/context';
import { writeInWorkspace } from '../http/writePath';
import type { Job } from '../jobs/schedule';
import type { Services } from '../services';
import { notifyReaders } from './notices';
import { findTask } from './queries';

/** Few enough for one write to leave the server responsive, though many fall due at midnight. */
const tasksPerWrite = 50;

/** Spelt out as its partial index has it, or SQLite would not use that. */
const isUntold = sql<boolean>`"overdueTold" = 0 and archived = 0 and "completedAt" is null`;

async function tellOverdue(context: WriteContext, ids: string[]) {
  // Checked again, now that the workspace is locked.
  const told = await context.db
    .updateTable('tasks')
    .set({ overdueTold: 1 })
    .where('id', 'in', ids)
    .where(isUntold)
    .where('dueAt', '<', context.now)
    .returning('id')
    .execute();
  for (const { id } of told) {
    const task = await findTask(context, id);
    if (task) await notifyReaders(context, task, 'task_overdue', [task.assigneeId, task.creatorId]);
  }
}

/** Tells the holder and the creator of each task that has gone overdue, once for each deadline. */
async function chaseOverdueTasks(services: Services) {
  const now = new Date(services.clock()).toISOString();
  const untold = services.database.db
    .selectFrom('tasks')
    .select(['id', 'workspaceId'])
    .where(isUntold)
    .where('dueAt', '<', now)
    .orderBy('dueAt')
    .limit(tasksPerWrite);

  for (let due = await untold.execute(); due.length > 0; due = await untold.execute()) {
    for (const workspaceId of new Set(due.map((task) => task.workspaceId))) {
      const ids = due.filter((task) => task.workspaceId === workspaceId).map(({ id }) => id);
      await writeInWorkspace(services, workspaceId, (context) => tellOverdue(context, ids));
    }
  }
}

export const taskJobs: Job[] = [
  { name: 'overdue tasks', everyMs: minuteMs, run: chaseOverdueTasks },
];
