import { Fragment, useRef, useState } from 'react';
import { PanResponder, View, type ViewStyle } from 'react-native';
import type { DragProps } from './SidewaysDrag';

// The responder system does this job in a browser, which keeps a gesture library out of the download.

export const GestureRoot = Fragment;

const leavesScrollingToThePage = { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle;

export function SidewaysDrag(props: DragProps) {
  const latest = useRef(props);
  latest.current = props;
  const [isDragging, setDragging] = useState(false);
  const [{ panHandlers }] = useState(() => {
    const release = (distance: number) => {
      setDragging(false);
      latest.current.onRelease(distance);
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > 16 && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setDragging(true),
      onPanResponderMove: (_, { dx }) => latest.current.onDrag(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => release(dx),
      onPanResponderTerminate: () => release(0),
    });
  });
  return (
    <View {...panHandlers} style={leavesScrollingToThePage}>
      {/* Letting go of a mouse button would otherwise click what was dragged. */}
      <View pointerEvents={isDragging ? 'none' : 'auto'}>{props.children}</View>
    </View>
  );
}
