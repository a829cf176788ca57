import { useInfiniteQuery } from '@tanstack/react-query';
import type { ById } from '@ttpm/domain/editKind';
import { useMemo } from 'react';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { isWithdrawn } from '@/services/api/ApiError';
import { assembleList, hasMore } from '@/services/cache/assembleList';
import { listQuery, type ItemOf, type ListRoute } from '@/services/cache/queries';
import { queryClient } from '@/services/cache/queryClient';
import { findCached } from '@/services/cache/records';
import { withUnsent } from '@/services/queue/effects';
import type { Collection, FilterOf } from './collection';
import { usePendingEdits } from './useEdits';
import { useRecent } from './useRecent';
import type { Loaded } from './useServer';

const usualPageSize = 50;
const noEffects = {};

export interface LoadedList<Item> extends Loaded<Item[]> {
  hasMore?: boolean;
  loadMore?: () => void;
  /** The server can't be reached, and this device may not hold all that belongs in the list. */
  isPartial?: boolean;
}

/** A list as the user should see it: the server's pages, then newer records, then unsent edits. */
export function useRecords<Route extends ListRoute>(
  collection: Collection<Route>,
  filter: FilterOf<NoInfer<Route>>,
  { pageSize = usualPageSize, enabled = true } = {},
): LoadedList<ItemOf<Route>> {
  type Item = ItemOf<Route>;
  const { id: workspaceId, timeZone } = useWorkspace();
  const { offlineSource } = collection;
  const query = useInfiniteQuery({
    ...listQuery(collection, workspaceId, filter, pageSize),
    enabled,
  });
  const { error, refetch, hasNextPage, fetchNextPage } = query;
  const recent = useRecent(workspaceId, collection.records);
  const edits = usePendingEdits(collection.effects ?? noEffects);

  const pages = query.data?.pages;
  const sourceKey =
    enabled && offlineSource && (!pages || error)
      ? listQuery(collection, workspaceId, offlineSource.filter, offlineSource.pageSize).queryKey
      : undefined;
  const sourcePages = sourceKey && queryClient.getQueryData(sourceKey)?.pages;
  const filterText = JSON.stringify(filter);

  const items = useMemo(() => {
    const { matches = () => true, order, effects = noEffects, offlineSource } = collection;
    const wanted = JSON.parse(filterText) as FilterOf<Route>;
    const covers = (item: Item) => matches(item, offlineSource?.filter ?? wanted);

    /** An edit may bring a record into this list from another. */
    function withEdits(records: ById<Item>) {
      const elsewhere = new Set(
        edits.map(({ recordId }) => recordId).filter((id) => !records.has(id)),
      );
      const brought =
        elsewhere.size > 0 ? findCached<Item>(workspaceId, collection, elsewhere) : [];
      for (const item of brought) records.set(item.id, item);
      return withUnsent<ById<Item>>(records, edits, effects, timeZone);
    }
    return assembleList<Item>({
      pages,
      source: sourcePages && { pages: sourcePages, covers },
      recent,
      withUnsent: withEdits,
      matches: (item) => matches(item, wanted),
      order,
    });
  }, [collection, filterText, pages, sourcePages, recent, edits, workspaceId, timeZone]);

  // Until the server has answered, an empty list would be a guess, unless there is no reaching it.
  const isKnown =
    pages ||
    (sourcePages ? items.length > 0 || Boolean(error) : Boolean(error) && items.length > 0);
  const sourceAnswers =
    sourcePages && !hasMore(sourcePages) && offlineSource?.answers?.(filter) !== false;
  const isWhole = sourceAnswers || (pages && !hasMore(pages));
  return {
    data: isKnown && !isWithdrawn(error) ? items : undefined,
    error,
    refetch,
    hasMore: hasMore(pages),
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    isPartial: Boolean(error) && !isWhole,
  };
}
