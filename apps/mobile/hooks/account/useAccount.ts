import type { User } from '@ttpm/domain/accounts/schemas';
import { createContext, use, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServer } from '@/hooks/data/useServer';
import { api } from '@/services/api/api';
import { deviceTimeZone } from '@/services/device/about';
import { useQueue } from '@/stores/queue';

export const UserContext = createContext<User | undefined>(undefined);

function useSignedInUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

export const useUserId = () => useSignedInUser().id;

/** The account, with any unsent edits to the profile laid over it. */
export function useAccount(): User {
  const user = useSignedInUser();
  const { data } = useServer<User>({
    workspaceId: user.id,
    path: '/account',
    follows: ['account'],
  });
  const unsent = useQueue(
    useShallow(({ commands }) =>
      commands.filter(({ path, problem }) => path === '/account' && !problem),
    ),
  );
  return unsent.reduce((account, { changes }) => ({ ...account, ...changes }), data ?? user);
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
