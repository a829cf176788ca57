import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { InputOf, ReadRoute, ReadRouteFor, RecordOf, ReplyOf } from '@ttpm/domain/contract';
import type { Page } from '@ttpm/domain/fields';
import { api } from '@/services/api/api';
import { nextMoment } from './moments';
import type { FetchedPage, Stored } from './overlay';
import type { Followed, Key } from './queryClient';

const maxPerCall = 200;

export type ListRoute = ReadRouteFor<Page<Stored>>;

export type ItemOf<Route extends ReadRoute> = Extract<RecordOf<Route>, Stored>;

/** `fetchedAt` is the `nextMoment` at which the fetch began. */
export interface Fetched<Reply> {
  reply: Reply;
  fetchedAt: number;
}

/** `api.call`, for a route that is still a type parameter. */
const read = <Route extends ReadRoute>(route: Route, input: object) =>
  api.callAny({ route, input }) as Promise<ReplyOf<Route>>;

export function serverQuery<Route extends ReadRoute>(
  workspaceId: string,
  route: Route,
  input: object,
  follows: Followed[],
) {
  const queryKey: Key = [workspaceId, route, input];
  return queryOptions({
    queryKey,
    meta: { follows },
    queryFn: async (): Promise<Fetched<ReplyOf<Route>>> => ({
      fetchedAt: nextMoment(),
      reply: await read(route, input),
    }),
  });
}

export interface ListSource<Route extends ListRoute> {
  records: Route;
  /** The input that names the workspace, unless the address names a record in it. */
  scope?: keyof InputOf<Route> & ('orgId' | 'workspaceId');
  /** The areas whose changes refetch its lists. Leave out one whose events carry the record. */
  follows: Followed[];
}

export function listQuery<Route extends ListRoute>(
  { records, scope, follows }: ListSource<Route>,
  workspaceId: string,
  filter: object,
  pageSize: number,
) {
  type Listed = FetchedPage<ItemOf<Route>>;
  const queryKey: Key = [workspaceId, records, { filter, pageSize }];
  return infiniteQueryOptions({
    queryKey,
    meta: { follows: [records, ...follows] },
    initialPageParam: null as string | null,
    getNextPageParam: (page: Listed) => (page.isCut ? null : page.nextCursor),
    async queryFn({ pageParam }) {
      const page: Listed = { items: [], nextCursor: pageParam, fetchedAt: nextMoment() };
      const input = {
        ...filter,
        ...(scope && { [scope]: workspaceId }),
        limit: Math.min(pageSize, maxPerCall),
      };
      do {
        const { items, nextCursor } = await read<ListRoute>(records, {
          ...input,
          cursor: page.nextCursor,
        });
        Object.assign(page, { items: [...page.items, ...items], nextCursor });
      } while (page.nextCursor && page.items.length < pageSize);
      return page;
    },
  });
}
