import Big from 'big.js';

import { type Cell, getCellText } from './cells';

export const NUMBER_FORMATS = ['decimalPoint', 'decimalComma'] as const;
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

/** Groups: integer digits with optional thousands separators, fraction, exponent. */
const NUMBER_PATTERNS: Record<NumberFormat, RegExp> = {
  decimalPoint:
    /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d+))?(e[+-]?\d{1,2})?$/i,
  decimalComma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?(e[+-]?\d{1,2})?$/i,
};
const MAX_TEXT_LENGTH = 64;

/** Returns `cell` as a decimal string with its trailing zeros, or null if it is not a number in `format`. */
export function parseNumberCell(cell: Cell, format: NumberFormat): string | null {
  if (typeof cell === 'number') {
    return getCellText(cell);
  }
  if (cell.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const signedText = cell
    .replace(/[０-９．，]/g, character => character.normalize('NFKC'))
    .replace(/^([-−+(]?) ?\p{Sc} ?| ?\p{Sc}(\)?)$/u, '$1$2')
    .replace(/^\((.*)\)$|^−(.*)$/, '-$1$2');
  const match = NUMBER_PATTERNS[format].exec(signedText.replace(/^[-+]/, ''));
  if (!match || (!match[1] && !match[2])) {
    return null;
  }
  const [, integerPart, fraction = '', exponent = ''] = match;
  const magnitude = new Big(`0${integerPart.replace(/\D/g, '')}.${fraction}0${exponent}`);
  const value = signedText.startsWith('-') && !magnitude.eq(0) ? magnitude.neg() : magnitude;
  return value.toFixed(exponent ? undefined : fraction.length);
}
