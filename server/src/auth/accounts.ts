import { and, eq } from 'drizzle-orm';
import type { Config } from '../config';
import type { Database, Transaction } from '../database/connection';
import { ApiError, UnprocessableError } from '../http/errors';
import { getOrganisation, toOrganisation } from '../organisations/queries';
import { findActiveUserByEmail, getUser, toUser } from '../users/queries';
import type { User } from '../users/schemas';
import { users, type UserRow } from '../users/tables';
import { redeemAccountCode, revokeAccountCodes } from './accountCodes';
import { hashPassword, verifyPassword } from './passwords';
import type { Account, Session } from './schemas';
import { createSession, revokeUserSessions, type SessionUser } from './sessions';

export async function getAccount(db: Database, user: User & { orgId: string }): Promise<Account> {
  return {
    user: toUser(user),
    organisation: toOrganisation(await getOrganisation(db, user.orgId)),
  };
}

async function startSession(db: Database, user: UserRow): Promise<Session> {
  return { token: await createSession(db, user.id), ...(await getAccount(db, user)) };
}

export async function signIn(db: Database, email: string, password: string): Promise<Session> {
  const user = await findActiveUserByEmail(db, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    throw new ApiError(401, 'invalidCredentials', 'No active account has this email and password');
  }
  return startSession(db, user);
}

/** Also revokes the user's codes, and every session except that of `keptTokenHash`. */
async function replacePassword(
  transaction: Transaction,
  userId: string,
  password: string,
  keptTokenHash?: string,
): Promise<UserRow> {
  const [user] = await transaction
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(and(eq(users.id, userId), users.active))
    .returning();
  if (!user) {
    throw new UnprocessableError('userDeactivated', `User ${userId} is deactivated`);
  }
  await revokeAccountCodes(transaction, userId);
  await revokeUserSessions(transaction, userId, keptTokenHash);
  return user;
}

export function setPasswordWithCode(
  db: Database,
  config: Config,
  code: string,
  password: string,
): Promise<Session> {
  return db.transaction(async transaction => {
    const userId = await redeemAccountCode(transaction, config, code);
    return startSession(transaction, await replacePassword(transaction, userId, password));
  });
}

export async function changePassword(
  db: Database,
  user: SessionUser,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const { passwordHash } = await getUser(db, user.orgId, user.id);
  if (!(await verifyPassword(passwordHash, currentPassword))) {
    throw new UnprocessableError('wrongPassword', 'currentPassword is incorrect');
  }
  await db.transaction(transaction =>
    replacePassword(transaction, user.id, newPassword, user.tokenHash),
  );
}
