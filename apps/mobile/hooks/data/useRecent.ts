import { useQuery } from '@tanstack/react-query';
import type { ReadRoute } from '@ttpm/domain/contract';
import type { Recent } from '@/services/cache/overlay';
import type { ItemOf } from '@/services/cache/queries';
import { recentQuery } from '@/services/cache/recent';

const none: never[] = [];

/** The records of one kind that have arrived as events or replies. */
export const useRecent = <Route extends ReadRoute>(
  workspaceId: string,
  records: Route,
): Recent<ItemOf<Route>>[] =>
  useQuery(recentQuery<ItemOf<Route>>(workspaceId, records)).data ?? none;
