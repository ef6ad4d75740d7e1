import type { CellValue, Field, TableRow } from '../types';
import { getOwnValue } from './records';

/** Returns `rows` with one cell replaced; null or an empty string removes the cell. */
export function setTableCell(
  rows: readonly TableRow[],
  rowId: string,
  columnId: string,
  value: CellValue | null,
): TableRow[] {
  return rows.map(row => {
    if (row.id !== rowId) {
      return row;
    }
    const entries = Object.entries(row.cells).filter(([id]) => id !== columnId);
    if (value !== null && value !== '') {
      entries.push([columnId, value]);
    }
    return { id: row.id, cells: Object.fromEntries(entries) };
  });
}

/** Builds a row's cells from the input columns of `table`, omitting empty ones. */
export function buildInputCells(
  table: Field,
  getCell: (columnId: string) => CellValue | null | undefined,
): TableRow['cells'] {
  const entries: [string, CellValue][] = [];
  for (const column of table.columns ?? []) {
    const cell = column.type === 'calculated' ? '' : (getCell(column.id) ?? '');
    if (cell !== '') {
      entries.push([column.id, cell]);
    }
  }
  return Object.fromEntries(entries);
}

export function removeCalculatedCells(table: Field, rows: readonly TableRow[]): TableRow[] {
  return rows.map(row => ({
    id: row.id,
    cells: buildInputCells(table, columnId => getOwnValue(row.cells, columnId)),
  }));
}
