import { expect, test, vi } from 'vitest';
import { createOutputFixture } from '../outputs/outputFixtures';
import { createTestServer } from '../support/testServer';
import { runNextAttempt } from './deliveryFixtures';

const server = await createTestServer({ LOG_LEVEL: 'silent' });

const BROKEN_FORMAT = { name: 'Data', kind: 'custom', fileType: 'json', templateText: '{' };

async function distributeWithoutTarget(format: object) {
  const org = await createOutputFixture(server);
  const [formatId] = await org.routeToFormats([format]);
  const { id: formId } = await org.submit({});
  await server.runJobs();
  return { ...org, formatId, formId };
}

test('raises an alert for an output that fails to render and has no target', async () => {
  const { admin } = await distributeWithoutTarget(BROKEN_FORMAT);

  expect((await admin.get('/delivery-alerts')).body.items).toMatchObject([
    { targetId: null, formatName: 'Data', lastErrorCode: 'renderingFailed' },
  ]);
});

test('renders the output when its alert is resent after a correction', async () => {
  const { admin, formatId, formId, listOutputs } = await distributeWithoutTarget(BROKEN_FORMAT);
  await admin.put(`/output-formats/${formatId}`, { ...BROKEN_FORMAT, templateText: '{}' });

  await admin.post('/delivery-alerts/resend');
  await server.runJobs();

  expect(await listOutputs(formId)).toMatchObject([{ status: 'ready' }]);
});

test('raises one alert, without retries, for a broken format that has a target', async () => {
  const org = await createOutputFixture(server);
  const target = await org.routeToTarget(
    { kind: 'email', addresses: ['accounts@example.test'] },
    { format: BROKEN_FORMAT },
  );

  await org.submit({});
  await server.runJobs();

  expect((await org.admin.get('/delivery-alerts')).body.items).toMatchObject([
    { targetId: target.id, attempts: 1, lastErrorCode: 'renderingFailed' },
  ]);
});

test('retries a rendering that failed for a cause outside the format', async () => {
  const runTask = vi.spyOn(server.dependencies.workerPool, 'run');
  runTask.mockRejectedValue(new Error('Terminating worker process'));
  const { formId, listOutputs } = await distributeWithoutTarget({ kind: 'xml' });
  runTask.mockRestore();

  await runNextAttempt(server, formId);

  expect(await listOutputs(formId)).toMatchObject([{ status: 'ready' }]);
});
