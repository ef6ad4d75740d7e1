import type Big from 'big.js';
import { LIMITS } from '../limits';
import { getDeclaredOptions } from '../template/graph';
import type { Field, FieldValue, InputDefinition, TableColumn } from '../types';
import {
  countDigits,
  countFractionDigits,
  Decimal,
  hasPossibleThousandsGroup,
  isInvalidNumberInput,
} from '../values/numbers';
import { getExceededLimit, type ValueLimitName } from '../values/shapes';
import type { ValueIssue } from './FormState';

export type NumberSettings = Pick<InputDefinition, 'decimals' | 'min' | 'max'>;

const EMAIL_ADDRESS = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

const LIMIT_ISSUES: Record<ValueLimitName, ValueIssue> = {
  textLength: 'tooLong',
  photosPerField: 'tooManyPhotos',
  tableRows: 'tooManyRows',
};

export function checkRange({ min, max }: NumberSettings, number: Big): ValueIssue | null {
  if (typeof min === 'number' && number.lt(min)) {
    return 'belowMin';
  }
  return typeof max === 'number' && number.gt(max) ? 'aboveMax' : null;
}

function checkNumber(input: InputDefinition, value: FieldValue): ValueIssue | null {
  if (isInvalidNumberInput(value)) {
    return hasPossibleThousandsGroup(value.invalidText) ? 'ambiguousNumber' : 'invalidNumber';
  }
  const text = value as string;
  const hasConstraints = [input.decimals, input.min, input.max].some(Number.isFinite);
  if (!hasConstraints && text.length <= LIMITS.inputDigits) {
    return null;
  }
  const number = new Decimal(text);
  if (countDigits(number) > LIMITS.inputDigits) {
    return 'tooManyDigits';
  }
  if (countFractionDigits(number) > (input.decimals ?? Infinity)) {
    return 'tooPrecise';
  }
  return checkRange(input, number);
}

/** Checks a well-shaped entered value against the limits and the settings of `input`. */
export function checkValue(input: Field | TableColumn, value: FieldValue): ValueIssue | null {
  const limitName = getExceededLimit(input, value);
  if (limitName) {
    return LIMIT_ISSUES[limitName];
  }
  if (input.type === 'number') {
    return checkNumber(input, value);
  }
  if (input.type === 'option' && !input.lookup) {
    const options = getDeclaredOptions(input);
    const isKnown = [value].flat().every(item => options.some(option => option.value === item));
    return isKnown ? null : 'unknownOption';
  }
  if (input.type === 'text' && 'textFormat' in input && input.textFormat === 'email') {
    const text = (value as string).trim();
    return text === '' || EMAIL_ADDRESS.test(text) ? null : 'invalidEmail';
  }
  return null;
}
