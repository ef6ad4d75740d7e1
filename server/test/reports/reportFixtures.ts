import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import { forms } from '../../src/forms/tables';
import {
  buildDefinition,
  publishNextVersion,
  publishTemplate,
  submitForm,
} from '../support/fixtures';
import type { TestServer } from '../support/testServer';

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

export const TOTAL_OF_AMOUNT = { totalColumnKeys: ['number.amount'] };

/** A new organisation with a published template, and shortcuts for reports on it. */
export async function createReportFixture(
  server: TestServer,
  definition = buildDefinition(FIELDS),
) {
  const org = await server.createOrganisation({
    locale: 'en-GB',
    currency: 'GBP',
    timeZone: 'Pacific/Auckland',
  });
  const template = await publishTemplate(org.admin, definition);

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

  async function publishFields(fields) {
    Object.assign(template, await publishNextVersion(org.admin, template, buildDefinition(fields)));
  }

  return {
    ...org,
    template,
    buildReport,
    submitWith,
    previewReport,
    exportReport,
    exportRecords,
    copyForm,
    publishFields,
  };
}

export type ReportFixture = Awaited<ReturnType<typeof createReportFixture>>;
