import { LIMITS } from '../limits';
import { hasValue } from '../template/fields';
import type { Field, FieldValue, TableColumn, TableRow } from '../types';
import { isDateString, isTimestampString } from './dates';
import { isDecimalString, isInvalidNumberInput } from './numbers';
import { getOwnValue, isRecord } from './records';

export type ValueLimitName = 'textLength' | 'photosPerField' | 'tableRows';

const ANNOTATION_COLOR_NAMES: unknown[] = ['red', 'yellow', 'blue'];

function isNumberBetween(value: unknown, min: number, max = Number.MAX_SAFE_INTEGER): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function isNullableString(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isIdentifiedRecord(value: unknown): value is Record<string, unknown> & { id: string } {
  return isRecord(value) && typeof value.id === 'string' && value.id !== '';
}

function isListWithUniqueIds(
  value: unknown,
  isItemValid: (item: Record<string, unknown>) => boolean,
): boolean {
  return (
    Array.isArray(value) &&
    value.every(item => isIdentifiedRecord(item) && isItemValid(item)) &&
    new Set(value.map((item: { id: string }) => item.id)).size === value.length
  );
}

function isAnnotation(value: unknown): boolean {
  if (!isRecord(value) || !ANNOTATION_COLOR_NAMES.includes(value.color)) {
    return false;
  }
  if (value.kind === 'label') {
    return Number.isFinite(value.x) && Number.isFinite(value.y) && typeof value.text === 'string';
  }
  return (
    value.kind === 'stroke' && Array.isArray(value.points) && value.points.every(Number.isFinite)
  );
}

function isPhoto(photo: Record<string, unknown>): boolean {
  return (
    isNumberBetween(photo.width, 1) &&
    isNumberBetween(photo.height, 1) &&
    isNumberBetween(photo.byteCount, 0) &&
    Array.isArray(photo.annotations) &&
    photo.annotations.every(isAnnotation)
  );
}

function isSignature(value: unknown): boolean {
  return (
    isIdentifiedRecord(value) &&
    isTimestampString(value.signedAt) &&
    isNullableString(value.signerName) &&
    isNullableString(value.lockedValuesHash)
  );
}

function isGpsValue(value: unknown): boolean {
  return (
    isRecord(value) &&
    isNumberBetween(value.lat, -90, 90) &&
    isNumberBetween(value.lon, -180, 180) &&
    (value.accuracyM === null || isNumberBetween(value.accuracyM, 0)) &&
    isTimestampString(value.capturedAt)
  );
}

function areCellsValid(columns: TableColumn[], cells: unknown): boolean {
  return (
    isRecord(cells) &&
    columns.every(column => {
      const cell = getOwnValue(cells, column.id) ?? '';
      return cell === '' || isValueShapeValid(column, cell);
    })
  );
}

/** Whether `value` has the JSON type that `input` stores. Range and presence are not checked. */
export function isValueShapeValid(input: Field | TableColumn, value: unknown): value is FieldValue {
  switch (input.type) {
    case 'text':
      return typeof value === 'string' && hasValue(input);
    case 'calculated':
      return typeof value === 'string';
    case 'number':
      return isDecimalString(value) || isInvalidNumberInput(value);
    case 'date':
      return isDateString(value);
    case 'timestamp':
      return isTimestampString(value);
    case 'checkbox':
      return typeof value === 'boolean';
    case 'option':
      return 'multiple' in input && input.multiple
        ? Array.isArray(value) && value.every(item => typeof item === 'string')
        : typeof value === 'string';
    case 'photo':
      return isListWithUniqueIds(value, isPhoto);
    case 'signature':
      return isSignature(value);
    case 'gps':
      return isGpsValue(value);
    case 'table':
      return isListWithUniqueIds(value, row => areCellsValid(input.columns ?? [], row.cells));
  }
}

function isTextTooLong(value: unknown): boolean {
  const text = isInvalidNumberInput(value) ? value.invalidText : value;
  return typeof text === 'string' && text.length > LIMITS.textLength;
}

/** Names the entry of `LIMITS` that a well-shaped value exceeds. */
export function getExceededLimit(
  input: Field | TableColumn,
  value: FieldValue,
): ValueLimitName | null {
  if (!Array.isArray(value)) {
    return isTextTooLong(value) ? 'textLength' : null;
  }
  if (input.type === 'photo' && value.length > LIMITS.photosPerField) {
    return 'photosPerField';
  }
  if (input.type === 'table' && value.length > LIMITS.tableRows) {
    return 'tableRows';
  }
  const items: unknown[] =
    input.type === 'table' ? (value as TableRow[]).flatMap(row => Object.values(row.cells)) : value;
  return items.some(isTextTooLong) ? 'textLength' : null;
}
