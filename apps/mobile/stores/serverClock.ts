import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** How far the server's clock was ahead of this device's when it last said the time. */
export const useServerClockLead = create<{ aheadMs?: number }>()(
  persist(() => ({}), {
    name: 'serverClock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Below this, a difference is only the reply's time on its way. */
const noiseMs = 1000;

export function noteServerTime(now: string): number {
  const aheadMs = Date.parse(now) - Date.now();
  const known = useServerClockLead.getState().aheadMs ?? Infinity;
  if (Math.abs(aheadMs - known) > noiseMs) useServerClockLead.setState({ aheadMs });
  return aheadMs;
}
