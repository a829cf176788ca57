import { isAtWork } from '@ttpm/domain/attendance/day';
import type { GridRow } from '@ttpm/domain/attendance/sheets';
import { runningBreak } from '@ttpm/domain/attendance/times';
import { lateMinutesOf } from '@ttpm/domain/attendance/totals';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tones } from '@/constants/attendance';
import { size, space } from '@/constants/theme';
import { dayKey, dayPage } from '@/hooks/attendance/paths';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { DayBar } from './DayBar';

export interface RowProps {
  row: GridRow;
  /** The date that the grid shows. A night that is still on has the date before. */
  gridDate: string;
  /** Left out where the user may not correct this day. */
  onOpenSheet?: (sheet: 'correct' | 'checkOut', row: GridRow) => void;
}

export function StateBadge({ row }: Pick<RowProps, 'row'>) {
  const { t } = useTranslation('attendance');
  const { state, record, isAskedIn } = row;
  const pause = state === 'on_break' && record ? runningBreak(record) : undefined;
  if (isAskedIn) return <Badge tone="warning" label={t('grid.askedIn')} />;
  if (pause?.kind === 'lunch') return <Badge tone={tones.lunch} label={t('clock.on.lunch')} />;
  return <Badge tone={tones[state]} label={t(`states.${state}`)} />;
}

function LateText({ row }: Pick<RowProps, 'row'>) {
  const { t } = useTranslation('attendance');
  const { duration } = useTimeWords();
  const late = lateMinutesOf(row);
  if (late === 0) return null;
  return (
    <Text variant="label" tone="warning" numberOfLines={1} style={styles.whole}>
      {t('marks.late', { late: duration(late) })}
    </Text>
  );
}

export function RowButtons({ row, onOpenSheet }: Omit<RowProps, 'gridDate'>) {
  const { t } = useTranslation('attendance');
  if (!onOpenSheet) return null;
  const { name } = row;
  return (
    <Row gap="none">
      {isAtWork(row) && (
        <IconButton
          icon="log-out"
          label={t('checkOutFor.open', { name })}
          onPress={() => onOpenSheet('checkOut', row)}
        />
      )}
      <IconButton
        icon="edit-2"
        label={t('correct.title', { name })}
        onPress={() => onOpenSheet('correct', row)}
      />
    </Row>
  );
}

function useTimesLine({ row, gridDate }: RowProps): string {
  const { t } = useTranslation('attendance');
  const words = useTimeWords();
  const { record, shift, timeOff, dueAt, jobTitle } = row;
  if (record?.checkOut && dueAt) return t('dueBack', { time: words.time(gridDate, dueAt) });
  if (record?.checkIn) return words.inAndOut(gridDate, record);
  return shift && !timeOff ? words.shiftHours(shift) : jobTitle;
}

export const PersonRow = memo(function PersonRow(props: RowProps) {
  const pages = usePages();
  const { row } = props;
  const { employeeId, name, date } = row;
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="link"
        onPress={() => pages.open(dayPage(employeeId, date))}
        style={styles.main}
      >
        <Avatar employeeId={employeeId} name={name} size={36} />
        <Column grow gap="none">
          <Row>
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <LateText row={row} />
          </Row>
          <Row style={styles.line}>
            <StateBadge row={row} />
            <Text grow variant="caption" tone="secondary" numberOfLines={1}>
              {useTimesLine(props)}
            </Text>
          </Row>
          <DayBar thin day={row} />
          <SyncMark recordId={dayKey(employeeId, date)} />
        </Column>
      </Touchable>
      <RowButtons {...props} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingEnd: space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xs,
    outlineOffset: -2,
  },
  line: { marginBottom: 3 },
  whole: { flexShrink: 0 },
});
