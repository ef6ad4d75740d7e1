import { TZDate } from '@date-fns/tz';
import { isDateString } from '@triplicate/form-engine';
import { filters, type FilterImplOptions, type Liquid } from 'liquidjs';

export type FilterHandler = Extract<FilterImplOptions, (...parameters: never[]) => unknown>;

/** Liquid reads `2027-03-01` as midnight UTC, which is the day before in the Americas. */
export function registerDateFilters(liquid: Liquid, timeZone: string): void {
  for (const name of Object.keys(filters).filter(filterName => filterName.startsWith('date'))) {
    const formatDate = filters[name] as FilterHandler;
    liquid.registerFilter(name, function formatZonedDate(value: unknown, ...options: unknown[]) {
      if (!isDateString(value)) {
        return formatDate.call(this, value, ...options);
      }
      const [year, month, day] = value.split('-').map(Number);
      const startOfDay = new Date(new TZDate(year, month - 1, day, timeZone).getTime());
      return formatDate.call(this, startOfDay, ...options);
    });
  }
}
