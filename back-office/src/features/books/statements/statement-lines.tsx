import type { StatementLine } from '@fuel-card/server/features/books/contract';
import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { formatDay } from '../../../ui/calendar/format-days.ts';
import { Amount, CellNote, NO_VALUE } from '../../../ui/fields.tsx';
import { SearchFilter, SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { RelatedList } from '../../../ui/list/related-list.tsx';
import { OutcomeBadge } from './outcomes.tsx';
import { statementStrings } from './strings.ts';

const Column = ListColumn<StatementLine>;

export function StatementLines({ statementId }: { statementId: string }): ReactElement {
  const { tabs, noLines, columns, fields, outcomes } = useStrings(statementStrings);
  const language = useLanguage();
  return (
    <RelatedList
      resource="statement-lines"
      parentFilter={{ statementId }}
      sort={{ field: 'position', order: 'ASC' }}
      filters={
        <>
          <SearchFilter />
          <SelectFilter source="outcome" label={columns.outcome} options={outcomes} />
        </>
      }
      title={tabs.lines}
      emptyText={noLines}
    >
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
    </RelatedList>
  );
}
