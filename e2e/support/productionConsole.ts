import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { spawnServer, stopProcess, waitForServer } from '../../dev/stack/serverProcess';
import { test as baseTest } from './fixtures';

const BUILD_TIMEOUT_MS = 180_000;

/** Runs a test against the production build of web/, served by a second server process. */
export const test = baseTest.extend<object, { consoleUrl: string }>({
  consoleUrl: [
    async ({ backend }, provide) => {
      const [{ build }, { default: getPort }] = await Promise.all([
        import('vite'),
        import('get-port'),
      ]);
      const outDir = await mkdtemp(path.join(tmpdir(), 'triplicate-console-'));
      const configFile = path.join(ROOT_DIRECTORY, 'web/vite.config.mts');
      await build({ configFile, logLevel: 'warn', build: { outDir, emptyOutDir: true } });

      const port = await getPort();
      const consoleUrl = `http://localhost:${port}`;
      const server = spawnServer({
        ...backend.environment,
        PORT: String(port),
        PROCESS_ROLE: 'api',
        CONSOLE_DIRECTORY: outDir,
      });
      await waitForServer(server, `http://127.0.0.1:${port}`);
      await provide(consoleUrl);
      await stopProcess(server);
      await rm(outDir, { recursive: true });
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  baseURL: ({ consoleUrl }, provide) => provide(consoleUrl),
});
