import { accountEffects } from '@ttpm/domain/accounts/edits';
import type { User } from '@ttpm/domain/accounts/schemas';
import { createContext, use, useEffect, useMemo } from 'react';
import { useWithUnsent } from '@/hooks/data/useEdits';
import { useRecent } from '@/hooks/data/useRecent';
import { useServer } from '@/hooks/data/useServer';
import { followDeviceZone } from '@/services/account/timeZone';
import { withRecent } from '@/services/cache/overlay';

export const UserContext = createContext<User | undefined>(undefined);

function useSignedInUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

export const useUserId = () => useSignedInUser().id;

/** The account, with any unsent edits to the profile laid over it. */
export function useAccount(): User {
  const signedIn = useSignedInUser();
  const { id } = signedIn;
  const { data = signedIn, fetchedAt } = useServer(
    'GET /account',
    {},
    { workspaceId: id, follows: ['account'] },
  );
  const recent = useRecent(id, 'GET /account');
  const withUnsent = useWithUnsent(accountEffects, id);
  return useMemo(
    () => withUnsent(withRecent([data], fetchedAt, recent).get(id) ?? data),
    [withUnsent, data, fetchedAt, recent, id],
  );
}

/** Personal tasks follow the user as they travel. Another device's zone is offered, never imposed. */
export function useKeepTimeZone(): void {
  const userId = useUserId();
  useEffect(() => {
    // Offline, the next start tries again.
    followDeviceZone(userId).catch(() => undefined);
  }, [userId]);
}
