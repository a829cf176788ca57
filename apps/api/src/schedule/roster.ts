import { addDays } from '@ttpm/domain/calendar';
import { shiftsAsOf } from '@ttpm/domain/schedule/changes';
import type { AssignmentKey, NewAssignment, RosterEntry } from '@ttpm/domain/schedule/rotaSchemas';
import { dateIn } from '@ttpm/domain/zones';
import { insertAll } from '../database/insertAll';
import type { ReadContext, WriteContext } from '../http/context';
import { malformed } from '../http/errors';
import { selectPeople } from '../organizations/members';
import { peopleToChange } from './access';
import { changeSchedule } from './changeSchedule';
import { endOfTime, loadAssignments, loadLeave } from './layers';
import { checkShiftsExist } from './shiftUse';

/** Lists of assignments and swaps reach back far enough to mend the month before last. */
export const recentSince = ({ actor, now }: ReadContext) =>
  addDays(dateIn(now, actor.timeZone), -92);

/** Who works which shift, for everyone or for the people named. */
export async function listRoster(
  context: ReadContext,
  employeeIds?: string[],
): Promise<RosterEntry[]> {
  const { db, actor, now } = context;
  const scope = { from: recentSince(context), to: endOfTime, employeeIds };
  const assignmentsOf = await loadAssignments(context, scope);
  const leaveOf = await loadLeave(context, scope, 'approved');
  let people = selectPeople(db, actor.workspaceId).where('status', '!=', 'removed');
  if (employeeIds) people = people.where('employees.id', 'in', employeeIds);
  const today = dateIn(now, actor.timeZone);
  return (await people.orderBy('name').execute()).map(({ id, name }) => {
    const own = assignmentsOf(id);
    return { id, name, ...own, ...shiftsAsOf(own, today), leave: leaveOf(id) };
  });
}

interface Standing {
  shiftId: string | null;
  startsOn: string;
}

export async function assignStanding(
  { db, actor }: WriteContext,
  employeeIds: string[],
  { shiftId, startsOn }: Standing,
): Promise<void> {
  if (employeeIds.length === 0) return;
  const assignment = { orgId: actor.workspaceId, shiftId, startsOn };
  await db
    .insertInto('shiftAssignments')
    .values(employeeIds.map((employeeId) => ({ ...assignment, employeeId })))
    .onConflict((conflict) => conflict.columns(['employeeId', 'startsOn']).doUpdateSet({ shiftId }))
    .execute();
}

function deleteDated(
  { db }: WriteContext,
  employeeIds: string[],
  startsOn: string,
  endsOn: string,
) {
  return db
    .deleteFrom('datedAssignments')
    .where('employeeId', 'in', employeeIds)
    .where((where) => where.and({ startsOn, endsOn }))
    .execute();
}

async function assignDated(
  context: WriteContext,
  employeeIds: string[],
  dated: Standing & { endsOn: string },
) {
  const { db, actor } = context;
  await deleteDated(context, employeeIds, dated.startsOn, dated.endsOn);
  const { last } = await db
    .selectFrom('datedAssignments')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('employeeId', 'in', employeeIds)
    .executeTakeFirstOrThrow();
  const assignment = { ...dated, orgId: actor.workspaceId, position: (last ?? 0) + 1 };
  const rows = employeeIds.map((employeeId) => ({ ...assignment, employeeId }));
  await insertAll(db, 'datedAssignments', rows);
}

/** Adds an assignment. Every other stays, unless it has the very same dates. */
export async function changeRoster(context: WriteContext, input: NewAssignment) {
  const { actor, now } = context;
  const { shiftId, startsOn = dateIn(now, actor.timeZone), endsOn } = input;
  if (endsOn && endsOn < startsOn) throw malformed({ endsOn: 'ends_before_start' });
  const employeeIds = [...(await peopleToChange(context, input.employeeIds)).keys()];
  if (shiftId) await checkShiftsExist(context, [shiftId]);
  const reach = { employeeIds, from: startsOn, to: endsOn ?? undefined };
  await changeSchedule(context, [{ ...reach, cause: 'schedule' }], () =>
    endsOn
      ? assignDated(context, employeeIds, { shiftId, startsOn, endsOn })
      : assignStanding(context, employeeIds, { shiftId, startsOn }),
  );
  return listRoster(context, employeeIds);
}

/** An assignment that is already gone is no fault: two managers may remove the same one. */
export async function removeAssignment(context: WriteContext, key: AssignmentKey) {
  const { employeeId, startsOn, endsOn } = key;
  const employeeIds = [employeeId];
  await peopleToChange(context, employeeIds);
  const reach = { employeeIds, from: startsOn, to: endsOn };
  await changeSchedule(context, [{ ...reach, cause: 'schedule' }], () =>
    endsOn
      ? deleteDated(context, employeeIds, startsOn, endsOn)
      : context.db
          .deleteFrom('shiftAssignments')
          .where((where) => where.and({ employeeId, startsOn }))
          .execute(),
  );
  return { ok: true as const };
}
