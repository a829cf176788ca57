import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@ttpm/domain/accounts/schemas';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/constants/theme';

/** What this device remembers, whoever is signed in. */
interface Preferences {
  theme: Scheme | 'system';
  language: Language | 'device';
  /** Set when the user changes the address at sign-in. */
  serverUrl?: string;
  /** The workspace that the app opens in. */
  lastWorkspaceId?: string;
  /** The organizations whose first steps the user has hidden. */
  firstStepsHiddenIn?: string[];
  installHintHidden?: boolean;
  shiftRemindersOff?: boolean;
  /** The user who last turned down the offer of a passkey. */
  passkeyDeclinedBy?: string;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'dark', language: 'device' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
