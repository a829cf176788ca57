import type { Sql } from '../database/database';
import type { Settings } from '../settings';

export async function findUserId(db: Sql, email: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}

/** Of the organizations that have invited an address, the oldest, which no newcomer can displace. */
export async function findInviterId(db: Sql, email: string): Promise<string | undefined> {
  const inviter = await db
    .selectFrom('memberships')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.orgId')
    .select('workspaces.id')
    .where('inviteEmail', '=', email)
    .where('status', '=', 'invited')
    .orderBy('workspaces.createdAt')
    .limit(1)
    .executeTakeFirst();
  return inviter?.id;
}

/** A private server takes its own accounts, invited addresses, and whoever comes first of all. */
export async function isWelcome(db: Sql, { signUp }: Settings, email: string): Promise<boolean> {
  if (signUp === 'open') return true;
  if ((await findUserId(db, email)) ?? (await findInviterId(db, email))) return true;
  return !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}
