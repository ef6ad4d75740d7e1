import type { Backend } from '../stack/backend';
import { createOrganisation, findOrganisation, type Organisation } from './organisation';

export type DemoOrganisation = Organisation;

/** Returns the demo organisation in `emailDomain`, seeding it through the API if it is new. */
export async function ensureDemoOrganisation(
  backend: Backend,
  emailDomain: string,
): Promise<DemoOrganisation> {
  return (await findOrganisation(backend, emailDomain)) ?? createOrganisation(backend, emailDomain);
}
