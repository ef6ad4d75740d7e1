import { isDecimalString } from '@triplicate/form-engine';
import Big from 'big.js';
import { defaultOperators, filters, toValue, type Context, type Liquid } from 'liquidjs';

import { sumAmounts } from '../../invoices/calculateAmounts';
import { isCanonicalDecimal } from './exportValue';
import type { FilterHandler } from './liquidDates';

type FilterSteps<Result> = Generator<unknown, Result, unknown[]>;
type BinaryOperator = (left: unknown, right: unknown, context: Context) => boolean;

/** An empty value counts as 0. Other text is refused, since Liquid would read `1,250.00` as 1. */
function parseOperand(operand: unknown): Big {
  const value: unknown = toValue(operand) ?? '';
  if (typeof value === 'number' || isDecimalString(value)) {
    return new Big(value);
  }
  if (value !== '') {
    throw new Error(`${JSON.stringify(value)} is not a number`);
  }
  return new Big(0);
}

/** Returns a number, as Liquid's own filters do, unless that would lose digits. */
function toFilterResult(result: Big): number | string {
  const text = result.toFixed();
  return String(Number(text)) === text ? Number(text) : text;
}

const roundDown = (value: Big): Big => value.round(0, value.lt(0) ? Big.roundUp : Big.roundDown);

/** Null is an empty result, as for a division by zero in a formula. */
const OPERATIONS: Record<string, (value: Big, operand: Big, isWhole: boolean) => Big | null> = {
  plus: (value, operand) => value.plus(operand),
  minus: (value, operand) => value.minus(operand),
  times: (value, operand) => value.times(operand),
  divided_by: (value, divisor, isWhole) => {
    const quotient = divisor.eq(0) ? null : value.div(divisor);
    return quotient && isWhole ? roundDown(quotient) : quotient;
  },
  modulo: (value, divisor) =>
    divisor.eq(0) ? null : value.mod(divisor).plus(divisor).mod(divisor),
  round: (value, decimals) => value.round(decimals.toNumber(), Big.roundHalfUp),
  floor: roundDown,
  ceil: value => roundDown(value.neg()).neg(),
  abs: value => value.abs(),
  at_least: (value, minimum) => (value.gt(minimum) ? value : minimum),
  at_most: (value, maximum) => (value.lt(maximum) ? value : maximum),
};

function isNumeric(value: unknown): value is number | string {
  return Number.isFinite(value) || isCanonicalDecimal(value);
}

function* readProperties(
  filter: ThisParameterType<FilterHandler>,
  items: unknown[],
  property: unknown,
): FilterSteps<unknown[]> {
  return property ? yield (filters.map as FilterHandler).call(filter, items, property) : items;
}

const toItems = (list: unknown): unknown[] => [toValue(list) ?? []].flat();

/** Replaces the filters that calculate in floating point or sort numbers as text. */
export function registerNumberFilters(liquid: Liquid): void {
  for (const [name, calculate] of Object.entries(OPERATIONS)) {
    liquid.registerFilter(name, (value: unknown, operand: unknown, isWhole: unknown) => {
      const result = calculate(parseOperand(value), parseOperand(operand), isWhole === true);
      return result && toFilterResult(result);
    });
  }
  liquid.registerFilter('sum', function* sumItems(list: unknown, property: unknown) {
    const values = yield* readProperties(this, toItems(list), property);
    return toFilterResult(sumAmounts(values.map(parseOperand)));
  });
  liquid.registerFilter('sort', function* sortItems(list: unknown, property: unknown): FilterSteps<
    unknown[]
  > {
    const items = toItems(list);
    const keys = yield* readProperties(this, items, property);
    if (!keys.every(key => key === null || isNumeric(key))) {
      return yield (filters.sort as FilterHandler).call(this, items, property);
    }
    return items
      .map((item, index) => ({ item, key: parseOperand(keys[index]) }))
      .sort((first, second) => first.key.cmp(second.key))
      .map(({ item }) => item);
  });
}

function createComparison(operator: string): BinaryOperator {
  const compare = defaultOperators[operator] as BinaryOperator;
  return (left, right, context) =>
    isNumeric(left) && isNumeric(right)
      ? compare(new Big(left).cmp(right), 0, context)
      : compare(left, right, context);
}

/** Answers are decimal strings, which Liquid's own operators compare as text: "9" > "10". */
export const DECIMAL_OPERATORS = {
  ...defaultOperators,
  ...Object.fromEntries(
    ['==', '!=', '<', '<=', '>', '>='].map(operator => [operator, createComparison(operator)]),
  ),
};
