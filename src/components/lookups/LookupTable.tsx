import type { LookupColumn } from '@triplicate/form-engine';
import { formatLookupCell } from '../../utils/formatLookupCell';
import { DataTable } from '../spreadsheets/DataTable';

interface LookupTableProps {
  columns: LookupColumn[];
  rows: string[][];
}

export function LookupTable({ columns, rows }: LookupTableProps): React.JSX.Element {
  return (
    <DataTable
      label="Rows of the list"
      columns={columns.map(({ name, type }) => ({ label: name, isNumeric: type === 'number' }))}
      rows={rows.map(row => row.map((cell, index) => formatLookupCell(cell, columns[index].type)))}
    />
  );
}
