import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { useFinishedCount } from '@/stores/flourish';

/** A tick inside a widening ring, over whichever page a task was finished on. */
export function DoneFlourish() {
  const colors = useColors();
  const [progress] = useState(() => new Animated.Value(0));
  const [isPlaying, setPlaying] = useState(false);

  useEffect(
    () =>
      useFinishedCount.subscribe(() => {
        if (useReducedMotion.getState()) return;
        setPlaying(true);
        progress.setValue(0);
        Animated.timing(progress, {
          toValue: 1,
          duration: 700,
          easing: Easing.linear,
          useNativeDriver: Platform.OS !== 'web',
        }).start(({ finished }) => finished && setPlaying(false));
      }),
    [progress],
  );
  if (!isPlaying) return null;

  const keyframes = (...outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 0.25, 0.65, 1], outputRange });
  const ring = {
    borderWidth: 3,
    borderColor: colors.good,
    opacity: keyframes(0.9, 0.7, 0.2, 0),
    transform: [{ scale: keyframes(0.6, 1.3, 1.9, 2.1) }],
  };
  const disc = {
    backgroundColor: colors.good,
    opacity: keyframes(0, 1, 1, 0),
    transform: [{ scale: keyframes(0.4, 1.1, 1, 1) }],
  };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
      <Animated.View style={[styles.circle, ring]} />
      <Animated.View style={[styles.circle, styles.centred, disc]}>
        <Icon name="check" size={36} color={colors.page} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  circle: { position: 'absolute', width: 72, height: 72, borderRadius: radius.round },
});
