import {
  cataloguePageSchema,
  MAXIMUM_EXPRESSION_QUERY_LENGTH,
  type CatalogueItemType,
} from '@keyloom/contracts/expressions';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';

import { createApiClient } from '@/api/api-client';
import { isOfflineError } from '@/api/api-error';
import { useCommonServices } from '@/services/services-context';
import { useDebouncedValue } from '@/shared/hooks/use-debounced-value';

import { createCatalogueExpression, type CatalogueExpression } from '../expression';

export const SEARCH_DEBOUNCE_MS = 200;
/** Without a network a retry fails at once, so it shows as loading for this long. */
const MINIMUM_RETRY_DURATION_MS = 500;
const STALE_TIME_MS = 5 * 60_000;
/** Half of an emoji that the length limit has cut, which a URL cannot hold. */
const LEADING_SURROGATE_AT_END = /[\ud800-\udbff]$/;

export type CatalogueStatus = 'loading' | 'ready' | 'offline' | 'failed';

export type CatalogueSearch = {
  status: CatalogueStatus;
  /** Empty unless `status` is `ready`, and never the results of an earlier query. */
  expressions: readonly CatalogueExpression[];
  nextPageStatus: CatalogueStatus | 'complete';
  /** Loads the next page, also after a failure. */
  loadNextPage: () => void;
  retry: () => void;
};

type SearchOptions = {
  query: string;
  language: string;
  /** Without it, both GIFs and stickers are returned. */
  type?: CatalogueItemType;
  /** Nothing is sent while this is false. */
  isEnabled: boolean;
};

const NO_EXPRESSIONS: readonly CatalogueExpression[] = [];

export function useCatalogueSearch({ query, language, type, isEnabled }: SearchOptions): CatalogueSearch {
  const services = useCommonServices();
  const isOnline = useSyncExternalStore(
    useCallback((listener: () => void) => services.network.subscribe(listener), [services]),
    () => services.network.isOnline(),
  );
  const searchText = query
    .trim()
    .slice(0, MAXIMUM_EXPRESSION_QUERY_LENGTH)
    .replace(LEADING_SURROGATE_AT_END, '');
  const [retryCount, setRetryCount] = useState(0);
  const isRetrying = useDebouncedValue(retryCount, MINIMUM_RETRY_DURATION_MS) !== retryCount;
  const hasTypingPaused = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS) === searchText;

  // Each search text has its own key, so a late response cannot replace the results of a newer one.
  const result = useInfiniteQuery({
    queryKey: ['stickers-gifs', searchText, language, type],
    queryFn: ({ pageParam, signal }) =>
      createApiClient(services).requestJson({
        path: '/stickers-gifs',
        query: { q: searchText, language: searchText ? language : undefined, type, cursor: pageParam },
        schema: cataloguePageSchema,
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled && isOnline && hasTypingPaused,
    networkMode: 'always',
    retry: false,
    staleTime: STALE_TIME_MS,
  });

  const { data, error, isFetching, fetchNextPage, refetch } = result;
  const expressions = useMemo(
    () => data?.pages.flatMap(({ gifs, stickers }) => [...gifs, ...stickers].map(createCatalogueExpression)),
    [data],
  );
  const loadNextPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  const retry = useCallback(() => {
    setRetryCount((count) => count + 1);
    void refetch();
  }, [refetch]);

  function getRequestStatus(idleStatus: CatalogueStatus): CatalogueStatus {
    if (isFetching) return 'loading';
    if (!error) return idleStatus;
    return isOfflineError(error) ? 'offline' : 'failed';
  }
  const onlineStatus = expressions ? 'ready' : getRequestStatus('loading');
  const offlineStatus = isRetrying ? 'loading' : 'offline';
  return {
    status: isOnline ? onlineStatus : offlineStatus,
    expressions: (isOnline && expressions) || NO_EXPRESSIONS,
    nextPageStatus: result.hasNextPage ? getRequestStatus('ready') : 'complete',
    loadNextPage,
    retry,
  };
}
