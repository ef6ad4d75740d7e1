import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { isUniqueViolation } from '../database/errors';
import type { Dependencies } from '../dependencies';
import { ConflictError } from '../http/errors';
import {
  type App,
  defineRoute,
  idParamsSchema,
  jsonBody,
  jsonResponse,
  noContentResponse,
} from '../http/route';
import { idSchema, nameSchema } from '../http/schemas';
import { ALL_ROLES, type Role } from '../users/roles';
import { checkLookupImport, prepareLookupImport } from './importLookupList';
import {
  findLookupListUsages,
  getLookupContent,
  getLookupList,
  listLookupLists,
  LOOKUP_LIST_SUMMARY,
} from './queries';
import {
  lookupImportPreviewSchema,
  lookupImportSchema,
  lookupListContentSchema,
  lookupListSchema,
  lookupListUsageSchema,
} from './schemas';
import { lookupLists } from './tables';

const EDITOR_ROLES: readonly Role[] = ['office', 'admin'];

function rethrowNameConflict(error: unknown, name: string): never {
  throw isUniqueViolation(error)
    ? new ConflictError('lookupListNameTaken', `A lookup list with name "${name}" exists`)
    : error;
}

export function registerLookupRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/lookup-lists',
      operationId: 'listLookupLists',
      summary: 'List the lookup lists, without their rows',
      access: ALL_ROLES,
      responses: { 200: jsonResponse(z.array(lookupListSchema)) },
    }),
    async context => context.json(await listLookupLists(db, context.var.user.orgId), 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/lookup-lists/{id}/content',
      operationId: 'getLookupListContent',
      summary: 'Download the rows of a lookup list',
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(lookupListContentSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const { contentHash, columns, rowsJson } = await getLookupContent(
        db,
        context.var.user.orgId,
        id,
      );
      const json = `{"contentHash":"${contentHash}","columns":${JSON.stringify(columns)},"rows":${rowsJson}}`;
      // The route's type expects `context.json`, which would parse and serialise every row again.
      return context.body(json, 200, { 'Content-Type': 'application/json' }) as never;
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/lookup-lists/{id}/usages',
      operationId: 'listLookupListUsages',
      summary: 'List the templates that use a lookup list',
      access: EDITOR_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(z.array(lookupListUsageSchema)) },
    }),
    async context => {
      const { orgId } = context.var.user;
      const list = await getLookupList(db, orgId, context.req.valid('param').id);
      return context.json(await findLookupListUsages(db, orgId, list.id), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/lookup-lists/preview',
      operationId: 'previewLookupImport',
      summary: 'Show how an uploaded spreadsheet would be imported',
      access: EDITOR_ROLES,
      request: {
        body: jsonBody(lookupImportSchema.extend({ replacedListId: idSchema.optional() })),
      },
      responses: { 200: jsonResponse(lookupImportPreviewSchema) },
    }),
    async context => {
      const body = context.req.valid('json');
      const { preview } = await prepareLookupImport(
        dependencies,
        context.var.user,
        body,
        body.replacedListId,
      );
      return context.json(preview, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/lookup-lists',
      operationId: 'createLookupList',
      summary: 'Create a lookup list from an uploaded spreadsheet',
      access: EDITOR_ROLES,
      request: { body: jsonBody(lookupImportSchema.extend({ name: nameSchema })) },
      responses: { 201: jsonResponse(lookupListSchema) },
    }),
    async context => {
      const { user } = context.var;
      const { name, ...request } = context.req.valid('json');
      const preparedImport = await prepareLookupImport(dependencies, user, request);
      checkLookupImport(preparedImport);
      const [list] = await db
        .insert(lookupLists)
        .values({ orgId: user.orgId, name, ...preparedImport.content })
        .returning(LOOKUP_LIST_SUMMARY)
        .catch(error => rethrowNameConflict(error, name));
      return context.json(list, 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/lookup-lists/{id}/content',
      operationId: 'replaceLookupListContent',
      summary: 'Replace the rows of a lookup list with an uploaded spreadsheet',
      access: EDITOR_ROLES,
      request: { params: idParamsSchema, body: jsonBody(lookupImportSchema) },
      responses: { 200: jsonResponse(lookupListSchema) },
    }),
    async context => {
      const { user } = context.var;
      const { id } = context.req.valid('param');
      const preparedImport = await prepareLookupImport(
        dependencies,
        user,
        context.req.valid('json'),
        id,
      );
      checkLookupImport(preparedImport);
      await db
        .update(lookupLists)
        .set({ ...preparedImport.content, updatedAt: new Date() })
        .where(eq(lookupLists.id, id));
      return context.json(await getLookupList(db, user.orgId, id), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'patch',
      path: '/lookup-lists/{id}',
      operationId: 'renameLookupList',
      summary: 'Rename a lookup list',
      access: EDITOR_ROLES,
      request: { params: idParamsSchema, body: jsonBody(z.object({ name: nameSchema })) },
      responses: { 200: jsonResponse(lookupListSchema) },
    }),
    async context => {
      const { name } = context.req.valid('json');
      const list = await getLookupList(db, context.var.user.orgId, context.req.valid('param').id);
      await db
        .update(lookupLists)
        .set({ name })
        .where(eq(lookupLists.id, list.id))
        .catch(error => rethrowNameConflict(error, name));
      return context.json({ ...list, name }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'delete',
      path: '/lookup-lists/{id}',
      operationId: 'deleteLookupList',
      summary: 'Delete a lookup list that no template uses',
      access: EDITOR_ROLES,
      request: { params: idParamsSchema },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const { orgId } = context.var.user;
      const { id } = await getLookupList(db, orgId, context.req.valid('param').id);
      const usages = await findLookupListUsages(db, orgId, id);
      if (usages.length > 0) {
        throw new ConflictError(
          'lookupListInUse',
          `${usages.length} templates use lookup list ${id}`,
          { usages },
        );
      }
      await db.delete(lookupLists).where(eq(lookupLists.id, id));
      return context.body(null, 204);
    },
  );
}
