import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { ApiError, problemOf } from '@/services/api/ApiError';
import { backoffMs } from '@/services/api/backoff';
import { eraseStoredCache, storeCacheNow } from '@/services/cache/persistence';
import { rememberReply } from '@/services/cache/recent';
import { refresh } from '@/services/cache/refresh';
import { keepInRotaSheets } from '@/services/cache/rotaSheets';
import { newId } from '@/services/device/ids';
import { photoStore } from '@/services/device/photoStore';
import { inOneTab } from '@/services/device/tabs';
import { useConnection } from '@/stores/connection';
import { reviewQueue, useQueue } from '@/stores/queue';
import { noteServerTime, useServerClockLead } from '@/stores/serverClock';
import { isConflict, isRefused, kindOf, type Command, type Edit, type Fields } from './command';
import type { Choice, Conflict } from './conflicts';
import { createQueue, type Confirmed, type Queue } from './createQueue';
import { laneOf } from './lane';
import type { QueueStorage } from './store';
import type { Clocks } from './waiting';

/** How long a form stays open for the server's verdict before it trusts the queue. */
const verdictWaitMs = 4000;
/** iOS shows no new sheet while the last one is still closing. */
const sheetCloseMs = 500;

let queue: Queue | undefined;
let failures = 0;
let lastCounted: unknown;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let uploadFailures = 0;
let uploadTimer: ReturnType<typeof setTimeout> | undefined;
let reviewTimer: ReturnType<typeof setTimeout> | undefined;

const storage: QueueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  removeItem: (key) => AsyncStorage.removeItem(key),
  // When storage is full, the cache makes way.
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value)
      .catch(() => eraseStoredCache().then(() => AsyncStorage.setItem(key, value)))
      .catch(() => {
        throw new ApiError({ status: 507, code: 'storage_full', message: 'Storage is full.' });
      }),
};

const clocks: Clocks = {
  now: () => Date.now(),
  steady: () => performance.now(),
  knownLead: () => useServerClockLead.getState().aheadMs,
  askLead: async () => noteServerTime((await api.callPublic('GET /health')).now),
};

const lostPhoto = new ApiError({ status: 422, code: 'photo_lost', message: 'The photo has gone.' });

const uploadsOf = (userId: string) => ({
  read: async (id: string) => (await photoStore.read(userId, id)) ?? Promise.reject(lostPhoto),
  // A file that is left behind does no harm.
  remove: (id: string) => photoStore.remove(userId, id).catch(() => undefined),
});

function refreshAfter(command: Command, isReplyEnough: boolean) {
  const { areas, records } = kindOf(command);
  for (const area of areas) refresh(command.workspaceId, area);
  if (records && !isReplyEnough) refresh(command.workspaceId, records);
}

async function onConfirmed(confirmed: Confirmed[]) {
  const isLive = useConnection.getState().hub === 'live';
  notifyManager.batch(() => {
    for (const { command, reply } of confirmed) {
      keepInRotaSheets(command);
      const { records, does } = kindOf(command);
      if (records)
        rememberReply(
          command.workspaceId,
          records,
          does === 'delete' ? { id: command.recordId, deleted: true } : reply,
        );
      // A repeat gets the first answer, which may be out of date by now.
      const mayBeRepeat = failures > 0 || Date.now() - command.createdAt > verdictWaitMs;
      refreshAfter(command, isLive && !mayBeRepeat);
    }
  });
  await storeCacheNow();
  // An edit may have been waiting for its photo.
  if (confirmed.some(({ command }) => laneOf(command) === 'uploads')) void flushQueue();
}

function onChange(commands: Command[]) {
  const known = new Set(
    useQueue
      .getState()
      .commands.filter(isConflict)
      .map(({ id }) => id),
  );
  useQueue.setState({ commands });
  if (!commands.some((command) => isConflict(command) && !known.has(command.id))) return;
  clearTimeout(reviewTimer);
  reviewTimer = setTimeout(
    () => useQueue.getState().commands.some(isConflict) && reviewQueue(),
    sheetCloseMs,
  );
}

/** A restore signs everybody out, so it can only have happened before a new sign-in. */
export async function openQueue(userId: string, isNewSignIn: boolean): Promise<void> {
  queue = createQueue({
    userId,
    storage,
    newId,
    clocks,
    call: api.callAny,
    exclusively: (work, lane) => inOneTab(`${lane === 'edits' ? 'queue' : lane} ${userId}`, work),
    uploads: uploadsOf(userId),
    onChange,
    onConfirmed,
  });
  await queue.load();
  if (isNewSignIn) await queue?.distrustVersions();
}

export function closeQueue(): void {
  queue?.stop();
  queue = undefined;
  failures = 0;
  uploadFailures = 0;
  clearTimeout(retryTimer);
  clearTimeout(uploadTimer);
  clearTimeout(reviewTimer);
  useQueue.setState({ commands: [], holdUp: undefined, isReviewing: false });
}

async function flushUploads(own: Queue) {
  if (!useQueue.getState().commands.some((command) => laneOf(command) === 'uploads')) return;
  const holdUp = await own.flushUploads().catch(problemOf);
  if (own !== queue) return;
  uploadFailures = holdUp ? uploadFailures + 1 : 0;
  clearTimeout(uploadTimer);
  if (holdUp) uploadTimer = setTimeout(flushQueue, backoffMs(uploadFailures));
}

/** Sends what waits, and keeps trying for as long as something does. */
export async function flushQueue(): Promise<void> {
  const own = queue;
  const flush = own?.flush();
  const holdUp = await flush?.catch(problemOf);
  // Calls that shared one flush count as one try.
  if (own !== queue || flush === lastCounted) return;
  lastCounted = flush;
  useQueue.setState({ holdUp });
  failures = holdUp ? failures + 1 : 0;
  clearTimeout(retryTimer);
  if (holdUp) retryTimer = setTimeout(flushQueue, backoffMs(failures));
  // Photos start once the rest has gone, and nothing waits here for them.
  if (own && (!holdUp || holdUp.status === 500)) void flushUploads(own);
}

/** Keeps the other side of each conflict in a workspace up to date. */
export function recheckConflicts(workspaceId: string): void {
  const { commands } = useQueue.getState();
  if (commands.some((command) => command.workspaceId === workspaceId && isConflict(command))) {
    void flushQueue();
  }
}

/** Follows what another tab has done to one key of the queue. */
export async function reloadQueue(key: string): Promise<void> {
  const id = key.slice(key.lastIndexOf('/') + 1);
  const before = useQueue.getState().commands.find((command) => command.id === id);
  await queue?.load([id]);
  const { commands } = useQueue.getState();
  // With the hub down, nothing else brings this tab the result.
  const hasLeft = before && !commands.some((command) => command.id === id);
  if (hasLeft && useConnection.getState().hub !== 'live') refreshAfter(before, false);
  // That tab may be closed before it sends.
  if (failures > 0 || commands.length === 0) return;
  clearTimeout(retryTimer);
  retryTimer = setTimeout(flushQueue, verdictWaitMs);
}

export const retryEdit = (id: string) => queue?.retry(id).then(flushQueue);

/** Sends a refused edit again with some fields changed, and throws if it is promptly refused again. */
export async function mendEdit(id: string, mended: Fields): Promise<void> {
  await queue?.retry(id, mended);
  const problem = await awaitRefusal(id);
  if (problem) throw new ApiError(problem);
}

export const discardEdit = (id: string) => queue?.discard(id).then(flushQueue);

export async function chooseVersions(choices: [stale: Command, Choice, Conflict][]): Promise<void> {
  for (const [stale, choice, conflict] of choices) {
    await queue?.choose(stale.id, choice, conflict);
    refreshAfter(stale, false);
  }
  await flushQueue();
}

function store(workspaceId: string, edit: Edit) {
  if (!queue) throw new ApiError({ status: 401, code: 'not_signed_in', message: 'Signed out.' });
  return queue.add(workspaceId, edit);
}

/** Resolves once the edit is in storage. A refusal later shows on its row and in the banner. */
export async function queueEdit(workspaceId: string, edit: Edit): Promise<void> {
  if (await store(workspaceId, edit)) void flushQueue();
}

/** Waits briefly for the server's verdict on a command, and gives its refusal, if it has one. */
async function awaitRefusal(id: string | undefined) {
  const waitMs = useConnection.getState().isOnline ? verdictWaitMs : 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    flushQueue(),
    new Promise((resolve) => (timer = setTimeout(resolve, waitMs))),
  ]);
  clearTimeout(timer);
  return useQueue.getState().commands.find((command) => command.id === id && isRefused(command))
    ?.problem;
}

/** Queues a form's edit. A prompt refusal is thrown back to the form, which still holds what was typed. */
export async function submitEdit(workspaceId: string, edit: Edit): Promise<void> {
  const carrier = await store(workspaceId, edit);
  const problem = carrier && (await awaitRefusal(carrier.id));
  if (!problem) return;
  if (carrier.isOwn && carrier.id) await discardEdit(carrier.id);
  throw new ApiError(problem);
}
