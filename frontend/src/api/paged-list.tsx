import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SkeletonList } from '@/shared/ui/skeleton';
import { SPACING } from '@/shared/ui/tokens';

import { QueryErrorState, RequestErrorBanner } from './query-error-state';
import type { PagedQuery } from './use-paged-query';

type PagedListProps<Item> = {
  query: PagedQuery<unknown>;
  /** The query's items, or a list derived from them. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement | null;
  renderSkeleton?: (rowCount: number) => ReactElement;
};

const PLACEHOLDER_ROW_COUNT = 4;
// In viewport heights. The default of 21 would keep too many images mounted.
const WINDOW_SIZE = 7;

function renderSkeletonList(rowCount: number): ReactElement {
  return <SkeletonList rowCount={rowCount} />;
}

/** A list with loading, empty and error states, pull to refresh and endless scrolling. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const {
    query,
    items = [],
    getKey,
    renderItem,
    emptyState,
    header,
    renderSkeleton = renderSkeletonList,
  } = props;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasRefreshFailed = query.isError && !query.isFetchNextPageError && items.length > 0;

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderHeader(): ReactElement | null {
    if (!header && !hasRefreshFailed) return null;
    return (
      <View style={styles.header}>
        {header}
        {hasRefreshFailed && <RequestErrorBanner error={query.error} onRetry={refreshList} />}
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (query.isLoading) return renderSkeleton(PLACEHOLDER_ROW_COUNT);
    return query.isError ? <QueryErrorState query={query} /> : emptyState;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return renderSkeleton(1);
    if (!query.isFetchNextPageError) return null;
    return <RequestErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      refreshing={isRefreshing}
      onRefresh={query.isEnabled ? refreshList : undefined}
      onEndReached={loadNextPage}
      windowSize={WINDOW_SIZE}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  content: { gap: SPACING.sm, paddingBottom: SPACING.xl, paddingTop: SPACING.xxs },
});
