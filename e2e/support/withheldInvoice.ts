import type { TemplateDefinition } from '@triplicate/form-engine';
import { FormFiller } from '../../dev/demo/FormFiller';
import type { Organisation } from '../../dev/demo/organisation';
import { publishTemplate } from '../../dev/demo/templates';
import { stackFields } from './acceptanceTemplates';

const DEFINITION: TemplateDefinition = {
  titleFieldId: 'customer',
  signLockedFieldIds: [],
  sections: [
    {
      id: 'job',
      title: 'Job',
      fields: stackFields([
        { id: 'customer', label: 'Customer', type: 'text' },
        { id: 'labour', label: 'Labour', type: 'number', decimals: 2 },
        { id: 'discount', label: 'Discount', type: 'number', decimals: 2 },
        {
          id: 'total',
          label: 'Total',
          type: 'calculated',
          formula: 'labour - discount',
          decimals: 2,
        },
      ]),
    },
  ],
};

/** Submits a discounted form whose invoice format names no total field, and returns its id. */
export async function submitWithheldForm({ users, emailDomain }: Organisation): Promise<string> {
  const { api } = users.admin;
  const template = await publishTemplate(api, { name: 'Repair', definition: DEFINITION });
  const format = await api.post('/output-formats', {
    body: {
      name: 'Repair invoice',
      kind: 'invoice',
      templateId: template.id,
      invoiceMapping: {
        customerNameFieldId: 'customer',
        lineSources: [
          {
            kind: 'field',
            description: 'Labour',
            quantityFieldId: null,
            unitPriceFieldId: 'labour',
            fixedUnitPrice: null,
          },
        ],
      },
    },
  });
  const target = await api.post('/delivery-targets', {
    body: { name: 'Accounts', config: { kind: 'email', addresses: [`accounts@${emailDomain}`] } },
  });
  const route = { name: 'Every repair', condition: null, approverId: null };
  await api.put('/templates/{id}/workflow', {
    path: { id: template.id },
    body: { routes: [{ ...route, outputFormatIds: [format.id], targetIds: [target.id] }] },
  });
  const form = new FormFiller(users.field, template, {
    customer: 'Alder Court',
    labour: '57.01',
    discount: '5.50',
  });
  await form.submit();
  return form.id;
}
