import { expect, test } from 'vitest';
import { attemptDelivery } from '../../src/delivery/attemptDelivery';
import { getRetryDelaySeconds } from '../../src/delivery/retrySchedule';
import { runAttempt } from '../../src/delivery/runAttempt';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';
import { runNextAttempt, WEBHOOK_SECRETS } from './deliveryFixtures';
import { startHttpServer, type RequestHandler } from './servers/httpServer';

const server = await createTestServer({ DELIVERY_ALLOWED_HOSTS: '127.0.0.1' });

async function queueWebhookDelivery(handleRequest?: RequestHandler) {
  const webhook = await startHttpServer(handleRequest);
  const org = await createWorkflowFixture(server);
  const target = await org.routeToTarget(
    { kind: 'webhook', url: webhook.url },
    { secrets: WEBHOOK_SECRETS },
  );
  const form = await org.submit();
  const getJob = async () => (await org.getDeliveries(form.id))[0];
  return { webhook, org, target, form, getJob };
}

async function createFailedDelivery() {
  const delivery = await queueWebhookDelivery(() => ({ status: 500 }));
  for (let attempt = 0; attempt < 6; attempt++) {
    await runNextAttempt(server, delivery.form.id);
  }
  return delivery;
}

test('waits longer before each of five retries, about a day in total', () => {
  const delays = [1, 2, 3, 4, 5, 6].map(attemptCount => getRetryDelaySeconds(attemptCount, null));

  expect(delays).toEqual([60, 600, 3600, 18_000, 64_800, null]);
});

test('waits as long as Retry-After asks', async () => {
  const { getJob } = await queueWebhookDelivery(() => ({
    status: 429,
    headers: { 'Retry-After': '7200' },
  }));

  await server.runJobs();

  const job = await getJob();
  expect(Date.parse(job.nextAttemptAt) - Date.parse(job.createdAt)).toBeGreaterThanOrEqual(
    7_200_000,
  );
});

test('repeats the bytes and the idempotency key after a lost response', async () => {
  const { webhook, form } = await queueWebhookDelivery(() => 'drop');

  await runNextAttempt(server, form.id);
  await runNextAttempt(server, form.id);

  const [first, second] = webhook.requests.map(({ body, headers }) => [
    body,
    headers['idempotency-key'],
  ]);
  expect(second).toEqual(first);
});

test('sends once when two workers take the same job', async () => {
  const { webhook, getJob } = await queueWebhookDelivery();
  const { id } = await getJob();

  await Promise.all([1, 2].map(() => attemptDelivery(server.dependencies, id)));

  expect(webhook.requests).toHaveLength(1);
});

test('times out an attempt that never settles', async () => {
  expect(await runAttempt(0.01, () => new Promise(() => {}))).toMatchObject({ code: 'timeout' });
});

test('fails with an alert after one attempt and five retries', async () => {
  const { org } = await createFailedDelivery();

  expect((await org.admin.get('/delivery-alerts')).body).toMatchObject({
    totalCount: 1,
    items: [{ status: 'failed', attempts: 6, lastErrorCode: 'remoteServerError' }],
  });
});

test('keeps a failed job in the log after its alert is dismissed', async () => {
  const { org, getJob } = await createFailedDelivery();

  await org.admin.post(`/deliveries/${(await getJob()).id}/dismiss`);

  expect((await org.admin.get('/delivery-alerts')).body.items).toEqual([]);
  expect((await org.admin.get('/deliveries?status=failed')).body.items).toHaveLength(1);
});

test('resends failed jobs to the corrected target', async () => {
  const { org, target, getJob } = await createFailedDelivery();
  const { url } = await startHttpServer();
  await org.admin.put(`/delivery-targets/${target.id}`, {
    name: 'Jobs',
    config: { kind: 'webhook', url },
  });

  await org.admin.post('/delivery-alerts/resend');
  await server.runJobs();

  expect(await getJob()).toMatchObject({ status: 'sent', attempts: 1 });
});

test('resends a retrying job without waiting for its delay', async () => {
  const { webhook, org, getJob } = await queueWebhookDelivery(() => ({ status: 500 }));
  await server.runJobs();

  await org.admin.post(`/deliveries/${(await getJob()).id}/resend`, {});
  await server.runJobs();

  expect(webhook.requests).toHaveLength(2);
});

test('refuses to resend a job that has not failed', async () => {
  const { org, getJob } = await queueWebhookDelivery();
  await server.runJobs();

  expect((await org.admin.post(`/deliveries/${(await getJob()).id}/resend`, {})).status).toBe(409);
});

test('hides the technical error from a field user', async () => {
  const { org, form } = await queueWebhookDelivery(() => ({ status: 500 }));
  await server.runJobs();

  const { body } = await org.field.get(`/forms/${form.id}/deliveries`);

  expect(body.items).toMatchObject([{ lastErrorCode: 'remoteServerError', lastError: null }]);
});
