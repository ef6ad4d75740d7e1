import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { enqueueAttempt } from '../../src/delivery/jobQueue';
import { deliveryJobs } from '../../src/delivery/tables';
import { auditEntries, formEvents, forms } from '../../src/forms/tables';
import { invoices } from '../../src/outputs/tables';
import { startHttpServer, type ReceivedRequest } from '../delivery/servers/httpServer';
import { createTestServer } from '../support/testServer';
import { startCluster, type Cluster } from './cluster';
import { AUDIT_ENTRIES_PER_FORM, createWorkload } from './workload';

const CLIENT_COUNT = 8;
const TIMEOUT_MS = 20 * 60_000;

/** `npm run test:crash` selects the full run, which keeps the default recovery timeouts. */
const IS_FULL_RUN = import.meta.env.MODE === 'full';
const { formCount, formsPerFault, environment } = IS_FULL_RUN
  ? { formCount: 2000, formsPerFault: 80, environment: {} }
  : { formCount: 40, formsPerFault: 12, environment: { WORKER_TIMEOUT_SECONDS: '5' } };

const server = await createTestServer();
const { db } = server;

/** Returns a function that, on every `formsPerFault`th call, injects the next fault in turn. */
function createFaultInjector(getFaults: () => (() => unknown)[]) {
  let callCount = 0;
  return () => {
    callCount += 1;
    if (callCount % formsPerFault === 0) {
      const faults = getFaults();
      return faults[(callCount / formsPerFault - 1) % faults.length]();
    }
  };
}

function listFaults(cluster: Cluster, role: 'apis' | 'workers') {
  return [
    ...cluster[role].map(serverProcess => () => serverProcess.killProcess()),
    cluster.dropConnections,
  ];
}

/** Retry delays span a day, so they are skipped. The small run also skips a lost attempt's lease. */
async function skipDelays() {
  const isWaiting = sql`'delivery:' || ${deliveryJobs.id} in (
    select key from graphile_worker.jobs where locked_at is null and run_at > now())`;
  const jobs = await db
    .update(deliveryJobs)
    .set({ nextAttemptAt: sql`now()` })
    .where(and(isWaiting, IS_FULL_RUN ? isNotNull(deliveryJobs.lastErrorCode) : undefined))
    .returning();
  await Promise.all(jobs.map(job => enqueueAttempt(db, job)));
}

async function areJobsFinished() {
  await skipDelays();
  if ((await db.$count(deliveryJobs, eq(deliveryJobs.status, 'queued'))) > 0) {
    return false;
  }
  // A job that was replaced while it ran stays behind, with no attempts left.
  return (await db.$count(sql`graphile_worker.jobs`, sql`attempts < max_attempts`)) === 0;
}

function countDistinct(requests: ReceivedRequest[], getKey: (request: ReceivedRequest) => unknown) {
  return new Set(requests.map(getKey)).size;
}

test(
  `processes ${formCount} forms exactly once while processes are killed and connections dropped`,
  { timeout: TIMEOUT_MS },
  async () => {
    const injectApiFault = createFaultInjector(() => listFaults(cluster, 'apis'));
    const injectWorkerFault = createFaultInjector(() => listFaults(cluster, 'workers'));
    // A worker fault strikes after the webhook has the file and before the worker knows it.
    const webhook = await startHttpServer(() => {
      injectWorkerFault();
      return { status: 200 };
    });
    const processForm = await createWorkload(server, webhook.url);
    const cluster = await startCluster(server, {
      ...environment,
      DELIVERY_ALLOWED_HOSTS: '127.0.0.1',
    });

    const startTime = performance.now();
    const acknowledgedIds: string[] = [];
    const formIndexes = Array.from({ length: formCount }).keys();
    await Promise.all(
      Array.from({ length: CLIENT_COUNT }, async () => {
        for (const formIndex of formIndexes) {
          acknowledgedIds.push(await processForm(cluster, formIndex));
          await injectApiFault();
        }
      }),
    );
    const submitEndTime = performance.now();
    await vi.waitUntil(areJobsFinished, { timeout: TIMEOUT_MS, interval: 500 });

    const storedForms = await db
      .select({ id: forms.id })
      .from(forms)
      .where(eq(forms.status, 'distributed'));
    expect(storedForms.map(form => form.id).sort()).toEqual(acknowledgedIds.sort());
    const invoiceRows = await db
      .select({ sequence: invoices.sequence })
      .from(invoices)
      .orderBy(invoices.sequence);
    expect(invoiceRows.map(row => row.sequence)).toEqual(
      acknowledgedIds.map((_, index) => index + 1),
    );
    const getKey = ({ headers }: ReceivedRequest) => headers['idempotency-key'];
    expect({
      auditEntries: await db.$count(auditEntries),
      submissions: await db.$count(formEvents, eq(formEvents.kind, 'submitted')),
      approvals: await db.$count(formEvents, eq(formEvents.kind, 'approved')),
      jobs: await db.$count(deliveryJobs),
      sentJobs: await db.$count(deliveryJobs, eq(deliveryJobs.status, 'sent')),

      receivedKeys: countDistinct(webhook.requests, getKey),
      receivedFiles: countDistinct(
        webhook.requests,
        request => `${getKey(request)} ${request.body.toString('base64')}`,
      ),
    }).toEqual({
      auditEntries: formCount * AUDIT_ENTRIES_PER_FORM,
      submissions: formCount,
      approvals: formCount / 2,
      jobs: formCount,
      sentJobs: formCount,
      receivedKeys: formCount,
      receivedFiles: formCount,
    });

    if (IS_FULL_RUN) {
      const { apis, workers, counts } = cluster;
      console.table({
        forms: formCount,
        'API kills': apis[0].killCount + apis[1].killCount,
        'worker kills': workers[0].killCount + workers[1].killCount,
        'other exits': [...apis, ...workers].reduce(
          (sum, serverProcess) => sum + serverProcess.unexpectedExitCount,
          0,
        ),
        'dropped connections': counts.droppedConnections,
        'retried requests': counts.retriedRequests,
        'repeated webhook calls': webhook.requests.length - formCount,
        'seconds to submit': Math.round((submitEndTime - startTime) / 1000),
        'further seconds to deliver': Math.round((performance.now() - submitEndTime) / 1000),
      });
    }
  },
);
