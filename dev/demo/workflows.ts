import type { Schemas } from '../../src/services/api/apiTypes';
import type { Organisation } from './organisation';
import type { DemoTemplates, PublishedTemplate } from './templates';

const INVOICE_MAPPING: Schemas['InvoiceMapping'] = {
  lineSources: [
    {
      kind: 'table',
      tableFieldId: 'parts',
      descriptionColumnId: 'description',
      quantityColumnId: 'qty',
      unitPriceColumnId: 'unit_price',
    },
  ],
  customerNameFieldId: 'customer',
  customerAddressFieldId: 'address',
  totalFieldId: 'total',
  numberPrefix: 'NH-',
  taxLabel: 'VAT',
  taxRate: '20',
  paymentTermDays: 30,
  paymentNote: 'Please pay by bank transfer and quote the invoice number.',
};

export async function seedWorkflows(
  { users, emailDomain }: Organisation,
  templates: DemoTemplates,
): Promise<void> {
  const { api } = users.admin;

  async function createFormat(body: Schemas['OutputFormatInput']): Promise<string> {
    return (await api.post('/output-formats', { body })).id;
  }

  async function createEmailTarget(
    name: string,
    localParts: string[],
    recipientFieldId?: string,
  ): Promise<string> {
    const addresses = localParts.map(localPart => `${localPart}@${emailDomain}`);
    const config = { kind: 'email' as const, addresses, recipientFieldId };
    return (await api.post('/delivery-targets', { body: { name, config } })).id;
  }

  async function saveRoutes(
    { id }: PublishedTemplate,
    routes: Schemas['WorkflowRoute'][],
  ): Promise<void> {
    await api.put('/templates/{id}/workflow', { path: { id }, body: { routes } });
  }

  const pdfId = await createFormat({ name: 'Form PDF', kind: 'pdf' });
  const xmlId = await createFormat({ name: 'Stock system XML', kind: 'xml' });
  const jobPackId = await createFormat({ name: 'Job pack', kind: 'pdf', mergeByWorkOrder: true });
  const invoiceId = await createFormat({
    name: 'Service invoice',
    kind: 'invoice',
    templateId: templates.serviceReport.id,
    invoiceMapping: INVOICE_MAPPING,
  });
  const officeId = await createEmailTarget('Office and accounts', ['jobs', 'accounts']);
  const customerId = await createEmailTarget('Customer', [], 'customer_email');
  const fleetId = await createEmailTarget('Fleet and safety', ['safety']);

  const always = { condition: null, approverId: null };
  const billing = { outputFormatIds: [pdfId, invoiceId], targetIds: [officeId, customerId] };
  await saveRoutes(templates.serviceReport, [
    {
      name: 'Large or damaged',
      condition: 'total > 1000 OR damage = yes',
      approverId: users.manager.id,
      ...billing,
    },
    { name: 'Routine visit', ...always, ...billing },
  ]);
  await saveRoutes(templates.contractVisit, [
    { name: 'Every visit', ...always, outputFormatIds: [pdfId], targetIds: [officeId, customerId] },
  ]);
  await saveRoutes(templates.safetyInspection, [
    {
      name: 'Failed checks',
      condition: 'failed_count > 0',
      approverId: users.manager.id,
      outputFormatIds: [jobPackId],
      targetIds: [fleetId],
    },
    { name: 'All clear', ...always, outputFormatIds: [jobPackId], targetIds: [fleetId] },
  ]);
  await saveRoutes(templates.vehicleCheck, [
    {
      name: 'Unsafe vehicle',
      condition: 'roadworthy = no',
      approverId: users.secondManager.id,
      outputFormatIds: [pdfId],
      targetIds: [fleetId],
    },
  ]);
  await saveRoutes(templates.deliveryNote, [
    { name: 'Every delivery', ...always, outputFormatIds: [pdfId, xmlId], targetIds: [officeId] },
  ]);
}
