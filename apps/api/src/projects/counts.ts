import { countAdded, countShifts, type Counts } from '@ttpm/domain/projects/progress';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { compiled, type Slots } from '../database/compiled';
import type { WriteContext } from '../http/context';
import { recordDay, takeBackFinish } from './days';

// A project's counts are kept as its tasks change, so that listing projects reads no tasks for them.

const peopleShown = 4;

export async function recountPeople({ db, actor }: WriteContext, projectId: string): Promise<void> {
  const people = await db
    .selectFrom('tasks')
    .select('assigneeId')
    .where('projectId', '=', projectId)
    .where('workspaceId', '=', actor.workspaceId)
    .where('archived', '=', 0)
    .groupBy('assigneeId')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('assigneeId')
    .execute();
  const ids = people.flatMap(({ assigneeId }) => assigneeId ?? []);
  await db
    .updateTable('projects')
    .set({ peopleIds: JSON.stringify(ids.slice(0, peopleShown)), peopleCount: ids.length })
    .where('id', '=', projectId)
    .execute();
}

const shiftRow = compiled((db, shift: Slots<Counts & { projectId: string; date: string }>) =>
  db
    .updateTable('projects')
    .set((column) => ({
      total: column('total', '+', shift.total),
      done: column('done', '+', shift.done),
      inProgress: column('inProgress', '+', shift.inProgress),
      startedOn: column.fn.coalesce('startedOn', column.val(shift.date)),
    }))
    .where('id', '=', shift.projectId)
    .returning(['total', 'done']),
);

/** Moves a project's counts, and those of every day since `at`. */
async function shiftCounts(
  context: WriteContext,
  projectId: string,
  shift: Counts,
  at: string,
  finished = 0,
): Promise<void> {
  const date = dateIn(at, context.actor.timeZone);
  const [counts] = await shiftRow(context.db, { projectId, date, ...shift });
  if (!counts || (shift.total === 0 && shift.done === 0)) return;
  await recordDay(context, { projectId, date, finished, ...counts }, shift, at);
}

/**
 * Call once the task's row is written. Creation has no before, and deletion no after. `at` is when
 * the change was tapped.
 */
export async function countTaskChange(
  context: WriteContext,
  before: Task | undefined,
  after: Task | undefined,
  at = context.now,
): Promise<void> {
  const isFinish = before && before.status !== 'done' && after?.status === 'done';
  for (const [projectId, shift] of countShifts(before, after)) {
    const assigned = Boolean(before?.assigneeId ?? after?.assigneeId);
    if (assigned && (shift.total !== 0 || before?.assigneeId !== after?.assigneeId)) {
      await recountPeople(context, projectId);
    }
    if (Object.values(shift).every((step) => step === 0)) continue;
    const finished = Number(isFinish === true && shift.done > 0);
    await shiftCounts(context, projectId, shift, at, finished);
  }
  if (before?.projectId && before.completedAt && after && !after.completedAt) {
    await takeBackFinish(context, before.projectId, before.completedAt);
  }
}

/** Call once the tasks' rows are written. Each project is counted once, however many it gains. */
export async function countNewTasks(context: WriteContext, tasks: Task[], at: string) {
  for (const [projectId, shift] of countAdded(tasks)) {
    const gainsPeople = tasks.some((task) => task.projectId === projectId && task.assigneeId);
    if (gainsPeople) await recountPeople(context, projectId);
    await shiftCounts(context, projectId, shift, at);
  }
}
