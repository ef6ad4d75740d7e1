import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import { CLOUD_DRIVE_ENDPOINTS } from './delivery/oauth/providers';
import { createLogger } from './logger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createWorkerPool, type WorkerPool } from './workers/WorkerPool';

export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: Pool;
  db: Database;
  mailer: Mailer;
  cloudDriveEndpoints: typeof CLOUD_DRIVE_ENDPOINTS;
  workerPool: WorkerPool;
}

/** Opens no connection until a dependency is used. */
export function createDependencies(config: Config, logger = createLogger(config)): Dependencies {
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    pool,
    db: createDatabase(pool),
    mailer: createSmtpMailer(config),
    cloudDriveEndpoints: CLOUD_DRIVE_ENDPOINTS,
    workerPool: createWorkerPool(),
  };
}

export async function closeDependencies({ pool, workerPool }: Dependencies): Promise<void> {
  await workerPool.close();
  await pool.end();
}
