import type { NewAssignment, RosterEntry } from '@ttpm/domain/schedule/schemas';
import { dateIn } from '@ttpm/domain/zones';
import type { ReadContext, WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { peopleToChange } from './access';
import { announceSchedule } from './announce';

/** Who works which shift today and later, for everyone or for one person. */
export async function listRoster(
  { db, actor, now }: ReadContext,
  { employeeId, withFormer = false }: { employeeId?: string; withFormer?: boolean } = {},
): Promise<RosterEntry[]> {
  const today = dateIn(now, actor.timeZone);
  const rows = await db
    .selectFrom('employees')
    .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
    .leftJoin('shiftAssignments', 'shiftAssignments.employeeId', 'employees.id')
    .select(['employees.id', 'name', 'startsOn', 'shiftId'])
    .where('employees.orgId', '=', actor.workspaceId)
    .$if(!withFormer, (people) => people.where('status', '!=', 'removed'))
    .where((where) => where.and(employeeId ? { 'employees.id': employeeId } : {}))
    .orderBy('name')
    .orderBy('startsOn')
    .execute();
  const roster = new Map<string, RosterEntry>();
  for (const { id, name, startsOn, shiftId } of rows) {
    const entry: RosterEntry = roster.get(id) ?? { id, name, shiftId: null, planned: [] };
    if (startsOn && startsOn > today) entry.planned.push({ startsOn, shiftId });
    else entry.shiftId = shiftId;
    roster.set(id, entry);
  }
  return [...roster.values()];
}

export async function assignShift(
  { db, actor }: WriteContext,
  employeeIds: string[],
  shiftId: string | null,
  startsOn: string,
): Promise<void> {
  if (employeeIds.length === 0) return;
  const assignment = { orgId: actor.workspaceId, shiftId, startsOn };
  await db
    .insertInto('shiftAssignments')
    .values(employeeIds.map((employeeId) => ({ ...assignment, employeeId })))
    .onConflict((conflict) => conflict.columns(['employeeId', 'startsOn']).doUpdateSet({ shiftId }))
    .execute();
}

/** Puts people on a shift from a date on, in place of whatever they had from then. */
export async function changeRoster(context: WriteContext, input: NewAssignment) {
  const { db, actor, now } = context;
  const { orgId, shiftId, startsOn = dateIn(now, actor.timeZone) } = input;
  const employeeIds = [...(await peopleToChange(context, input.employeeIds)).keys()];
  if (shiftId) {
    await db
      .selectFrom('shifts')
      .select('id')
      .where((where) => where.and({ id: shiftId, orgId }))
      .where('deletedOn', 'is', null)
      .executeTakeFirstOrThrow(notFound);
  }
  await db
    .deleteFrom('shiftAssignments')
    .where('employeeId', 'in', employeeIds)
    .where('startsOn', '>', startsOn)
    .execute();
  await assignShift(context, employeeIds, shiftId, startsOn);
  announceSchedule(context);
  return (await listRoster(context)).filter(({ id }) => employeeIds.includes(id));
}
