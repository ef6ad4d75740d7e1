import { formatISO, isValid, parseISO } from 'date-fns';

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function toDateValue(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the day on which a picker opens: `initialDate` in local time, or else today. */
export function parseInitialDate(initialDate: string | null): Date {
  const date = parseISO(initialDate ?? '');
  return isValid(date) ? date : new Date();
}
