import { addMonths, getMonth, type Month } from '@fuel-card/domain/month';
import type { Home } from '@fuel-card/server/features/home/contract';
import type { ReactElement, ReactNode } from 'react';
import { List, RadioRow } from '../../ui/list-row.tsx';
import { useHome } from '../home-query.ts';
import { useReportStrings } from './strings.ts';
import { useFormatMonthTitle } from './use-format-month-title.ts';

/** From the current month back to the one in which the account was opened. */
function listAccountMonths({ month: currentMonth, profile }: Home): Month[] {
  const firstMonth = getMonth(new Date(profile.createdAt), profile.timeZone);
  const months = [currentMonth];
  for (let month = addMonths(currentMonth, -1); month >= firstMonth; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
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
