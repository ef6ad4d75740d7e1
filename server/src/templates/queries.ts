import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import type { Actor } from '../forms/access';
import { NotFoundError } from '../http/errors';
import { users } from '../users/tables';
import type { Template, TemplateListItem, TemplateSummary } from './schemas';
import { templates, templateVersions, type TemplateRow, type TemplateVersionRow } from './tables';

const listItemColumns = {
  id: templates.id,
  name: templates.name,
  description: templates.description,
  status: templates.status,
  revision: templates.revision,
  latestVersion: templates.latestVersion,
  hasUnpublishedChanges: templates.hasUnpublishedChanges,
  fieldCount: sql<number>`jsonb_array_length(
    jsonb_path_query_array(${templates.definition}, '$.sections[*].fields[*].id'))`,
  updatedAt: templates.updatedAt,
  updatedByName: users.displayName,
};

export const isLatestVersion = and(
  eq(templateVersions.templateId, templates.id),
  eq(templateVersions.version, templates.latestVersion),
);

function assertFound<Row>(row: Row | undefined, templateId: string): Row {
  if (!row) {
    throw new NotFoundError(`Template ${templateId} does not exist`);
  }
  return row;
}

/** Only administrators see templates that were never published. */
export async function listTemplates(db: Database, user: Actor): Promise<TemplateListItem[]> {
  const rows = await db
    .select(listItemColumns)
    .from(templates)
    .innerJoin(users, eq(users.id, templates.updatedById))
    .where(
      and(
        eq(templates.orgId, user.orgId),
        user.role === 'admin' ? undefined : ne(templates.status, 'draft'),
      ),
    )
    .orderBy(sql`lower(${templates.name})`, templates.createdAt);
  return rows.map(row => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export function listPublishedTemplates(db: Database, orgId: string): Promise<TemplateSummary[]> {
  return db
    .select({
      id: templates.id,
      version: templateVersions.version,
      name: templateVersions.name,
      description: templates.description,
    })
    .from(templates)
    .innerJoin(templateVersions, isLatestVersion)
    .where(and(eq(templates.orgId, orgId), eq(templates.status, 'published')))
    .orderBy(sql`lower(${templateVersions.name})`, templates.createdAt);
}

export async function getTemplate(
  db: Database,
  orgId: string,
  templateId: string,
): Promise<Template> {
  const [row] = await db
    .select({ ...listItemColumns, definition: templates.definition })
    .from(templates)
    .innerJoin(users, eq(users.id, templates.updatedById))
    .where(and(eq(templates.id, templateId), eq(templates.orgId, orgId)));
  const template = assertFound(row, templateId);
  const versions = await db
    .select({
      version: templateVersions.version,
      publishedAt: templateVersions.publishedAt,
      publishedByName: users.displayName,
    })
    .from(templateVersions)
    .innerJoin(users, eq(users.id, templateVersions.publishedById))
    .where(eq(templateVersions.templateId, templateId))
    .orderBy(desc(templateVersions.version));
  return {
    ...template,
    updatedAt: template.updatedAt.toISOString(),
    versions: versions.map(version => ({
      ...version,
      publishedAt: version.publishedAt.toISOString(),
    })),
  };
}

export async function lockTemplate(
  transaction: Transaction,
  orgId: string,
  templateId: string,
): Promise<TemplateRow> {
  const [template] = await transaction
    .select()
    .from(templates)
    .where(and(eq(templates.id, templateId), eq(templates.orgId, orgId)))
    .for('no key update');
  return assertFound(template, templateId);
}

export async function findTemplateVersion(
  db: Database,
  orgId: string,
  templateId: string,
  version: number | 'latest',
): Promise<TemplateVersionRow | null> {
  const [row] = await db
    .select({ templateVersion: templateVersions })
    .from(templateVersions)
    .innerJoin(templates, eq(templates.id, templateVersions.templateId))
    .where(
      and(
        eq(templates.id, templateId),
        eq(templates.orgId, orgId),
        eq(templateVersions.version, version === 'latest' ? templates.latestVersion : version),
      ),
    );
  return row?.templateVersion ?? null;
}
