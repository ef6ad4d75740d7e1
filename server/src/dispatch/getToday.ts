import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

/** Returns the organisation's current day as `YYYY-MM-DD`. */
export function getToday({ timeZone }: { timeZone: string }): string {
  return format(TZDate.tz(timeZone), 'yyyy-MM-dd');
}
