// Our own: Paper has no ring, and its ProgressBar would fill from the left in Arabic.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { Text } from './Text';

const glideMs = 450;

interface Props {
  /** From 0 to 100. */
  percent: number;
  label: string;
  tone?: Tone;
}

const asProgressBar = (label: string, percent: number) =>
  ({
    role: 'progressbar',
    'aria-label': label,
    'aria-valuenow': percent,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    accessible: true,
  }) as const;

/** Eases towards a value as it changes. */
function useGlide(target: number): number {
  const isReduced = useReducedMotion();
  const [shown, setShown] = useState(target);
  const latest = useRef(target);
  useEffect(() => {
    const [from, startedAt] = [latest.current, Date.now()];
    if (from === target) return;
    let frame = requestAnimationFrame(function draw() {
      const part = isReduced ? 1 : Math.min(1, (Date.now() - startedAt) / glideMs);
      latest.current = target + (from - target) * (1 - part) ** 3;
      setShown(latest.current);
      if (part < 1) frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [target, isReduced]);
  return shown;
}

/** Shows its percentage in the middle, unless given something else to show. */
export function Ring({
  percent,
  label,
  tone = 'link',
  size = 56,
  children,
}: Props & { size?: number; children?: ReactNode }) {
  const colors = useColors();
  const shown = useGlide(percent);
  const strokeWidth = Math.max(4, size / 14);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  const around = 2 * Math.PI * circle.r;
  return (
    <View {...asProgressBar(label, percent)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {shown > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[(around * shown) / 100, around]}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <Text
          variant={size < 72 ? 'label' : 'heading'}
          maxFontSizeMultiplier={1.2}
        >{`${percent}%`}</Text>
      )}
    </View>
  );
}

export function Bar({ percent, label, tone = 'link' }: Props) {
  const colors = useColors();
  const width = `${useGlide(percent)}%` as const;
  return (
    <View
      {...asProgressBar(label, percent)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 8, borderRadius: radius.round },
});
