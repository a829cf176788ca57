import type { Deleted } from '@ttpm/domain/fields';
import type { Membership } from '@ttpm/domain/organizations/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { eraseFromFiles } from '../backups/erasure';
import type { WriteContext } from '../http/context';
import { forgetAccount } from '../organizations/departures';
import { inEachOrganization } from '../organizations/ownMemberships';
import { readUser } from './users';

/** The organization keeps the name and the work records, and loses the contact details. */
async function leaveForGood(context: WriteContext, member: Membership): Promise<void> {
  const { db } = context;
  const { orgId, orgName, inviteEmail, role } = member;
  if (role === 'owner') {
    throw new Refusal('owns_organization', `Transfer or delete ${orgName} first.`, { orgName });
  }
  await forgetAccount(context, member);
  // Answers kept for colleagues' repeated writes hold the address and the phone number too.
  await db
    .updateTable('storedReplies')
    .set({ body: null })
    .where('workspaceId', '=', orgId)
    .where('body', 'like', `%"${inviteEmail}"%`)
    .execute();
}

export async function deleteAccount(context: WriteContext): Promise<Deleted> {
  const { db, actor, signals } = context;
  const { id, email } = await readUser(db, actor.userId);
  await inEachOrganization(context, email, leaveForGood);

  const sessions = await db
    .deleteFrom('sessions')
    .where('userId', '=', id)
    .returning('id')
    .execute();
  for (const session of sessions) signals.push({ type: 'sessionEnded', sessionId: session.id });
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db.deleteFrom('workspaces').where('id', '=', id).execute();
  // Passkeys, the photo and stored replies go with the user.
  await db.deleteFrom('users').where('id', '=', id).execute();
  await eraseFromFiles(context);
  return { id, deleted: true };
}
