import { minuteMs } from '@ttpm/domain/calendar';
import type { Sql } from '../../database/database';

export const challengeLifeMs = 5 * minuteMs;

/** A challenge serves one purpose: signing in, or adding a passkey from one session. */
export type Purpose = 'sign in' | `add from ${string}`;

const oldestLive = (now: string) => new Date(Date.parse(now) - challengeLifeMs).toISOString();

/** Challenges live in the database, since the answer may reach another process. */
export async function keepChallenge(db: Sql, challenge: string, purpose: Purpose, now: string) {
  await db.deleteFrom('passkeyChallenges').where('createdAt', '<=', oldestLive(now)).execute();
  await db.insertInto('passkeyChallenges').values({ challenge, purpose, createdAt: now }).execute();
}

/** Uses the challenge up, and says whether it was live. */
export async function spendChallenge(db: Sql, challenge: string, purpose: Purpose, now: string) {
  const { numDeletedRows } = await db
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('purpose', '=', purpose)
    .where('createdAt', '>', oldestLive(now))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
