import type { Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { useRefuelStrings } from './strings.ts';

/** Leads from the receipt of a fuel sale to its vehicle and odometer. */
export function RefuelLink({ transaction }: { transaction: Transaction }): ReactElement | null {
  const t = useRefuelStrings();
  if (transaction.type !== 'fuel' || transaction.status !== 'succeeded') return null;
  return (
    <Button
      variant="secondary"
      icon={Gauge}
      label={t('readingTitle')}
      onPress={() => router.push(`/refuels/${transaction.id}`)}
    />
  );
}
