import type { Membership, NewInvite } from '@ttpm/domain/organizations/schemas';
import type { Gap } from '@ttpm/domain/people/gaps';
import { mayGrant } from '@ttpm/domain/people/membership';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { readUser } from '../accounts/users';
import type { ReadContext, WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { mailInvite } from '../mail/mailInvite';
import { announceMembership, changeMembership } from './memberChanges';
import { addMember, readMembership, selectMemberships } from './members';
import { enterOrganization } from './ownMemberships';

/** Inviting an address again sends the mail again, and brings a removed member's record back. */
export async function invite(context: WriteContext, input: NewInvite): Promise<Membership> {
  const { db, actor, now, afterCommit } = context;
  const { orgId, email, name, role, language } = input;
  const earlier = await selectMemberships(db)
    .where('memberships.orgId', '=', orgId)
    .where('inviteEmail', '=', email)
    .executeTakeFirst();

  if (!mayGrant(actor.role, role)) throw forbidden();
  if (earlier?.status === 'active') {
    throw new Refusal('already_member', 'That person is already a member.');
  }
  if (earlier?.status === 'invited' && !mayGrant(actor.role, earlier.role)) throw forbidden();

  const invited = { role, status: 'invited' } as const;
  if (earlier) await changeMembership(context, earlier, invited);
  const id =
    earlier?.id ??
    (await addMember(db, { ...invited, orgId, userId: null, inviteEmail: email, name }, now));
  const membership = await readMembership(db, id);
  if (!earlier) await announceMembership(context, membership);

  afterCommit.push((services) => mailInvite(services, membership, language));
  return membership;
}

export async function listOwnInvites({ db, actor }: ReadContext): Promise<Membership[]> {
  const { email } = await readUser(db, actor.userId);
  return selectMemberships(db)
    .where('inviteEmail', '=', email)
    .where('status', '=', 'invited')
    .execute();
}

/** Someone who comes back keeps their first day, and the time away is noted. */
async function startEmployment({ db, actor, now }: WriteContext, employeeId: string) {
  const today = dateIn(now, actor.timeZone);
  const before = await db
    .selectFrom('employees')
    .select(['joinedOn', 'lastDay', 'gaps', 'version'])
    .where('id', '=', employeeId)
    .executeTakeFirstOrThrow();
  const gaps = JSON.parse(before.gaps) as Gap[];
  if (before.lastDay) gaps.push({ leftOn: before.lastDay, returnedOn: today });
  await db
    .updateTable('employees')
    .set({
      joinedOn: before.joinedOn ?? today,
      lastDay: null,
      gaps: JSON.stringify(gaps),
      version: before.version + 1,
    })
    .where('id', '=', employeeId)
    .execute();
}

/** Runs in the caller's personal workspace, since they are no member of the other yet. */
export async function acceptInvite(
  context: WriteContext,
  { id }: { id: string },
): Promise<Membership> {
  const { db, actor } = context;
  const user = await readUser(db, actor.userId);
  const entered = await enterOrganization(context, await readMembership(db, id));
  if (entered?.member.inviteEmail !== user.email) throw notFound();
  const { inside, member: invited } = entered;
  if (invited.status === 'removed') throw notFound();
  if (invited.status === 'active') return invited;

  await changeMembership(inside, invited, { userId: user.id, status: 'active' });
  await startEmployment(inside, invited.employeeId);
  if (!user.name) {
    await db.updateTable('users').set({ name: invited.name }).where('id', '=', user.id).execute();
  }
  return readMembership(db, id);
}
