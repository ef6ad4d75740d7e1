import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { outputFormats } from '../../src/outputs/tables';
import { STARTER_TEMPLATES } from '../../src/starterTemplates/starterTemplates';
import { workflowRoutes } from '../../src/workflows/tables';
import { publishNextVersion, publishTemplate } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import {
  createOutputFixture,
  CUSTOMER_LIST_FORMAT,
  INVOICE_MAPPING,
  JOB_DEFINITION,
} from './outputFixtures';

const server = await createTestServer();

test('creates a PDF format from a name and a kind', async () => {
  const { admin } = await server.createOrganisation();

  await admin.post('/output-formats', { name: 'Report', kind: 'pdf' });

  expect((await admin.get('/output-formats')).body).toMatchObject([
    { name: 'Report', mergeByWorkOrder: false, settings: { includeAuditTrail: false }, usages: [] },
  ]);
});

test('refuses to delete a format that a route is being saved with', async () => {
  const { admin, template, createFormat, saveRoutes } = await createOutputFixture(server);
  const { id } = await createFormat();
  await saveRoutes({});
  const isWaitingForLock = sql`datname = current_database() and wait_event_type = 'Lock'`;

  const { deletion } = await server.db.transaction(async transaction => {
    await transaction.select().from(outputFormats).where(eq(outputFormats.id, id)).for('share');
    await transaction
      .update(workflowRoutes)
      .set({ outputFormatIds: [id] })
      .where(eq(workflowRoutes.templateId, template.id));
    const pendingDeletion = admin.delete(`/output-formats/${id}`);
    await vi.waitUntil(() => server.db.$count(sql`pg_stat_activity`, isWaitingForLock), 60_000);
    return { deletion: pendingDeletion };
  });

  expect((await deletion).body).toMatchObject({ code: 'outputFormatInUse' });
});

test('refuses to delete a format in use, and names its routes', async () => {
  const { admin, routeToFormats } = await createOutputFixture(server);
  const [id] = await routeToFormats([{}], { name: 'Large jobs' });

  const { body } = await admin.delete(`/output-formats/${id}`);

  expect(body).toMatchObject({
    code: 'outputFormatInUse',
    details: { usages: [{ templateName: 'Service report', routeName: 'Large jobs' }] },
  });
});

test('refuses to delete a format that a pending approval still needs', async () => {
  const { admin, manager, routeToFormats, saveRoutes, submit } = await createOutputFixture(server);
  const [id] = await routeToFormats([{}], { approverId: manager.id });
  await submit();
  await saveRoutes();

  const { body } = await admin.delete(`/output-formats/${id}`);

  expect(body).toMatchObject({ code: 'outputFormatInUse', details: { pendingApprovalCount: 1 } });
});

test('refuses a layout that is nested too deeply to parse', async () => {
  const { admin } = await server.createOrganisation();
  const templateText = '{%if a%}'.repeat(12_000);

  const { body } = await admin.post('/output-formats', {
    ...CUSTOMER_LIST_FORMAT,
    name: 'List',
    templateText,
  });

  expect(body.code).toBe('invalidOutputTemplate');
});

test('previews changed invoice settings on a form that is already invoiced', async () => {
  const { admin, invoiceFormat, routeToFormats, submit } = await createOutputFixture(server);
  await routeToFormats([invoiceFormat]);
  const { id: formId } = await submit({ hours: '1' });
  const previewWithTax = async (taxRate: string) => {
    const format = {
      ...invoiceFormat,
      name: 'Invoice',
      invoiceMapping: { ...INVOICE_MAPPING, taxRate },
    };
    return (await admin.post('/output-formats/preview', { format, formId })).body.pages[0].uri;
  };

  expect(await previewWithTax('20')).not.toBe(await previewWithTax('0'));
});

test('no longer lists a deleted format', async () => {
  const { admin, createFormat } = await createOutputFixture(server);

  await admin.delete(`/output-formats/${(await createFormat()).id}`);

  expect((await admin.get('/output-formats')).body).toEqual([]);
});

test("refuses to change a format's kind", async () => {
  const { admin, createFormat } = await createOutputFixture(server);
  const { id } = await createFormat({ kind: 'xml' });

  const { body } = await admin.put(`/output-formats/${id}`, { name: 'Data', kind: 'pdf' });

  expect(body.code).toBe('outputKindChanged');
});

test('refuses a custom format whose layout does not parse', async () => {
  const { admin } = await server.createOrganisation();

  const { body } = await admin.post('/output-formats', {
    ...CUSTOMER_LIST_FORMAT,
    name: 'List',
    templateText: 'a\n{% if form %}',
  });

  expect(body).toMatchObject({ code: 'invalidOutputTemplate', details: { line: 2 } });
});

test('refuses an invoice mapping that reads a text field as a number', async () => {
  const { admin, invoiceFormat } = await createOutputFixture(server);
  const invoiceMapping = { ...INVOICE_MAPPING, totalFieldId: 'note' };

  const { body } = await admin.post('/output-formats', {
    ...invoiceFormat,
    name: 'Invoice',
    invoiceMapping,
  });

  expect(body).toMatchObject({
    code: 'invalidInvoiceMapping',
    details: { references: [{ fieldId: 'note' }] },
  });
});

test("refuses an invoice for another organisation's template", async () => {
  const { invoiceFormat } = await createOutputFixture(server);
  const { admin } = await server.createOrganisation();

  const { status } = await admin.post('/output-formats', { ...invoiceFormat, name: 'Invoice' });

  expect(status).toBe(404);
});

test('refuses to move an invoice that a route uses to another template', async () => {
  const { admin, invoiceFormat, routeToFormats } = await createOutputFixture(server);
  const [id] = await routeToFormats([invoiceFormat]);
  const { id: templateId } = await publishTemplate(admin, JOB_DEFINITION);

  const { body } = await admin.put(`/output-formats/${id}`, {
    ...invoiceFormat,
    name: 'Invoice',
    templateId,
  });

  expect(body.code).toBe('outputFormatInUse');
});

test('keeps a template from dropping a field that an invoice reads', async () => {
  const { admin, template, invoiceFormat, createFormat } = await createOutputFixture(server);
  await createFormat(invoiceFormat);
  const definition = structuredClone(JOB_DEFINITION);
  definition.sections[0].fields = definition.sections[0].fields.filter(({ id }) => id !== 'hours');

  await expect(publishNextVersion(admin, template, definition)).rejects.toThrow('fieldsInUse');
});

test.each(STARTER_TEMPLATES)('previews $name with sample answers', async ({ definition }) => {
  const { admin } = await server.createOrganisation();
  const { id: templateId } = await publishTemplate(admin, definition);
  const format = { name: 'Report', kind: 'pdf', settings: { includeAuditTrail: true } };

  const { body } = await admin.post('/output-formats/preview', { format, templateId });

  expect(body.pages.length).toBeGreaterThan(1);
});

test('previews an unsaved format before the organisation has a template', async () => {
  const { admin } = await server.createOrganisation();
  const format = { ...CUSTOMER_LIST_FORMAT, name: 'List' };

  const { body } = await admin.post('/output-formats/preview', { format });

  expect(body.text).toBe('Example Customer Ltd');
});

test('previews a merged format on the real forms of a work order', async () => {
  const { admin, submit } = await createOutputFixture(server);
  await submit({ customer: 'A', job: 'WO-1' });
  const { id: formId } = await submit({ customer: 'B', job: 'WO-1' });
  const format = { ...CUSTOMER_LIST_FORMAT, name: 'List', mergeByWorkOrder: true };

  const { body } = await admin.post('/output-formats/preview', { format, formId });

  expect(body.text).toBe('A,B');
});
