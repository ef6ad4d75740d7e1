import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ApiResponse } from '../../src/services/api/ApiClient';
import type { Catalog, FormDetail, LoginResponse, Schemas } from '../../src/services/api/apiTypes';
import { matchesArchiveSearch } from '../../src/utils/archiveFilters';
import { applyOperation, type FormOperation } from './formWrites';
import {
  isOpen,
  Refusal,
  toFormDetail,
  toUser,
  type MemoryDatabase,
  type MemoryUser,
} from './MemoryDatabase';

export type MemoryApp = Hono<{ Variables: { user: MemoryUser; token: string } }>;

export function createErrorResponse({ status, code, message, details }: Refusal): Response {
  return Response.json({ code, message, details } satisfies Schemas['ErrorResponse'], { status });
}

function toRevision({ id, syncRev }: FormDetail): Schemas['FormRevision'] {
  return { id, syncRev };
}

function addAccountRoutes(app: MemoryApp, database: MemoryDatabase): void {
  const { organisation, users, usersByToken } = database;

  app.post('/auth/login', async context => {
    const { email, password } = await context.req.json<Schemas['LoginRequest']>();
    const user = users.find(
      item => item.email === email.toLowerCase() && item.password === password,
    );
    if (!user) {
      throw new Refusal(401, 'invalidCredentials');
    }
    const token = randomUUID();
    usersByToken.set(token, user);
    return context.json({ token, user: toUser(user), organisation } satisfies LoginResponse);
  });

  app.use(async (context, next) => {
    const token = context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
    const user = usersByToken.get(token);
    if (!user) {
      throw new Refusal(401, 'unauthorized');
    }
    context.set('token', token);
    context.set('user', user);
    await next();
  });

  app.post('/auth/logout', context => {
    usersByToken.delete(context.var.token);
    return context.body(null, 204);
  });
}

function addTemplateRoutes(app: MemoryApp, database: MemoryDatabase): void {
  app.get('/sync/templates', context => {
    const latestVersions = new Map(
      database.templates.map(({ id, version, name, description }) => [
        id,
        { id, version, name, description },
      ]),
    );
    return context.json({
      user: toUser(context.var.user),
      organisation: database.organisation,
      templates: [...latestVersions.values()],
      coworkers: database.users.filter(user => user !== context.var.user).map(toUser),
    } satisfies Catalog);
  });

  app.get('/templates/:id/versions/:version', context => {
    const path = context.req.param();
    const { id, version, name, definition } = database.getTemplate(path.id, Number(path.version));
    return context.json({ id, version, name, definition } satisfies Schemas['TemplateVersion']);
  });
}

function addFormRoutes(app: MemoryApp, database: MemoryDatabase): void {
  app.get('/sync/forms', context => {
    const { user } = context.var;
    const open = database
      .listReadableForms(user)
      .filter(form => isOpen(form) && form.assigneeId === user.id);
    const submitted = database
      .listSubmittedForms(user)
      .filter(form => form.participantIds.has(user.id));
    return context.json({
      open: open.map(toRevision),
      submitted: submitted.slice(0, 200).map(toRevision),
    } satisfies Schemas['FormManifest']);
  });

  app.post('/sync/forms/batch', async context => {
    const { ids } = await context.req.json<Schemas['FormBatchRequest']>();
    const forms = database.listReadableForms(context.var.user).filter(({ id }) => ids.includes(id));
    return Response.json({ forms: forms.map(toFormDetail) } satisfies Schemas['FormBatch']);
  });

  // The archive has one page here, filtered only by template and text.
  app.get('/forms', context => {
    const { templateId, search = '' } = context.req.query();
    const forms = database
      .listSubmittedForms(context.var.user)
      .filter(form => !templateId || form.templateId === templateId)
      .filter(form => matchesArchiveSearch(form, search))
      .map(form => ({
        ...toFormDetail(form),
        templateName: database.getTemplate(form.templateId, form.templateVersion).name,
        submittedAt: form.submittedAt ?? form.updatedAt,
        submittedByName: form.ownerName,
      }));
    return Response.json({ forms, nextCursor: null } satisfies ApiResponse<'get', '/forms'>);
  });

  app.get('/forms/:id', context => {
    const form = database.getForm(context.req.param('id'));
    if (!database.listReadableForms(context.var.user).includes(form)) {
      throw new Refusal(404, 'notFound');
    }
    return Response.json(toFormDetail(form));
  });

  for (const kind of ['save', 'submit', 'handover', 'delete']) {
    app.post(`/forms/:id/${kind}`, async context => {
      const operation = { kind, body: await context.req.json() } as FormOperation;
      const formId = context.req.param('id');
      return context.json(applyOperation(database, context.var.user, formId, operation));
    });
  }
}

function addAttachmentRoutes(app: MemoryApp, { attachments }: MemoryDatabase): void {
  app.post('/attachments', async context => {
    const { id, formId, kind } = context.req.query();
    const bytes = new Uint8Array(await context.req.arrayBuffer());
    const contentType = kind === 'photo' ? 'image/jpeg' : 'application/json';
    attachments.set(id, attachments.get(id) ?? { formId, contentType, bytes });
    return context.json({ remoteKey: id } satisfies Schemas['UploadResult']);
  });

  app.get('/attachments/:id', context => {
    const attachment = attachments.get(context.req.param('id'));
    if (!attachment) {
      throw new Refusal(404, 'notFound');
    }
    return context.body(attachment.bytes, 200, { 'Content-Type': attachment.contentType });
  });
}

export function createRoutes(database: MemoryDatabase): MemoryApp {
  const app: MemoryApp = new Hono();
  app.use(cors());
  addAccountRoutes(app, database);
  addTemplateRoutes(app, database);
  addFormRoutes(app, database);
  addAttachmentRoutes(app, database);
  app.notFound(() => createErrorResponse(new Refusal(404, 'notFound')));
  app.onError(error => {
    if (error instanceof Refusal) {
      return createErrorResponse(error);
    }
    throw error;
  });
  return app;
}
