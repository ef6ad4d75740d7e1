import {
  compileTemplate,
  getFields,
  type CompiledTemplate,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import type { ApiClient } from '../../src/services/api/ApiClient';
import { CUSTOMERS, getCustomerEmail, PARTS } from './catalog';
import type { Organisation } from './organisation';

const TEMPLATE_NAMES = {
  serviceReport: 'Service report',
  safetyInspection: 'Safety inspection',
  vehicleCheck: 'Vehicle check',
  deliveryNote: 'Delivery note',
  /** The service report, with its customer and parts taken from lookup lists. */
  contractVisit: 'Contract visit',
};

export type TemplateKey = keyof typeof TEMPLATE_NAMES;

export interface PublishedTemplate {
  id: string;
  name: string;
  version: number;
  compiled: CompiledTemplate;
}

export type DemoTemplates = Record<TemplateKey, PublishedTemplate>;

export async function publishTemplate(
  adminApi: ApiClient,
  template: { name: string; description?: string; definition: TemplateDefinition },
): Promise<PublishedTemplate> {
  const { name, description, definition } = template;
  const { id, revision } = await adminApi.post('/templates', {
    body: { name, description, definition },
  });
  await adminApi.post('/templates/{id}/publish', { path: { id }, body: { revision } });
  return { id, name, version: 1, compiled: compileTemplate(definition) };
}

export async function createLookupList(
  api: ApiClient,
  name: string,
  rows: string[][],
): Promise<string> {
  const csv = rows.map(cells => cells.map(cell => `"${cell}"`).join(',')).join('\n');
  const upload = await api.upload('/spreadsheets', {
    query: { fileName: `${name}.csv` },
    bytes: new TextEncoder().encode(csv),
    contentType: 'application/octet-stream',
  });
  return (await api.post('/lookup-lists', { body: { name, spreadsheet: { uploadId: upload.id } } }))
    .id;
}

async function bindLookupLists(
  { users, emailDomain }: Organisation,
  serviceReport: TemplateDefinition,
): Promise<TemplateDefinition> {
  const customerListId = await createLookupList(users.office.api, 'Customers', [
    ['Name', 'Address', 'Phone', 'Email'],
    ...Object.entries(CUSTOMERS).map(([key, { name, address, phone }]) => [
      name,
      address,
      phone,
      getCustomerEmail(key, emailDomain),
    ]),
  ]);
  const partListId = await createLookupList(users.office.api, 'Parts', [
    ['Description', 'Part number', 'Price'],
    ...Object.values(PARTS).map(({ description, number, price }) => [description, number, price]),
  ]);

  const definition = structuredClone(serviceReport);
  const inputs = getFields(definition).flatMap(field => [field, ...(field.columns ?? [])]);
  for (const input of inputs) {
    if (input.id === 'customer') {
      input.type = 'option';
      input.lookup = {
        listId: customerListId,
        valueColumn: 'Name',
        fills: [
          { column: 'Address', targetId: 'address' },
          { column: 'Phone', targetId: 'phone' },
          { column: 'Email', targetId: 'customer_email' },
        ],
      };
    } else if (input.id === 'description') {
      input.type = 'option';
      input.lookup = {
        listId: partListId,
        valueColumn: 'Description',
        fills: [{ column: 'Price', targetId: 'unit_price' }],
      };
    }
  }
  return definition;
}

export async function seedTemplates(organisation: Organisation): Promise<void> {
  const { api } = organisation.users.admin;
  for (const starter of await api.get('/starter-templates')) {
    await publishTemplate(api, starter);
    if (starter.name === TEMPLATE_NAMES.serviceReport) {
      await publishTemplate(api, {
        name: TEMPLATE_NAMES.contractVisit,
        description:
          'A visit to a contract customer, with details and prices from the company’s lists.',
        definition: await bindLookupLists(organisation, starter.definition),
      });
    }
  }
}

/** Reads the demo's templates back. One that a developer has renamed or retired is left out. */
export async function loadTemplates(api: ApiClient): Promise<DemoTemplates> {
  const { templates } = await api.get('/sync/templates');
  const entries = [];
  for (const [key, name] of Object.entries(TEMPLATE_NAMES)) {
    const summary = templates.find(template => template.name === name);
    if (summary) {
      const { id, version } = summary;
      const { definition } = await api.get('/templates/{id}/versions/{version}', {
        path: { id, version },
      });
      entries.push([key, { id, name, version, compiled: compileTemplate(definition) }]);
    }
  }
  return Object.fromEntries(entries);
}
