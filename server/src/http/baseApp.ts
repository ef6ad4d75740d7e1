import { OpenAPIHono } from '@hono/zod-openapi';
import { requestId } from 'hono/request-id';
import type { Logger } from 'pino';
import { sendError, throwValidationError } from './errorHandler';
import { NotFoundError } from './errors';
import { createRequestLog } from './requestLog';
import type { App, AppEnv } from './route';

/** An app with request ids, logging and the error shape, and no routes. */
export function createBaseApp(logger: Logger): App {
  const app = new OpenAPIHono<AppEnv>({ defaultHook: throwValidationError });
  app.onError(sendError);
  app.notFound(context => {
    const { method, path } = context.req;
    return sendError(new NotFoundError(`No route matches ${method} ${path}`), context);
  });
  app.use(requestId(), createRequestLog(logger), (context, next) => {
    // A default that a handler can replace. Forms must not stay in a shared computer's cache.
    context.header('Cache-Control', 'no-store');
    return next();
  });
  return app;
}
