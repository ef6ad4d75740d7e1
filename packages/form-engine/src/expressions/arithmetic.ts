import type Big from 'big.js';
import { LIMITS } from '../limits';
import { countFractionDigits, countIntegerDigits, ZERO } from '../values/numbers';
import type { EvaluationContext } from './operands';
import type { ArithmeticOperator } from './syntax';

/** Bounds the cost of repeated multiplication, far beyond any precision that a result can show. */
const MAX_INTERMEDIATE_DECIMALS = 120;

function limitSize(number: Big, context: EvaluationContext): Big | null {
  if (countIntegerDigits(number) > LIMITS.resultDigits) {
    context.warning = 'overflow';
    return null;
  }
  return countFractionDigits(number) > MAX_INTERMEDIATE_DECIMALS
    ? number.round(MAX_INTERMEDIATE_DECIMALS)
    : number;
}

export function applyOperator(
  operator: ArithmeticOperator,
  left: Big | null,
  right: Big | null,
  context: EvaluationContext,
): Big | null {
  if (left === null || right === null) {
    return null;
  }
  switch (operator) {
    case '+':
      return limitSize(left.plus(right), context);
    case '-':
      return limitSize(left.minus(right), context);
    case '*':
      return limitSize(left.times(right), context);
    case '/':
      if (right.eq(ZERO)) {
        context.warning = 'divisionByZero';
        return null;
      }
      return limitSize(left.div(right), context);
  }
}

export function addNumbers(numbers: readonly (Big | null)[]): Big {
  return numbers.reduce<Big>((total, number) => (number ? total.plus(number) : total), ZERO);
}

export function sumNumbers(
  numbers: readonly (Big | null)[],
  context: EvaluationContext,
): Big | null {
  return limitSize(addNumbers(numbers), context);
}

/** Rounds half away from zero. A fractional `decimals` is truncated, as in spreadsheets. */
export function roundNumber(number: Big | null, decimals: Big | null): Big | null {
  if (number === null || decimals === null) {
    return null;
  }
  const count = Math.trunc(decimals.toNumber());
  return number.round(
    Math.min(Math.max(count, -MAX_INTERMEDIATE_DECIMALS), MAX_INTERMEDIATE_DECIMALS),
  );
}
