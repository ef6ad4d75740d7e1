import { isExists } from 'date-fns';

import type { Cell } from './cells';

export const DATE_FORMATS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const DATE_PARTS = /^(\w+)[-/., ]+(\w+)[-/., ]+(\w+)\.?$/;
/** Excel reads the two-digit years 00 to 29 as 2000 to 2029, which is too early for due dates. */
const TWO_DIGIT_YEAR_PIVOT = 70;
const MAX_TEXT_LENGTH = 64;

function parseYear(text: string): number {
  if (/^\d{2}$/.test(text)) {
    return Number(text) + (Number(text) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
  }
  return /^[12]\d{3}$/.test(text) ? Number(text) : NaN;
}

/** Returns 1 to 12 for an English month name or its abbreviation, otherwise 0. */
function parseMonthName(text: string): number {
  return text.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(text.toLowerCase())) + 1;
}

/** A four-digit leading year or a month name fixes the order, whatever the column's format. */
function getFixedFormat([first, second]: string[]): DateFormat | null {
  if (/^\d{4}$/.test(first)) {
    return 'yearFirst';
  }
  if (parseMonthName(first)) {
    return 'monthFirst';
  }
  return parseMonthName(second) ? 'dayFirst' : null;
}

/** Returns `cell` as `YYYY-MM-DD`, or null if it is not a date in `format`. Drops a time of day. */
export function parseDateCell(cell: Cell, format: DateFormat): string | null {
  if (typeof cell === 'number' || cell.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const parts = DATE_PARTS.exec(cell.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, ''))?.slice(
    1,
  );
  if (!parts) {
    return null;
  }
  const [first, second, third] = parts;
  const [yearText, monthText, dayText] = {
    dayFirst: [third, second, first],
    monthFirst: [third, first, second],
    yearFirst: [first, second, third],
  }[getFixedFormat(parts) ?? format];

  const year = parseYear(yearText);
  const month = /^\d{1,2}$/.test(monthText) ? Number(monthText) : parseMonthName(monthText);
  const day = Number(/^(\d{1,2})(st|nd|rd|th)?$/i.exec(dayText)?.[1]);
  if (!isExists(year, month - 1, day)) {
    return null;
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
