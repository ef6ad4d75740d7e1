import type Big from 'big.js';
import type { FieldOption } from '../types';

/**
 * `list` is a multi-select; `presence` is a photo, signature, GPS or table field, which can only be
 * compared with `""`; `empty` is that literal; `unknown` is a formula that has its own error.
 */
export type OperandType =
  'number' | 'text' | 'boolean' | 'date' | 'timestamp' | 'list' | 'presence' | 'empty' | 'unknown';

/** A value during evaluation; null is empty. Dates are strings, timestamps epoch milliseconds. */
export type Operand = Big | string | boolean | number | readonly string[] | null;

export type FieldWarning = 'divisionByZero' | 'overflow';

/** What a name in an expression refers to. */
export interface Reference {
  /** A field, a cell of the current row, or a whole column. */
  kind: 'field' | 'cell' | 'column';
  nodeIndex: number;
  type: OperandType;
  options: readonly FieldOption[];
}

export type NameResolver = (name: string) => Reference | undefined;

export interface EvaluationContext {
  readOperand(reference: Reference): Operand;
  readColumn(reference: Reference): Operand[];
  /** Set by an operation that yields no result. */
  warning: FieldWarning | null;
}

export type Evaluator = (context: EvaluationContext) => Operand;

export interface CompiledExpression {
  type: OperandType;
  evaluate: Evaluator;
}

/** Blank text counts as empty. */
export function toTextOperand(text: string): string | null {
  return text.trim() === '' ? null : text;
}
