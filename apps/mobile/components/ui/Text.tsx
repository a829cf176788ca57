// Our own: Paper's Text is always left to right when the language changes without a restart.
import { inReadingOrder } from '@ttpm/domain/direction';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { typography, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useIsRtl } from '@/hooks/ui/useIsRtl';

type Variant = keyof typeof typography;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  /** For text on a coloured background. Elsewhere use `tone`. */
  color?: string;
  center?: boolean;
  /** Takes the rest of a row, and wraps instead of pushing its neighbours out. */
  grow?: boolean;
}

export function useFont(variant: Variant): TextStyle {
  const isRtl = useIsRtl();
  const { fontWeight, ...font } = typography[variant];
  if (!isRtl) return { ...font, fontWeight, textAlign: 'left' };
  // Text starts where the layout does, whatever its own script. Phones mirror `left` by themselves.
  const textAlign = Platform.OS === 'web' ? 'right' : 'left';
  return { ...font, textAlign, fontFamily: fontWeight === '400' ? 'Vazirmatn' : 'VazirmatnBold' };
}

/** For a label that Paper wraps in its own text, which would otherwise always run left to right. */
export function usePaperLabel(variant: Variant): TextStyle {
  return { ...useFont(variant), letterSpacing: 0, writingDirection: 'auto' };
}

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  center,
  grow,
  style,
  children,
  ...props
}: Props) {
  const isRtl = useIsRtl();
  const colors = useColors();
  const own: TextStyle = {
    ...useFont(variant),
    color: color ?? colors[tone],
    fontVariant: ['tabular-nums'],
    flexShrink: 1,
    // Without it, a browser lets one long word, such as an address, push out of its row.
    minWidth: 0,
    ...(center && { textAlign: 'center' }),
    ...(grow && { flex: 1 }),
  };
  return (
    <NativeText {...props} style={[own, style]}>
      {typeof children === 'string' ? inReadingOrder(isRtl ? 'ar' : 'en', children) : children}
    </NativeText>
  );
}

export function SectionLabel({ children, tone = 'secondary' }: Pick<Props, 'children' | 'tone'>) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone={tone}
      style={{ textTransform: 'uppercase' }}
    >
      {children}
    </Text>
  );
}
