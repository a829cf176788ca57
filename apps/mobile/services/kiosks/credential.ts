import * as SecureStore from 'expo-secure-store';

const key = 'kioskCredential';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readCredential = () => SecureStore.getItemAsync(key, options);
export const storeCredential = (value: string) => SecureStore.setItemAsync(key, value, options);
export const eraseCredential = () => SecureStore.deleteItemAsync(key, options);
