import type { Membership } from '@ttpm/domain/organizations/schemas';
import type { WriteContext } from '../http/context';
import { lockWorkspace } from '../http/writePath';
import { findMembership } from './members';
import { readOrganization } from './workspaces';

/**
 * Carries a write on the caller's account into an organization, and waits its turn there. Enter
 * several in the order of their ids, so that two such writes never wait for each other.
 */
export async function enterOrganization(
  context: WriteContext,
  { id, orgId }: Pick<Membership, 'id' | 'orgId'>,
): Promise<{ inside: WriteContext; member: Membership } | undefined> {
  const { db, actor } = context;
  await lockWorkspace(db, orgId);
  const member = await findMembership(db, id);
  if (!member) return undefined;
  const { timeZone, localCurrency, weekend } = await readOrganization(db, orgId);
  const settings = { timeZone, localCurrency, weekend };
  const { employeeId, name } = member;
  return {
    inside: { ...context, actor: { ...actor, ...settings, workspaceId: orgId, employeeId, name } },
    member,
  };
}

/** Does some work in each organization that has a membership, of any status, for an address. */
export async function inEachOrganization(
  context: WriteContext,
  email: string,
  work: (inside: WriteContext, member: Membership) => Promise<void>,
): Promise<void> {
  const memberships = await context.db
    .selectFrom('memberships')
    .select(['id', 'orgId'])
    .where('inviteEmail', '=', email)
    .orderBy('orgId')
    .execute();
  for (const membership of memberships) {
    const entered = await enterOrganization(context, membership);
    if (entered) await work(entered.inside, entered.member);
  }
}
