import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { approvals, isPendingApproval } from '../approvals/tables';
import { runInTransaction, type Database, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ConflictError } from '../http/errors';
import { lockTemplate } from '../templates/queries';
import { templates } from '../templates/tables';
import { listRoutes } from './routeQueries';
import { assertRoutesValid } from './routeValidation';
import type { RouteInput, Workflow, WorkflowInput, WorkflowSummary } from './schemas';
import { workflowRoutes, workflows } from './tables';
import { getWorkflowTemplate, type WorkflowTemplate } from './workflowTemplate';

export async function listWorkflows(db: Database, orgId: string): Promise<WorkflowSummary[]> {
  const summaries = await db
    .select({
      templateId: templates.id,
      templateName: templates.name,
      templateStatus: templates.status,
    })
    .from(templates)
    .where(eq(templates.orgId, orgId))
    .orderBy(eq(templates.status, 'retired'), sql`lower(${templates.name})`);
  const routes = await db
    .select()
    .from(workflowRoutes)
    .where(eq(workflowRoutes.orgId, orgId))
    .orderBy(workflowRoutes.position);
  return summaries.map(summary => ({
    ...summary,
    routes: routes
      .filter(route => route.templateId === summary.templateId)
      .map(route => ({ name: route.name, hasApprover: route.approverId !== null })),
  }));
}

export async function getWorkflow(
  db: Database,
  orgId: string,
  templateId: string,
): Promise<Workflow> {
  const template = await getWorkflowTemplate(db, orgId, templateId);
  const [workflow] = await db.select().from(workflows).where(eq(workflows.templateId, templateId));
  const routes = await listRoutes(db, templateId);
  return {
    templateId,
    templateName: template.name,
    definition: template.definition,
    revision: workflow?.revision ?? 0,
    routes: routes.map(({ id, name, condition, approverId, outputFormatIds, targetIds }) => ({
      id,
      name,
      condition,
      approverId,
      outputFormatIds,
      targetIds,
    })),
  };
}

async function incrementRevision(
  transaction: Transaction,
  templateId: string,
  editedRevision?: number,
): Promise<void> {
  const [{ revision }] = await transaction
    .insert(workflows)
    .values({ templateId, revision: 1 })
    .onConflictDoUpdate({
      target: workflows.templateId,
      set: { revision: sql`${workflows.revision} + 1` },
    })
    .returning();
  if (editedRevision !== undefined && editedRevision !== revision - 1) {
    throw new ConflictError(
      'workflowChanged',
      `revision ${editedRevision} is stale; current revision is ${revision - 1}`,
    );
  }
}

/** A route keeps its id only if the template had that route, since forms record the id. */
async function replaceRoutes(
  transaction: Transaction,
  { id: templateId, orgId }: WorkflowTemplate,
  routes: RouteInput[],
): Promise<void> {
  const previousRoutes = await transaction
    .delete(workflowRoutes)
    .where(eq(workflowRoutes.templateId, templateId))
    .returning({ id: workflowRoutes.id });
  const unusedIds = new Set(previousRoutes.map(route => route.id));
  const rows = routes.map((route, position) => ({
    id: route.id && unusedIds.delete(route.id) ? route.id : randomUUID(),
    orgId,
    templateId,
    position,
    name: route.name,
    condition: route.condition || null,
    approverId: route.approverId,
    outputFormatIds: [...new Set(route.outputFormatIds)],
    targetIds: [...new Set(route.targetIds)],
  }));
  if (rows.length > 0) {
    await transaction.insert(workflowRoutes).values(rows);
  }
}

/** A corrected recipient or format also applies to the forms that are waiting on the route. */
async function updatePendingApprovals(
  transaction: Transaction,
  template: WorkflowTemplate,
): Promise<void> {
  await transaction
    .update(approvals)
    .set({
      outputFormatIds: sql`${workflowRoutes.outputFormatIds}`,
      targetIds: sql`${workflowRoutes.targetIds}`,
    })
    .from(workflowRoutes)
    .where(
      and(
        eq(approvals.orgId, template.orgId),
        isPendingApproval,
        eq(approvals.routeId, workflowRoutes.id),
        eq(workflowRoutes.templateId, template.id),
      ),
    );
}

export function saveWorkflow(
  { pool }: Dependencies,
  orgId: string,
  templateId: string,
  { revision, routes }: WorkflowInput,
): Promise<Workflow> {
  return runInTransaction(pool, async transaction => {
    // Waits for a concurrent publish, so that the routes are checked against its version.
    await lockTemplate(transaction, orgId, templateId);
    const template = await getWorkflowTemplate(transaction, orgId, templateId);
    await incrementRevision(transaction, templateId, revision);
    await assertRoutesValid(transaction, template, routes);
    await replaceRoutes(transaction, template, routes);
    await updatePendingApprovals(transaction, template);
    return getWorkflow(transaction, orgId, templateId);
  });
}
