import type { ReactElement } from 'react';
import { TransactionScreen } from '../../../features/history/transaction-screen.tsx';
import { TransactionHelp } from '../../../features/support/transaction-help.tsx';

export default function TransactionRoute(): ReactElement {
  return (
    <TransactionScreen
      renderActions={(transaction) => <TransactionHelp transaction={transaction} />}
    />
  );
}
