import { useEffect, useEffectEvent, useState } from 'react';

/** Acts after a while, counting again from whenever `since` changes. With no `ms`, it waits for ever. */
export function useTimeout(act: () => void, ms: number | undefined, since?: unknown): void {
  const onTimeout = useEffectEvent(act);
  useEffect(() => {
    if (ms === undefined) return;
    const timer = setTimeout(onTimeout, ms);
    return () => clearTimeout(timer);
  }, [ms, since]);
}

/** False for a moment, so that a finger still coming down for the last screen presses nothing on this. */
export function useIsSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useTimeout(() => setSettled(true), 350);
  return isSettled;
}
