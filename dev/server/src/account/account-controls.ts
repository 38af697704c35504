import { startSession } from '@keyloom/backend/account/sessions';
import type { AppDependencies } from '@keyloom/backend/dependencies';
import type { App } from '@keyloom/backend/http/route-context';
import { codeRequestSchema } from '@keyloom/contracts/account';

export const DEVELOPMENT_MODERATOR_EMAIL = 'moderator@example.com';

/** `moderatorEmails` is the list in `dependencies.settings`, which these routes extend. */
export function registerAccountControls(
  app: App,
  dependencies: AppDependencies,
  moderatorEmails: string[],
): void {
  app.post(
    '/sessions',
    { schema: { summary: 'Sign in without a code', body: codeRequestSchema } },
    ({ body }) => startSession(dependencies, body.email),
  );

  app.post(
    '/moderators',
    { schema: { summary: 'Make an email a moderator', body: codeRequestSchema } },
    async ({ body }) => {
      moderatorEmails.push(body.email);
      return body;
    },
  );
}
