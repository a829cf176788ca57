// Our own, apart from the divider: Paper has no layout parts.
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/constants/theme';
import { useIsRtl } from '@/hooks/ui/useIsRtl';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the space left in its parent. */
  grow?: boolean;
}

const gaps = { ...space, none: 0 };

export function Column({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap: gaps[gap] }, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Hairline() {
  return <Divider bold />;
}

/** Fills the screen, or a modal, and lays it out in the language's direction. */
export function Directed({ direction: given, style, ...props }: ViewProps & { direction?: 'ltr' }) {
  const isRtl = useIsRtl();
  const direction = given ?? (isRtl ? 'rtl' : 'ltr');
  if (Platform.OS !== 'web') return <View {...props} style={[styles.grow, { direction }, style]} />;
  return <View {...props} {...{ dir: direction }} style={[styles.grow, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
