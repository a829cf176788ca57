// Answering an invite runs in the caller's personal workspace, since they are no member yet.
import type { Membership } from '@ttpm/domain/organizations/schemas';
import { readUser } from '../accounts/users';
import { notify } from '../bell/notify';
import type { ReadContext, WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { resumeEmployment, startTracking } from '../people/employment';
import { takeOverAccount } from './addresses';
import { turnDownInvite } from './departures';
import { changeMembership } from './memberChanges';
import { membersWhoCan, readInviteHistory, readMembership, selectMemberships } from './members';
import { enterOrganization } from './ownMemberships';

export async function listOwnInvites({ db, actor }: ReadContext): Promise<Membership[]> {
  const { email } = await readUser(db, actor.userId);
  return selectMemberships(db)
    .where('inviteEmail', '=', email)
    .where('status', '=', 'invited')
    .execute();
}

async function openOwnInvite(context: WriteContext, id: string) {
  const { db, actor } = context;
  const user = await readUser(db, actor.userId);
  const entered = await enterOrganization(context, await readMembership(db, id));
  if (entered?.member.inviteEmail !== user.email) throw notFound();
  if (entered.member.status === 'removed') throw notFound();
  return { ...entered, user };
}

export async function acceptInvite(
  context: WriteContext,
  { id }: { id: string },
): Promise<Membership> {
  const { db } = context;
  const { inside, member, user } = await openOwnInvite(context, id);
  if (member.status === 'active') return member;

  const { statusBeforeInvite } = await readInviteHistory(db, id);
  await takeOverAccount(context, member);
  if (!user.name) {
    await db.updateTable('users').set({ name: member.name }).where('id', '=', user.id).execute();
  }
  await changeMembership(inside, member, {
    userId: user.id,
    status: 'active',
    statusBeforeInvite: null,
    declinedAt: null,
  });
  if (statusBeforeInvite === 'removed') await resumeEmployment(inside, member.employeeId);
  await startTracking(inside, member.employeeId);
  return readMembership(db, id);
}

export async function declineInvite(context: WriteContext, { id }: { id: string }) {
  const { inside, member } = await openOwnInvite(context, id);
  if (member.status !== 'invited') throw notFound();
  await turnDownInvite(inside, member);
  await notify(inside, await membersWhoCan(inside, 'invite'), {
    kind: 'invite_declined',
    details: { email: member.inviteEmail },
    link: 'directory',
  });
  return { ok: true } as const;
}
