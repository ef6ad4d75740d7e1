import { addDays } from 'date-fns';
import { toDateValue } from '../../src/platform/dateValues';

export function getDueDate(daysFromToday: number): string {
  return toDateValue(addDays(new Date(), daysFromToday));
}
