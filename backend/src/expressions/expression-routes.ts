import { cataloguePageSchema, catalogueQuerySchema } from '@keyloom/contracts/expressions';
import sharp from 'sharp';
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

const mediaQuerySchema = z.object({
  still: z.stringbool().default(false).describe('Returns the first frame as WebP, for reduced motion.'),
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
      schema: {
        summary: 'Download a GIF or sticker',
        tags: ['expressions'],
        params: mediaParametersSchema,
        querystring: mediaQuerySchema,
      },
    },
    async (request, reply) => {
      const { variant, id, extension } = request.params;
      const entry = (await catalogueService.getCatalogue()).findEntry(id);
      const format = entry && MEDIA_FORMATS[entry.item.type][variant];
      const content =
        entry && format?.extension === extension && (await mediaService.getMedia(entry, variant));
      if (!content) throw new HttpError(404, 'not_found', 'No GIF or sticker has this id and extension.');

      const { still: isStill } = request.query;
      const etag = `"${getMediaKey(entry, variant)}${isStill ? '/still' : ''}"`;
      reply.headers({ etag, 'cache-control': MEDIA_CACHE_CONTROL, 'x-content-type-options': 'nosniff' });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      if (isStill) return reply.type('image/webp').send(await sharp(content).webp().toBuffer());
      return reply.type(format.mimeType).send(content);
    },
  );
}
