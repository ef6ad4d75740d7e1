import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { invoices } from '../../src/outputs/tables';
import { buildDefinition } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { buildInvoiceFormat, createWorkflowFixture } from '../workflows/workflowFixtures';
import { readPdfText } from './renderFixtures';
import { buildFormula, buildNumber } from './totalFixtures';

const server = await createTestServer();

const DEFINITION = buildDefinition(
  [
    { id: 'customer' },
    { id: 'job' },
    { id: 'email', textFormat: 'email' },
    ...['Labour', 'Discount', 'Agreed'].map(buildNumber),
    buildFormula('Total', 'labour - discount'),
  ],
  { workOrderFieldId: 'job' },
);
const DISCOUNTED = { job: 'WO-1', email: 'jo@example.test', labour: '57.01', discount: '5.50' };

/** Submits a discounted form to a route whose invoice format names no total field. */
async function createWithheldInvoice(formatOverrides = {}) {
  const org = await createWorkflowFixture(server, DEFINITION);
  const format = await org.createFormat({
    ...buildInvoiceFormat(org.template.id, 'labour'),
    ...formatOverrides,
  });
  const target = await org.createTarget({
    kind: 'email',
    addresses: ['accounts@example.test'],
    recipientFieldId: 'email',
  });
  const route = { outputFormatIds: [format.id], targetIds: [target.id] };
  await org.saveRoutes(route);
  const { id: formId } = await org.submit(DISCOUNTED);
  const [job] = await org.getDeliveries(formId);
  return {
    ...org,
    formId,
    route,
    correctFormat: (changes: object = { totalFieldId: 'total' }) =>
      getSuccessBody(
        org.admin.put(`/output-formats/${format.id}`, {
          ...format,
          invoiceMapping: { ...format.invoiceMapping, ...changes },
        }),
      ),
    issueInvoice: (user = org.admin) => user.post(`/deliveries/${job.id}/resend`, {}),
    listAlerts: async () => (await getSuccessBody(org.admin.get('/delivery-alerts'))).items,
    listOutputs: () => getSuccessBody(org.admin.get(`/forms/${formId}/outputs`)),
    async listInvoices() {
      const rows = await server.db.select().from(invoices).where(eq(invoices.orgId, org.id));
      return rows.map(({ number, content }) => `${number} ${content.amountDue}`).sort();
    },
  };
}

async function createCorrectedInvoice(formatOverrides = {}) {
  const org = await createWithheldInvoice(formatOverrides);
  await org.correctFormat();
  return org;
}

describe('a total that the format does not name', () => {
  test('withholds an invoice that differs from it', async () => {
    const org = await createWithheldInvoice();

    expect(await org.listInvoices()).toEqual([]);
  });

  test('is named in the alert with both amounts', async () => {
    const org = await createWithheldInvoice();

    expect(await org.listAlerts()).toMatchObject([
      {
        lastErrorCode: 'invoiceTotalMismatch',
        lastError: expect.stringMatching(/"Total" is 51\.51 .* 57\.01/),
      },
    ]);
  });

  test('is the cause when the output is opened', async () => {
    const org = await createWithheldInvoice();
    const [output] = await org.listOutputs();

    const { body } = await org.admin.get(`/outputs/${output.id}/file`);

    expect(body.code).toBe('invoiceTotalMismatch');
  });

  test('does not withhold an invoice that equals it', async () => {
    const org = await createWithheldInvoice();

    await org.submit({ labour: '20', discount: '0' });

    expect(await org.listInvoices()).toEqual(['INV-0001 20.00']);
  });
});

describe('issuing a withheld invoice', () => {
  test('bills the signed total', async () => {
    const org = await createCorrectedInvoice();

    await org.issueInvoice();

    const [output] = await org.listOutputs();
    const { bytes } = await org.admin.get(`/outputs/${output.id}/file`);
    expect(await readPdfText(bytes)).toMatch(/INV-0001.*Amount due \$51\.51/);
  });

  test("queues a delivery to each of the route's recipients", async () => {
    const org = await createCorrectedInvoice();

    await org.issueInvoice();

    expect(await org.getDeliveries(org.formId)).toMatchObject([
      { recipientAddress: 'accounts@example.test', status: 'queued' },
      { recipientAddress: 'jo@example.test', status: 'queued' },
    ]);
  });

  test('clears the alert', async () => {
    const org = await createCorrectedInvoice();

    await org.issueInvoice();

    expect(await org.listAlerts()).toEqual([]);
  });

  test('records the administrator and the number in the history', async () => {
    const org = await createCorrectedInvoice();

    await org.issueInvoice();

    const { events } = await getSuccessBody(org.admin.get(`/forms/${org.formId}`));
    expect(events.at(-1)).toMatchObject({
      userName: expect.any(String),
      details: { issuedInvoiceNumber: 'INV-0001', deliveryCount: 2 },
    });
  });

  test('succeeds for one of eight concurrent requests', async () => {
    const org = await createCorrectedInvoice();

    const responses = await Promise.all(Array.from({ length: 8 }, () => org.issueInvoice()));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, ...Array(7).fill(404)]);
  });

  test('keeps numbers consecutive during concurrent requests and submissions', async () => {
    const org = await createCorrectedInvoice({ mergeByWorkOrder: true });

    await Promise.all([1, 2, 3].flatMap(() => [org.issueInvoice(), org.submit(DISCOUNTED)]));

    expect(await org.listInvoices()).toEqual([1, 2, 3, 4].map(index => `INV-000${index} 51.51`));
  });

  test('adds it to a new revision of a merged format', async () => {
    const org = await createCorrectedInvoice({ mergeByWorkOrder: true });
    await org.submit(DISCOUNTED);

    await org.issueInvoice();

    expect((await org.listOutputs())[0]).toMatchObject({ revision: 2, formCount: 2 });
  });

  test('uses the matching route if the original one was deleted', async () => {
    const org = await createCorrectedInvoice();
    await org.saveRoutes({ ...org.route, name: 'Replacement' });

    await org.issueInvoice();

    expect(await org.getDeliveries(org.formId)).toHaveLength(2);
  });

  test('is not part of resending all alerts', async () => {
    const org = await createCorrectedInvoice();

    await org.admin.post('/delivery-alerts/resend');

    expect(await org.listInvoices()).toEqual([]);
  });
});

describe('issuing a withheld invoice is refused', () => {
  test('with the cause while the amount is in doubt', async () => {
    const org = await createWithheldInvoice();

    expect((await org.issueInvoice()).body.code).toBe('invoiceTotalMismatch');
  });

  test('if the named total is empty', async () => {
    const org = await createWithheldInvoice();
    await org.correctFormat({ totalFieldId: 'agreed' });

    expect((await org.issueInvoice()).body.code).toBe('invoiceTotalMismatch');
  });

  test('without a change to the alert', async () => {
    const org = await createWithheldInvoice();
    const alerts = await org.listAlerts();

    await org.issueInvoice();

    expect(await org.listAlerts()).toEqual(alerts);
  });

  test('if the route has no invoice format', async () => {
    const org = await createCorrectedInvoice();
    await org.saveRoutes({});

    expect((await org.issueInvoice()).body.code).toBe('invoiceNotRouted');
  });

  test('if the format finds no charges', async () => {
    const org = await createWithheldInvoice();
    await org.correctFormat(buildInvoiceFormat(org.template.id, 'agreed').invoiceMapping);

    expect((await org.issueInvoice()).body.code).toBe('invoiceEmpty');
  });

  test('to a manager', async () => {
    const org = await createCorrectedInvoice();

    expect((await org.issueInvoice(org.manager)).status).toBe(403);
  });

  test('to the administrator of another organisation', async () => {
    const org = await createCorrectedInvoice();
    const { admin } = await server.createOrganisation();

    expect((await org.issueInvoice(admin)).status).toBe(404);
  });
});
