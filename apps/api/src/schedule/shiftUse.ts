import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import { endOfTime, selectLayers, selectSwaps } from './layers';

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

async function peopleGiven(context: ReadContext, shiftId: string, { from, to }: Dates) {
  const { standing, dated, days } = selectLayers(context, { from, to: to ?? endOfTime });
  const rows = await standing
    .select('employeeId')
    .where('shiftId', '=', shiftId)
    .union(dated.select('employeeId').where('shiftId', '=', shiftId))
    .union(days.select('employeeId').where('shiftId', '=', shiftId))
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
