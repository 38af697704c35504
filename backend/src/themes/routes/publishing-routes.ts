import { IDEMPOTENCY_KEY_HEADER, idempotencyHeadersSchema } from '@keyloom/contracts/api';
import { submissionListSchema, submissionSchema, themeUploadSchema } from '@keyloom/contracts/market';

import { getUser } from '../../account/guards';
import { DAY_MS } from '../../durations';
import { computeSha256 } from '../../hashing';
import { HttpError } from '../../http/http-error';
import type { App, RouteContext } from '../../http/route-context';
import type { RateLimit } from '../../rate-limits/rate-limiter';
import { createSecret } from '../secrets';
import { storeUpload, UPLOAD_BODY_LIMIT_BYTES } from '../store-upload';
import { getVisibleTheme, themeParamsSchema } from '../theme-access';
import { toSubmission } from '../theme-responses';

const PUBLISH_LIMIT: RateLimit = { name: 'theme-publish', maxRequests: 50, windowMs: DAY_MS };

export function registerPublishingRoutes(app: App, context: RouteContext): void {
  const { guards, rateLimiter } = context;
  const { themes } = context.repositories;

  app.post(
    '/themes',
    {
      onRequest: guards.requireUser,
      bodyLimit: UPLOAD_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Submit a theme for moderation',
        headers: idempotencyHeadersSchema,
        body: themeUploadSchema,
        response: { 201: submissionSchema },
      },
    },
    async (request, reply) => {
      const user = getUser(request);
      await rateLimiter.limitSubject(PUBLISH_LIMIT, user.id);
      const id = await storeUpload(context, request.body, {
        id: createSecret(),
        status: 'pending',
        creatorId: user.id,
        submissionKey: request.headers[IDEMPOTENCY_KEY_HEADER] ?? computeSha256(JSON.stringify(request.body)),
        revokeTokenHash: null,
      });
      return reply.code(201).send(toSubmission(await getVisibleTheme(themes, id, user)));
    },
  );

  app.get(
    '/submissions',
    {
      onRequest: guards.requireUser,
      schema: { summary: "List the user's submitted themes", response: { 200: submissionListSchema } },
    },
    async (request) => ({ items: (await themes.listCreatorThemes(getUser(request).id)).map(toSubmission) }),
  );

  app.delete(
    '/themes/:id',
    { onRequest: guards.requireUser, schema: { summary: 'Withdraw a theme', params: themeParamsSchema } },
    async (request, reply) => {
      const user = getUser(request);
      const { id, creatorId } = await getVisibleTheme(themes, request.params.id, user);
      if (creatorId !== user.id)
        throw new HttpError(403, 'forbidden', `Only its creator can withdraw theme ${id}.`);
      await themes.deleteTheme(id);
      return reply.code(204).send();
    },
  );
}
