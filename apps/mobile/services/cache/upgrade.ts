// Loaded only when the cache was written by another build of the app.
import { contract } from '@ttpm/domain/contract';
import type { RouteDeclaration } from '@ttpm/domain/routes';
import { z } from 'zod';
import type { Key } from './queryClient';

export interface CachedQuery {
  key: Key;
  data: unknown;
}

const routes: Record<string, RouteDeclaration | undefined> = contract;

/** The first release kept a bare address in the key, and some replies without their time. */
function fromFirstRelease({ key: [workspaceId, address, input], data }: CachedQuery): CachedQuery {
  const key: Key = [workspaceId, `GET ${String(address)}` as Key[1], input];
  if ('recent' in input || 'filter' in input) return { key, data };
  const reply = Array.isArray(data) ? { items: data, nextCursor: null } : data;
  return { key, data: { reply, fetchedAt: (data as { fetchedAt?: number }).fetchedAt ?? 0 } };
}

/** What the cache holds under a key, in terms of its route's reply. */
function shapeOf([, route, input]: Key): z.ZodType {
  const reply = routes[route]?.reply ?? z.never();
  if (!('recent' in input || 'filter' in input)) return z.looseObject({ reply });
  const items: unknown = reply instanceof z.ZodObject && reply.shape.items;
  const record = items instanceof z.ZodArray ? items.element : reply;
  if ('recent' in input) return z.array(z.looseObject({ record: z.optional(record) }));
  return z.looseObject({ pages: z.array(z.looseObject({ items: z.array(record) })) });
}

/**
 * Reads a stored query by today's contract. A field that has been added since takes its schema's
 * default. Without one, the query is left out and fetched again, so no screen meets an old shape.
 */
export function upgradeQuery(stored: CachedQuery): CachedQuery | undefined {
  const { key, data } = stored.key[1].startsWith('/') ? fromFirstRelease(stored) : stored;
  const checked = shapeOf(key).safeParse(data);
  return checked.success ? { key, data: checked.data } : undefined;
}
