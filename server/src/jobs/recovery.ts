import { lt, sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { workerHeartbeats } from './tables';

const HEARTBEATS_PER_TIMEOUT = 6;

export async function reportHeartbeat(db: Database, workerId: string): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values({ workerId })
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { reportedAt: sql`now()` } });
}

/** Unlocks the jobs of every worker that has neither reported nor taken a job within the timeout. */
export async function unlockAbandonedJobs(db: Database, timeoutSeconds: number): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${timeoutSeconds})`;
  await db.delete(workerHeartbeats).where(lt(workerHeartbeats.reportedAt, cutoff));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
      and locked_by not in (select ${workerHeartbeats.workerId} from ${workerHeartbeats})
    group by locked_by
    having max(locked_at) < ${cutoff}`);
}

/**
 * graphile-worker keeps the jobs of a killed process locked for four hours. A worker reports only
 * while it runs jobs, so a lock that it lost to a dropped connection is recovered too.
 * Returns a function that stops the recovery.
 */
export function startJobRecovery(
  { db, config, logger }: Dependencies,
  events: WorkerEvents,
): () => void {
  const lockOwnersByJob = new Map<string, string | null>();
  events.on('job:start', ({ job }) => lockOwnersByJob.set(job.id, job.locked_by));
  events.on('job:success', ({ job }) => lockOwnersByJob.delete(job.id));
  events.on('job:error', ({ job }) => lockOwnersByJob.delete(job.id));

  async function runRecovery(): Promise<void> {
    for (const workerId of new Set(lockOwnersByJob.values())) {
      if (workerId !== null) {
        await reportHeartbeat(db, workerId);
      }
    }
    await unlockAbandonedJobs(db, config.WORKER_TIMEOUT_SECONDS);
  }

  const timer = setInterval(
    () => runRecovery().catch(err => logger.warn({ err }, 'Job recovery failed')),
    (config.WORKER_TIMEOUT_SECONDS * 1000) / HEARTBEATS_PER_TIMEOUT,
  );
  return () => clearInterval(timer);
}
