import { z } from '@hono/zod-openapi';
import { sanitizeText } from '@triplicate/form-engine';
import { runInTransaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { errorSchema } from '../http/errors';
import { defineRoute, idParamsSchema, jsonBody, jsonResponse, type App } from '../http/route';
import { ALL_ROLES } from '../users/roles';
import { listRoutes } from '../workflows/routeQueries';
import { getVisibleForm } from './access';
import { searchArchive } from './archive';
import { deleteDraft } from './deleteForm';
import { loadFormDetails } from './details';
import {
  archivePageSchema,
  archiveQuerySchema,
  formDetailSchema,
  formHandOverSchema,
  formOperationSchema,
  formWriteResultSchema,
  formWriteSchema,
  MAX_FORM_BODY_BYTES,
} from './schemas';
import { writeForm } from './writeForm';

const conflictResponse = jsonResponse(
  z
    .object({
      ...errorSchema.shape,
      code: z.literal('syncConflict'),
      details: z.object({ form: formDetailSchema }),
    })
    .openapi('SyncConflict'),
  'The revision is stale, or the form was submitted, deleted or reassigned',
);

const writeRoute = {
  method: 'post',
  access: ALL_ROLES,
  maxBodyBytes: MAX_FORM_BODY_BYTES,
  responses: { 200: jsonResponse(formWriteResultSchema), 409: conflictResponse },
} as const;

export function registerFormRoutes(app: App, { db, pool }: Dependencies): void {
  for (const [kind, summary] of [
    ['save', 'Create or update an open form without validating its values'],
    ['submit', 'Validate and submit a form, and send it along its route'],
  ] as const) {
    app.openapi(
      defineRoute({
        ...writeRoute,
        path: `/forms/{id}/${kind}`,
        operationId: `${kind}Form`,
        summary,
        request: { params: idParamsSchema, body: jsonBody(formWriteSchema) },
      }),
      async context => {
        const body = context.req.valid('json');
        const result = await writeForm(pool, {
          user: context.var.user,
          formId: context.req.valid('param').id,
          body,
          // The write refuses a `templateId` that is not the form's.
          action:
            kind === 'save' ? { kind } : { kind, routes: await listRoutes(db, body.templateId) },
        });
        return context.json(result, 200);
      },
    );
  }

  app.openapi(
    defineRoute({
      ...writeRoute,
      path: '/forms/{id}/handover',
      operationId: 'handOverForm',
      summary: 'Save a form and make a co-worker its assignee',
      request: { params: idParamsSchema, body: jsonBody(formHandOverSchema) },
    }),
    async context => {
      const { recipientId, note, ...body } = context.req.valid('json');
      const result = await writeForm(pool, {
        user: context.var.user,
        formId: context.req.valid('param').id,
        body,
        action: { kind: 'handOver', recipientId, note: note ? sanitizeText(note) : null },
      });
      return context.json(result, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/forms/{id}/delete',
      operationId: 'deleteForm',
      summary: "Delete one of the user's drafts; succeeds if it is unknown or deleted already",
      access: ALL_ROLES,
      request: { params: idParamsSchema, body: jsonBody(formOperationSchema) },
      responses: { 200: jsonResponse(z.object({ syncRev: z.int() })), 409: conflictResponse },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const syncRev = await runInTransaction(pool, transaction =>
        deleteDraft(transaction, context.var.user, id, context.req.valid('json').syncRev),
      );
      return context.json({ syncRev }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/forms',
      operationId: 'searchArchive',
      summary: 'Search submitted forms, newest first',
      access: ALL_ROLES,
      request: { query: archiveQuerySchema },
      responses: { 200: jsonResponse(archivePageSchema) },
    }),
    async context =>
      context.json(await searchArchive(db, context.var.user, context.req.valid('query')), 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/forms/{id}',
      operationId: 'getForm',
      summary: 'Get a form with its audit trail and workflow steps',
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(formDetailSchema) },
    }),
    async context => {
      const form = await getVisibleForm(db, context.var.user, context.req.valid('param').id);
      const [detail] = await loadFormDetails(db, [form]);
      return context.json(detail, 200);
    },
  );
}
