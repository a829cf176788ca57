import type { TimesheetRow } from '@ttpm/domain/attendance/schemas';
import { datesFrom, firstDayOf, lastDayOf, weekdayOf } from '@ttpm/domain/calendar';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { dayPage } from '@/hooks/attendance/paths';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { DayCell } from './DayCell';
import { totalColumns } from './totalColumns';
import { withText } from '@/components/ui/textScale';

interface DaysProps {
  row: TimesheetRow;
  month: string;
  today: string;
}

const dayWidth = size.target + 2;

const datesOf = (month: string) => datesFrom(firstDayOf(month), lastDayOf(month));

const Days = memo(function Days({ row, month, today }: DaysProps) {
  const format = useFormat();
  const pages = usePages();
  return datesOf(month).map((date, index) => (
    <View key={date} style={styles.day}>
      <DayCell
        date={date}
        state={row.states[index] ?? 'upcoming'}
        minutes={row.minutes[index] ?? 0}
        lateMinutes={row.lateMinutes[index] ?? 0}
        isToday={date === today}
        name={`${row.name}, ${format.date(date)}`}
        onPress={() => pages.open(dayPage(row.employeeId, date))}
      />
    </View>
  ));
});

function TotalCells({ name: person, totals }: TimesheetRow) {
  const { t } = useTranslation('attendance');
  const { duration } = useTimeWords();
  return totalColumns.map(({ name, isTime, warns }) => {
    const value = isTime ? duration(totals[name]) : totals[name];
    return (
      <View
        key={name}
        accessible
        role="group"
        aria-label={`${person}, ${t(`totals.${name}`)}: ${value}`}
        style={isTime ? styles.time : styles.count}
      >
        <Text center variant="strong" tone={totals[name] > 0 ? warns : 'secondary'}>
          {value}
        </Text>
      </View>
    );
  });
}

/** Scrolls sideways to three days before today, which is off screen late in the month. */
function useScrollToToday({ shows, month, today }: Omit<Props, 'rows'>) {
  const scroller = useRef<ScrollView>(null);
  const isRtl = useIsRtl();
  useEffect(() => {
    // In Arabic, browsers use negative offsets. iOS and Android differ, so phones skip this.
    if (shows !== 'days' || (isRtl && Platform.OS !== 'web')) return;
    const offset = Math.max(0, datesOf(month).indexOf(today) - 3) * dayWidth;
    scroller.current?.scrollTo({ x: isRtl ? -offset : offset, animated: false });
  }, [shows, month, today, isRtl]);
  return scroller;
}

interface Props extends Omit<DaysProps, 'row'> {
  rows: TimesheetRow[];
  shows: 'days' | 'totals';
}

/**
 * Names are a fixed column beside a sideways scroller. Fixed row heights keep the two aligned.
 * Our own, because Paper's DataTable has no fixed column and disables the buttons inside its cells.
 */
export function TimesheetTable({ rows, shows, month, today }: Props) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const pages = usePages();
  const scroller = useScrollToToday({ shows, month, today });
  const { width } = useWindowDimensions();
  const line = {
    height: withText(50),
    borderBottomWidth: 1,
    borderColor: useColors().border,
  };
  const heading = { ...line, height: line.height * 0.8 };
  const headings =
    shows === 'days'
      ? datesOf(month).map((date) => ({
          label: format.weekday(weekdayOf(date), 'narrow'),
          style: styles.day,
        }))
      : totalColumns.map(({ name, isTime }) => ({
          label: t(`totals.${name}`),
          style: isTime ? styles.time : styles.count,
        }));

  return (
    <Row gap="none" style={styles.table}>
      <View style={{ width: width < size.wideFrom ? 112 : 200 }}>
        <View style={heading} />
        {rows.map(({ employeeId, name }) => (
          <Touchable
            key={employeeId}
            role="link"
            onPress={() => pages.open(`team-attendance/${employeeId}`)}
            style={[line, styles.name]}
          >
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      <ScrollView ref={scroller} horizontal key={shows} tabIndex={0}>
        <View>
          <Row aria-hidden gap="none" style={heading}>
            {headings.map(({ label, style }, index) => (
              <Text key={index} center variant="caption" tone="secondary" style={style}>
                {label}
              </Text>
            ))}
          </Row>
          {rows.map((row) => (
            <Row key={row.employeeId} gap="none" style={line}>
              {shows === 'days' ? (
                <Days row={row} month={month} today={today} />
              ) : (
                <TotalCells {...row} />
              )}
            </Row>
          ))}
        </View>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  table: { alignItems: 'flex-start' },
  name: { justifyContent: 'center', paddingEnd: space.sm },
  day: { width: dayWidth, paddingHorizontal: 1 },
  count: { width: withText(76) },
  time: { width: withText(104) },
});
