import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { groupsBy } from '../database/groups';
import type { WriteContext } from '../http/context';

const kind = 'shifts_changed';

export interface ChangedDay {
  employeeId: string;
  date: string;
}

/**
 * Tells people that their coming shifts have changed, and from which date. A notice that is still
 * unread is folded into the new one, so a rota that is filled in cell by cell rings once.
 */
export async function tellOfChanges(context: WriteContext, changed: ChangedDay[]): Promise<void> {
  const { db, actor, now } = context;
  const today = dateIn(now, actor.timeZone);
  const firstDates = new Map<string, string>();
  function note({ employeeId, date }: ChangedDay) {
    const known = firstDates.get(employeeId);
    if (date >= today && (!known || date < known)) firstDates.set(employeeId, date);
  }
  changed.forEach(note);
  firstDates.delete(actor.employeeId ?? '');
  if (firstDates.size === 0) return;

  const unread = await db
    .deleteFrom('notices')
    .where('employeeId', 'in', [...firstDates.keys()])
    .where('kind', '=', kind)
    .where('readAt', 'is', null)
    .returning(['employeeId', 'details'])
    .execute();
  for (const { employeeId, details } of unread) {
    const { date } = JSON.parse(details) as { date: string };
    note({ employeeId, date: date < today ? today : date });
  }

  const people = [...firstDates].map(([employeeId, date]) => ({ employeeId, date }));
  const peopleFrom = groupsBy(people, 'date');
  for (const date of new Set(firstDates.values())) {
    const employeeIds = peopleFrom(date).map(({ employeeId }) => employeeId);
    await notify(context, employeeIds, { kind, details: { date }, link: 'my-shifts' });
  }
}
