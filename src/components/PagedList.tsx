import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListReading } from '../api/reads';
import { space, useGutter } from '../theme';
import { Column } from './Layout';
import {
  EmptyState,
  Missing,
  OfflineBanner,
  useShown,
  type EmptyStateProps,
} from './States';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<T> {
  list: ListReading<T>;
  renderRow(item: T): ReactElement;
  /** Shown when the server says that there is nothing. */
  empty: EmptyStateProps;
  /** Filters and the like, which scroll away with the rows. */
  children?: ReactNode;
}

export function PagedList<T extends { id: string }>({
  list,
  renderRow,
  empty,
  children,
}: PagedListProps<T>) {
  const gutter = useGutter();
  const { data, cutOff } = useShown(list);
  return (
    <FlashList
      data={data}
      tabIndex={0}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={[gutter, styles.row]}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={
        children || cutOff ? (
          <Column gap="md" style={[gutter, styles.row]}>
            <OfflineBanner reading={list} />
            {children}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <View style={gutter}>
          {data ? <EmptyState {...empty} /> : <Missing reading={list} />}
        </View>
      }
      ListFooterComponent={
        <View style={[gutter, styles.row]}>
          {data && list.hasMore && (
            <Missing
              reading={{ ...list, refetch: async () => list.loadMore() }}
            />
          )}
        </View>
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      refreshControl={usePullToRefresh(list)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.lg } });
