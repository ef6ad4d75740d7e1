import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError, UnprocessableError } from '../http/errors';
import type { ManagedUser, User } from './schemas';
import { users, type UserRow } from './tables';

export function toUser({ id, email, displayName, role }: User): User {
  return { id, email, displayName, role };
}

export function toManagedUser(user: UserRow): ManagedUser {
  const activeStatus = user.passwordHash ? 'active' : 'invited';
  return {
    ...toUser(user),
    status: user.active ? activeStatus : 'deactivated',
    lastSyncAt: user.lastSyncAt?.toISOString() ?? null,
  };
}

export function listUsers(db: Database, orgId: string): Promise<UserRow[]> {
  return db.select().from(users).where(eq(users.orgId, orgId)).orderBy(users.displayName, users.id);
}

export async function getUser(db: Database, orgId: string, userId: string): Promise<UserRow> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, orgId)));
  if (!user) {
    throw new NotFoundError(`User ${userId} does not exist`);
  }
  return user;
}

export async function findActiveUserByEmail(db: Database, email: string): Promise<UserRow | null> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), users.active));
  return user ?? null;
}

/** Inside a transaction, the lock keeps the recipients from being deactivated until it ends. */
export async function assertActiveRecipients(
  db: Database,
  orgId: string,
  userIds: string[],
): Promise<void> {
  const recipients = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, [...new Set(userIds)]), eq(users.orgId, orgId), users.active))
    .for('share');
  const activeIds = new Set(recipients.map(({ id }) => id));
  const userId = userIds.find(id => !activeIds.has(id));
  if (userId) {
    throw new UnprocessableError(
      'recipientUnavailable',
      `User ${userId} is not an active user of the organisation`,
      { userId },
    );
  }
}

export async function insertUser(db: Database, user: typeof users.$inferInsert): Promise<UserRow> {
  const [insertedUser] = await db.insert(users).values(user).onConflictDoNothing().returning();
  if (!insertedUser) {
    throw new ConflictError('emailTaken', `Email ${user.email} already belongs to an account`);
  }
  return insertedUser;
}
