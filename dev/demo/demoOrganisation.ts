import type { Backend } from '../stack/backend';
import { drawLogoPng } from './logo';
import { seedOpenForms } from './openForms';
import { createOrganisation, findOrganisation, type Organisation } from './organisation';
import { seedSubmittedForms } from './submittedForms';
import { loadTemplates, seedTemplates, type DemoTemplates } from './templates';
import { seedWorkflows } from './workflows';

export interface DemoOrganisation extends Organisation {
  templates: DemoTemplates;
}

async function addTemplates(organisation: Organisation): Promise<DemoOrganisation> {
  return { ...organisation, templates: await loadTemplates(organisation.users.admin.api) };
}

async function seedReport({ users, templates }: DemoOrganisation): Promise<void> {
  await users.office.api.post('/reports', {
    body: {
      name: 'Service takings',
      definition: {
        templateId: templates.serviceReport.id,
        period: 'last30Days',
        statuses: ['completed', 'awaitingApproval'],
        columnKeys: [
          'form.submittedAt',
          'form.submittedBy',
          'text.customer',
          'text.work_order',
          'number.total',
        ],
      },
    },
  });
}

export async function seedDemoOrganisation(
  backend: Backend,
  emailDomain: string,
): Promise<DemoOrganisation> {
  const organisation = await createOrganisation(backend, emailDomain);
  const logo = { bytes: await drawLogoPng(), contentType: 'image/png' };
  await organisation.users.admin.api.uploadWithPut('/organisation/logo', logo);
  await seedTemplates(organisation);
  const demo = await addTemplates(organisation);
  await seedWorkflows(demo, demo.templates);
  await seedSubmittedForms(demo);
  await seedOpenForms(demo);
  await seedReport(demo);
  return demo;
}

/** Returns the demo organisation in `emailDomain`, seeding it through the API if it is new. */
export async function ensureDemoOrganisation(
  backend: Backend,
  emailDomain: string,
): Promise<DemoOrganisation> {
  const organisation = await findOrganisation(backend, emailDomain);
  return organisation ? addTemplates(organisation) : seedDemoOrganisation(backend, emailDomain);
}
