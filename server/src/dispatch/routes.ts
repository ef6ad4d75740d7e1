import { createInitialValues } from '@triplicate/form-engine';
import { runInTransaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { createAssignedForms, reassignForms, recallForms, setDueDate } from '../forms/assignments';
import { type App, defineRoute, jsonBody, jsonResponse, noContentResponse } from '../http/route';
import { getOrganisation } from '../organisations/queries';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { OFFICE_ROLES } from '../users/roles';
import {
  assignmentResultsSchema,
  assignmentSchema,
  dueDateChangeSchema,
  formSelectionSchema,
  newJobSchema,
} from './assignmentSchemas';
import { getBoardOverview, getBoardPage } from './board';
import {
  boardFilterSchema,
  boardOverviewSchema,
  boardPageSchema,
  boardQuerySchema,
} from './boardSchemas';
import { confirmBulkDispatch, previewBulkDispatch } from './bulkDispatch';
import {
  bulkDispatchConfirmationSchema,
  bulkDispatchPreviewSchema,
  bulkDispatchResultSchema,
  bulkDispatchSchema,
} from './bulkSchemas';
import { getPublishedVersion } from './getPublishedVersion';
import { getToday } from './getToday';

function registerBoardRoutes(app: App, { db }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/dispatch/forms',
      operationId: 'listDispatchForms',
      summary: "List the organisation's assigned forms or possible duplicates by due date",
      access: OFFICE_ROLES,
      request: { query: boardQuerySchema },
      responses: { 200: jsonResponse(boardPageSchema) },
    }),
    async context =>
      context.json(await getBoardPage(db, context.var.user.orgId, context.req.valid('query')), 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/dispatch/overview',
      operationId: 'getDispatchOverview',
      summary: 'Count open forms per person and per state',
      access: OFFICE_ROLES,
      request: { query: boardFilterSchema },
      responses: { 200: jsonResponse(boardOverviewSchema) },
    }),
    async context =>
      context.json(
        await getBoardOverview(db, context.var.user.orgId, context.req.valid('query')),
        200,
      ),
  );
}

function registerAssignmentRoutes(app: App, { db, pool }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'post',
      path: '/dispatch/forms',
      operationId: 'createJob',
      summary: 'Create a pre-filled form for someone',
      access: OFFICE_ROLES,
      request: { body: jsonBody(newJobSchema) },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { user } = context.var;
      const { templateId, ...job } = context.req.valid('json');
      const { version: templateVersion } = await getPublishedVersion(db, user.orgId, templateId);
      const template = await getCompiledTemplate(db, {
        orgId: user.orgId,
        templateId,
        templateVersion,
      });
      const today = job.dueDate ?? getToday(await getOrganisation(db, user.orgId));
      const values = {
        ...createInitialValues(template, { now: new Date().toISOString(), today }),
        ...job.values,
      };
      await runInTransaction(pool, transaction =>
        createAssignedForms(transaction, user, { templateId, templateVersion }, [
          { ...job, values },
        ]),
      );
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/dispatch/assign',
      operationId: 'assignForms',
      summary: "Assign the caller's drafts, or reassign open forms",
      access: OFFICE_ROLES,
      request: { body: jsonBody(assignmentSchema) },
      responses: { 200: jsonResponse(assignmentResultsSchema) },
    }),
    async context => {
      const { formIds, ...assignment } = context.req.valid('json');
      const results = await runInTransaction(pool, transaction =>
        reassignForms(transaction, context.var.user, formIds, assignment),
      );
      return context.json(results, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/dispatch/recall',
      operationId: 'recallForms',
      summary: 'Turn assignments that nobody has worked on into drafts of the caller',
      access: OFFICE_ROLES,
      request: { body: jsonBody(formSelectionSchema) },
      responses: { 200: jsonResponse(assignmentResultsSchema) },
    }),
    async context => {
      const { formIds } = context.req.valid('json');
      const results = await runInTransaction(pool, transaction =>
        recallForms(transaction, context.var.user, formIds),
      );
      return context.json(results, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/dispatch/due-date',
      operationId: 'setDueDate',
      summary: 'Set or remove the due date of open forms',
      access: OFFICE_ROLES,
      request: { body: jsonBody(dueDateChangeSchema) },
      responses: { 200: jsonResponse(assignmentResultsSchema) },
    }),
    async context => {
      const { formIds, dueDate } = context.req.valid('json');
      const results = await runInTransaction(pool, transaction =>
        setDueDate(transaction, context.var.user, formIds, dueDate),
      );
      return context.json(results, 200);
    },
  );
}

function registerBulkRoutes(app: App, dependencies: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'post',
      path: '/dispatch/batches/preview',
      operationId: 'previewBulkDispatch',
      summary: 'Show the jobs, problems and repeats of an uploaded spreadsheet',
      access: OFFICE_ROLES,
      request: { body: jsonBody(bulkDispatchSchema) },
      responses: { 200: jsonResponse(bulkDispatchPreviewSchema) },
    }),
    async context =>
      context.json(
        await previewBulkDispatch(dependencies, context.var.user, context.req.valid('json')),
        200,
      ),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/dispatch/batches',
      operationId: 'confirmBulkDispatch',
      summary: 'Create the jobs of a preview',
      access: OFFICE_ROLES,
      request: { body: jsonBody(bulkDispatchConfirmationSchema) },
      responses: { 200: jsonResponse(bulkDispatchResultSchema) },
    }),
    async context => {
      const jobCount = await confirmBulkDispatch(
        dependencies,
        context.var.user,
        context.req.valid('json'),
      );
      return context.json({ jobCount }, 200);
    },
  );
}

export function registerDispatchRoutes(app: App, dependencies: Dependencies): void {
  registerBoardRoutes(app, dependencies);
  registerAssignmentRoutes(app, dependencies);
  registerBulkRoutes(app, dependencies);
}
