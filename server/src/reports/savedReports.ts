import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { templates } from '../templates/tables';
import { savedReports } from './tables';

export type SavedReport = Omit<typeof savedReports.$inferSelect, 'orgId' | 'templateId'> & {
  templateName: string;
};

export function listSavedReports(
  db: Database,
  orgId: string,
  reportId?: string,
): Promise<SavedReport[]> {
  const { id, name, definition, updatedAt } = savedReports;
  return db
    .select({ id, name, definition, updatedAt, templateName: templates.name })
    .from(savedReports)
    .innerJoin(templates, eq(templates.id, savedReports.templateId))
    .where(and(eq(savedReports.orgId, orgId), reportId ? eq(id, reportId) : undefined))
    .orderBy(sql`lower(${name})`);
}

export async function getSavedReport(
  db: Database,
  orgId: string,
  reportId: string,
): Promise<SavedReport> {
  const [report] = await listSavedReports(db, orgId, reportId);
  if (!report) {
    throw new NotFoundError(`Report ${reportId} does not exist`);
  }
  return report;
}
