import { shiftTimesOf } from '@ttpm/domain/attendance/day';
import { partsOf, type ShiftTimes } from '@ttpm/domain/attendance/plan';
import { isRunning } from '@ttpm/domain/attendance/record';
import type { AttendanceRecord, Day } from '@ttpm/domain/attendance/schemas';
import { stretchesOf } from '@ttpm/domain/attendance/times';
import { hourMs } from '@ttpm/domain/calendar';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/attendance';
import { radius, type Tone } from '@/constants/theme';
import { useServerNowInRow } from '@/hooks/attendance/useClock';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';

const usualDayMs = 8 * hourMs;

interface Piece {
  start: string;
  end: string;
  tone: Tone;
}

/** Work, then breaks over it. A stretch that was never checked out of is only a red mark. */
function piecesOf(record: AttendanceRecord, now: string): Piece[] {
  const openEnd = isRunning(record, now) ? now : undefined;
  const work = stretchesOf(record).map(({ start, end }): Piece => {
    if (end) return { start, end, tone: 'good' };
    return openEnd ? { start, end: openEnd, tone: 'gold' } : { start, end: start, tone: 'danger' };
  });
  const breaks = record.breaks
    .filter(({ kind }) => kind !== 'away')
    .map(({ kind, start, end }) => ({ start, end: end ?? openEnd ?? start, tone: tones[kind] }));
  return [...work, ...breaks];
}

interface Props {
  record: AttendanceRecord | null;
  shift: ShiftTimes;
  /** For a row: no times at its ends. */
  thin?: boolean;
}

/** A day drawn against its shift, which is the grey track. The words beside it say the same. */
export function TimesBar({ record, shift, thin }: Props) {
  const colors = useColors();
  const format = useFormat();
  const now = useServerNowInRow();
  const parts = partsOf(shift);
  const pieces = record ? piecesOf(record, now) : [];
  const edges = [...parts, ...pieces].flatMap(({ start, end }) => [
    Date.parse(start),
    Date.parse(end),
  ]);
  const [first, last] = [Math.min(...edges), Math.max(...edges)];
  // Without a shift, a day that has just begun would fill the bar.
  const isOpenEnded = parts.length === 0 && !record?.checkOut;
  const length = Math.max(last - first, isOpenEnded ? usualDayMs : 1);
  if (edges.length === 0) return null;

  const share = (ms: number) => `${(100 * Math.max(0, ms)) / length}%` as const;
  const place = ({ start, end }: Omit<Piece, 'tone'>) => ({
    start: share(Date.parse(start) - first),
    width: share(Date.parse(end) - Date.parse(start)),
  });
  const inset = thin ? 0 : 3;
  return (
    <Column aria-hidden gap="none">
      <View style={{ height: thin ? 4 : 14 }}>
        {isOpenEnded && (
          <View style={[styles.piece, styles.whole, { backgroundColor: colors.border }]} />
        )}
        {parts.map((part) => (
          <View
            key={part.start}
            style={[styles.piece, styles.track, place(part), { backgroundColor: colors.secondary }]}
          />
        ))}
        {pieces.map((piece, index) => (
          <View
            key={index}
            style={[
              styles.piece,
              place(piece),
              { top: inset, bottom: inset, backgroundColor: colors[piece.tone] },
            ]}
          />
        ))}
      </View>
      {!thin && (
        <Row spread>
          {(isOpenEnded ? [first] : [first, last]).map((edge, index) => (
            <Text key={index} variant="caption" tone="secondary">
              {format.time(edge)}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

export function DayBar({ day, thin }: { day: Day; thin?: boolean }) {
  const { timeZone } = useFormat();
  if (day.state === 'not_employed') return null;
  return <TimesBar record={day.record} shift={shiftTimesOf(day, timeZone)} thin={thin} />;
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, borderRadius: radius.round },
  track: { opacity: 0.3 },
  whole: { start: 0, end: 0 },
});
