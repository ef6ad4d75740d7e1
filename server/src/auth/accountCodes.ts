import { createHmac, randomInt } from 'node:crypto';
import { addHours } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Config } from '../config';
import type { Database, Transaction } from '../database/connection';
import { UnprocessableError } from '../http/errors';
import { enqueueJob } from '../jobs/enqueueJob';
import type { UserRow } from '../users/tables';
import { accountCodes } from './tables';

/** Omits 0, O, 1 and I, because a code may be read aloud or copied by hand. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;
const INVITATION_LIFETIME_HOURS = 7 * 24;
const RESET_LIFETIME_HOURS = 2;
const MAX_EMAIL_ATTEMPTS = 8;

export interface AccountCode {
  code: string;
  link: string;
  expiresAt: string;
}

function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const generateGroup = (): string => Array.from({ length: GROUP_LENGTH }, pickCharacter).join('');
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Keyed, because a 60-bit code could be recovered from a plain hash in a leaked backup. */
function hashCode(config: Config, code: string): string {
  const normalisedCode = code.toUpperCase().replace(/[\s-]/g, '');
  return createHmac('sha256', config.SECRET_KEY)
    .update(`account-code:${normalisedCode}`)
    .digest('base64url');
}

export async function createAccountCode(
  db: Database,
  config: Config,
  user: UserRow,
): Promise<AccountCode> {
  const code = generateCode();
  const lifetimeHours = user.passwordHash ? RESET_LIFETIME_HOURS : INVITATION_LIFETIME_HOURS;
  const expiresAt = addHours(new Date(), lifetimeHours);
  await db
    .insert(accountCodes)
    .values({ codeHash: hashCode(config, code), userId: user.id, expiresAt });
  const link = `${config.PUBLIC_URL}/app/set-password?code=${code}`;
  return { code, link, expiresAt: expiresAt.toISOString() };
}

/** The job creates its own code, so that no code is stored in the queue. */
export function enqueueAccountEmail(db: Database, email: string): Promise<void> {
  return enqueueJob(db, 'sendAccountEmail', { email }, { maxAttempts: MAX_EMAIL_ATTEMPTS });
}

export async function revokeAccountCodes(db: Database, userId: string): Promise<void> {
  await db.delete(accountCodes).where(eq(accountCodes.userId, userId));
}

export async function deleteExpiredAccountCodes(db: Database): Promise<void> {
  await db.delete(accountCodes).where(lte(accountCodes.expiresAt, sql`now()`));
}

/** Replaces the user's codes with one that an administrator can pass on and one that is emailed. */
export async function issueAccountCode(
  transaction: Transaction,
  config: Config,
  user: UserRow,
): Promise<AccountCode> {
  await revokeAccountCodes(transaction, user.id);
  await enqueueAccountEmail(transaction, user.email);
  return createAccountCode(transaction, config, user);
}

/** Deletes the code and returns the id of its user. */
export async function redeemAccountCode(
  transaction: Transaction,
  config: Config,
  code: string,
): Promise<string> {
  const [redeemedCode] = await transaction
    .delete(accountCodes)
    .where(
      and(
        eq(accountCodes.codeHash, hashCode(config, code)),
        gt(accountCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!redeemedCode) {
    throw new UnprocessableError('invalidCode', 'The code is unknown, expired or already used');
  }
  return redeemedCode.userId;
}
