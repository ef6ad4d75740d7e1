import { afterAll, expect, test } from 'vitest';
import { createWorkerPool } from '../src/workers/WorkerPool';
import { buildOutputForm, buildRenderRequest } from './outputs/renderFixtures';
import { EXPANDING_PDFS } from './support/expandingPdfs';
import { buildDefinition } from './support/fixtures';

const workerPool = createWorkerPool();
afterAll(() => workerPool.close());

const ENDLESS_LAYOUT = '{% for a in (1..5000) %}{% for b in (1..5000) %}{% endfor %}{% endfor %}';

function renderLayout(templateText: string, timeoutMs?: number) {
  const form = buildOutputForm(buildDefinition([{ id: 'note' }]), {});
  const request = buildRenderRequest(form, { kind: 'custom', fileType: 'text', templateText });
  return workerPool.run('renderOutput', request, { timeoutMs });
}

test('keeps the code and details of an API error that a task throws', async () => {
  await expect(renderLayout('{% nonsense %}')).rejects.toMatchObject({
    status: 422,
    code: 'invalidOutputTemplate',
    details: { line: 1 },
  });
});

test('stops a task at its timeout', async () => {
  await expect(renderLayout(ENDLESS_LAYOUT, 100)).rejects.toMatchObject({
    code: 'processingTimeout',
  });
});

test('runs further tasks after a timeout', async () => {
  await renderLayout(ENDLESS_LAYOUT, 100).catch(() => undefined);

  const [file] = await renderLayout('done');

  expect(Buffer.from(file.content).toString()).toBe('done');
});

test('counts the time in the queue towards a timeout', async () => {
  const slowTasks = Array.from({ length: 4 }, () => renderLayout(ENDLESS_LAYOUT, 500));

  const results = await Promise.allSettled([...slowTasks, renderLayout('queued', 50)]);

  expect(results.at(-1)).toMatchObject({ reason: { code: 'processingTimeout' } });
});

test('finishes a task beside one that exceeds its memory limit', async () => {
  const expandingTask = workerPool.run('importDocument', EXPANDING_PDFS.LZW(), { maxMemoryMb: 64 });

  expect(await Promise.allSettled([expandingTask, renderLayout('done')])).toMatchObject([
    { reason: { code: 'processingMemoryLimit' } },
    { status: 'fulfilled' },
  ]);
});
