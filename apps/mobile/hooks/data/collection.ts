import type { Area } from '@ttpm/domain/events';
import { newId } from '@/services/device/ids';
import type { Stored } from '@/services/cache/overlay';
import type { Edit, Fields } from '@/services/queue/command';

/** One kind of record: where it lives, and enough of its rules to show it without the server. */
export interface Collection<Item extends Stored, Filter extends object = object> {
  path: string;
  /** The query parameter that names the workspace. */
  scope: 'orgId' | 'workspaceId';
  /** The areas that an edit to it makes stale. */
  areas: Area[];
  /** The areas whose changes refetch its lists. Leave out one whose events carry the record. */
  follows: Area[];
  /** The server's filter and order, so that newer records and unsent edits land in the right place. */
  matches?: (item: Item, filter: Filter) => boolean;
  compare: (a: Item, b: Item) => number;
  /** Shows an unsent edit, where that takes more than copying its fields. */
  apply?: (item: Item, changes: Partial<Item>) => Item;
  /** The fields that users edit, which a conflict shows side by side. */
  compares?: (keyof Item & string)[];
  /** A list that is cached ahead, and that any other filter falls back on until it is fetched. */
  offlineSource?: { filter: Filter; pageSize: number };
}

/** The usual edits to a collection's records, ready for `useEdits`. */
export function editsTo<Item extends Stored, Filter extends object>(
  collection: Collection<Item, Filter>,
) {
  const { path, areas, compares } = collection;
  const about = (seen: Item, label: string) => ({
    label,
    areas,
    compares,
    collection: path,
    recordId: seen.id,
    seen,
  });

  return {
    /** `draft` is how the record shows until the server has it. */
    create(
      label: string,
      body: Fields,
      draft: Omit<Item, 'id' | 'version'>,
    ): Edit & { recordId: string } {
      const id = newId();
      return {
        ...about({ ...draft, id, version: 1 } as Item, label),
        method: 'POST',
        path,
        body: { ...body, id },
      };
    },

    /** Sends only the fields that differ from `seen`. `shown` adds fields that the server derives. */
    update(label: string, seen: Item, values: Partial<Item>, shown: Partial<Item> = {}): Edit {
      const changed = Object.entries(values).filter(
        ([field, value]) =>
          value !== undefined &&
          JSON.stringify(value) !== JSON.stringify(seen[field as keyof Item]),
      );
      const changes = Object.fromEntries(changed);
      const body = { ...changes, version: seen.version };
      return {
        ...about(seen, label),
        method: 'PATCH',
        path: `${path}/${seen.id}`,
        body,
        changes: { ...changes, ...shown },
      };
    },

    /** A named action, such as `POST /invoices/<id>/send`. */
    act(
      label: string,
      seen: Item,
      action: string,
      changes: Partial<Item>,
      body: Fields = {},
    ): Edit {
      return {
        ...about(seen, label),
        method: 'POST',
        path: `${path}/${seen.id}/${action}`,
        body,
        changes,
      };
    },

    remove: (label: string, seen: Item): Edit => ({
      ...about(seen, label),
      method: 'DELETE',
      path: `${path}/${seen.id}`,
    }),
  };
}
