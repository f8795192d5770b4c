import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorStatus } from '@/api/errors';
import { GUTTER } from '@/theme/measures';

import { QueryFallback } from './QueryFallback';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

type Props<Item> = Pick<FlashListProps<Item>, 'getItemType'> & {
  query: UseInfiniteQueryResult<unknown> | UseQueryResult<unknown>;
  /** The rows: `query.data`, or rows derived from it. Undefined until the query has data. */
  items: Item[] | undefined;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Extra space below the last row, for a floating button. */
  bottomPadding?: number;
  /** Defaults to `query.refetch`. */
  onRefresh?(): Promise<unknown>;
};

function RowGap(): ReactNode {
  return <View className="h-3" />;
}

/** A virtualized list with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  getItemType,
  bottomPadding = 0,
  onRefresh,
}: Props<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const pagedQuery = 'fetchNextPage' in query ? query : null;
  const visibleItems = hasErrorStatus(query.error, 403, 404) ? undefined : items;

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage) void pagedQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={visibleItems}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={visibleItems ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        <>
          {pagedQuery?.isFetchingNextPage && <Spinner className="pt-4" />}
          {pagedQuery?.isFetchNextPageError && (
            <TextButton label="Couldn’t load more. Retry" onPress={loadNextPage} />
          )}
        </>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingTop: 16,
        paddingBottom: GUTTER + bottomInset + bottomPadding,
      }}
    />
  );
}
