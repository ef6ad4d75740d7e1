import type { MiddlewareHandler } from 'hono';
import type { Database } from '../database/connection';
import type { AppEnv } from '../http/route';
import { findSessionUser } from './sessions';

/** Resolves the bearer token. Each route's access rule decides whether one is required. */
export function createAuthentication(db: Database): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    context.set('sessionUser', token ? await findSessionUser(db, token) : null);
    await next();
  };
}
