import { z } from '@hono/zod-openapi';
import { type App, defineRoute, jsonResponse } from '../http/route';
import { definitionSchema } from '../templates/definitionSchema';
import { ADMIN_ROLES } from '../users/roles';
import { STARTER_TEMPLATES } from './starterTemplates';

const starterTemplateSchema = z
  .object({
    key: z.string(),
    name: z.string(),
    description: z.string(),
    definition: definitionSchema,
  })
  .openapi('StarterTemplate');

export function registerStarterTemplateRoutes(app: App): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/starter-templates',
      operationId: 'listStarterTemplates',
      summary: 'List the templates that ship with the server',
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(z.array(starterTemplateSchema)) },
    }),
    context => context.json(STARTER_TEMPLATES, 200),
  );
}
