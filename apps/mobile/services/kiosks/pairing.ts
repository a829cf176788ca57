// Whether this device is a kiosk. The app reads this at every start, so it imports little.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStoredJson } from '@/services/device/storedJson';
import { useKiosk, type DevicePairing } from '@/stores/kiosk';
import { eraseCredential } from './credential';

export const kioskKey = 'kiosk';
export const peopleKey = 'kioskPeople';
export const timeKey = 'kioskTime';

export async function restoreKiosk(): Promise<void> {
  const pairing = readStoredJson<DevicePairing>(await AsyncStorage.getItem(kioskKey));
  useKiosk.setState({ pairing });
}

export async function savePairing(pairing: DevicePairing): Promise<void> {
  await AsyncStorage.setItem(kioskKey, JSON.stringify(pairing));
  useKiosk.setState({ pairing });
}

/** Unsent taps stay, for the next time that the device is a kiosk of their organization. */
export async function eraseKioskData(): Promise<void> {
  useKiosk.setState({ people: undefined });
  await Promise.all([eraseCredential(), AsyncStorage.multiRemove([peopleKey, timeKey])]);
}

export async function stopBeingKiosk(): Promise<void> {
  await eraseKioskData();
  await AsyncStorage.removeItem(kioskKey);
  useKiosk.setState({ pairing: undefined });
}
