import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import { createAuthentication } from './auth/authentication';
import type { Dependencies } from './dependencies';
import { createErrorHandler, throwValidationError } from './http/errorHandler';
import { NotFoundError } from './http/errors';
import type { App, AppEnv } from './http/route';
import { registerApprovalRoutes } from './approvals/routes';
import { registerAttachmentRoutes } from './attachments/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerDeliveryRoutes } from './delivery/routes';
import { registerDispatchRoutes } from './dispatch/routes';
import { registerDocumentRoutes } from './documents/routes';
import { registerFormRoutes } from './forms/routes';
import { registerLookupRoutes } from './lookups/routes';
import { registerOrganisationRoutes } from './organisations/routes';
import { registerOutputRoutes } from './outputs/routes';
import { registerReportRoutes } from './reports/routes';
import { registerSpreadsheetRoutes } from './spreadsheets/routes';
import { registerStarterTemplateRoutes } from './starterTemplates/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTemplateRoutes } from './templates/routes';
import { registerUserRoutes } from './users/routes';
import { registerWorkflowRoutes } from './workflows/routes';

export function createApp(dependencies: Dependencies): App {
  const app = new OpenAPIHono<AppEnv>({ defaultHook: throwValidationError });
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(context => {
    throw new NotFoundError(`No route matches ${context.req.method} ${context.req.path}`);
  });
  // Any origin may call the API: it uses bearer tokens and no cookies.
  app.use(cors({ exposeHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 7200 }));
  app.use(createAuthentication(dependencies.db));

  registerApprovalRoutes(app, dependencies);
  registerAttachmentRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerDeliveryRoutes(app, dependencies);
  registerDispatchRoutes(app, dependencies);
  registerDocumentRoutes(app, dependencies);
  registerFormRoutes(app, dependencies);
  registerLookupRoutes(app, dependencies);
  registerOrganisationRoutes(app, dependencies);
  registerOutputRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
  registerSpreadsheetRoutes(app, dependencies);
  registerStarterTemplateRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerTemplateRoutes(app, dependencies);
  registerUserRoutes(app, dependencies);
  registerWorkflowRoutes(app, dependencies);
  return app;
}
