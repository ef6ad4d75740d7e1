import { z } from '@hono/zod-openapi';
import { html } from 'hono/html';
import type { Dependencies } from '../../dependencies';
import { defineRoute, idParamsSchema, jsonResponse, type App } from '../../http/route';
import { ADMIN_ROLES } from '../../users/roles';
import { getTarget } from '../targets';
import {
  completeAuthorization,
  startAuthorization,
  type AuthorizationResult,
} from './authorization';
import { OAUTH_CALLBACK_PATH } from './oauthClient';

const RESULT_TEXTS: Record<AuthorizationResult, [title: string, advice: string]> = {
  connected: ['Your drive is connected', 'You can close this page and go back to Triplicate.'],
  declined: ['Access was not allowed', 'Go back to Triplicate and choose Connect to try again.'],
  expired: ['This link has expired', 'Go back to Triplicate and choose Connect again.'],
  failed: ['The drive did not connect', 'Go back to Triplicate and choose Connect to try again.'],
};

function renderResultPage(result: AuthorizationResult): ReturnType<typeof html> {
  const [title, advice] = RESULT_TEXTS[result];
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      <body style="margin: 20vh 24px; font-family: system-ui; text-align: center; color: #111827">
        <h1 style="color: #1a237e">${title}</h1>
        <p>${advice}</p>
      </body>
    </html>`;
}

export function registerOAuthRoutes(app: App, dependencies: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'post',
      path: '/delivery-targets/{id}/connect',
      operationId: 'connectDeliveryTarget',
      summary: 'Start authorising a cloud drive',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: {
        200: jsonResponse(z.object({ authorizationUrl: z.url() }).openapi('DriveAuthorization')),
      },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const target = await getTarget(dependencies.db, context.var.user.orgId, id);
      return context.json(
        { authorizationUrl: await startAuthorization(dependencies, target) },
        200,
      );
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: OAUTH_CALLBACK_PATH,
      operationId: 'completeDriveAuthorization',
      summary: "Receive a cloud drive provider's redirect",
      access: 'public',
      request: {
        query: z.object({ state: z.string().max(200), code: z.string().max(8000).optional() }),
      },
      responses: { 200: { description: 'A page that tells the administrator the result' } },
    }),
    async context => {
      const result = await completeAuthorization(dependencies, context.req.valid('query'));
      return context.html(renderResultPage(result), 200, {
        'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
        'Cache-Control': 'no-store',
      });
    },
  );
}
