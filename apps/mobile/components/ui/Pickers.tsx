// Our own: Paper has no date, time or searchable picker.
import { addMonths, monthOf } from '@ttpm/domain/calendar';
import { matchesSearch } from '@ttpm/domain/text';
import { readTime } from '@ttpm/domain/typedTime';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { brand, radius, size } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { Button } from './Button';
import type { Option } from './Choices';
import { Icon } from './Icon';
import { Input, SearchInput } from './Input';
import { Column, Row } from './Layout';
import { Item } from './ListRow';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { MonthStepper, Stepper } from './Stepper';
import { SectionLabel, Text } from './Text';
import { Touchable } from './Touchable';

// Each picker closes itself once something is picked.

interface PickerProps<Value> {
  title: string;
  value: Value | null | undefined;
  onPick: (value: Value) => void;
  onClose: () => void;
}

const minOptionsForSearch = 8;
const maxShown = 100;

export function PickerSheet<Value>({
  title,
  value,
  options,
  onPick,
  onClose,
  footer,
}: PickerProps<Value> & { options: readonly Option<Value>[]; footer?: ReactNode }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter(({ label }) => matchesSearch(label, search));
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {options.length >= minOptionsForSearch && (
        <SearchInput label={t('search')} value={search} onChange={setSearch} />
      )}
      <Column gap="xs" role="radiogroup" aria-label={title}>
        {found.slice(0, maxShown).map((option) => (
          <Item
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            caption={option.caption}
            start={option.start}
            end={
              <>
                {option.end}
                {option.value === value && <Icon name="check" tone="link" />}
              </>
            }
            onPress={() => {
              onPick(option.value);
              onClose();
            }}
          />
        ))}
      </Column>
      {found.length === 0 && <Text tone="secondary">{t('nothingFound')}</Text>}
      {found.length > maxShown && <Text tone="secondary">{t('searchForMore')}</Text>}
    </Sheet>
  );
}

interface CellProps {
  text: string;
  name: string;
  selected: boolean;
  marked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Cell({ text, name, selected, marked, ...touch }: CellProps) {
  const colors = useColors();
  const look = [
    styles.cell,
    marked && { borderWidth: 1, borderColor: colors.gold },
    selected && { backgroundColor: colors.button },
  ];
  return (
    <Touchable {...touch} role="radio" aria-label={name} aria-checked={selected} style={look}>
      <Text center variant="strong" color={selected ? brand.white : colors.text}>
        {text}
      </Text>
    </Touchable>
  );
}

export function DatePicker({
  title,
  value,
  min,
  max,
  onPick,
  onClose,
}: PickerProps<string> & { min?: string; max?: string }) {
  const format = useFormat();
  const today = format.today();
  const [month, setMonth] = useState(monthOf(value || min || today));
  return (
    <Sheet title={title} onClose={onClose}>
      <Stepper
        unit="year"
        label={month.slice(0, 4)}
        onStep={(years) => setMonth(addMonths(month, 12 * years))}
      />
      <MonthStepper month={month} onChange={setMonth} />
      <View style={styles.sixWeeks}>
        <MonthGrid
          month={month}
          renderDay={(date) => (
            <Cell
              text={String(Number(date.slice(8)))}
              name={`${Number(date.slice(8))} ${format.month(month)}`}
              selected={date === value}
              marked={date === today}
              disabled={date < (min ?? date) || date > (max ?? date)}
              onPress={() => {
                onPick(date);
                onClose();
              }}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const twoDigitSteps = (count: number, step: number) =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));

/** Picks `HH:MM` from a grid, or takes any minute as typed. */
export function TimePicker({ title, value, onPick, onClose }: PickerProps<string>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value || '09:00');
  const time = readTime(typed);
  const [hour = '09', minute = '00'] = time?.split(':') ?? [];

  function finish() {
    if (!time) return;
    onPick(time);
    onClose();
  }

  const grid = (
    label: string,
    texts: string[],
    chosen: string,
    toTime: (text: string) => string,
  ) => (
    <Column gap="xs">
      <SectionLabel>{label}</SectionLabel>
      <Row wrap gap="none" role="radiogroup" aria-label={label}>
        {texts.map((text) => (
          <View key={text} style={styles.sixth}>
            <Cell
              text={text}
              name={text}
              selected={text === chosen}
              onPress={() => setTyped(toTime(text))}
            />
          </View>
        ))}
      </Row>
    </Column>
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('setTime')} disabled={!time} onPress={finish} />}
    >
      <Input
        disposable
        label={t('time')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        invalid={!time}
        inputMode="numeric"
        maxLength={8}
        selectTextOnFocus
        style={styles.typedTime}
      />
      {!time && (
        <Text variant="caption" tone="danger">
          {t('invalid.not_a_time')}
        </Text>
      )}
      {grid(t('hour'), twoDigitSteps(24, 1), hour, (text) => `${text}:${minute}`)}
      {grid(t('minute'), twoDigitSteps(12, 5), minute, (text) => `${hour}:${text}`)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
  sixth: { width: '16.66%' },
  /** Keeps the steppers under the thumb as months of different heights go by. */
  sixWeeks: { minHeight: 300 },
  typedTime: { fontSize: 24, textAlign: 'center' },
});
