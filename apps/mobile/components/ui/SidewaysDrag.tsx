// On Gesture Handler: Paper has no swipe.
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export interface DragProps {
  /** Distances are to the right of where the finger came down. */
  onDrag: (distance: number) => void;
  /** A drag that the system interrupts is released at 0. */
  onRelease: (distance: number) => void;
  children: ReactNode;
}

/** Wraps the app once. */
export const GestureRoot = GestureHandlerRootView;

/** Follows a finger that moves sideways, and leaves one that moves up or down to the list. */
export function SidewaysDrag({ onDrag, onRelease, children }: DragProps) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sideways')
        .runOnJS(true)
        .activeOffsetX([-16, 16])
        .failOffsetY([-12, 12])
        .onUpdate(({ translationX }) => onDrag(translationX))
        .onEnd(({ translationX }, isLifted) => onRelease(isLifted ? translationX : 0)),
    [onDrag, onRelease],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
