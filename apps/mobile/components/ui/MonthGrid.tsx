// Our own: Paper has no calendar.
import { datesFrom, firstDayOf, lastDayOf, weekdayOf } from '@ttpm/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { Text } from './Text';

/** A month in weeks from Sunday, the first working day. The caller draws each day. */
export function MonthGrid({
  month,
  renderDay,
}: {
  month: string;
  renderDay: (date: string) => ReactNode;
}) {
  const format = useFormat();
  const width = useIsRtl() ? 'narrow' : 'short';
  const first = firstDayOf(month);
  return (
    <View style={styles.grid}>
      {[0, 1, 2, 3, 4, 5, 6].map((weekday) => (
        <Text
          key={weekday}
          aria-hidden
          center
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          style={styles.cell}
        >
          {format.weekday(weekday, width)}
        </Text>
      ))}
      <View style={{ width: `${weekdayOf(first) * cellPercent}%` }} />
      {datesFrom(first, lastDayOf(month)).map((date) => (
        <View key={date} style={styles.cell}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
}

/** Just under a seventh, so that rounding never wraps a week early. */
const cellPercent = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${cellPercent}%`, padding: 1 },
});
