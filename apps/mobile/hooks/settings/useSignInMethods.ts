import { useMutation } from '@tanstack/react-query';
import type { Passkey } from '@ttpm/domain/accounts/passkeySchemas';
import type { Device } from '@ttpm/domain/accounts/schemas';
import type { Page } from '@ttpm/domain/fields';
import { useUserId } from '@/hooks/account/useAccount';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useServer } from '@/hooks/data/useServer';
import { addPasskey } from '@/services/account/passkeys';
import { refreshAll } from '@/services/cache/refresh';

const useAccountList = <Item>(path: string) =>
  useServer<Page<Item>>({
    workspaceId: useUserId(),
    path,
    params: { limit: 200 },
    follows: ['account'],
  });

export const usePasskeys = () => useAccountList<Passkey>('/passkeys');

export const useDevices = () => useAccountList<Device>('/sessions');

export const useAddPasskey = () => useMutation({ mutationFn: addPasskey, onSuccess: refreshAll });

/** Removes a passkey or signs a device out. Never queued, since it must take effect now. */
export const useRevoke = (path: string) => useOnlineAction(() => ({ method: 'DELETE', path }));
