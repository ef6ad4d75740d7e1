import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors';
import { hashToken } from './sessions';
import { rateLimits } from './tables';

const WINDOW_SECONDS = 15 * 60;

export interface AttemptLimiter {
  /** Counts an attempt before it runs, so that parallel requests cannot exceed the limit. */
  countAttempt(key: string): Promise<void>;
  refundAttempt(key: string): Promise<void>;
}

/** The counters are in PostgreSQL, so all API processes share them. */
export function createAttemptLimiter(
  pool: Pool,
  name: string,
  maxAttempts: number,
): AttemptLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxAttempts,
    duration: WINDOW_SECONDS,
  });
  return {
    async countAttempt(key) {
      try {
        await limiter.consume(hashToken(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        throw new ApiError(
          429,
          'rateLimited',
          `More than ${maxAttempts} attempts in ${WINDOW_SECONDS} seconds`,
          { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
        );
      }
    },
    async refundAttempt(key) {
      await limiter.reward(hashToken(key));
    },
  };
}

/** Runs `attempt` under each limiter and key. Only an attempt that throws stays counted. */
export async function limitFailures<Result>(
  limits: [AttemptLimiter, string][],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (const [limiter, key] of limits) {
    await limiter.countAttempt(key);
  }
  const result = await attempt();
  await Promise.all(limits.map(([limiter, key]) => limiter.refundAttempt(key)));
  return result;
}
