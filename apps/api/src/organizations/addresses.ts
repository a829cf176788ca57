// Within an organization an address leads to one record. Company mailboxes outlive their holders,
// so an address can be taken from a former member and given to somebody new.
import type { Membership } from '@ttpm/domain/organizations/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { endSession } from '../accounts/sessions';
import type { ReadContext, WriteContext } from '../http/context';
import { selectMemberships } from './members';

/** Whoever has the address, as an account, an invite or a contact detail. Current staff come first. */
export async function findHolders({ db, actor }: ReadContext, email: string) {
  return selectMemberships(db)
    .select(['statusBeforeInvite', 'joinedOn'])
    .where('memberships.orgId', '=', actor.workspaceId)
    .where((row) => row('inviteEmail', '=', email).or('contactEmail', '=', email))
    .orderBy('status')
    .execute();
}

export type Holder = Awaited<ReturnType<typeof findHolders>>[number];

export const addressInUse = ({ name }: Pick<Membership, 'name'>) =>
  new Refusal('address_in_use', `${name} already has that address.`, { name });

export async function setContactEmail(
  { db }: WriteContext,
  employeeId: string,
  contactEmail: string | null,
): Promise<void> {
  await db.updateTable('employees').set({ contactEmail }).where('id', '=', employeeId).execute();
}

/** Leaves a former member's record with no address, so that its next holder sees nothing of it. */
export async function releaseAddress(context: WriteContext, holder: Membership): Promise<void> {
  await setContactEmail(context, holder.employeeId, null);
  await context.db
    .updateTable('memberships')
    .set(({ fn, val }) => ({ inviteEmail: '', endedAt: fn.coalesce('endedAt', val(context.now)) }))
    .where('id', '=', holder.id)
    .execute();
}

/**
 * The account of a mailbox that changed hands is still open on its former holder's phone. So only a
 * device that has since read a code in that mailbox accepts, and every other way in is then closed.
 */
export async function takeOverAccount(context: WriteContext, { id, orgId, name }: Membership) {
  const { db, actor, signals } = context;
  const { userId } = actor;
  const former = await db
    .updateTable('memberships')
    .set({ userId: null })
    .where((where) => where.and({ userId, orgId }))
    .where('id', '!=', id)
    .returning('endedAt')
    .executeTakeFirst();
  if (!former) return;

  const since = former.endedAt ?? context.now;
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'createdAt', 'openedBy'])
    .where('userId', '=', userId)
    .execute();
  const unproved = sessions.filter((one) => one.createdAt < since || one.openedBy === 'passkey');
  if (unproved.some((session) => session.id === actor.sessionId)) {
    const message = 'Sign out, then sign in again with a code from this mailbox.';
    throw new Refusal('sign_in_with_code', message);
  }
  for (const session of unproved) await endSession(db, signals, session.id);
  await db
    .deleteFrom('storedReplies')
    .where((where) => where.and({ userId, workspaceId: orgId }))
    .execute();
  await db.deleteFrom('passkeys').where('userId', '=', userId).execute();
  await db.deleteFrom('photos').where('userId', '=', userId).execute();
  await db.updateTable('users').set({ name, phone: null }).where('id', '=', userId).execute();
}
