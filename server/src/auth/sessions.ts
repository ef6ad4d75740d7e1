import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import { defineBatchedLookup } from '../database/batchedLookup';
import { definePreparedQuery, type Database } from '../database/connection';
import type { Role } from '../users/roles';
import { users } from '../users/tables';
import { sessions } from './tables';

/** Long, because a device can be offline for weeks. Each sync extends it. */
const sessionExpiry = sql`now() + interval '90 days'`;

export interface SessionUser {
  id: string;
  orgId: string;
  role: Role;
  email: string;
  displayName: string;
  tokenHash: string;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: sessionExpiry });
  return token;
}

const selectSessionUsers = definePreparedQuery(db =>
  db
    .select({
      id: users.id,
      orgId: users.orgId,
      role: users.role,
      email: users.email,
      displayName: users.displayName,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gt(sessions.expiresAt, sql`now()`),
        users.active,
      ),
    )
    .prepare('select_session_users'),
);

const lookUpSessionUsers = defineBatchedLookup(
  (db, tokenHashes) => selectSessionUsers(db).execute({ tokenHashes }),
  user => user.tokenHash,
);

export async function findSessionUser(db: Database, token: string): Promise<SessionUser | null> {
  const [user] = await lookUpSessionUsers(db, hashToken(token));
  return user ?? null;
}

export async function extendSession(db: Database, tokenHash: string): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: sessionExpiry })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeSession(db: Database, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeUserSessions(
  db: Database,
  userId: string,
  keptTokenHash = '',
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptTokenHash)));
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, sql`now()`));
}
