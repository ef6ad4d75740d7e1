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

export function memoizeByIdentity<Key extends object, Value>(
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

export interface LazyTransaction {
  pool: Pool;
  /** Until `beginTransaction` is called, each statement commits by itself and keeps no lock. */
  db: Database;
  /** Call it before taking a lock, and before the first of several writes. It may be repeated. */
  beginTransaction(): Promise<Transaction>;
  hasBegun(): boolean;
}

async function attemptTransaction<Result>(
  pool: Pool,
  runQueries: (transaction: LazyTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = getClientDatabase(client);
  let pendingBegin: Promise<Transaction> | undefined;
  let isConnectionBroken = false;
  try {
    const result = await runQueries({
      pool,
      db,
      beginTransaction: () => (pendingBegin ??= client.query('begin').then(() => db)),
      hasBegun: () => pendingBegin !== undefined,
    });
    if (pendingBegin) {
      await client.query('commit');
    }
    return result;
  } catch (error) {
    // Without a transaction it only warns, and still proves that the connection can be reused.
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Like `runInTransaction`, but work that needs only reads and one write saves two round trips. */
export async function runInLazyTransaction<Result>(
  pool: Pool,
  runQueries: (transaction: LazyTransaction) => Promise<Result>,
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

/**
 * Like `db.transaction`, but keeps each connection's prepared queries. Do not nest it. If PostgreSQL
 * aborts it to resolve a deadlock, `runQueries` runs again, so it must change only the database.
 */
export function runInTransaction<Result>(
  pool: Pool,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInLazyTransaction(pool, async ({ beginTransaction }) =>
    runQueries(await beginTransaction()),
  );
}
