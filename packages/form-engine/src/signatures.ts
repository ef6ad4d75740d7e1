import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { applyFieldChange } from './evaluation/evaluateForm';
import type { FormState } from './evaluation/FormState';
import { getFieldState, getFieldValue } from './evaluation/selectors';
import { isLockingSignature } from './template/fields';
import { getFieldNode, type CompiledTemplate } from './template/graph';
import type { Field, SignatureValue, TimestampTrigger } from './types';
import { toCanonicalJson } from './values/records';

const lockingFieldsByTemplate = new WeakMap<CompiledTemplate, Field[]>();

function getLockingSignatures(state: FormState): { fieldId: string; value: SignatureValue }[] {
  const { template } = state;
  const fields =
    lockingFieldsByTemplate.get(template) ?? template.fields.filter(isLockingSignature);
  lockingFieldsByTemplate.set(template, fields);
  return fields.flatMap(({ id }) => {
    const value = getFieldValue(state, id) as SignatureValue | null;
    return value ? [{ fieldId: id, value }] : [];
  });
}

/** The fields that become read-only once a locking signature is present, in template order. */
export function getLockedFieldIds(template: CompiledTemplate): string[] {
  return [...template.lockedFieldIds];
}

export function isFormLocked(state: FormState): boolean {
  return getLockingSignatures(state).length > 0;
}

export function isFieldLocked(state: FormState, fieldId: string): boolean {
  return state.template.lockedFieldIds.has(fieldId) && isFormLocked(state);
}

/** The time of the earliest locking signature that is present. */
export function getSignedAt(state: FormState): string | null {
  const times = getLockingSignatures(state).map(({ value }) => value.signedAt);
  return times.sort((first, second) => Date.parse(first) - Date.parse(second))[0] ?? null;
}

function isSignTimestamp(field: Field): boolean {
  return field.type === 'timestamp' && field.timestampTrigger === 'sign';
}

/** Locked fields that are missing or invalid, and so prevent a locking signature. */
export function getSigningBlockerIds(state: FormState): string[] {
  return getLockedFieldIds(state.template).filter(fieldId => {
    const { isMissing, issue } = getFieldState(state, fieldId);
    return (isMissing || issue) && !isSignTimestamp(getFieldNode(state.template, fieldId).input);
  });
}

/**
 * The SHA-256 of the visible locked values. Hidden values are left out, so clearing them on submit
 * keeps the hash; so is an unticked checkbox, which equals an untouched one.
 */
export function hashLockedValues(state: FormState): string {
  const entries = getLockedFieldIds(state.template)
    .map(fieldId => [fieldId, getFieldValue(state, fieldId)])
    .filter(([, value]) => value !== null && value !== false);
  return bytesToHex(sha256(utf8ToBytes(toCanonicalJson(entries))));
}

/** The ids of the signature fields whose hash does not match the locked values. */
export function verifySignatures(state: FormState): string[] {
  const signatures = getLockingSignatures(state);
  const hash = signatures.length > 0 ? hashLockedValues(state) : null;
  return signatures
    .filter(({ value }) => value.lockedValuesHash !== hash)
    .map(({ fieldId }) => fieldId);
}

function setTimestamps(state: FormState, fields: readonly Field[], now: string): FormState {
  return fields
    .filter(field => !isFieldLocked(state, field.id))
    .reduce((next, field) => applyFieldChange(state.template, next, field.id, now), state);
}

/** Sets every timestamp field that has `trigger` to `now`, unless a signature has locked it. */
export function applyTimestamps(
  template: CompiledTemplate,
  state: FormState,
  trigger: TimestampTrigger,
  now: string,
): FormState {
  const fields = template.fields.filter(
    field => field.type === 'timestamp' && (field.timestampTrigger ?? 'tap') === trigger,
  );
  return setTimestamps(state, fields, now);
}

/**
 * Stores a signature with the hash of the locked values. It first sets the sign timestamps of the
 * signature's section and of the sections that have no signature of their own.
 */
export function applySignature(
  template: CompiledTemplate,
  state: FormState,
  fieldId: string,
  { id, signedAt, signerName }: Omit<SignatureValue, 'lockedValuesHash'>,
): FormState {
  const node = getFieldNode(template, fieldId);
  const timestampFields = template.definition.sections
    .filter(
      section =>
        section === node.section || section.fields.every(field => field.type !== 'signature'),
    )
    .flatMap(section => section.fields.filter(isSignTimestamp));
  const signature: SignatureValue = { id, signedAt, signerName, lockedValuesHash: null };
  const stampedState = setTimestamps(state, timestampFields, signedAt);
  const signedState = applyFieldChange(template, stampedState, fieldId, signature);
  if (!isLockingSignature(node.input)) {
    return signedState;
  }
  const lockedValuesHash = hashLockedValues(signedState);
  return applyFieldChange(template, signedState, fieldId, { ...signature, lockedValuesHash });
}
