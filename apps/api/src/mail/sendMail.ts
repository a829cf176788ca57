import { randomUUID } from 'node:crypto';
import { hourMs } from '@ttpm/domain/calendar';
import { LRUCache } from 'lru-cache';
import { findUserId } from '../accounts/signUp';
import type { Sql } from '../database/database';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { capReached } from './caps';
import type { Mail } from './mailer';

/** The caps that the log has named in the last hour, so that a flood does not fill it. */
const logged = new LRUCache<string, true>({ max: 10, ttl: hourMs });

function logCap(cap: string) {
  if (logged.has(cap)) return;
  logged.set(cap, true);
  console.error(`Some mail is being held back: the daily cap ${cap} is reached.`);
}

/** The server was set up for its first organization, so no stranger's mail may crowd that one out. */
async function standingOf(db: Sql, address: string, orgId: string | undefined) {
  if (await findUserId(db, address)) return 'known';
  if (!orgId) return 'unknown';
  const first = await db
    .selectFrom('workspaces')
    .select('id')
    .where('kind', '=', 'organization')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return first?.id === orgId ? 'known' : 'invited';
}

const ownerOf = (db: Sql, orgId: string) =>
  db
    .selectFrom('workspaces')
    .innerJoin('users', 'users.id', 'workspaces.ownerId')
    .select('email')
    .where('workspaces.id', '=', orgId)
    .executeTakeFirst();

/** Counts the mail and returns its row's id, unless a cap is reached. */
function reserve({ database, signer, clock }: Services, { to, kind }: Mail, orgId?: string) {
  return database.write(async (db) => {
    // Mails take turns here. Side by side, each would miss the others and pass a cap.
    await database.lock(db, 'mail');
    const owner = orgId ? await ownerOf(db, orgId) : undefined;
    const row = {
      id: randomUUID(),
      kind,
      recipient: signer.digest(`address ${to}`),
      standing: await standingOf(db, to, orgId),
      sender: owner ? signer.digest(`address ${owner.email}`) : '',
      createdAt: new Date(clock()).toISOString(),
    } as const;
    const cap = await capReached(db, row);
    if (cap) return void logCap(cap);
    await db.insertInto('sentMail').values(row).execute();
    return row.id;
  });
}

/**
 * The one way out for mail, on behalf of an organization if there is one. Call it outside any
 * write. Resolves to false when a cap held the mail back, and throws when it could not be sent.
 */
export async function sendMail(services: Services, mail: Mail, orgId?: string): Promise<boolean> {
  const { settings, database, mailer } = services;
  // What is only printed troubles nobody.
  if (!settings.smtpUrl) return mailer(mail).then(() => true);

  const id = await reserve(services, mail, orgId);
  if (!id) return false;
  await mailer(mail).catch(async (error) => {
    // An outage uses up no cap. A refused address does, since bounces harm the server's name.
    if (!(error instanceof HttpError && error.code === 'mail_refused')) {
      await database.write((db) => db.deleteFrom('sentMail').where('id', '=', id).execute());
    }
    throw error;
  });
  return true;
}
