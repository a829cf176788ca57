import { dayMs } from '@ttpm/domain/calendar';
import type { Sql } from '../database/database';
import type { MailTables } from './tables';

type SentMail = MailTables['sentMail'];

/** Each is for any 24 hours. */
export const mailCaps = {
  /** Only someone who reads the mailbox can reach the cap on codes: unused ones stop far sooner. */
  toOneAddress: { code: 60, invite: 5, notice: 5 },
  invitesFromOneOwner: 250,
  codesToUnknownAddresses: 200,
  // These two count addresses, so that asking for one invited person's codes holds up no other.
  invitedByOneOwner: 250,
  invitedInAll: 750,
};

/** The name of the cap that one more mail would pass, if there is one. */
export async function capReached(
  db: Sql,
  { kind, recipient, standing, sender, createdAt }: SentMail,
): Promise<keyof typeof mailCaps | undefined> {
  async function count(like: Partial<SentMail>, distinct: 'id' | 'recipient' = 'id') {
    const { found } = await db
      .selectFrom('sentMail')
      .select(({ fn }) => fn.count<number>(distinct).distinct().as('found'))
      .where((where) => where.and(like))
      .where('createdAt', '>', new Date(Date.parse(createdAt) - dayMs).toISOString())
      .executeTakeFirstOrThrow();
    return found;
  }

  if ((await count({ recipient, kind })) >= mailCaps.toOneAddress[kind]) return 'toOneAddress';
  if (kind === 'invite' && (await count({ sender, kind })) >= mailCaps.invitesFromOneOwner) {
    return 'invitesFromOneOwner';
  }
  if (standing === 'unknown' && (await count({ standing })) >= mailCaps.codesToUnknownAddresses) {
    return 'codesToUnknownAddresses';
  }
  if (standing !== 'invited' || (await count({ recipient, standing })) > 0) return undefined;
  if ((await count({ sender, standing }, 'recipient')) >= mailCaps.invitedByOneOwner) {
    return 'invitedByOneOwner';
  }
  if ((await count({ standing }, 'recipient')) >= mailCaps.invitedInAll) return 'invitedInAll';
  return undefined;
}
