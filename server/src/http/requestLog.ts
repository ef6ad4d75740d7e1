import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';
import type { AppEnv } from './route';

/** Logs one line per request. Headers, query strings and bodies can hold secrets and are omitted. */
export function createRequestLog(logger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const { status } = context.res;
    const entry = {
      requestId: context.get('requestId'),
      method: context.req.method,
      path: context.req.path,
      status,
      durationMs: Math.round(performance.now() - startTime),
      userId: context.get('sessionUser')?.id,
    };
    if (status >= 500) {
      logger.error({ ...entry, err: context.error }, 'Request failed');
    } else {
      logger.info(entry, 'Request');
    }
  };
}
