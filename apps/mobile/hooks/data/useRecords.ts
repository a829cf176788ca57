import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Page } from '@ttpm/domain/fields';
import { useMemo } from 'react';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { api } from '@/services/api/api';
import { ApiError } from '@/services/api/ApiError';
import { assembleList } from '@/services/cache/assembleList';
import { listQuery } from '@/services/cache/lists';
import { nextMoment } from '@/services/cache/moments';
import { layEdits, withRecent, type Recent, type Stored } from '@/services/cache/overlay';
import { queryClient, type Key } from '@/services/cache/queryClient';
import { recentKey } from '@/services/cache/recent';
import type { Collection } from './collection';
import { usePendingEdits } from './useEdits';
import { isWithdrawn, type Loaded } from './useServer';

const usualPageSize = 50;
const noRecent: Recent[] = [];
const recordGone = new ApiError({
  status: 404,
  code: 'not_found',
  message: 'That record is gone.',
});

export interface LoadedList<Item> extends Loaded<Item[]> {
  hasMore?: boolean;
  loadMore?: () => void;
}

export function useRecent(workspaceId: string, path: string): Recent[] {
  const queryKey = recentKey(workspaceId, path);
  // Entries shift along the array, so sharing by position would copy each one and redraw its row.
  return (
    useQuery<Recent[]>({ queryKey, queryFn: skipToken, structuralSharing: false }).data ?? noRecent
  );
}

/** A list as the user should see it: the server's pages, then newer records, then unsent edits. */
export function useRecords<Item extends Stored, Filter extends object>(
  collection: Collection<Item, Filter>,
  filter: NoInfer<Filter>,
  { pageSize = usualPageSize, enabled = true } = {},
): LoadedList<Item> {
  const { id: workspaceId } = useWorkspace();
  const { path, offlineSource } = collection;
  const query = useInfiniteQuery({
    ...listQuery<Item>(collection, workspaceId, filter, pageSize),
    enabled,
  });
  const { error, refetch, hasNextPage: hasMore, fetchNextPage } = query;
  const recent = useRecent(workspaceId, path);
  const edits = usePendingEdits(path);

  const pages = query.data?.pages;
  const sourceKey =
    enabled && offlineSource && (!pages || error)
      ? listQuery<Item>(collection, workspaceId, offlineSource.filter, offlineSource.pageSize)
          .queryKey
      : undefined;
  const sourcePages = sourceKey && queryClient.getQueryData(sourceKey)?.pages;
  const filterText = JSON.stringify(filter);

  const items = useMemo(() => {
    const { matches = () => true, compare, apply, offlineSource } = collection;
    const wanted = JSON.parse(filterText) as Filter;
    const covers = (item: Item) => matches(item, offlineSource?.filter ?? wanted);
    const source = sourcePages && { pages: sourcePages, covers };
    const rules = { matches: (item: Item) => matches(item, wanted), compare, apply };
    return assembleList({ pages, source, recent, edits, ...rules });
  }, [collection, filterText, pages, sourcePages, recent, edits]);

  // Until the server has answered, an empty list would be a guess, unless there is no reaching it.
  const isKnown =
    pages ||
    (sourcePages ? items.length > 0 || Boolean(error) : Boolean(error) && items.length > 0);
  return {
    data: isKnown && !isWithdrawn(error) ? items : undefined,
    error,
    refetch,
    hasMore,
    loadMore: () => void (hasMore && fetchNextPage({ cancelRefetch: false })),
  };
}

function findInLists<Item extends Stored>(
  workspaceId: string,
  path: string,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<{ pages?: Page<Item>[] }>({ queryKey: [workspaceId, path] })
    .flatMap(
      ([, data]) =>
        data?.pages?.flatMap((page) => page.items.filter((item) => item.id === id)) ?? [],
    )
    .sort((a, b) => (b.version ?? 0) - (a.version ?? 0))[0];
}

/** One record from `<path>/<id>`, shown at once from any cached list that holds it. */
export function useRecord<Item extends Stored, Filter extends object>(
  { path, follows, apply }: Collection<Item, Filter>,
  id: string,
): Loaded<Item> {
  const { id: workspaceId } = useWorkspace();
  const recent = useRecent(workspaceId, path);
  const edits = usePendingEdits(path);
  const isUnsent = edits.some((edit) => edit.recordId === id && edit.path === path);
  const queryKey: Key = [workspaceId, `${path}/${id}`, {}, [path, ...follows]];
  const { data, error, refetch } = useQuery({
    queryKey,
    enabled: !isUnsent,
    queryFn: async () => ({
      fetchedAt: nextMoment(),
      item: await api.call<Item>({ path: `${path}/${id}` }),
    }),
  });

  return useMemo(() => {
    const listed = findInLists<Item>(workspaceId, path, id);
    const known = data && (data.item.version ?? 0) >= (listed?.version ?? 0) ? data.item : listed;
    const own = recent.filter((entry) => entry.id === id);
    const byId = withRecent(known ? [known] : [], known ? (data?.fetchedAt ?? 0) : 0, own);
    layEdits(byId, edits, apply);
    const item = isWithdrawn(error) ? undefined : byId.get(id);
    return {
      data: item,
      error: error ?? (!item && (known || own.length > 0) ? recordGone : null),
      refetch,
    };
  }, [workspaceId, path, id, data, error, refetch, recent, edits, apply]);
}
