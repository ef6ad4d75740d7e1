import type { Dependencies } from '../dependencies';
import type { App } from '../http/route';
import { registerJobRoutes } from './jobRoutes';
import { registerOAuthRoutes } from './oauth/routes';
import { registerTargetRoutes } from './targetRoutes';

export function registerDeliveryRoutes(app: App, dependencies: Dependencies): void {
  registerTargetRoutes(app, dependencies);
  registerOAuthRoutes(app, dependencies);
  registerJobRoutes(app, dependencies);
}
