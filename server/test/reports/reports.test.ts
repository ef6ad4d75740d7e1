import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { forms } from '../../src/forms/tables';
import { organisations } from '../../src/organisations/tables';
import { readPdfText } from '../outputs/renderFixtures';
import {
  buildDefinition,
  publishNextVersion,
  publishTemplate,
  saveForm,
  submitForm,
} from '../support/fixtures';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();

const PARTS_FIELD = {
  id: 'parts',
  type: 'table',
  columns: [
    { id: 'name', label: 'name', type: 'text' },
    { id: 'qty', label: 'qty', type: 'number' },
    { id: 'double', label: 'double', type: 'calculated', formula: 'qty * 2', decimals: 0 },
  ],
};
const FIELDS = [
  { id: 'customer' },
  { id: 'amount', type: 'number', decimals: 2 },
  { id: 'visit', type: 'date' },
  { id: 'result', type: 'option', options: [{ value: 'ok', label: 'All good' }] },
  PARTS_FIELD,
];

let org;
let template;
beforeEach(async () => {
  org = await server.createOrganisation({
    locale: 'en-GB',
    currency: 'GBP',
    timeZone: 'Pacific/Auckland',
  });
  template = await publishTemplate(org.admin, buildDefinition(FIELDS));
});

function buildReport(columnKeys, overrides = {}) {
  return {
    templateId: template.id,
    period: 'allTime',
    statuses: ['completed'],
    columnKeys,
    ...overrides,
  };
}

async function submitWith(values, rowChanges = {}) {
  const { id } = await submitForm(org.field, template, values);
  await server.db
    .update(forms)
    .set({ updatedAt: new Date(), ...rowChanges })
    .where(eq(forms.id, id));
  return id;
}

async function previewReport(...parameters) {
  return (await org.office.post('/reports/preview', buildReport(...parameters))).body;
}

function exportReport(format, ...parameters) {
  return org.office.post('/reports/export', { format, definition: buildReport(...parameters) });
}

async function exportRecords(...parameters) {
  return parse((await exportReport('csv', ...parameters)).bytes, { bom: true });
}

function copyForm(formId, copyCount) {
  return server.db.execute(sql`
    insert into forms (id, org_id, template_id, template_version, owner_id, assignee_id, status, "values", submitted_by_id, submitted_at)
    select gen_random_uuid(), org_id, template_id, template_version, owner_id, assignee_id, status,
      jsonb_build_object('customer', 'Copy ' || copy_number), submitted_by_id, submitted_at
    from forms, generate_series(1, ${copyCount}) copy_number where id = ${formId}`);
}

describe('selection', () => {
  test("selects days in the organisation's time zone", async () => {
    await submitWith({ customer: 'February' }, { submittedAt: new Date('2026-02-28T10:59:59Z') });
    await submitWith({ customer: 'March' }, { submittedAt: new Date('2026-02-28T11:00:00Z') });
    await submitWith({ customer: 'Next day' }, { submittedAt: new Date('2026-03-01T11:00:00Z') });

    const records = await exportRecords(['form.submittedAt', 'text.customer'], {
      period: 'custom',
      from: '2026-03-01',
      to: '2026-03-01',
    });

    expect(records.slice(1)).toEqual([['2026-03-01 00:00', 'March']]);
  });

  test('includes only the selected statuses', async () => {
    await submitWith({ customer: 'Done' });
    await submitWith({ customer: 'Waiting' }, { status: 'awaitingApproval' });

    expect(
      (await previewReport(['text.customer'], { statuses: ['awaitingApproval'] })).lines,
    ).toEqual([['Waiting']]);
  });

  test('never includes a draft or a dismissed duplicate', async () => {
    await saveForm(org.field, template, { customer: 'Draft' });
    await submitWith(
      { customer: 'Duplicate' },
      { status: 'submitted', duplicateStatus: 'dismissed' },
    );

    const preview = await previewReport(['text.customer'], {
      statuses: ['completed', 'awaitingApproval', 'returned', 'possibleDuplicate'],
    });

    expect(preview.formCount).toBe(0);
  });

  test("refuses another organisation's template", async () => {
    const otherOrg = await server.createOrganisation();

    expect(
      (await otherOrg.admin.post('/reports/preview', buildReport(['text.customer']))).status,
    ).toBe(404);
  });

  test('refuses a table column without its table', async () => {
    expect((await previewReport(['number.parts.qty'])).code).toBe('unknownReportColumn');
  });
});

describe('template versions', () => {
  test('keeps a relabelled field in one column under its newest label', async () => {
    await submitWith({ customer: 'Old' });
    template = await publishNextVersion(
      org.admin,
      template,
      buildDefinition([{ id: 'customer', label: 'Client' }]),
    );
    await submitWith({ customer: 'New' });

    expect(await exportRecords(['text.customer'])).toEqual([['Client'], ['Old'], ['New']]);
  });

  test('does not add a field that has become text to its earlier total', async () => {
    await submitWith({ amount: '10' });
    template = await publishNextVersion(org.admin, template, buildDefinition([{ id: 'amount' }]));
    await submitWith({ amount: '500' });

    expect((await previewReport(['number.amount', 'text.amount'])).totals).toEqual(['10', null]);
  });
});

describe('preview', () => {
  test('adds decimals exactly', async () => {
    await submitWith({ amount: '9007199254740992.1' });
    await submitWith({ amount: '0.2' });

    expect((await previewReport(['number.amount'])).totals).toEqual(['9,007,199,254,740,992.3']);
  });

  test('treats the result of a text formula as text', async () => {
    template = await publishNextVersion(
      org.admin,
      template,
      buildDefinition([{ id: 'grade', type: 'calculated', formula: '"007"' }]),
    );
    await submitWith({});

    expect(await previewReport(['text.grade'])).toMatchObject({ lines: [['007']], totals: [null] });
  });

  test('shows option labels and dates as people read them', async () => {
    await submitWith({ result: 'ok', visit: '2027-03-01' });

    expect((await previewReport(['text.result', 'date.visit'])).lines).toEqual([
      ['All good', '1 Mar 2027'],
    ]);
  });

  test('charts days without forms as zero', async () => {
    await submitWith({}, { submittedAt: new Date('2026-03-02T00:00:00Z') });

    const { chart } = await previewReport(['text.customer'], {
      period: 'custom',
      from: '2026-03-01',
      to: '2026-03-03',
    });

    expect(chart.buckets.map(bucket => bucket.formCount)).toEqual([0, 1, 0]);
  });
});

describe('one line per table row', () => {
  const COLUMN_KEYS = ['text.customer', 'number.amount', 'text.parts.name', 'number.parts.double'];

  beforeEach(async () => {
    const parts = [
      { id: 'a', cells: { name: 'Valve', qty: '1' } },
      { id: 'b', cells: { name: 'Pipe', qty: '3' } },
    ];
    await submitWith({ customer: 'Mill', amount: '100', parts });
    await submitWith({ customer: 'Hotel', amount: '50' });
  });

  test("repeats a form's text and writes its numbers once", async () => {
    expect((await exportRecords(COLUMN_KEYS, { tableFieldId: 'parts' })).slice(1)).toEqual([
      ['Mill', '100', 'Valve', '2'],
      ['Mill', '', 'Pipe', '6'],
      ['Hotel', '50', '', ''],
    ]);
  });

  test("counts a form's numbers once in the totals", async () => {
    expect(await previewReport(COLUMN_KEYS, { tableFieldId: 'parts' })).toMatchObject({
      formCount: 2,
      lineCount: 3,
      totals: [null, '150', null, '8'],
    });
  });
});

describe('CSV', () => {
  test.each([
    ['=1+1', '"\t=1+1"'],
    ['+44 113 496', '"\t+44 113 496"'],
    ['00123', '"\t00123"'],
    ['1-2', '"\t1-2"'],
    ['Müller, "Süd"\nHaus', '"Müller, ""Süd""\nHaus"'],
    ['14 Mill Lane', '14 Mill Lane'],
  ])('writes the text %j so that Excel keeps it', async (customer, expectedField) => {
    await submitWith({ customer, amount: '-5.25' });

    const { bytes } = await exportReport('csv', ['text.customer', 'number.amount']);

    expect(bytes.toString()).toBe(`\uFEFFcustomer,amount\r\n${expectedField},-5.25\r\n`);
  });

  test('uses semicolons and decimal commas in a locale with decimal commas', async () => {
    await server.db
      .update(organisations)
      .set({ locale: 'de-DE' })
      .where(eq(organisations.id, org.id));
    await submitWith({ customer: 'Süd', amount: '-5.25' });

    const { bytes } = await exportReport('csv', ['text.customer', 'number.amount']);

    expect(bytes.toString()).toContain('Süd;-5,25');
  });

  test('continues after a batch in which no form has a selected status', async () => {
    await copyForm(await submitWith({ customer: 'Waiting' }, { status: 'awaitingApproval' }), 600);
    await submitWith({ customer: 'Done' });

    expect(await exportRecords(['text.customer'])).toEqual([['customer'], ['Done']]);
  });

  test('writes each form once when more than a batch share a submit time', async () => {
    await copyForm(await submitWith({ customer: 'Original' }), 1200);

    const customers = (await exportRecords(['text.customer'])).slice(1).flat();

    expect([customers.length, new Set(customers).size]).toEqual([1201, 1201]);
  });
});

describe('PDF', () => {
  test('prints the lines and the total', async () => {
    await submitWith({ customer: 'Łódź Mill', amount: '10.5' });
    await submitWith({ customer: 'Hotel', amount: '20' });

    const { bytes } = await exportReport('pdf', ['text.customer', 'number.amount']);

    expect(await readPdfText(bytes)).toMatch(/Łódź Mill 10\.5\s+Hotel 20\s+Total 30\.5/);
  });

  test('refuses more lines than its limit', async () => {
    await copyForm(await submitWith({ customer: 'Original' }), 2000);

    expect((await exportReport('pdf', ['text.customer'])).body).toMatchObject({
      code: 'reportTooLong',
      details: { limit: 2000 },
    });
  });
});

describe('saved reports', () => {
  async function saveReport() {
    return (
      await org.office.post('/reports', {
        name: 'Monthly',
        definition: buildReport(['text.customer']),
      })
    ).body;
  }

  test('lists a saved report with its changes', async () => {
    const { id } = await saveReport();

    await org.admin.put(`/reports/${id}`, {
      name: 'Weekly',
      definition: buildReport(['number.amount'], { period: 'last7Days' }),
    });

    expect((await org.office.get('/reports')).body).toMatchObject([
      { name: 'Weekly', templateName: 'Service report', definition: { period: 'last7Days' } },
    ]);
  });

  test('deletes a saved report', async () => {
    await org.office.delete(`/reports/${(await saveReport()).id}`);

    expect((await org.office.get('/reports')).body).toEqual([]);
  });
});
