import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/error-messages.ts';
import { Button } from './button.tsx';
import { LoadingState } from './empty-state.tsx';
import { ErrorText } from './field.tsx';
import { Column } from './layout.tsx';
import { QueryContent } from './query-content.tsx';
import { SCREEN_PADDING } from './theme.ts';
import { useShowToast } from './toast.tsx';

interface PaginatedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (item: Item) => ReactElement;
  getItemKey: (item: Item) => string;
  emptyState: ReactElement;
  header?: ReactElement;
  itemGap?: number;
}

/** A virtualized list with pull to refresh. Put it in a `Screen` with `isScrollable={false}`. */
export function PaginatedList<Item>(props: PaginatedListProps<Item>): ReactElement {
  const { query, renderItem, getItemKey, emptyState, header, itemGap = 12 } = props;
  const showToast = useShowToast();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  // `query.isRefetching` would also display the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshItems = async (): Promise<void> => {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  };
  const footer = query.isFetchingNextPage ? (
    <LoadingState />
  ) : (
    <Column align="center">
      <ErrorText message={query.isFetchNextPageError ? getErrorMessage(query.error) : undefined} />
      <Button variant="text" label="Load more" onPress={loadNextPage} />
    </Column>
  );

  return (
    <QueryContent query={query}>
      {() => (
        <FlashList
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => (
            <View style={{ paddingBottom: itemGap }}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.hasNextPage ? footer : null}
          onEndReached={loadNextPage}
          onRefresh={() => void refreshItems()}
          refreshing={isRefreshing}
          // The default would keep a new first item above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  header: { paddingBottom: 12 },
});
