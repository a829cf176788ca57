import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import type { Call } from '@/services/api/createClient';
import { refreshAll } from '@/services/cache/refresh';
import { useConnection } from '@/stores/connection';

export const useIsOnline = () => useConnection((connection) => connection.isOnline);

/** For the few actions that need a connection and are never queued. The screen is current when it resolves. */
export function useOnlineAction<Reply, Input = void>(toCall: (input: Input) => Call) {
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (input: Input) => api.call<Reply>(toCall(input)),
    onSuccess: refreshAll,
  });
  return { run: mutateAsync, isRunning: isPending, error, isOnline: useIsOnline() };
}
