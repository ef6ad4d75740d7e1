import type Big from 'big.js';
import { isDateString, isTimestampString } from '../values/dates';
import type { CompiledExpression, Evaluator, Operand, OperandType, Reference } from './operands';
import type { ComparisonOperator, Expression } from './syntax';

type Comparator = (left: Operand, right: Operand) => boolean;

const ORDERED_TYPES: OperandType[] = ['number', 'date', 'timestamp', 'unknown'];

const ORDER_TESTS = {
  '<': (order: number) => order < 0,
  '>': (order: number) => order > 0,
  '<=': (order: number) => order <= 0,
  '>=': (order: number) => order >= 0,
};

function createConstantEvaluator(operand: Operand): Evaluator {
  return () => operand;
}

export function createConstant(type: OperandType, operand: Operand): CompiledExpression {
  return { type, evaluate: createConstantEvaluator(operand) };
}

/**
 * Interprets a bare word or literal by what it is compared with: an option value, yes or no, a date
 * or a timestamp. Returns null if the other side gives it no such meaning.
 */
export function compileComparedLiteral(
  literal: Expression,
  otherType: OperandType,
  otherReference: Reference | undefined,
): CompiledExpression | null {
  if (literal.kind !== 'name' && literal.kind !== 'text' && literal.kind !== 'number') {
    return null;
  }
  const { value } = literal;
  if (otherReference?.options.some(option => option.value === value)) {
    return createConstant('text', value);
  }
  if (otherType === 'boolean' && /^(yes|no)$/i.test(value)) {
    return createConstant('boolean', value.toLowerCase() === 'yes');
  }
  if (otherType === 'date' && isDateString(value)) {
    return createConstant('date', value);
  }
  if (otherType === 'timestamp' && isTimestampString(value)) {
    return createConstant('timestamp', Date.parse(value));
  }
  return null;
}

function compareOrder(left: NonNullable<Operand>, right: NonNullable<Operand>): number {
  if (typeof left === 'object') {
    return (left as Big).cmp(right as Big);
  }
  return left === right ? 0 : left < right ? -1 : 1;
}

function createEqualityTest(leftType: OperandType, rightType: OperandType): Comparator | null {
  const types = [leftType, rightType];
  if (types.includes('unknown')) {
    return () => false;
  }
  if (types.includes('empty')) {
    // An unticked checkbox is indistinguishable from an untouched one.
    return (left, right) => (left ?? false) === false && (right ?? false) === false;
  }
  if (types.includes('list') && types.includes('text')) {
    return (left, right) => {
      const [list, text] = leftType === 'list' ? [left, right] : [right, left];
      return Array.isArray(list) && list.includes(text);
    };
  }
  if (leftType !== rightType || leftType === 'list' || leftType === 'presence') {
    return null;
  }
  if (leftType === 'boolean') {
    return (left, right) => (left === true) === (right === true);
  }
  return (left, right) =>
    left === null || right === null ? left === right : compareOrder(left, right) === 0;
}

/** Returns null if `operator` cannot compare the two types. */
export function createComparator(
  operator: ComparisonOperator,
  leftType: OperandType,
  rightType: OperandType,
): Comparator | null {
  if (operator === '=' || operator === '<>') {
    const isEqual = createEqualityTest(leftType, rightType);
    return isEqual && (operator === '=' ? isEqual : (left, right) => !isEqual(left, right));
  }
  const types = [leftType, rightType];
  const isComparable =
    types.every(type => ORDERED_TYPES.includes(type)) &&
    (leftType === rightType || types.includes('unknown'));
  if (!isComparable) {
    return null;
  }
  const testOrder = ORDER_TESTS[operator];
  return (left, right) => left !== null && right !== null && testOrder(compareOrder(left, right));
}
