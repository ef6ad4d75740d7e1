import type { Dependencies } from '../dependencies';
import type { App } from '../http/route';

export function registerTemplateRoutes(_app: App, _dependencies: Dependencies): void {}
