import { fileURLToPath } from 'node:url';

// This module is one level below server/, both as source and inside the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const OPENAPI_PATH = fileURLToPath(new URL('../openapi.json', import.meta.url));
export const DEFAULT_CONSOLE_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));
