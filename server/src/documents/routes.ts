import { randomUUID } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import { LIMITS } from '@triplicate/form-engine';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../http/errors';
import { sendFile } from '../http/fileResponse';
import {
  binaryBody,
  binaryResponse,
  defineRoute,
  idParamsSchema,
  jsonBody,
  jsonResponse,
  type App,
} from '../http/route';
import { ADMIN_ROLES, ALL_ROLES } from '../users/roles';
import { findDocumentPdf, findPageImage, storeDocument } from './queries';
import { importedDocumentSchema, pageSelectionSchema } from './schemas';

/** The memory is enough for colour A4 scans at 600 dpi. */
const IMPORT_TASK_OPTIONS = { timeoutMs: 60_000, maxMemoryMb: 640 };

export function registerDocumentRoutes(app: App, { db, workerPool }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'post',
      path: '/documents',
      operationId: 'importDocument',
      summary: 'Import a PDF, JPEG or PNG of a paper form as pages and fields',
      access: ADMIN_ROLES,
      maxBodyBytes: LIMITS.importedPdfBytes,
      request: {
        query: z.object({ fileName: z.string().trim().min(1).max(255) }),
        body: binaryBody('application/octet-stream'),
      },
      responses: { 201: jsonResponse(importedDocumentSchema) },
    }),
    async context => {
      const { fileName } = context.req.valid('query');
      const bytes = new Uint8Array(await context.req.arrayBuffer());
      const result = await workerPool.run('importDocument', bytes, IMPORT_TASK_OPTIONS);
      const id = randomUUID();
      await storeDocument(db, { id, orgId: context.var.user.orgId, fileName }, result);
      return context.json({ id, pages: result.pages, omissions: result.omissions }, 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/documents/{id}/pages/{pageIndex}',
      operationId: 'getDocumentPage',
      summary: 'Download the image of an imported page',
      access: ALL_ROLES,
      request: {
        params: idParamsSchema.extend({
          pageIndex: z.coerce.number<number>().int().min(0).max(LIMITS.importedPdfPages),
        }),
      },
      responses: { 200: binaryResponse('image/jpeg') },
    }),
    async context => {
      const page = context.req.valid('param');
      const content = await findPageImage(db, context.var.user.orgId, page);
      if (!content) {
        throw new NotFoundError(`Document ${page.id} has no pageIndex ${page.pageIndex}`);
      }
      return sendFile(context, { content, contentType: 'image/jpeg' });
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/documents/{id}/export',
      operationId: 'exportDocumentPages',
      summary: 'Download blank pages of an imported document as a PDF',
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(pageSelectionSchema) },
      responses: { 200: binaryResponse('application/pdf') },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const pdfBytes = await findDocumentPdf(db, context.var.user.orgId, id);
      if (!pdfBytes) {
        throw new NotFoundError(`Document ${id} does not exist`);
      }
      const content = await workerPool.run('extractPages', {
        pdfBytes,
        ...context.req.valid('json'),
      });
      return sendFile(context, { content, contentType: 'application/pdf' });
    },
  );
}
