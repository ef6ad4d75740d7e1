import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../auth/sessions';
import { runInTransaction, type Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { addFormEvent } from '../forms/events';
import { assertCanApprove } from './approvers';
import { lockPendingApproval } from './queries';
import { approvals, isPendingApproval } from './tables';

export async function moveApprovals(
  transaction: Transaction,
  condition: SQL,
  approverId: string,
  actorId: string,
): Promise<void> {
  const movedApprovals = await transaction
    .update(approvals)
    .set({ approverId })
    .where(and(condition, isPendingApproval, ne(approvals.approverId, approverId)))
    .returning({ formId: approvals.formId });
  for (const { formId } of movedApprovals) {
    await addFormEvent(transaction, {
      formId,
      kind: 'approvalReassigned',
      userId: actorId,
      targetUserId: approverId,
    });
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
    await lockPendingApproval(transaction, user, approvalId);
    await moveApprovals(transaction, eq(approvals.id, approvalId), approverId, user.id);
  });
}
