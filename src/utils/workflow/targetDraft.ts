import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getTargetFormValues, type TargetFormValues } from './targetForm';
import type { Target, TargetKind } from './targetKinds';

/**
 * The only inputs that may be written to device storage. Besides the secrets, it omits `url`,
 * whose path or query can hold a token, and `trustedCertificate`, whose PEM can hold a private key.
 */
const STORABLE_INPUT_NAMES: (keyof TargetFormValues)[] = [
  'name',
  'addresses',
  'recipientFieldId',
  'subject',
  'message',
  'host',
  'port',
  'security',
  'username',
  'directory',
  'isAuthorizationRemoved',
];

export const RESTORE_MESSAGES: Partial<Record<TargetKind, string>> = {
  ftp: 'If you had entered a password or certificate, enter it again.',
  webhook: 'Changes to the web address, secret and header are not kept, so check all three.',
};

export function pickStorableValues(values: TargetFormValues): Partial<TargetFormValues> {
  return Object.fromEntries(STORABLE_INPUT_NAMES.map(name => [name, values[name]]));
}

function hashValues(values: Partial<TargetFormValues>): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))));
}

/** The API has no revision for a target, so this hashes its storable settings, then all of them. */
export function getTargetVersion(target: Target): string {
  const values = getTargetFormValues(target.config.kind, target);
  return `${hashValues(pickStorableValues(values))}/${hashValues(values)}`;
}

/** Drops the second hash of `version`, against which guesses of a token in `url` could be tested. */
export function toStorableVersion(version: string | number | null): string | null {
  return version === null ? null : String(version).split('/')[0];
}
