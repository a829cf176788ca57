import { addDays } from '@ttpm/domain/calendar';
import type { Deleted } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import {
  hoursAsOf,
  hoursOf,
  sinceAlways,
  withHours,
  type DatedHours,
} from '@ttpm/domain/schedule/changes';
import type { NewShift, Shift, ShiftEdit } from '@ttpm/domain/schedule/schemas';
import { checkShiftTimes } from '@ttpm/domain/schedule/shiftTimes';
import { compareText, foldForSearch } from '@ttpm/domain/text';
import { dateIn } from '@ttpm/domain/zones';
import { claimId } from '../database/ids';
import { insertAll } from '../database/insertAll';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion, notFound } from '../http/errors';
import { announceSchedule } from './announce';
import { changeSchedule } from './changeSchedule';
import { hoursRow } from './hoursRows';
import { inTurns } from './inTurns';
import { loadAssignments, loadShiftHours } from './layers';
import { assignStanding } from './roster';
import { reachOfShift } from './shiftUse';

const maxShifts = 100;

/** The shifts that can be given, each with all the hours that it has had or will have. */
async function loadShifts(context: ReadContext): Promise<(Shift & { history: DatedHours[] })[]> {
  const { db, actor, now } = context;
  const hours = await loadShiftHours(context);
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'orgId', 'name', 'version'])
    .where('orgId', '=', actor.workspaceId)
    .where('deletedOn', 'is', null)
    .orderBy('name')
    .execute();
  const today = dateIn(now, actor.timeZone);
  return shifts.map((row) => {
    const history = (hours[row.id] ?? []).map(({ startsOn, shift }) => ({
      startsOn,
      ...hoursOf(shift),
    }));
    return { ...row, ...hoursAsOf(history, today), history };
  });
}

export async function listShifts(context: ReadContext): Promise<Shift[]> {
  const shifts = (await loadShifts(context)).map(({ history, ...shift }) => shift);
  return shifts.sort((a, b) => compareText(a.start, b.start));
}

function findShift<Found extends Shift>(shifts: Found[], id: string): Found {
  const shift = shifts.find((each) => each.id === id);
  if (!shift) throw notFound();
  return shift;
}

function checkNameIsFree({ id, name }: Pick<Shift, 'id' | 'name'>, shifts: Shift[]): void {
  const folded = foldForSearch(name);
  if (shifts.some((other) => other.id !== id && foldForSearch(other.name) === folded)) {
    throw new Refusal('shift_name_in_use', 'Another shift has that name.');
  }
}

async function saveHours({ db }: WriteContext, shiftId: string, history: DatedHours[]) {
  await db.deleteFrom('shiftHours').where('shiftId', '=', shiftId).execute();
  const rows = history.map((hours) => ({ ...hoursRow(hours), shiftId, startsOn: hours.startsOn }));
  await insertAll(db, 'shiftHours', rows);
}

export async function createShift(context: WriteContext, input: NewShift): Promise<Shift> {
  const { db } = context;
  const shifts = await loadShifts(context);
  if (shifts.length >= maxShifts) {
    throw new Refusal('too_many_shifts', `An organization has at most ${maxShifts} shifts.`, {
      most: maxShifts,
    });
  }
  const id = await claimId(db, 'shifts', input.id);
  const shift = { ...input, id, plannedBreak: input.plannedBreak ?? null, planned: [], version: 1 };
  checkShiftTimes(shift);
  checkNameIsFree(shift, shifts);
  const { orgId, name, version } = shift;
  await db.insertInto('shifts').values({ id, orgId, name, version }).execute();
  await saveHours(context, id, [{ ...shift, startsOn: sinceAlways }]);
  announceSchedule(context);
  return shift;
}

export async function editShift(
  context: WriteContext,
  { id, version, ...edit }: ShiftEdit & { id: string },
): Promise<Shift> {
  const { db, actor, now } = context;
  const shifts = await loadShifts(context);
  const { history: earlier, ...before } = findShift(shifts, id);
  checkVersion(before, version);
  const today = dateIn(now, actor.timeZone);
  const history = withHours(earlier, edit, today);
  history.forEach((hours) => checkShiftTimes(hours));
  const row = { id, name: edit.name ?? before.name, version: before.version + 1 };
  checkNameIsFree(row, shifts);
  await db.updateTable('shifts').set(row).where('id', '=', id).execute();

  const from = edit.hoursFrom ?? today;
  const next = history.find(({ startsOn }) => startsOn > from && startsOn > today);
  const dates = { from, to: next && addDays(next.startsOn, -1) };
  const isSame = JSON.stringify(history) === JSON.stringify(withHours(earlier, {}, today));
  const reaches = isSame ? [] : [await reachOfShift(context, id, dates)];
  await changeSchedule(context, reaches, () => saveHours(context, id, history));
  return { ...before, ...row, ...hoursAsOf(history, today) };
}

/** Ends every use of a shift from today on, by those who have left and may come back too. */
async function endUseOfShift(context: WriteContext, id: string, people: string[], today: string) {
  const { db } = context;
  const assignmentsOf = await loadAssignments(context, { from: today, to: today });
  const working = people.filter((each) => assignmentsOf(each).standing.at(-1)?.shiftId === id);
  await assignStanding(context, working, { shiftId: null, startsOn: today });
  await db
    .updateTable('shiftAssignments')
    .set({ shiftId: null })
    .where('shiftId', '=', id)
    .where('startsOn', '>', today)
    .execute();
  for await (const employeeIds of inTurns(people)) {
    await db
      .deleteFrom('rotaDays')
      .where('shiftId', '=', id)
      .where('employeeId', 'in', employeeIds)
      .where('date', '>=', today)
      .execute();
  }

  const spans = [
    ['datedAssignments', 'shiftId'],
    ['shiftSwaps', 'fromShiftId'],
    ['shiftSwaps', 'toShiftId'],
  ] as const;
  for (const [table, column] of spans) {
    await db.deleteFrom(table).where(column, '=', id).where('startsOn', '>=', today).execute();
    await db
      .updateTable(table)
      .set({ endsOn: addDays(today, -1) })
      .where(column, '=', id)
      .where('endsOn', '>=', today)
      .execute();
  }
}

export async function deleteShift(context: WriteContext, { id }: { id: string }): Promise<Deleted> {
  const { db, actor, now } = context;
  findShift(await loadShifts(context), id);
  const today = dateIn(now, actor.timeZone);
  const reach = await reachOfShift(context, id, { from: today });
  await db.updateTable('shifts').set({ deletedOn: today }).where('id', '=', id).execute();
  await changeSchedule(context, [reach], () =>
    endUseOfShift(context, id, reach.employeeIds, today),
  );
  return { id, deleted: true };
}
