import fastifyCors from '@fastify/cors';
import fastifySwagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './account/account-routes';
import { createGuards } from './account/guards';
import { registerSignInRoutes } from './account/sign-in-routes';
import type { AppDependencies } from './dependencies';
import { registerExpressionRoutes } from './expressions/expression-module';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { registerHealthRoutes } from './http/health-routes';
import { createLoggerOptions, type LogOptions } from './http/logging';
import type { App, RouteContext } from './http/route-context';
import { registerLanguageRoutes } from './languages/language-routes';
import { RateLimiter } from './rate-limits/rate-limiter';
import { registerSupportModerationRoutes, registerSupportRoutes } from './support/support-routes';
import { registerThemeRoutes } from './themes/theme-module';

/** Routes that take images raise their own `bodyLimit`. */
const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const HANDLER_TIMEOUT_MS = 60_000;

const ROUTE_GROUPS: ((app: App, context: RouteContext) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerSignInRoutes,
  registerAccountRoutes,
  registerSupportRoutes,
  registerSupportModerationRoutes,
  registerLanguageRoutes,
  registerThemeRoutes,
  registerExpressionRoutes,
];

/** Creates the API without listening. It logs nothing unless `logOptions` is given. */
export function createApp(dependencies: AppDependencies, logOptions?: LogOptions): App {
  const app = Fastify({
    logger: logOptions ? createLoggerOptions(logOptions) : false,
    trustProxy: [...dependencies.settings.trustedProxies],
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    handlerTimeout: HANDLER_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Requests on open connections are served during shutdown, and their connections are then closed.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.decorateRequest('user', null);

  // Any origin is safe: the API authenticates by bearer token and sets no cookies.
  app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
  });
  app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Keyloom API', version: '1.0.0' },
      servers: [{ url: dependencies.settings.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{}, { session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  const context: RouteContext = {
    ...dependencies,
    guards: createGuards(dependencies),
    rateLimiter: new RateLimiter(dependencies),
  };
  for (const registerRoutes of ROUTE_GROUPS) {
    app.register(async (scope: App) => registerRoutes(scope, context));
  }
  return app;
}
