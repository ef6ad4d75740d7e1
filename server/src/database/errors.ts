import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

export function getDatabaseError(error: unknown): DatabaseError | null {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError ? cause : null;
}

export function isUniqueViolation(error: unknown): boolean {
  return getDatabaseError(error)?.code === '23505';
}

export function isDeadlock(error: unknown): boolean {
  return getDatabaseError(error)?.code === '40P01';
}
