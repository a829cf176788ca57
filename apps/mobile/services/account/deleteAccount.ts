import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@/services/api/api';
import { photoStore } from '@/services/device/photoStore';
import { signOut } from './session';

export async function deleteAccount(userId: string): Promise<void> {
  await api.call('DELETE /account');
  await signOut();
  // Signing out keeps unsent edits for the user's return, and this user will not be back.
  const left = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId));
  if (left.length > 0) await AsyncStorage.multiRemove(left);
  await photoStore.removeAll(userId);
}
