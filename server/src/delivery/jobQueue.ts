import { and, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import { enqueueJob } from '../jobs/enqueueJob';
import type { InvoiceOutcome } from '../outputs';
import { outputFormats, outputs } from '../outputs/tables';
import { deliveryJobs, type DeliveryJobRow, type NewDeliveryJob } from './tables';

export const DELIVERY_TASK = 'deliverOutput';

const ARCHIVE_TARGET_KEY = 'archive';

/** The job's flag names its target, so that a worker can skip the jobs of a busy target. */
export function enqueueAttempt(
  db: Database,
  { id, targetId, nextAttemptAt }: Pick<DeliveryJobRow, 'id' | 'targetId' | 'nextAttemptAt'>,
): Promise<void> {
  const targetKey = targetId ?? ARCHIVE_TARGET_KEY;
  return enqueueJob(
    db,
    DELIVERY_TASK,
    { jobId: id, targetKey },
    { jobKey: `delivery:${id}`, runAt: nextAttemptAt, flags: [targetKey] },
  );
}

export async function createDeliveryJobs(
  transaction: Transaction,
  newJobs: NewDeliveryJob[],
): Promise<void> {
  if (newJobs.length === 0) {
    return;
  }
  for (const job of await transaction.insert(deliveryJobs).values(newJobs).returning()) {
    await enqueueAttempt(transaction, job);
  }
}

/** Records a job that has failed without an attempt. Resending it issues the invoice. */
export async function createWithheldInvoiceAlert(
  transaction: Transaction,
  { id: formId, orgId }: { id: string; orgId: string },
  { formatId, outputId, cause }: NonNullable<InvoiceOutcome['withheldInvoice']>,
): Promise<void> {
  await transaction.insert(deliveryJobs).values({
    orgId,
    formId,
    formatId,
    outputId,
    status: 'failed',
    lastErrorCode: cause.code,
    lastError: cause.message,
    finishedAt: sql`now()`,
  });
}

/** Gives an output that failed to render a job, with its retries and alert, unless it has one. */
export async function ensureDeliveryJob(transaction: Transaction, outputId: string): Promise<void> {
  const [output] = await transaction
    .select({ orgId: outputFormats.orgId, formId: outputs.formId, formatId: outputs.formatId })
    .from(outputs)
    .innerJoin(outputFormats, eq(outputFormats.id, outputs.formatId))
    .where(eq(outputs.id, outputId));
  const isJobOfOutput = and(
    eq(deliveryJobs.formId, output.formId),
    eq(deliveryJobs.outputId, outputId),
  );
  if ((await transaction.$count(deliveryJobs, isJobOfOutput)) === 0) {
    await createDeliveryJobs(transaction, [{ ...output, outputId, targetId: null }]);
  }
}
