import { queryOptions, skipToken } from '@tanstack/react-query';
import type { ReadRoute } from '@ttpm/domain/contract';
import type { RecordChange } from '@ttpm/domain/events';
import { nextMoment } from './moments';
import type { Recent, Stored } from './overlay';
import { queryClient, type Key } from './queryClient';
import { refresh } from './refresh';

const maxKept = 400;

/** Stands for the version of a record that is gone, so that no fetched copy outranks the news. */
export const lastVersion = Number.MAX_SAFE_INTEGER;

/** Records that the server has sent since the lists were fetched: as events, or as replies. */
export function recentQuery<Item = Stored>(workspaceId: string, records: ReadRoute) {
  const queryKey: Key = [workspaceId, records, { recent: true }];
  // Entries shift along the array, so sharing by position would copy each one and redraw its row.
  return queryOptions<Recent<Item>[]>({ queryKey, queryFn: skipToken, structuralSharing: false });
}

let connectedAt = 0;

/** Versions only rise while the hub stays connected. Across a gap, the server may have been restored. */
export function markConnected(): void {
  connectedAt = nextMoment();
}

function isNewer(known: Recent, news: Omit<Recent, 'at'>): boolean {
  if (known.version !== news.version) return known.version > news.version;
  return (known.record?.revision ?? 0) > (news.record?.revision ?? Infinity);
}

export function remember(workspaceId: string, records: ReadRoute, news: Omit<Recent, 'at'>): void {
  const { queryKey } = recentQuery(workspaceId, records);
  const kept = queryClient.getQueryData(queryKey) ?? [];
  const known = kept.find(({ id }) => id === news.id);
  if (known && !known.problem && isNewer(known, news) && known.at > connectedAt) return;
  const entries = [...kept.filter((other) => other !== known), { ...news, at: nextMoment() }];
  if (entries.length > maxKept) {
    // The lists take over what is about to be forgotten.
    entries.splice(0, maxKept / 4);
    refresh(workspaceId, records);
  }
  queryClient.setQueryData(queryKey, entries);
}

export function rememberChange(records: ReadRoute, change: RecordChange): void {
  const { workspaceId, id, version, record, gone } = change;
  if (record || gone)
    remember(workspaceId, records, { id, version, record: gone ? undefined : record });
  else refresh(workspaceId, records);
}

/** Takes any reply of an edit: a record, a page of them, a deletion, or something else. */
export function rememberReply(workspaceId: string, records: ReadRoute, reply: unknown): void {
  const answer = (reply ?? {}) as Partial<Stored> & { deleted?: true; items?: unknown[] };
  const { id, version = 0, deleted, items } = answer;
  if (items) for (const item of items) rememberReply(workspaceId, records, item);
  else if (!id) refresh(workspaceId, records);
  else if (deleted) remember(workspaceId, records, { id, version: lastVersion });
  else remember(workspaceId, records, { id, version, record: { ...answer, id } });
}
