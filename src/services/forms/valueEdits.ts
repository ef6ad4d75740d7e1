import { type FieldValue, type FormValues, getOwnValue } from '@triplicate/form-engine';
import type { LocalForm } from './LocalForm';

/** The new value of each changed field, by field id. Null stands for a cleared value. */
export type ValueEdits = [fieldId: string, value: FieldValue | null][];

/** Returns null if `form` differs from `storedForm` in more than its values. */
export function findValueEdits(storedForm: LocalForm, form: LocalForm): ValueEdits | null {
  const properties = Object.keys(form) as (keyof LocalForm)[];
  if (properties.some(name => name !== 'values' && form[name] !== storedForm[name])) {
    return null;
  }
  const edits: ValueEdits = [];
  for (const fieldId of Object.keys(form.values)) {
    if (form.values[fieldId] !== storedForm.values[fieldId]) {
      edits.push([fieldId, form.values[fieldId]]);
    }
  }
  for (const fieldId of Object.keys(storedForm.values)) {
    if (getOwnValue(form.values, fieldId) === undefined) {
      edits.push([fieldId, null]);
    }
  }
  return edits;
}

export function applyValueEdits(values: FormValues, edits: ValueEdits): FormValues {
  const valuesById = new Map<string, FieldValue>(Object.entries(values));
  for (const [fieldId, value] of edits) {
    if (value === null) {
      valuesById.delete(fieldId);
    } else {
      valuesById.set(fieldId, value);
    }
  }
  return Object.fromEntries(valuesById);
}
