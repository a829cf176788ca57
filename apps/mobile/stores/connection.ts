import { create } from 'zustand';

interface Connection {
  /** Whether the server answered the last call, and the device has not lost its network since. */
  isOnline: boolean;
  /** The last answer was that the server has lost its database. */
  isDatabaseAway?: boolean;
  hub: 'starting' | 'live' | 'down';
  /** When the hub was last connected, once it has dropped. */
  lastLiveAt?: number;
  /** The time of the backup that the server was restored from, until the user has seen that. */
  wentBackTo?: string;
}

export const useConnection = create<Connection>(() => ({ isOnline: true, hub: 'starting' }));
