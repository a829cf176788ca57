import { useRef } from 'react';

const repeatWithinMs = 600;

/** For buttons that remove their own row: a double tap must not also hit the row that slides in. */
export function useOncePerTap() {
  const lastAt = useRef(-Infinity);
  return (act: () => unknown) => {
    if (performance.now() - lastAt.current < repeatWithinMs) return;
    lastAt.current = performance.now();
    act();
  };
}
