import type { Transaction } from '@fuel-card/domain/transaction';
import type { ReactElement } from 'react';
import { SendBackButton } from './send-back-button.tsx';
import { TopUpReport } from './top-up-report.tsx';

/** What a holder can do about a transaction that went wrong. */
export function TransactionHelp({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement | null {
  if (transaction.type === 'transfer_in') return <SendBackButton transfer={transaction} />;
  if (transaction.type === 'topup') return <TopUpReport topUp={transaction} />;
  return null;
}
