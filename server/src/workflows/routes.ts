import { z } from '@hono/zod-openapi';
import { formStatusResultSchema } from '../approvals/schemas';
import type { Dependencies } from '../dependencies';
import { defineRoute, idParamsSchema, jsonBody, jsonResponse, type App } from '../http/route';
import { ADMIN_ROLES, OFFICE_ROLES } from '../users/roles';
import { decideDuplicate } from './duplicates';
import {
  duplicateDecisionSchema,
  routeTestResultSchema,
  routeTestSchema,
  workflowInputSchema,
  workflowSchema,
  workflowSummarySchema,
} from './schemas';
import { testRoutes } from './testRoutes';
import { getWorkflow, listWorkflows, saveWorkflow } from './workflows';

const MAX_WORKFLOW_BYTES = 2 * 1024 * 1024;

export function registerWorkflowRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/workflows',
      operationId: 'listWorkflows',
      summary: 'List every template with the names of its routes',
      access: ADMIN_ROLES,
      responses: {
        200: jsonResponse(
          z.object({ items: z.array(workflowSummarySchema) }).openapi('WorkflowList'),
        ),
      },
    }),
    async context => context.json({ items: await listWorkflows(db, context.var.user.orgId) }, 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/templates/{id}/workflow',
      operationId: 'getWorkflow',
      summary: "Get a template's routes, in order",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(workflowSchema) },
    }),
    async context =>
      context.json(
        await getWorkflow(db, context.var.user.orgId, context.req.valid('param').id),
        200,
      ),
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/templates/{id}/workflow',
      operationId: 'saveWorkflow',
      summary: "Replace a template's routes",
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_WORKFLOW_BYTES,
      request: { params: idParamsSchema, body: jsonBody(workflowInputSchema) },
      responses: { 200: jsonResponse(workflowSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const input = context.req.valid('json');
      return context.json(await saveWorkflow(dependencies, context.var.user.orgId, id, input), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/templates/{id}/workflow/test',
      operationId: 'testWorkflow',
      summary: 'Tell which of the given routes a form would take',
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_WORKFLOW_BYTES,
      request: { params: idParamsSchema, body: jsonBody(routeTestSchema) },
      responses: { 200: jsonResponse(routeTestResultSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      return context.json(
        await testRoutes(db, context.var.user, id, context.req.valid('json')),
        200,
      );
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/forms/{id}/duplicate-decision',
      operationId: 'decideDuplicate',
      summary: 'Release a possible duplicate to its route, or dismiss it',
      access: OFFICE_ROLES,
      request: { params: idParamsSchema, body: jsonBody(duplicateDecisionSchema) },
      responses: { 200: jsonResponse(formStatusResultSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const { decision } = context.req.valid('json');
      const status = await decideDuplicate(dependencies, context.var.user, id, decision);
      return context.json({ status }, 200);
    },
  );
}
