import { IDEMPOTENCY_KEY_HEADER, idempotencyHeadersSchema } from '@keyloom/contracts/api';
import {
  createWebLink,
  findLinkedThemeId,
  shareLinkSchema,
  THEME_LINK_PATH,
  themeUploadSchema,
} from '@keyloom/contracts/market';
import { z } from 'zod';

import { getBearerToken } from '../../account/guards';
import { HOUR_MS } from '../../durations';
import { computeSha256 } from '../../hashing';
import type { App, RouteContext } from '../../http/route-context';
import type { RateLimit } from '../../rate-limits/rate-limiter';
import { createSecret, deriveSecret } from '../secrets';
import { renderMissingThemePage, renderSharePage } from '../share-page';
import { getSharePageTexts } from '../share-page-texts';
import { storeUpload, UPLOAD_BODY_LIMIT_BYTES } from '../store-upload';
import { createThemeNotFoundError, isVisibleTo, themeParamsSchema } from '../theme-access';
import { toMarketTheme } from '../theme-responses';

export const SHARE_LIMIT: RateLimit = { name: 'theme-share', maxRequests: 20, windowMs: HOUR_MS };

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

export function registerShareRoutes(app: App, context: RouteContext): void {
  const { rateLimiter, settings } = context;
  const { themes } = context.repositories;

  app.post(
    '/shares',
    {
      onRequest: (request) => rateLimiter.limitClient(SHARE_LIMIT, request),
      bodyLimit: UPLOAD_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Create an unlisted link',
        headers: idempotencyHeadersSchema,
        body: themeUploadSchema,
        response: { 201: shareLinkSchema },
      },
    },
    async (request, reply) => {
      // Only the token's hash is stored, so a repeated request can get the same token only by deriving it.
      const key = request.headers[IDEMPOTENCY_KEY_HEADER] ?? createSecret();
      const revokeToken = deriveSecret(key, JSON.stringify(request.body));
      const remoteId = await storeUpload(context, request.body, {
        id: deriveSecret(revokeToken, 'id'),
        status: 'unlisted',
        creatorId: null,
        submissionKey: null,
        revokeTokenHash: computeSha256(revokeToken),
      });
      return reply
        .code(201)
        .send({ remoteId, url: createWebLink(settings.publicUrl, remoteId), revokeToken });
    },
  );

  app.delete(
    '/shares/:id',
    { schema: { summary: 'Revoke a link; the bearer token is its revokeToken', params: themeParamsSchema } },
    async (request, reply) => {
      const tokenHash = computeSha256(getBearerToken(request));
      const theme = await themes.findTheme(request.params.id);
      if (theme?.revokeTokenHash !== tokenHash) throw createThemeNotFoundError(request.params.id);
      await themes.deleteTheme(theme.id);
      return reply.code(204).send();
    },
  );

  // The wildcard takes whatever a messenger appended to the id, such as a full stop or a slash.
  app.get(
    `${THEME_LINK_PATH}*`,
    { schema: { summary: "Show a theme's page", params: z.object({ '*': z.string() }) } },
    async ({ params, headers }, reply) => {
      const id = findLinkedThemeId(THEME_LINK_PATH + params['*']);
      reply.headers(PAGE_HEADERS);
      if (id !== null && id !== params['*']) return reply.redirect(createWebLink(settings.publicUrl, id));

      const theme = id === null ? undefined : await themes.findTheme(id);
      const texts = getSharePageTexts(headers['accept-language']);
      if (!theme || !isVisibleTo(theme, null)) return reply.code(404).send(renderMissingThemePage(texts));
      return renderSharePage(toMarketTheme(theme), settings.publicUrl, texts);
    },
  );
}
