import {
  areValuesEqual,
  evaluateForm,
  getExceededLimit,
  getField,
  getFieldState,
  getFormTitle,
  getFormValues,
  getInvalidFieldIds,
  getMissingFieldIds,
  getOwnValue,
  getSignedAt,
  getWorkOrder,
  isLockingSignature,
  isValueShapeValid,
  LIMITS,
  sanitizeText,
  verifySignatures,
  type CompiledTemplate,
  type FieldValue,
  type FormState,
  type FormValues,
  type SignatureValue,
} from '@triplicate/form-engine';
import { UnprocessableError } from '../http/errors';
import type { FormRow } from './tables';

/** A merge of two devices' rows or photos may exceed a limit in a draft; Submit then refuses it. */
const DRAFT_LIMIT_FACTOR = 4;
/** Keeps list rows small, and work orders within PostgreSQL's limit for an index entry. */
const MAX_SUMMARY_LENGTH = 500;

export function assertValueFitsField(
  template: CompiledTemplate,
  fieldId: string,
  value: FieldValue | null,
): void {
  const field = getField(template, fieldId);
  if (!field) {
    throw new UnprocessableError('invalidValue', `The template has no field ${fieldId}`, {
      fieldId,
    });
  }
  if (value === null || value === '') {
    return;
  }
  if (!isValueShapeValid(field, value)) {
    const message = `The value of ${fieldId} does not fit field type ${field.type}`;
    throw new UnprocessableError('invalidValue', message, { fieldId });
  }
  const limit = getExceededLimit(field, value);
  const isToleratedList =
    limit !== null &&
    limit !== 'textLength' &&
    Array.isArray(value) &&
    value.length <= LIMITS[limit] * DRAFT_LIMIT_FACTOR;
  if (limit && !isToleratedList) {
    const message = `The value of ${fieldId} exceeds ${limit} ${LIMITS[limit]}`;
    throw new UnprocessableError('limitExceeded', message, { fieldId, limit });
  }
}

/** Checks a client's values against their fields and recomputes the calculated ones. */
export function evaluateClientValues(template: CompiledTemplate, values: FormValues): FormState {
  for (const [fieldId, value] of Object.entries(values)) {
    assertValueFitsField(template, fieldId, value);
  }
  return evaluateForm(template, values);
}

export function assertFormComplete(state: FormState): void {
  const missingFieldIds = getMissingFieldIds(state);
  const invalidFieldIds = getInvalidFieldIds(state);
  if (missingFieldIds.length > 0 || invalidFieldIds.length > 0) {
    throw new UnprocessableError(
      'formIncomplete',
      `Missing fields: [${missingFieldIds.join(', ')}]; invalid fields: [${invalidFieldIds.join(', ')}]`,
      { missingFieldIds, invalidFieldIds },
    );
  }
}

function findRemovedSignatureIds(state: FormState, storedValues: FormValues): string[] {
  return state.template.fields
    .filter(field => {
      const storedSignature = field.type === 'signature' && getOwnValue(storedValues, field.id);
      if (!storedSignature) {
        return false;
      }
      const { storedValue, isVisible } = getFieldState(state, field.id);
      // Submit clears a hidden signature, whoever submits; hiding must not lift a lock, though.
      return isVisible
        ? !areValuesEqual(storedSignature, storedValue)
        : isLockingSignature(field) && wasSignatureVisible(state.template, storedValues, field.id);
    })
    .map(field => field.id);
}

function wasSignatureVisible(
  template: CompiledTemplate,
  storedValues: FormValues,
  fieldId: string,
): boolean {
  return getFieldState(evaluateForm(template, storedValues), fieldId).isVisible;
}

function assertHashesMatch(fieldIds: string[]): void {
  if (fieldIds.length > 0) {
    throw new UnprocessableError(
      'signatureMismatch',
      `Locked values differ from those that were signed in: ${fieldIds.join(', ')}`,
      { fieldIds },
    );
  }
}

/** Locked values must match each signature, and only the owner may clear or replace one. */
export function assertSignaturesIntact(
  state: FormState,
  storedForm: FormRow | undefined,
  userId: string,
): void {
  assertHashesMatch(verifySignatures(state));
  const fieldIds = storedForm ? findRemovedSignatureIds(state, storedForm.values) : [];
  if (!storedForm || fieldIds.length === 0) {
    return;
  }
  if (storedForm.ownerId !== userId) {
    throw new UnprocessableError(
      'signatureClearForbidden',
      `Only owner ${storedForm.ownerId} may clear or replace: ${fieldIds.join(', ')}`,
      { fieldIds },
    );
  }
  // Signing again makes a new drawing, so the same drawing with another hash is a forgery.
  const values = getFormValues(state);
  assertHashesMatch(
    fieldIds.filter(fieldId => {
      const storedSignature = getOwnValue(storedForm.values, fieldId) as SignatureValue;
      const signature = getOwnValue(values, fieldId) as SignatureValue | undefined;
      return signature?.id === storedSignature.id;
    }),
  );
}

function truncateSummary(text: string | null): string | null {
  return text && sanitizeText(text.slice(0, MAX_SUMMARY_LENGTH));
}

/** The columns that are derived from a form's values. */
export function summarizeForm(state: FormState): Pick<FormRow, 'title' | 'workOrder' | 'signedAt'> {
  const signedAt = getSignedAt(state);
  return {
    title: truncateSummary(getFormTitle(state)),
    workOrder: truncateSummary(getWorkOrder(state)),
    signedAt: signedAt === null ? null : new Date(signedAt),
  };
}
