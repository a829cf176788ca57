import { useEffect, useEffectEvent } from 'react';

/** Acts after a while, counting again from whenever `since` changes. With no `ms`, it waits for ever. */
export function useTimeout(act: () => void, ms: number | undefined, since?: unknown): void {
  const onTimeout = useEffectEvent(act);
  useEffect(() => {
    if (ms === undefined) return;
    const timer = setTimeout(onTimeout, ms);
    return () => clearTimeout(timer);
  }, [ms, since]);
}
