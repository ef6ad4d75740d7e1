import { and, eq, isNotNull } from 'drizzle-orm';
import { assertCanApprove } from '../approvals/approvers';
import { revokeAccountCodes } from '../auth/accountCodes';
import { revokeUserSessions } from '../auth/sessions';
import type { Database, Transaction } from '../database/connection';
import type { Actor } from '../forms/access';
import { countOpenForms, transferOpenForms } from '../forms/transfer';
import { ConflictError, UnprocessableError } from '../http/errors';
import { organisations } from '../organisations/tables';
import { countWorkflowDuties, transferWorkflowDuties } from '../workflows/duties';
import { assertActiveRecipients, getUser } from './queries';
import type { Successors, UserUpdate, Workload } from './schemas';
import { users, type UserRow } from './tables';

export async function getWorkload(db: Database, userId: string): Promise<Workload> {
  return {
    formCount: await countOpenForms(db, userId),
    ...(await countWorkflowDuties(db, userId)),
  };
}

function isActiveAdmin(user: UserRow): boolean {
  return user.active && user.role === 'admin';
}

async function changeUser(
  transaction: Transaction,
  { orgId }: Actor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  // Without the lock, two administrators could remove each other.
  await transaction
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for('no key update');
  const previousUser = await getUser(transaction, orgId, userId);
  const [user] = await transaction
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning();
  const canSignInAsAdmin = and(
    eq(users.orgId, orgId),
    eq(users.role, 'admin'),
    users.active,
    isNotNull(users.passwordHash),
  );
  const hasLostAdmin = isActiveAdmin(previousUser) && !isActiveAdmin(user);
  if (hasLostAdmin && (await transaction.$count(users, canSignInAsAdmin)) === 0) {
    throw new ConflictError(
      'lastAdministrator',
      `User ${userId} is the last administrator who can sign in`,
    );
  }
  return user;
}

/** Moves what the changed `user` can no longer do, and their forms if a recipient is named. */
async function transferWork(
  transaction: Transaction,
  actor: Actor,
  user: UserRow,
  { formRecipientId, approverId }: Successors,
): Promise<void> {
  const workload = await getWorkload(transaction, user.id);
  const canApprove = user.active && user.role === 'manager';
  const needsApprover = !canApprove && workload.routeCount + workload.approvalCount > 0;
  const needsFormRecipient = !user.active && workload.formCount > 0;
  if ((needsApprover && !approverId) || (needsFormRecipient && !formRecipientId)) {
    throw new UnprocessableError(
      'successorRequired',
      `User ${user.id} has work that needs a formRecipientId or an approverId`,
      workload,
    );
  }
  const actorId = actor.id;
  if (formRecipientId) {
    await assertActiveRecipients(transaction, actor.orgId, [formRecipientId]);
    await transferOpenForms(transaction, { fromUser: user, toUserId: formRecipientId, actorId });
  }
  if (approverId) {
    await assertCanApprove(transaction, actor.orgId, approverId);
    await transferWorkflowDuties(transaction, {
      fromUserId: user.id,
      toUserId: approverId,
      actorId,
    });
  }
}

export async function updateUser(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  { displayName, role, ...successors }: UserUpdate,
): Promise<UserRow> {
  const user = await changeUser(transaction, actor, userId, { displayName, role });
  await transferWork(transaction, actor, user, successors);
  return user;
}

export async function deactivateUser(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  successors: Successors,
): Promise<UserRow> {
  const user = await changeUser(transaction, actor, userId, { active: false });
  await transferWork(transaction, actor, user, successors);
  await revokeUserSessions(transaction, userId);
  await revokeAccountCodes(transaction, userId);
  return user;
}

export function reactivateUser(
  transaction: Transaction,
  actor: Actor,
  userId: string,
): Promise<UserRow> {
  return changeUser(transaction, actor, userId, { active: true });
}
