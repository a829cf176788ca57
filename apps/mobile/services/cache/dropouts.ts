import type { Query } from '@tanstack/react-query';
import type { FetchedPage, Stored } from './overlay';
import { keyOf, queryClient } from './queryClient';

/** The records of an earlier first page that a new one lacks, though it reaches past their place. */
export function droppedOut(before: Stored[], page: FetchedPage<Stored>): Stored[] {
  const ids = new Set(page.items.map(({ id }) => id));
  const reach = page.nextCursor ? before.findLastIndex(({ id }) => ids.has(id)) : before.length;
  return before.slice(0, Math.max(0, reach)).filter(({ id }) => !ids.has(id));
}

/** The cached queries of these routes that nothing shows now, and that hold one of these records. */
export function idleHoldersOf(ids: Set<string>, workspaceId: string, routes: unknown[]): Query[] {
  const holds = ({ state }: Query) => {
    const data = state.data as { pages?: FetchedPage<Stored>[]; reply?: Stored } | undefined;
    const items = data?.reply ? [data.reply] : (data?.pages?.flatMap((page) => page.items) ?? []);
    return items.some(({ id }) => ids.has(id));
  };
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [workspaceId], type: 'inactive', fetchStatus: 'idle' })
    .filter((query) => routes.includes(keyOf(query)[1]) && holds(query));
}
