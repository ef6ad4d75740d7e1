import {
  evaluateForm,
  getAttachmentReferences,
  hashLockedValues,
  verifySignatures,
  type CompiledTemplate,
  type FormValues,
} from '@triplicate/form-engine';
import { v4 as createUuid } from 'uuid';
import type { LocalAttachment } from '../forms/LocalForm';

export interface AttachmentCopies {
  attachments: LocalAttachment[];
  /** Returns a deep copy of `data` that refers to the copies. */
  replaceIds<Data>(data: Data): Data;
}

function replaceProperty<Data>(data: Data, name: string, replacements: Map<unknown, string>): Data {
  const json = JSON.stringify(data, (key, value: unknown) =>
    key === name ? (replacements.get(value) ?? value) : value,
  );
  return JSON.parse(json) as Data;
}

/** An attachment belongs to one form, so another form uploads it again under a new id. */
export function copyAttachments(sources: LocalAttachment[]): AttachmentCopies {
  const newIds = new Map(sources.map(({ id }) => [id, createUuid()]));
  return {
    attachments: sources.map(source => ({
      ...source,
      id: newIds.get(source.id) as string,
      isUploaded: false,
    })),
    replaceIds: data => replaceProperty(data, 'id', newIds),
  };
}

/** Returns the attachments that `values` use, with the files that `known` has for them. */
export function findUsedAttachments(
  template: CompiledTemplate,
  values: FormValues,
  known: LocalAttachment[],
): LocalAttachment[] {
  return getAttachmentReferences(template, values).map(reference => ({
    fileId: reference.id,
    isUploaded: true,
    ...known.find(({ id }) => id === reference.id),
    ...reference,
  }));
}

/** The hash of a signature covers the ids of locked photos, so new ids need a new hash. */
export function copySignedValues(
  template: CompiledTemplate,
  values: FormValues,
  copies: AttachmentCopies,
): FormValues {
  const originalState = evaluateForm(template, values);
  const copiedValues = copies.replaceIds(values);
  if (verifySignatures(originalState).length > 0) {
    return copiedValues;
  }
  const newHash = hashLockedValues(evaluateForm(template, copiedValues));
  const replacements = new Map([[hashLockedValues(originalState), newHash]]);
  return replaceProperty(copiedValues, 'lockedValuesHash', replacements);
}
