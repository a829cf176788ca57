// Our own table: Paper's cells are too wide for a month, and too slow for hundreds of them.
import type { TimesheetRow } from '@ttpm/domain/attendance/sheets';
import { monthOf, weekdayOf } from '@ttpm/domain/calendar';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as PlainText, useWindowDimensions, View } from 'react-native';
import { useRowsCard } from '@/components/ui/ListRow';
import { keepScrollOffset } from '@/components/ui/Table';
import { Text, useFont } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList } from '@/components/ui/VirtualList';
import { size, space, tint } from '@/constants/theme';
import { dayPage, monthPage } from '@/hooks/attendance/paths';
import { clockLength } from '@/hooks/attendance/useTimeWords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { Legend, useCellWords } from './DayCell';

/** The most that text grows by in a day's narrow column. */
const maxTextScale = 1.3;

interface ShownDate {
  date: string;
  /** As a screen reader says it. */
  name: string;
  isToday: boolean;
}

interface RowProps {
  row: TimesheetRow;
  month: string;
  dates: ShownDate[];
}

const PersonDays = memo(function PersonDays({ row, month, dates }: RowProps) {
  const { t } = useTranslation('attendance');
  const colors = useColors();
  const pages = usePages();
  const font = useFont('label');
  const wordsOf = useCellWords();
  const isWide = useIsWide();
  const { employeeId, name, totals } = row;
  // A narrow column would break a long name in the middle of a word.
  const [firstName, ...otherNames] = name.split(' ');
  const worked = clockLength(totals.minutes);
  const scheduled = clockLength(totals.scheduledMinutes);
  const hoursOfMonth =
    totals.scheduledMinutes > 0 ? t('timesheet.workedOf', { worked, scheduled }) : worked;
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        role="link"
        onPress={() => pages.open(monthPage(employeeId, month))}
        style={[styles.name, isWide && styles.wideName]}
      >
        <Text variant={isWide ? 'strong' : 'label'} numberOfLines={1}>
          {isWide ? name : firstName}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {isWide ? hoursOfMonth : otherNames.join(' ')}
        </Text>
      </Touchable>
      {dates.map(({ date, name: dateName }) => {
        const index = Number(date.slice(8)) - 1;
        const { hours, letters, tone, isTinted, description } = wordsOf({
          state: row.states[index] ?? 'upcoming',
          minutes: row.minutes[index] ?? 0,
          lateMinutes: row.lateMinutes[index] ?? 0,
          overtimeMinutes: row.overtimeMinutes[index] ?? 0,
        });
        const color = colors[tone ?? 'secondary'];
        return (
          <Touchable
            key={date}
            onPress={() => pages.open(dayPage(employeeId, date))}
            style={[
              styles.cell,
              { borderColor: colors.card },
              isTinted && { backgroundColor: tint(color) },
            ]}
          >
            <PlainText
              role="img"
              aria-label={`${name}, ${dateName}: ${description}`}
              maxFontSizeMultiplier={maxTextScale}
              style={[font, styles.figure, isWide && styles.small, { color }]}
            >
              {`${hours}\n${letters}`.trim()}
            </PlainText>
          </Touchable>
        );
      })}
    </View>
  );
});

const keyOf = ({ employeeId }: TimesheetRow) => employeeId;

interface Props {
  rows: TimesheetRow[];
  /** The whole month on a wide screen, and a week of it on a phone. */
  dates: string[];
  today: string;
}

/** It fills its parent, which must not scroll: the rows scroll below the dates. */
export function TimesheetDays({ rows, dates, today }: Props) {
  const format = useFormat();
  const colors = useColors();
  const isWide = useIsWide();
  // In large text, a legend that stayed in view would leave no room for the rows.
  const legendScrolls = useWindowDimensions().fontScale > maxTextScale;
  const shown = useMemo(
    () => dates.map((date) => ({ date, name: format.date(date), isToday: date === today })),
    [dates, today, format],
  );
  const month = monthOf(dates[0] ?? today);
  const renderItem = useCallback(
    ({ item }: { item: TimesheetRow }) => <PersonDays row={item} month={month} dates={shown} />,
    [month, shown],
  );
  return (
    <>
      <View style={[useRowsCard(), styles.table]}>
        <View aria-hidden style={[styles.row, { borderColor: colors.border }]}>
          <View style={[styles.name, isWide && styles.wideName]} />
          {shown.map(({ date, isToday }) => (
            <View key={date} style={styles.heading}>
              <Text
                center
                maxFontSizeMultiplier={maxTextScale}
                variant="caption"
                tone={isToday ? 'gold' : 'secondary'}
              >
                {format.weekday(weekdayOf(date), 'narrow')}
              </Text>
              <Text
                center
                maxFontSizeMultiplier={maxTextScale}
                variant="label"
                tone={isToday ? 'gold' : 'text'}
              >
                {Number(date.slice(8))}
              </Text>
            </View>
          ))}
        </View>
        <VirtualList
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderItem}
          drawDistance={size.row}
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={keepScrollOffset}
          ListFooterComponent={
            legendScrolls ? (
              <View style={styles.legend}>
                <Legend />
              </View>
            ) : null
          }
        />
      </View>
      {!legendScrolls && <Legend />}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  legend: { padding: space.sm },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  name: {
    width: 84,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    outlineOffset: -2,
  },
  wideName: { width: 168 },
  heading: { flex: 1, justifyContent: 'center' },
  cell: { flex: 1, justifyContent: 'center', borderStartWidth: 1, outlineOffset: -2 },
  figure: { textAlign: 'center', lineHeight: 16 },
  small: { fontSize: 11 },
});
