import type { User } from '@ttpm/domain/accounts/schemas';
import { createContext, use, useEffect } from 'react';
import { useServer } from '@/hooks/data/useServer';
import { api } from '@/services/api/api';
import { deviceTimeZone } from '@/services/device/about';

export const UserContext = createContext<User | undefined>(undefined);

function useSignedInUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

export const useUserId = () => useSignedInUser().id;

export function useAccount(): User {
  const user = useSignedInUser();
  return (
    useServer<User>({ workspaceId: user.id, path: '/account', follows: ['account'] }).data ?? user
  );
}

/** Personal tasks follow the device's zone. Checked once per start, so two devices never take turns. */
export function useKeepTimeZone(): void {
  const userId = useUserId();
  useEffect(() => {
    const timeZone = deviceTimeZone();
    api
      .call<User>({ path: '/account' })
      .then(
        (user) =>
          user.timeZone === timeZone ||
          api.call({ method: 'PATCH', path: '/account', body: { timeZone } }),
      )
      // Offline, the next start tries again.
      .catch(() => undefined);
  }, [userId]);
}
