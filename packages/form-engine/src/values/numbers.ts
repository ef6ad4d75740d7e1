import Big from 'big.js';
import type { InvalidNumberInput } from '../types';
import { isRecord } from './records';
import { sanitizeText } from './text';

export type DecimalSeparator = '.' | ',';

/** A private constructor, so that other users of big.js cannot change the engine's precision. */
export const Decimal = Big();
Decimal.DP = 20;
Decimal.RM = Big.roundHalfUp;

export const ZERO = new Decimal(0);
export const DEFAULT_CALCULATED_DECIMALS = 2;

const DECIMAL_STRING = /^-?\d+(\.\d+)?$/;
const NUMBER_INPUT = /^([+\-−]?)(\d*)(?:([.,])(\d*))?$/;
const POSSIBLE_THOUSANDS_GROUP = /^[+\-−]?0*[1-9]\d*[.,]\d{3}$/;
// Arabic-Indic, Persian and full-width digits; each block's zero is a multiple of 16.
const LOCAL_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export function isDecimalString(value: unknown): value is string {
  return typeof value === 'string' && DECIMAL_STRING.test(value);
}

export function isInvalidNumberInput(value: unknown): value is InvalidNumberInput {
  return isRecord(value) && typeof value.invalidText === 'string';
}

/** Whether the separator in `text` could also be a thousands separator, as in `1,250`. */
export function hasPossibleThousandsGroup(text: string): boolean {
  return POSSIBLE_THOUSANDS_GROUP.test(text.trim());
}

export function countIntegerDigits(number: Big): number {
  return Math.max(number.e + 1, 0);
}

/** Counts digits after the decimal point, without trailing zeros. */
export function countFractionDigits(number: Big): number {
  return Math.max(number.c.length - number.e - 1, 0);
}

export function countDigits(number: Big): number {
  return countIntegerDigits(number) + countFractionDigits(number);
}

/**
 * Converts typed text to a decimal string, or to null if it is blank. Either separator is accepted.
 * Malformed or ambiguous text is returned as an `InvalidNumberInput`.
 */
export function parseNumberInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | InvalidNumberInput | null {
  const typedText = sanitizeText(text);
  const asciiText = typedText
    .trim()
    .replace(LOCAL_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', decimalSeparator);
  if (asciiText === '') {
    return null;
  }
  const [, sign = '', integerPart = '', separator = decimalSeparator, fractionPart = ''] =
    NUMBER_INPUT.exec(asciiText) ?? [];
  const digits = integerPart + fractionPart;
  if (digits === '' || (separator !== decimalSeparator && hasPossibleThousandsGroup(asciiText))) {
    return { invalidText: typedText };
  }
  const isNegative = sign !== '' && sign !== '+' && /[1-9]/.test(digits);
  const integerDigits = integerPart.replace(/^0+/, '') || '0';
  return `${isNegative ? '-' : ''}${integerDigits}${fractionPart ? `.${fractionPart}` : ''}`;
}
