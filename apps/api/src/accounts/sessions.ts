import { randomUUID } from 'node:crypto';
import type { Tokens } from '@ttpm/domain/accounts/schemas';
import { dayMs, minuteMs } from '@ttpm/domain/calendar';
import type { Sql } from '../database/database';
import { notSignedIn } from '../http/errors';
import type { Signal } from '../hub/signals';
import type { Services } from '../services';
import { checkRefreshToken, makeRefreshToken } from './refreshTokens';
import type { AccountTables } from './tables';
import { readUser } from './users';

/** A session ends when it has not been used for this long. */
export const sessionIdleMs = 90 * dayMs;

const maxSessions = 100;

/** Two browser tabs that refresh together may reach the server this far apart. */
const raceMs = minuteMs;

type Session = Pick<AccountTables['sessions'], 'id' | 'userId' | 'generation'>;

async function issueTokens(services: Services, { id, userId, generation }: Session) {
  return {
    accessToken: await services.signer.signAccessToken(userId, id, generation),
    refreshToken: makeRefreshToken(services, id, generation),
    user: await readUser(services.database.db, userId),
  } satisfies Tokens;
}

export async function endSession(db: Sql, signals: Signal[], sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  signals.push({ type: 'sessionEnded', sessionId });
}

/** Past the limit, the device that has been idle longest makes room. */
export async function openSession(
  services: Services,
  userId: string,
  deviceName?: string,
  openedBy?: 'passkey',
) {
  const now = new Date(services.clock()).toISOString();
  const session = { id: randomUUID(), userId, generation: 1 };
  await services.database.write(async (db, signals) => {
    const others = await db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('refreshedAt', 'desc')
      .execute();
    for (const { id } of others.slice(maxSessions - 1)) await endSession(db, signals, id);
    await db
      .insertInto('sessions')
      .values({ ...session, deviceName, openedBy, createdAt: now, refreshedAt: now })
      .execute();
  });
  return issueTokens(services, session);
}

export async function signOut(services: Services, token: string | undefined): Promise<void> {
  const { sessionId } = await checkRefreshToken(services, token);
  await services.database.write((db, signals) => endSession(db, signals, sessionId));
}

/**
 * Rotates the refresh token. The one last spent works again until the reply to it is known to have
 * arrived, so a lost reply signs nobody out. Any other old one was copied, and ends the session.
 */
export async function refreshSession(services: Services, token: string | undefined) {
  const { sessionId, generation, hash } = await checkRefreshToken(services, token);
  const now = services.clock();
  const ago = (ms: number) => new Date(now - ms).toISOString();

  const session = await services.database.write(async (db, signals) => {
    const rotated = await db
      .updateTable('sessions')
      .set({ generation: generation + 1, spentToken: hash, receivedAt: null, refreshedAt: ago(0) })
      .where('id', '=', sessionId)
      .where('generation', '=', generation)
      .where('refreshedAt', '>', ago(sessionIdleMs))
      .returning(['id', 'userId', 'generation'])
      .executeTakeFirst();
    if (rotated) return rotated;

    const repeated = await db
      .selectFrom('sessions')
      .select(['id', 'userId', 'generation'])
      .where('id', '=', sessionId)
      .where('spentToken', '=', hash)
      .where('refreshedAt', '>', ago(sessionIdleMs))
      .where((is) => is('receivedAt', 'is', null).or('receivedAt', '>', ago(raceMs)))
      .executeTakeFirst();
    if (!repeated) await endSession(db, signals, sessionId);
    return repeated;
  });
  if (!session) throw notSignedIn();
  return issueTokens(services, session);
}
