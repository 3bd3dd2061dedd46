import type { Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Section } from '../../ui/layout.tsx';
import { List } from '../../ui/list-row.tsx';
import { MessageState } from '../../ui/states.tsx';
import { TransactionRow } from '../../wallet/transaction-row.tsx';
import { useStrings } from './strings.ts';

export function RecentTransactions({
  transactions,
}: {
  transactions: Transaction[];
}): ReactElement {
  const t = useStrings();
  if (transactions.length === 0)
    return <MessageState icon={ReceiptText} message={t('noTransactions')} />;
  return (
    <Section
      title={t('recent')}
      action={
        <Button variant="text" label={t('seeAll')} onPress={() => router.navigate('/history')} />
      }
    >
      <List>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
      </List>
    </Section>
  );
}
