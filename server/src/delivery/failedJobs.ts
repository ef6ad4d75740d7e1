import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ConflictError, NotFoundError } from '../http/errors';
import { readdressOutput } from '../outputs';
import { isAlertOf } from './deliveryLog';
import { enqueueAttempt } from './jobQueue';
import { deliveryJobs, type DeliveryJobRow } from './tables';

async function getJob(db: Database, orgId: string, jobId: string): Promise<DeliveryJobRow> {
  const [job] = await db
    .select()
    .from(deliveryJobs)
    .where(and(eq(deliveryJobs.id, jobId), eq(deliveryJobs.orgId, orgId)));
  if (!job) {
    throw new NotFoundError(`Delivery job ${jobId} does not exist`);
  }
  return job;
}

/** Restarts the jobs that meet `condition` and whose last attempt failed. Returns their count. */
async function restartJobs(
  transaction: Transaction,
  condition: SQL | undefined,
  correction?: Pick<DeliveryJobRow, 'recipientAddress' | 'outputId'>,
): Promise<number> {
  const jobs = await transaction
    .update(deliveryJobs)
    .set({
      status: 'queued',
      attempts: 0,
      lastError: null,
      lastErrorCode: null,
      nextAttemptAt: sql`now()`,
      finishedAt: null,
      alertDismissedAt: null,
      ...correction,
    })
    .where(and(condition, isNotNull(deliveryJobs.lastErrorCode)))
    .returning();
  for (const job of jobs) {
    await enqueueAttempt(transaction, job);
  }
  return jobs.length;
}

/** `recipientAddress` corrects the address of an email job; other jobs ignore it. */
export function resendJob(
  { pool }: Dependencies,
  orgId: string,
  jobId: string,
  recipientAddress?: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const job = await getJob(transaction, orgId, jobId);
    const address = job.recipientAddress === null ? undefined : recipientAddress?.toLowerCase();
    const correction =
      address === undefined
        ? undefined
        : {
            recipientAddress: address,
            outputId: await readdressOutput(transaction, job.outputId, address),
          };
    if ((await restartJobs(transaction, eq(deliveryJobs.id, jobId), correction)) === 0) {
      throw new ConflictError('deliveryNotFailed', `Delivery job ${jobId} has no failed attempt`);
    }
  });
}

export function resendAlerts({ pool }: Dependencies, orgId: string): Promise<number> {
  return runInTransaction(pool, transaction => restartJobs(transaction, isAlertOf(orgId)));
}

export async function dismissAlert(db: Database, orgId: string, jobId: string): Promise<void> {
  await getJob(db, orgId, jobId);
  await db
    .update(deliveryJobs)
    .set({ alertDismissedAt: sql`now()` })
    .where(and(eq(deliveryJobs.id, jobId), isAlertOf(orgId)));
}
