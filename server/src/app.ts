import { cors } from 'hono/cors';
import { createAuthentication } from './auth/authentication';
import type { Dependencies } from './dependencies';
import { createBaseApp } from './http/baseApp';
import type { App } from './http/route';
import { registerApprovalRoutes } from './approvals/routes';
import { registerAttachmentRoutes } from './attachments/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerConsoleRoutes } from './console/routes';
import { registerDeliveryRoutes } from './delivery/routes';
import { registerDispatchRoutes } from './dispatch/routes';
import { registerDocumentRoutes } from './documents/routes';
import { registerFormRoutes } from './forms/routes';
import { registerHealthRoutes } from './health/routes';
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
  const app = createBaseApp(dependencies.logger);
  // Any origin may call the API: it uses bearer tokens and no cookies.
  app.use(cors({ exposeHeaders: ['Content-Disposition', 'X-Request-Id'], maxAge: 7200 }));
  app.use(createAuthentication(dependencies.db));

  registerApprovalRoutes(app, dependencies);
  registerAttachmentRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerConsoleRoutes(app, dependencies);
  registerDeliveryRoutes(app, dependencies);
  registerDispatchRoutes(app, dependencies);
  registerDocumentRoutes(app, dependencies);
  registerFormRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
  registerLookupRoutes(app, dependencies);
  registerOrganisationRoutes(app, dependencies);
  registerOutputRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
  registerSpreadsheetRoutes(app, dependencies);
  registerStarterTemplateRoutes(app);
  registerSyncRoutes(app, dependencies);
  registerTemplateRoutes(app, dependencies);
  registerUserRoutes(app, dependencies);
  registerWorkflowRoutes(app, dependencies);
  return app;
}
