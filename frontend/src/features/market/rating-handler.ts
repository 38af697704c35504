import type { Page } from '@keyloom/contracts/api';
import {
  marketThemeSchema,
  ratingRequestSchema,
  remoteIdSchema,
  type MarketTheme,
  type ThemeDetail,
} from '@keyloom/contracts/market';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { QueueHandler } from '@/api/queue-handler';

import { getThemePath, MARKET_PATH } from './market-paths';

const payloadSchema = ratingRequestSchema.extend({ remoteId: remoteIdSchema });

/** Updates the theme's card in place: a refetch could reorder the list under the user's scroll position. */
export function updateListedTheme(queryClient: QueryClient, theme: MarketTheme): void {
  const replaceTheme = (page: Page<MarketTheme>) => ({
    ...page,
    items: page.items.map((item) => (item.remoteId === theme.remoteId ? theme : item)),
  });
  queryClient.setQueriesData<InfiniteData<Page<MarketTheme>>>(
    { queryKey: [MARKET_PATH] },
    (list) => list && { ...list, pages: list.pages.map(replaceTheme) },
  );
}

export const RATING_HANDLER: QueueHandler<z.infer<typeof payloadSchema>> = {
  type: 'rateTheme',
  payloadSchema,
  getSubject: ({ remoteId }) => remoteId,

  async send({ remoteId, stars }, api, { queryClient }) {
    const path = getThemePath(remoteId);
    const theme = await api.requestJson({
      method: 'PUT',
      path: `${path}/rating`,
      body: { stars },
      schema: marketThemeSchema,
    });
    updateListedTheme(queryClient, theme);
    // A read that started before the rating would restore the old totals.
    await queryClient.cancelQueries({ queryKey: [path] });
    queryClient.setQueryData<ThemeDetail>(
      [path],
      (detail) => detail && { ...detail, ...theme, ownStars: stars },
    );
    void queryClient.invalidateQueries({ queryKey: [path] });
  },

  // A rating is refused when its theme has left the market, which the detail screen then shows.
  handleDrop: ({ remoteId }, _error, { queryClient }) =>
    queryClient.invalidateQueries({ queryKey: [getThemePath(remoteId)] }),
};
