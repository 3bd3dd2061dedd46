import { addMonths, getMonth, type Month } from '@fuel-card/domain/month';
import type { Home } from '@fuel-card/server/features/home/contract';
import type { ReactElement, ReactNode } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { List, RadioRow } from '../../ui/list-row.tsx';
import { useHome } from '../home-query.ts';
import { useReportStrings } from './strings.ts';

/** From the current month back to the one in which the account was opened. */
function listAccountMonths({ month: currentMonth, profile }: Home): Month[] {
  const firstMonth = getMonth(new Date(profile.createdAt), profile.timeZone);
  const months = [currentMonth];
  for (let month = addMonths(currentMonth, -1); month >= firstMonth; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
}

/** Formats a month that stands alone, so with a capital in French too. */
export function useFormatMonthTitle(): (month: Month) => string {
  const { formatMonth } = useFormatters();
  return (month) => formatMonth(month).replace(/^./, (initial) => initial.toUpperCase());
}

interface MonthListProps {
  selectedMonth: Month | undefined;
  onSelect: (month: Month) => void;
  /** A `RadioRow` that comes before the months. */
  children?: ReactNode;
}

export function MonthList({ selectedMonth, onSelect, children }: MonthListProps): ReactElement {
  const t = useReportStrings();
  const formatMonthTitle = useFormatMonthTitle();
  const home = useHome().data;
  const months = home ? listAccountMonths(home) : [];
  return (
    <List role="radiogroup" aria-label={t('month')}>
      {children}
      {months.map((month) => (
        <RadioRow
          key={month}
          title={formatMonthTitle(month)}
          isSelected={month === selectedMonth}
          onSelect={() => onSelect(month)}
        />
      ))}
    </List>
  );
}
