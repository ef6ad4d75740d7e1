import { TZDate } from '@date-fns/tz';
import { format, lastDayOfMonth, startOfMonth, startOfYear, subDays, subMonths } from 'date-fns';
import { InvalidRequestError } from '../http/errors';
import type { ReportDefinition } from './schemas';

/** Inclusive `YYYY-MM-DD` days; null is unbounded. */
export interface DayRange {
  from: string | null;
  to: string | null;
}

export function formatDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getDayRange(
  { period, from, to }: Pick<ReportDefinition, 'period' | 'from' | 'to'>,
  timeZone: string,
  now: Date,
): DayRange {
  const today = new TZDate(now, timeZone);
  switch (period) {
    case 'last7Days':
      return { from: formatDay(subDays(today, 6)), to: formatDay(today) };
    case 'last30Days':
      return { from: formatDay(subDays(today, 29)), to: formatDay(today) };
    case 'thisMonth':
      return { from: formatDay(startOfMonth(today)), to: formatDay(today) };
    case 'lastMonth': {
      const firstDay = startOfMonth(subMonths(today, 1));
      return { from: formatDay(firstDay), to: formatDay(lastDayOfMonth(firstDay)) };
    }
    case 'thisYear':
      return { from: formatDay(startOfYear(today)), to: formatDay(today) };
    case 'allTime':
      return { from: null, to: null };
    case 'custom':
      if (from && to && from > to) {
        throw new InvalidRequestError(`from ${from} is after to ${to}`);
      }
      return { from, to };
  }
}
