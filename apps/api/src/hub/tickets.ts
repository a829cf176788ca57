// A browser can't set a header on a WebSocket, so its credential travels in the address, which
// proxies log. That credential is therefore a ticket: it opens one socket and nothing else, lasts
// half a minute, and works only together with a cookie, which stays out of the address.
import { randomUUID } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hubCookie } from '../accounts/cookie';
import type { Caller } from '../accounts/signer';
import type { Services } from '../services';

const ticketLifeMs = 30_000;

interface Ticket {
  id: string;
  caller: Caller;
  usableUntil: number;
  needsCookie: boolean;
}

/** Programs send the ticket as a header, and a page on another site may not be allowed cookies. */
const keepsCookies = ({ headers }: FastifyRequest) =>
  headers['sec-fetch-site'] === 'same-origin' || headers['sec-fetch-site'] === 'same-site';

export function createTickets({ signer, settings, clock }: Services) {
  const spent = new LRUCache<string, true>({ max: 100_000, ttl: ticketLifeMs });
  /** The same for every tab of a session, so that they never overwrite each other's. */
  const keyText = ({ sessionId }: Caller) => `hub key ${sessionId}`;

  return {
    issue(caller: Caller, request: FastifyRequest, reply: FastifyReply): string {
      const needsCookie = keepsCookies(request);
      if (needsCookie) {
        const secure = settings.publicUrl.startsWith('https:');
        reply.setCookie(hubCookie.name, signer.digest(keyText(caller)), {
          ...hubCookie.scope,
          secure,
        });
      }
      const usableUntil = clock() + ticketLifeMs;
      const ticket: Ticket = { id: randomUUID(), caller, usableUntil, needsCookie };
      const claims = Buffer.from(JSON.stringify(ticket)).toString('base64url');
      return `${claims}.${signer.digest(`ticket ${claims}`)}`;
    },

    /** Whom the request's ticket was given to, if it is still good. */
    spend({ query, headers, cookies }: FastifyRequest): Caller | undefined {
      const { access_token: inAddress } = query as Record<string, unknown>;
      const text = String(inAddress ?? headers.authorization).replace(/^Bearer /i, '');
      const [claims = '', signature = ''] = text.split('.');
      if (!signer.isDigestOf(`ticket ${claims}`, signature)) return undefined;

      const ticket = JSON.parse(Buffer.from(claims, 'base64url').toString()) as Ticket;
      const { id, caller, usableUntil, needsCookie } = ticket;
      if (usableUntil <= clock() || spent.has(id)) return undefined;
      if (needsCookie && !signer.isDigestOf(keyText(caller), cookies[hubCookie.name] ?? '')) {
        return undefined;
      }
      spent.set(id, true);
      return caller;
    },
  };
}
