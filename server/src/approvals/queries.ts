import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SessionUser } from '../auth/sessions';
import type { Database, Transaction } from '../database/connection';
import { deliveryTargets } from '../delivery/tables';
import { forms } from '../forms/tables';
import { ConflictError, NotFoundError } from '../http/errors';
import { outputFormats } from '../outputs/tables';
import { templates } from '../templates/tables';
import { users } from '../users/tables';
import { formReferenceColumns } from '../workflows/formReference';
import type { Approval, ApprovalList, ApprovalSummary } from './schemas';
import { approvals, isPendingApproval, type ApprovalRow } from './tables';

const PAGE_SIZE = 50;

const submitters = alias(users, 'submitters');

/** A manager has their own approvals; an administrator oversees the organisation's. */
function isApprovalVisibleTo(user: SessionUser): SQL {
  return user.role === 'admin'
    ? eq(approvals.orgId, user.orgId)
    : eq(approvals.approverId, user.id);
}

async function selectApprovals(
  db: Database,
  condition: SQL | undefined,
): Promise<{ row: ApprovalRow; summary: ApprovalSummary }[]> {
  const rows = await db
    .select({
      row: approvals,
      ...formReferenceColumns,
      submitterId: submitters.id,
      submitterName: submitters.displayName,
      approverName: users.displayName,
    })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, approvals.formId))
    .innerJoin(templates, eq(templates.id, forms.templateId))
    .innerJoin(submitters, eq(submitters.id, forms.submittedById))
    .innerJoin(users, eq(users.id, approvals.approverId))
    .where(condition)
    .orderBy(approvals.createdAt, approvals.id)
    .limit(PAGE_SIZE + 1);
  return rows.map(({ row, ...names }) => {
    const { id, approverId, decision } = row;
    const createdAt = row.createdAt.toISOString();
    return { row, summary: { ...names, id, approverId, decision, createdAt } };
  });
}

/** The approval that has waited longest comes first. */
export async function listPendingApprovals(
  db: Database,
  user: SessionUser,
  after?: string,
): Promise<ApprovalList> {
  const isInQueue = and(isApprovalVisibleTo(user), isPendingApproval);
  const isAfterCursor = sql`(${approvals.createdAt}, ${approvals.id}) >
    (select created_at, id from ${approvals} where id = ${after} and org_id = ${user.orgId})`;
  const [rows, totalCount] = await Promise.all([
    selectApprovals(db, and(isInQueue, after ? isAfterCursor : undefined)),
    db.$count(approvals, isInQueue),
  ]);
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ summary }) => summary),
    totalCount,
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].row.id : null,
  };
}

function sortByIds<Row extends { id: string }>(rows: Row[], ids: string[]): Row[] {
  return ids.flatMap(id => rows.filter(row => row.id === id));
}

export async function getApproval(db: Database, user: SessionUser, id: string): Promise<Approval> {
  const [approval] = await selectApprovals(
    db,
    and(eq(approvals.id, id), isApprovalVisibleTo(user)),
  );
  if (!approval) {
    throw new NotFoundError(`Approval ${id} does not exist`);
  }
  const { routeName, condition, isConditionUndecided, targetIds, outputFormatIds } = approval.row;
  const [targets, formats] = await Promise.all([
    db
      .select({ id: deliveryTargets.id, name: deliveryTargets.name })
      .from(deliveryTargets)
      .where(inArray(deliveryTargets.id, targetIds)),
    db
      .select({ id: outputFormats.id, name: outputFormats.name })
      .from(outputFormats)
      .where(and(inArray(outputFormats.id, outputFormatIds), isNull(outputFormats.deletedAt))),
  ]);
  return {
    ...approval.summary,
    routeName,
    condition,
    isConditionUndecided,
    targetNames: sortByIds(targets, targetIds).map(target => target.name),
    previewFormats: sortByIds(formats, outputFormatIds),
  };
}

/** Of concurrent callers, the first gets the row and the others a conflict once it has decided. */
export async function lockPendingApproval(
  transaction: Transaction,
  user: SessionUser,
  id: string,
): Promise<ApprovalRow> {
  const [approval] = await transaction
    .select()
    .from(approvals)
    .where(and(eq(approvals.id, id), isApprovalVisibleTo(user)))
    .for('update');
  if (!approval) {
    throw new NotFoundError(`Approval ${id} does not exist`);
  }
  if (approval.decision !== 'pending') {
    throw new ConflictError('approvalDecided', `Approval ${id} is already ${approval.decision}`, {
      decision: approval.decision,
    });
  }
  return approval;
}
