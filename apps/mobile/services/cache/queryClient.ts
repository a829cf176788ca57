import { QueryClient, type Query } from '@tanstack/react-query';
import { minuteMs } from '@ttpm/domain/calendar';
import { useConnection } from '@/stores/connection';

/** `follows` holds the areas, and the collection, whose changes make the query stale. */
export type Key = readonly [
  workspaceId: string,
  path: string,
  params: object,
  follows: readonly string[],
];

export const keyOf = (query: Pick<Query, 'queryKey'>) => query.queryKey as Key;

/** Holds only what the server said. Unsent edits are laid over it when it is read. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The hub says when to fetch again, so nothing polls or retries by itself.
      staleTime: () => (useConnection.getState().hub === 'live' ? minuteMs : 0),
      gcTime: Infinity,
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});
