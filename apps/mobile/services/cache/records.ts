import type { ReadRoute } from '@ttpm/domain/contract';
import { withRecent, type FetchedPage, type Stored } from './overlay';
import type { Fetched } from './queries';
import { queryClient } from './queryClient';
import { recentQuery } from './recent';

/** Where records of one kind are cached: in lists, and each under the route that reads one. */
export interface RecordRoutes {
  records: ReadRoute;
  one?: ReadRoute;
}

/** The latest cached copy of each of these records, whichever list or page it came with. */
export function findCached<Item extends Stored>(
  workspaceId: string,
  { records, one = records }: RecordRoutes,
  ids: Set<string>,
): Item[] {
  type Data = { pages?: FetchedPage<Item>[] } & Partial<Fetched<Item>>;
  const latest = new Map<string, Fetched<Item>>();
  const note = (reply: Item, fetchedAt = 0) => {
    const isLater = ids.has(reply.id) && fetchedAt >= (latest.get(reply.id)?.fetchedAt ?? 0);
    if (isLater) latest.set(reply.id, { reply, fetchedAt });
  };
  for (const route of new Set([records, one])) {
    for (const [, data] of queryClient.getQueriesData<Data>({ queryKey: [workspaceId, route] })) {
      if (data?.reply) note(data.reply, data.fetchedAt);
      for (const page of data?.pages ?? [])
        for (const item of page.items) note(item, page.fetchedAt);
    }
  }
  const recent = queryClient.getQueryData(recentQuery<Item>(workspaceId, records).queryKey) ?? [];
  const recentById = new Map(recent.map((entry) => [entry.id, entry]));
  return [...ids].flatMap((id) => {
    const [fetched, news] = [latest.get(id), recentById.get(id)];
    return (
      withRecent(fetched ? [fetched.reply] : [], fetched?.fetchedAt ?? 0, news ? [news] : []).get(
        id,
      ) ?? []
    );
  });
}
