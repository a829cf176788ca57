import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import { endOfTime, selectAssignments, selectSwaps } from './layers';

interface Dates {
  from: string;
  to?: string;
}

/** Throws unless every one of these is a shift of the organization that can still be given. */
export async function checkShiftsExist({ db, actor }: ReadContext, shiftIds: Iterable<string>) {
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'name', 'deletedOn'])
    .where('orgId', '=', actor.workspaceId)
    .execute();
  for (const shiftId of shiftIds) {
    const shift = shifts.find(({ id }) => id === shiftId);
    if (!shift) throw notFound();
    const { name, deletedOn } = shift;
    if (deletedOn) throw new Refusal('shift_deleted', `The shift ${name} was deleted.`, { name });
  }
}

async function peopleGiven(context: ReadContext, shiftId: string, { from, to = endOfTime }: Dates) {
  const { db, actor } = context;
  const { standing, dated } = selectAssignments(context, { from, to });
  // Asked person by person, so that it stops at the first of a year's entries.
  const withEntry = db
    .selectFrom('employees')
    .select('id as employeeId')
    .where('orgId', '=', actor.workspaceId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('rotaDays')
          .select('date')
          .where('shiftId', '=', shiftId)
          .whereRef('employeeId', '=', 'employees.id')
          .where('date', '>=', from)
          .where('date', '<=', to),
      ),
    );
  const rows = await standing
    .select('employeeId')
    .where('shiftId', '=', shiftId)
    .union(dated.select('employeeId').where('shiftId', '=', shiftId))
    .union(withEntry)
    .execute();
  return rows.map(({ employeeId }) => employeeId);
}

/**
 * Those who work a shift within some dates, by a swap too, for a change to that shift. It is
 * refused if the caller is among them, since that would be changing one's own shift.
 */
export async function reachOfShift(context: ReadContext, shiftId: string, dates: Dates) {
  const swaps = await selectSwaps(context, dates.from)
    .where('startsOn', '<=', dates.to ?? endOfTime)
    .where('toShiftId', '=', shiftId)
    .execute();
  const people = await peopleGiven(context, shiftId, dates);
  for (const { fromShiftId, startsOn, endsOn } of swaps) {
    const from = startsOn > dates.from ? startsOn : dates.from;
    people.push(...(await peopleGiven(context, fromShiftId, { from, to: endsOn })));
  }
  if (!people.every((id) => mayActOn(context.actor, id))) {
    throw new Refusal('own_shift', 'You work this shift, so someone else must change it.');
  }
  return { cause: 'schedule' as const, employeeIds: [...new Set(people)], ...dates };
}
