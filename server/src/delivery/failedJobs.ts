import { and, eq, isNotNull, notInArray, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../forms/access';
import { ConflictError, NotFoundError } from '../http/errors';
import { readdressOutput } from '../outputs';
import {
  isWithheldInvoiceCode,
  WITHHELD_INVOICE_CODES,
  WithheldInvoiceError,
} from '../outputs/invoices/WithheldInvoiceError';
import { issueWithheldInvoice } from '../workflows/issueWithheldInvoice';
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

/** If the invoice stays withheld, its alert gets the current cause. */
async function retryWithheldInvoice(
  { db, pool }: Dependencies,
  user: Actor,
  jobId: string,
): Promise<void> {
  try {
    await runInTransaction(pool, transaction => issueWithheldInvoice(transaction, jobId, user.id));
  } catch (error) {
    if (error instanceof WithheldInvoiceError) {
      await db
        .update(deliveryJobs)
        .set({ lastErrorCode: error.code, lastError: error.message })
        .where(eq(deliveryJobs.id, jobId));
    }
    throw error;
  }
}

/** `recipientAddress` corrects the address of an email job; other jobs ignore it. */
export async function resendJob(
  dependencies: Dependencies,
  user: Actor,
  jobId: string,
  recipientAddress?: string,
): Promise<void> {
  const job = await getJob(dependencies.db, user.orgId, jobId);
  if (isWithheldInvoiceCode(job.lastErrorCode)) {
    return retryWithheldInvoice(dependencies, user, jobId);
  }
  return runInTransaction(dependencies.pool, async transaction => {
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

/** Skips withheld invoices, because a follow-up form may have billed the same job. */
export function resendAlerts({ pool }: Dependencies, orgId: string): Promise<number> {
  const isResendable = notInArray(deliveryJobs.lastErrorCode, [...WITHHELD_INVOICE_CODES]);
  return runInTransaction(pool, transaction =>
    restartJobs(transaction, and(isAlertOf(orgId), isResendable)),
  );
}

export async function dismissAlert(db: Database, orgId: string, jobId: string): Promise<void> {
  await getJob(db, orgId, jobId);
  await db
    .update(deliveryJobs)
    .set({ alertDismissedAt: sql`now()` })
    .where(and(eq(deliveryJobs.id, jobId), isAlertOf(orgId)));
}
