import { and, eq } from 'drizzle-orm';
import { transferApprovals, type ApproverTransfer } from '../approvals/reassignment';
import { approvals, isPendingApproval } from '../approvals/tables';
import type { Database, Transaction } from '../database/connection';
import { workflowRoutes } from './tables';

export async function countWorkflowDuties(
  db: Database,
  userId: string,
): Promise<{ routeCount: number; approvalCount: number }> {
  return {
    routeCount: await db.$count(workflowRoutes, eq(workflowRoutes.approverId, userId)),
    approvalCount: await db.$count(
      approvals,
      and(eq(approvals.approverId, userId), isPendingApproval),
    ),
  };
}

/** Moves a manager's routes and pending approvals. The caller has checked `toUserId`. */
export async function transferWorkflowDuties(
  transaction: Transaction,
  transfer: ApproverTransfer,
): Promise<void> {
  await transaction
    .update(workflowRoutes)
    .set({ approverId: transfer.toUserId })
    .where(eq(workflowRoutes.approverId, transfer.fromUserId));
  await transferApprovals(transaction, transfer);
}
