import { and, DrizzleQueryError, eq, lte, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { forms } from '../forms/tables';
import { organisations } from '../organisations/tables';
import { getOutputFiles } from '../outputs';
import { invoices, outputFormats } from '../outputs/tables';
import { templates } from '../templates/tables';
import { DeliveryError } from './DeliveryError';
import { enqueueAttempt } from './jobQueue';
import { getRetryDelaySeconds, MAX_ATTEMPT_COUNT } from './retrySchedule';
import type { DeliveryFile } from './senders/types';
import { runAttempt, sendToTarget } from './sendToTarget';
import { deliveryJobs, deliveryTargets, type DeliveryJobRow } from './tables';

const LEASE_MARGIN_SECONDS = 5;

function getTimeAfter(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

function isQueuedJob(jobId: string): SQL | undefined {
  return and(eq(deliveryJobs.id, jobId), eq(deliveryJobs.status, 'queued'));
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

async function loadFiles(dependencies: Dependencies, outputId: string): Promise<DeliveryFile[]> {
  try {
    return await getOutputFiles(dependencies, outputId);
  } catch (error) {
    if (error instanceof DrizzleQueryError) {
      throw error;
    }
    dependencies.logger.error({ err: error, outputId }, 'Rendering failed');
    throw new DeliveryError('renderingFailed', `output ${outputId} failed; see the server log`);
  }
}

async function sendJob(
  dependencies: Dependencies,
  job: DeliveryJobRow,
  signal: AbortSignal,
): Promise<void> {
  if (job.attempts > MAX_ATTEMPT_COUNT) {
    throw new DeliveryError('timeout', 'the last attempt was interrupted before it finished');
  }
  const [{ target, organisation, form, ...names }] = await dependencies.db
    .select({
      target: deliveryTargets,
      organisation: { name: organisations.name, email: organisations.email },
      form: { title: forms.title, workOrder: forms.workOrder },
      templateName: templates.name,
      formatName: outputFormats.name,
      invoiceNumber: invoices.number,
    })
    .from(forms)
    .innerJoin(templates, eq(templates.id, forms.templateId))
    .innerJoin(organisations, eq(organisations.id, forms.orgId))
    .innerJoin(deliveryTargets, eq(deliveryTargets.id, job.targetId))
    .innerJoin(outputFormats, eq(outputFormats.id, job.formatId))
    .leftJoin(invoices, and(eq(invoices.formId, forms.id), eq(outputFormats.kind, 'invoice')))
    .where(eq(forms.id, job.formId));
  const delivery = {
    id: job.id,
    formId: job.formId,
    recipientAddress: job.recipientAddress,
    files: await loadFiles(dependencies, job.outputId),
    organisationName: organisation.name,
    replyAddress: organisation.email || null,
    ...names,
    formTitle: form.title ?? '',
    workOrder: form.workOrder ?? '',
  };
  await sendToTarget(dependencies, target, delivery, signal);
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
      // A higher count means that the lease expired and another attempt has taken over.
      .where(and(isQueuedJob(job.id), eq(deliveryJobs.attempts, job.attempts)))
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
    .where(eq(deliveryJobs.id, jobId));
}
