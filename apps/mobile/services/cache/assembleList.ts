import type { ById } from '@ttpm/domain/editKind';
import { withRecent, type FetchedPage, type Recent, type Stored } from './overlay';

interface ListParts<Item> {
  /** What the server answered for this very filter. */
  pages?: FetchedPage<Item>[];
  /** A wider list that is cached ahead, and which records it would hold. */
  source?: { pages: FetchedPage<Item>[]; covers: (item: Item) => boolean };
  recent: Recent<Item>[];
  withUnsent: (records: ById<Item>) => ById<Item>;
  matches: (item: Item) => boolean;
  order: (a: Item, b: Item) => number;
}

const itemsOf = <Item>(pages: FetchedPage<Item>[] = []) => pages.flatMap((page) => page.items);
const fetchedAt = (pages: FetchedPage<unknown>[] = []) => pages[0]?.fetchedAt ?? 0;

export const hasMore = (pages: FetchedPage<unknown>[] = []) =>
  Boolean(pages.at(-1)?.nextCursor ?? pages.at(-1)?.isCut);

/** A list as the user should see it: the server's pages, then newer records, then unsent edits. */
export function assembleList<Item extends Stored>(parts: ListParts<Item>): Item[] {
  const { pages, source, recent, withUnsent, matches, order } = parts;
  const fetched = itemsOf(pages);
  let byId = withRecent(fetched, fetchedAt(pages), pages || !source ? recent : []);

  // A filter last fetched yesterday must not hide what the wider list learnt this morning.
  if (source && fetchedAt(source.pages) > fetchedAt(pages)) {
    const isWhole = !hasMore(source.pages);
    const beyondSource = [...byId.values()].filter((item) => !isWhole || !source.covers(item));
    byId = withRecent([...beyondSource, ...itemsOf(source.pages)], fetchedAt(source.pages), recent);
  }

  // A record that belongs further down arrives with its own page.
  const last = hasMore(pages) ? fetched.at(-1) : undefined;
  const untouched = new Set(fetched);
  for (const item of byId.values()) {
    if (last && !untouched.has(item) && order(item, last) > 0) byId.delete(item.id);
  }
  return [...withUnsent(byId).values()]
    .filter((item) => untouched.has(item) || matches(item))
    .sort(order);
}
