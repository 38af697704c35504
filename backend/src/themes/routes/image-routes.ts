import { LRUCache } from 'lru-cache';

import type { App, RouteContext } from '../../http/route-context';
import { renderPreview } from '../images/render-preview';
import { createThemeNotFoundError, getVisibleTheme, themeParamsSchema } from '../theme-access';
import type { StoredTheme } from '../theme-repository';

const PREVIEW_CACHE_BYTES = 64 * 1024 * 1024;

/** A stored theme never changes. Shared caches keep only published ones, so a revoked link stops at once. */
function getCacheControl({ status }: StoredTheme): string {
  return status === 'published' ? 'public, max-age=31536000, immutable' : 'private, no-store';
}

export function registerImageRoutes(app: App, { guards, repositories: { themes } }: RouteContext): void {
  // Concurrent requests for one preview share a single rendering.
  const previews = new LRUCache<string, Buffer, StoredTheme>({
    maxSize: PREVIEW_CACHE_BYTES,
    sizeCalculation: (preview) => preview.length,
    fetchMethod: async (id, _stalePreview, { context: { name, appearance } }) =>
      renderPreview({ name, appearance, image: (await themes.findImage(id)) ?? null }),
  });

  app.get(
    '/p/:id.png',
    {
      onRequest: guards.identifyUser,
      schema: { summary: "Read a theme's preview", params: themeParamsSchema },
    },
    async ({ params, user }, reply) => {
      const theme = await getVisibleTheme(themes, params.id, user);
      const preview = await previews.forceFetch(theme.id, { context: theme });
      return reply.type('image/png').header('cache-control', getCacheControl(theme)).send(preview);
    },
  );

  app.get(
    '/themes/:id/image',
    {
      onRequest: guards.identifyUser,
      schema: { summary: "Read a theme's background image", params: themeParamsSchema },
    },
    async ({ params, user }, reply) => {
      const theme = await getVisibleTheme(themes, params.id, user);
      const image = await themes.findImage(theme.id);
      if (!image) throw createThemeNotFoundError(theme.id);
      return reply.type('image/jpeg').header('cache-control', getCacheControl(theme)).send(image);
    },
  );
}
