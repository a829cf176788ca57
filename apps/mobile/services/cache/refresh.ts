import type { Query } from '@tanstack/react-query';
import { keyOf, queryClient, type Followed } from './queryClient';

const firstPauseMs = 250;
const maxPauseMs = 4000;

/** The refreshes under way, and whether each has been asked for again since it began. */
const askedAgain = new Map<string, boolean>();

async function refetch(predicate: (query: Query) => boolean) {
  // A fetch in flight may have read before the change, so it ends first and is then repeated.
  const inFlight = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await Promise.allSettled(inFlight.map((query) => query.promise));
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

async function refetchUntilQuiet(name: string, predicate: (query: Query) => boolean) {
  for (let pauseMs = firstPauseMs; askedAgain.get(name); pauseMs *= 2) {
    askedAgain.set(name, false);
    await refetch(predicate);
    await new Promise((resolve) => setTimeout(resolve, Math.min(pauseMs, maxPauseMs)));
  }
  askedAgain.delete(name);
}

/** Fetches again what follows an area or a collection: at once, then ever less often in a burst. */
export function refresh(workspaceId: string, followed: Followed): void {
  const name = `${workspaceId} ${followed}`;
  const isRunning = askedAgain.has(name);
  askedAgain.set(name, true);
  if (isRunning) return;
  void refetchUntilQuiet(name, (query) => {
    return keyOf(query)[0] === workspaceId && Boolean(query.meta?.follows.includes(followed));
  });
}

export const refreshAll = () => refetch(() => true);
