import type { User } from '@ttpm/domain/accounts/schemas';
import { create } from 'zustand';

interface Session {
  /** False until the device's storage has been read. */
  isReady: boolean;
  user?: User;
}

export const useSession = create<Session>(() => ({ isReady: false }));
