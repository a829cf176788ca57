// Our own: Paper's ripple needs a box to fill, and bare text, tiles and pictures have none.
import type { KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { forgetTap } from './repeatTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The key that people expect of each role, and that react-native-web does not handle. */
const missingKeys: Partial<Record<Role, string>> = {
  link: 'Enter',
  checkbox: ' ',
  menuitem: ' ',
  radio: ' ',
  switch: ' ',
};

/** The props that make a pressable, ours or Paper's, answer taps and its role's key. */
export function pressProps({
  role = 'button',
  onPress,
  disabled,
}: Pick<TouchableProps, 'role' | 'onPress' | 'disabled'>) {
  function press() {
    forgetTap();
    onPress?.();
  }
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== missingKeys[role] || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !disabled) press();
  }
  const keyboard: object = Platform.OS === 'web' ? { onKeyDown } : {};
  return { ...keyboard, role, disabled: disabled ?? undefined, onPress: press };
}

/** Anything that can be tapped. It is a button unless given another role, and dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      {...pressProps(props)}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
