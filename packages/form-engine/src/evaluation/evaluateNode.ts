import type { ColumnNode, FieldNode, GraphNode } from '../template/graph';
import type { CellValue, FieldValue, TableRow } from '../types';
import { areArraysEqual, getOwnValue } from '../values/records';
import { isValueShapeValid } from '../values/shapes';
import { removeCalculatedCells } from '../values/tables';
import { areResultsEqual, EMPTY_RESULT, evaluateInput, isAnswered } from './evaluateInput';
import type { CellResult, FormState, InputResult, NodeResult } from './FormState';
import { readCells, readResult, readVisibility, type StateReader } from './StateReader';

/** One pass over the graph, which writes `state` from `previousState` and the entered values. */
export interface EvaluationPass {
  state: FormState;
  previousState: FormState | null;
  reader: StateReader;
  getEnteredValue(node: FieldNode): FieldValue | null;
}

function createHiddenResult(node: FieldNode, enteredValue: FieldValue | null): InputResult {
  const field = node.input;
  if (enteredValue === null || field.type === 'calculated') {
    return EMPTY_RESULT;
  }
  const storedValue =
    field.type === 'table' && isValueShapeValid(field, enteredValue)
      ? removeCalculatedCells(field, enteredValue as TableRow[])
      : enteredValue;
  return { ...EMPTY_RESULT, storedValue };
}

function evaluateField(pass: EvaluationPass, node: FieldNode): InputResult {
  const enteredValue = pass.getEnteredValue(node);
  const result = readVisibility(pass.state, node.sectionNode)
    ? evaluateInput(node, enteredValue, pass.reader)
    : createHiddenResult(node, enteredValue);
  const previous = pass.previousState && readResult(pass.previousState, node);
  // A table's stored rows can be newer than its result, so its columns are always revisited.
  return previous && node.input.type !== 'table' && areResultsEqual(previous, result)
    ? previous
    : result;
}

function evaluateColumn(pass: EvaluationPass, node: ColumnNode): readonly CellResult[] {
  const { state, previousState, reader } = pass;
  const { input, tableNode } = node;
  const hasRows = readResult(state, tableNode).value !== null;
  const rows = hasRows ? (pass.getEnteredValue(tableNode) as TableRow[]) : [];
  const previousCells = previousState ? readCells(previousState, node) : [];
  const isIndependent = input.type !== 'calculated' && !node.optionConditions;

  const cells = rows.map((row, rowIndex): CellResult => {
    const cell = getOwnValue(row.cells, input.id) ?? '';
    const enteredValue = cell === '' ? null : cell;
    const previous = previousCells[rowIndex];
    if (previous && isIndependent && previous.value === enteredValue) {
      return previous;
    }
    reader.rowIndex = rowIndex;
    const result = evaluateInput(node, enteredValue, reader);
    if (previous && areResultsEqual(previous, result)) {
      return previous;
    }
    const isMissing = input.required === true && !isAnswered(result);
    return { ...result, value: result.value as CellValue | null, isMissing };
  });
  return areArraysEqual(previousCells, cells) ? previousCells : cells;
}

/** Returns the node's previous result, as the same object, if its value did not change. */
export function evaluateNode(pass: EvaluationPass, node: GraphNode): NodeResult {
  switch (node.kind) {
    case 'section':
      return !node.condition || node.condition(pass.reader) === true;
    case 'field':
      return evaluateField(pass, node);
    case 'column':
      return evaluateColumn(pass, node);
  }
}
