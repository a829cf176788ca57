import type { Page } from '@ttpm/domain/fields';
import type { Command } from '../queue/command';

export interface Stored {
  id: string;
  version?: number;
}

/** `fetchedAt` is the `nextMoment` at which the fetch began. */
export type FetchedPage<Item> = Page<Item> & { fetchedAt: number };

/** A record as the server last sent it outside a list. Without `record`, it is gone. */
export interface Recent {
  id: string;
  version: number;
  record?: Stored;
  /** When it arrived, as a `nextMoment`. */
  at: number;
}

/** Fetched records, brought up to date with those that arrived since. Never goes back a version. */
export function withRecent<Item extends Stored>(
  fetched: Item[],
  fetchedAt: number,
  recent: Recent[],
) {
  const byId = new Map(fetched.map((item) => [item.id, item]));
  for (const { id, version, record, at } of recent) {
    const known = byId.get(id)?.version ?? version;
    if (version < known || (version === known && at < fetchedAt)) continue;
    if (record) byId.set(id, record as Item);
    else byId.delete(id);
  }
  return byId;
}

const merge = <Item>(item: Item, changes: Partial<Item>): Item => ({ ...item, ...changes });

/** Lays unsent edits over the records. A refused one changes nothing, but keeps its record in sight. */
export function layEdits<Item extends Stored>(
  byId: Map<string, Item>,
  commands: Command[],
  apply: (item: Item, changes: Partial<Item>) => Item = merge,
): void {
  for (const { recordId, method, seen, changes, problem } of commands) {
    const item = recordId && (byId.get(recordId) ?? (seen as Item | undefined));
    if (!item) continue;
    // A deletion that brings changes removes only a part of its record, such as one payment.
    if (method === 'DELETE' && !changes && !problem) byId.delete(item.id);
    else byId.set(item.id, changes && !problem ? apply(item, changes) : item);
  }
}
