import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { useKiosk } from '@/stores/kiosk';
import { usePreferences } from '@/stores/preferences';
import { useServerClockLead } from '@/stores/serverClock';
import { useSession } from '@/stores/session';
import { finishSignOut, restoreSession, sessionKey, signOut } from './account/session';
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

let lastNetwork: string | undefined;

/** Android also reports every change of signal strength, which must not cost a healthy socket. */
function onNetworkChange({ type, isConnected, isInternetReachable }: NetworkState) {
  const network = JSON.stringify([type, isConnected, isInternetReachable]);
  const isNew = network !== (lastNetwork ?? network);
  const isFirst = lastNetwork === undefined;
  lastNetwork = network;
  if (isConnected === false) useConnection.setState({ isOnline: false });
  // The first report describes the network that the app started on, which only matters if it is down.
  const { isOnline, hub } = useConnection.getState();
  if (isNew || (isFirst && (!isOnline || hub === 'down'))) catchUp();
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

  addNetworkStateListener(onNetworkChange);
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
