import { isSameName } from '@ttpm/domain/people/identity';
import type { Membership, NewInvite } from '@ttpm/domain/organizations/schemas';
import { mayGrant } from '@ttpm/domain/people/membership';
import { Refusal } from '@ttpm/domain/refusal';
import type { WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { mailInvite } from '../mail/mailInvite';
import { readEmployment } from '../people/employment';
import { addressInUse, findHolders, releaseAddress, type Holder } from './addresses';
import { withdrawInvite } from './departures';
import { announceMembership, changeMembership } from './memberChanges';
import { addMember, readMembership, selectMemberships } from './members';

const alreadyMember = () => new Refusal('already_member', 'That person is already a member.');

const hasAccount = ({ status, userId }: Membership) => status === 'active' && userId !== null;

const isFormer = (holder: Holder) =>
  holder.status === 'removed' ||
  (holder.status === 'invited' && holder.statusBeforeInvite === 'removed');

/** The record that an invite is for, or nothing if it adds somebody new. */
async function findInvitee(context: WriteContext, input: NewInvite, holder: Holder | undefined) {
  const { orgId, name, employeeId, newPerson } = input;
  if (employeeId) {
    return selectMemberships(context.db)
      .where('employees.id', '=', employeeId)
      .where('memberships.orgId', '=', orgId)
      .executeTakeFirstOrThrow(notFound);
  }
  if (!holder || (newPerson && isFormer(holder))) return undefined;
  if (isSameName(holder.name, name)) return holder;
  if (isFormer(holder)) {
    const message = `That address was ${holder.name}'s. Send their employeeId, or newPerson.`;
    throw new Refusal('same_or_new_person', message, {
      name: holder.name,
      employeeId: holder.employeeId,
    });
  }
  if (holder.status !== 'invited' || newPerson) throw addressInUse(holder);
  return holder;
}

/** Only a former member's address can go to somebody else. */
async function takeAddress(context: WriteContext, holder: Holder): Promise<void> {
  if (!isFormer(holder)) throw addressInUse(holder);
  if (holder.status === 'invited') {
    if (!mayGrant(context.actor.role, holder.role)) throw forbidden();
    await withdrawInvite(context, holder);
  }
  await releaseAddress(context, holder);
}

function inviteNewPerson({ db, now }: WriteContext, { orgId, email, name, role }: NewInvite) {
  const invited = { orgId, userId: null, inviteEmail: email, name, role };
  return addMember(db, { ...invited, status: 'invited' }, now);
}

/** Puts the invite on a record that exists, or corrects the invite that it has. */
async function inviteOnto(context: WriteContext, person: Membership, input: NewInvite) {
  const { db, actor, now } = context;
  const { email, name, role } = input;
  const { status, employeeId } = person;
  if (hasAccount(person)) throw alreadyMember();
  if (status === 'invited' && !mayGrant(actor.role, person.role)) throw forbidden();

  const { joinedOn } = await readEmployment(db, employeeId);
  // An earlier invite that was withdrawn starts afresh, and is paid for no month before this one.
  const statusBeforeInvite = status === 'removed' ? 'removed' : 'active';
  const opening = joinedOn ? ({ statusBeforeInvite } as const) : { createdAt: now };
  await changeMembership(context, person, {
    role,
    status: 'invited',
    inviteEmail: email,
    ...(status !== 'invited' && opening),
    ...(email !== person.inviteEmail && { userId: null }),
  });
  await db
    .updateTable('employees')
    .set({ contactEmail: null })
    .$if(name !== person.name, (row) =>
      row.set((column) => ({ name, version: column('version', '+', 1) })),
    )
    .where('id', '=', employeeId)
    .execute();
  return person.id;
}

/** Inviting again sends the mail again, with whatever was corrected. */
export async function invite(context: WriteContext, input: NewInvite): Promise<Membership> {
  const { db, actor, afterCommit } = context;
  if (!mayGrant(actor.role, input.role)) throw forbidden();
  const holders = await findHolders(context, input.email);
  if (holders.some(hasAccount)) throw alreadyMember();

  const person = await findInvitee(context, input, holders[0]);
  for (const holder of holders) if (holder.id !== person?.id) await takeAddress(context, holder);
  const id = await (person ? inviteOnto(context, person, input) : inviteNewPerson(context, input));

  const membership = await readMembership(db, id);
  // Changing a membership has announced it already.
  if (!person) await announceMembership(context, membership);
  afterCommit.push((services) => mailInvite(services, membership, input.language));
  return membership;
}
