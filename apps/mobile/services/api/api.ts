import { defaultServerUrl } from '@/services/device/server';
import { inOneTab } from '@/services/device/tabs';
import { vault } from '@/services/device/vault';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { createClient } from './createClient';

export const serverUrl = () => usePreferences.getState().serverUrl ?? defaultServerUrl();

export const api = createClient({
  baseUrl: serverUrl,
  vault,
  onSignedOut: () => useSession.setState({ user: undefined }),
  exclusively: (work) => inOneTab('refresh', work),
  onReach: (isOnline, code) =>
    useConnection.setState({ isOnline, isDatabaseAway: code === 'database_unavailable' }),
});
