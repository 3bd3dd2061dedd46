import type { SalesTotal, ShiftReport } from '@fuel-card/server/features/forecourt/contract';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api.ts';
import { REFRESH_INTERVAL_MS } from '../../platform/terminal-state.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { useStrings } from './strings.ts';

export function getShiftReportKey(id: string): QueryKey {
  return ['shift-report', id];
}

export function useShiftReport(id: string): UseQueryResult<ShiftReport> {
  return useQuery({
    queryKey: getShiftReportKey(id),
    queryFn: ({ signal }) => api.request('GET /terminal/shifts/:id', { params: { id }, signal }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Returns a function that formats a total as `3 sales · 19.2 L`. */
export function useTotalFormatter(): (total: SalesTotal) => string {
  const t = useStrings();
  const { formatLitres } = useFormatters();
  return ({ saleCount, litres }) =>
    `${t('saleCount', { count: saleCount })} · ${formatLitres(litres)}`;
}
