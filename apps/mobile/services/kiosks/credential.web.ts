import AsyncStorage from '@react-native-async-storage/async-storage';

const key = 'kioskCredential';

export const readCredential = () => AsyncStorage.getItem(key);
export const storeCredential = (value: string) => AsyncStorage.setItem(key, value);
export const eraseCredential = () => AsyncStorage.removeItem(key);
