import type { Deleted } from '@ttpm/domain/fields';
import { can } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { NewShift, Shift, ShiftEdit } from '@ttpm/domain/schedule/schemas';
import { checkShiftTimes } from '@ttpm/domain/schedule/shiftTimes';
import { foldForSearch } from '@ttpm/domain/text';
import { dateIn } from '@ttpm/domain/zones';
import { claimId } from '../database/ids';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion, notFound } from '../http/errors';
import { announceSchedule } from './announce';
import { hoursColumns, hoursOfRow, hoursRow } from './hoursRows';
import { assignShift, listRoster } from './roster';

const maxShifts = 100;

/** A shift's first hours hold for any date that it is assigned from. */
const sinceAlways = '1900-01-01';

export async function listShifts({ db, actor }: ReadContext): Promise<Shift[]> {
  const rows = await db
    .selectFrom('shifts')
    .innerJoin('shiftHours', 'shiftHours.shiftId', 'shifts.id')
    .select(['id', 'orgId', 'name', 'version', ...hoursColumns])
    .where('orgId', '=', actor.workspaceId)
    .where('deletedOn', 'is', null)
    .where('startsOn', '=', ({ selectFrom }) =>
      selectFrom('shiftHours as own')
        .select(({ fn }) => fn.max('own.startsOn').as('latest'))
        .whereRef('own.shiftId', '=', 'shifts.id'),
    )
    .orderBy('start')
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, ...hoursOfRow(row) }));
}

function findShift(shifts: Shift[], id: string): Shift {
  const shift = shifts.find((each) => each.id === id);
  if (!shift) throw notFound();
  return shift;
}

function checkShift(shift: Shift, shifts: Shift[]): void {
  checkShiftTimes(shift);
  const name = foldForSearch(shift.name);
  if (shifts.some((other) => other.id !== shift.id && foldForSearch(other.name) === name)) {
    throw new Refusal('shift_name_in_use', 'Another shift has that name.');
  }
}

async function saveHours({ db }: WriteContext, shift: Shift, startsOn: string) {
  const hours = hoursRow(shift);
  await db
    .insertInto('shiftHours')
    .values({ ...hours, shiftId: shift.id, startsOn })
    .onConflict((conflict) => conflict.columns(['shiftId', 'startsOn']).doUpdateSet(hours))
    .execute();
}

/** Changing the shift that one works, or is about to, is changing one's own shift. */
async function checkNotOwn(context: WriteContext, shiftId: string) {
  if (can(context.actor.role, 'ownOrganization')) return;
  const [own] = await listRoster(context, { employeeId: ownEmployeeId(context.actor) });
  if (own && [own, ...own.planned].some((entry) => entry.shiftId === shiftId)) {
    throw new Refusal('own_shift', 'You work this shift, so someone else must change it.');
  }
}

export async function createShift(context: WriteContext, input: NewShift): Promise<Shift> {
  const { db } = context;
  const shifts = await listShifts(context);
  if (shifts.length >= maxShifts) {
    throw new Refusal('too_many_shifts', `An organization has at most ${maxShifts} shifts.`, {
      most: maxShifts,
    });
  }
  const shift = {
    plannedBreak: null,
    ...input,
    id: await claimId(db, 'shifts', input.id),
    version: 1,
  };
  checkShift(shift, shifts);
  const { id, orgId, name, version } = shift;
  await db.insertInto('shifts').values({ id, orgId, name, version }).execute();
  await saveHours(context, shift, sinceAlways);
  announceSchedule(context);
  return shift;
}

/** New hours hold from today. Earlier days keep theirs. */
export async function editShift(
  context: WriteContext,
  { id, version, ...edit }: ShiftEdit & { id: string },
): Promise<Shift> {
  const { db, actor, now } = context;
  const shifts = await listShifts(context);
  const before = findShift(shifts, id);
  checkVersion(before, version);
  const shift = { ...before, ...edit, version: before.version + 1 };
  checkShift(shift, shifts);
  if (JSON.stringify(hoursRow(shift)) !== JSON.stringify(hoursRow(before))) {
    await checkNotOwn(context, id);
    await saveHours(context, shift, dateIn(now, actor.timeZone));
  }
  await db
    .updateTable('shifts')
    .set({ name: shift.name, version: shift.version })
    .where('id', '=', id)
    .execute();
  announceSchedule(context);
  return shift;
}

/** Its people have no shift from today on, those who have left and may come back included. */
export async function deleteShift(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  const { db, actor, now } = context;
  checkVersion(findShift(await listShifts(context), id), version);
  await checkNotOwn(context, id);
  const today = dateIn(now, actor.timeZone);
  const roster = await listRoster(context, { withFormer: true });
  const working = roster.filter(({ shiftId }) => shiftId === id);
  await assignShift(
    context,
    working.map((person) => person.id),
    null,
    today,
  );
  await db
    .updateTable('shiftAssignments')
    .set({ shiftId: null })
    .where('orgId', '=', actor.workspaceId)
    .where('startsOn', '>', today)
    .where('shiftId', '=', id)
    .execute();
  await db.updateTable('shifts').set({ deletedOn: today }).where('id', '=', id).execute();
  announceSchedule(context);
  return { id, deleted: true };
}
