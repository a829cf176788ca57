import type { Membership, RoleChange } from '@ttpm/domain/organizations/schemas';
import { mayChangeRole, mayGrant, mayRemove } from '@ttpm/domain/people/membership';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { announce, type WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { unassignOpenTasks } from '../tasks/unassign';
import { readMembership } from './members';

export async function changeMembership(
  context: WriteContext,
  member: Membership,
  changes: Partial<Pick<Membership, 'role' | 'status' | 'userId'>>,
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

/** The records stay. Only someone who was at work here gets a last day. */
export async function endMembership(context: WriteContext, member: Membership): Promise<void> {
  const { db, actor, now } = context;
  if (member.status === 'removed') return;
  await changeMembership(context, member, { status: 'removed' });
  await unassignOpenTasks(context, member.employeeId);
  if (member.status === 'invited') return;
  await db
    .updateTable('employees')
    .set((column) => ({
      lastDay: dateIn(now, actor.timeZone),
      version: column('version', '+', 1),
    }))
    .where('id', '=', member.employeeId)
    .execute();
}

export async function removeMember(
  context: WriteContext,
  { id }: { id: string },
): Promise<Membership> {
  const member = await readMembership(context.db, id);
  if (!mayRemove(context.actor.role, member)) throw forbidden();
  await endMembership(context, member);
  return readMembership(context.db, id);
}
