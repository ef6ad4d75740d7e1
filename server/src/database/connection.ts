import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { isDeadlock } from './errors';

const CONNECTION_TIMEOUT_MS = 20_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Marks a parameter that must be a transaction. */
export type Transaction = Database;

export function createPool(config: Config, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners a dropped connection, idle or in use, terminates the process.
  pool.on('error', err => logger.debug({ err }, 'Removed a failed connection from the pool'));
  pool.on('connect', client => {
    client.on('error', err => logger.warn({ err }, 'Database connection failed'));
  });
  return pool;
}

export function createDatabase(client: Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

function memoizeByIdentity<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/**
 * Builds a prepared query once per connection, since building its SQL costs more than running it.
 * Usage: `const selectUser = definePreparedQuery(db => db.select()….prepare('select_user'))`,
 * then `selectUser(db).execute({ userId })`.
 */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  return memoizeByIdentity(buildQuery);
}

const getClientDatabase = memoizeByIdentity<PoolClient, Database>(createDatabase);

async function attemptTransaction<Result>(
  pool: Pool,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await runQueries(getClientDatabase(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * Like `db.transaction`, but keeps each connection's prepared queries. Do not nest it. If PostgreSQL
 * aborts it to resolve a deadlock, `runQueries` runs again, so it must change only the database.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(pool, runQueries);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
