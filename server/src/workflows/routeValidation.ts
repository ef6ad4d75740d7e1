import { compileDraftTemplate, getFields, validateCondition } from '@triplicate/form-engine';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { assertCanApprove } from '../approvals/approvers';
import type { Transaction } from '../database/connection';
import { canHoldRecipient } from '../delivery/recipientFields';
import { getRecipientFieldId } from '../delivery/recipients';
import { deliveryTargets } from '../delivery/tables';
import type { TargetConfig } from '../delivery/targetSchemas';
import { NotFoundError, UnprocessableError } from '../http/errors';
import { outputFormats } from '../outputs/tables';
import type { RouteInput } from './schemas';
import type { WorkflowTemplate } from './workflowTemplate';

function getById<Row extends { id: string }>(rows: Row[], id: string, entityName: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new NotFoundError(`${entityName} ${id} does not exist`);
  }
  return row;
}

export function assertRecipientFieldExists(
  template: WorkflowTemplate,
  target: { name: string; config: TargetConfig },
  routeIndex?: number,
): void {
  const fieldId = getRecipientFieldId(target.config);
  const field = getFields(template.definition).find(({ id }) => id === fieldId);
  if (fieldId !== null && !(field && canHoldRecipient(field))) {
    throw new UnprocessableError(
      'recipientFieldMissing',
      `recipientFieldId ${fieldId} is not a text field of template ${template.id}`,
      { routeIndex, targetName: target.name, templateName: template.name },
    );
  }
}

function assertConditionsValid(template: WorkflowTemplate, routes: RouteInput[]): void {
  const compiledTemplate = compileDraftTemplate(template.definition);
  routes.forEach((route, routeIndex) => {
    const issue = validateCondition(compiledTemplate, route.condition);
    if (issue) {
      throw new UnprocessableError(
        'routeConditionInvalid',
        `routes.${routeIndex}.condition: ${issue.message}`,
        { routeIndex, issue },
      );
    }
  });
}

async function assertFormatsValid(
  transaction: Transaction,
  template: WorkflowTemplate,
  routes: RouteInput[],
): Promise<void> {
  const formats = await transaction
    .select({
      id: outputFormats.id,
      kind: outputFormats.kind,
      templateId: outputFormats.templateId,
    })
    .from(outputFormats)
    .where(
      and(
        eq(outputFormats.orgId, template.orgId),
        inArray(
          outputFormats.id,
          routes.flatMap(route => route.outputFormatIds),
        ),
        isNull(outputFormats.deletedAt),
      ),
    )
    .for('share');
  routes.forEach(({ outputFormatIds, targetIds }, routeIndex) => {
    for (const formatId of outputFormatIds) {
      const { templateId } = getById(formats, formatId, 'Output format');
      if (templateId !== null && templateId !== template.id) {
        throw new UnprocessableError(
          'routeFormatMismatch',
          `routes.${routeIndex}: format ${formatId} belongs to template ${templateId}`,
          { routeIndex },
        );
      }
    }
    const invoiceFormats = formats.filter(
      ({ id, kind }) => kind === 'invoice' && outputFormatIds.includes(id),
    );
    if (invoiceFormats.length > 1) {
      throw new UnprocessableError(
        'routeInvoiceRepeated',
        `routes.${routeIndex} has ${invoiceFormats.length} invoice formats; a form has one invoice`,
        { routeIndex },
      );
    }
    if (targetIds.length > 0 && outputFormatIds.length === 0) {
      throw new UnprocessableError(
        'routeFormatRequired',
        `routes.${routeIndex} has targetIds but no outputFormatIds`,
        { routeIndex },
      );
    }
  });
}

async function assertTargetsValid(
  transaction: Transaction,
  template: WorkflowTemplate,
  routes: RouteInput[],
): Promise<void> {
  const targets = await transaction
    .select()
    .from(deliveryTargets)
    .where(
      and(
        eq(deliveryTargets.orgId, template.orgId),
        inArray(
          deliveryTargets.id,
          routes.flatMap(route => route.targetIds),
        ),
        isNull(deliveryTargets.deletedAt),
      ),
    )
    .for('share');
  routes.forEach(({ targetIds }, routeIndex) => {
    for (const targetId of targetIds) {
      assertRecipientFieldExists(
        template,
        getById(targets, targetId, 'Delivery target'),
        routeIndex,
      );
    }
  });
}

/** Locks the users, formats and targets that `routes` name, so that none is removed meanwhile. */
export async function assertRoutesValid(
  transaction: Transaction,
  template: WorkflowTemplate,
  routes: RouteInput[],
): Promise<void> {
  for (const approverId of new Set(routes.flatMap(route => route.approverId ?? []))) {
    await assertCanApprove(transaction, template.orgId, approverId);
  }
  await assertTargetsValid(transaction, template, routes);
  await assertFormatsValid(transaction, template, routes);
  assertConditionsValid(template, routes);
}
