import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import { runInTransaction, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { addFormEvent } from '../forms/events';
import { formParticipants, forms, type FormRow } from '../forms/tables';
import { UnprocessableError } from '../http/errors';
import { getUser } from '../users/queries';
import { users } from '../users/tables';
import { getNextStatus, type FormStatus } from '../workflows/formStateMachine';
import { planDistribution } from '../workflows/planDistribution';
import { applyTransition } from '../workflows/transition';
import { lockPendingApproval } from './queries';
import type { DecisionRequest } from './schemas';
import { approvals } from './tables';

/**
 * Locks the users to whom a rejection could return the form, and returns the owner; if they have
 * been deactivated, the submitter, and failing that the approver. Like a deactivation, a rejection
 * locks users before the approval, so the two cannot deadlock.
 */
async function lockReturnRecipient(
  transaction: Transaction,
  approver: SessionUser,
  approvalId: string,
): Promise<string> {
  const [form] = await transaction
    .select({ ownerId: forms.ownerId, submittedById: forms.submittedById })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, approvals.formId))
    .where(and(eq(approvals.id, approvalId), eq(approvals.orgId, approver.orgId)));
  const candidateIds = [form?.ownerId, form?.submittedById, approver.id].flatMap(id => id ?? []);
  const activeUsers = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, candidateIds), users.active))
    .for('share');
  return candidateIds.find(id => activeUsers.some(user => user.id === id)) ?? approver.id;
}

async function returnForm(
  transaction: Transaction,
  form: FormRow,
  { approverId, userId, comment }: { approverId: string; userId: string; comment: string | null },
): Promise<FormStatus> {
  const status = getNextStatus(form.status, 'reject', 'returnToOwner');
  await transaction
    .update(forms)
    .set({
      status,
      ownerId: userId,
      assigneeId: userId,
      rejectionComment: comment,
      rejectedById: approverId,
      rejectedAt: sql`now()`,
      sentById: null,
      note: null,
    })
    .where(eq(forms.id, form.id));
  await transaction
    .insert(formParticipants)
    .values({ formId: form.id, userId, submittedAt: form.submittedAt, templateId: form.templateId })
    .onConflictDoNothing();
  if (userId !== form.ownerId) {
    const owner = await getUser(transaction, form.orgId, form.ownerId);
    await addFormEvent(transaction, {
      formId: form.id,
      kind: 'reassigned',
      targetUserId: userId,
      details: { previousAssigneeName: owner.displayName },
    });
  }
  return status;
}

export async function decideApproval(
  { pool }: Dependencies,
  user: SessionUser,
  approvalId: string,
  request: DecisionRequest,
): Promise<FormStatus> {
  const { decision } = request;
  const comment = request.comment || null;
  if (decision === 'rejected' && !comment) {
    throw new UnprocessableError(
      'commentRequired',
      'comment is required when decision is rejected',
    );
  }
  return runInTransaction(pool, async transaction => {
    const recipientId =
      decision === 'rejected' ? await lockReturnRecipient(transaction, user, approvalId) : null;
    const approval = await lockPendingApproval(transaction, user, approvalId);
    await transaction
      .update(approvals)
      .set({ decision, comment, decidedAt: sql`now()` })
      .where(eq(approvals.id, approvalId));
    const [form] = await transaction
      .update(forms)
      .set({ syncRev: sql`${forms.syncRev} + 1`, updatedAt: sql`now()` })
      .where(eq(forms.id, approval.formId))
      .returning();
    await addFormEvent(transaction, { formId: form.id, kind: decision, userId: user.id, comment });
    if (recipientId) {
      return returnForm(transaction, form, { approverId: user.id, userId: recipientId, comment });
    }
    const approvedForm = { ...form, status: getNextStatus(form.status, 'approve') };
    const route = { ...approval, id: approval.routeId };
    return applyTransition(transaction, form.id, planDistribution(approvedForm, route));
  });
}
