import { and, eq, ne } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import { runInTransaction, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { addFormEvent } from '../forms/events';
import { forms } from '../forms/tables';
import { UnprocessableError } from '../http/errors';
import { assertCanApprove, chooseApprover } from './approvers';
import { lockPendingApproval } from './queries';
import { approvals, isPendingApproval } from './tables';

export interface ApproverTransfer {
  fromUserId: string;
  toUserId: string;
  actorId: string;
}

async function moveApproval(
  transaction: Transaction,
  { approvalId, approverId, actorId }: { approvalId: string; approverId: string; actorId: string },
): Promise<void> {
  const [approval] = await transaction
    .update(approvals)
    .set({ approverId })
    .where(
      and(eq(approvals.id, approvalId), isPendingApproval, ne(approvals.approverId, approverId)),
    )
    .returning({ formId: approvals.formId });
  if (approval) {
    await addFormEvent(transaction, {
      formId: approval.formId,
      kind: 'approvalReassigned',
      userId: actorId,
      targetUserId: approverId,
    });
  }
}

/** As in routing, a form that `toUserId` submitted goes to another manager if there is one. */
export async function transferApprovals(
  transaction: Transaction,
  { fromUserId, toUserId, actorId }: ApproverTransfer,
): Promise<void> {
  const pendingApprovals = await transaction
    .select({ approvalId: approvals.id, orgId: approvals.orgId, submitterId: forms.submittedById })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, approvals.formId))
    .where(and(eq(approvals.approverId, fromUserId), isPendingApproval));
  for (const { approvalId, ...form } of pendingApprovals) {
    const approverId = await chooseApprover(transaction, { ...form, approverId: toUserId });
    await moveApproval(transaction, { approvalId, approverId, actorId });
  }
}

export function reassignApproval(
  { pool }: Dependencies,
  user: SessionUser,
  approvalId: string,
  approverId: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    await assertCanApprove(transaction, user.orgId, approverId);
    const { formId } = await lockPendingApproval(transaction, user, approvalId);
    const isSubmittedByApprover = and(eq(forms.id, formId), eq(forms.submittedById, approverId));
    if ((await transaction.$count(forms, isSubmittedByApprover)) > 0) {
      const message = `approverId ${approverId} submitted form ${formId}`;
      throw new UnprocessableError('approverIsSubmitter', message);
    }
    await moveApproval(transaction, { approvalId, approverId, actorId: user.id });
  });
}
