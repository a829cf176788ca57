import { countShifts } from '@ttpm/domain/projects/progress';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { compiled, type Slots } from '../database/compiled';
import type { Tables } from '../database/tables';
import type { WriteContext } from '../http/context';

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

type Shift = { projectId: string } & Pick<Tables['projects'], 'total' | 'done' | 'inProgress'>;

const shiftCounts = compiled((db, shift: Slots<Shift>) =>
  db
    .updateTable('projects')
    .set((column) => ({
      total: column('total', '+', shift.total),
      done: column('done', '+', shift.done),
      inProgress: column('inProgress', '+', shift.inProgress),
    }))
    .where('id', '=', shift.projectId)
    .returning(['total', 'done']),
);

const recordDay = compiled((db, day: Slots<Tables['projectDays']>) =>
  db
    .insertInto('projectDays')
    .values(day)
    .onConflict((known) =>
      known.columns(['projectId', 'date']).doUpdateSet({ total: day.total, done: day.done }),
    ),
);

/** Call once the task's row is written. Creation has no before, and deletion no after. */
export async function countTaskChange(
  context: WriteContext,
  before: Task | undefined,
  after: Task | undefined,
  at = context.now,
): Promise<void> {
  const { db, actor } = context;
  for (const [projectId, shift] of countShifts(before, after)) {
    const assigned = Boolean(before?.assigneeId ?? after?.assigneeId);
    if (assigned && (shift.total !== 0 || before?.assigneeId !== after?.assigneeId)) {
      await recountPeople(context, projectId);
    }
    if (Object.values(shift).every((step) => step === 0)) continue;
    const [counts] = await shiftCounts(db, { projectId, ...shift });
    if (!counts || (shift.total === 0 && shift.done === 0)) continue;
    await recordDay(db, { ...counts, projectId, date: dateIn(at, actor.timeZone) });
  }
}
