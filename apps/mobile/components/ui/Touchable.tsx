import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The key that people expect of each role, and that react-native-web leaves unanswered. */
const missingKeys: Partial<Record<Role, string>> = {
  link: 'Enter',
  checkbox: ' ',
  menuitem: ' ',
  radio: ' ',
  switch: ' ',
};

/** Anything that can be tapped. It is a button unless given another role, and shows that it was pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== missingKeys[role] || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !props.disabled) props.onPress?.();
  }
  const keyboard: object = Platform.OS === 'web' ? { onKeyDown } : {};
  return (
    <Pressable
      {...props}
      {...keyboard}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
