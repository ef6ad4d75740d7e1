import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { enqueueJob } from '../src/jobs/enqueueJob';
import { reportHeartbeat, unlockAbandonedJobs } from '../src/jobs/recovery';
import { createTestServer } from './support/testServer';

const { db } = await createTestServer();
const TIMEOUT_SECONDS = 600;

async function lockJob(workerId: string, ageSeconds: number) {
  await enqueueJob(db, 'unregisteredTask', {}, { jobKey: workerId });
  await db.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = ${workerId}, locked_at = now() - make_interval(secs => ${ageSeconds})
    where key = ${workerId}`);
}

async function isLockedAfterRecovery(workerId: string) {
  await unlockAbandonedJobs(db, TIMEOUT_SECONDS);
  const { rows } = await db.execute(
    sql`select from graphile_worker.jobs where locked_by = ${workerId}`,
  );
  return rows.length > 0;
}

test('unlocks the job of a worker that has stopped reporting', async () => {
  await lockJob('killed', TIMEOUT_SECONDS + 1);

  expect(await isLockedAfterRecovery('killed')).toBe(false);
});

test('leaves a long job with a worker that reports', async () => {
  await lockJob('busy', TIMEOUT_SECONDS + 1);
  await reportHeartbeat(db, 'busy');

  expect(await isLockedAfterRecovery('busy')).toBe(true);
});

test('leaves a job that was taken since the last heartbeat', async () => {
  await lockJob('starting', 0);

  expect(await isLockedAfterRecovery('starting')).toBe(true);
});
