import { setTimeout } from 'node:timers/promises';

import { createUnauthorizedError } from '@keyloom/backend/account/guards';
import { HttpError } from '@keyloom/backend/http/http-error';
import type { App } from '@keyloom/backend/http/route-context';
import type { z } from 'zod';

import { faultSchema } from './fault-schema';

async function applyFault({ mode, delayMs }: z.output<typeof faultSchema>): Promise<void> {
  if (mode === 'slow') await setTimeout(delayMs, undefined, { ref: false });
  if (mode === 'refuse') throw new HttpError(422, 'refused', 'The fault switch refused the request.');
  if (mode === 'unavailable') throw new HttpError(503, 'unavailable', 'The fault switch failed the request.');
  if (mode === 'unauthorized') throw createUnauthorizedError();
}

/** Adds `PUT /dev/faults`, which sets one fault per `userAgent` on all routes outside `/dev`. */
export function registerFaultSwitch(app: App): void {
  const faultsByUserAgent = new Map<string, z.output<typeof faultSchema>>();

  app.addHook('onRequest', async ({ url, headers }) => {
    if (url.startsWith('/dev/')) return;
    for (const fault of faultsByUserAgent.values()) {
      const matchesClient = (headers['user-agent'] ?? '').includes(fault.userAgent);
      if (matchesClient && url.startsWith(fault.pathPrefix)) await applyFault(fault);
    }
  });

  app.register(async (scope: App) => {
    scope.put('/dev/faults', { schema: { body: faultSchema } }, async ({ body }) => {
      faultsByUserAgent.set(body.userAgent, body);
      return body;
    });
  });
}
