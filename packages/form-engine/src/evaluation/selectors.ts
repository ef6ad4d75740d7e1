import type Big from 'big.js';
import { addNumbers } from '../expressions/arithmetic';
import { findInputNode, getFieldNode, type FieldNode } from '../template/graph';
import type { Field, FieldValue, FormValues } from '../types';
import { countFractionDigits, DEFAULT_CALCULATED_DECIMALS } from '../values/numbers';
import { areValuesEqual, getOwnValue } from '../values/records';
import type { FieldState, FormState } from './FormState';
import { readCells, readVisibility } from './StateReader';

export interface FieldChange {
  fieldId: string;
  oldValue: FieldValue | null;
  newValue: FieldValue | null;
}

export interface FormProgress {
  requiredCount: number;
  /** Required fields that are neither missing nor invalid. */
  completedCount: number;
}

interface ValidationSummary {
  missingFieldIds: string[];
  invalidFieldIds: string[];
  progress: FormProgress;
}

const summariesByState = new WeakMap<FormState, ValidationSummary>();

function readFieldState(state: FormState, node: FieldNode): FieldState {
  return state.fieldStates.get(node.fieldIndex) as FieldState;
}

/** Throws a `RangeError` if the template has no such field. */
export function getFieldState(state: FormState, fieldId: string): FieldState {
  return readFieldState(state, getFieldNode(state.template, fieldId));
}

/** Null if the field is hidden, empty or not in the template. */
export function getFieldValue(state: FormState, fieldId: string): FieldValue | null {
  const node = state.template.fieldNodesById.get(fieldId);
  return node ? readFieldState(state, node).value : null;
}

export function isSectionVisible(state: FormState, sectionId: string): boolean {
  const node = state.template.sectionNodesById.get(sectionId);
  return node !== undefined && readVisibility(state, node);
}

function collectValues(state: FormState, property: 'value' | 'storedValue'): FormValues {
  const entries: [string, FieldValue][] = [];
  for (const node of state.template.fieldNodes) {
    const value = readFieldState(state, node)[property];
    if (value !== null) {
      entries.push([node.input.id, value]);
    }
  }
  return Object.fromEntries(entries);
}

/** The values of an open form: entered ones, also while hidden, and visible calculated ones. */
export function getFormValues(state: FormState): FormValues {
  return collectValues(state, 'storedValue');
}

/** The values of a submitted form: those of visible fields only. */
export function getSubmittedValues(state: FormState): FormValues {
  return collectValues(state, 'value');
}

/** What a submit clears: the values that hidden fields still hold. */
export function getHiddenValueChanges(state: FormState): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const node of state.template.fieldNodes) {
    const { storedValue, value } = readFieldState(state, node);
    if (storedValue !== value) {
      changes.push({ fieldId: node.input.id, oldValue: storedValue, newValue: value });
    }
  }
  return changes;
}

function summarizeValidation(state: FormState): ValidationSummary {
  const missingFieldIds: string[] = [];
  const invalidFieldIds: string[] = [];
  const progress = { requiredCount: 0, completedCount: 0 };
  for (const node of state.template.fieldNodes) {
    const { isRequired, isMissing, issue } = readFieldState(state, node);
    if (isMissing) {
      missingFieldIds.push(node.input.id);
    }
    if (issue) {
      invalidFieldIds.push(node.input.id);
    }
    if (isRequired || isMissing) {
      progress.requiredCount += 1;
      progress.completedCount += isMissing || issue ? 0 : 1;
    }
  }
  return { missingFieldIds, invalidFieldIds, progress };
}

function getValidationSummary(state: FormState): ValidationSummary {
  const summary = summariesByState.get(state) ?? summarizeValidation(state);
  summariesByState.set(state, summary);
  return summary;
}

/** Visible required fields that are empty, in template order. */
export function getMissingFieldIds(state: FormState): string[] {
  return getValidationSummary(state).missingFieldIds;
}

/** Visible fields that have an `issue`, in template order. */
export function getInvalidFieldIds(state: FormState): string[] {
  return getValidationSummary(state).invalidFieldIds;
}

export function getProgress(state: FormState): FormProgress {
  return getValidationSummary(state).progress;
}

/** The exact sum of a numeric column; null for any other column. */
export function getColumnTotal(state: FormState, fieldId: string, columnId: string): string | null {
  const node = findInputNode(state.template, fieldId, columnId);
  if (node?.kind !== 'column' || node.type !== 'number') {
    return null;
  }
  const total = addNumbers(readCells(state, node).map(cell => cell.operand as Big | null));
  const defaultDecimals = node.input.type === 'calculated' ? DEFAULT_CALCULATED_DECIMALS : 0;
  return total.toFixed(
    Math.max(node.input.decimals ?? defaultDecimals, countFractionDigits(total)),
  );
}

/** The differences between the `getFormValues` of two states of one template, in template order. */
export function getChangedFields(before: FormState, after: FormState): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const node of after.template.fieldNodes) {
    const oldValue = readFieldState(before, node).storedValue;
    const newValue = readFieldState(after, node).storedValue;
    if (!areValuesEqual(oldValue, newValue)) {
      changes.push({ fieldId: node.input.id, oldValue, newValue });
    }
  }
  return changes;
}

/** The fields whose `FieldState` is another object in `after`, in template order. */
export function getFieldsWithNewState(before: FormState, after: FormState): Field[] {
  return after.fieldStates
    .listChangedIndexes(before.fieldStates)
    .map(fieldIndex => after.template.fields[fieldIndex] as Field);
}

export function diffFormValues(before: FormValues, after: FormValues): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const fieldId of Object.keys(before)) {
    const oldValue = before[fieldId] ?? null;
    const newValue = getOwnValue(after, fieldId) ?? null;
    if (!areValuesEqual(oldValue, newValue)) {
      changes.push({ fieldId, oldValue, newValue });
    }
  }
  for (const fieldId of Object.keys(after)) {
    const newValue = after[fieldId] ?? null;
    if (newValue !== null && getOwnValue(before, fieldId) === undefined) {
      changes.push({ fieldId, oldValue: null, newValue });
    }
  }
  return changes;
}
