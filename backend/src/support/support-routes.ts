import { randomUUID } from 'node:crypto';

import { IDEMPOTENCY_KEY_HEADER, idempotencyHeadersSchema, pageQuerySchema } from '@keyloom/contracts/api';
import {
  replySubmissionSchema,
  supportReceiptSchema,
  supportSubmissionSchema,
  supportThreadPageSchema,
  supportTicketPageSchema,
  supportTicketSchema,
  ticketStatusSchema,
} from '@keyloom/contracts/support';
import { z } from 'zod';

import { getUser } from '../account/guards';
import { HOUR_MS } from '../durations';
import type { App, RouteContext } from '../http/route-context';
import type { RateLimit } from '../rate-limits/rate-limiter';
import { SupportService } from './support-service';

export const SUPPORT_LIMIT: RateLimit = { name: 'support-per-client', maxRequests: 30, windowMs: HOUR_MS };

const ticketParametersSchema = z.object({ id: z.guid() });

/** A new record's ID is its idempotency key, so the primary key rejects a duplicate. */
function getRecordId(headers: z.infer<typeof idempotencyHeadersSchema>): string {
  return headers[IDEMPOTENCY_KEY_HEADER]?.toLowerCase() ?? randomUUID();
}

export function registerSupportRoutes(app: App, context: RouteContext): void {
  const { guards, rateLimiter } = context;
  const service = new SupportService(context, app.log);

  app.post(
    '/support',
    {
      onRequest: guards.identifyUser,
      schema: {
        summary: 'Send a support request',
        headers: idempotencyHeadersSchema,
        body: supportSubmissionSchema,
        response: { 201: supportReceiptSchema },
      },
    },
    async (request, reply) => {
      await rateLimiter.limitClient(SUPPORT_LIMIT, request);
      const { topic, message, diagnostics = null } = request.body;
      const id = getRecordId(request.headers);
      await service.submitRequest({ id, userId: request.user?.id ?? null, topic, message, diagnostics });
      return reply.code(201).send({ id });
    },
  );

  app.get(
    '/support',
    {
      onRequest: guards.requireUser,
      schema: {
        summary: "List the user's support requests with their replies",
        querystring: pageQuerySchema,
        response: { 200: supportThreadPageSchema },
      },
    },
    (request) => service.listTickets({ userId: getUser(request).id }, request.query),
  );
}

export function registerSupportModerationRoutes(app: App, context: RouteContext): void {
  const service = new SupportService(context, app.log);
  app.addHook('onRequest', context.guards.requireModerator);

  app.get(
    '/moderation/support',
    {
      schema: {
        summary: 'List the support inbox',
        querystring: pageQuerySchema.extend({ status: ticketStatusSchema.default('open') }),
        response: { 200: supportTicketPageSchema },
      },
    },
    (request) => service.listTickets({ status: request.query.status }, request.query),
  );

  app.get(
    '/moderation/support/:id',
    {
      schema: {
        summary: 'Get a support request',
        params: ticketParametersSchema,
        response: { 200: supportTicketSchema },
      },
    },
    (request) => service.getTicket(request.params.id),
  );

  app.patch(
    '/moderation/support/:id',
    {
      schema: {
        summary: 'Close or reopen a support request',
        params: ticketParametersSchema,
        body: z.object({ status: ticketStatusSchema }),
        response: { 200: supportTicketSchema },
      },
    },
    (request) => service.updateStatus(request.params.id, request.body.status),
  );

  app.post(
    '/moderation/support/:id/replies',
    {
      schema: {
        summary: 'Reply to a support request and close it',
        params: ticketParametersSchema,
        headers: idempotencyHeadersSchema,
        body: replySubmissionSchema,
        response: { 200: supportTicketSchema },
      },
    },
    (request) => service.addReply(request.params.id, getRecordId(request.headers), request.body.message),
  );
}
