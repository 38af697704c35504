import { z } from 'zod';

import type { App, RouteContext } from './route-context';

export function registerHealthRoutes(app: App, { repositories }: RouteContext): void {
  app.get(
    '/health',
    {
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
