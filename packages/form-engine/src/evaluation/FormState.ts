import type { FieldWarning, Operand } from '../expressions/operands';
import type { CompiledTemplate } from '../template/graph';
import type { CellValue, FieldOption, FieldValue } from '../types';
import type { ChunkedList } from './ChunkedList';

/** Why a value blocks Submit. `invalidCell` marks a table; `invalidValue` is a wrong JSON type. */
export type ValueIssue =
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'tooManyDigits'
  | 'tooPrecise'
  | 'belowMin'
  | 'aboveMax'
  | 'invalidEmail'
  | 'unknownOption'
  | 'tooLong'
  | 'tooManyPhotos'
  | 'tooManyRows'
  | 'invalidCell'
  | 'invalidValue';

interface InputState<Value> {
  readonly value: Value | null;
  readonly issue: ValueIssue | null;
  readonly warning: FieldWarning | null;
  /** The options that are currently offered. */
  readonly options: readonly FieldOption[];
}

export interface CellState extends InputState<CellValue> {
  readonly isMissing: boolean;
}

export interface RowState {
  readonly id: string;
  /** In column order. */
  readonly cells: readonly CellState[];
}

/** The same object is kept for as long as nothing in it changes. */
export interface FieldState extends InputState<FieldValue> {
  readonly isVisible: boolean;
  readonly isRequired: boolean;
  /** Required and empty, or a table with such a cell. */
  readonly isMissing: boolean;
  /** Equals `value`, except that a hidden field keeps what was entered. */
  readonly storedValue: FieldValue | null;
  readonly rows: readonly RowState[];
}

export interface InputResult extends InputState<FieldValue> {
  readonly storedValue: FieldValue | null;
  readonly operand: Operand;
}

export type CellResult = InputResult & CellState;

/** A section's visibility, a field's value, or a column's cells. */
export type NodeResult = boolean | InputResult | readonly CellResult[];

/** An immutable snapshot of a form. Read it through the `get…` functions. */
export interface FormState {
  readonly template: CompiledTemplate;
  readonly results: ChunkedList<NodeResult>;
  readonly fieldStates: ChunkedList<FieldState>;
}
