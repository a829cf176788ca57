import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { InputOf, ReadRoute, ReadRouteFor, RecordOf, ReplyOf } from '@ttpm/domain/contract';
import type { Page } from '@ttpm/domain/fields';
import { api } from '@/services/api/api';
import { isWithdrawn, problemOf } from '@/services/api/ApiError';
import { droppedOut, idleHoldersOf } from './dropouts';
import { nextMoment } from './moments';
import type { FetchedPage, Stored } from './overlay';
import { keyOf, queryClient, type Followed, type Key } from './queryClient';
import { lastVersion, recentQuery, remember } from './recent';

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

const fetchReply = async <Route extends ReadRoute>(
  route: Route,
  input: object,
): Promise<Fetched<ReplyOf<Route>>> => ({
  fetchedAt: nextMoment(),
  reply: await read(route, input),
});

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
    queryFn: () => fetchReply(route, input),
  });
}

/** One record by its id. If it is gone or forbidden, that holds for its copies in cached lists too. */
export function recordQuery<One extends ReadRoute>(
  { one, records, follows }: { one: One; records: ReadRoute; follows: Followed[] },
  workspaceId: string,
  id: string,
) {
  const query = serverQuery(workspaceId, one, { id }, [records, ...follows]);
  const queryFn = () =>
    fetchReply(one, { id }).catch((error) => {
      if (isWithdrawn(error))
        remember(workspaceId, records, { id, version: lastVersion, problem: problemOf(error) });
      throw error;
    });
  return queryOptions({ ...query, queryFn });
}

export interface ListSource<Route extends ListRoute> {
  records: Route;
  /** The route that reads a single record, if there is one. */
  one?: ReadRoute;
  /** The input that names the workspace, unless the address names a record in it. */
  scope?: keyof InputOf<Route> & ('orgId' | 'workspaceId');
  /** The areas whose changes refetch its lists. Leave out one whose events carry the record. */
  follows: Followed[];
}

/**
 * A record that left a list with no event to say why was changed, deleted or taken away while the
 * device was offline. Its other cached copies are fetched again, so that none shows it as it was.
 */
function renewDropouts<Route extends ListRoute>(
  source: ListSource<Route>,
  key: Key,
  page: FetchedPage<Stored>,
): void {
  const [workspaceId, records] = key;
  const { one } = source;
  const before = queryClient.getQueryData<{ pages: FetchedPage<Stored>[] }>(key)?.pages[0];
  if (!one || !before) return;
  const ids = new Set(droppedOut(before.items, page).map(({ id }) => id));
  const recent = queryClient.getQueryData(recentQuery(workspaceId, records).queryKey) ?? [];
  for (const { id, at } of recent) if (at > before.fetchedAt) ids.delete(id);
  if (ids.size === 0) return;

  for (const holder of idleHoldersOf(ids, workspaceId, [records, one])) {
    const {
      id,
      filter = {},
      pageSize = 0,
    } = keyOf(holder)[2] as { id?: string; filter?: object; pageSize?: number };
    if (id)
      void queryClient.prefetchQuery({
        ...recordQuery({ ...source, one }, workspaceId, id),
        staleTime: 0,
      });
    else
      void queryClient.prefetchInfiniteQuery({
        ...listQuery(source, workspaceId, filter, pageSize),
        staleTime: 0,
      });
  }
}

export function listQuery<Route extends ListRoute>(
  source: ListSource<Route>,
  workspaceId: string,
  filter: object,
  pageSize: number,
) {
  const { records, scope, follows } = source;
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
      if (!pageParam) renewDropouts(source, queryKey, page);
      return page;
    },
  });
}
