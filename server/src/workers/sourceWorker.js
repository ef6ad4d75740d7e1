// Loads the worker from TypeScript source, for tsx and vitest. The build bundles worker.ts instead.
import { register } from 'tsx/esm/api';

register();
const { default: runTask } = await import('./worker.ts');

export default runTask;
