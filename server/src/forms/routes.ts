import type { Dependencies } from '../dependencies';
import type { App } from '../http/route';

export function registerFormRoutes(_app: App, _dependencies: Dependencies): void {}
