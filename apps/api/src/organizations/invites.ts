import type { Membership, NewInvite } from '@ttpm/domain/organizations/schemas';
import { grantableRoles } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { readUser } from '../accounts/users';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { lockWorkspace } from '../http/writePath';
import { inviteMail } from '../mail/messages';
import { addMember, readMembership, selectMemberships } from './members';
import { readOrganization } from './workspaces';

/** Inviting an address again sends the mail again, and brings a removed member's record back. */
export async function invite(context: WriteContext, input: NewInvite): Promise<Membership> {
  const { db, actor, now, signals, afterCommit } = context;
  const { orgId, email, name, role, language } = input;
  const earlier = await selectMemberships(db)
    .where('memberships.orgId', '=', orgId)
    .where('inviteEmail', '=', email)
    .executeTakeFirst();

  const mayGrant = (granted: string) => grantableRoles(actor.role).some((own) => own === granted);
  if (!mayGrant(role)) throw forbidden();
  if (earlier?.status === 'active') {
    throw new Refusal('already_member', 'That person is already a member.');
  }
  if (earlier?.status === 'invited' && !mayGrant(earlier.role)) throw forbidden();

  const invited = { role, status: 'invited' } as const;
  if (earlier) {
    await db
      .updateTable('memberships')
      .set({ ...invited, version: earlier.version + 1 })
      .where('id', '=', earlier.id)
      .execute();
  }
  const id =
    earlier?.id ??
    (await addMember(db, { ...invited, orgId, userId: null, inviteEmail: email, name }, now));
  const membership = await readMembership(db, id);

  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user) signals.push({ type: 'accessChanged', userId: user.id });
  announce(context, 'people', { holding: 'seeColleagues' });
  afterCommit.push(({ mailer, settings }) =>
    mailer(inviteMail(email, language, membership.orgName, `${settings.publicUrl}/invite/${id}`)),
  );
  return membership;
}

export async function listOwnInvites({ db, actor }: ReadContext): Promise<Membership[]> {
  const { email } = await readUser(db, actor.userId);
  return selectMemberships(db)
    .where('inviteEmail', '=', email)
    .where('status', '=', 'invited')
    .execute();
}

/** Runs in the caller's personal workspace, since they are no member of the other yet. */
export async function acceptInvite(
  context: WriteContext,
  { id }: { id: string },
): Promise<Membership> {
  const { db, actor, now, signals } = context;
  const { orgId } = await readMembership(db, id);
  await lockWorkspace(db, orgId);
  const invited = await readMembership(db, id);
  const user = await readUser(db, actor.userId);
  if (invited.inviteEmail !== user.email || invited.status === 'removed') throw notFound();
  if (invited.status === 'active') return invited;

  const today = dateIn(now, (await readOrganization(db, orgId)).timeZone);
  await db
    .updateTable('memberships')
    .set({ userId: user.id, status: 'active', version: invited.version + 1 })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('employees')
    .set((column) => ({
      joinedOn: column.fn.coalesce('joinedOn', column.val(today)),
      lastDay: null,
      version: column('version', '+', 1),
    }))
    .where('id', '=', invited.employeeId)
    .execute();
  if (!user.name) {
    await db.updateTable('users').set({ name: invited.name }).where('id', '=', user.id).execute();
  }

  signals.push({ type: 'accessChanged', userId: user.id });
  announce({ ...context, actor: { ...actor, workspaceId: orgId } }, 'people', {
    holding: 'seeColleagues',
  });
  return readMembership(db, id);
}
