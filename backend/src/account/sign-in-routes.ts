import {
  codeRequestSchema,
  codeResponseSchema,
  sessionSchema,
  verificationRequestSchema,
} from '@keyloom/contracts/account';

import { DAY_MS, MINUTE_MS } from '../durations';
import type { App, RouteContext } from '../http/route-context';
import type { RateLimit } from '../rate-limits/rate-limiter';
import { storedEmailSchema } from './email-address';
import { getBearerToken } from './guards';
import { endSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './sign-in-service';

export const SIGN_IN_LIMITS = {
  codesPerClient: { name: 'codes-per-client', maxRequests: 30, windowMs: 15 * MINUTE_MS },
  codesPerEmail: { name: 'codes-per-email', maxRequests: 5, windowMs: 15 * MINUTE_MS },
  // With 5 attempts per code, this bounds the chance of guessing an account's code at 0.01% a day.
  dailyCodesPerEmail: { name: 'daily-codes-per-email', maxRequests: 20, windowMs: DAY_MS },
  attemptsPerClient: { name: 'attempts-per-client', maxRequests: 100, windowMs: 15 * MINUTE_MS },
} satisfies Record<string, RateLimit>;

export function registerSignInRoutes(app: App, context: RouteContext): void {
  const { guards, rateLimiter } = context;

  app.post(
    '/auth/code',
    {
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema.extend({ email: storedEmailSchema }),
        response: { 200: codeResponseSchema },
      },
    },
    async (request) => {
      const { email, language } = request.body;
      await rateLimiter.limitClient(SIGN_IN_LIMITS.codesPerClient, request);
      await rateLimiter.limitSubject(SIGN_IN_LIMITS.codesPerEmail, email);
      await rateLimiter.limitSubject(SIGN_IN_LIMITS.dailyCodesPerEmail, email);
      const expiresAt = await sendSignInCode(context, email, language);
      return { expiresAt: expiresAt.toISOString() };
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: verificationRequestSchema.extend({ email: storedEmailSchema }),
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      await rateLimiter.limitClient(SIGN_IN_LIMITS.attemptsPerClient, request);
      return verifySignInCode(context, request.body.email, request.body.code);
    },
  );

  app.delete(
    '/auth/session',
    { onRequest: guards.requireUser, schema: { summary: 'Sign out' } },
    async (request, reply) => {
      await endSession(context, getBearerToken(request));
      return reply.code(204).send();
    },
  );
}
