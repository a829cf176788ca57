import { randomUUID } from 'node:crypto';
import type { Membership } from '@ttpm/domain/organizations/schemas';
import { can, type Capability } from '@ttpm/domain/permissions';
import type { Sql } from '../database/database';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';

export function selectMemberships(db: Sql) {
  return db
    .selectFrom('memberships')
    .innerJoin('employees', 'employees.membershipId', 'memberships.id')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.orgId')
    .select(['memberships.id', 'memberships.orgId', 'memberships.version'])
    .select(['userId', 'inviteEmail', 'role', 'status'])
    .select(['employees.id as employeeId', 'employees.name', 'workspaces.name as orgName']);
}

export const findMembership = (db: Sql, id: string): Promise<Membership | undefined> =>
  selectMemberships(db).where('memberships.id', '=', id).executeTakeFirst();

export const readMembership = (db: Sql, id: string): Promise<Membership> =>
  selectMemberships(db).where('memberships.id', '=', id).executeTakeFirstOrThrow(notFound);

export const readMembershipOf = (db: Sql, employeeId: string): Promise<Membership> =>
  selectMemberships(db).where('employees.id', '=', employeeId).executeTakeFirstOrThrow(notFound);

export const readInviteHistory = (db: Sql, id: string) =>
  db
    .selectFrom('memberships')
    .select(['createdAt', 'statusBeforeInvite'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

type NewMember = Pick<Membership, 'orgId' | 'userId' | 'inviteEmail' | 'role' | 'status' | 'name'>;

/** Every membership has an Employee record from the start, with no pay, leave or hire date. */
export async function addMember(
  db: Sql,
  { name, ...membership }: NewMember,
  createdAt: string,
  joinedOn?: string,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('memberships')
    .values({ ...membership, id, createdAt, version: 1 })
    .execute();
  await db
    .insertInto('employees')
    .values({
      id: randomUUID(),
      orgId: membership.orgId,
      membershipId: id,
      name,
      joinedOn,
      jobTitle: '',
      vacationDays: 0,
      sickDays: 0,
      version: 1,
    })
    .execute();
  return id;
}

/** Colleagues without their pay, those who have left included. */
export function selectPeople(db: Sql, orgId: string) {
  return db
    .selectFrom('employees')
    .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
    .select(['employees.id', 'name', 'jobTitle', 'status'])
    .where('employees.orgId', '=', orgId);
}

/** The Employee ids of the active members whose role gives them a capability. */
export async function membersWhoCan({ db, actor }: ReadContext, capability: Capability) {
  const members = await selectPeople(db, actor.workspaceId)
    .select('role')
    .where('status', '=', 'active')
    .execute();
  return members.filter(({ role }) => can(role, capability)).map(({ id }) => id);
}
