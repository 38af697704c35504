import { accountUpdateSchema, userSchema } from '@keyloom/contracts/account';

import type { App, RouteContext } from '../http/route-context';
import { getUser } from './guards';

export function registerAccountRoutes(app: App, { guards, repositories }: RouteContext): void {
  app.addHook('onRequest', guards.requireUser);

  app.get(
    '/account',
    { schema: { summary: 'Get the signed-in user', response: { 200: userSchema } } },
    getUser,
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: 'Change the display name',
        body: accountUpdateSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const user = getUser(request);
      await repositories.accounts.updateDisplayName(user.id, request.body.displayName);
      return { ...user, displayName: request.body.displayName };
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and its data' } },
    async (request, reply) => {
      await repositories.accounts.deleteAccount(getUser(request).id);
      return reply.code(204).send();
    },
  );
}
