import {
  FAILURE_REASON_TEXTS,
  TRANSACTION_TYPE_NAMES,
  type Transaction,
} from '@fuel-card/domain/transaction';
import { Box, Button, Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, FilterLiveForm, ListBase } from 'react-admin';
import { Link } from 'react-router-dom';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { Amount, Instant, RowLink } from '../../../ui/fields.tsx';
import { ListTable, SelectFilter } from '../../../ui/list-page.tsx';
import { Section } from '../../../ui/page.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { supportStrings } from '../strings.ts';
import { transactionStrings } from './strings.ts';

const STATUS_TONES = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  expired: 'neutral',
} as const;

const Column = DataTable.Col<Transaction>;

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
      title={receiptNumber}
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
      <Typography component="div" variant="caption" color="textSecondary">
        {failureReason && failureTexts[failureReason]}
        {reversedUv !== undefined && (
          <>
            {strings.returned} <Amount amountUv={reversedUv} />
          </>
        )}
      </Typography>
    </>
  );
}

function renderCounterparty({ counterpartyCardId, counterpartyName }: Transaction): ReactNode {
  if (!counterpartyCardId || !counterpartyName) return counterpartyName;
  return <RowLink to={`/holders/${counterpartyCardId}`}>{counterpartyName}</RowLink>;
}

export function HolderTransactions({ cardId }: { cardId: string }): ReactElement {
  const strings = useStrings(transactionStrings);
  const common = useStrings(supportStrings);
  const typeNames = useStrings(TRANSACTION_TYPE_NAMES);
  return (
    <Section title={strings.title}>
      <ListBase
        resource="holder-transactions"
        filter={{ cardId }}
        sort={{ field: 'sequence', order: 'DESC' }}
        perPage={25}
        storeKey={false}
        disableSyncWithLocation
      >
        <Box sx={{ maxWidth: 280, mb: 2 }}>
          <FilterLiveForm>
            <SelectFilter source="type" label={strings.type} options={typeNames} />
          </FilterLiveForm>
        </Box>
        <Card>
          <ListTable title={strings.title} emptyText={strings.empty}>
            <Column
              source="sequence"
              label={common.date}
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
              label={common.amount}
              align="right"
              render={({ amountUv }) => <Amount amountUv={amountUv} />}
            />
            <Column label={common.status} render={(row) => <TransactionStatus {...row} />} />
            <Column
              label={common.actions}
              align="right"
              render={(row) => <TransactionAction {...row} />}
            />
          </ListTable>
        </Card>
      </ListBase>
    </Section>
  );
}
