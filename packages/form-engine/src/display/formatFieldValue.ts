import type { FormState } from '../evaluation/FormState';
import { getFieldValue } from '../evaluation/selectors';
import { getField } from '../template/graph';
import type { Field, FieldValue, GpsValue, SignatureValue, TableColumn } from '../types';
import {
  countDigits,
  countFractionDigits,
  Decimal,
  DEFAULT_CALCULATED_DECIMALS,
  isDecimalString,
  isInvalidNumberInput,
  type DecimalSeparator,
} from '../values/numbers';
import { isValueShapeValid } from '../values/shapes';

/** An omitted `locale` or `timeZone` is the runtime's own. */
export interface FormatOptions {
  locale?: string;
  timeZone?: string;
  currency?: string;
}

/** The digits that survive conversion to a double, which `Intl.NumberFormat` needs on Hermes. */
const EXACT_DOUBLE_DIGITS = 15;
const DATE_STYLE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_STYLE = { hour: '2-digit', minute: '2-digit' } as const;

const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatDouble(
  number: number,
  locale: string | undefined,
  options: Intl.NumberFormatOptions,
): string {
  const key = JSON.stringify([locale, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format.format(number);
}

function formatInstant(
  instant: string,
  locale: string | undefined,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([locale, options]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  return format.format(new Date(instant));
}

export function getDecimalSeparator(locale?: string): DecimalSeparator {
  return formatDouble(1.5, locale, {}).includes(',') ? ',' : '.';
}

function countWrittenDecimals(value: string): number {
  return value.split('.')[1]?.length ?? 0;
}

/** Pads to the input's decimals but never rounds, so the text is always the stored number. */
function formatNumber(input: Field | TableColumn, value: string, options: FormatOptions): string {
  const number = new Decimal(value);
  const currency = input.isCurrency ? options.currency : undefined;
  const minimumDecimals = input.decimals ?? (currency ? 2 : countWrittenDecimals(value));
  const decimals = Math.max(minimumDecimals, countFractionDigits(number));
  if (countDigits(number) > EXACT_DOUBLE_DIGITS || decimals > EXACT_DOUBLE_DIGITS) {
    const digits = number.toFixed(decimals).replace('.', getDecimalSeparator(options.locale));
    return currency ? `${digits} ${currency}` : digits;
  }
  // Adding 0 turns -0 into 0.
  return formatDouble(number.toNumber() + 0, options.locale, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    ...(currency && { style: 'currency', currency }),
  });
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatGps({ lat, lon, accuracyM }: GpsValue): string {
  const accuracy = accuracyM === null ? '' : ` (±${Math.round(accuracyM)} m)`;
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracy}`;
}

function formatOptions(input: Field | TableColumn, value: FieldValue): string {
  return ([value].flat() as string[])
    .map(item => input.options?.find(option => option.value === item)?.label ?? item)
    .join(', ');
}

/** The text that people read for a value; empty for an empty or wrongly shaped one. */
export function formatFieldValue(
  input: Field | TableColumn,
  value: FieldValue | null | undefined,
  options: FormatOptions = {},
): string {
  if (!isValueShapeValid(input, value)) {
    return '';
  }
  const { locale, timeZone } = options;
  switch (input.type) {
    case 'text':
      return value as string;
    case 'number':
      return isInvalidNumberInput(value)
        ? value.invalidText
        : formatNumber(input, value as string, options);
    case 'calculated': {
      const decimals = input.decimals ?? DEFAULT_CALCULATED_DECIMALS;
      const isNumber = isDecimalString(value) && countWrittenDecimals(value) === decimals;
      return isNumber ? formatNumber(input, value, options) : (value as string);
    }
    case 'date':
      return formatInstant(`${value}T00:00:00Z`, locale, { ...DATE_STYLE, timeZone: 'UTC' });
    case 'timestamp':
      return formatInstant(value as string, locale, { ...DATE_STYLE, ...TIME_STYLE, timeZone });
    case 'option':
      return formatOptions(input, value);
    case 'checkbox':
      return value ? 'Yes' : 'No';
    case 'gps':
      return formatGps(value as GpsValue);
    case 'signature': {
      const { signerName } = value as SignatureValue;
      return signerName ? `Signed by ${signerName}` : 'Signed';
    }
    case 'photo':
      return formatCount((value as unknown[]).length, 'photo');
    case 'table':
      return formatCount((value as unknown[]).length, 'row');
  }
}

/** One line that is the same in every locale: numbers and dates stay in their stored form. */
function getPlainText(state: FormState, fieldId: string | null | undefined): string | null {
  const field = fieldId ? getField(state.template, fieldId) : undefined;
  const value = field ? getFieldValue(state, field.id) : null;
  if (!field || value === null) {
    return null;
  }
  const text = field.type === 'option' ? formatOptions(field, value) : value;
  return typeof text === 'string' ? text.replace(/\s+/g, ' ').trim() || null : null;
}

/** The value of the template's title field. */
export function getFormTitle(state: FormState): string | null {
  return getPlainText(state, state.template.definition.titleFieldId);
}

/** The trimmed value of the template's work order field. */
export function getWorkOrder(state: FormState): string | null {
  return getPlainText(state, state.template.definition.workOrderFieldId);
}
