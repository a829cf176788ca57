import type { TimesheetRow } from '@ttpm/domain/attendance/sheets';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { useRowsCard } from '@/components/ui/ListRow';
import { keepScrollOffset, Table, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList } from '@/components/ui/VirtualList';
import { space } from '@/constants/theme';
import { monthPage } from '@/hooks/attendance/paths';
import { clockLength } from '@/hooks/attendance/useTimeWords';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { totalColumns } from './totalColumns';

type Person = TimesheetRow & { id: string };
type Total = (typeof totalColumns)[number];

const shown = ({ isTime }: Total, value: number) => (isTime ? clockLength(value) : String(value));

function Figure({ total, row }: { total: Total; row: TimesheetRow }) {
  const value = row.totals[total.name];
  return <Text tone={value > 0 ? total.warns : 'secondary'}>{shown(total, value)}</Text>;
}

/** A phone has room for the hours. The person's own month has the rest. */
const onPhone = totalColumns.filter(({ name }) =>
  ['scheduledMinutes', 'minutes', 'breakMinutes', 'overtimeMinutes', 'shortMinutes'].includes(name),
);

function PersonTotals({ row, onOpen }: { row: Person; onOpen: (row: Person) => void }) {
  const { t } = useTranslation('attendance');
  return (
    <Touchable
      role="link"

      onPress={() => onOpen(row)}
      style={styles.row}
    >
      <Text variant="strong" numberOfLines={1}>
        {row.name}
      </Text>
      <Row gap="xs">
        {onPhone.map((total) => (
          <Column
            grow
            accessible
            key={total.name}
            role="img"
            aria-label={`${t(`totals.${total.name}`)}: ${shown(total, row.totals[total.name])}`}
          >
            <Figure total={total} row={row} />
          </Column>
        ))}
      </Row>
    </Touchable>
  );
}

/** It fills its parent, which must not scroll. */
export function TimesheetTotals({ rows, month }: { rows: TimesheetRow[]; month: string }) {
  const { t } = useTranslation('attendance');
  const pages = usePages();
  const card = useRowsCard();
  const people = useMemo(() => rows.map((row) => ({ ...row, id: row.employeeId })), [rows]);
  const open = ({ id }: Person) => pages.open(monthPage(id, month));
  const columns = useMemo(
    (): TableColumn<Person>[] => [
      {
        key: 'name',
        title: t('columns.name'),
        share: 2,
        cell: ({ name }) => name,
        sortValue: ({ name }) => name,
        total: t('columns.people', { number: rows.length }),
      },
      ...totalColumns.map((total): TableColumn<Person> => ({
        key: total.name,
        title: t(`totals.${total.name}`),
        numeric: true,
        cell: (row) => <Figure total={total} row={row} />,
        sortValue: ({ totals }) => totals[total.name],
        total: shown(
          total,
          rows.reduce((sum, { totals }) => sum + totals[total.name], 0),
        ),
      })),
    ],
    [rows, t],
  );

  if (useIsWide())
    return <Table label={t('timesheet.totals')} columns={columns} rows={people} onOpen={open} />;
  return (
    <View style={[card, styles.table]}>
      <Row aria-hidden gap="xs" style={styles.row}>
        {onPhone.map(({ name }) => (
          <Text grow key={name} variant="caption" tone="secondary">
            {t(`totals.${name}`)}
          </Text>
        ))}
      </Row>
      <Hairline />
      <VirtualList
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonTotals row={item} onOpen={open} />}
        ItemSeparatorComponent={Hairline}
        maintainVisibleContentPosition={keepScrollOffset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, outlineOffset: -2 },
});
