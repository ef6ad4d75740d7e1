import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { NotFoundError, UnprocessableError } from '../http/errors';
import { isLatestVersion } from '../templates/queries';
import { templates, type TemplateVersionRow, templateVersions } from '../templates/tables';

/** Returns the version that new jobs use. A retired template takes no new jobs. */
export async function getPublishedVersion(
  db: Database,
  orgId: string,
  templateId: string,
): Promise<TemplateVersionRow> {
  const [row] = await db
    .select({ status: templates.status, version: templateVersions })
    .from(templates)
    .innerJoin(templateVersions, isLatestVersion)
    .where(and(eq(templates.id, templateId), eq(templates.orgId, orgId)));
  if (!row) {
    throw new NotFoundError(`Template ${templateId} does not exist or has never been published`);
  }
  if (row.status !== 'published') {
    throw new UnprocessableError(
      'templateUnavailable',
      `Template ${templateId} has status ${row.status}`,
    );
  }
  return row.version;
}
