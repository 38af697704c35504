import { createReadStream } from 'node:fs';

import { packListingPageSchema } from '@keyloom/contracts/languages';
import { getPackPath, readPackManifest } from '@keyloom/language-packs/catalog';
import { z } from 'zod';

import { computeSha256 } from '../hashing';
import { applyEntityTag } from '../http/entity-tags';
import { HttpError } from '../http/http-error';
import type { App } from '../http/route-context';

export function registerLanguageRoutes(app: App): void {
  const packPage = packListingPageSchema.parse({
    items: readPackManifest().map((pack) => ({ ...pack, name: pack.englishName })),
    nextCursor: null,
  });
  const packPageHash = computeSha256(JSON.stringify(packPage));

  app.get(
    '/languages',
    {
      schema: { summary: 'List the language packs', response: { 200: packListingPageSchema, 304: z.void() } },
    },
    async (_request, reply) => (applyEntityTag(reply, packPageHash) ? reply.code(304).send() : packPage),
  );

  app.get(
    '/languages/:code',
    { schema: { summary: 'Download a gzipped language pack', params: z.object({ code: z.string() }) } },
    async (request, reply) => {
      const pack = packPage.items.find(({ code }) => code === request.params.code);
      if (!pack) throw new HttpError(404, 'not_found', 'code must be a language that GET /languages lists.');
      if (applyEntityTag(reply, pack.sha256)) return reply.code(304).send();

      // Without Content-Encoding, the client receives the compressed bytes that `sha256` describes.
      return reply
        .headers({ 'content-type': 'application/gzip', 'content-length': pack.sizeBytes })
        .send(createReadStream(getPackPath(pack.code)));
    },
  );
}
