import type { ReactElement } from 'react';
import { QueryStateScreen } from '../../ui/query-state-screen.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { useStrings } from './strings.ts';
import { TransferForm } from './transfer-form.tsx';

export function TransferScreen(): ReactElement {
  const t = useStrings();
  const networkQuery = useNetwork();
  if (networkQuery.data) return <TransferForm region={networkQuery.data} />;
  return <QueryStateScreen title={t('title')} query={networkQuery} />;
}
