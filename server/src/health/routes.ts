import { z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { defineRoute, jsonResponse, type App } from '../http/route';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

export function registerHealthRoutes(app: App, { pool, logger }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Liveness: the process answers',
      access: 'public',
      responses: { 200: jsonResponse(healthSchema) },
    }),
    context => context.json({ status: 'ok' as const }, 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/ready',
      operationId: 'getReadiness',
      summary: 'Readiness: the database answers',
      access: 'public',
      responses: { 200: jsonResponse(healthSchema) },
    }),
    async context => {
      await pool.query('select 1').catch(err => {
        logger.warn({ err }, 'Readiness check failed');
        throw new ApiError(503, 'databaseUnavailable', 'The database does not answer');
      });
      return context.json({ status: 'ok' as const }, 200);
    },
  );
}
