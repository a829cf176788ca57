import { useId } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  ActivityIndicator,
  IconButton as PaperIconButton,
  TouchableRipple,
} from 'react-native-paper';
import type { IconName } from '@/constants/destinations';
import { brand, radius, size, space, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { tapFeedback } from '@/services/device/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { pressProps } from './Touchable';
import { acceptTap } from './repeatTap';
import { shareOfRow } from './textScale';

interface Props {
  label: string;
  onPress: () => unknown;
  /** `filled` is the screen's main action, `tinted` and `outlined` sit beside it, `plain` is a link. */
  kind?: 'filled' | 'gold' | 'tinted' | 'outlined' | 'plain';
  /** Colours the kinds that have no fill. */
  tone?: Tone;
  icon?: IconName;
  large?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Acts on every tap, as a keypad's key must. Otherwise a second tap within half a second is ignored. */
  repeatable?: boolean;
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

/** On Paper's ripple and spinner. Paper's Button cuts a label off at one line, and ours must wrap. */
export function Button(props: Props) {
  const {
    label,
    onPress,
    kind = 'filled',
    tone = 'link',
    icon,
    large,
    grow,
    busy,
    disabled,
  } = props;
  const id = useId();
  const colors = useColors();
  const { color, ...look } = {
    filled: { color: brand.white, backgroundColor: colors.button },
    gold: { color: brand.onGold, backgroundColor: brand.gold },
    tinted: { color: colors[tone], backgroundColor: tint(colors[tone]) },
    outlined: { color: colors[tone], borderWidth: 1, borderColor: colors.border },
    plain: { color: colors[tone] },
  }[kind];

  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={tint(color)}
      aria-label={props.name ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={(event) => {
        if (!props.repeatable && !acceptTap(id, event)) return;
        if (kind === 'filled' || kind === 'gold') tapFeedback();
        onPress();
      }}
      style={[
        styles.button,
        look,
        large && styles.large,
        grow && styles.grow,
        disabled && styles.faded,
        props.style,
      ]}
    >
      <>
        {busy ? (
          <ActivityIndicator aria-hidden size={16} color={color} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text center variant={large ? 'cardTitle' : 'strong'} color={color}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'tone' | 'disabled' | 'style'> & {
  icon: IconName;
  color?: string;
};

export function IconButton({
  label,
  icon,
  onPress,
  tone,
  color,
  disabled,
  style,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <PaperIconButton
      {...pressProps({ onPress, disabled })}
      accessibilityLabel={label}
      icon={() => <Icon name={icon} size={20} tone={tone} color={color} />}
      rippleColor={tint(color ?? colors[tone ?? 'secondary'])}
      hitSlop={0}
      style={[styles.square, disabled && styles.faded, style]}
      contentStyle={styles.rounded}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
  },
  large: { minHeight: 56, borderRadius: radius.card },
  grow: shareOfRow(80),
  faded: { opacity: 0.45 },
  // Paper hides the overflow, which would cut off the keyboard's focus ring.
  square: {
    width: size.target,
    height: size.target,
    margin: 0,
    borderRadius: radius.control,
    overflow: 'visible',
  },
  rounded: { borderRadius: radius.control },
});
