import { getMonthPeriod } from '@fuel-card/domain/period';
import { normalizeSearchText } from '@fuel-card/domain/search-text';
import type { StationDue } from '@fuel-card/server/features/books/contract';
import { TextField } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { useCurrentMonth } from '../../../ui/calendar/month-picker.tsx';
import { InputRow, Page } from '../../../ui/page.tsx';
import { QueryState } from '../../../ui/query-state.tsx';
import { uiStrings } from '../../../ui/strings.ts';
import { isPeriodValid, PeriodInputs } from '../period-inputs.tsx';
import { ExportButton } from './export-button.tsx';
import { StationDuesTable } from './station-dues-table.tsx';
import { stationDuesStrings } from './strings.ts';

function searchDues(dues: StationDue[], searchText: string): StationDue[] {
  const words = normalizeSearchText(searchText).split(' ');
  return dues.filter(({ name, city }) => {
    const text = normalizeSearchText(`${name} ${city}`);
    return words.every((word) => text.includes(word));
  });
}

export function StationDuesPage(): ReactElement {
  const strings = useStrings(stationDuesStrings);
  const { noResults } = useStrings(uiStrings);
  const [period, setPeriod] = useState(getMonthPeriod(useCurrentMonth()));
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: ['station-dues', period],
    queryFn: ({ signal }) => api.request('GET /staff/station-dues', { query: period, signal }),
    enabled: isPeriodValid(period),
  });
  const exportButton = (
    <ExportButton
      isDisabled={!query.isEnabled}
      requestFile={(language) =>
        api.request('GET /staff/station-dues/export', { query: { ...period, language } })
      }
    />
  );

  return (
    <Page title={strings.title} description={strings.description} actions={exportButton}>
      <InputRow>
        <PeriodInputs period={period} onChange={setPeriod} />
        <TextField
          type="search"
          label={strings.search}
          value={searchText}
          onChange={({ target }) => setSearchText(target.value)}
        />
      </InputRow>
      {query.isEnabled && (
        <QueryState query={query}>
          {({ items }) => (
            <StationDuesTable
              // Returns to the first page whenever the rows change.
              key={[period.firstDay, period.lastDay, searchText].join()}
              dues={searchDues(items, searchText)}
              emptyText={items.length > 0 ? noResults : strings.empty}
            />
          )}
        </QueryState>
      )}
    </Page>
  );
}
