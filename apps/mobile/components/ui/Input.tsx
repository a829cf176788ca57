// Our own: Paper's TextInput and Searchbar mirror only after a restart, and never in a browser.
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { useUnsaved } from '@/hooks/ui/useUnsaved';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useFont } from './Text';
import { forgetTap } from './repeatTap';

export interface InputProps extends TextInputProps {
  /** Its accessible name. A visible label is `Labelled`'s job. */
  label: string;
  invalid?: boolean;
  /** Its text is not worth keeping, like a search, so a sheet closes over it without asking. */
  disposable?: boolean;
  ref?: Ref<TextInput>;
}

/** The background and border that every kind of field shares. */
export function useWell(invalid?: boolean) {
  const colors = useColors();
  return [
    styles.well,
    { backgroundColor: colors.page, borderColor: invalid ? colors.danger : colors.border },
  ];
}

export function Input({ label, invalid, disposable, style, ...props }: InputProps) {
  const [firstValue] = useState(props.value);
  const [wasTypedIn, setTypedIn] = useState(false);
  useUnsaved(
    !disposable && wasTypedIn && Boolean(props.value?.trim()) && props.value !== firstValue,
  );
  const colors = useColors();
  const { fontFamily } = useFont('body');
  // Under 16 points, Safari zooms the page in on focus.
  const font = {
    fontFamily,
    fontSize: 16,
    color: colors.text,
    textAlign: useIsRtl() ? 'right' : 'left',
  } as const;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.secondary}
      {...props}
      onChangeText={(text) => {
        forgetTap();
        setTypedIn(true);
        props.onChangeText?.(text);
      }}
      style={[useWell(invalid), font, props.multiline && styles.tall, style]}
    />
  );
}

export function SearchInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  const background = { backgroundColor: useColors().card };
  return (
    <Row>
      <Input
        disposable
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        inputMode="search"
        autoCorrect={false}
        style={[styles.search, background]}
      />
      <Row style={styles.glass}>
        <Icon name="search" />
      </Row>
      {value !== '' && (
        <IconButton icon="x" label={t('clear')} onPress={() => onChange('')} style={styles.clear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  well: {
    minHeight: size.target,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  search: { flex: 1, paddingHorizontal: size.target - space.xs },
  glass: { position: 'absolute', start: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
