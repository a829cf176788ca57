import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignInOptions, Tokens, User } from '@ttpm/domain/accounts/schemas';
import { api, serverUrl } from '@/services/api/api';
import { problemOf } from '@/services/api/ApiError';
import { closeCache, openCache } from '@/services/cache/persistence';
import { deviceName } from '@/services/device/about';
import { canChooseServer } from '@/services/device/server';
import { readStoredJson } from '@/services/device/storedJson';
import { usesCookie, vault } from '@/services/device/vault';
import { closeHub, openHub } from '@/services/hub/hub';
import { closeQueue, flushQueue, openQueue } from '@/services/queue/queue';
import { eraseReminders } from '@/services/reminders/scheduler';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { tellOfRestore } from './restores';

export const sessionKey = 'session';
const signOutOwedKey = 'signOutOwed';

let lastChange = Promise.resolve();
let closing: Promise<unknown> = Promise.resolve();

async function open(user: User, accessToken?: string) {
  api.actAs(user.id, accessToken);
  await Promise.all([openCache(user.id), openQueue(user.id, accessToken !== undefined)]);
  useSession.setState({ user });
  openHub(user.id);
  void flushQueue();
}

/** The cache goes. Unsent edits stay, for this user's next sign-in alone. */
async function close(user: User) {
  api.actAs(undefined);
  closeHub();
  closeQueue();
  // Another tab may have signed somebody else in.
  if ((await readStoredUser())?.id === user.id) await AsyncStorage.removeItem(sessionKey);
  await Promise.all([closeCache(), eraseReminders(), vault.write(undefined)]);
}

useSession.subscribe(({ user }, before) => {
  if (before.user && !user) closing = close(before.user).catch(() => undefined);
});

const readStoredUser = async () => readStoredJson<User>(await AsyncStorage.getItem(sessionKey));

/** One change of account at a time, so that two never leave two hubs or queues open. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

/** Follows the device's storage: at start, with no network needed, and when another tab changes it. */
export const restoreSession = () =>
  inTurn(async () => {
    await closing;
    const stored = await readStoredUser();
    if (stored?.id === useSession.getState().user?.id) return;
    useSession.setState({ user: undefined });
    await closing;
    if (stored) await open(stored);
  });

/** What every way of signing in sends along. */
export const signInOptions = (): SignInOptions => ({
  useCookie: usesCookie,
  deviceName: deviceName(),
});

export const beginSession = ({ user, accessToken, refreshToken }: Tokens) =>
  inTurn(async () => {
    useSession.setState({ user: undefined });
    await closing;
    // A later build may name another server, which must never be sent this one's tokens.
    if (canChooseServer) usePreferences.setState({ serverUrl: serverUrl() });
    await vault.write(refreshToken);
    await AsyncStorage.removeItem(signOutOwedKey);
    await AsyncStorage.setItem(sessionKey, JSON.stringify(user));
    await open(user, accessToken);
    tellOfRestore().catch(() => undefined);
  });

/** Resolves with whether the server has heard. */
const endOnServer = (refreshToken?: string) =>
  api.callPublic('POST /auth/sign-out', { refreshToken }).then(
    () => true,
    (error) => problemOf(error).status === 401,
  );

/** Only the server can clear a browser's cookie, so a sign-out made offline is sent later. */
export async function finishSignOut(): Promise<void> {
  if (!(await AsyncStorage.getItem(signOutOwedKey)) || (await readStoredUser())) return;
  if (await endOnServer()) await AsyncStorage.removeItem(signOutOwedKey);
}

export async function signOut(): Promise<void> {
  const refreshToken = await vault.read();
  useSession.setState({ user: undefined });
  await closing;
  // Offline, a phone still forgets its token, and the server's copy lapses unused.
  if (!usesCookie) return void (await endOnServer(refreshToken));
  await AsyncStorage.setItem(signOutOwedKey, 'yes');
  await finishSignOut();
}
