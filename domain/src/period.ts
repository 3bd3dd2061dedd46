import { addMonths, type Month } from './month.ts';
import { addSeconds, DAY_SECONDS } from './time.ts';

/** Calendar days as `2027-01-31`, both included. */
export interface Period {
  firstDay: string;
  lastDay: string;
}

export function addDays(day: string, dayCount: number): string {
  return addSeconds(new Date(day), dayCount * DAY_SECONDS)
    .toISOString()
    .slice(0, 10);
}

export function getMonthPeriod(month: Month): Period {
  return { firstDay: `${month}-01`, lastDay: addDays(`${addMonths(month, 1)}-01`, -1) };
}
