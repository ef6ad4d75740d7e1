import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { getFormatFieldUsages } from '../outputs';
import { listRouteReferences } from '../workflows/routeReferences';
import { isLatestVersion } from './queries';
import type { TemplateUsage } from './schemas';
import { templates, templateVersions, type TemplateRow } from './tables';

type TemplateKey = Pick<TemplateRow, 'id' | 'orgId'>;

/** The other published templates whose follow-up form is `template`. */
export function listFollowUpSources(
  db: Database,
  template: TemplateKey,
): Promise<{ name: string; prefillMap: Record<string, string> | null }[]> {
  return db
    .select({
      name: templates.name,
      prefillMap: sql<Record<
        string,
        string
      > | null>`${templateVersions.definition} -> 'prefillMap'`,
    })
    .from(templates)
    .innerJoin(templateVersions, isLatestVersion)
    .where(
      and(
        eq(templates.orgId, template.orgId),
        ne(templates.id, template.id),
        eq(templates.status, 'published'),
        sql`${templateVersions.definition} ->> 'prefillTemplateId' = ${template.id}`,
      ),
    );
}

export async function listTemplateUsages(
  db: Database,
  template: TemplateKey,
): Promise<TemplateUsage[]> {
  const routes = await listRouteReferences(db, template.id);
  const formatNames = (await getFormatFieldUsages(db, template.id)).map(usage => usage.formatName);
  const sources = await listFollowUpSources(db, template);
  return [
    ...routes.map(({ routeName }) => ({ kind: 'route' as const, name: routeName })),
    ...[...new Set(formatNames)].map(name => ({ kind: 'outputFormat' as const, name })),
    ...sources.map(({ name }) => ({ kind: 'followUp' as const, name })),
  ];
}
