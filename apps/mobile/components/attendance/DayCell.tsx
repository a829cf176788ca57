import type { DayState } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tones } from '@/constants/attendance';
import { radius, size, space, tint } from '@/constants/theme';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useColors } from '@/hooks/ui/useColors';

const statesWithLetter = [
  'checked_out',
  'working',
  'late',
  'absent',
  'missing_check_out',
  'on_leave',
  'holiday',
  'day_off',
] as const;

/** A late day gets the late letter, unless it also lacks a check-out. */
function letterKey(state: DayState, lateMinutes: number) {
  const shown = lateMinutes > 0 && state !== 'missing_check_out' ? 'late' : state;
  return statesWithLetter.find((key) => key === shown);
}

interface Props {
  date: string;
  state: DayState;
  lateMinutes: number;
  minutes: number;
  isToday: boolean;
  /** The person or date that a screen reader says before the state. */
  name: string;
  onPress: () => void;
}

/** One day of a calendar or a timesheet, coloured and lettered by its state. */
export function DayCell({ date, state, lateMinutes, minutes, isToday, name, onPress }: Props) {
  const { t } = useTranslation('attendance');
  const colors = useColors();
  const { duration } = useTimeWords();
  const key = letterKey(state, lateMinutes);
  const tone = key && tones[key];
  const description = [
    t(`states.${state}`),
    minutes > 0 && duration(minutes),
    lateMinutes > 0 && t('states.late'),
  ];
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.cell,
        tone && key !== 'day_off' && { backgroundColor: tint(colors[tone]) },
        isToday && { borderWidth: 1, borderColor: colors.gold },
      ]}
    >
      <View role="img" aria-label={`${name}: ${description.filter(Boolean).join(', ')}`}>
        <Text center variant="caption" tone={key === 'day_off' ? 'secondary' : 'text'}>
          {Number(date.slice(8))}
        </Text>
        <Text center variant="label" tone={tone}>
          {key ? t(`letters.${key}`) : '\u00a0'}
        </Text>
      </View>
    </Touchable>
  );
}

export function Legend() {
  const { t } = useTranslation('attendance');
  return (
    <Row wrap gap="xs">
      {statesWithLetter.map((key) => (
        <Row key={key} gap="xs" style={styles.entry}>
          <Text variant="label" tone={tones[key]}>
            {t(`letters.${key}`)}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(key === 'checked_out' ? 'month.present' : `states.${key}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
  entry: { marginEnd: space.sm },
});
