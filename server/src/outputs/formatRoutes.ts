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
import { createFormat, deleteFormat, getFormat, listFormats, updateFormat } from './formatQueries';
import { formatDefinitionSchema, outputFormatSchema } from './formatSchemas';
import { previewFormat } from './previews';
import { formatPreviewRequestSchema, outputPreviewSchema } from './schemas';

const MAX_FORMAT_BODY_BYTES = 1024 * 1024;

export function registerFormatRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/output-formats',
      operationId: 'listOutputFormats',
      summary: 'List output formats, with the routes that use each',
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(z.array(outputFormatSchema)) },
    }),
    async context => context.json(await listFormats(db, context.var.user.orgId), 200),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/output-formats',
      operationId: 'createOutputFormat',
      summary: 'Create an output format',
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_FORMAT_BODY_BYTES,
      request: { body: jsonBody(formatDefinitionSchema) },
      responses: { 201: jsonResponse(outputFormatSchema) },
    }),
    async context =>
      context.json(await createFormat(db, context.var.user.orgId, context.req.valid('json')), 201),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/output-formats/preview',
      operationId: 'previewOutputFormat',
      summary: 'Preview an unsaved format on sample answers or a real form; stores nothing',
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_FORMAT_BODY_BYTES,
      request: { body: jsonBody(formatPreviewRequestSchema) },
      responses: { 200: jsonResponse(outputPreviewSchema) },
    }),
    async context => {
      const request = context.req.valid('json');
      return context.json(await previewFormat(dependencies, context.var.user, request), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/output-formats/{id}',
      operationId: 'getOutputFormat',
      summary: 'Get an output format',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(outputFormatSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      return context.json(await getFormat(db, context.var.user.orgId, id), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/output-formats/{id}',
      operationId: 'updateOutputFormat',
      summary: 'Replace an output format; its kind and its stored outputs do not change',
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_FORMAT_BODY_BYTES,
      request: { params: idParamsSchema, body: jsonBody(formatDefinitionSchema) },
      responses: { 200: jsonResponse(outputFormatSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const definition = context.req.valid('json');
      return context.json(
        await updateFormat(dependencies, context.var.user.orgId, id, definition),
        200,
      );
    },
  );

  app.openapi(
    defineRoute({
      method: 'delete',
      path: '/output-formats/{id}',
      operationId: 'deleteOutputFormat',
      summary: 'Delete an output format; 409 outputFormatInUse lists the routes that use it',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 204: noContentResponse },
    }),
    async context => {
      await deleteFormat(dependencies, context.var.user.orgId, context.req.valid('param').id);
      return context.body(null, 204);
    },
  );
}
