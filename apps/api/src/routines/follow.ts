import { dateIn } from '@ttpm/domain/zones';
import type { FactChange, WriteContext } from '../http/context';
import { selectRoutines, toRoutine } from './queries';
import { shareOutToday } from './shareOut';

const causesOfWhoWorks: FactChange['cause'][] = ['schedule', 'holiday', 'leave', 'employment'];

/** When someone calls in sick or the rota changes, today's routines go to whoever now works. */
export async function shareOutRoutinesAgain(
  context: WriteContext,
  { cause, employeeIds, from, to }: FactChange,
): Promise<void> {
  if (!causesOfWhoWorks.includes(cause)) return;
  const today = dateIn(context.now, context.actor.timeZone);
  if (today < (from ?? today) || (to ?? today) < today) return;
  const rows = await selectRoutines(context).where('state', '=', 'active').execute();
  const touched = rows
    .map(toRoutine)
    .filter(({ peopleIds }) => !employeeIds || peopleIds.some((id) => employeeIds.includes(id)));
  await shareOutToday(context, touched);
}
