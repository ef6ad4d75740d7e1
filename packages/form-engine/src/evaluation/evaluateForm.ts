import { hasValue } from '../template/fields';
import {
  getFieldNode,
  getOwnerNode,
  type CompiledTemplate,
  type FieldNode,
  type GraphNode,
} from '../template/graph';
import type { Field, FieldValue, FormValues } from '../types';
import { isDecimalString } from '../values/numbers';
import { getOwnValue } from '../values/records';
import { sanitizeValue } from '../values/text';
import { ChunkedList } from './ChunkedList';
import { createFieldState } from './createFieldState';
import { evaluateNode, type EvaluationPass } from './evaluateNode';
import type { FormState } from './FormState';
import { RankQueue } from './RankQueue';
import { StateReader } from './StateReader';

function normalizeValue(field: Field, rawValue: FieldValue | null | undefined): FieldValue | null {
  const value = rawValue === undefined || rawValue === null ? '' : sanitizeValue(rawValue);
  if (value === '' || (Array.isArray(value) && value.length === 0) || !hasValue(field)) {
    return null;
  }
  const isMalformedNumber =
    field.type === 'number' && typeof value === 'string' && !isDecimalString(value);
  return isMalformedNumber ? { invalidText: value as string } : value;
}

function createPass(
  template: CompiledTemplate,
  previousState: FormState | null,
  getEnteredValue: EvaluationPass['getEnteredValue'],
): EvaluationPass {
  const state: FormState = {
    template,
    results: new ChunkedList(previousState?.results),
    fieldStates: new ChunkedList(previousState?.fieldStates),
  };
  return { state, previousState, reader: new StateReader(state), getEnteredValue };
}

function updateFieldState({ state, reader }: EvaluationPass, node: FieldNode): void {
  const previous = state.fieldStates.get(node.fieldIndex);
  state.fieldStates.set(node.fieldIndex, createFieldState(state, node, reader, previous));
}

/** Evaluates a whole form. Calculated entries and unknown keys of `values` are ignored. */
export function evaluateForm(template: CompiledTemplate, values: FormValues): FormState {
  const enteredValues = template.fields.map(field =>
    field.type === 'calculated' ? null : normalizeValue(field, getOwnValue(values, field.id)),
  );
  const pass = createPass(template, null, node => enteredValues[node.fieldIndex] ?? null);
  for (const node of template.evaluationOrder) {
    pass.state.results.set(node.index, evaluateNode(pass, node));
  }
  for (const node of template.fieldNodes) {
    updateFieldState(pass, node);
  }
  return pass.state;
}

/** Re-evaluates from `changedNode` until results stop changing; returns the fields reached. */
function propagateChange(pass: EvaluationPass, changedNode: FieldNode): Set<FieldNode> {
  const { results, template } = pass.state;
  const affectedFields = new Set<FieldNode>();
  const queue = new RankQueue();
  let node: GraphNode | undefined = changedNode;
  while (node) {
    const { rank } = node;
    const result = evaluateNode(pass, node);
    if (node.kind !== 'section') {
      affectedFields.add(getOwnerNode(node));
    }
    if (result !== results.get(node.index)) {
      results.set(node.index, result);
      // Only an edge that closes a cycle, in a draft template, leads to a lower rank.
      node.dependents.forEach(dependent => dependent.rank > rank && queue.add(dependent));
      template.requirementDependents.get(node)?.forEach(field => affectedFields.add(field));
    }
    node = queue.takeNext();
  }
  return affectedFields;
}

/** Returns the state after one edit, recomputing only the dependents of the edited field. */
export function applyFieldChange(
  template: CompiledTemplate,
  state: FormState,
  fieldId: string,
  value: FieldValue | null,
): FormState {
  const changedNode = getFieldNode(template, fieldId);
  const enteredValue = normalizeValue(changedNode.input, value);
  const pass = createPass(template, state, node =>
    node === changedNode
      ? enteredValue
      : (state.fieldStates.get(node.fieldIndex)?.storedValue ?? null),
  );
  propagateChange(pass, changedNode).forEach(node => updateFieldState(pass, node));
  const { fieldIndex } = changedNode;
  const isUnchanged = pass.state.fieldStates.get(fieldIndex) === state.fieldStates.get(fieldIndex);
  return isUnchanged ? state : pass.state;
}
