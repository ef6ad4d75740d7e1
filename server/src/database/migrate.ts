import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from '../jobs/jobLogger';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase({
  pool,
  logger,
}: Pick<Dependencies, 'pool' | 'logger'>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('triplicate_migrations'))`);
    await migrateJobQueue({ pgPool: pool, logger: createJobLogger(logger) });
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
