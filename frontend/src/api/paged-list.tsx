import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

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
};

/** A list with loading, empty and error states, pull to refresh and endless scrolling. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, items = [], getKey, renderItem, emptyState, header } = props;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasRefreshFailed = query.isError && !query.isFetchNextPageError && items.length > 0;

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactElement {
    if (query.isLoading) return <SkeletonList rowCount={4} />;
    return query.isError ? <QueryErrorState query={query} /> : emptyState;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <SkeletonList rowCount={1} />;
    if (!query.isFetchNextPageError) return null;
    return <RequestErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        hasRefreshFailed ? <RequestErrorBanner error={query.error} onRetry={refreshList} /> : header
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      refreshing={isRefreshing}
      onRefresh={query.isEnabled ? refreshList : undefined}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: SPACING.xl, paddingTop: SPACING.xxs },
});
