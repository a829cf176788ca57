import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children after the first frame, so that background work does not delay it. */
export function AfterFirstDraw({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
