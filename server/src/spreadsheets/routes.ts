import { z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies';
import { type App, binaryBody, defineRoute, jsonResponse } from '../http/route';
import { OFFICE_ROLES } from '../users/roles';
import { spreadsheetUploadSchema } from './schemas';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';
import { storeUpload } from './uploads';

export function registerSpreadsheetRoutes(app: App, { db, workerPool }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'post',
      path: '/spreadsheets',
      operationId: 'uploadSpreadsheet',
      summary: 'Upload a CSV or XLSX file for bulk dispatch or a lookup list',
      access: OFFICE_ROLES,
      maxBodyBytes: SPREADSHEET_LIMITS.maxByteCount,
      request: {
        query: z.object({ fileName: z.string().trim().min(1).max(255) }),
        body: binaryBody('application/octet-stream'),
      },
      responses: { 201: jsonResponse(spreadsheetUploadSchema) },
    }),
    async context => {
      const { fileName } = context.req.valid('query');
      const bytes = Buffer.from(await context.req.arrayBuffer());
      await workerPool.run('checkSpreadsheet', bytes);
      const id = await storeUpload(db, { userId: context.var.user.id, fileName, bytes });
      return context.json({ id, fileName }, 201);
    },
  );
}
