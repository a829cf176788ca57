import type { Task } from '@ttpm/domain/tasks/schemas';
import { useEffect, useState } from 'react';
import { queryClient } from '@/services/cache/queryClient';
import { recentQuery } from '@/services/cache/recent';

const highlightMs = 1800;

/** True for a moment after a version of the task arrives, wherever that moves its row to. */
export function useJustChanged({ id, workspaceId, version }: Task): boolean {
  const [litId, setLitId] = useState<string>();
  useEffect(() => {
    const arrival = queryClient
      .getQueryData(recentQuery(workspaceId, 'GET /tasks').queryKey)
      ?.find((entry) => entry.id === id && entry.version === version);
    const leftMs = (arrival?.at ?? 0) + highlightMs - Date.now();
    if (leftMs <= 0) return;
    setLitId(id);
    const timer = setTimeout(() => setLitId(undefined), Math.min(leftMs, highlightMs));
    return () => {
      clearTimeout(timer);
      setLitId(undefined);
    };
  }, [id, workspaceId, version]);
  return litId === id;
}
