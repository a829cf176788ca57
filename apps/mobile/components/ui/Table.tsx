// On Paper's DataTable. The cells are our own: Paper's mark the buttons inside them as disabled.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataTable } from 'react-native-paper';
import { size, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { Icon } from './Icon';
import { useRowsCard } from './ListRow';
import { Text } from './Text';
import { pressProps, Touchable } from './Touchable';
import { useSortedRows, type Sort, type SortValue } from './useSortedRows';
import { VirtualList } from './VirtualList';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** Text, a number or any element. Rows are recycled, so keep no state in one. */
  cell: (item: Item) => ReactNode;
  /** Makes the column sortable. Give amounts as numbers, and dates as ISO text. */
  sortValue?: (item: Item) => SortValue;
  /** Shown in a row that stays at the bottom. */
  total?: ReactNode;
  /** Aligns the column to its end, for figures. */
  numeric?: boolean;
  /** Its share of the width, 1 by default. */
  share?: number;
}

export interface TableProps<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  onOpen?: (item: Item) => void;
  /** Highlights the row whose record is open. */
  openId?: string;
  /** For rows that come a page at a time. Sorting loads every page. */
  hasMore?: boolean;
  loadMore?: () => void;
}

type Sizing = Pick<TableColumn<unknown>, 'numeric' | 'share'>;

const cellStyle = ({ numeric, share = 1 }: Sizing) => [
  styles.cell,
  { flex: share },
  numeric && styles.numeric,
];

function Cell({
  column,
  isTotal,
  children,
}: {
  column: Sizing;
  isTotal?: boolean;
  children: ReactNode;
}) {
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View role="cell" style={cellStyle(column)}>
      {isText ? (
        <Text variant={isTotal ? 'strong' : 'body'} numberOfLines={2}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

interface HeadingProps {
  column: Sizing & { title: string };
  direction?: Sort['direction'];
  onSort?: () => void;
}

function Heading({ column, direction, onSort }: HeadingProps) {
  const title = (
    <Text variant="label" tone={direction ? 'text' : 'secondary'} numberOfLines={2}>
      {column.title}
    </Text>
  );
  return (
    <View role="columnheader" {...{ 'aria-sort': direction }} style={cellStyle(column)}>
      {onSort ? (
        <Touchable onPress={onSort} style={[styles.sorter, column.numeric && styles.numeric]}>
          {title}
          {direction && (
            <Icon
              name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
              size={14}
              tone="text"
            />
          )}
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

const keyOf = ({ id }: { id: string }) => id;
/** FlashList would otherwise hide a row that arrives at the top. */
export const keepScrollOffset = { disabled: true };

/**
 * For screens from 1024 wide. It fills its parent, which must not scroll: the rows scroll between
 * the head and the totals. `RecordList` does all that when it is given a `table`.
 */
export function Table<Item extends { id: string }>(props: TableProps<Item>) {
  const { label, columns, rows, onOpen, openId, hasMore, loadMore } = props;
  const colors = useColors();
  const { sorted, sort, sortBy } = useSortedRows(rows, columns);
  const needsEveryPage = Boolean(sort && hasMore);
  useEffect(() => {
    if (needsEveryPage) loadMore?.();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Once per page, so a failing page is not asked for in a loop.
  }, [needsEveryPage, rows]);

  const line = [styles.row, { borderBottomColor: colors.border }];
  function renderRow({ item }: { item: Item }) {
    const cells = columns.map((column) => (
      <Cell key={column.key} column={column}>
        {column.cell(item)}
      </Cell>
    ));
    if (!onOpen) {
      return (
        <View role="row" style={[line, styles.across]}>
          {cells}
        </View>
      );
    }
    return (
      <DataTable.Row
        {...pressProps({ role: 'row', onPress: () => onOpen(item) })}
        style={[line, item.id === openId && { backgroundColor: tint(colors.link) }]}
      >
        {cells}
      </DataTable.Row>
    );
  }

  return (
    <DataTable role="table" aria-label={label} style={[useRowsCard(), styles.table]}>
      <DataTable.Header role="row" style={line}>
        {columns.map((column) => (
          <Heading
            key={column.key}
            column={column}
            direction={sort?.key === column.key ? sort.direction : undefined}
            onSort={column.sortValue && (() => sortBy(column.key))}
          />
        ))}
      </DataTable.Header>
      <VirtualList
        // A new order starts at the top, in new rows: recycled ones keep their old Tab order.
        key={`${sort?.key} ${sort?.direction}`}
        role="rowgroup"
        tabIndex={onOpen ? undefined : 0}
        data={sorted}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={keepScrollOffset}
      />
      {columns.some(({ total }) => total !== undefined) && (
        <View
          role="row"
          style={[styles.row, styles.across, styles.totals, { borderColor: colors.border }]}
        >
          {columns.map((column) => (
            <Cell key={column.key} column={column} isTotal>
              {column.total}
            </Cell>
          ))}
        </View>
      )}
    </DataTable>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: {
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    outlineOffset: -2,
  },
  across: { flexDirection: 'row' },
  totals: { borderTopWidth: 1, borderBottomWidth: 0 },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minWidth: 0,
    paddingHorizontal: space.sm,
  },
  numeric: { justifyContent: 'flex-end' },
  sorter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
  },
});
