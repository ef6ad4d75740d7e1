import { TZDate } from '@date-fns/tz';
import { formatFieldValue, type Field } from '@triplicate/form-engine';

import type { OutputOrganisation } from './types';

export type RegionalSettings = Pick<OutputOrganisation, 'locale' | 'timeZone' | 'currency'>;

function formatAs(field: Partial<Field>, value: string, regional: RegionalSettings): string {
  const layout = { x: 0, y: 0, w: 12, h: 1 };
  return formatFieldValue({ id: '', label: '', type: 'text', layout, ...field }, value, regional);
}

export function formatDate(date: string, regional: RegionalSettings): string {
  return formatAs({ type: 'date' }, date, regional);
}

export function formatTimestamp(timestamp: string, regional: RegionalSettings): string {
  return formatAs({ type: 'timestamp' }, timestamp, regional);
}

export function formatQuantity(decimal: string, regional: RegionalSettings): string {
  return formatAs({ type: 'number', decimals: 0 }, decimal, regional);
}

/** Prints two decimals, or more for a unit price that has more. */
export function formatMoney(decimal: string, regional: RegionalSettings): string {
  return formatAs({ type: 'number', decimals: 2, isCurrency: true }, decimal, regional);
}

/** Returns ISO 8601 with the offset of `timeZone`. */
export function toZonedTimestamp(timestamp: string | Date, timeZone: string): string {
  return new TZDate(new Date(timestamp), timeZone).toISOString();
}

export function toZonedDate(timestamp: string | Date, timeZone: string): string {
  return toZonedTimestamp(timestamp, timeZone).slice(0, 10);
}
