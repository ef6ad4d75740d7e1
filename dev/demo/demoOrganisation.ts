import type { Backend } from '../stack/backend';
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

async function seedDemoOrganisation(
  backend: Backend,
  emailDomain: string,
): Promise<DemoOrganisation> {
  const organisation = await createOrganisation(backend, emailDomain);
  await seedTemplates(organisation);
  const demo = await addTemplates(organisation);
  await seedWorkflows(demo, demo.templates);
  await seedSubmittedForms(demo);
  await seedOpenForms(demo);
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
