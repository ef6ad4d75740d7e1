import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../http/errors';
import { sendFile } from '../http/fileResponse';
import {
  binaryBody,
  binaryResponse,
  defineRoute,
  jsonBody,
  jsonResponse,
  noContentResponse,
  type App,
} from '../http/route';
import { ADMIN_ROLES, ALL_ROLES } from '../users/roles';
import { convertLogoToPng, MAX_LOGO_BYTES, replaceLogo } from './logo';
import {
  findOrganisationLogo,
  getOrganisation,
  toOrganisation,
  updateOrganisation,
} from './queries';
import { getRegionalChoices } from './regionalChoices';
import {
  organisationDetailsSchema,
  organisationSchema,
  regionalChoicesSchema,
  setupProgressSchema,
} from './schemas';
import { dismissSetup, getSetupProgress } from './setup';

export function registerOrganisationRoutes(app: App, { db }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'get',
      path: '/organisation',
      operationId: 'getOrganisation',
      summary: "Get the user's organisation",
      access: ALL_ROLES,
      responses: { 200: jsonResponse(organisationSchema) },
    }),
    async context =>
      context.json(toOrganisation(await getOrganisation(db, context.var.user.orgId)), 200),
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/organisation',
      operationId: 'updateOrganisation',
      summary: "Replace the organisation's details",
      access: ADMIN_ROLES,
      request: { body: jsonBody(organisationDetailsSchema) },
      responses: { 200: jsonResponse(organisationSchema) },
    }),
    async context => {
      const details = context.req.valid('json');
      const organisation = await updateOrganisation(db, context.var.user.orgId, details);
      return context.json(toOrganisation(organisation), 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/organisation/logo',
      operationId: 'getLogo',
      summary: "Download the organisation's logo",
      access: ALL_ROLES,
      responses: { 200: binaryResponse('image/png') },
    }),
    async context => {
      const { orgId } = context.var.user;
      const content = await findOrganisationLogo(db, orgId);
      if (!content) {
        throw new NotFoundError(`Organisation ${orgId} has no logo`);
      }
      return sendFile(context, { content, contentType: 'image/png', fileName: 'logo.png' });
    },
  );

  app.openapi(
    defineRoute({
      method: 'put',
      path: '/organisation/logo',
      operationId: 'uploadLogo',
      summary: "Replace the organisation's logo",
      access: ADMIN_ROLES,
      maxBodyBytes: MAX_LOGO_BYTES,
      request: { body: binaryBody('image/png', 'image/jpeg', 'application/octet-stream') },
      responses: { 204: noContentResponse },
    }),
    async context => {
      const png = await convertLogoToPng(Buffer.from(await context.req.arrayBuffer()));
      await replaceLogo(db, context.var.user.orgId, png);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'delete',
      path: '/organisation/logo',
      operationId: 'deleteLogo',
      summary: "Remove the organisation's logo",
      access: ADMIN_ROLES,
      responses: { 204: noContentResponse },
    }),
    async context => {
      await replaceLogo(db, context.var.user.orgId, null);
      return context.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/organisation/regional-choices',
      operationId: 'getRegionalChoices',
      summary: 'List the time zones, currencies and locales to choose from',
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(regionalChoicesSchema) },
    }),
    context => context.json(getRegionalChoices(), 200),
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/organisation/setup',
      operationId: 'getSetupProgress',
      summary: 'Get the state of the first-run checklist',
      access: ADMIN_ROLES,
      responses: { 200: jsonResponse(setupProgressSchema) },
    }),
    async context => context.json(await getSetupProgress(db, context.var.user), 200),
  );

  app.openapi(
    defineRoute({
      method: 'post',
      path: '/organisation/setup/dismiss',
      operationId: 'dismissSetup',
      summary: 'Hide the first-run checklist for all administrators',
      access: ADMIN_ROLES,
      responses: { 204: noContentResponse },
    }),
    async context => {
      await dismissSetup(db, context.var.user.orgId);
      return context.body(null, 204);
    },
  );
}
