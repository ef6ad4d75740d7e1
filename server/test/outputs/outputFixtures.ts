import type { FormValues } from '@triplicate/form-engine';
import { buildDefinition } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import type { TestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

export const JOB_DEFINITION = buildDefinition(
  [
    { id: 'customer' },
    { id: 'job' },
    { id: 'email', textFormat: 'email' },
    { id: 'note' },
    { id: 'hours', type: 'number', decimals: 2 },
    {
      id: 'parts',
      type: 'table',
      columns: [
        { id: 'name', label: 'Name', type: 'text' },
        { id: 'qty', label: 'Qty', type: 'number', decimals: 2 },
        { id: 'price', label: 'Price', type: 'number', decimals: 2 },
      ],
    },
    { id: 'agreed', type: 'number', decimals: 2 },
  ],
  { titleFieldId: 'customer', workOrderFieldId: 'job' },
);

export const INVOICE_MAPPING = {
  customerNameFieldId: 'customer',
  totalFieldId: 'agreed',
  lineSources: [
    {
      kind: 'table',
      tableFieldId: 'parts',
      descriptionColumnId: 'name',
      quantityColumnId: 'qty',
      unitPriceColumnId: 'price',
    },
    {
      kind: 'field',
      description: 'Labour',
      quantityFieldId: 'hours',
      unitPriceFieldId: null,
      fixedUnitPrice: '60',
    },
  ],
};

/** A custom format that lists the customer of each of its forms. */
export const CUSTOMER_LIST_FORMAT = {
  kind: 'custom',
  fileType: 'text',
  templateText: '{{ forms | map: "title" | join: "," }}',
};

export async function createOutputFixture(server: TestServer) {
  const fixture = await createWorkflowFixture(server, JOB_DEFINITION);
  const { admin, template } = fixture;

  const listOutputs = (formId: string, user = admin) =>
    getSuccessBody(user.get(`/forms/${formId}/outputs`));
  const downloadOutput = async (outputId: string) =>
    (await admin.get(`/outputs/${outputId}/file`)).bytes;

  return {
    ...fixture,
    listOutputs,
    downloadOutput,
    invoiceFormat: { kind: 'invoice', templateId: template.id, invoiceMapping: INVOICE_MAPPING },
    /** Saves one route that creates each of `formats`, and returns their ids. */
    async routeToFormats(formats: object[], route = {}) {
      const outputFormatIds: string[] = [];
      for (const format of formats) {
        outputFormatIds.push((await fixture.createFormat(format)).id);
      }
      await fixture.saveRoutes({ outputFormatIds, ...route });
      return outputFormatIds;
    },
    /** Submits a form and returns the file of its first output. */
    async submitAndDownload(values: FormValues) {
      const [output] = await listOutputs((await fixture.submit(values)).id);
      return downloadOutput(output.id);
    },
  };
}
