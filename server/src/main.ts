import { serve } from '@hono/node-server';
import { createApp } from './app';
import { parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { createDependencies } from './dependencies';
import { startWorker } from './jobs/worker';

const config = parseConfig(process.env);
const dependencies = createDependencies(config);
await migrateDatabase(dependencies);
if (config.PROCESS_ROLE !== 'api') {
  await startWorker(dependencies);
}
if (config.PROCESS_ROLE !== 'worker') {
  serve({ fetch: createApp(dependencies).fetch, hostname: config.HOST, port: config.PORT }, info =>
    dependencies.logger.info({ port: info.port }, 'Listening'),
  );
}
