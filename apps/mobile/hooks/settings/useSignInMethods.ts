import { useMutation } from '@tanstack/react-query';
import { useUserId } from '@/hooks/account/useAccount';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useServer } from '@/hooks/data/useServer';
import { addPasskey } from '@/services/account/passkeys';
import { refreshAll } from '@/services/cache/refresh';

export const usePasskeys = () =>
  useServer('GET /passkeys', {}, { workspaceId: useUserId(), follows: ['account'] });

export const useDevices = () =>
  useServer('GET /sessions', { limit: 200 }, { workspaceId: useUserId(), follows: ['account'] });

export const useAddPasskey = () => useMutation({ mutationFn: addPasskey, onSuccess: refreshAll });

/** Removes a passkey or signs a device out. Never queued, since it must take effect now. */
export const useRevoke = (route: 'DELETE /passkeys/:id' | 'DELETE /sessions/:id', id: string) =>
  useOnlineAction((call) => call(route, { id }));
