import { minOvertimeToApprove } from '@ttpm/domain/attendance/measure';
import type { DayState } from '@ttpm/domain/attendance/schemas';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tones } from '@/constants/attendance';
import { radius, size, space, tint, type Tone } from '@/constants/theme';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useColors } from '@/hooks/ui/useColors';

const letterTones = {
  working: tones.working,
  late: tones.late,
  overtime: 'good',
  absent: tones.absent,
  excused: tones.excused,
  missing_check_out: tones.missing_check_out,
  on_leave: tones.on_leave,
  holiday: tones.holiday,
  day_off: tones.day_off,
} satisfies Record<string, Tone>;
type Letter = keyof typeof letterTones;

const letterOfState: Record<DayState, Letter | undefined> = {
  working: 'working',
  on_break: 'working',
  checked_out: undefined,
  missing_check_out: 'missing_check_out',
  not_in_yet: undefined,
  no_show: 'absent',
  absent: 'absent',
  excused: 'excused',
  on_leave: 'on_leave',
  holiday: 'holiday',
  day_off: 'day_off',
  upcoming: undefined,
  not_employed: undefined,
};

export interface CellFigures {
  state: DayState;
  minutes: number;
  lateMinutes: number;
  overtimeMinutes: number;
}

/** What a day's cell shows and says: hours to one decimal, and letters for the rest. */
export function useCellWords() {
  const { t } = useTranslation('attendance');
  const { duration } = useTimeWords();
  return useCallback(
    ({ state, minutes, lateMinutes, overtimeMinutes }: CellFigures) => {
      const ofState = letterOfState[state];
      const isLate = lateMinutes > 0;
      const hasOvertime = overtimeMinutes >= minOvertimeToApprove;
      const letters = [
        ofState,
        isLate && ('late' as const),
        hasOvertime && ('overtime' as const),
      ].filter((letter) => letter !== undefined && letter !== false);
      const hasHours = minutes > 0 || state === 'checked_out';
      const [first] = letters;
      const said = [
        t(`states.${state}`),
        minutes > 0 && duration(minutes),
        hasOvertime && t('legend.overtime'),
        isLate && t('legend.late'),
      ];
      return {
        hours: hasHours ? String(Math.round(minutes / 6) / 10) : '',
        letters: letters.map((letter) => t(`letters.${letter}`)).join('\u200c'),
        tone: first ? letterTones[first] : hasHours ? tones.checked_out : undefined,
        isTinted: first !== 'day_off' && Boolean(first ?? hasHours),
        description: said.filter(Boolean).join(', '),
      };
    },
    [t, duration],
  );
}

interface Props extends CellFigures {
  date: string;
  isToday: boolean;
  /** The date as a screen reader says it, before the state. */
  name: string;
  onPress: () => void;
}

/** One day of a person's calendar. */
export function DayCell({ date, isToday, name, onPress, ...figures }: Props) {
  const colors = useColors();
  const { hours, letters, tone, isTinted, description } = useCellWords()(figures);
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.cell,
        tone && isTinted && { backgroundColor: tint(colors[tone]) },
        isToday && { borderWidth: 1, borderColor: colors.gold },
      ]}
    >
      <View role="img" aria-label={`${name}: ${description}`}>
        <Text center variant="caption" tone={isTinted ? 'text' : 'secondary'}>
          {Number(date.slice(8))}
        </Text>
        <Text center variant="label" tone={tone}>
          {`${hours} ${letters}`.trim() || '\u00a0'}
        </Text>
      </View>
    </Touchable>
  );
}

export function Legend() {
  const { t } = useTranslation('attendance');
  const entry = (sign: string, tone: Tone, meaning: string) => (
    <Row key={sign} gap="xs" style={styles.entry}>
      <Text variant="label" tone={tone}>
        {sign}
      </Text>
      <Text variant="caption" tone="secondary">
        {meaning}
      </Text>
    </Row>
  );
  return (
    <Row wrap gap="none">
      {entry('7.5', tones.checked_out, t('totals.minutes'))}
      {(Object.keys(letterTones) as Letter[]).map((key) =>
        entry(
          t(`letters.${key}`),
          letterTones[key],
          t(key === 'late' || key === 'overtime' ? `legend.${key}` : `states.${key}`),
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
  entry: { marginEnd: space.md },
});
