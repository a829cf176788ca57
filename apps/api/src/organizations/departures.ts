// Every way off the staff list, and out of an invite.
import { firstDayOf, monthOf } from '@ttpm/domain/calendar';
import type { Deleted } from '@ttpm/domain/fields';
import type { Membership } from '@ttpm/domain/organizations/schemas';
import { mayRemove } from '@ttpm/domain/people/membership';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { ownEmployeeId } from '../http/actor';
import { announce, type WriteContext } from '../http/context';
import { forbidden } from '../http/errors';
import { forgetPin } from '../kiosks/pins';
import { loadSalariesToday } from '../payroll/rates';
import {
  changeEmployment,
  checkLastDay,
  readEmployment,
  startTracking,
} from '../people/employment';
import { firstRecordedDay, hasRecords, wasPaid } from '../people/records';
import { unassignOpenTasks } from '../tasks/unassign';
import { releaseAddress, setContactEmail } from './addresses';
import { announceMembership, changeMembership } from './memberChanges';
import {
  findMembership,
  membersWhoCan,
  readInviteHistory,
  readMembership,
  readMembershipOf,
} from './members';

const todayIn = ({ now, actor }: WriteContext) => dateIn(now, actor.timeZone);

/** Deletes the person with their salary, rota and draft payslips. */
async function erase(context: WriteContext, member: Membership): Promise<void> {
  await context.db.deleteFrom('memberships').where('id', '=', member.id).execute();
  await announceMembership(context, member);
  announce(context, 'payroll', { holding: 'managePay' });
}

/** Ends access at once and keeps the records. A last day that was already planned stands. */
async function endEmployment(context: WriteContext, member: Membership, chosenDay?: string) {
  const { employeeId } = member;
  const employment = await readEmployment(context.db, employeeId);
  checkLastDay({ ...employment, lastDay: chosenDay });
  await changeMembership(context, member, {
    status: 'removed',
    statusBeforeInvite: null,
    endedAt: context.now,
  });
  await unassignOpenTasks(context, employeeId);
  await forgetPin(context.db, employeeId);
  const lastDay = chosenDay ?? employment.lastDay ?? todayIn(context);
  await changeEmployment(context, employeeId, { lastDay });
}

/** Keeps someone on the staff list, with no account. */
async function keepWithoutAccount(context: WriteContext, member: Membership): Promise<void> {
  await changeMembership(context, member, {
    status: 'active',
    role: 'employee',
    inviteEmail: '',
    statusBeforeInvite: null,
  });
  await startTracking(context, member.employeeId);
}

/** Puts the person back where the invite found them. If it added them, only real records keep them. */
export async function withdrawInvite(context: WriteContext, member: Membership): Promise<void> {
  const { db } = context;
  const { id, orgId, employeeId } = member;
  const { statusBeforeInvite, createdAt } = await readInviteHistory(db, id);
  if (statusBeforeInvite === 'active') {
    await keepWithoutAccount(context, member);
    return setContactEmail(context, employeeId, member.inviteEmail);
  }

  await unassignOpenTasks(context, employeeId);
  if (!statusBeforeInvite) {
    if (!(await hasRecords(db, orgId, employeeId))) return erase(context, member);
    const invitedOn = dateIn(createdAt, context.actor.timeZone);
    const paidFrom = (await wasPaid(db, employeeId)) ? invitedOn : null;
    const joinedOn = (await firstRecordedDay(db, employeeId)) ?? paidFrom;
    if (joinedOn) {
      // With no hire date they would now count as employed, and be paid, before the invite too.
      const firstMonth = monthOf(joinedOn < invitedOn ? joinedOn : invitedOn);
      const hireDate = (await readEmployment(db, employeeId)).hireDate ?? firstDayOf(firstMonth);
      await changeEmployment(context, employeeId, { joinedOn, hireDate });
      return endEmployment(context, member);
    }
  }
  await changeMembership(context, member, { status: 'removed', statusBeforeInvite: null });
  await forgetPin(db, employeeId);
}

/** Whoever reads the invited mailbox may be a stranger, so their no takes nobody's job or pay away. */
export async function turnDownInvite(context: WriteContext, member: Membership): Promise<void> {
  const { db } = context;
  const { id, orgId, employeeId } = member;
  const { statusBeforeInvite } = await readInviteHistory(db, id);
  const { baseSalary } = (await loadSalariesToday(context, [employeeId]))(employeeId);
  const worksHere = statusBeforeInvite
    ? statusBeforeInvite === 'active'
    : baseSalary !== null || (await hasRecords(db, orgId, employeeId));
  if (worksHere && !statusBeforeInvite) {
    // They stay on the list, but are still paid for no month before the invite.
    const declinedAt = context.now;
    await db.updateTable('memberships').set({ declinedAt }).where('id', '=', id).execute();
  }
  await (worksHere ? keepWithoutAccount : withdrawInvite)(context, member);
}

/** With a last day, someone on the list goes even if their invite is open. */
export async function removeMember(
  context: WriteContext,
  { id, lastDay }: { id: string; lastDay?: string },
): Promise<Membership> {
  const { db, actor } = context;
  const member = await readMembership(db, id);
  const { statusBeforeInvite } = await readInviteHistory(db, id);
  const status = lastDay && statusBeforeInvite === 'active' ? 'active' : member.status;
  if (!mayRemove(actor.role, { ...member, status })) throw forbidden();
  if (status === 'removed') return member;

  await (status === 'active'
    ? endEmployment(context, member, lastDay)
    : withdrawInvite(context, member));
  const erased = { ...member, status: 'removed', version: member.version + 1 } as const;
  return (await findMembership(db, id)) ?? erased;
}

export async function leaveOrganization(context: WriteContext) {
  const { db, actor } = context;
  if (actor.role === 'owner') {
    throw new Refusal('owner_cannot_leave', 'Transfer ownership before you leave.');
  }
  const member = await readMembershipOf(db, ownEmployeeId(actor));
  await endEmployment(context, member);
  await notify(context, await membersWhoCan(context, 'managePay'), {
    kind: 'member_left',
    details: {},
    link: `directory/${member.employeeId}`,
  });
  return { ok: true } as const;
}

/** For an account that is deleted. The organization keeps the name and the work records. */
export async function forgetAccount(context: WriteContext, member: Membership): Promise<void> {
  if (member.status === 'invited') await turnDownInvite(context, member);
  if (member.status === 'active') await endEmployment(context, member);
  await releaseAddress(context, member);
  if (!member.userId) return;
  await context.db
    .updateTable('employees')
    .set({ contactPhone: null })
    .where('id', '=', member.employeeId)
    .execute();
}

/** For someone who was added by mistake. */
export async function deleteEmployee(
  context: WriteContext,
  { id }: { id: string },
): Promise<Deleted> {
  const { db } = context;
  const member = await readMembershipOf(db, id);
  const refusal = new Refusal('has_records', 'That person has records or an account. Remove them.');
  if (member.inviteEmail || member.role !== 'employee') throw refusal;
  await unassignOpenTasks(context, id);
  if (await hasRecords(db, member.orgId, id)) throw refusal;
  await erase(context, member);
  return { id, deleted: true };
}
