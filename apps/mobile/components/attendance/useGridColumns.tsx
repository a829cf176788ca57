import { urgencyOf } from '@ttpm/domain/attendance/counters';
import { countedMinutes } from '@ttpm/domain/attendance/measure';
import { isRunning } from '@ttpm/domain/attendance/record';
import { lengthsUntil } from '@ttpm/domain/attendance/times';
import type { GridRow } from '@ttpm/domain/attendance/sheets';
import { lateMinutesOf } from '@ttpm/domain/attendance/totals';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { dayKey } from '@/hooks/attendance/paths';
import { useServerNow } from '@/hooks/attendance/useClock';
import { clockLength, useTimeWords } from '@/hooks/attendance/useTimeWords';
import { DayBar } from './DayBar';
import { RowButtons, StateBadge, type RowProps } from './PersonRow';

function workedBy({ record }: GridRow, now: string): number {
  if (!record) return 0;
  if (!isRunning(record, now)) return countedMinutes(record);
  return lengthsUntil(record, record.paidBreakMinutes, now).worked;
}

const lengthOrNone = (minutes: number) => (minutes > 0 ? clockLength(minutes) : '');

export function useGridColumns(
  date: string,
  sheetOpenerFor: (row: GridRow) => RowProps['onOpenSheet'],
): TableColumn<GridRow>[] {
  const { t } = useTranslation('attendance');
  const { time } = useTimeWords();
  const now = useServerNow();
  const timeColumn = (key: 'checkIn' | 'checkOut'): TableColumn<GridRow> => ({
    key,
    title: t(key === 'checkIn' ? 'clock.in' : 'clock.out'),
    cell: ({ record }) => time(date, record?.[key]),
    sortValue: ({ record }) => record?.[key] ?? '',
    share: 1,
  });
  const lengthColumn = (
    key: string,
    title: string,
    minutesOf: (row: GridRow) => number,
  ): TableColumn<GridRow> => ({
    key,
    title,
    numeric: true,
    cell: (row) => lengthOrNone(minutesOf(row)),
    sortValue: minutesOf,
  });
  return [
    {
      key: 'name',
      title: t('columns.name'),
      share: 2.6,
      sortValue: ({ name }) => name,
      cell: ({ employeeId, name, date: own }) => (
        <>
          <Avatar employeeId={employeeId} name={name} size={30} />
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <SyncMark recordId={dayKey(employeeId, own)} />
          </Column>
        </>
      ),
    },
    {
      key: 'state',
      title: t('columns.state'),
      share: 1.8,
      sortValue: urgencyOf,
      cell: (row) => <StateBadge row={row} />,
    },
    {
      key: 'shift',
      title: t('day.shift'),
      share: 2,
      sortValue: ({ shift }) => shift?.name ?? '',
      cell: ({ shift, timeOff }) => <Text numberOfLines={1}>{timeOff ? '' : shift?.name}</Text>,
    },
    timeColumn('checkIn'),
    timeColumn('checkOut'),
    lengthColumn('late', t('totals.lateMinutes'), lateMinutesOf),
    lengthColumn('worked', t('clock.worked'), (row) => workedBy(row, now)),
    {
      key: 'bar',
      title: t('columns.day'),
      share: 2,
      cell: (row) => (
        <Column grow>
          <DayBar thin day={row} />
        </Column>
      ),
    },
    {
      key: 'buttons',
      title: t('columns.change'),
      share: 1.3,
      numeric: true,
      cell: (row) => <RowButtons row={row} onOpenSheet={sheetOpenerFor(row)} />,
    },
  ];
}
