import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type Query } from '@tanstack/react-query';
import { buildId } from '../device/build';
import { readStoredJson } from '../device/storedJson';
import { nextMoment, resumeMomentsAfter } from './moments';
import { keyOf, queryClient, type Key } from './queryClient';

// In characters. Android reads no row over 2 MB. Safari keeps 5 MB in all, which in Arabic is 2.6
// million characters, and the rest of that is the queue's.
const maxPerQuery = 900_000;
const maxInAll = 2_000_000;
const maxQueries = 300;
const storeDelayMs = 500;

const root = 'cache/';

interface Entry {
  key: Key;
  data: unknown;
  updatedAt: number;
  storedAt: number;
  /** The build of the app that wrote it. Any other checks it against its own contract first. */
  build?: string;
}

/** What is stored for each query, least recently written first. */
const sizes = new Map<string, number>();
const changed = new Set<Query>();
let prefix: string | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let lastWrite = Promise.resolve();

/** A list keeps its first page, or as much of it as fits. */
function serialize(query: Query): string | undefined {
  const { data, dataUpdatedAt: updatedAt } = query.state;
  if (data === undefined || queryClient.getQueryCache().get(query.queryHash) !== query)
    return undefined;
  const toText = (kept: unknown) =>
    JSON.stringify({
      key: keyOf(query),
      data: kept,
      updatedAt,
      storedAt: nextMoment(),
      build: buildId(),
    } satisfies Entry);
  const page = (data as { pages?: { items: unknown[] }[] } | null)?.pages?.[0];
  for (let count = page?.items.length ?? 0; ; count = Math.floor(count / 2)) {
    const cut = page &&
      count < page.items.length && { items: page.items.slice(0, count), isCut: true };
    const text = toText(page ? { pages: [{ ...page, ...cut }], pageParams: [null] } : data);
    if (text.length <= maxPerQuery) return text;
    if (count === 0) return undefined;
  }
}

async function forget(hash: string) {
  sizes.delete(hash);
  await AsyncStorage.removeItem(prefix + hash);
}

/** Drops the queries longest unused, from memory too. Those on screen or cached ahead stay. */
async function makeRoom() {
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  for (const [hash, size] of sizes) {
    if (total <= maxInAll && sizes.size <= maxQueries) return;
    const query = queryClient.getQueryCache().get(hash);
    if (query?.getObserversCount()) continue;
    if (query) queryClient.getQueryCache().remove(query);
    total -= size;
    await forget(hash);
  }
}

async function writeChanged() {
  for (const query of changed) {
    changed.delete(query);
    const hash = query.queryHash;
    const text = serialize(query);
    sizes.delete(hash);
    if (text) sizes.set(hash, text.length);
    await makeRoom();
    // If storage is full, no copy is better than an old one.
    if (text && prefix && sizes.has(hash))
      await AsyncStorage.setItem(prefix + hash, text).catch(() => forget(hash));
    else await forget(hash);
  }
}

export function storeCacheNow(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  lastWrite = lastWrite.then(writeChanged, writeChanged);
  return lastWrite;
}

queryClient.getQueryCache().subscribe((event) => {
  const hasNewData =
    event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
  if (!prefix || !(hasNewData || event.type === 'removed')) return;
  changed.add(event.query as Query);
  timer ??= setTimeout(storeCacheNow, storeDelayMs);
});

const storedKeys = async (start: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));

async function removeStored(keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Entries that another build wrote, as this one can use them. */
async function upgrade(entries: Entry[]): Promise<Entry[]> {
  if (entries.length === 0) return [];
  const { upgradeQuery } = await import('./upgrade');
  return entries.flatMap((entry) => {
    const query = upgradeQuery(entry);
    return query ? { ...entry, ...query } : [];
  });
}

/** Loads one user's cache, marked stale, and stores what changes from here on. */
export async function openCache(userId: string): Promise<void> {
  const own = `${root}${userId}/`;
  const keys = await storedKeys(root);
  const isOwn = (key: string) => key.includes(`/${userId}/`);
  // Left by a sign-out that the app was closed in the middle of.
  await removeStored(keys.filter((key) => !isOwn(key)));
  const stored = (await AsyncStorage.multiGet(keys.filter(isOwn))).map(([name, text]) => ({
    name,
    size: text?.length ?? 0,
    entry: readStoredJson<Entry>(text),
  }));
  const build = buildId();
  const others = stored.filter(({ entry }) => !build || entry?.build !== build);
  const current = stored.filter((each) => !others.includes(each));
  // If the checker can't be loaded, those entries wait unread for the next start.
  const upgraded = await upgrade(others.flatMap(({ entry }) => entry ?? [])).catch(() => undefined);
  if (upgraded) await removeStored(others.map(({ name }) => name));

  const entries = [...current.flatMap(({ entry }) => entry ?? []), ...(upgraded ?? [])];
  entries.sort((a, b) => a.storedAt - b.storedAt);
  const sizeOf = new Map(current.map(({ name, size }) => [name.slice(own.length), size]));
  for (const { key, data, updatedAt } of entries) {
    queryClient.setQueryData(key, data, { updatedAt });
    sizes.set(hashKey(key), sizeOf.get(hashKey(key)) ?? 0);
  }
  resumeMomentsAfter(entries.at(-1)?.storedAt ?? 0);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  prefix = own;

  for (const { key } of upgraded ?? []) {
    const query = queryClient.getQueryCache().get(hashKey(key));
    if (query) changed.add(query);
  }
  await storeCacheNow();
}

/** Erases every user's stored cache, or one user's. */
export async function eraseStoredCache(userId = ''): Promise<void> {
  sizes.clear();
  await removeStored((await storedKeys(root)).filter((key) => key.includes(`/${userId}`)));
}

/** Erases only this user's copy: in another tab, the next user may already be storing theirs. */
export async function closeCache(): Promise<void> {
  const userId = prefix?.slice(root.length);
  prefix = undefined;
  changed.clear();
  queryClient.clear();
  await storeCacheNow();
  await eraseStoredCache(userId);
}
