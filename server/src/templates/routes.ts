import { z } from '@hono/zod-openapi';
import type { Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../http/errors';
import {
  defineRoute,
  idParamsSchema,
  jsonBody,
  jsonResponse,
  noContentResponse,
  type App,
} from '../http/route';
import { nameSchema } from '../http/schemas';
import { ADMIN_ROLES, ALL_ROLES, OFFICE_ROLES } from '../users/roles';
import { createDraft, deleteDraftTemplate, saveDraft } from './drafts';
import { publishTemplate, retireTemplate } from './publishing';
import { findTemplateVersion, getTemplate, listTemplates } from './queries';
import {
  MAX_TEMPLATE_BODY_BYTES,
  newTemplateSchema,
  publishRefusalSchema,
  revisionSchema,
  templateListItemSchema,
  templateSchema,
  templateUpdateSchema,
  templateUsageSchema,
  templateVersionSchema,
  versionNumberSchema,
  type Template,
} from './schemas';
import { listTemplateUsages } from './usages';

const versionParamsSchema = idParamsSchema.extend({
  version: z.coerce.number().pipe(versionNumberSchema).openapi({ type: 'integer' }),
});

function registerReadRoutes(app: App, { db }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/templates',
      operationId: 'listTemplates',
      summary: 'List templates; only administrators get those that were never published',
      access: OFFICE_ROLES,
      responses: { 200: jsonResponse(z.object({ templates: z.array(templateListItemSchema) })) },
    }),
    async context => context.json({ templates: await listTemplates(db, context.var.user) }, 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/templates/{id}',
      operationId: 'getTemplate',
      summary: "Get a template's working copy and its list of versions",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(templateSchema) },
    }),
    async context =>
      context.json(
        await getTemplate(db, context.var.user.orgId, context.req.valid('param').id),
        200,
      ),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/templates/{id}/versions/{version}',
      operationId: 'getTemplateVersion',
      summary: 'Get a published version, which never changes',
      access: ALL_ROLES,
      request: { params: versionParamsSchema },
      responses: { 200: jsonResponse(templateVersionSchema) },
    }),
    async context => {
      const { id, version } = context.req.valid('param');
      const row = await findTemplateVersion(db, context.var.user.orgId, id, version);
      if (!row) {
        throw new NotFoundError(`Template ${id} has no version ${version}`);
      }
      return context.json({ id, version, name: row.name, definition: row.definition }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/templates/{id}/usages',
      operationId: 'listTemplateUsages',
      summary: 'List what refers to a template',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(z.object({ usages: z.array(templateUsageSchema) })) },
    }),
    async context => {
      const { orgId } = context.var.user;
      const { id } = await getTemplate(db, orgId, context.req.valid('param').id);
      return context.json({ usages: await listTemplateUsages(db, { id, orgId }) }, 200);
    },
  );
}

export function registerTemplateRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;
  registerReadRoutes(app, dependencies);

  /** Reads the result in the same transaction, so that its revision is that of this change. */
  function changeTemplate(
    orgId: string,
    templateId: string,
    applyChange: (transaction: Transaction) => Promise<void>,
  ): Promise<Template> {
    return db.transaction(async transaction => {
      await applyChange(transaction);
      return getTemplate(transaction, orgId, templateId);
    });
  }

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/templates',
      operationId: 'createTemplate',
      summary: 'Create a draft template',
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_TEMPLATE_BODY_BYTES,
      request: { body: jsonBody(newTemplateSchema) },
      responses: { 201: jsonResponse(templateSchema) },
    }),
    async context => {
      const { user } = context.var;
      const id = await createDraft(db, user, context.req.valid('json'));
      return context.json(await getTemplate(db, user.orgId, id), 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/templates/{id}/copy',
      operationId: 'copyTemplate',
      summary: "Create a draft from a template's working copy",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(z.object({ name: nameSchema })) },
      responses: { 201: jsonResponse(templateSchema) },
    }),
    async context => {
      const { user } = context.var;
      const { description, definition } = await getTemplate(
        db,
        user.orgId,
        context.req.valid('param').id,
      );
      const id = await createDraft(db, user, {
        ...context.req.valid('json'),
        description,
        definition,
      });
      return context.json(await getTemplate(db, user.orgId, id), 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/templates/{id}',
      operationId: 'saveTemplate',
      summary: 'Save the working copy; a stale revision gets 409 revisionConflict',
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_TEMPLATE_BODY_BYTES,
      request: { params: idParamsSchema, body: jsonBody(templateUpdateSchema) },
      responses: { 200: jsonResponse(templateSchema) },
    }),
    async context => {
      const { user } = context.var;
      const { id } = context.req.valid('param');
      const template = await changeTemplate(user.orgId, id, transaction =>
        saveDraft(transaction, user, id, context.req.valid('json')),
      );
      return context.json(template, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/templates/{id}/publish',
      operationId: 'publishTemplate',
      summary: 'Publish the working copy as the next version, or restore a retired template',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(revisionSchema) },
      responses: {
        200: jsonResponse(templateSchema),
        422: jsonResponse(publishRefusalSchema, 'Refused'),
      },
    }),
    async context => {
      const { user } = context.var;
      const { id } = context.req.valid('param');
      const template = await changeTemplate(user.orgId, id, transaction =>
        publishTemplate(transaction, user, id, context.req.valid('json').revision),
      );
      return context.json(template, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/templates/{id}/retire',
      operationId: 'retireTemplate',
      summary: 'Stop offering a template for new forms',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(templateSchema) },
    }),
    async context => {
      const { user } = context.var;
      const { id } = context.req.valid('param');
      const template = await changeTemplate(user.orgId, id, transaction =>
        retireTemplate(transaction, user, id),
      );
      return context.json(template, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'delete',
      path: '/templates/{id}',
      operationId: 'deleteTemplate',
      summary: 'Delete a template that was never published and that nothing uses',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 204: noContentResponse },
    }),
    async context => {
      await db.transaction(transaction =>
        deleteDraftTemplate(transaction, context.var.user, context.req.valid('param').id),
      );
      return context.body(null, 204);
    },
  );
}
