import { randomUUID } from 'node:crypto';
import type { AccountChanges, User } from '@ttpm/domain/accounts/schemas';
import type { Sql } from '../database/database';
import { announce, type WriteContext } from '../http/context';
import { inEachOrganization } from '../organizations/ownMemberships';
import { workspaceDefaults } from '../organizations/workspaces';
import { findUserId } from './signUp';

export function readUser(db: Sql, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .innerJoin('workspaces', 'workspaces.id', 'users.id')
    .leftJoin('photos', 'photos.userId', 'users.id')
    .select('photos.id as photoId')
    .select(['users.id', 'email', 'users.name', 'phone', 'timeZone', 'users.createdAt'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** The id of the address's account, which is made with its personal workspace on first sign-in. */
export async function ensureUser(db: Sql, email: string, now: string): Promise<string> {
  const knownId = await findUserId(db, email);
  if (knownId) return knownId;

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

/** Shows a changed photo or phone number to colleagues. An organization keeps its own name for them. */
export async function shareProfile(context: WriteContext, hasNewPhone = false): Promise<User> {
  const { db, actor } = context;
  const user = await readUser(db, actor.userId);
  announce(context, 'account', { holding: 'ownTasks' });
  await inEachOrganization(context, user.email, async (inside, { status, employeeId }) => {
    if (status !== 'active') return;
    if (hasNewPhone) {
      await db
        .updateTable('employees')
        .set({ contactPhone: null })
        .where('id', '=', employeeId)
        .execute();
    }
    announce(inside, 'people', { holding: 'seeColleagues', employeeIds: [employeeId] });
  });
  return user;
}

export async function updateAccount(
  context: WriteContext,
  { timeZone, ...profile }: AccountChanges,
): Promise<User> {
  const { db, actor } = context;
  if (timeZone) {
    await db.updateTable('workspaces').set({ timeZone }).where('id', '=', actor.userId).execute();
    announce(context, 'workspaces', { holding: 'ownTasks' });
  }
  const current = await readUser(db, actor.userId);
  const { name, phone } = { ...current, ...profile };
  await db
    .updateTable('users')
    .set({ name, phone: phone || null })
    .where('id', '=', actor.userId)
    .execute();
  return shareProfile(context, (phone || null) !== current.phone);
}
