import { PDFDocument } from '@cantoo/pdf-lib';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { getOutputFiles } from '../../src/outputs';
import { buildDefinition, publishTemplate, submitForm } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createOutputFixture, CUSTOMER_LIST_FORMAT } from './outputFixtures';
import { readPdfText } from './renderFixtures';

const server = await createTestServer();

async function distributeForm(format: object, values = {}) {
  const fixture = await createOutputFixture(server);
  const [formatId] = await fixture.routeToFormats([format]);
  const { id: formId } = await fixture.submit({ customer: 'Ann', ...values });
  const [{ id: outputId }] = await fixture.listOutputs(formId);
  return { ...fixture, formatId, formId, outputId };
}

test('renders an output in the background, also without a delivery target', async () => {
  const { formId, listOutputs } = await distributeForm({ kind: 'pdf' });

  await server.runJobs();

  expect(await listOutputs(formId)).toMatchObject([{ status: 'ready', kind: 'pdf', fileCount: 1 }]);
});

test('returns the same files after the format has changed', async () => {
  const { admin, formatId, outputId } = await distributeForm(CUSTOMER_LIST_FORMAT);
  const files = await getOutputFiles(server.dependencies, outputId);

  await getSuccessBody(
    admin.put(`/output-formats/${formatId}`, {
      ...CUSTOMER_LIST_FORMAT,
      name: 'New',
      templateText: 'new',
    }),
  );

  expect(await getOutputFiles(server.dependencies, outputId)).toEqual(files);
});

test('returns the same bytes to concurrent callers', async () => {
  const { outputId } = await distributeForm({ kind: 'pdf' });

  const [first, second] = await Promise.all(
    [1, 2].map(() => getOutputFiles(server.dependencies, outputId)),
  );

  expect(second).toEqual(first);
});

test('gives two forms with the same title different file names', async () => {
  const fixture = await distributeForm({ kind: 'xml' });
  const [secondOutput] = await fixture.listOutputs((await fixture.submit({ customer: 'Ann' })).id);

  const [first] = await getOutputFiles(server.dependencies, fixture.outputId);
  const [second] = await getOutputFiles(server.dependencies, secondOutput.id);

  expect(first.fileName).toMatch(/^Service report - Ann - \w{8}\.xml$/);
  expect(second.fileName).not.toBe(first.fileName);
});

const BROKEN_JSON_FORMAT = { name: 'Data', kind: 'custom', fileType: 'json', templateText: '{' };

test('lists an output that cannot be rendered as failed', async () => {
  const { formId, outputId, downloadOutput, listOutputs } =
    await distributeForm(BROKEN_JSON_FORMAT);

  await downloadOutput(outputId);

  expect(await listOutputs(formId)).toMatchObject([{ status: 'failed' }]);
});

test('renders a failed output once its format is corrected', async () => {
  const { admin, formatId, outputId, downloadOutput } = await distributeForm(BROKEN_JSON_FORMAT);
  await downloadOutput(outputId);

  await admin.put(`/output-formats/${formatId}`, { ...BROKEN_JSON_FORMAT, templateText: '{}' });

  expect(String(await downloadOutput(outputId))).toBe('{}');
});

test('keeps a stored output after its format is deleted', async () => {
  const { admin, formatId, outputId, saveRoutes, downloadOutput } =
    await distributeForm(CUSTOMER_LIST_FORMAT);
  await saveRoutes();

  await getSuccessBody(admin.delete(`/output-formats/${formatId}`));

  expect(String(await downloadOutput(outputId))).toBe('Ann');
});

test('prints the audit trail when the format includes it', async () => {
  const { outputId, downloadOutput } = await distributeForm(
    { kind: 'pdf', settings: { includeAuditTrail: true } },
    { hours: '54.00' },
  );

  expect(await readPdfText(await downloadOutput(outputId))).toMatch(
    /AUDIT TRAIL.*Test field hours 54\.00/,
  );
});

test('downloads several page images as one ZIP file', async () => {
  const { outputId, downloadOutput } = await distributeForm(
    { kind: 'image' },
    { note: 'line\n'.repeat(60) },
  );

  const fileNames = Object.keys(unzipSync(await downloadOutput(outputId)));

  expect(fileNames).toEqual([
    expect.stringMatching(/page 1\.png$/),
    expect.stringMatching(/page 2\.png$/),
  ]);
});

test('previews a long output three pages at a time', async () => {
  const { field, outputId } = await distributeForm({ kind: 'pdf' }, { note: 'line\n'.repeat(180) });

  const { body } = await field.get(`/outputs/${outputId}/preview?firstPageIndex=3`);

  expect(body).toMatchObject({
    pageCount: 4,
    pages: [{ uri: expect.stringMatching(/^data:image\/jpeg;base64,/) }],
  });
});

test("refuses a field user another person's output", async () => {
  const { outputId, addUser } = await distributeForm({ kind: 'xml' });

  const response = await (await addUser('field')).get(`/outputs/${outputId}/file`);

  expect(response.status).toBe(404);
});

test('prints a form of an imported document on its original page', async () => {
  const { admin, field } = await server.createOrganisation();
  const paper = await PDFDocument.create();
  paper.addPage([600, 800]).drawText('Printed heading', { x: 50, y: 750 });
  const document = await getSuccessBody(
    admin.post('/documents?fileName=a.pdf', await paper.save()),
  );
  const definition = buildDefinition([
    { id: 'name', pageRect: { x: 50, y: 100, width: 200, height: 20 } },
  ]);
  definition.sections[0].page = { documentId: document.id, pageIndex: 0, width: 600, height: 800 };
  const { id } = await submitForm(field, await publishTemplate(admin, definition), { name: 'Ann' });

  const { bytes } = await field.get(`/forms/${id}/pdf`);

  expect(await readPdfText(bytes)).toBe('Printed heading Ann');
});

test('offers the standard PDF of a form that no route matched', async () => {
  const { field, submit } = await createOutputFixture(server);
  const { id } = await submit({ customer: 'Ann' });

  const { bytes } = await field.get(`/forms/${id}/pdf`);

  expect(await readPdfText(bytes)).toContain('customer Ann');
});
