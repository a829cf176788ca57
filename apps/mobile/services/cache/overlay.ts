import type { Page } from '@ttpm/domain/fields';
import type { Problem } from '../api/ApiError';

export interface Stored {
  id: string;
  version?: number;
  /** Orders copies of one version, for a record that also takes reports, such as ticks. */
  revision?: number;
}

export interface FetchedPage<Item> extends Page<Item> {
  /** The `nextMoment` at which the fetch began. */
  fetchedAt: number;
  /** Its end did not fit in the device's storage. */
  isCut?: true;
}

/** A record as the server last sent it outside a list. Without `record`, it is gone. */
export interface Recent<Item = Stored> {
  id: string;
  version: number;
  record?: Item;
  /** What the server answered when asked for it, if that is how it is known to be gone. */
  problem?: Problem;
  /** When it arrived, as a `nextMoment`. */
  at: number;
}

/**
 * Fetched records, brought up to date with those that arrived since. A fetch wins over whatever
 * came before it, even a higher version, since a restore takes the server's versions back.
 */
export function withRecent<Item extends Stored>(
  fetched: Item[],
  fetchedAt: number,
  recent: Recent<Item>[],
) {
  const byId = new Map(fetched.map((item) => [item.id, item]));
  for (const { id, version, record, at } of recent) {
    if (at < fetchedAt || version < (byId.get(id)?.version ?? version)) continue;
    if (record) byId.set(id, record);
    else byId.delete(id);
  }
  return byId;
}
