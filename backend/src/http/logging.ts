import type { FastifyLoggerOptions, FastifyRequest } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Logs the route pattern, because a URL's path may hold a share token and its query a search text. */
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the message: database and SMTP errors quote row values and addresses in it. */
function serializeError(error: Error & { code?: string }): {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: unknown;
} {
  const stack = error.stack ?? '';
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: stack.slice(stack.indexOf(error.message) + error.message.length).trim(),
    code: error.code,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLoggerOptions(options: LogOptions): FastifyLoggerOptions {
  return { ...options, serializers: { req: serializeRequest, err: serializeError } };
}
