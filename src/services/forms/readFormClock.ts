import type { FormClock } from '@triplicate/form-engine';
import { format } from 'date-fns';

export function readFormClock(): FormClock {
  const now = new Date();
  return { now: now.toISOString(), today: format(now, 'yyyy-MM-dd') };
}
