import {
  marketPageSchema,
  marketQuerySchema,
  marketThemeSchema,
  ratingRequestSchema,
  reportRequestSchema,
  themeDetailSchema,
  themeFileSchema,
} from '@keyloom/contracts/market';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getUser } from '../../account/guards';
import { HOUR_MS } from '../../durations';
import { computeSha256 } from '../../hashing';
import { HttpError } from '../../http/http-error';
import { createPage, decodeCursor } from '../../http/pagination';
import type { App, RouteContext } from '../../http/route-context';
import type { RateLimit } from '../../rate-limits/rate-limiter';
import { getSearchTerms } from '../search-terms';
import { getVisibleTheme, themeParamsSchema } from '../theme-access';
import { getImageUrl, toMarketTheme, toThemeFile } from '../theme-responses';

const RATING_LIMIT: RateLimit = { name: 'theme-rating', maxRequests: 300, windowMs: HOUR_MS };
const REPORT_LIMIT: RateLimit = { name: 'theme-report', maxRequests: 20, windowMs: HOUR_MS };

const cursorSchema = z.object({ topRank: z.int32(), listingOrder: z.int32() });

/** Identifies a client by its address. The theme id keeps one client's rows from sharing a value. */
function getClientHash(request: FastifyRequest, themeId: string): string {
  return computeSha256(`${themeId} ${request.ip}`);
}

export function registerMarketRoutes(app: App, context: RouteContext): void {
  const { guards, rateLimiter } = context;
  const { themes, themeFeedback } = context.repositories;

  app.get(
    '/themes',
    {
      schema: {
        summary: 'List published themes',
        querystring: marketQuerySchema,
        response: { 200: marketPageSchema },
      },
    },
    async ({ query }) => {
      const terms = getSearchTerms(query);
      const after = decodeCursor(query.cursor, cursorSchema);
      const rows = terms
        ? await themes.listPublishedThemes({ sort: query.sort, terms, after, limit: query.limit + 1 })
        : [];
      const page = createPage(rows, query.limit, ({ topRank, listingOrder }) => ({ topRank, listingOrder }));
      return { ...page, items: page.items.map(toMarketTheme) };
    },
  );

  app.get(
    '/themes/:id',
    {
      onRequest: guards.identifyUser,
      schema: { summary: 'Read a theme', params: themeParamsSchema, response: { 200: themeDetailSchema } },
    },
    async ({ params, user }) => {
      const theme = await getVisibleTheme(themes, params.id, user);
      const ownStars = user && (await themeFeedback.findRating(theme.id, user.id));
      const { status, appearance } = theme;
      return {
        ...toMarketTheme(theme),
        status,
        appearance,
        imageUrl: getImageUrl(theme),
        ownStars: ownStars ?? null,
      };
    },
  );

  app.get(
    '/themes/:id/download',
    {
      onRequest: guards.identifyUser,
      schema: { summary: 'Download a theme', params: themeParamsSchema, response: { 200: themeFileSchema } },
    },
    async (request) => {
      const theme = await getVisibleTheme(themes, request.params.id, request.user);
      if (theme.status === 'published')
        await themeFeedback.recordDownload(theme.id, getClientHash(request, theme.id));
      return toThemeFile(theme);
    },
  );

  app.put(
    '/themes/:id/rating',
    {
      onRequest: guards.requireUser,
      schema: {
        summary: "Replace the user's rating",
        params: themeParamsSchema,
        body: ratingRequestSchema,
        response: { 200: marketThemeSchema },
      },
    },
    async (request) => {
      const user = getUser(request);
      await rateLimiter.limitSubject(RATING_LIMIT, user.id);
      const { id, status } = await getVisibleTheme(themes, request.params.id, user);
      if (status !== 'published') {
        throw new HttpError(409, 'not_published', `Only a published theme can be rated; ${id} is ${status}.`);
      }
      await themeFeedback.setRating(id, user.id, request.body.stars);
      return toMarketTheme(await getVisibleTheme(themes, id, user));
    },
  );

  app.post(
    '/themes/:id/report',
    {
      schema: {
        summary: 'Report a theme',
        params: themeParamsSchema,
        body: z.preprocess((body) => body ?? {}, reportRequestSchema),
      },
    },
    async (request, reply) => {
      await rateLimiter.limitClient(REPORT_LIMIT, request);
      const { id } = await getVisibleTheme(themes, request.params.id, null);
      await themeFeedback.saveReport({
        ...request.body,
        themeId: id,
        clientHash: getClientHash(request, id),
        createdAt: context.getCurrentTime(),
      });
      return reply.code(204).send();
    },
  );
}
