import { formatNumber } from '@fuel-card/domain/format';
import type { ReviewItem } from '@fuel-card/server/features/books/contract';
import type { ReactElement } from 'react';
import { useSession } from '../../../platform/session.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { Amount, CellNote, Instant, NO_VALUE } from '../../../ui/fields.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { HolderName } from '../table-cells.tsx';
import { ReviewActions } from './review-actions.tsx';
import { reviewStrings } from './strings.ts';

const Column = ListColumn<ReviewItem>;

/** The columns of the review queue, and of a statement's exceptions. */
export function ReviewColumns(): ReactElement {
  const { columns, kinds } = useStrings(reviewStrings);
  const { status } = useStrings(labelStrings);
  const language = useLanguage();
  const { network } = useSession();

  function formatReportedAmount({ reportedAmount, currency }: ReviewItem): string {
    if (reportedAmount === null) return NO_VALUE;
    const unit = currency && currency !== network.currency ? currency : 'UV';
    return `${formatNumber(reportedAmount, language)}\u00A0${unit}`;
  }

  return (
    <>
      <Column
        source="kind"
        label={columns.kind}
        render={({ kind, reference, operatorTransactionId }) => (
          <>
            <strong>{kinds[kind]}</strong>
            <CellNote>{reference}</CellNote>
            <CellNote>{operatorTransactionId !== reference && operatorTransactionId}</CellNote>
          </>
        )}
      />
      <Column
        label={columns.parties}
        render={(item) => (
          <>
            <HolderName {...item} />
            <CellNote>{item.counterpartyName}</CellNote>
            <CellNote>
              <Instant instant={item.occurredAt} />
            </CellNote>
          </>
        )}
      />
      <Column
        label={columns.expected}
        align="right"
        render={({ expectedAmount }) => <Amount amountUv={expectedAmount} />}
      />
      <Column label={columns.reported} align="right" render={formatReportedAmount} />
      <Column label={status} render={(item) => <ReviewActions item={item} />} />
    </>
  );
}
