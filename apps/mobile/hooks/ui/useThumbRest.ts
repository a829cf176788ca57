import { useEffect, useMemo, useRef, useState } from 'react';

/** Long enough for a second tap to land where it was aimed. */
const settleMs = 700;
/** A browser reports no end for a touch whose element has gone, and the list must not freeze. */
const maxRestMs = 10_000;

/** Says whether a finger is on the view that gets `handlers`, or has only just left it. */
export function useThumbRest() {
  const [isResting, setResting] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const handlers = useMemo(() => {
    const holdFor = (ms: number) => () => {
      setResting(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setResting(false), ms);
    };
    const [rest, lift] = [holdFor(maxRestMs), holdFor(settleMs)];
    return {
      // A mouse makes no touches, and double-clicks as readily.
      touch: { onTouchStart: rest, onTouchEnd: lift, onTouchCancel: lift, onPointerUp: lift },
      // On a phone, a scroll view cancels the touch as it starts to drag.
      drag: { onScrollBeginDrag: rest, onScrollEndDrag: lift },
    };
  }, []);
  return { isResting, ...handlers };
}

/** While held, rows keep their places and none come or go, though each still shows its latest data. */
export function useHeldRows<Row>(
  rows: Row[] | undefined,
  isHeld: boolean,
  keyOf: (row: Row) => unknown,
): Row[] | undefined {
  const settled = useRef(rows);
  useEffect(() => {
    if (!isHeld) settled.current = rows;
  });
  if (!isHeld || !rows || !settled.current || settled.current === rows) return rows;
  const current = new Map(rows.map((row) => [keyOf(row), row]));
  return settled.current.map((row) => current.get(keyOf(row)) ?? row);
}
