import type Big from 'big.js';
import {
  toTextOperand,
  type EvaluationContext,
  type Evaluator,
  type Operand,
} from '../expressions/operands';
import { LIMITS } from '../limits';
import { getDeclaredOptions, NO_OPTIONS, type InputNode } from '../template/graph';
import type { FieldOption, FieldValue } from '../types';
import { countDigits, Decimal, DEFAULT_CALCULATED_DECIMALS, ZERO } from '../values/numbers';
import { areArraysEqual, areValuesEqual } from '../values/records';
import { isValueShapeValid } from '../values/shapes';
import { checkRange, checkValue, type NumberSettings } from './checkValue';
import type { InputResult, ValueIssue } from './FormState';

export const EMPTY_RESULT: InputResult = {
  value: null,
  storedValue: null,
  operand: null,
  issue: null,
  warning: null,
  options: NO_OPTIONS,
};

function createResult(
  value: FieldValue | null,
  operand: Operand,
  issue: ValueIssue | null,
  options: readonly FieldOption[],
): InputResult {
  return { value, storedValue: value, operand, issue, warning: null, options };
}

export function evaluateFormula(
  formula: Evaluator | null,
  settings: NumberSettings,
  context: EvaluationContext,
): InputResult {
  context.warning = null;
  const operand = formula?.(context) ?? null;
  let result = EMPTY_RESULT;
  if (typeof operand === 'string') {
    result = createResult(operand, operand, null, NO_OPTIONS);
  } else if (operand !== null) {
    const requestedDecimals = settings.decimals ?? DEFAULT_CALCULATED_DECIMALS;
    const decimals = Math.min(Math.max(Math.trunc(requestedDecimals), 0), LIMITS.decimals);
    // Adding zero drops the sign of a negative zero.
    const number = (operand as Big).round(decimals).plus(ZERO);
    if (countDigits(number) > LIMITS.resultDigits) {
      return { ...EMPTY_RESULT, warning: 'overflow' };
    }
    const issue = checkRange(settings, number);
    result = createResult(number.toFixed(decimals), number, issue, NO_OPTIONS);
  }
  return context.warning ? { ...result, warning: context.warning } : result;
}

function findVisibleOptions(node: InputNode, context: EvaluationContext): readonly FieldOption[] {
  const options = getDeclaredOptions(node.input);
  const conditions = node.optionConditions;
  if (!conditions) {
    return options;
  }
  return options.filter(option => {
    const evaluate = conditions.get(option);
    return !evaluate || evaluate(context) === true;
  });
}

function removeHiddenOptions(
  node: InputNode,
  value: FieldValue,
  visibleOptions: readonly FieldOption[],
): FieldValue | null {
  const isHidden = (item: unknown): boolean =>
    getDeclaredOptions(node.input).some(
      option => option.value === item && !visibleOptions.includes(option),
    );
  if (!Array.isArray(value)) {
    return isHidden(value) ? null : value;
  }
  const remainingValues = (value as string[]).filter(item => !isHidden(item));
  return remainingValues.length > 0 ? remainingValues : null;
}

export function toOperand(node: InputNode, value: FieldValue, issue: ValueIssue | null): Operand {
  switch (node.type) {
    case 'number': {
      const isUsable =
        typeof value === 'string' && issue !== 'tooManyDigits' && issue !== 'tooLong';
      return isUsable ? new Decimal(value) : null;
    }
    case 'text':
      return toTextOperand(value as string);
    case 'timestamp':
      return Date.parse(value as string);
    case 'presence':
      return true;
    default:
      return value as Operand;
  }
}

/** Evaluates a visible field or cell. A selected option that is now hidden is cleared. */
export function evaluateInput(
  node: InputNode,
  enteredValue: FieldValue | null,
  context: EvaluationContext,
): InputResult {
  if (node.input.type === 'calculated') {
    return evaluateFormula(node.formula, node.input, context);
  }
  const options = findVisibleOptions(node, context);
  if (enteredValue !== null && !isValueShapeValid(node.input, enteredValue)) {
    return { ...EMPTY_RESULT, storedValue: enteredValue, issue: 'invalidValue', options };
  }
  const value =
    enteredValue !== null && node.optionConditions
      ? removeHiddenOptions(node, enteredValue, options)
      : enteredValue;
  if (value === null) {
    return options === NO_OPTIONS ? EMPTY_RESULT : createResult(null, null, null, options);
  }
  const issue = checkValue(node.input, value);
  return createResult(value, toOperand(node, value, issue), issue, options);
}

/** Whether a result satisfies `required`. Invalid input counts as an answer: it has an issue. */
export function isAnswered(result: InputResult): boolean {
  return result.issue !== null || (result.operand ?? false) !== false;
}

export function areResultsEqual(left: InputResult, right: InputResult): boolean {
  return (
    left.issue === right.issue &&
    left.warning === right.warning &&
    (left.value === null) === (right.value === null) &&
    areArraysEqual(left.options, right.options) &&
    areValuesEqual(left.storedValue, right.storedValue)
  );
}
