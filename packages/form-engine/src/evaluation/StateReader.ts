import type { EvaluationContext, FieldWarning, Operand, Reference } from '../expressions/operands';
import type { ColumnNode, FieldNode, SectionNode } from '../template/graph';
import type { CellResult, FormState, InputResult } from './FormState';

export function readVisibility(state: FormState, node: SectionNode): boolean {
  return state.results.get(node.index) === true;
}

export function readResult(state: FormState, node: FieldNode): InputResult {
  return state.results.get(node.index) as InputResult;
}

export function readCells(state: FormState, node: ColumnNode): readonly CellResult[] {
  return state.results.get(node.index) as readonly CellResult[];
}

/** Gives expressions access to the results in a state. */
export class StateReader implements EvaluationContext {
  warning: FieldWarning | null = null;
  /** The row that a column's expression is evaluated for. */
  rowIndex = 0;
  protected readonly state: FormState;

  constructor(state: FormState) {
    this.state = state;
  }

  readOperand(reference: Reference): Operand {
    const result = this.state.results.get(reference.nodeIndex);
    const input = Array.isArray(result) ? result[this.rowIndex] : result;
    return (input as InputResult).operand;
  }

  readColumn(reference: Reference): Operand[] {
    const cells = this.state.results.get(reference.nodeIndex) as readonly CellResult[];
    return cells.map(cell => cell.operand);
  }
}
