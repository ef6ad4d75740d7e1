import type { Dependencies } from '../dependencies';
import type { App } from '../http/route';

export function registerApprovalRoutes(_app: App, _dependencies: Dependencies): void {}
