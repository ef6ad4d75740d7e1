import {
  type FieldState,
  type FormState,
  getColumnTotal,
  getFieldState,
  isNumericField,
  type TableColumn,
} from '@triplicate/form-engine';
import type { ValueFormatter } from '../../hooks/editor/useValueFormatter';
import { omitCurrencySymbol } from '../fields/useFormInput';
import { requireField } from '../form/inputs';
import { estimateBoxWidth } from '../sheet/textMetrics';

/** Every mounted row asks for the same table's widths. */
const minWidthsByTableState = new WeakMap<FieldState, number[]>();

/** The widths and the footer both read a total, which adds up to 500 decimals. */
const totalsByTableState = new WeakMap<FieldState, Map<string, string | null>>();

export function formatColumnTotal(
  formState: FormState,
  fieldId: string,
  column: TableColumn,
  formatValue: ValueFormatter,
): string {
  const tableState = getFieldState(formState, fieldId);
  const totals = totalsByTableState.get(tableState) ?? new Map<string, string | null>();
  const total = totals.get(column.id) ?? getColumnTotal(formState, fieldId, column.id);
  totalsByTableState.set(tableState, totals.set(column.id, total));
  return formatValue({ ...column, type: 'number' }, total);
}

function findLongestNumber({ rows }: FieldState, columnIndex: number): string {
  return rows.reduce((longest, { cells }) => {
    const { value } = cells[columnIndex];
    return typeof value === 'string' && value.length > longest.length ? value : longest;
  }, '');
}

/** Returns the width that each column needs so that none of its numbers wraps; 0 for text. */
export function getMinColumnWidths(
  formState: FormState,
  fieldId: string,
  formatValue: ValueFormatter,
): number[] {
  const tableState = getFieldState(formState, fieldId);

  function getMinWidth(column: TableColumn, columnIndex: number): number {
    if (!isNumericField(formState.template, fieldId, column.id)) {
      return 0;
    }
    const longestNumber = findLongestNumber(tableState, columnIndex);
    const cellText = formatValue(omitCurrencySymbol(column), longestNumber);
    const totalText = column.showTotal
      ? formatColumnTotal(formState, fieldId, column, formatValue)
      : '';
    return estimateBoxWidth(Math.max(cellText.length, totalText.length));
  }

  const { columns = [] } = requireField(formState, fieldId);
  const minWidths = minWidthsByTableState.get(tableState) ?? columns.map(getMinWidth);
  minWidthsByTableState.set(tableState, minWidths);
  return minWidths;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** A column gives up room for the numbers of another until it is this narrow. */
const MIN_SHRUNK_WIDTH = 72;

/**
 * Returns each column's fraction of `tableWidth`. Columns share it by `weights`; one that would be
 * narrower than its `minWidths` entry takes the difference from those that have room to spare.
 */
export function distributeWidth(
  tableWidth: number,
  weights: number[],
  minWidths: number[],
): number[] {
  const shares = weights.map(weight => (tableWidth * weight) / sumValues(weights));
  const deficits = shares.map((share, index) => Math.max(minWidths[index] - share, 0));
  const surpluses = shares.map((share, index) =>
    Math.max(share - Math.max(minWidths[index], MIN_SHRUNK_WIDTH), 0),
  );
  const [totalDeficit, totalSurplus] = [sumValues(deficits), sumValues(surpluses)];
  const movedWidth = Math.min(totalDeficit, totalSurplus);
  return shares.map((share, index) => {
    const change =
      movedWidth === 0
        ? 0
        : movedWidth * (deficits[index] / totalDeficit - surpluses[index] / totalSurplus);
    return (share + change) / tableWidth;
  });
}
