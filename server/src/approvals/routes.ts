import { z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies';
import {
  defineRoute,
  idParamsSchema,
  jsonBody,
  jsonResponse,
  noContentResponse,
  type App,
} from '../http/route';
import { ADMIN_ROLES } from '../users/roles';
import { decideApproval } from './decision';
import { getApproval, listPendingApprovals } from './queries';
import { reassignApproval } from './reassignment';
import {
  approvalListSchema,
  approvalSchema,
  decisionRequestSchema,
  formStatusResultSchema,
} from './schemas';

export function registerApprovalRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/approvals',
      operationId: 'listApprovals',
      summary: "List pending approvals: a manager's own, or all of them for an administrator",
      access: ['manager', 'admin'],
      request: {
        query: z.object({
          after: z.uuid().optional().describe('`nextCursor` of the previous page'),
        }),
      },
      responses: { 200: jsonResponse(approvalListSchema) },
    }),
    async context => {
      const { after } = context.req.valid('query');
      return context.json(await listPendingApprovals(db, context.var.user, after), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/approvals/{id}',
      operationId: 'getApproval',
      summary: 'Get an approval with its reason and recipients',
      access: ['manager', 'admin'],
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(approvalSchema) },
    }),
    async context =>
      context.json(await getApproval(db, context.var.user, context.req.valid('param').id), 200),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/approvals/{id}/decision',
      operationId: 'decideApproval',
      summary: 'Approve or reject a form; a second decision is a conflict',
      access: ['manager'],
      request: { params: idParamsSchema, body: jsonBody(decisionRequestSchema) },
      responses: { 200: jsonResponse(formStatusResultSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const request = context.req.valid('json');
      const status = await decideApproval(dependencies, context.var.user, id, request);
      return context.json({ status }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/approvals/{id}/reassign',
      operationId: 'reassignApproval',
      summary: 'Give a pending approval to another manager',
      access: ADMIN_ROLES,
      request: {
        params: idParamsSchema,
        body: jsonBody(z.object({ approverId: z.uuid() }).openapi('ApprovalReassignment')),
      },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { id } = context.req.valid('param');
      await reassignApproval(
        dependencies,
        context.var.user,
        id,
        context.req.valid('json').approverId,
      );
      return context.body(null, 204);
    },
  );
}
