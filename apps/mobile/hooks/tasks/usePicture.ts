import { QueryClient, useQuery } from '@tanstack/react-query';
import { minuteMs } from '@ttpm/domain/calendar';
import type { PhotoSize } from '@ttpm/domain/tasks/photos';
import { useEffect, useEffectEvent } from 'react';
import { useUserId } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/data/useOnline';
import type { Loaded } from '@/hooks/data/useServer';
import { api } from '@/services/api/api';
import { photoStore } from '@/services/device/photoStore';

/** In memory only. In the stored cache, a few pictures would push out every list. */
const pictures = new QueryClient({
  defaultOptions: { queries: { staleTime: Infinity, networkMode: 'always', retry: false } },
});

const keptMs = { thumbnail: 30 * minuteMs, full: 2 * minuteMs };

export const jpegUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

/** A task's photo as a `data:` address: from the device while it waits there, else the server. */
export function usePicture(taskId: string, id: string, size: PhotoSize): Loaded<string> {
  const userId = useUserId();
  const { data, error, refetch } = useQuery(
    {
      queryKey: [userId, taskId, id, size],
      gcTime: keptMs[size],
      async queryFn() {
        const waiting = await photoStore.read(userId, id).catch(() => undefined);
        if (waiting) return jpegUri(size === 'full' ? waiting.base64 : waiting.thumbnail);
        return (await api.call('GET /tasks/:taskId/photos/:id', { taskId, id, size })).uri;
      },
    },
    pictures,
  );

  const isOnline = useIsOnline();
  const tryAgain = useEffectEvent(() => error && refetch());
  useEffect(() => void (isOnline && tryAgain()), [isOnline]);
  return { data, error, refetch };
}
