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
import { ADMIN_ROLES, ALL_ROLES } from '../users/roles';
import { listAlerts, listDeliveries, listFormDeliveries } from './deliveryLog';
import { dismissAlert, resendAlerts, resendJob } from './failedJobs';
import { deliveryJobSchema, deliveryLogQuerySchema } from './jobSchemas';
import { recipientAddressSchema } from './targetSchemas';

const jobListSchema = z.object({ items: z.array(deliveryJobSchema) });

const resendRequestSchema = z
  .object({ recipientAddress: recipientAddressSchema.optional() })
  .openapi('ResendRequest');

export function registerJobRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/deliveries',
      operationId: 'listDeliveries',
      summary: 'List delivery jobs, newest first',
      access: ADMIN_ROLES,
      request: { query: deliveryLogQuerySchema },
      responses: {
        200: jsonResponse(
          jobListSchema.extend({ nextCursor: z.uuid().nullable() }).openapi('DeliveryLog'),
        ),
      },
    }),
    async context =>
      context.json(
        await listDeliveries(db, context.var.user.orgId, context.req.valid('query')),
        200,
      ),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/forms/{id}/deliveries',
      operationId: 'listFormDeliveries',
      summary: "List a form's delivery jobs",
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(jobListSchema.openapi('FormDeliveries')) },
    }),
    async context => {
      const items = await listFormDeliveries(db, context.var.user, context.req.valid('param').id);
      return context.json({ items }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/deliveries/{id}/resend',
      operationId: 'resendDelivery',
      summary:
        'Restart a failed or retrying delivery, optionally to a corrected email address, or issue a withheld invoice',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(resendRequestSchema) },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const { recipientAddress } = context.req.valid('json');
      await resendJob(dependencies, context.var.user, id, recipientAddress);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/deliveries/{id}/dismiss',
      operationId: 'dismissDeliveryAlert',
      summary: 'Dismiss the alert of a failed delivery',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 204: noContentResponse },
    }),
    async context => {
      await dismissAlert(db, context.var.user.orgId, context.req.valid('param').id);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/delivery-alerts',
      operationId: 'listDeliveryAlerts',
      summary: 'List failed deliveries that are neither resent nor dismissed',
      access: ADMIN_ROLES,
      responses: {
        200: jsonResponse(jobListSchema.extend({ totalCount: z.int() }).openapi('DeliveryAlerts')),
      },
    }),
    async context => context.json(await listAlerts(db, context.var.user.orgId), 200),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/delivery-alerts/resend',
      operationId: 'resendDeliveryAlerts',
      summary: 'Queue every delivery that has an alert again, except withheld invoices',
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(z.object({ resentCount: z.int() }).openapi('ResendResult')) },
    }),
    async context =>
      context.json({ resentCount: await resendAlerts(dependencies, context.var.user.orgId) }, 200),
  );
}
