// Our own: Paper exports no transitions.
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

interface Props {
  /** How far from its place it starts. */
  x?: number;
  y?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SlideIn({ x = 0, y = 0, style, children }: Props) {
  const isReduced = useReducedMotion();
  const [away] = useState(() => new Animated.Value(isReduced ? 0 : 1));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(away, {
      toValue: 0,
      duration: 200,
      easing,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [away]);
  const transform = [
    { translateX: Animated.multiply(away, x) },
    { translateY: Animated.multiply(away, y) },
  ];
  return <Animated.View style={[style, { transform }]}>{children}</Animated.View>;
}
