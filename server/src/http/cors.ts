import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

const answerPreflight = cors({ maxAge: 7200 });

/**
 * Any origin may call the API: it uses bearer tokens and no cookies. Hono's `cors` handles only
 * preflight requests, because it converts every response body to a web stream, which is slow.
 */
export const allowAnyOrigin: MiddlewareHandler = (context, next) => {
  if (context.req.method === 'OPTIONS') {
    return answerPreflight(context, next);
  }
  context.header('Access-Control-Allow-Origin', '*');
  context.header('Access-Control-Expose-Headers', 'Content-Disposition,X-Request-Id');
  return next();
};
