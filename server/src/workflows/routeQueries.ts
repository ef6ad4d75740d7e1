import { asc, eq, sql } from 'drizzle-orm';
import { defineBatchedLookup } from '../database/batchedLookup';
import { definePreparedQuery, type Database } from '../database/connection';
import { templates } from '../templates/tables';
import { workflowRoutes, type RouteRow } from './tables';

export interface RouteUsage {
  templateId: string;
  templateName: string;
  routeName: string;
  outputFormatIds: string[];
  targetIds: string[];
}

const selectRoutes = definePreparedQuery(db =>
  db
    .select()
    .from(workflowRoutes)
    .where(sql`${workflowRoutes.templateId} = any(${sql.placeholder('templateIds')})`)
    .orderBy(asc(workflowRoutes.position))
    .prepare('select_routes'),
);

/** The routes of a template id, in order. */
export const listRoutes = defineBatchedLookup<RouteRow>(
  (db, templateIds) => selectRoutes(db).execute({ templateIds }),
  route => route.templateId,
);

/** Every route of an organisation, with the formats and targets that it uses. */
export function listRouteUsages(db: Database, orgId: string): Promise<RouteUsage[]> {
  return db
    .select({
      templateId: workflowRoutes.templateId,
      templateName: templates.name,
      routeName: workflowRoutes.name,
      outputFormatIds: workflowRoutes.outputFormatIds,
      targetIds: workflowRoutes.targetIds,
    })
    .from(workflowRoutes)
    .innerJoin(templates, eq(templates.id, workflowRoutes.templateId))
    .where(eq(workflowRoutes.orgId, orgId))
    .orderBy(templates.name, workflowRoutes.position);
}
