import type { Day } from '@/types/common.types';

/** Both ends count. An end that is left out is open. */
export interface DateRange {
  from?: Day;
  to?: Day;
}

export function isInRange(day: Day, { from, to }: DateRange): boolean {
  return (!from || day >= from) && (!to || day <= to);
}
