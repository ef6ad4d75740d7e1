import type { Database, Transaction } from '../database/connection';
import { enqueueJob } from '../jobs/enqueueJob';
import { deliveryJobs, type DeliveryJobRow, type NewDeliveryJob } from './tables';

export const DELIVERY_TASK = 'deliverOutput';

/** The job's flag is its target's id, so that a worker can skip the jobs of a busy target. */
export function enqueueAttempt(
  db: Database,
  { id, targetId, nextAttemptAt }: Pick<DeliveryJobRow, 'id' | 'targetId' | 'nextAttemptAt'>,
): Promise<void> {
  return enqueueJob(
    db,
    DELIVERY_TASK,
    { jobId: id, targetId },
    { jobKey: `delivery:${id}`, runAt: nextAttemptAt, flags: [targetId] },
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
