// On FlashList: Paper has no virtualized list.
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PartialNote } from '@/components/sync/PartialNote';
import { size, space } from '@/constants/theme';
import type { LoadedList } from '@/hooks/data/useRecords';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { Column, Row } from './Layout';
import { useRowsCard } from './ListRow';
import { PageTitle, pageWidth, usePageScroll, type TitleProps } from './Screen';
import { Empty, NotLoaded, RefetchFailure, Skeleton, type EmptyProps } from './States';
import { keepScrollOffset, Table, type TableProps } from './Table';
import { VirtualList } from './VirtualList';

interface Props<Item> extends TitleProps {
  list: LoadedList<Item>;
  /** Rows are recycled, so keep no state in one. Memoize it, and one change redraws one row. */
  renderItem: (item: Item) => ReactElement;
  /** Joins the rows, which are `ListRow`s, into one card. Otherwise each is a card of its own. */
  dense?: boolean;
  /** Replaces the rows from 1024 wide. `aside` shows the open record beside the table. */
  table?: Pick<TableProps<Item>, 'columns' | 'onOpen' | 'openId'> & { aside?: ReactNode };
  empty: EmptyProps;
  /** Search, filters and figures, between the title and the rows. */
  children?: ReactNode;
  listProps?: Partial<FlashListProps<Item>>;
}

const rowStyle = [pageWidth, { paddingTop: space.md }];
const keyOf = ({ id }: { id: string }) => id;

/** One row's slice of the card that a dense list appears to be. Its top border is the hairline. */
function CardSlice(props: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const { isFirst, isLast, children } = props;
  return (
    <View style={isFirst ? rowStyle : pageWidth}>
      <View style={[useRowsCard(), !isFirst && styles.notFirst, !isLast && styles.notLast]}>
        {children}
      </View>
    </View>
  );
}

function Head<Item>({ list, children, ...title }: Props<Item>) {
  return (
    <>
      <PageTitle {...title} />
      {children}
      {list.data && <RefetchFailure {...list} />}
      {list.data && list.isPartial && <PartialNote />}
    </>
  );
}

function NoRows<Item>({ list, empty }: Props<Item>) {
  if (!list.data) return <NotLoaded {...list} />;
  return list.isPartial ? null : <Empty {...empty} />;
}

function RowsPage<Item extends { id: string }>(props: Props<Item>) {
  const { list, renderItem, dense, listProps } = props;
  const lastId = dense ? list.data?.at(-1)?.id : undefined;
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) =>
      dense ? (
        <CardSlice isFirst={index === 0} isLast={item.id === lastId}>
          {renderItem(item)}
        </CardSlice>
      ) : (
        <View style={rowStyle}>{renderItem(item)}</View>
      ),
    [renderItem, dense, lastId],
  );
  return (
    <VirtualList
      {...usePageScroll()}
      data={list.data}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={keepScrollOffset}
      ListHeaderComponent={
        <Column style={pageWidth}>
          <Head {...props} />
        </Column>
      }
      ListEmptyComponent={
        <View style={rowStyle}>
          <NoRows {...props} />
        </View>
      }
      ListFooterComponent={
        list.hasMore && !list.error ? (
          <View style={rowStyle}>
            <Skeleton rows={1} />
          </View>
        ) : null
      }
      {...listProps}
    />
  );
}

function TablePage<Item extends { id: string }>(
  props: Props<Item> & Required<Pick<Props<Item>, 'table'>>,
) {
  const { title, list, table } = props;
  return (
    <Column grow style={styles.page}>
      <Head {...props} />
      {list.data?.length ? (
        <Row grow gap="lg" style={styles.beside}>
          <Table
            {...table}
            label={title}
            rows={list.data}
            hasMore={list.hasMore}
            loadMore={list.loadMore}
          />
          {table.aside ? (
            <ScrollView style={styles.aside} keyboardShouldPersistTaps="handled">
              <Column>{table.aside}</Column>
            </ScrollView>
          ) : null}
        </Row>
      ) : (
        <NoRows {...props} />
      )}
    </Column>
  );
}

/** A page that is one endless list, with its loading, empty and error states. */
export function RecordList<Item extends { id: string }>({ table, ...props }: Props<Item>) {
  return useIsWide() && table ? <TablePage {...props} table={table} /> : <RowsPage {...props} />;
}

const styles = StyleSheet.create({
  notFirst: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  notLast: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  page: { padding: space.lg },
  beside: { alignItems: 'stretch' },
  aside: { flexGrow: 0, width: size.aside },
});
