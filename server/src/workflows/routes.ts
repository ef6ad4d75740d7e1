import type { Dependencies } from '../dependencies';
import type { App } from '../http/route';

export function registerWorkflowRoutes(_app: App, _dependencies: Dependencies): void {}
