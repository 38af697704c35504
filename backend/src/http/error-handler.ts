import type { ErrorResponse } from '@keyloom/contracts/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/connection-errors';
import { HttpError } from './http-error';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;

  const { statusCode = 500, code } = error;
  // Fastify's message would repeat the whole path.
  if (statusCode === 414) return new HttpError(414, 'uri_too_long', 'A path parameter is too long.');
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid_request', error.message);
  }
  if (code === 'FST_ERR_HANDLER_TIMEOUT') {
    return new HttpError(503, 'request_timeout', 'The request timed out. Retry later.');
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable. Retry later.');
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, headers } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .code(statusCode)
    // A route may have set caching and content headers for its success response.
    .headers({ ...headers, 'cache-control': 'no-store' })
    .type('application/json')
    .send({ code, message } satisfies ErrorResponse);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new HttpError(404, 'not_found', `No ${request.method} route matches the requested path.`);
}
