import type { Page } from '@keyloom/contracts/api';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiRequest } from './api-client';
import { useApi } from './api-hooks';

type PagedQueryOptions<Item> = Pick<ApiRequest, 'path' | 'query'> & {
  schema: z.ZodType<Page<Item>>;
  isEnabled?: boolean;
  /** Receives each page's items before the query succeeds. */
  savePage?: (items: Item[]) => unknown;
};

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Reads a `{ items, nextCursor }` list. `data` holds the items of all loaded pages; the key is `[path, query]`. */
export function usePagedQuery<Item>({
  path,
  query,
  schema,
  isEnabled,
  savePage,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [path, query],
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.requestJson({ path, query: { ...query, cursor: pageParam }, schema, signal });
      await savePage?.(page.items);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: isEnabled,
  });
}
