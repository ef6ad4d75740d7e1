import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection';
import type { Organisation, OrganisationDetails } from './schemas';
import { organisationLogos, organisations } from './tables';

export type OrganisationRow = typeof organisations.$inferSelect;

export async function getOrganisation(db: Database, orgId: string): Promise<OrganisationRow> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.id, orgId));
  return organisation;
}

/** Returns the logo as a PNG. */
export async function findOrganisationLogo(db: Database, orgId: string): Promise<Buffer | null> {
  const [logo] = await db
    .select()
    .from(organisationLogos)
    .where(eq(organisationLogos.orgId, orgId));
  return logo?.png ?? null;
}

export function toOrganisation(row: OrganisationRow): Organisation {
  const { createdAt, detailsSavedAt, isSetupDismissed, logoUpdatedAt, ...details } = row;
  return { ...details, logoUpdatedAt: logoUpdatedAt?.toISOString() ?? null };
}

export async function updateOrganisation(
  db: Database,
  orgId: string,
  details: OrganisationDetails,
): Promise<OrganisationRow> {
  const [organisation] = await db
    .update(organisations)
    .set({ ...details, detailsSavedAt: new Date() })
    .where(eq(organisations.id, orgId))
    .returning();
  return organisation;
}
