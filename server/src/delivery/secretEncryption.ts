import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { TargetSecrets } from './targetSchemas';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** `targetId` is authenticated, so a ciphertext cannot be moved to another target. */
export function encryptSecrets(key: Buffer, targetId: string, secrets: TargetSecrets): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(targetId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(secrets)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** Returns no secrets if `key` does not match, so that the administrator can enter them again. */
export function decryptSecrets(key: Buffer, targetId: string, encrypted: string): TargetSecrets {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_LENGTH))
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
