import { isRefusal } from '@fuel-card/domain/refusal';
import type { Transaction } from '@fuel-card/domain/transaction';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { Receipt } from '../../wallet/receipt.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { ShareReceiptButton } from './share-receipt-button.tsx';
import { useStrings } from './strings.ts';
import { useTransaction } from './transaction-queries.ts';

interface RelatedLink {
  labelKey: 'seeOriginal' | 'seeOrder' | 'seeRefund' | 'seeTopUp';
  path: string;
}

function findRelatedLink({
  id,
  type,
  status,
  reversesTransactionId,
}: Transaction): RelatedLink | undefined {
  if (reversesTransactionId)
    return { labelKey: 'seeOriginal', path: `/transactions/${reversesTransactionId}` };
  if (type === 'topup' && status === 'pending')
    return { labelKey: 'seeTopUp', path: `/top-up/${id}` };
  if (status !== 'succeeded') return undefined;
  if (type === 'purchase') return { labelKey: 'seeOrder', path: `/orders/${id}` };
  if (type === 'refund') return { labelKey: 'seeRefund', path: '/settings/refund' };
  return undefined;
}

interface TransactionScreenProps {
  /** Other features' secondary buttons, shown under the receipt. The route file passes them. */
  renderActions?: (transaction: Transaction) => ReactNode;
}

export function TransactionScreen({ renderActions }: TransactionScreenProps): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransaction(id);
  const transaction = query.data;

  if (!transaction) {
    return (
      <Screen title={t('receipt')}>
        {isRefusal(query.error, 'not_found') ? (
          <MessageState icon={SearchX} title={t('notFound')} message={t('notFoundAdvice')} />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  const link = findRelatedLink(transaction);
  return (
    <Screen
      title={t('receipt')}
      onRefresh={query.refetch}
      footer={<ShareReceiptButton transaction={transaction} />}
    >
      <StaleDataBanner query={query} />
      <Receipt transaction={transaction} />
      <Column gap="sm">
        {link && (
          <Button
            variant="secondary"
            label={t(link.labelKey)}
            onPress={() => router.push(link.path)}
          />
        )}
        {renderActions?.(transaction)}
      </Column>
    </Screen>
  );
}
