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
import { deliveryFailureSchema } from './jobSchemas';
import { findOAuthClient } from './oauth/oauthClient';
import { listRecipientFields, recipientFieldSchema } from './recipientFields';
import { createTarget, deleteTarget, listTargets, updateTarget } from './targets';
import { CLOUD_DRIVE_KINDS, targetInputSchema, targetSchema } from './targetSchemas';
import { sendTestDelivery } from './testDelivery';

const targetListSchema = z
  .object({
    items: z.array(targetSchema),
    availableDriveKinds: z
      .array(z.enum(CLOUD_DRIVE_KINDS))
      .describe('The cloud drives for which the server has client credentials'),
  })
  .openapi('DeliveryTargetList');

const testResultSchema = z
  .object({ failure: deliveryFailureSchema.optional() })
  .openapi('DeliveryTestResult');

export function registerTargetRoutes(app: App, dependencies: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/delivery-targets',
      operationId: 'listDeliveryTargets',
      summary: 'List delivery targets, without their secrets',
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(targetListSchema) },
    }),
    async context => {
      const items = await listTargets(dependencies, context.var.user.orgId);
      const availableDriveKinds = CLOUD_DRIVE_KINDS.filter(kind =>
        findOAuthClient(dependencies, kind),
      );
      return context.json({ items, availableDriveKinds }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/delivery-targets',
      operationId: 'createDeliveryTarget',
      summary: 'Create a delivery target',
      access: ADMIN_ROLES,
      request: { body: jsonBody(targetInputSchema) },
      responses: { 201: jsonResponse(targetSchema) },
    }),
    async context => {
      const input = context.req.valid('json');
      return context.json(await createTarget(dependencies, context.var.user.orgId, input), 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/delivery-targets/{id}',
      operationId: 'updateDeliveryTarget',
      summary: 'Change a delivery target',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(targetInputSchema) },
      responses: { 200: jsonResponse(targetSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const input = context.req.valid('json');
      return context.json(await updateTarget(dependencies, context.var.user.orgId, id, input), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'delete',
      path: '/delivery-targets/{id}',
      operationId: 'deleteDeliveryTarget',
      summary: 'Delete a delivery target that no route uses',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 204: noContentResponse },
    }),
    async context => {
      await deleteTarget(dependencies, context.var.user.orgId, context.req.valid('param').id);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/delivery-targets/{id}/test',
      operationId: 'testDeliveryTarget',
      summary: 'Send a test file; an email goes to the caller',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(testResultSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const failure = await sendTestDelivery(dependencies, context.var.user, id);
      return context.json({ failure: failure ?? undefined }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/recipient-fields',
      operationId: 'listRecipientFields',
      summary: 'List the template fields from which an email target can take an address',
      access: ADMIN_ROLES,
      responses: {
        200: jsonResponse(
          z.object({ items: z.array(recipientFieldSchema) }).openapi('RecipientFieldList'),
        ),
      },
    }),
    async context =>
      context.json(
        { items: await listRecipientFields(dependencies.db, context.var.user.orgId) },
        200,
      ),
  );
}
