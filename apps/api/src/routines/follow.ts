import { addDays } from '@ttpm/domain/calendar';
import { dateIn } from '@ttpm/domain/zones';
import type { FactChange, WriteContext } from '../http/context';
import { keepOrganizationRoutines } from './daily';
import { selectRoutines, toRoutine } from './queries';
import { isAheadToday } from './shareOut';

const causesOfWhoWorks: FactChange['cause'][] = ['schedule', 'holiday', 'leave', 'employment'];

/**
 * When someone calls in sick or the rota changes, today's routines go to whoever now works. A holiday
 * can touch hundreds of tasks, so this write only marks today as not yet made, and each routine then
 * gets a write of its own.
 */
export async function shareOutRoutinesAgain(
  context: WriteContext,
  { cause, employeeIds, from, to }: FactChange,
): Promise<void> {
  if (!causesOfWhoWorks.includes(cause)) return;
  const { workspaceId, timeZone } = context.actor;
  const today = dateIn(context.now, timeZone);
  if (today < (from ?? today) || (to ?? today) < today) return;
  const rows = await selectRoutines(context)
    .where('state', '=', 'active')
    .where('madeThrough', '>=', today)
    .execute();
  const ids = rows
    .map(toRoutine)
    .filter(({ peopleIds }) => !employeeIds || peopleIds.some((id) => employeeIds.includes(id)))
    .filter((routine) => isAheadToday(context, routine))
    .map(({ id }) => id);
  if (ids.length === 0) return;

  await context.db
    .updateTable('routines')
    .set({ madeThrough: addDays(today, -1) })
    .where('id', 'in', ids)
    .execute();
  context.afterCommit.push((services) =>
    // The caller's change stands either way. The job tries again, and logs a failure.
    keepOrganizationRoutines(services, workspaceId, timeZone).catch(() => undefined),
  );
}
