import type { InputOf, ReadRoute, RecordOf, ReplyOf } from '@ttpm/domain/contract';
import type { ById } from '@ttpm/domain/editKind';
import type { ItemOf, ListRoute, ListSource } from '@/services/cache/queries';
import type { Followed } from '@/services/cache/queryClient';
import type { EffectsOn } from '@/services/queue/effects';

/** What a screen may narrow a list by. */
export type FilterOf<Route extends ListRoute> = Omit<
  InputOf<Route>,
  'orgId' | 'workspaceId' | 'limit' | 'cursor'
>;

/** One kind of record: its list route, and enough of its rules to show it without the server. */
export interface Collection<Route extends ListRoute> extends ListSource<Route> {
  /** The server's filter and order, so that newer records and unsent edits land in the right place. */
  matches?: (item: ItemOf<Route>, filter: FilterOf<Route>) => boolean;
  order: (a: ItemOf<Route>, b: ItemOf<Route>) => number;
  effects?: EffectsOn<ById<ItemOf<Route>>>;
  /** A list that is cached ahead, and that any other filter falls back on until it is fetched. */
  offlineSource?: {
    filter: FilterOf<Route>;
    pageSize: number;
    /** Whether the whole of it holds all that a filter matches. By default it does. */
    answers?: (filter: FilterOf<Route>) => boolean;
  };
}

/** The routes whose records, singly or by the page, have this shape. */
type RouteOfRecords<Item> = {
  [Route in ReadRoute]: RecordOf<Route> extends Item ? Route : never;
}[ReadRoute];

/** Records that have a page of their own. */
export interface RecordSource<One extends ReadRoute> {
  one: One;
  /** The route under which the hub's events and the queue's replies keep them. */
  records: RouteOfRecords<ReplyOf<NoInfer<One>>>;
  follows: Followed[];
  effects?: EffectsOn<ById<ReplyOf<NoInfer<One>>>>;
}
