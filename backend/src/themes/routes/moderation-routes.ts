import {
  moderationListSchema,
  rejectionRequestSchema,
  submissionSchema,
  type ModerationItem,
  type ThemeReport,
} from '@keyloom/contracts/market';

import { HttpError } from '../../http/http-error';
import type { App, RouteContext } from '../../http/route-context';
import { getVisibleTheme, themeParamsSchema } from '../theme-access';
import type { StoredTheme } from '../theme-repository';
import { getImageUrl, toMarketTheme, toSubmission } from '../theme-responses';

/** Both lists are single-page work queues: handling an item makes room for the next. */
const QUEUE_LENGTH = 100;

function toModerationItem(theme: StoredTheme, reports: ThemeReport[]): ModerationItem {
  return { ...toMarketTheme(theme), status: theme.status, imageUrl: getImageUrl(theme), reports };
}

export function registerModerationRoutes(app: App, { guards, repositories }: RouteContext): void {
  const { themes, themeFeedback } = repositories;
  const onRequest = guards.requireModerator;

  app.get(
    '/moderation/themes',
    {
      onRequest,
      schema: { summary: 'List the oldest pending themes', response: { 200: moderationListSchema } },
    },
    async () => ({
      items: (await themes.listPendingThemes(QUEUE_LENGTH)).map((theme) => toModerationItem(theme, [])),
      nextCursor: null,
    }),
  );

  app.get(
    '/moderation/reports',
    {
      onRequest,
      schema: { summary: 'List the oldest reports by theme', response: { 200: moderationListSchema } },
    },
    async () => {
      const reports = await themeFeedback.listReports(QUEUE_LENGTH);
      const themeIds = reports.map(({ themeId }) => themeId);
      const items = (await themes.findThemes(themeIds))
        .sort((first, second) => themeIds.indexOf(first.id) - themeIds.indexOf(second.id))
        .map((theme) =>
          toModerationItem(
            theme,
            reports.filter(({ themeId }) => themeId === theme.id),
          ),
        );
      return { items, nextCursor: null };
    },
  );

  app.post(
    '/moderation/themes/:id/accept',
    {
      onRequest,
      schema: {
        summary: 'Publish a pending theme',
        params: themeParamsSchema,
        response: { 200: submissionSchema },
      },
    },
    async ({ params, user }) => {
      await themes.acceptTheme(params.id);
      const theme = await getVisibleTheme(themes, params.id, user);
      if (theme.status !== 'published') {
        throw new HttpError(
          409,
          'not_pending',
          `Only a pending theme can be accepted; ${theme.id} is ${theme.status}.`,
        );
      }
      return toSubmission(theme);
    },
  );

  app.post(
    '/moderation/themes/:id/reject',
    {
      onRequest,
      schema: {
        summary: 'Reject a pending theme, or take down a published or shared one',
        params: themeParamsSchema,
        body: rejectionRequestSchema,
        response: { 200: submissionSchema },
      },
    },
    async ({ params, body, user }) => {
      await themes.rejectTheme(params.id, body.reason);
      await themeFeedback.deleteReports(params.id);
      return toSubmission(await getVisibleTheme(themes, params.id, user));
    },
  );

  app.delete(
    '/moderation/themes/:id/reports',
    { onRequest, schema: { summary: "Dismiss a theme's reports", params: themeParamsSchema } },
    async ({ params }, reply) => {
      await themeFeedback.deleteReports(params.id);
      return reply.code(204).send();
    },
  );
}
