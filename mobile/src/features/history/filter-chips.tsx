import { TYPES_BY_CATEGORY, type HistoryCategory } from '@fuel-card/domain/history';
import type { Month } from '@fuel-card/domain/month';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../../ui/chips.tsx';
import { RadioRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { MonthList } from '../../wallet/reports/month-list.tsx';
import { useFormatMonthTitle } from '../../wallet/reports/use-format-month-title.ts';
import { useStrings } from './strings.ts';
import type { HistoryFilter } from './transaction-queries.ts';

const CATEGORIES = Object.keys(TYPES_BY_CATEGORY) as HistoryCategory[];

interface FilterChipsProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const t = useStrings();
  const formatMonthTitle = useFormatMonthTitle();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectMonth(month: Month | undefined): void {
    setIsChoosingMonth(false);
    onChange({ ...filter, month });
  }

  function toggleCategory(category: HistoryCategory): void {
    onChange({ ...filter, category: category === filter.category ? undefined : category });
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={Calendar}
          label={filter.month ? formatMonthTitle(filter.month) : t('month')}
          onPress={() => setIsChoosingMonth(true)}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(category)}
            isSelected={category === filter.category}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipRow>
      {isChoosingMonth && (
        <Sheet title={t('month')} onClose={() => setIsChoosingMonth(false)}>
          <MonthList selectedMonth={filter.month} onSelect={selectMonth}>
            <RadioRow
              title={t('allMonths')}
              isSelected={filter.month === undefined}
              onSelect={() => selectMonth(undefined)}
            />
          </MonthList>
        </Sheet>
      )}
    </>
  );
}
