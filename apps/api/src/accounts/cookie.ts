import type { Tokens } from '@ttpm/domain/accounts/schemas';
import type { PublicContext } from '../http/route';
import { sessionIdleMs } from './sessions';

const name = 'refreshToken';
const scope = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

/** Goes with a hub ticket. Alone it opens nothing, so it needs no rule on which sites may send it. */
export const hubCookie = {
  name: 'hubKey',
  scope: { path: '/hubs', httpOnly: true, sameSite: false },
} as const;

export const readCookie = ({ request }: PublicContext) => request.cookies[name];

export function clearCookies({ reply }: PublicContext): void {
  reply.clearCookie(name, scope).clearCookie(hubCookie.name, hubCookie.scope);
}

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
