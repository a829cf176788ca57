import { can, mayActOn } from '@ttpm/domain/permissions';
import { ownEmployeeId, type Actor } from '../http/actor';
import type { ReadContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';

/** The names of these people by id. Throws unless all of them belong to the caller's organization. */
async function readNames({ db, actor }: ReadContext, employeeIds: string[]) {
  const people = await db
    .selectFrom('employees')
    .select(['id', 'name'])
    .where('orgId', '=', actor.workspaceId)
    .where('id', 'in', employeeIds)
    .execute();
  if (people.length < new Set(employeeIds).size) throw notFound();
  return new Map(people.map(({ id, name }) => [id, name]));
}

/** Whose records a list is narrowed to: nobody's in particular only for those who manage them. */
export function narrowedTo(actor: Actor, employeeId: string | undefined): string | undefined {
  if (can(actor.role, 'manageAttendance')) return employeeId;
  if (employeeId && employeeId !== actor.employeeId) throw forbidden();
  return ownEmployeeId(actor);
}

/** The one person that a read is about: the colleague named, or else the caller. */
export async function personToRead(context: ReadContext, named: string | undefined) {
  const employeeId = narrowedTo(context.actor, named) ?? ownEmployeeId(context.actor);
  if (employeeId !== context.actor.employeeId) await readNames(context, [employeeId]);
  return employeeId;
}

/** The names of people whose shift or attendance the caller is about to change, if they may. */
export function peopleToChange(context: ReadContext, employeeIds: string[]) {
  if (!employeeIds.every((id) => mayActOn(context.actor, id))) throw forbidden();
  return readNames(context, employeeIds);
}
