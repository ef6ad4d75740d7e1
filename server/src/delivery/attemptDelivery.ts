import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { DeliveryError } from './DeliveryError';
import { enqueueAttempt } from './jobQueue';
import { getRetryDelaySeconds } from './retrySchedule';
import { runAttempt } from './runAttempt';
import { sendJob } from './sendJob';
import { deliveryJobs, type DeliveryJobRow } from './tables';

const LEASE_MARGIN_SECONDS = 5;

function getTimeAfter(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

function isQueuedJob(jobId: string): SQL | undefined {
  return and(eq(deliveryJobs.id, jobId), eq(deliveryJobs.status, 'queued'));
}

/** False once the job has been resent, or its lease has expired and another attempt has begun. */
function isCurrentAttempt({ id, attempts }: DeliveryJobRow): SQL | undefined {
  return and(isQueuedJob(id), eq(deliveryJobs.attempts, attempts));
}

/** Counts the attempt and leases the job, so that no other worker sends it at the same time. */
async function claimJob(
  { db, config }: Dependencies,
  jobId: string,
): Promise<DeliveryJobRow | undefined> {
  const [job] = await db
    .update(deliveryJobs)
    .set({
      attempts: sql`${deliveryJobs.attempts} + 1`,
      nextAttemptAt: getTimeAfter(config.DELIVERY_TIMEOUT_SECONDS + LEASE_MARGIN_SECONDS),
    })
    .where(and(isQueuedJob(jobId), lte(deliveryJobs.nextAttemptAt, sql`now()`)))
    .returning();
  return job;
}

/** Schedules a job that could not run now for the time at which it is due. */
export async function requeueDelivery(db: Database, jobId: string): Promise<void> {
  const [job] = await db.select().from(deliveryJobs).where(isQueuedJob(jobId));
  if (job) {
    await enqueueAttempt(db, job);
  }
}

async function recordFailure(
  { pool }: Dependencies,
  job: DeliveryJobRow,
  error: DeliveryError,
): Promise<void> {
  const delaySeconds = error.isPermanent
    ? null
    : getRetryDelaySeconds(job.attempts, error.retryAfterSeconds);
  await runInTransaction(pool, async transaction => {
    const [updatedJob] = await transaction
      .update(deliveryJobs)
      .set({
        lastError: error.message,
        lastErrorCode: error.code,
        ...(delaySeconds === null
          ? { status: 'failed', finishedAt: sql`now()` }
          : { nextAttemptAt: getTimeAfter(delaySeconds) }),
      })
      .where(isCurrentAttempt(job))
      .returning();
    if (updatedJob?.status === 'queued') {
      await enqueueAttempt(transaction, updatedJob);
    }
  });
}

/** Makes one attempt. Every queued delivery keeps a job in the queue, whatever the outcome. */
export async function attemptDelivery(dependencies: Dependencies, jobId: string): Promise<void> {
  const { db, logger } = dependencies;
  const job = await claimJob(dependencies, jobId);
  if (!job) {
    return requeueDelivery(db, jobId);
  }
  const error = await runAttempt(dependencies.config.DELIVERY_TIMEOUT_SECONDS, signal =>
    sendJob(dependencies, job, signal),
  );
  if (error) {
    logger.warn({ jobId, attempts: job.attempts, code: error.code }, 'Delivery attempt failed');
    return recordFailure(dependencies, job, error);
  }
  await db
    .update(deliveryJobs)
    .set({ status: 'sent', finishedAt: sql`now()`, lastError: null, lastErrorCode: null })
    .where(isCurrentAttempt(job));
}
