import { and, inArray } from 'drizzle-orm';
import { compress } from 'hono/compress';
import { getAccount } from '../auth/accounts';
import { extendSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { isFormVisibleTo } from '../forms/access';
import { loadFormDetails } from '../forms/details';
import { forms } from '../forms/tables';
import { defineRoute, jsonBody, jsonResponse, type App } from '../http/route';
import { listPublishedTemplates } from '../templates/queries';
import { listUsers, toUser } from '../users/queries';
import { ALL_ROLES } from '../users/roles';
import { getFormManifest, recordSync } from './queries';
import {
  formBatchRequestSchema,
  formBatchSchema,
  formManifestSchema,
  templateManifestSchema,
} from './schemas';

export function registerSyncRoutes(app: App, { db }: Dependencies): void {
  app.use('/sync/*', compress());

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/sync/templates',
      operationId: 'getTemplateManifest',
      summary:
        'List published templates without their definitions, with the account and co-workers',
      access: ALL_ROLES,
      responses: { 200: jsonResponse(templateManifestSchema) },
    }),
    async context => {
      const { user } = context.var;
      const [account, templates, users] = await Promise.all([
        getAccount(db, user),
        listPublishedTemplates(db, user.orgId),
        listUsers(db, user.orgId),
      ]);
      const coworkers = users.filter(({ id, active }) => active && id !== user.id).map(toUser);
      return context.json({ ...account, templates, coworkers }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/sync/forms',
      operationId: 'getFormManifest',
      summary: "List the revisions of the user's forms, record the sync and extend the session",
      access: ALL_ROLES,
      responses: { 200: jsonResponse(formManifestSchema) },
    }),
    async context => {
      const { user } = context.var;
      const [manifest] = await Promise.all([
        getFormManifest(db, user.id),
        recordSync(db, user.id),
        extendSession(db, user.tokenHash),
      ]);
      return context.json(manifest, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/sync/forms/batch',
      operationId: 'getFormBatch',
      summary: 'Download several forms; those that the user may not read are omitted',
      access: ALL_ROLES,
      request: { body: jsonBody(formBatchRequestSchema) },
      responses: { 200: jsonResponse(formBatchSchema) },
    }),
    async context => {
      const { ids } = context.req.valid('json');
      const rows = await db
        .select()
        .from(forms)
        .where(and(inArray(forms.id, ids), isFormVisibleTo(context.var.user)));
      return context.json({ forms: await loadFormDetails(db, rows) }, 200);
    },
  );
}
