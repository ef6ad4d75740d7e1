import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { approvals, isPendingApproval } from '../approvals/tables';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError, UnprocessableError } from '../http/errors';
import { findTemplateVersion } from '../templates/queries';
import { templates } from '../templates/tables';
import { listRouteUsages } from '../workflows/routeQueries';
import type { FormatDefinition, OutputFormat } from './formatSchemas';
import { findBrokenReferences } from './invoices/mappingReferences';
import { checkLiquidSyntax } from './rendering/text/renderLiquid';
import { outputFormats } from './tables';

function isLiveFormatOf(orgId: string, formatId?: string): SQL | undefined {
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
    .where(isLiveFormatOf(orgId, formatId))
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

/** Checks what the schema cannot: Liquid syntax, and that a mapping fits its template. */
export async function checkFormat(
  db: Database,
  orgId: string,
  { templateText, templateId, invoiceMapping }: FormatDefinition,
): Promise<void> {
  if (templateText !== null) {
    checkLiquidSyntax(templateText);
  }
  if (templateId === null || invoiceMapping === null) {
    return;
  }
  const version = await findTemplateVersion(db, orgId, templateId, 'latest');
  if (!version) {
    throw new NotFoundError(`Template ${templateId} does not exist or was never published`);
  }
  const references = findBrokenReferences(invoiceMapping, version.definition);
  if (references.length > 0) {
    const names = references.map(({ fieldId, columnId }) =>
      [fieldId, columnId ?? []].flat().join('.'),
    );
    const message = `invoiceMapping reads missing or wrongly typed fields: ${names.join(', ')}`;
    throw new UnprocessableError('invalidInvoiceMapping', message, { references });
  }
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

/** A pending approval keeps the formats that its route had when the form was submitted. */
function assertFormatUnused({ id, usages, pendingApprovalCount }: OutputFormat): void {
  if (usages.length > 0 || pendingApprovalCount > 0) {
    const message = `Output format ${id} is used by ${usages.length} routes and ${pendingApprovalCount} pending approvals`;
    throw new ConflictError('outputFormatInUse', message, { usages, pendingApprovalCount });
  }
}

export async function updateFormat(
  db: Database,
  orgId: string,
  id: string,
  definition: FormatDefinition,
): Promise<OutputFormat> {
  const format = await getFormat(db, orgId, id);
  if (definition.kind !== format.kind) {
    const message = `kind ${format.kind} of output format ${id} cannot become ${definition.kind}`;
    throw new UnprocessableError('outputKindChanged', message);
  }
  await checkFormat(db, orgId, definition);
  if (definition.templateId !== format.templateId) {
    // The routes of the former template would silently stop invoicing.
    assertFormatUnused(format);
  }
  await db
    .update(outputFormats)
    .set({ ...definition, updatedAt: new Date() })
    .where(isLiveFormatOf(orgId, id));
  return getFormat(db, orgId, id);
}

export async function deleteFormat(db: Database, orgId: string, id: string): Promise<void> {
  assertFormatUnused(await getFormat(db, orgId, id));
  await db.update(outputFormats).set({ deletedAt: new Date() }).where(isLiveFormatOf(orgId, id));
}
