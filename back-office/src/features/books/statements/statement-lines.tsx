import type { StatementLine } from '@fuel-card/server/features/books/contract';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, FilterLiveForm } from 'react-admin';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { formatDay } from '../../../ui/calendar/format-days.ts';
import { Amount, NO_VALUE } from '../../../ui/fields.tsx';
import { ListTable, SearchFilter, SelectFilter } from '../../../ui/list-page.tsx';
import { CellNote } from '../table-cells.tsx';
import { OutcomeBadge } from './outcomes.tsx';
import { statementStrings } from './strings.ts';

const Column = DataTable.Col<StatementLine>;

/** The filters and the table of the surrounding list of lines. */
export function StatementLines(): ReactElement {
  const { tabs, noLines, columns, fields, outcomes } = useStrings(statementStrings);
  const language = useLanguage();
  return (
    <>
      <FilterLiveForm>
        <Stack direction={{ sm: 'row' }} useFlexGap spacing={1.5} sx={{ p: 2, maxWidth: 560 }}>
          <SearchFilter />
          <SelectFilter source="outcome" label={columns.outcome} options={outcomes} />
        </Stack>
      </FilterLiveForm>
      <ListTable title={tabs.lines} emptyText={noLines}>
        <Column
          source="position"
          label={columns.row}
          render={({ rowNumber }) => rowNumber ?? NO_VALUE}
        />
        <Column
          label={fields.reference}
          render={({ reference, operatorTransactionId }) => (
            <>
              {reference ?? NO_VALUE}
              <CellNote>{operatorTransactionId}</CellNote>
            </>
          )}
        />
        <Column
          label={fields.day}
          render={({ day }) => (day ? formatDay(day, language) : NO_VALUE)}
        />
        <Column
          label={fields.amount}
          align="right"
          render={({ amount }) => <Amount amountUv={amount} />}
        />
        <Column
          label={columns.outcome}
          render={({ outcome }) => <OutcomeBadge outcome={outcome} />}
        />
      </ListTable>
    </>
  );
}
