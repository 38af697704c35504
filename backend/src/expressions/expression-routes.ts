import { cataloguePageSchema, catalogueQuerySchema } from '@keyloom/contracts/expressions';
import { z } from 'zod';

import { DAY_MS, SECOND_MS } from '../durations';
import { HttpError } from '../http/http-error';
import type { App, RouteContext } from '../http/route-context';
import { CatalogueService } from './catalogue-service';
import { MEDIA_FORMATS } from './catalogue/catalogue-entry';
import { getMediaKey, MediaService } from './media-service';
import { MEDIA_VARIANTS } from './rendering/design';
import { createWorkerRenderer } from './rendering/worker-renderer';

const MEDIA_CACHE_CONTROL = `public, max-age=${(7 * DAY_MS) / SECOND_MS}`;

const mediaParametersSchema = z.object({
  variant: z.enum(MEDIA_VARIANTS),
  id: z.string(),
  extension: z.string(),
});

export function registerExpressionRoutes(app: App, { repositories }: RouteContext): void {
  const renderer = createWorkerRenderer();
  const catalogueService = new CatalogueService(repositories.expressions);
  const mediaService = new MediaService(repositories.expressions, renderer);
  app.addHook('onClose', () => renderer.close());

  app.get(
    '/stickers-gifs',
    {
      schema: {
        summary: 'Search GIFs and stickers',
        tags: ['expressions'],
        querystring: catalogueQuerySchema,
        response: { 200: cataloguePageSchema },
      },
    },
    (request) => catalogueService.searchPage(request.query),
  );

  app.get(
    '/stickers-gifs/:variant/:id.:extension',
    {
      schema: { summary: 'Download a GIF or sticker', tags: ['expressions'], params: mediaParametersSchema },
    },
    async (request, reply) => {
      const { variant, id, extension } = request.params;
      const entry = (await catalogueService.getCatalogue()).findEntry(id);
      const format = entry && MEDIA_FORMATS[entry.item.type][variant];
      const content =
        entry && format?.extension === extension && (await mediaService.getMedia(entry, variant));
      if (!content) throw new HttpError(404, 'not_found', 'No GIF or sticker has this id and extension.');

      const etag = `"${getMediaKey(entry, variant)}"`;
      reply.headers({ etag, 'cache-control': MEDIA_CACHE_CONTROL, 'x-content-type-options': 'nosniff' });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      return reply.type(format.mimeType).send(content);
    },
  );
}
