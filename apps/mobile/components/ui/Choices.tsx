import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/destinations';
import { brand, radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  /** Shown beside the label in a `PickerSheet`. */
  start?: ReactNode;
  end?: ReactNode;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ label, selected = false, icon, role = 'button', onPress }: ChipProps) {
  const colors = useColors();
  const color = selected ? brand.white : colors.secondary;
  const ground = selected ? colors.button : colors.card;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          { backgroundColor: ground, borderColor: selected ? ground : colors.border },
        ]}
      >
        <Text variant="strong" color={color} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Chips that scroll sideways. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** A filter with one choice on. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Two to four short choices side by side. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { backgroundColor: colors.page, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: colors.button }]}
          >
            <Text center variant="strong" color={selected ? brand.white : colors.secondary}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ToggleProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, caption, value, onChange }: ToggleProps) {
  const colors = useColors();
  const track = { backgroundColor: value ? colors.button : colors.secondary };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Row gap="md">
        <Column gap="none" grow>
          <Text variant="strong">{label}</Text>
          {caption ? (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          ) : null}
        </Column>
        <View style={[styles.track, track, { alignItems: value ? 'flex-end' : 'flex-start' }]}>
          <View style={styles.knob} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    maxWidth: 240,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  track: { width: 44, padding: 3, borderRadius: radius.round },
  knob: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: brand.white },
});
