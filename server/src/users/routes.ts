import { z } from '@hono/zod-openapi';
import { issueAccountCode } from '../auth/accountCodes';
import { runInTransaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ConflictError } from '../http/errors';
import { defineRoute, idParamsSchema, jsonBody, jsonResponse, type App } from '../http/route';
import { deactivateUser, getWorkload, reactivateUser, updateUser } from './management';
import { getUser, insertUser, listUsers, toManagedUser } from './queries';
import { ADMIN_ROLES } from './roles';
import {
  accountCodeSchema,
  deactivationSchema,
  invitationRequestSchema,
  managedUserSchema,
  userUpdateSchema,
  workloadSchema,
} from './schemas';

export function registerUserRoutes(app: App, { db, pool, config }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/users',
      operationId: 'listUsers',
      summary: "List the organisation's users, deactivated ones included",
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(z.object({ users: z.array(managedUserSchema) })) },
    }),
    async context => {
      const users = await listUsers(db, context.var.user.orgId);
      return context.json({ users: users.map(toManagedUser) }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/users',
      operationId: 'inviteUser',
      summary: 'Create a user and email an invitation',
      access: ADMIN_ROLES,
      request: { body: jsonBody(invitationRequestSchema) },
      responses: { 201: jsonResponse(accountCodeSchema) },
    }),
    async context => {
      const { orgId } = context.var.user;
      const invitation = await db.transaction(async transaction => {
        const user = await insertUser(transaction, { ...context.req.valid('json'), orgId });
        return {
          user: toManagedUser(user),
          ...(await issueAccountCode(transaction, config, user)),
        };
      });
      return context.json(invitation, 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/users/{id}/account-code',
      operationId: 'issueAccountCode',
      summary: "Replace a user's invitation or password reset code, and email one",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 201: jsonResponse(accountCodeSchema) },
    }),
    async context => {
      const user = await getUser(db, context.var.user.orgId, context.req.valid('param').id);
      if (!user.active) {
        throw new ConflictError('userDeactivated', `User ${user.id} is deactivated`);
      }
      const code = await db.transaction(transaction => issueAccountCode(transaction, config, user));
      return context.json({ user: toManagedUser(user), ...code }, 201);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/users/{id}/workload',
      operationId: 'getWorkload',
      summary: "Count a user's open forms, routes and pending approvals",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(workloadSchema) },
    }),
    async context => {
      const user = await getUser(db, context.var.user.orgId, context.req.valid('param').id);
      return context.json(await getWorkload(db, user.id), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/users/{id}',
      operationId: 'updateUser',
      summary: "Change a user's name and role, and transfer work that the new role cannot do",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(userUpdateSchema) },
      responses: { 200: jsonResponse(managedUserSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const user = await runInTransaction(pool, transaction =>
        updateUser(transaction, context.var.user, id, context.req.valid('json')),
      );
      return context.json(toManagedUser(user), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/users/{id}/deactivate',
      operationId: 'deactivateUser',
      summary: "Revoke a user's access and transfer their work",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema, body: jsonBody(deactivationSchema) },
      responses: { 200: jsonResponse(managedUserSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const user = await runInTransaction(pool, transaction =>
        deactivateUser(transaction, context.var.user, id, context.req.valid('json')),
      );
      return context.json(toManagedUser(user), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/users/{id}/reactivate',
      operationId: 'reactivateUser',
      summary: "Restore a user's access",
      access: ADMIN_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: jsonResponse(managedUserSchema) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const user = await runInTransaction(pool, transaction =>
        reactivateUser(transaction, context.var.user, id),
      );
      return context.json(toManagedUser(user), 200);
    },
  );
}
