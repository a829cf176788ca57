import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { minuteMs } from '@ttpm/domain/calendar';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database';

const accessTokenMs = 15 * minuteMs;

/** Whom an access token was given to. It says nothing of roles, and its session may have ended. */
export interface Caller {
  userId: string;
  sessionId: string;
  expiresAt: number;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
  /** The generation of the refresh token that came with it. */
  gen?: number;
}

export type Signer = Awaited<ReturnType<typeof loadSigner>>;

/** The secret is made on first start and kept in the database, where every process finds it. No backup holds it. */
export async function loadSigner(database: Database, clock: () => number) {
  const { value } = await database.write((db) =>
    db
      .insertInto('secrets')
      .values({ name: 'signing', value: randomBytes(32).toString('base64') })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'signing' }))
      .returning('value')
      .executeTakeFirstOrThrow(),
  );
  const secret = Buffer.from(value, 'base64');
  const verified = new LRUCache<string, Caller>({ max: 5000 });

  const digest = (text: string) => createHmac('sha256', secret).update(text).digest('base64url');

  /** Nobody waits for this, and reading must go on when the disk is full, so a failure is dropped. */
  function noteReceived({ sid, gen = 1 }: Claims) {
    // Signing in trades no refresh token.
    if (gen === 1) return;
    const receivedAt = new Date(clock()).toISOString();
    const noted = database.write((db) =>
      db
        .updateTable('sessions')
        .set({ receivedAt })
        .where('id', '=', sid)
        .where('generation', '=', gen)
        .where('receivedAt', 'is', null)
        .execute(),
    );
    noted.catch(() => undefined);
  }

  async function verify(token: string): Promise<Caller> {
    const { payload } = await jwtVerify<Claims>(token, secret, {
      algorithms: ['HS256'],
      currentDate: new Date(clock()),
    });
    const caller = { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
    verified.set(token, caller);
    noteReceived(payload);
    return caller;
  }

  return {
    digest,

    isDigestOf(text: string, claimed: string): boolean {
      return timingSafeEqual(Buffer.from(digest(digest(text))), Buffer.from(digest(claimed)));
    },

    signAccessToken: (userId: string, sessionId: string, generation?: number) =>
      new SignJWT({ sub: userId, sid: sessionId, gen: generation })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock() + accessTokenMs))
        .sign(secret),

    async readAccessToken(token: string): Promise<Caller | undefined> {
      const caller = verified.get(token) ?? (await verify(token).catch(() => undefined));
      return caller && caller.expiresAt > clock() ? caller : undefined;
    },
  };
}
