import type { TemplateDefinition } from '@triplicate/form-engine';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { isLatestVersion } from '../templates/queries';
import { templates, templateVersions } from '../templates/tables';

export interface WorkflowTemplate {
  id: string;
  orgId: string;
  name: string;
  /** The latest published version, or the working copy of a template that has none. */
  definition: TemplateDefinition;
}

export function listWorkflowTemplates(
  db: Database,
  orgId: string,
  condition?: SQL,
): Promise<WorkflowTemplate[]> {
  return db
    .select({
      id: templates.id,
      orgId: templates.orgId,
      name: templates.name,
      definition: sql<TemplateDefinition>`coalesce(${templateVersions.definition}, ${templates.definition})`,
    })
    .from(templates)
    .leftJoin(templateVersions, isLatestVersion)
    .where(and(eq(templates.orgId, orgId), condition))
    .orderBy(templates.name);
}

export async function getWorkflowTemplate(
  db: Database,
  orgId: string,
  templateId: string,
): Promise<WorkflowTemplate> {
  const [template] = await listWorkflowTemplates(db, orgId, eq(templates.id, templateId));
  if (!template) {
    throw new NotFoundError(`Template ${templateId} does not exist`);
  }
  return template;
}
