import type { RecordChange } from '@ttpm/domain/events';
import { nextMoment } from './moments';
import type { Recent } from './overlay';
import { queryClient, type Key } from './queryClient';
import { refresh } from './refresh';

const maxKept = 400;

/** Records that the server has sent since the lists were fetched: as events, or as replies. */
export const recentKey = (workspaceId: string, collection: string): Key => [
  workspaceId,
  collection,
  { recent: true },
  [],
];

export function rememberChange(collection: string, change: RecordChange): void {
  const { workspaceId, id, version, record, gone } = change;
  if (!record && !gone) return refresh(workspaceId, collection);

  const key = recentKey(workspaceId, collection);
  const kept = queryClient.getQueryData<Recent[]>(key) ?? [];
  if (kept.some((entry) => entry.id === id && entry.version > version)) return;
  const entry: Recent = { id, version, record: gone ? undefined : record, at: nextMoment() };
  const entries = [...kept.filter((other) => other.id !== id), entry];
  if (entries.length > maxKept) {
    // The lists take over what is about to be forgotten.
    entries.splice(0, maxKept / 4);
    refresh(workspaceId, collection);
  }
  queryClient.setQueryData(key, entries);
}

export function rememberReply(workspaceId: string, collection: string, reply: unknown): void {
  const {
    id,
    version = 0,
    deleted,
  } = (reply ?? {}) as { id?: string; version?: number; deleted?: true };
  if (!id) refresh(workspaceId, collection);
  else if (deleted)
    rememberChange(collection, { workspaceId, id, version: Number.MAX_SAFE_INTEGER, gone: true });
  else
    rememberChange(collection, {
      workspaceId,
      id,
      version,
      record: { version, ...(reply as { id: string }) },
    });
}
