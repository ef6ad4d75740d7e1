import { runCommand } from './commands/runCommand';
import { parseConfig } from './config';
import { createDependencies } from './dependencies';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const dependencies = createDependencies(parseConfig(process.env));
  const { logger } = dependencies;
  // graphile-worker does not await the query that records a job's result, so a dropped connection
  // would end the process. Job recovery frees the lock that is left behind.
  process.on('unhandledRejection', err => logger.error({ err }, 'Unhandled rejection'));
  const server = await startServer(dependencies);

  const signal = await new Promise((resolve, reject) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    server.workerExit?.then(() => reject(new Error('The job worker stopped')), reject);
  });
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    logger.error(`Requests or jobs still running after ${SHUTDOWN_TIMEOUT_MS} ms; exiting`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stopServer();
  process.exit(0);
});
