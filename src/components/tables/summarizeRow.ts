import { type Field, getOwnValue, type TableRow } from '@triplicate/form-engine';
import type { ValueFormatter } from '../../hooks/editor/useValueFormatter';
import { joinDetails } from '../../utils/format';

export interface RowSummary {
  title: string;
  details: string;
  /** The cell of the last totalled column. */
  amount: string;
}

/** Condenses a table row to the three texts of a card. Every non-empty cell is in one of them. */
export function summarizeRow(table: Field, row: TableRow, formatValue: ValueFormatter): RowSummary {
  const cells = (table.columns ?? [])
    .map(column => ({
      column,
      text: formatValue(column, getOwnValue(row.cells, column.id) ?? null),
    }))
    .filter(cell => cell.text !== '');
  const titleCell = cells.find(({ column }) => column.type === 'text' || column.type === 'option');
  const amountColumn = table.columns?.filter(column => column.showTotal).pop();
  const amountCell = cells.find(({ column }) => column === amountColumn);
  const details = cells
    .filter(cell => cell !== titleCell && cell !== amountCell)
    .map(({ column, text }) => `${column.label} ${text}`);
  return {
    title: titleCell?.text ?? '',
    details: joinDetails(...details),
    amount: amountCell?.text ?? '',
  };
}
