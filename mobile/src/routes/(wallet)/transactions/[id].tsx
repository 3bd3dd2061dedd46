import type { ReactElement } from 'react';
import { TransactionScreen } from '../../../features/history/transaction-screen.tsx';

export default function TransactionRoute(): ReactElement {
  return <TransactionScreen />;
}
