import { z } from '@hono/zod-openapi';
import { zipSync } from 'fflate';

import type { Dependencies } from '../dependencies';
import { sendFile, type FileContent } from '../http/fileResponse';
import { binaryResponse, defineRoute, idParamsSchema, jsonResponse, type App } from '../http/route';
import { ALL_ROLES, OFFICE_ROLES } from '../users/roles';
import { registerFormatRoutes } from './formatRoutes';
import { getOutputFiles, type OutputFile } from './outputFiles';
import { PREVIEW_TASK_OPTIONS, previewForm, renderStandardPdf } from './previews';
import { firstPageIndexSchema, outputPreviewSchema, storedOutputSchema } from './schemas';
import { getVisibleOutput, listFormOutputs } from './storedOutputs';

/** The files are PNGs, which are compressed already. */
function createZipFile(baseName: string, files: OutputFile[]): FileContent {
  const entries = Object.fromEntries(files.map(file => [file.fileName, file.content]));
  const content = zipSync(entries, { level: 0 });
  return { fileName: `${baseName}.zip`, contentType: 'application/zip', content };
}

export function registerOutputRoutes(app: App, dependencies: Dependencies): void {
  const { db, workerPool } = dependencies;
  registerFormatRoutes(app, dependencies);

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/forms/{id}/preview',
      operationId: 'previewForm',
      summary: 'Preview a form in a format, or as the standard PDF; stores nothing',
      access: OFFICE_ROLES,
      request: {
        params: idParamsSchema,
        query: z.object({ formatId: z.uuid().optional(), firstPageIndex: firstPageIndexSchema }),
      },
      responses: { 200: jsonResponse(outputPreviewSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const query = context.req.valid('query');
      return context.json(await previewForm(dependencies, context.var.user, id, query), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/forms/{id}/pdf',
      operationId: 'downloadFormPdf',
      summary: 'Download a form as the standard PDF; stores nothing',
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: binaryResponse('application/pdf') },
    }),
    async context => {
      const { id } = context.req.valid('param');
      return sendFile(context, await renderStandardPdf(dependencies, context.var.user, id));
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/forms/{id}/outputs',
      operationId: 'listFormOutputs',
      summary: "List a form's stored outputs that the user may read",
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(z.array(storedOutputSchema)) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      return context.json(await listFormOutputs(db, context.var.user, id), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/outputs/{id}/preview',
      operationId: 'previewOutput',
      summary: 'Preview a stored output',
      access: ALL_ROLES,
      request: {
        params: idParamsSchema,
        query: z.object({ firstPageIndex: firstPageIndexSchema }),
      },
      responses: { 200: jsonResponse(outputPreviewSchema) },
    }),
    async context => {
      const { id } = await getVisibleOutput(db, context.var.user, context.req.valid('param').id);
      const input = {
        files: await getOutputFiles(dependencies, id),
        ...context.req.valid('query'),
      };
      return context.json(await workerPool.run('previewFiles', input, PREVIEW_TASK_OPTIONS), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/outputs/{id}/file',
      operationId: 'downloadOutput',
      summary: 'Download a stored output; several page images come as one ZIP file',
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: binaryResponse('application/octet-stream') },
    }),
    async context => {
      const output = await getVisibleOutput(db, context.var.user, context.req.valid('param').id);
      const files = await getOutputFiles(dependencies, output.id);
      return sendFile(context, files.length > 1 ? createZipFile(output.baseName, files) : files[0]);
    },
  );
}
