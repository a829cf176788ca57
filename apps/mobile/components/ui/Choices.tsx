import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip, Switch, TouchableRipple } from 'react-native-paper';
import type { IconName } from '@/constants/destinations';
import { brand, radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Item } from './ListRow';
import { Text, usePaperLabel } from './Text';
import { pressProps, Touchable } from './Touchable';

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

/** Paper draws it, inside our own tap target: Paper's is under 44 high and has no checked state. */
export function Chip({ label, selected = false, icon, role = 'button', onPress }: ChipProps) {
  const colors = useColors();
  const color = selected ? brand.white : colors.secondary;
  const backgroundColor = selected ? colors.button : colors.card;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <PaperChip
        accessibilityRole="none"
        importantForAccessibility="no-hide-descendants"
        pointerEvents="none"
        style={[
          styles.chip,
          icon && styles.beforeIcon,
          { backgroundColor, borderColor: selected ? backgroundColor : colors.border },
        ]}
        textStyle={[usePaperLabel('strong'), styles.chipLabel, { color }]}
      >
        <Text variant="strong" color={color}>
          {label}
        </Text>
      </PaperChip>
      {icon && (
        <View style={styles.chipIcon}>
          <Icon name={icon} size={14} color={color} />
        </View>
      )}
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

/** Two to four short choices. Paper's SegmentedButtons don't wrap, and are no radio group. */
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
          <TouchableRipple
            key={option.label}
            {...pressProps({ role: 'radio', onPress: () => onChange(option.value) })}
            aria-checked={selected}
            style={[styles.segment, selected && { backgroundColor: colors.button }]}
          >
            <Text center variant="strong" color={selected ? brand.white : colors.secondary}>
              {option.label}
            </Text>
          </TouchableRipple>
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
  return (
    <Row gap="md">
      {/* The label is a tap target too, but keyboards and screen readers stop only at the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.grow}
      >
        <Item title={label} caption={caption} />
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        color={brand.white}
        thumbColor={brand.white}
        trackColor={{ true: colors.button, false: colors.secondary }}
        ios_backgroundColor={colors.secondary}
      />
    </Row>
  );
}

const chipPadding = 14;

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center' },
  chip: {
    maxWidth: 240,
    paddingStart: chipPadding,
    paddingEnd: chipPadding,
    borderRadius: radius.round,
  },
  // Paper's own left and right margins would not mirror.
  chipLabel: { marginLeft: 0, marginRight: 0, marginVertical: 6.5, flexShrink: 1 },
  beforeIcon: { paddingEnd: chipPadding + 18 },
  chipIcon: { position: 'absolute', end: chipPadding },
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
    outlineOffset: -2,
  },
  grow: { flex: 1 },
});
