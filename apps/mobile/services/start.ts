import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { useKiosk } from '@/stores/kiosk';
import { usePreferences } from '@/stores/preferences';
import { useServerClockLead } from '@/stores/serverClock';
import { useSession } from '@/stores/session';
import { finishSignOut, restoreSession, sessionKey, signOut } from './account/session';
import { onNetworkChange } from './api/network';
import { storeCacheNow } from './cache/persistence';
import { keepAppOffline } from './device/offlineCopy';
import { onOtherTabWrite } from './device/tabs';
import { reconnectHub } from './hub/hub';
import { kioskKey, restoreKiosk } from './kiosks/pairing';
import { startTranslations } from './language/i18n';
import { flushQueue, reloadQueue } from './queue/queue';
import { queuePrefix } from './queue/store';
import { dismissedKey, reviewReminders } from './reminders/scheduler';

function catchUp() {
  reconnectHub();
  void flushQueue();
  reviewReminders();
  void finishSignOut();
}

/** Reads the device's storage, then follows the network, the foreground and other tabs. */
export async function startApp(): Promise<void> {
  await Promise.all([usePreferences.persist.rehydrate(), useServerClockLead.persist.rehydrate()]);
  await Promise.all([startTranslations(), restoreSession(), restoreKiosk()]);
  // The app was closed while it became a kiosk, or while somebody signed in to switch it off.
  if (useKiosk.getState().pairing && useSession.getState().user) void signOut();
  useSession.setState({ isReady: true });
  keepAppOffline();
  void finishSignOut();

  addNetworkStateListener(onNetworkChange(catchUp));
  AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    else void storeCacheNow();
  });
  onOtherTabWrite((key) => {
    if (key === sessionKey) void restoreSession();
    else if (key === kioskKey) void restoreKiosk();
    else if (key === dismissedKey) reviewReminders();
    else if (key.startsWith(queuePrefix)) void reloadQueue(key);
  });
}
