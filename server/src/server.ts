import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { migrateDatabase } from './database/migrate';
import { closeDependencies, type Dependencies } from './dependencies';
import { registerHealthRoutes } from './health/routes';
import { createBaseApp } from './http/baseApp';
import type { App } from './http/route';
import { startWorker } from './jobs/worker';

/** Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CLOSE_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  /** Settles if the worker ends by itself; the process should then exit and be restarted. */
  workerExit: Promise<void> | null;
  /** Stops accepting work, waits for running requests and jobs, and closes the dependencies. */
  stopServer(): Promise<void>;
}

function createHealthApp(dependencies: Dependencies): App {
  const app = createBaseApp(dependencies.logger);
  registerHealthRoutes(app, dependencies);
  return app;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { config, logger } = dependencies;
  await migrateDatabase(dependencies);

  const app = (config.PROCESS_ROLE === 'worker' ? createHealthApp : createApp)(dependencies);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const worker = config.PROCESS_ROLE === 'api' ? null : await startWorker(dependencies);
  logger.info({ port, role: config.PROCESS_ROLE }, 'Listening');

  return {
    port,
    workerExit: worker?.promise ?? null,
    async stopServer() {
      // `close` leaves a connection open if it becomes idle only afterwards.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CLOSE_INTERVAL_MS);
      await Promise.all([once(httpServer.close(), 'close'), worker?.stop()]);
      clearInterval(timer);
      await closeDependencies(dependencies);
    },
  };
}
