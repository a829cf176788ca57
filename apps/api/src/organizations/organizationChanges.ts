import { isCurrency } from '@ttpm/domain/currencies';
import type { Organization, OrganizationChanges } from '@ttpm/domain/organizations/schemas';
import { can } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { Deleted } from '@ttpm/domain/fields';
import { eraseFromFiles } from '../backups/erasure';
import { notify } from '../bell/notify';
import { booksUseLocalCurrency } from '../books/currencyInUse';
import type { WriteContext } from '../http/context';
import { checkVersion, forbidden, malformed, notFound } from '../http/errors';
import { releasePayCurrency } from '../payroll/rates';
import { followTimeZone } from '../schedule/timeZone';
import { changeWeekend } from '../schedule/weekends';
import { changeMembership } from './memberChanges';
import { selectMemberships } from './members';
import { readOrganization } from './workspaces';

/** Has every member and invited person fetch their workspaces again. */
async function tellEveryone({ db, actor, signals }: WriteContext): Promise<void> {
  const users = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.email', 'memberships.inviteEmail')
    .select('users.id')
    .where('orgId', '=', actor.workspaceId)
    .where('status', '!=', 'removed')
    .execute();
  for (const { id } of users) signals.push({ type: 'accessChanged', userId: id });
}

async function releaseLocalCurrency({ db, actor }: WriteContext): Promise<void> {
  const { workspaceId: orgId, localCurrency } = actor;
  if (!can(actor.role, 'ownOrganization')) throw forbidden();
  // Records in dollars stay valid whatever the local currency is.
  if (localCurrency === 'USD') return;

  const inBooks = await booksUseLocalCurrency(db, orgId);
  if (inBooks || !(await releasePayCurrency(db, orgId, localCurrency))) {
    throw new Refusal('currency_in_use', `Records in ${localCurrency} exist, so it is fixed.`, {
      currency: localCurrency,
    });
  }
}

export async function updateOrganization(
  context: WriteContext,
  { id, version, weekend, ...changes }: OrganizationChanges & { id: string },
): Promise<Organization> {
  const { db } = context;
  const current = await readOrganization(db, id);
  checkVersion(current, version);
  if (changes.localCurrency && changes.localCurrency !== current.localCurrency) {
    // Checked here, since a code that an organization already has must be accepted when sent back.
    if (!isCurrency(changes.localCurrency)) throw malformed({ localCurrency: 'unknown_currency' });
    await releaseLocalCurrency(context);
  }
  if (weekend) await changeWeekend(context, weekend);
  await db
    .updateTable('workspaces')
    .set({ ...changes, version: current.version + 1 })
    .where('id', '=', id)
    .execute();
  if (changes.timeZone && changes.timeZone !== current.timeZone) {
    await followTimeZone(context, changes.timeZone);
  }
  await tellEveryone(context);
  return readOrganization(db, id);
}

/** The former owner stays on as an admin. */
export async function transferOwnership(
  context: WriteContext,
  { id, membershipId }: { id: string; membershipId: string },
): Promise<Organization> {
  const { db } = context;
  const members = selectMemberships(db).where('memberships.orgId', '=', id);
  const owner = await members.where('role', '=', 'owner').executeTakeFirstOrThrow();
  const heir = await members
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(notFound);
  const { userId: ownerId } = heir;
  if (heir.status !== 'active' || !ownerId) {
    throw new Refusal('not_a_member', 'That person is not an active member.');
  }
  if (heir.id === owner.id)
    throw new Refusal('already_owner', 'You already own this organization.');

  await changeMembership(context, owner, { role: 'admin' });
  await changeMembership(context, heir, { role: 'owner' });
  await db
    .updateTable('workspaces')
    .set((column) => ({ ownerId, version: column('version', '+', 1) }))
    .where('id', '=', id)
    .execute();
  await notify(context, [heir.employeeId], { kind: 'made_owner', details: {}, link: 'settings' });
  return readOrganization(db, id);
}

export async function deleteOrganization(
  context: WriteContext,
  { id }: { id: string },
): Promise<Deleted> {
  const { db } = context;
  const other = await db
    .selectFrom('memberships')
    .select('id')
    .where('orgId', '=', id)
    .where('status', '=', 'active')
    .where('role', '!=', 'owner')
    .where('userId', 'is not', null)
    .executeTakeFirst();
  if (other) {
    throw new Refusal('has_members', 'Remove the other members first, or transfer ownership.');
  }
  await tellEveryone(context);
  await db.deleteFrom('workspaces').where('id', '=', id).execute();
  await eraseFromFiles(context);
  return { id, deleted: true };
}
