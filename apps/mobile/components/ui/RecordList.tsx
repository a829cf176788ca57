import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import type { LoadedList } from '@/hooks/data/useRecords';
import { Column } from './Layout';
import { PageTitle, pageWidth, usePageScroll, type TitleProps } from './Screen';
import { Empty, NotLoaded, RefetchFailure, Skeleton, type EmptyProps } from './States';

interface Props<Item> extends TitleProps {
  list: LoadedList<Item>;
  /** Rows are recycled, so keep no state in one. Memoize it, and one change redraws one row. */
  renderItem: (item: Item) => ReactElement;
  empty: EmptyProps;
  /** Search, filters and figures, between the title and the rows. */
  children?: ReactNode;
  listProps?: Partial<FlashListProps<Item>>;
}

const rowStyle = [pageWidth, { paddingTop: space.md }];
const keyOf = ({ id }: { id: string }) => id;
/** Left on, it would hide a row that arrives at the top. */
const keepScrollOffset = { disabled: true };

/** A page that is one endless list, with its loading, empty and error states. */
export function RecordList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  children,
  listProps,
  ...title
}: Props<Item>) {
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={rowStyle}>{renderItem(item)}</View>,
    [renderItem],
  );
  return (
    <FlashList
      {...usePageScroll()}
      data={list.data}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={keepScrollOffset}
      ListHeaderComponent={
        <Column style={pageWidth}>
          <PageTitle {...title} />
          {children}
          {list.data && <RefetchFailure {...list} />}
        </Column>
      }
      ListEmptyComponent={
        <View style={rowStyle}>{list.data ? <Empty {...empty} /> : <NotLoaded {...list} />}</View>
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
