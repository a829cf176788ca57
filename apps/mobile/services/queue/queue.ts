import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@/services/api/api';
import { ApiError, problemOf } from '@/services/api/ApiError';
import { backoffMs } from '@/services/api/backoff';
import { eraseStoredCache, storeCacheNow } from '@/services/cache/persistence';
import { rememberReply } from '@/services/cache/recent';
import { refresh } from '@/services/cache/refresh';
import { newId } from '@/services/device/ids';
import { inOneTab } from '@/services/device/tabs';
import { useConnection } from '@/stores/connection';
import { reviewQueue, useQueue } from '@/stores/queue';
import type { Command, Edit } from './command';
import { createQueue, type Queue, type QueueStorage } from './createQueue';

/** How long a form stays open for the server's verdict before it trusts the queue. */
const verdictWaitMs = 4000;
/** iOS shows no new sheet while the last one is still closing. */
const sheetCloseMs = 500;

let queue: Queue | undefined;
let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
const awaitedReplies = new Map<string, unknown>();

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

async function onConfirmed(command: Command, reply: unknown) {
  const { id, workspaceId, collection, areas, createdAt } = command;
  if (awaitedReplies.has(id)) awaitedReplies.set(id, reply);
  for (const area of areas) refresh(workspaceId, area);
  if (!collection) return;
  rememberReply(workspaceId, collection, reply);
  // A repeat gets the first answer, which may be out of date by now.
  const mayBeRepeat = failures > 0 || Date.now() - createdAt > verdictWaitMs;
  if (mayBeRepeat || useConnection.getState().hub !== 'live') refresh(workspaceId, collection);
  await storeCacheNow();
}

export async function openQueue(userId: string): Promise<void> {
  queue = createQueue({
    userId,
    storage,
    newId,
    call: api.call,
    now: Date.now,
    exclusively: (work) => inOneTab(`queue ${userId}`, work),
    onChange: (commands) => useQueue.setState({ commands }),
    onConfirmed: async (command, reply) => {
      if (queue === opened) await onConfirmed(command, reply);
    },
  });
  const opened = queue;
  await queue.load();
}

export function closeQueue(): void {
  queue?.stop();
  queue = undefined;
  failures = 0;
  clearTimeout(retryTimer);
  useQueue.setState({ commands: [], holdUp: undefined, isReviewing: false });
}

/** Sends what waits, and keeps trying for as long as something does. */
export async function flushQueue(): Promise<void> {
  const own = queue;
  const holdUp = await own?.flush().catch(problemOf);
  if (own !== queue) return;
  useQueue.setState({ holdUp });
  failures = holdUp ? failures + 1 : 0;
  clearTimeout(retryTimer);
  if (holdUp && queue) retryTimer = setTimeout(flushQueue, backoffMs(failures));
}

/** Follows what another tab has added or sent. */
export async function reloadQueue(): Promise<void> {
  const before = useQueue.getState().commands;
  const commands = (await queue?.load()) ?? [];
  // With the hub down, nothing else brings this tab the result.
  for (const { id, workspaceId, collection, areas } of before) {
    if (useConnection.getState().hub === 'live' || commands.some((kept) => kept.id === id))
      continue;
    for (const followed of [...areas, collection]) if (followed) refresh(workspaceId, followed);
  }
  // That tab may be closed before it sends.
  if (failures > 0 || commands.length === 0) return;
  clearTimeout(retryTimer);
  retryTimer = setTimeout(flushQueue, verdictWaitMs);
}

export const retryEdit = (id: string) => queue?.retry(id).then(flushQueue);

export const discardEdit = (id: string) => queue?.discard(id).then(flushQueue);

function store(workspaceId: string, edit: Edit): Promise<Command> {
  if (!queue) throw new ApiError({ status: 401, code: 'not_signed_in', message: 'Signed out.' });
  return queue.add(workspaceId, edit);
}

/** Resolves once the edit is in storage. A refusal later shows on its row and in the banner. */
export async function queueEdit(workspaceId: string, edit: Edit): Promise<void> {
  await store(workspaceId, edit);
  void flushQueue();
}

/**
 * Queues a form's edit, then waits briefly for the verdict. A refusal is thrown back to the form,
 * which still holds what was typed. Resolves with the reply, or with nothing if the edit still waits.
 */
export async function submitEdit<Reply>(
  workspaceId: string,
  edit: Edit,
): Promise<Reply | undefined> {
  const { id } = await store(workspaceId, edit);
  awaitedReplies.set(id, undefined);
  const waitMs = useConnection.getState().isOnline ? verdictWaitMs : 0;
  await Promise.race([flushQueue(), new Promise((resolve) => setTimeout(resolve, waitMs))]);
  const reply = awaitedReplies.get(id) as Reply | undefined;
  awaitedReplies.delete(id);

  const problem = useQueue.getState().commands.find((command) => command.id === id)?.problem;
  if (problem?.current) setTimeout(reviewQueue, sheetCloseMs);
  else if (problem) {
    await discardEdit(id);
    throw new ApiError(problem);
  }
  return reply;
}
