import type { FormValues } from '@triplicate/form-engine';
import { buildDefinition, publishTemplate, submitForm } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import type { TestServer } from '../support/testServer';

export const REPORT_DEFINITION = buildDefinition(
  [
    { id: 'customer' },
    { id: 'email' },
    { id: 'a', type: 'number', decimals: 2 },
    { id: 'b', type: 'number', decimals: 2 },
    { id: 'ratio', type: 'calculated', formula: 'a / b', decimals: 2 },
    {
      id: 'damage',
      label: 'Damage found',
      type: 'option',
      options: [
        { value: 'yes', label: 'Yes' },
        { value: 'no', label: 'No' },
      ],
    },
  ],
  { titleFieldId: 'customer' },
);

export function buildRoute(overrides = {}) {
  return {
    name: 'Route',
    condition: null,
    approverId: null,
    outputFormatIds: [],
    targetIds: [],
    ...overrides,
  };
}

export function buildInvoiceFormat(templateId: string, unitPriceFieldId: string) {
  const line = { kind: 'field', description: 'Visit', quantityFieldId: null, fixedUnitPrice: null };
  return {
    kind: 'invoice',
    templateId,
    invoiceMapping: {
      customerNameFieldId: 'customer',
      lineSources: [{ ...line, unitPriceFieldId }],
    },
  };
}

/** A new organisation with a published template, and shortcuts for its workflow. */
export async function createWorkflowFixture(server: TestServer, definition = REPORT_DEFINITION) {
  const org = await server.createOrganisation();
  const template = await publishTemplate(org.admin, definition);
  const workflowPath = `/templates/${template.id}/workflow`;

  const saveRoutes = (...routes: object[]) =>
    getSuccessBody(org.admin.put(workflowPath, { routes: routes.map(buildRoute) }));
  const createFormat = (format = {}) =>
    getSuccessBody(org.admin.post('/output-formats', { name: 'Data', kind: 'xml', ...format }));
  const createTarget = (config: object, secrets?: object) =>
    getSuccessBody(org.admin.post('/delivery-targets', { name: 'Accounts', config, secrets }));

  return {
    ...org,
    template,
    workflowPath,
    saveRoutes,
    createFormat,
    createTarget,
    /** Saves one route that sends every form to a new target, and returns the target. */
    async routeToTarget(config: object, { secrets, format, route }: Record<string, object> = {}) {
      const target = await createTarget(config, secrets);
      const { id: formatId } = await createFormat(format);
      await saveRoutes({ outputFormatIds: [formatId], targetIds: [target.id], ...route });
      return target;
    },
    submit: (values: FormValues = {}, user = org.field, overrides = {}) =>
      submitForm(user, template, values, overrides),
    getDeliveries: async (formId: string) =>
      (await getSuccessBody(org.admin.get(`/forms/${formId}/deliveries`))).items,
    getApprovals: async (user = org.manager) =>
      (await getSuccessBody(user.get('/approvals'))).items,
  };
}
