import { accountUpdateSchema, userSchema } from '@keyloom/contracts/account';
import { z } from 'zod';

import { HttpError } from '../http/http-error';
import type { App, RouteContext } from '../http/route-context';
import { createUnauthorizedError, getBearerToken, getUser } from './guards';
import { findSessionUser } from './sessions';

const deletionQuerySchema = z.object({
  userId: z
    .guid()
    .toLowerCase()
    .optional()
    .describe('Makes the request succeed when this account is already deleted.'),
});

export function registerAccountRoutes(app: App, context: RouteContext): void {
  const { guards } = context;
  const { accounts } = context.repositories;

  app.get(
    '/account',
    {
      onRequest: guards.requireUser,
      schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    },
    getUser,
  );

  app.patch(
    '/account',
    {
      onRequest: guards.requireUser,
      schema: {
        summary: 'Change the display name',
        body: accountUpdateSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const user = getUser(request);
      await accounts.updateDisplayName(user.id, request.body.displayName);
      return { ...user, displayName: request.body.displayName };
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and its data', querystring: deletionQuerySchema } },
    async (request, reply) => {
      const { userId } = request.query;
      const user = await findSessionUser(context, getBearerToken(request));
      if (!user) {
        // Deletion ends every session, so a client that lost the response repeats it with an invalid token.
        if (userId && !(await accounts.hasAccount(userId))) return reply.code(204).send();
        throw createUnauthorizedError();
      }
      if (userId && userId !== user.id) {
        throw new HttpError(403, 'forbidden', 'userId must be the ID of the signed-in account.');
      }
      await accounts.deleteAccount(user.id);
      return reply.code(204).send();
    },
  );
}
