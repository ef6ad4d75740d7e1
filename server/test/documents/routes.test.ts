import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { EXPANDING_PDFS } from '../support/expandingPdfs';
import { createGridPdf } from '../support/paperForms';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const org = await server.createOrganisation();
const { id } = await getSuccessBody(
  org.admin.post('/documents?fileName=sheets.pdf', await createGridPdf(2, 4)),
);

test('serves a page image to a field user', async () => {
  const response = await org.field.get(`/documents/${id}/pages/1`);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});

test('returns 404 for a pageIndex beyond the document', async () => {
  expect((await org.field.get(`/documents/${id}/pages/2`)).status).toBe(404);
});

test('returns 404 to another organisation', async () => {
  const otherOrg = await server.createOrganisation();

  expect((await otherOrg.admin.get(`/documents/${id}/pages/0`)).status).toBe(404);
});

test('returns the cause of a refusal from the worker process', async () => {
  const response = await org.admin.post('/documents?fileName=notes.txt', Buffer.from('notes'));

  expect(response).toMatchObject({ status: 422, body: { code: 'documentUnsupported' } });
});

test.each(Object.entries(EXPANDING_PDFS))(
  'refuses a PDF that expands through %s',
  async (_name, createPdf) => {
    const response = await org.admin.post('/documents?fileName=large.pdf', createPdf());

    expect(response).toMatchObject({ status: 422, body: { code: 'processingMemoryLimit' } });
  },
);

test('imports another PDF after one has exceeded the memory limit', async () => {
  await org.admin.post('/documents?fileName=large.pdf', EXPANDING_PDFS.LZW());

  expect(
    (await org.admin.post('/documents?fileName=next.pdf', await createGridPdf(1, 1))).status,
  ).toBe(201);
});

test('exports only the requested pages', async () => {
  const { bytes } = await org.admin.post(`/documents/${id}/export`, { pageIndexes: [1] });

  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
});

test('returns 404 for the export of a page beyond the document', async () => {
  expect((await org.admin.post(`/documents/${id}/export`, { pageIndexes: [2] })).status).toBe(404);
});
