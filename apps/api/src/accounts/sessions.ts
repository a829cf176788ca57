import { randomUUID } from 'node:crypto';
import type { Tokens } from '@ttpm/domain/accounts/schemas';
import { dayMs } from '@ttpm/domain/calendar';
import type { Sql } from '../database/database';
import { notSignedIn } from '../http/errors';
import type { Signal } from '../hub/signals';
import type { Services } from '../services';
import type { AccountTables } from './tables';
import { readUser } from './users';

/** A session ends when it has not been used for this long. */
export const sessionIdleMs = 90 * dayMs;

type Session = Pick<AccountTables['sessions'], 'id' | 'userId' | 'generation'>;

const signedText = (sessionId: string, generation: number | string) =>
  `refresh ${sessionId} ${generation}`;

async function issueTokens({ database, signer }: Services, { id, userId, generation }: Session) {
  return {
    accessToken: await signer.signAccessToken(userId, id),
    refreshToken: `${id}.${generation}.${signer.digest(signedText(id, generation))}`,
    user: await readUser(database.db, userId),
  } satisfies Tokens;
}

export async function openSession(services: Services, userId: string, deviceName?: string) {
  const now = new Date(services.clock()).toISOString();
  const session = { id: randomUUID(), userId, generation: 1 };
  await services.database.write((db) =>
    db
      .insertInto('sessions')
      .values({ ...session, deviceName, createdAt: now, refreshedAt: now })
      .execute(),
  );
  return issueTokens(services, session);
}

export async function endSession(db: Sql, signals: Signal[], sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  signals.push({ type: 'sessionEnded', sessionId });
}

export function readRefreshToken({ signer }: Services, token = '') {
  const [sessionId = '', generation = '', digest = ''] = token.split('.');
  if (!signer.isDigestOf(signedText(sessionId, generation), digest)) throw notSignedIn();
  return { sessionId, generation: Number(generation) };
}

/**
 * Rotates the refresh token. The one before the newest gets the newest again, since its reply may
 * have been lost or a second tab may have raced it. Any older one was copied, and ends the session.
 */
export async function refreshSession(services: Services, token: string | undefined) {
  const { sessionId, generation } = readRefreshToken(services, token);
  const now = services.clock();
  const session = await services.database.write(async (db, signals) => {
    const rotated = await db
      .updateTable('sessions')
      .set({ generation: generation + 1, refreshedAt: new Date(now).toISOString() })
      .where('id', '=', sessionId)
      .where('generation', '<=', generation + 1)
      .where('refreshedAt', '>', new Date(now - sessionIdleMs).toISOString())
      .returning(['id', 'userId', 'generation'])
      .executeTakeFirst();
    if (!rotated) await endSession(db, signals, sessionId);
    return rotated;
  });
  if (!session) throw notSignedIn();
  return issueTokens(services, session);
}
