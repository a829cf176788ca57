import type { Tokens } from '@ttpm/domain/accounts/schemas';
import type { PublicContext } from '../http/route';
import { sessionIdleMs } from './sessions';

const name = 'refreshToken';
const scope = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

export const readCookie = ({ request }: PublicContext) => request.cookies[name];

export const clearCookie = ({ reply }: PublicContext) => void reply.clearCookie(name, scope);

/** Browsers get the refresh token where scripts can't read it. */
export function deliverTokens(
  { reply, settings }: PublicContext,
  { refreshToken, ...tokens }: Required<Tokens>,
  useCookie = false,
): Tokens {
  if (!useCookie) return { ...tokens, refreshToken };
  const secure = settings.publicUrl.startsWith('https:');
  reply.setCookie(name, refreshToken, { ...scope, secure, maxAge: sessionIdleMs / 1000 });
  return tokens;
}
