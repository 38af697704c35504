import type { User } from '@keyloom/contracts/account';
import type { FastifyRequest } from 'fastify';

import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/http-error';
import { findSessionUser } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by a guard. Null on a route without one. */
    user: User | null;
  }
}

type Guard = (request: FastifyRequest) => Promise<void>;

/** `onRequest` hooks, so a refused request's body is never read. */
export interface Guards {
  /** Allows a request without a token. An invalid token is a 401. */
  identifyUser: Guard;
  requireUser: Guard;
  requireModerator: Guard;
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The Authorization header must hold a valid bearer token.', {
    headers: { 'www-authenticate': 'Bearer' },
  });
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}

/** Returns the user on a route guarded by `requireUser` or `requireModerator`. */
export function getUser(request: FastifyRequest): User {
  if (!request.user) throw createUnauthorizedError();
  return request.user;
}

export function createGuards(dependencies: AppDependencies): Guards {
  const requireUser: Guard = async (request) => {
    request.user = await findSessionUser(dependencies, getBearerToken(request));
    if (!request.user) throw createUnauthorizedError();
  };

  return {
    requireUser,
    async identifyUser(request) {
      if (request.headers.authorization !== undefined) await requireUser(request);
    },
    async requireModerator(request) {
      await requireUser(request);
      if (!getUser(request).isModerator) {
        throw new HttpError(403, 'forbidden', 'This route requires a moderator account.');
      }
    },
  };
}
