import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { minuteMs } from '@ttpm/domain/calendar';
import type { ReadRoute } from '@ttpm/domain/contract';
import type { Area } from '@ttpm/domain/events';
import { isWithdrawn } from '@/services/api/ApiError';
import { useConnection } from '@/stores/connection';

export type Key = readonly [workspaceId: string, route: ReadRoute, input: object];

/** What can make a query stale: a change in an area, or to the records that a route reads. */
export type Followed = Area | ReadRoute;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { follows: Followed[] };
  }
}

export const keyOf = (query: Pick<Query, 'queryKey'>) => query.queryKey as Key;

/** Holds only what the server said. Unsent edits are laid over it when it is read. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A cached copy outlives a failed fetch, unless the server said that it is forbidden or gone.
    onError: (error, query) => void (isWithdrawn(error) && query.setState({ data: undefined })),
  }),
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
