import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { useStrings } from './strings.ts';
import { TransferForm } from './transfer-form.tsx';

export function TransferScreen(): ReactElement {
  const t = useStrings();
  const networkQuery = useNetwork();
  if (networkQuery.data) return <TransferForm region={networkQuery.data} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={networkQuery} />
    </Screen>
  );
}
