import * as SecureStore from 'expo-secure-store';
import type { Vault } from '@/services/api/createClient';

const key = 'refreshToken';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const usesCookie: boolean = false;

export const vault: Vault = {
  read: async () => (await SecureStore.getItemAsync(key, options)) ?? undefined,
  write: (token) =>
    token
      ? SecureStore.setItemAsync(key, token, options)
      : SecureStore.deleteItemAsync(key, options),
};
