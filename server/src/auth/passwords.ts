import { argon2id, hash, verify } from 'argon2';

/** OWASP's recommended argon2id parameters. */
const HASH_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

// Keyboards differ in how they encode an accented letter, so passwords are normalised.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes as long without a hash, so that the response time does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
