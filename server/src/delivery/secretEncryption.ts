import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { TargetSecrets } from './targetSchemas';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const KEY_LENGTH = 32;

function deriveKey(secretKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'delivery target secrets', KEY_LENGTH));
}

/** `targetId` is authenticated, so a ciphertext cannot be moved to another target. */
export function encryptSecrets(
  secretKey: string,
  targetId: string,
  secrets: TargetSecrets,
): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), iv).setAAD(Buffer.from(targetId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(secrets)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** Returns no secrets if `secretKey` does not match, so that the administrator can enter them again. */
export function decryptSecrets(
  secretKey: string,
  targetId: string,
  encrypted: string,
): TargetSecrets {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey), bytes.subarray(0, IV_LENGTH))
    .setAAD(Buffer.from(targetId))
    .setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  const plaintext = decipher.update(bytes.subarray(IV_LENGTH + TAG_LENGTH));
  try {
    decipher.final();
  } catch {
    return {};
  }
  return JSON.parse(plaintext.toString()) as TargetSecrets;
}
