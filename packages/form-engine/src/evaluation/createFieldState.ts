import type { EvaluationContext } from '../expressions/operands';
import { hasValue, isSubmitTimestamp } from '../template/fields';
import type { FieldNode } from '../template/graph';
import type { CellValue, TableRow } from '../types';
import { areArraysEqual, areValuesEqual } from '../values/records';
import { isAnswered } from './evaluateInput';
import type { CellResult, CellState, FieldState, FormState, RowState } from './FormState';
import { readCells, readResult, readVisibility } from './StateReader';

const NO_ROWS: readonly RowState[] = [];

function createRowValue(node: FieldNode, row: RowState): TableRow {
  const entries: [string, CellValue][] = [];
  node.columnNodes.forEach((columnNode, columnIndex) => {
    const value = row.cells[columnIndex]?.value ?? null;
    if (value !== null) {
      entries.push([columnNode.input.id, value]);
    }
  });
  return { id: row.id, cells: Object.fromEntries(entries) };
}

/** Completes a table's state from its columns, reusing the rows that did not change. */
function addRows(
  state: FormState,
  node: FieldNode,
  fieldState: FieldState,
  previous: FieldState | undefined,
): FieldState {
  const columns = node.columnNodes.map(columnNode => readCells(state, columnNode));
  const previousValue = previous?.value as TableRow[] | null | undefined;
  const rows = (fieldState.value as TableRow[]).map(({ id }, rowIndex): RowState => {
    const cells = columns.map(column => column[rowIndex] as CellResult);
    const previousRow = previous?.rows[rowIndex];
    const isUnchanged = previousRow?.id === id && areArraysEqual(previousRow.cells, cells);
    return isUnchanged ? previousRow : { id, cells };
  });
  const value = rows.map(
    (row, rowIndex) =>
      (row === previous?.rows[rowIndex] && previousValue?.[rowIndex]) || createRowValue(node, row),
  );
  const findCell = (isMatch: (cell: CellState) => boolean): CellState | undefined =>
    columns.find(column => column.some(isMatch))?.find(isMatch);
  const hasAnswer = node.columnNodes.some(
    columnNode =>
      columnNode.input.type !== 'calculated' && readCells(state, columnNode).some(isAnswered),
  );
  return {
    ...fieldState,
    value,
    storedValue: value,
    rows,
    isMissing: (fieldState.isRequired && !hasAnswer) || !!findCell(cell => cell.isMissing),
    issue: fieldState.issue ?? (findCell(cell => cell.issue !== null) ? 'invalidCell' : null),
    warning: findCell(cell => cell.warning !== null)?.warning ?? null,
  };
}

function areFieldStatesEqual(left: FieldState, right: FieldState): boolean {
  return (
    left.isVisible === right.isVisible &&
    left.isRequired === right.isRequired &&
    left.isMissing === right.isMissing &&
    left.issue === right.issue &&
    left.warning === right.warning &&
    areArraysEqual(left.options, right.options) &&
    areArraysEqual(left.rows, right.rows) &&
    areValuesEqual(left.storedValue, right.storedValue)
  );
}

/** Derives a field's state from the evaluated graph; returns `previous` if nothing differs. */
export function createFieldState(
  state: FormState,
  node: FieldNode,
  context: EvaluationContext,
  previous: FieldState | undefined,
): FieldState {
  const result = readResult(state, node);
  const field = node.input;
  const isVisible = readVisibility(state, node.sectionNode);
  // A submit timestamp is set after validation, so it is never the user's to complete.
  const isAnswerable = hasValue(field) && !isSubmitTimestamp(field);
  const isRequired =
    isVisible &&
    isAnswerable &&
    (field.required === true || node.requirement?.evaluate(context) === true);
  let fieldState: FieldState = {
    isVisible,
    isRequired,
    isMissing: isRequired && !isAnswered(result),
    value: result.value,
    storedValue: result.storedValue,
    issue: result.issue,
    warning: result.warning,
    options: result.options,
    rows: NO_ROWS,
  };
  if (field.type === 'table' && result.value !== null) {
    fieldState = addRows(state, node, fieldState, previous);
  }
  return previous && areFieldStatesEqual(previous, fieldState) ? previous : fieldState;
}
