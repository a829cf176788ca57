import { createHash, randomBytes } from 'node:crypto';
import { notSignedIn } from '../http/errors';
import type { Services } from '../services';

const signedText = (claims: string) => `refresh ${claims}`;

/** No two are alike, so a device and a copy of it never end up holding the same one. */
export function makeRefreshToken({ signer }: Services, sessionId: string, generation: number) {
  const claims = `${sessionId}.${generation}.${randomBytes(9).toString('base64url')}`;
  return `${claims}.${signer.digest(signedText(claims))}`;
}

/** Refuses a token that this server did not give out. Its session may have moved on, or ended. */
export async function checkRefreshToken({ signer, database }: Services, token = '') {
  const [, claims = '', sessionId, generation, signature = ''] =
    /^(([\w-]+)\.(\d+)(?:\.[\w-]+)?)\.([\w-]+)$/.exec(token) ?? [];
  if (!sessionId) throw notSignedIn();
  const hash = createHash('sha256').update(token).digest('base64url');

  if (!signer.isDigestOf(signedText(claims), signature)) {
    const session = await database.db
      .selectFrom('sessions')
      .select('tokensAtUpgrade')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    if (!session?.tokensAtUpgrade?.includes(hash)) throw notSignedIn();
  }
  return { sessionId, generation: Number(generation), hash };
}
