import { randomUUID } from 'node:crypto';
import type { NewOrganization, Organization } from '@ttpm/domain/organizations/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { readUser } from '../accounts/users';
import { startBooks } from '../books/startBooks';
import type { Sql } from '../database/database';
import type { WriteContext } from '../http/context';
import { addMember } from './members';
import { readOrganization, workspaceDefaults } from './workspaces';

const maxOwned = 20;

async function checkRoom(db: Sql, userId: string): Promise<void> {
  const owned = await db
    .selectFrom('workspaces')
    .select('id')
    .where('ownerId', '=', userId)
    .where('kind', '=', 'organization')
    .execute();
  if (owned.length < maxOwned) return;
  const message = `An account owns at most ${maxOwned} organizations. Transfer or delete one first.`;
  throw new Refusal('too_many_organizations', message, { most: maxOwned });
}

export async function createOrganization(
  { db, actor, now, signals }: WriteContext,
  { language, ...input }: NewOrganization,
): Promise<Organization> {
  const { id: userId, email, name } = await readUser(db, actor.userId);
  await checkRoom(db, userId);
  const orgId = randomUUID();
  await db
    .insertInto('workspaces')
    .values({
      ...workspaceDefaults,
      ...input,
      id: orgId,
      kind: 'organization',
      ownerId: userId,
      createdAt: now,
    })
    .execute();
  await addMember(
    db,
    {
      orgId,
      userId,
      inviteEmail: email,
      name: name || email.replace(/@.*/, ''),
      role: 'owner',
      status: 'active',
    },
    now,
    dateIn(now, input.timeZone),
  );
  await startBooks(db, orgId, language);
  signals.push({ type: 'accessChanged', userId });
  return readOrganization(db, orgId);
}
