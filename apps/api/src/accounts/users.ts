import { randomUUID } from 'node:crypto';
import type { accountChanges, User } from '@ttpm/domain/accounts/schemas';
import type { z } from 'zod';
import type { Sql } from '../database/database';
import { announce, type WriteContext } from '../http/context';
import { workspaceDefaults } from '../organizations/workspaces';

export function readUser(db: Sql, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .innerJoin('workspaces', 'workspaces.id', 'users.id')
    .select(['users.id', 'email', 'users.name', 'phone', 'timeZone', 'users.createdAt'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** The id of the address's account, which is made with its personal workspace on first sign-in. */
export async function ensureUser(db: Sql, email: string, now: string): Promise<string> {
  const known = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (known) return known.id;

  const id = randomUUID();
  await db.insertInto('users').values({ id, email, name: '', createdAt: now }).execute();
  await db
    .insertInto('workspaces')
    .values({
      ...workspaceDefaults,
      id,
      kind: 'personal',
      name: 'Personal',
      ownerId: id,
      createdAt: now,
    })
    .execute();
  return id;
}

export async function updateAccount(
  context: WriteContext,
  { name, timeZone }: z.infer<typeof accountChanges>,
): Promise<User> {
  const { db, actor } = context;
  if (name) await db.updateTable('users').set({ name }).where('id', '=', actor.userId).execute();
  if (timeZone) {
    await db.updateTable('workspaces').set({ timeZone }).where('id', '=', actor.userId).execute();
    announce(context, 'workspaces', { holding: 'ownTasks' });
  }
  announce(context, 'account', { holding: 'ownTasks' });
  return readUser(db, actor.userId);
}
