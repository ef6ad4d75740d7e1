import { areValuesEqual } from '@triplicate/form-engine';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { approvals, isPendingApproval } from '../approvals/tables';
import { runInTransaction, type Database, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ConflictError, NotFoundError, UnprocessableError } from '../http/errors';
import { templates } from '../templates/tables';
import { listRouteUsages } from '../workflows/routeQueries';
import type { FormatDefinition, OutputFormat } from './formatSchemas';
import { checkFormat } from './formatValidation';
import { outputFormats } from './tables';

function isActiveFormatOf(orgId: string, formatId?: string): SQL | undefined {
  return and(
    eq(outputFormats.orgId, orgId),
    isNull(outputFormats.deletedAt),
    formatId === undefined ? undefined : eq(outputFormats.id, formatId),
  );
}

export async function listFormats(
  db: Database,
  orgId: string,
  formatId?: string,
): Promise<OutputFormat[]> {
  const rows = await db
    .select({
      format: outputFormats,
      templateName: templates.name,
      pendingApprovalCount: db.$count(
        approvals,
        and(
          eq(approvals.orgId, orgId),
          isPendingApproval,
          sql`${outputFormats.id} = any(${approvals.outputFormatIds})`,
        ),
      ),
    })
    .from(outputFormats)
    .leftJoin(templates, eq(templates.id, outputFormats.templateId))
    .where(isActiveFormatOf(orgId, formatId))
    .orderBy(sql`lower(${outputFormats.name})`, outputFormats.createdAt);
  const routes = await listRouteUsages(db, orgId);
  return rows.map(({ format, templateName, pendingApprovalCount }) => ({
    id: format.id,
    name: format.name,
    kind: format.kind,
    templateId: format.templateId,
    templateName,
    mergeByWorkOrder: format.mergeByWorkOrder,
    extraData: format.extraData,
    settings: format.settings,
    fileType: format.fileType,
    templateText: format.templateText,
    invoiceMapping: format.invoiceMapping,
    usages: routes
      .filter(route => route.outputFormatIds.includes(format.id))
      .map(route => ({ templateName: route.templateName, routeName: route.routeName })),
    pendingApprovalCount,
    updatedAt: format.updatedAt.toISOString(),
  }));
}

export async function getFormat(db: Database, orgId: string, id: string): Promise<OutputFormat> {
  const [format] = await listFormats(db, orgId, id);
  if (!format) {
    throw new NotFoundError(`Output format ${id} does not exist`);
  }
  return format;
}

export async function createFormat(
  db: Database,
  orgId: string,
  definition: FormatDefinition,
): Promise<OutputFormat> {
  await checkFormat(db, orgId, definition);
  const [{ id }] = await db
    .insert(outputFormats)
    .values({ ...definition, orgId })
    .returning({ id: outputFormats.id });
  return getFormat(db, orgId, id);
}

/** A pending approval keeps its formats if its route is deleted. */
function assertFormatUnused({ id, usages, pendingApprovalCount }: OutputFormat): void {
  if (usages.length > 0 || pendingApprovalCount > 0) {
    const message = `Output format ${id} is used by ${usages.length} routes and ${pendingApprovalCount} pending approvals`;
    throw new ConflictError('outputFormatInUse', message, { usages, pendingApprovalCount });
  }
}

/** Waits for a workflow that is being saved with the format, so that `usages` includes it. */
async function lockFormat(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<OutputFormat> {
  await transaction
    .select({ id: outputFormats.id })
    .from(outputFormats)
    .where(isActiveFormatOf(orgId, id))
    .for('no key update');
  return getFormat(transaction, orgId, id);
}

/** The value of `earlierMappings` once `definition` replaces `format`. */
function getEarlierMappings(format: OutputFormat, definition: FormatDefinition): SQL {
  if (definition.templateId !== format.templateId) {
    return sql`'[]'`;
  }
  const isUnchanged = areValuesEqual(format.invoiceMapping, definition.invoiceMapping);
  const replacedMappings = isUnchanged ? [] : [format.invoiceMapping];
  return sql`${JSON.stringify(replacedMappings)}::jsonb || ${outputFormats.earlierMappings}`;
}

export function updateFormat(
  { pool }: Dependencies,
  orgId: string,
  id: string,
  definition: FormatDefinition,
): Promise<OutputFormat> {
  return runInTransaction(pool, async transaction => {
    const format = await lockFormat(transaction, orgId, id);
    if (definition.kind !== format.kind) {
      const message = `kind ${format.kind} of output format ${id} cannot become ${definition.kind}`;
      throw new UnprocessableError('outputKindChanged', message);
    }
    await checkFormat(transaction, orgId, definition);
    if (definition.templateId !== format.templateId) {
      // The routes of the former template would silently stop invoicing.
      assertFormatUnused(format);
    }
    await transaction
      .update(outputFormats)
      .set({
        ...definition,
        earlierMappings: getEarlierMappings(format, definition),
        updatedAt: new Date(),
      })
      .where(eq(outputFormats.id, id));
    return getFormat(transaction, orgId, id);
  });
}

export function deleteFormat({ pool }: Dependencies, orgId: string, id: string): Promise<void> {
  return runInTransaction(pool, async transaction => {
    assertFormatUnused(await lockFormat(transaction, orgId, id));
    await transaction
      .update(outputFormats)
      .set({ deletedAt: new Date() })
      .where(eq(outputFormats.id, id));
  });
}
