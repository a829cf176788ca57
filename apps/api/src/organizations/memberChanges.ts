import type { Membership, RoleChange } from '@ttpm/domain/organizations/schemas';
import { mayChangeRole, mayGrant } from '@ttpm/domain/people/membership';
import { Refusal } from '@ttpm/domain/refusal';
import type { Updateable } from 'kysely';
import { notify } from '../bell/notify';
import type { Tables } from '../database/tables';
import { announce, type WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { readMembership } from './members';

export async function changeMembership(
  context: WriteContext,
  member: Membership,
  changes: Updateable<Tables['memberships']>,
): Promise<void> {
  await context.db
    .updateTable('memberships')
    .set({ ...changes, version: member.version + 1 })
    .where('id', '=', member.id)
    .execute();
  await announceMembership(context, member);
}

/** The person's open sockets and their colleagues' screens follow a change at once. */
export async function announceMembership(context: WriteContext, member: Membership) {
  const { db, signals } = context;
  announce(context, 'people', { holding: 'seeColleagues', employeeIds: [member.employeeId] });
  // An invite has no user until it is accepted, so the address finds the account.
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', member.inviteEmail)
    .executeTakeFirst();
  if (user) signals.push({ type: 'accessChanged', userId: user.id });
}

export async function changeRole(
  context: WriteContext,
  { id, role, version }: RoleChange & { id: string },
): Promise<Membership> {
  const { db, actor } = context;
  const member = await readMembership(db, id);
  if (!mayChangeRole(actor.role, member) || !mayGrant(actor.role, role)) throw forbidden();
  checkVersion(member, version);
  if (member.status === 'removed') {
    throw new Refusal('not_a_member', 'That person is not an active member.');
  }
  if (member.status === 'active' && !member.userId) {
    throw new Refusal('no_account', 'That person has no account. Invite them with the role.');
  }
  await changeMembership(context, member, { role });
  if (member.status === 'active' && role !== member.role) {
    await notify(context, [member.employeeId], {
      kind: 'role_changed',
      details: { role },
      link: 'profile',
    });
  }
  return readMembership(db, id);
}
