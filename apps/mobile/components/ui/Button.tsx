import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import type { IconName } from '@/constants/destinations';
import { brand, radius, size, space, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { tapFeedback } from '@/services/device/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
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
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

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
  const colors = useColors();
  const { color, ...ground } = {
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
      onPress={() => {
        if (kind === 'filled' || kind === 'gold') tapFeedback();
        onPress();
      }}
      style={[
        styles.button,
        ground,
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
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.square, style]}
    >
      <Icon name={icon} size={20} tone={tone} color={color} />
    </Touchable>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.control,
} as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
  },
  large: { minHeight: 56, borderRadius: radius.card },
  grow: shareOfRow(80),
  faded: { opacity: 0.45 },
  square: { ...centred, width: size.target, height: size.target },
});
