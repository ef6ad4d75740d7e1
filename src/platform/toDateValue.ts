import { formatISO } from 'date-fns';

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function toDateValue(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
