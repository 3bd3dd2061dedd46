import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { PassForm } from './pass-form.tsx';
import { usePassListQuery } from './pass-queries.ts';
import { useStrings } from './strings.ts';

export function NewPassScreen(): ReactElement {
  const t = useStrings();
  const networkQuery = useNetwork();
  const listQuery = usePassListQuery();
  if (networkQuery.data && listQuery.data) {
    return (
      <PassForm country={networkQuery.data.country} maxAmountUv={listQuery.data.maxAmountUv} />
    );
  }
  return (
    <Screen title={t('newPass')}>
      <QueryState<unknown> query={listQuery.data ? networkQuery : listQuery} />
    </Screen>
  );
}
