import { urgencyOf } from '@ttpm/domain/attendance/counters';
import { countedMinutes } from '@ttpm/domain/attendance/measure';
import type { GridRow } from '@ttpm/domain/attendance/sheets';
import { lateMinutesOf } from '@ttpm/domain/attendance/totals';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { dayKey } from '@/hooks/attendance/paths';
import { clockLength, useTimeWords } from '@/hooks/attendance/useTimeWords';
import { DayBar } from './DayBar';
import { RowButtons, StateBadge, type RowProps } from './PersonRow';

const workedBy = ({ record }: GridRow) => (record ? countedMinutes(record) : 0);
const lengthOrNone = (minutes: number) => (minutes > 0 ? clockLength(minutes) : '');

export function useGridColumns(
  date: string,
  rows: GridRow[] | undefined,
  sheetOpenerFor: (row: GridRow) => RowProps['onOpenSheet'],
) {
  const { t } = useTranslation('attendance');
  const { time } = useTimeWords();
  return useMemo((): TableColumn<GridRow>[] => {
    const timeColumn = (key: 'checkIn' | 'checkOut'): TableColumn<GridRow> => ({
      key,
      title: t(key === 'checkIn' ? 'clock.in' : 'clock.out'),
      cell: ({ record }) => time(date, record?.[key]),
      sortValue: ({ record }) => record?.[key] ?? '',
      share: 1.1,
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
      total: lengthOrNone(rows?.reduce((sum, row) => sum + minutesOf(row), 0) ?? 0),
    });
    return [
      {
        key: 'name',
        title: t('columns.name'),
        share: 2.6,
        sortValue: ({ name }) => name,
        total: t('columns.people', { number: rows?.length ?? 0 }),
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
        share: 1.8,
        sortValue: ({ shift }) => shift?.name ?? '',
        cell: ({ shift, timeOff }) => (timeOff ? '' : (shift?.name ?? '')),
      },
      timeColumn('checkIn'),
      timeColumn('checkOut'),
      lengthColumn('late', t('totals.lateMinutes'), lateMinutesOf),
      lengthColumn('worked', t('clock.worked'), workedBy),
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
  }, [t, time, date, rows, sheetOpenerFor]);
}
