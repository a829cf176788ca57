import type { Counts } from '@ttpm/domain/projects/progress';
import { dateIn } from '@ttpm/domain/zones';
import { compiled, type Slots } from '../database/compiled';
import type { WriteContext } from '../http/context';
import type { StoredProjectDay } from './tables';

// A project's counts day by day, from which its chart and its pace come.

const writeDay = compiled((db, day: Slots<StoredProjectDay>) =>
  db
    .insertInto('projectDays')
    .values(day)
    .onConflict((known) =>
      known.columns(['projectId', 'date']).doUpdateSet((column) => ({
        total: day.total,
        done: day.done,
        finished: column('projectDays.finished', '+', day.finished),
      })),
    ),
);

/** A tap that arrives late moves its own day and every day since. */
async function writePastDay({ db }: WriteContext, day: StoredProjectDay, shift: Counts) {
  const { projectId, date, finished } = day;
  const until = await db
    .selectFrom('projectDays')
    .select(['total', 'done'])
    .where('projectId', '=', projectId)
    .where('date', '<=', date)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  await writeDay(db, { projectId, date, finished, total: 0, done: 0, ...until });
  await db
    .updateTable('projectDays')
    .set((column) => ({
      total: column('total', '+', shift.total),
      done: column('done', '+', shift.done),
    }))
    .where('projectId', '=', projectId)
    .where('date', '>=', date)
    .execute();
}

/** `day` holds the project's counts as they now are, after `shift`. */
export async function recordDay(
  context: WriteContext,
  day: StoredProjectDay,
  shift: Counts,
  at: string,
): Promise<void> {
  const { db, actor, now } = context;
  const isToday = at === now || day.date === dateIn(now, actor.timeZone);
  if (isToday) await writeDay(db, day);
  else await writePastDay(context, day, shift);
}

/** A reopened task no longer counts towards the pace of the day on which it was finished. */
export async function takeBackFinish(
  { db, actor }: WriteContext,
  projectId: string,
  completedAt: string,
): Promise<void> {
  await db
    .updateTable('projectDays')
    .set((column) => ({ finished: column('finished', '-', 1) }))
    .where('projectId', '=', projectId)
    .where('date', '=', dateIn(completedAt, actor.timeZone))
    .where('finished', '>', 0)
    .execute();
}
