import { useMutation } from '@tanstack/react-query';
import type { Call } from '@ttpm/domain/contract';
import { useState } from 'react';
import { createRepeatableCalls } from '@/services/api/repeatableCalls';
import { refreshAll } from '@/services/cache/refresh';
import { useConnection } from '@/stores/connection';

export const useIsOnline = () => useConnection((connection) => connection.isOnline);

/**
 * For the few actions that need a connection and are never queued. Trying again after a lost reply
 * does the action once, and the screen is current when it resolves.
 */
export function useOnlineAction<Reply, Input = void>(
  act: (call: Call, input: Input) => Promise<Reply>,
) {
  const [attempt] = useState(createRepeatableCalls);
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (input: Input) => attempt((call) => act(call, input)),
    onSuccess: refreshAll,
  });
  return { run: mutateAsync, isRunning: isPending, error, isOnline: useIsOnline() };
}
