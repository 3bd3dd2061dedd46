import type { ReactElement } from 'react';
import { RefuelLink } from '../../../features/fleet/refuels/refuel-link.tsx';
import { TransactionScreen } from '../../../features/history/transaction-screen.tsx';
import { TransactionHelp } from '../../../features/support/transaction-help.tsx';

export default function TransactionRoute(): ReactElement {
  return (
    <TransactionScreen
      renderActions={(transaction) => (
        <>
          <RefuelLink transaction={transaction} />
          <TransactionHelp transaction={transaction} />
        </>
      )}
    />
  );
}
