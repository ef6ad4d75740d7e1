import { Readable } from 'node:stream';
import { z } from '@hono/zod-openapi';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { sendFile } from '../http/fileResponse';
import {
  type App,
  binaryResponse,
  defineRoute,
  idParamsSchema,
  jsonBody,
  jsonResponse,
  noContentResponse,
} from '../http/route';
import { nameSchema } from '../http/schemas';
import { templates } from '../templates/tables';
import type { Role } from '../users/roles';
import { describeColumn } from './columns';
import { generateCsv } from './csv';
import { exportPdf } from './exportPdf';
import { getReportCatalog, resolveReport } from './resolveReport';
import { getSavedReport, listSavedReports } from './savedReports';
import {
  reportCatalogSchema,
  reportDefinitionSchema,
  reportPreviewSchema,
  reportTemplateSchema,
  savedReportInputSchema,
  savedReportSchema,
} from './schemas';
import { summarizeReport } from './summary';
import { savedReports } from './tables';

const REPORT_ROLES: readonly Role[] = ['office', 'admin'];
const PREVIEW_LINE_COUNT = 50;

const exportRequestSchema = z.object({
  definition: reportDefinitionSchema,
  format: z.enum(['csv', 'pdf']),
  name: nameSchema.optional().describe("The template's name by default"),
});

function registerRunRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/reports/templates',
      operationId: 'listReportTemplates',
      summary: 'List the templates that have been published',
      access: REPORT_ROLES,
      responses: { 200: jsonResponse(z.array(reportTemplateSchema)) },
    }),
    async context => {
      const reportTemplates = await db
        .select({
          id: templates.id,
          name: templates.name,
          isRetired: sql<boolean>`${templates.status} = 'retired'`,
        })
        .from(templates)
        .where(and(eq(templates.orgId, context.var.user.orgId), isNotNull(templates.latestVersion)))
        .orderBy(templates.status, sql`lower(${templates.name})`);
      return context.json(reportTemplates, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/reports/templates/{id}/columns',
      operationId: 'getReportCatalog',
      summary: 'List the report columns of all versions of a template',
      access: REPORT_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(reportCatalogSchema) },
    }),
    async context => {
      const { columns, tables } = await getReportCatalog(
        db,
        context.var.user.orgId,
        context.req.valid('param').id,
      );
      return context.json({ columns: columns.map(describeColumn), tables }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/reports/preview',
      operationId: 'previewReport',
      summary: 'Get the first lines, the totals and the chart of a report',
      access: REPORT_ROLES,
      request: { body: jsonBody(reportDefinitionSchema) },
      responses: { 200: jsonResponse(reportPreviewSchema) },
    }),
    async context => {
      const report = await resolveReport(db, context.var.user.orgId, context.req.valid('json'));
      return context.json(await summarizeReport(db, report, PREVIEW_LINE_COUNT), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/reports/export',
      operationId: 'exportReport',
      summary: 'Download a report as CSV or PDF',
      access: REPORT_ROLES,
      request: { body: jsonBody(exportRequestSchema) },
      responses: { 200: binaryResponse('text/csv', 'application/pdf') },
    }),
    async context => {
      const { definition, format, name } = context.req.valid('json');
      const report = await resolveReport(db, context.var.user.orgId, definition);
      const title = name ?? report.templateName;
      const baseName = [title, report.range.from, report.range.to].filter(Boolean).join(' ');
      const fileName = `${baseName.replace(/[\\/:*?"<>|]/g, '-')}.${format}`;
      if (format === 'pdf') {
        return sendFile(context, {
          content: await exportPdf(dependencies, report, title),
          contentType: 'application/pdf',
          fileName,
        });
      }
      const content = Readable.toWeb(
        Readable.from(generateCsv(db, report), { objectMode: false }),
      ) as ReadableStream;
      return sendFile(context, { content, contentType: 'text/csv; charset=utf-8', fileName });
    },
  );
}

function registerSavedReportRoutes(app: App, { db }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/reports',
      operationId: 'listSavedReports',
      summary: 'List the saved reports',
      access: REPORT_ROLES,
      responses: { 200: jsonResponse(z.array(savedReportSchema)) },
    }),
    async context => context.json(await listSavedReports(db, context.var.user.orgId), 200),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/reports',
      operationId: 'createSavedReport',
      summary: 'Save a report definition',
      access: REPORT_ROLES,
      request: { body: jsonBody(savedReportInputSchema) },
      responses: { 201: jsonResponse(savedReportSchema) },
    }),
    async context => {
      const { orgId } = context.var.user;
      const input = context.req.valid('json');
      const { templateId } = await resolveReport(db, orgId, input.definition);
      const [{ id }] = await db
        .insert(savedReports)
        .values({ ...input, orgId, templateId })
        .returning();
      return context.json(await getSavedReport(db, orgId, id), 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/reports/{id}',
      operationId: 'updateSavedReport',
      summary: 'Change a saved report',
      access: REPORT_ROLES,
      request: { params: idParamsSchema, body: jsonBody(savedReportInputSchema) },
      responses: { 200: jsonResponse(savedReportSchema) },
    }),
    async context => {
      const { orgId } = context.var.user;
      const input = context.req.valid('json');
      const { id } = await getSavedReport(db, orgId, context.req.valid('param').id);
      const { templateId } = await resolveReport(db, orgId, input.definition);
      await db
        .update(savedReports)
        .set({ ...input, templateId, updatedAt: new Date() })
        .where(eq(savedReports.id, id));
      return context.json(await getSavedReport(db, orgId, id), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'delete',
      path: '/reports/{id}',
      operationId: 'deleteSavedReport',
      summary: 'Delete a saved report',
      access: REPORT_ROLES,
      request: { params: idParamsSchema },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { id } = await getSavedReport(
        db,
        context.var.user.orgId,
        context.req.valid('param').id,
      );
      await db.delete(savedReports).where(eq(savedReports.id, id));
      return context.body(null, 204);
    },
  );
}

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  registerRunRoutes(app, dependencies);
  registerSavedReportRoutes(app, dependencies);
}
