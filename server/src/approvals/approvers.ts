import { and, eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../database/connection';
import { NotFoundError, UnprocessableError } from '../http/errors';
import { users } from '../users/tables';

function isActiveManager(): SQL | undefined {
  return and(eq(users.role, 'manager'), users.active);
}

// The share lock makes a concurrent deactivation wait, so that it transfers the new approval too.
const selectApprover = definePreparedQuery(db =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, sql.placeholder('orgId')), isActiveManager()))
    .orderBy(
      sql`${users.id} = ${sql.placeholder('submitterId')}`,
      sql`${users.id} <> ${sql.placeholder('approverId')}`,
      sql`${users.passwordHash} is null`,
      users.createdAt,
    )
    .limit(1)
    .for('share')
    .prepare('select_approver'),
);

/** Returns `approverId`, or another active manager if that user submitted the form or has left. */
export async function chooseApprover(
  transaction: Transaction,
  parameters: { orgId: string; approverId: string; submitterId: string | null },
): Promise<string> {
  const [approver] = await selectApprover(transaction).execute(parameters);
  return approver?.id ?? parameters.approverId;
}

export async function assertCanApprove(
  transaction: Transaction,
  orgId: string,
  userId: string,
): Promise<void> {
  const [user] = await transaction
    .select({ canApprove: sql<boolean>`${isActiveManager()}` })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, orgId)))
    .for('share');
  if (!user) {
    throw new NotFoundError(`User ${userId} does not exist`);
  }
  if (!user.canApprove) {
    throw new UnprocessableError('approverInvalid', `User ${userId} is not an active manager`);
  }
}
