import type { CellValue, Field, LookupBinding, TableColumn } from './types';
import { isDateString } from './values/dates';

/** A cell of a number column is a decimal string, and one of a date column `YYYY-MM-DD`. */
export interface LookupColumn {
  name: string;
  type: 'text' | 'number' | 'date';
}

export interface LookupFill {
  /** A field id, or a column id of the same table row. */
  targetId: string;
  /** Null for an empty cell, so that nothing remains of an earlier selection. */
  value: CellValue | string[] | null;
}

const YES_TEXTS = ['yes', 'y', 'true', '1', 'x', '✓', '✔'];
const NO_TEXTS = ['no', 'n', 'false', '0'];

/** Returns null for text that means neither yes nor no. */
export function parseYesOrNo(text: string): boolean | null {
  const lowerCaseText = text.toLowerCase();
  return YES_TEXTS.includes(lowerCaseText) || (NO_TEXTS.includes(lowerCaseText) ? false : null);
}

/** A cell that does not fit its target is kept as invalid input where the target allows that. */
function convertCell(
  cell: string,
  column: LookupColumn,
  target: Field | TableColumn,
): LookupFill['value'] {
  switch (target.type) {
    case 'number':
      // In a text column, `1.250` could be either 1.25 or 1250.
      return column.type === 'number' || /^-?(0|[1-9]\d*)$/.test(cell)
        ? cell
        : { invalidText: cell };
    case 'date':
      return isDateString(cell) ? cell : null;
    case 'checkbox':
      return parseYesOrNo(cell);
    case 'option': {
      const option = target.options?.find(({ value, label }) =>
        [value, label].some(text => text.toLowerCase() === cell.toLowerCase()),
      );
      const value = target.lookup ? cell : (option?.value ?? cell);
      return 'multiple' in target && target.multiple ? [value] : value;
    }
    default:
      return cell;
  }
}

/**
 * Returns the values that selecting `row` copies. `targets` are the template's fields, or the
 * table's columns when a column is bound.
 */
export function getLookupFills(
  binding: LookupBinding,
  columns: readonly LookupColumn[],
  row: readonly string[],
  targets: readonly (Field | TableColumn)[],
): LookupFill[] {
  return binding.fills.flatMap(({ column: columnName, targetId }) => {
    const columnIndex = columns.findIndex(({ name }) => name === columnName);
    const column = columns[columnIndex];
    const target = targets.find(({ id }) => id === targetId);
    const cell = row[columnIndex];
    return column && target
      ? [{ targetId, value: cell ? convertCell(cell, column, target) : null }]
      : [];
  });
}
