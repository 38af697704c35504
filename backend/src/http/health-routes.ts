import { z } from 'zod';

import type { App, RouteContext } from './route-context';

// A stalled database connection raises no error, so the check fails by timeout.
const HEALTH_TIMEOUT_MS = 5_000;

export function registerHealthRoutes(app: App, { repositories }: RouteContext): void {
  app.get(
    '/health',
    {
      handlerTimeout: HEALTH_TIMEOUT_MS,
      schema: {
        summary: 'Check that the instance reaches its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await repositories.checkConnection();
      return { status: 'ok' as const };
    },
  );
}
