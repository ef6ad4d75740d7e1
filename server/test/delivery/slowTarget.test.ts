import { expect, test, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';
import { WEBHOOK_SECRETS } from './deliveryFixtures';
import { startHttpServer } from './servers/httpServer';

const server = await createTestServer({
  DELIVERY_ALLOWED_HOSTS: '127.0.0.1',
  WORKER_CONCURRENCY: '3',
});

async function queueDeliveries(url: string, count: number) {
  const org = await createWorkflowFixture(server);
  await org.routeToTarget({ kind: 'webhook', url }, { secrets: WEBHOOK_SECRETS });
  await Promise.all(Array.from({ length: count }, () => org.submit()));
}

test('delivers to other targets while one never responds', async () => {
  const slowWebhook = await startHttpServer(() => 'hang');
  const fastWebhook = await startHttpServer();
  await queueDeliveries(slowWebhook.url, 6);
  await queueDeliveries(fastWebhook.url, 2);

  const worker = await startWorker(server.dependencies);
  try {
    await vi.waitFor(() => expect(fastWebhook.requests).toHaveLength(2), { timeout: 50_000 });
  } finally {
    slowWebhook.close();
    await worker.stop();
  }
});
