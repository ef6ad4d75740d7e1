import { isDecimalString } from '@triplicate/form-engine';
import type { OrganisationRow } from '../organisations/queries';
import type { ReportColumn } from './schemas';

export type CellFormatter = (
  cell: string,
  column: Pick<ReportColumn, 'type' | 'isCurrency'>,
) => string;

const MAX_FRACTION_DIGITS = 20;

/** Formats the cells of a `Line` for reading, in the organisation's locale and currency. */
export function createCellFormatter({
  locale,
  currency,
}: Pick<OrganisationRow, 'locale' | 'currency'>): CellFormatter {
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  const numberFormats: Intl.NumberFormat[] = [];
  const currencyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });

  /** Keeps trailing zeros, so that a number reads as it does on the form. */
  function getNumberFormat(cell: string): Intl.NumberFormat {
    const digitCount = Math.min(cell.split('.')[1]?.length ?? 0, MAX_FRACTION_DIGITS);
    numberFormats[digitCount] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    return numberFormats[digitCount];
  }

  return (cell, { type, isCurrency }) => {
    if (type === 'number' && isDecimalString(cell)) {
      // A numeric string is formatted exactly, without conversion to a double.
      return (isCurrency ? currencyFormat : getNumberFormat(cell)).format(cell as `${number}`);
    }
    // The cell is already in local time, so it is formatted as if it were UTC.
    const date =
      type === 'date' || type === 'dateTime' ? new Date(`${cell.replace(' ', 'T')}Z`) : null;
    if (date && !Number.isNaN(date.getTime())) {
      return (type === 'date' ? dateFormat : dateTimeFormat).format(date);
    }
    return cell;
  };
}
