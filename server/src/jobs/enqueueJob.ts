import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../database/connection';

const DEFAULT_MAX_ATTEMPTS = 25;

export interface JobOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  maxAttempts?: number;
  flags?: string[];
}

const addJob = definePreparedQuery(db =>
  db
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(
        identifier => ${sql.placeholder('taskName')},
        payload => ${sql.placeholder('payload')},
        queue_name => ${sql.placeholder('queueName')},
        run_at => ${sql.placeholder('runAt')},
        max_attempts => ${sql.placeholder('maxAttempts')},
        job_key => ${sql.placeholder('jobKey')},
        flags => ${sql.placeholder('flags')})`,
    )
    .prepare('add_job'),
);

/** Given a transaction, the job commits or rolls back with it. */
export async function enqueueJob(
  db: Database,
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await addJob(db).execute({
    taskName,
    payload: JSON.stringify(payload),
    queueName: options.queueName ?? null,
    runAt: options.runAt ?? null,
    maxAttempts: options.maxAttempts ?? DEFAULT_MAX_ATTEMPTS,
    flags: options.flags ?? null,
    jobKey: options.jobKey ?? null,
  });
}
