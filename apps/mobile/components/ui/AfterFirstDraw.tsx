import { useDeferredValue, type ReactNode } from 'react';

/** Holds back what is out of sight until what is in sight has been drawn. */
export function AfterFirstDraw({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
