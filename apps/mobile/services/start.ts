import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { finishSignOut, restoreSession, sessionKey } from './account/session';
import { storeCacheNow } from './cache/persistence';
import { keepAppOffline } from './device/offlineCopy';
import { onOtherTabWrite } from './device/tabs';
import { reconnectHub } from './hub/hub';
import { startTranslations } from './language/i18n';
import { queuePrefix } from './queue/createQueue';
import { flushQueue, reloadQueue } from './queue/queue';
import { dismissedKey, reviewReminders } from './reminders/scheduler';

function catchUp() {
  reconnectHub();
  void flushQueue();
  reviewReminders();
  void finishSignOut();
}

/** Reads the device's storage, then follows the network, the foreground and other tabs. */
export async function startApp(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await Promise.all([startTranslations(), restoreSession()]);
  useSession.setState({ isReady: true });
  keepAppOffline();
  void finishSignOut();

  addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) useConnection.setState({ isOnline: false });
    catchUp();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    else void storeCacheNow();
  });
  onOtherTabWrite((key) => {
    if (key === sessionKey) void restoreSession();
    else if (key === dismissedKey) reviewReminders();
    else if (key.startsWith(queuePrefix)) void reloadQueue();
  });
}
