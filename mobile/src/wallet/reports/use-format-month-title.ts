import type { Month } from '@fuel-card/domain/month';
import { useFormatters } from '../../platform/use-formatters.ts';

/** Formats a month that stands alone, so with a capital in French too. */
export function useFormatMonthTitle(): (month: Month) => string {
  const { formatMonth } = useFormatters();
  return (month) => formatMonth(month).replace(/^./, (initial) => initial.toUpperCase());
}
