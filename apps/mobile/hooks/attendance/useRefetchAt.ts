import { useEffect } from 'react';
import type { Loaded } from '@/hooks/data/useServer';
import { useServerClock } from './useClock';

const marginMs = 1000;
/** For when the moment has passed here, but the server's answer was still the old one. */
const retryMs = 15_000;

type Timed = Loaded<{ changesAt: string | null }> & { fetchedAt: number };

/** Fetches an answer again when the clock alone changes it, which no event announces. */
export function useRefetchAt<Query extends Timed>(query: Query): Query {
  const { refetch, fetchedAt } = query;
  const changesAt = query.data?.changesAt;
  const serverNow = useServerClock();
  useEffect(() => {
    if (!changesAt) return undefined;
    const leftMs = Date.parse(changesAt) - Date.parse(serverNow());
    const timer = setTimeout(refetch, leftMs > 0 ? leftMs + marginMs : retryMs);
    return () => clearTimeout(timer);
  }, [changesAt, fetchedAt, refetch, serverNow]);
  return query;
}
