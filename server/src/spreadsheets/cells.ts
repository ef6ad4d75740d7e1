import Big from 'big.js';

/** A number comes from a numeric XLSX cell. Anything else is trimmed text; an empty cell is `''`. */
export type Cell = string | number;

/** Row `n` of the sheet is `rows[n - 1]`. */
export interface Sheet {
  name: string;
  rows: Cell[][];
}

/** Spreadsheet applications keep 15 significant digits; further digits are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export function getCellText(cell: Cell): string {
  return typeof cell === 'string'
    ? cell
    : new Big(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)).toFixed();
}

/** Returns a key that ignores case, accents, spacing and punctuation, for matching names. */
export function getMatchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns the spreadsheet name of a zero-based column: A, B, ..., Z, AA. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
