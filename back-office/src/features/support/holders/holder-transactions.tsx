import {
  FAILURE_REASON_TEXTS,
  TRANSACTION_TYPE_NAMES,
  type Transaction,
} from '@fuel-card/domain/transaction';
import { Button, Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { Amount, CellNote, Instant, RowLink } from '../../../ui/fields.tsx';
import { SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { RelatedList } from '../../../ui/list/related-list.tsx';
import { Section } from '../../../ui/page.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { transactionStrings } from './strings.ts';

const STATUS_TONES = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  expired: 'neutral',
} as const;

const Column = ListColumn<Transaction>;

function TransactionAction({
  id,
  type,
  status,
  amountUv,
  reversedUv = 0,
  receiptNumber,
}: Transaction): ReactNode {
  const strings = useStrings(transactionStrings);
  if (type === 'topup') {
    return (
      <Button component={Link} to={`/top-ups/${id}`} size="small">
        {strings.seeTopUp}
      </Button>
    );
  }
  const isTransfer = type === 'transfer_out' || type === 'transfer_in';
  if (!isTransfer || status !== 'succeeded' || reversedUv === Math.abs(amountUv)) return null;
  return (
    <ApprovalDialog
      label={strings.reverse}
      subject={receiptNumber}
      description={strings.reverseEffect}
      variant="text"
      size="small"
      color="error"
      onRequest={(justification) =>
        api.request('POST /staff/approvals/transfer-reversal', {
          body: { ...justification, details: { transactionId: id } },
        })
      }
    />
  );
}

function TransactionStatus({ status, failureReason, reversedUv }: Transaction): ReactElement {
  const strings = useStrings(transactionStrings);
  const failureTexts = useStrings(FAILURE_REASON_TEXTS);
  return (
    <>
      <StatusBadge tone={STATUS_TONES[status]} label={strings.statuses[status]} />
      <CellNote>
        {failureReason && failureTexts[failureReason]}
        {reversedUv !== undefined && (
          <>
            {strings.returned} <Amount amountUv={reversedUv} />
          </>
        )}
      </CellNote>
    </>
  );
}

function renderCounterparty({ counterpartyCardId, counterpartyName }: Transaction): ReactNode {
  if (!counterpartyCardId || !counterpartyName) return counterpartyName;
  return <RowLink to={`/holders/${counterpartyCardId}`}>{counterpartyName}</RowLink>;
}

export function HolderTransactions({ cardId }: { cardId: string }): ReactElement {
  const strings = useStrings(transactionStrings);
  const labels = useStrings(labelStrings);
  const typeNames = useStrings(TRANSACTION_TYPE_NAMES);
  return (
    <Section title={strings.title}>
      <Card>
        <RelatedList
          resource="holder-transactions"
          parentFilter={{ cardId }}
          sort={{ field: 'sequence', order: 'DESC' }}
          filters={<SelectFilter source="type" label={strings.type} options={typeNames} />}
          title={strings.title}
          emptyText={strings.empty}
        >
          <Column
            source="sequence"
            label={labels.date}
            render={({ createdAt }) => <Instant instant={createdAt} />}
          />
          <Column label={strings.type} render={({ type }) => typeNames[type]} />
          <Column label={strings.counterparty} render={renderCounterparty} />
          <Column
            label={strings.receipt}
            render={({ receiptNumber }) => receiptNumber}
            sx={{ whiteSpace: 'nowrap' }}
          />
          <Column
            label={labels.amount}
            align="right"
            render={({ amountUv }) => <Amount amountUv={amountUv} />}
          />
          <Column label={labels.status} render={(row) => <TransactionStatus {...row} />} />
          <Column
            label={labels.actions}
            align="right"
            render={(row) => <TransactionAction {...row} />}
          />
        </RelatedList>
      </Card>
    </Section>
  );
}
