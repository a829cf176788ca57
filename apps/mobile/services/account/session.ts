import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignInOptions, Tokens, User } from '@ttpm/domain/accounts/schemas';
import { api } from '@/services/api/api';
import { closeCache, openCache } from '@/services/cache/persistence';
import { deviceName } from '@/services/device/about';
import { usesCookie, vault } from '@/services/device/vault';
import { closeHub, openHub } from '@/services/hub/hub';
import { closeQueue, flushQueue, openQueue } from '@/services/queue/queue';
import { eraseReminders } from '@/services/reminders/scheduler';
import { useSession } from '@/stores/session';

export const sessionKey = 'session';

let closing: Promise<unknown> = Promise.resolve();

async function open(user: User, accessToken?: string) {
  api.actAs(user.id, accessToken);
  await Promise.all([openCache(user.id), openQueue(user.id)]);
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
  if (before.user && !user) closing = close(before.user);
});

async function readStoredUser(): Promise<User | undefined> {
  const stored = await AsyncStorage.getItem(sessionKey);
  return stored ? (JSON.parse(stored) as User) : undefined;
}

/** Follows the device's storage: at start, with no network needed, and when another tab changes it. */
export async function restoreSession(): Promise<void> {
  const stored = await readStoredUser();
  if (stored?.id === useSession.getState().user?.id) return;
  useSession.setState({ user: undefined });
  await closing;
  if (stored) await open(stored);
}

/** What every way of signing in sends along. */
export const signInOptions = (): SignInOptions => ({
  useCookie: usesCookie,
  deviceName: deviceName(),
});

export async function beginSession({ user, accessToken, refreshToken }: Tokens): Promise<void> {
  useSession.setState({ user: undefined });
  await closing;
  await vault.write(refreshToken);
  await AsyncStorage.setItem(sessionKey, JSON.stringify(user));
  await open(user, accessToken);
}

export async function signOut(): Promise<void> {
  const body = { refreshToken: await vault.read() };
  useSession.setState({ user: undefined });
  // Offline, the device still forgets the session, and the server's copy lapses unused.
  await api.callPublic({ method: 'POST', path: '/auth/sign-out', body }).catch(() => undefined);
}
