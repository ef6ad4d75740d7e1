import { and, eq, sql } from 'drizzle-orm';
import { enqueueAttempt } from '../../src/delivery/jobQueue';
import { deliveryJobs } from '../../src/delivery/tables';
import type { TestServer } from '../support/testServer';

export const WEBHOOK_SECRETS = { signingSecret: 'signing-secret-for-tests' };

/** Makes the form's queued deliveries due, as if their delay had passed, and runs them. */
export async function runNextAttempt(server: TestServer, formId: string) {
  const jobs = await server.db
    .update(deliveryJobs)
    .set({ nextAttemptAt: sql`now() - interval '1 second'` })
    .where(and(eq(deliveryJobs.formId, formId), eq(deliveryJobs.status, 'queued')))
    .returning();
  for (const job of jobs) {
    await enqueueAttempt(server.db, job);
  }
  await server.runJobs();
}
