import {
  areValuesEqual,
  type Field,
  type FieldValue,
  getOwnValue,
  isValueShapeValid,
  type PhotoValue,
  type TableRow,
} from '@triplicate/form-engine';
import type { ValueFormatter } from '../../hooks/editor/useValueFormatter';
import { formatCount, joinDetails } from '../../utils/format';
import { summarizeRow } from '../tables/summarizeRow';

/** Either a sentence, or an old and a new text; an empty text is an empty value. */
export type ChangeLine = { note: string } | { label?: string; oldText: string; newText: string };

interface ValueChange {
  oldValue: FieldValue | null;
  newValue: FieldValue | null;
}

function toList<Item>(field: Field, value: FieldValue | null): Item[] {
  return isValueShapeValid(field, value) ? (value as Item[]) : [];
}

function describeTableChange(
  table: Field,
  { oldValue, newValue }: ValueChange,
  formatValue: ValueFormatter,
): ChangeLine[] {
  const oldRows = toList<TableRow>(table, oldValue);
  const newRows = toList<TableRow>(table, newValue);
  const describeRow = (verb: string, row: TableRow): ChangeLine => {
    const { title, details, amount } = summarizeRow(table, row, formatValue);
    const content = joinDetails(title, details, amount);
    return { note: content ? `Row ${verb}: ${content}` : `Row ${verb}` };
  };
  const describeCells = (oldRow: TableRow, newRow: TableRow): ChangeLine[] => {
    const rowTitle = summarizeRow(table, oldRow, formatValue).title;
    return (table.columns ?? [])
      .map(column => ({
        label: joinDetails(rowTitle, column.label),
        oldText: formatValue(column, getOwnValue(oldRow.cells, column.id) ?? null),
        newText: formatValue(column, getOwnValue(newRow.cells, column.id) ?? null),
      }))
      .filter(({ oldText, newText }) => oldText !== newText);
  };
  return [
    ...newRows.flatMap(row => {
      const oldRow = oldRows.find(({ id }) => id === row.id);
      return oldRow ? describeCells(oldRow, row) : [describeRow('added', row)];
    }),
    ...oldRows
      .filter(row => !newRows.some(({ id }) => id === row.id))
      .map(row => describeRow('removed', row)),
  ];
}

function describePhotoChange(field: Field, { oldValue, newValue }: ValueChange): ChangeLine[] {
  const oldPhotos = new Map(toList<PhotoValue>(field, oldValue).map(photo => [photo.id, photo]));
  const newPhotos = toList<PhotoValue>(field, newValue);
  const keptPhotos = newPhotos.filter(({ id }) => oldPhotos.has(id));
  const counts = {
    added: newPhotos.length - keptPhotos.length,
    removed: oldPhotos.size - keptPhotos.length,
    annotated: keptPhotos.filter(photo => !areValuesEqual(photo, oldPhotos.get(photo.id))).length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => ({ note: `${formatCount(count, 'photo')} ${verb}` }));
}

export function describeChange(
  field: Field,
  change: ValueChange,
  formatValue: ValueFormatter,
): ChangeLine[] {
  switch (field.type) {
    case 'table':
      return describeTableChange(field, change, formatValue);
    case 'photo':
      return describePhotoChange(field, change);
    default:
      return [
        {
          oldText: formatValue(field, change.oldValue),
          newText: formatValue(field, change.newValue),
        },
      ];
  }
}
