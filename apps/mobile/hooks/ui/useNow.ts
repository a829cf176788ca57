import { minuteMs } from '@ttpm/domain/calendar';
import { useEffect, useState } from 'react';

/** The time, updated at the start of each period. Call it in the smallest component that shows it. */
export function useNow(periodMs = minuteMs): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), periodMs - (Date.now() % periodMs));
    return () => clearTimeout(timer);
  }, [now, periodMs]);
  return now;
}
