import { formatFieldValue, type LookupColumn } from '@triplicate/form-engine';
import { decimalSeparator } from './decimalSeparator';

/** Numbers are not grouped, because a column of digits is often a list of part numbers. */
export function formatLookupCell(cell: string, type: LookupColumn['type']): string {
  switch (type) {
    case 'number':
      return cell.replace(/^(-?\d+)\.(\d+)$/, `$1${decimalSeparator}$2`);
    case 'date':
      return formatFieldValue({ id: '', label: '', type }, cell) || cell;
    case 'text':
      return cell;
  }
}
