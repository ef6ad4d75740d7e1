import { inArray } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { getRecipientFieldId } from '../delivery/recipients';
import { deliveryTargets } from '../delivery/tables';
import { listRoutes } from './routeQueries';

export interface RouteReference {
  routeName: string;
  condition: string | null;
  recipientFieldIds: string[];
}

/** What each route reads from its template, which publishing must not break. */
export async function listRouteReferences(
  db: Database,
  templateId: string,
): Promise<RouteReference[]> {
  const routes = await listRoutes(db, templateId);
  const targetIds = routes.flatMap(route => route.targetIds);
  const targets = await db
    .select()
    .from(deliveryTargets)
    .where(inArray(deliveryTargets.id, targetIds));
  return routes.map(route => ({
    routeName: route.name,
    condition: route.condition,
    recipientFieldIds: targets
      .filter(target => route.targetIds.includes(target.id))
      .flatMap(target => getRecipientFieldId(target.config) ?? []),
  }));
}
