import { infiniteQueryOptions } from '@tanstack/react-query';
import type { Area } from '@ttpm/domain/events';
import type { Page } from '@ttpm/domain/fields';
import { api } from '@/services/api/api';
import { nextMoment } from './moments';
import type { FetchedPage } from './overlay';
import type { Key } from './queryClient';

const maxPerCall = 200;

export function listQuery<Item>(
  { path, scope, follows }: { path: string; scope: string; follows: Area[] },
  workspaceId: string,
  filter: object,
  pageSize: number,
) {
  const queryKey: Key = [workspaceId, path, { filter, pageSize }, [path, ...follows]];
  return infiniteQueryOptions({
    queryKey,
    initialPageParam: null as string | null,
    getNextPageParam: (page: FetchedPage<Item>) => page.nextCursor,
    async queryFn({ pageParam }) {
      const page: FetchedPage<Item> = { items: [], nextCursor: pageParam, fetchedAt: nextMoment() };
      const limit = Math.min(pageSize, maxPerCall);
      do {
        const params = { ...filter, [scope]: workspaceId, limit, cursor: page.nextCursor };
        const { items, nextCursor } = await api.call<Page<Item>>({ path, params });
        Object.assign(page, { items: [...page.items, ...items], nextCursor });
      } while (page.nextCursor && page.items.length < pageSize);
      return page;
    },
  });
}
