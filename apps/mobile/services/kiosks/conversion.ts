// Turning a signed-in device into a kiosk, and back.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Pairing } from '@ttpm/domain/kiosks/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { signOut } from '@/services/account/session';
import { api, serverUrl } from '@/services/api/api';
import { problemOf } from '@/services/api/ApiError';
import { flushQueue } from '@/services/queue/queue';
import { queuePrefix } from '@/services/queue/store';
import type { DevicePairing } from '@/stores/kiosk';
import { usePreferences } from '@/stores/preferences';
import { useQueue } from '@/stores/queue';
import { useSession } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { storeCredential } from './credential';
import { savePairing, stopBeingKiosk, timeKey } from './pairing';
import { timeHeard } from './time';

/** A kiosk must hold nothing of the manager's, so their edits have to leave the device first. */
export async function sendOwnEdits(): Promise<void> {
  await flushQueue();
  if (useQueue.getState().commands.length > 0) {
    throw new Refusal('edits_unsent', 'Some of your changes are not sent yet.');
  }
}

/** Signing out leaves a few settings for the user's return. A kiosk keeps only the device's own. */
async function forgetUser() {
  const userId = useSession.getState().user?.id;
  usePreferences.setState(
    ({ theme, language, serverUrl }) => ({ theme, language, serverUrl }),
    true,
  );
  useToast.setState({ toast: undefined });
  await signOut();
  // An edit that another tab made at the last moment is still not lost.
  const isTheirs = (key: string) => userId && key.includes(userId) && !key.startsWith(queuePrefix);
  const keys = (await AsyncStorage.getAllKeys()).filter(isTheirs);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function becomeKiosk({ credential, kiosk, now }: Pairing): Promise<void> {
  await storeCredential(credential);
  await AsyncStorage.setItem(timeKey, JSON.stringify(timeHeard(now, Date.now())));
  await savePairing({ kiosk, serverUrl: serverUrl(), isOn: true });
  await forgetUser();
}

/** For whoever has just signed in at the kiosk. Anyone who may not switch it off is signed out. */
export async function switchOffHere({ kiosk }: DevicePairing): Promise<void> {
  try {
    await api.call('POST /kiosks/:id/switch-off', { id: kiosk.id });
  } catch (error) {
    if (problemOf(error).status !== 404) {
      await signOut();
      throw error;
    }
  }
  usePreferences.setState({ lastWorkspaceId: kiosk.orgId });
  await stopBeingKiosk();
}
