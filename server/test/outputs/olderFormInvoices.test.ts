import type { Field, FormValues } from '@triplicate/form-engine';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { invoices } from '../../src/outputs/tables';
import { buildDefinition, publishNextVersion } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();

type TestField = Partial<Field> & { id: string };

interface Revision {
  fields: TestField[];
  lineSources: object[];
  totalFieldId?: string;
  /** What the format bills during publishing, which refuses to remove a field that it reads. */
  interimLineSources?: object[];
}

const buildNumber = (id: string) => ({ id, label: id, type: 'number' as const, decimals: 2 });
const buildFormula = (id: string, formula: string): TestField => ({
  id,
  type: 'calculated',
  formula,
  decimals: 2,
});
const buildLine = (description: string, unitPriceFieldId: string, overrides = {}) => ({
  kind: 'field',
  description,
  quantityFieldId: null,
  unitPriceFieldId,
  fixedUnitPrice: null,
  ...overrides,
});
const buildTable = (id: string, ...numberIds: string[]): TestField => ({
  id,
  type: 'table',
  columns: [{ id: 'name', label: 'Name', type: 'text' }, ...numberIds.map(buildNumber)],
});
const buildTableLine = (tableFieldId: string, quantityColumnId: string | null = null) => ({
  kind: 'table',
  tableFieldId,
  descriptionColumnId: 'name',
  quantityColumnId,
  unitPriceColumnId: 'price',
});

const [LABOUR, WORK, TRAVEL] = ['labour', 'work', 'travel'].map(buildNumber);
const LABOUR_LINE = buildLine('Labour', 'labour');
const LABOUR_ONLY = { fields: [LABOUR], lineSources: [LABOUR_LINE] };
const LABOUR_AND_TRAVEL = {
  fields: [LABOUR, TRAVEL],
  lineSources: [LABOUR_LINE, buildLine('Travel', 'travel')],
};
const TRAVEL_REMOVED = { ...LABOUR_ONLY, interimLineSources: [LABOUR_LINE] };
const PARTS_ONLY = {
  fields: [buildTable('parts', 'price')],
  lineSources: [buildTableLine('parts')],
};
const PARTS = [{ id: 'a', cells: { name: 'Seal', price: '5' } }];

/** Submits a version 1 form after the template and the format have moved on to `later`. */
async function submitOlderForm(
  first: Omit<Revision, 'lineSources'> & Partial<Revision>,
  later: Revision,
  values: FormValues,
) {
  const define = (fields: TestField[]) => buildDefinition([{ id: 'customer' }, ...fields]);
  const org = await createWorkflowFixture(server, define(first.fields));
  const buildFormat = ({ lineSources, totalFieldId }: Partial<Revision>) => ({
    name: 'Invoice',
    kind: 'invoice',
    templateId: org.template.id,
    invoiceMapping: { customerNameFieldId: 'customer', lineSources, totalFieldId },
  });
  const firstFormat = first.lineSources && (await org.createFormat(buildFormat(first)));
  if (later.interimLineSources) {
    const interimFormat = buildFormat({ lineSources: later.interimLineSources });
    await getSuccessBody(org.admin.put(`/output-formats/${firstFormat.id}`, interimFormat));
  }
  await publishNextVersion(org.admin, org.template, define(later.fields));
  const format = firstFormat
    ? await getSuccessBody(org.admin.put(`/output-formats/${firstFormat.id}`, buildFormat(later)))
    : await org.createFormat(buildFormat(later));
  const target = await org.createTarget({ kind: 'email', addresses: ['accounts@example.test'] });
  await org.saveRoutes({ outputFormatIds: [format.id], targetIds: [target.id] });

  const { id: formId } = await org.submit(values);

  const [invoice] = await server.db.select().from(invoices).where(eq(invoices.formId, formId));
  return { org, formId, formatId: format.id, total: invoice?.content.total ?? null };
}

describe('an older form is billed', () => {
  test('without a charge that was added after its version', async () => {
    const result = await submitOlderForm(LABOUR_ONLY, LABOUR_AND_TRAVEL, { labour: '100' });

    expect(result.total).toBe('100.00');
  });

  test('if it left a charge empty that has since been removed', async () => {
    const result = await submitOlderForm(LABOUR_AND_TRAVEL, TRAVEL_REMOVED, { labour: '100' });

    expect(result.total).toBe('100.00');
  });

  test('without a charge that the format dropped while the template kept its field', async () => {
    const later = { ...LABOUR_AND_TRAVEL, lineSources: [LABOUR_LINE] };

    const result = await submitOlderForm(LABOUR_AND_TRAVEL, later, { labour: '100', travel: '30' });

    expect(result.total).toBe('100.00');
  });

  test('from the field that a line read before it was replaced', async () => {
    const later = { fields: [LABOUR, WORK], lineSources: [buildLine('Labour', 'work')] };

    expect((await submitOlderForm(LABOUR_ONLY, later, { labour: '100' })).total).toBe('100.00');
  });

  test('once for a field whose line has passed its description to a new line', async () => {
    const lineSources = [buildLine('Day rate', 'labour'), buildLine('Labour', 'work')];
    const later = { fields: [LABOUR, WORK], lineSources };

    expect((await submitOlderForm(LABOUR_ONLY, later, { labour: '100' })).total).toBe('100.00');
  });

  test('for the rows of a table that has since gained a quantity', async () => {
    const later = {
      fields: [buildTable('parts', 'price', 'qty')],
      lineSources: [buildTableLine('parts', 'qty')],
    };

    expect((await submitOlderForm(PARTS_ONLY, later, { parts: PARTS })).total).toBe('5.00');
  });

  test('at its own total after the total was replaced', async () => {
    const fields = [LABOUR, buildFormula('net', 'labour * 0.9')];
    const first = { ...LABOUR_ONLY, fields, totalFieldId: 'net' };
    const later = { ...first, fields: [...fields, buildNumber('agreed')], totalFieldId: 'agreed' };

    expect((await submitOlderForm(first, later, { labour: '100' })).total).toBe('90.00');
  });

  test('at its own total if the format cannot read its lines', async () => {
    const total = buildNumber('agreed');
    const later = {
      fields: [WORK, total],
      lineSources: [buildLine('Work', 'work')],
      totalFieldId: 'agreed',
    };

    const result = await submitOlderForm({ fields: [LABOUR, total] }, later, {
      labour: '100',
      agreed: '95',
    });

    expect(result.total).toBe('95.00');
  });
});

describe('the invoice of an older form is withheld', () => {
  const withTravel = (field: TestField, line: object) => ({
    fields: [TRAVEL, field],
    lineSources: [buildLine('Travel', 'travel'), line],
  });
  const REPLACED = withTravel(WORK, buildLine('Work', 'work'));
  const submitReplacedForm = () =>
    submitOlderForm({ fields: [TRAVEL, LABOUR] }, REPLACED, { travel: '10', labour: '100' });

  test.each<[string, Parameters<typeof submitOlderForm>]>([
    [
      'its amount is in a field that was removed',
      [{ fields: [TRAVEL, LABOUR] }, REPLACED, { labour: '100' }],
    ],
    [
      'it has a charge that was removed together with its field',
      [LABOUR_AND_TRAVEL, TRAVEL_REMOVED, { labour: '100', travel: '30' }],
    ],
    [
      'it has a charge that was removed while another was replaced',
      [
        LABOUR_AND_TRAVEL,
        { ...TRAVEL_REMOVED, fields: [LABOUR, WORK], lineSources: [buildLine('Labour', 'work')] },
        { labour: '100', travel: '30' },
      ],
    ],
    [
      'its amount is in a field that the format no longer bills',
      [LABOUR_ONLY, { ...REPLACED, fields: [LABOUR, TRAVEL, WORK] }, { labour: '100' }],
    ],
    [
      'its amount is in a field that was text',
      [{ fields: [TRAVEL, { id: 'work' }] }, REPLACED, { work: '1,250.00' }],
    ],
    [
      'its rows lack the quantity that the format reads',
      [
        { fields: PARTS_ONLY.fields },
        withTravel(buildTable('parts', 'price', 'qty'), buildTableLine('parts', 'qty')),
        { parts: PARTS },
      ],
    ],
    [
      'a later version calculates the charge from its answers',
      [
        { fields: [TRAVEL, LABOUR] },
        { ...REPLACED, fields: [TRAVEL, LABOUR, buildFormula('work', 'labour * 2')] },
        { labour: '100' },
      ],
    ],
    [
      'a field has replaced its fixed charge',
      [
        {
          fields: [TRAVEL],
          lineSources: [
            buildLine('Call-out', '', { unitPriceFieldId: null, fixedUnitPrice: '25' }),
          ],
        },
        REPLACED,
        {},
      ],
    ],
  ])('if %s', async (_name, [first, later, values]) => {
    const travel: FormValues = first.fields.includes(TRAVEL) ? { travel: '10' } : {};
    const { org, formId } = await submitOlderForm(first, later, { ...travel, ...values });

    const { events } = await getSuccessBody(org.admin.get(`/forms/${formId}`));

    expect(events.at(-1).details).toMatchObject({ isInvoiceWithheld: true });
  });

  test('and takes no number', async () => {
    expect((await submitReplacedForm()).total).toBeNull();
  });

  test('with one alert and no delivery', async () => {
    const { org, formId } = await submitReplacedForm();

    await server.runJobs();

    expect(await org.getDeliveries(formId)).toMatchObject([
      { targetId: null, status: 'failed', lastErrorCode: 'invoiceWithheld' },
    ]);
  });

  test('also when it is resent', async () => {
    const { org, formId } = await submitReplacedForm();
    const [job] = await org.getDeliveries(formId);

    const { body } = await org.admin.post(`/deliveries/${job.id}/resend`, {});

    expect(body.code).toBe('invoiceWithheld');
  });

  test('until the format names a total that the form has', async () => {
    const agreed = buildNumber('agreed');
    const { org, formId, formatId } = await submitOlderForm(
      { fields: [TRAVEL, LABOUR, agreed] },
      { ...REPLACED, fields: [...REPLACED.fields, agreed] },
      { labour: '100', agreed: '95' },
    );
    const [job] = await org.getDeliveries(formId);
    const format = await getSuccessBody(org.admin.get(`/output-formats/${formatId}`));
    const invoiceMapping = { ...format.invoiceMapping, totalFieldId: 'agreed' };
    await getSuccessBody(
      org.admin.put(`/output-formats/${formatId}`, { ...format, invoiceMapping }),
    );

    await org.admin.post(`/deliveries/${job.id}/resend`, {});

    const [invoice] = await server.db.select().from(invoices).where(eq(invoices.formId, formId));
    expect(invoice.content.total).toBe('95.00');
  });

  test('also from the preview that an approver sees', async () => {
    const { org, formId, formatId } = await submitReplacedForm();

    const { body } = await org.manager.get(`/forms/${formId}/preview?formatId=${formatId}`);

    expect(body.code).toBe('invoiceWithheld');
  });
});

test('an edited format without a total is previewed with sample answers', async () => {
  const { org, formatId } = await submitOlderForm(LABOUR_AND_TRAVEL, TRAVEL_REMOVED, {});
  const format = await getSuccessBody(org.admin.get(`/output-formats/${formatId}`));

  const response = await org.admin.post('/output-formats/preview', { format, formatId });

  expect(response.status).toBe(200);
});
