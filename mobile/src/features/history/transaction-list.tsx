import { SPACING } from '@fuel-card/client/design-tokens';
import type { Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../ui/paged-list.tsx';
import { MessageState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { TransactionRow } from '../../wallet/transaction-row.tsx';
import { useFormatMonthTitle } from '../../wallet/reports/month-list.tsx';
import { useStrings } from './strings.ts';
import { isFiltered, useTransactions, type HistoryFilter } from './transaction-queries.ts';

function MonthHeading({ month }: Pick<Transaction, 'month'>): ReactElement {
  const formatMonthTitle = useFormatMonthTitle();
  return (
    <Text role="heading" variant="caption" color="textMuted" isStrong style={styles.month}>
      {formatMonthTitle(month)}
    </Text>
  );
}

interface HistoryRowProps {
  transaction: Transaction;
  startsMonth: boolean;
}

/** Memoized, so that a new page does not render the visible rows again. */
const HistoryRow = memo(function HistoryRow({
  transaction,
  startsMonth,
}: HistoryRowProps): ReactElement {
  return (
    <View testID="history-row">
      {startsMonth && <MonthHeading month={transaction.month} />}
      <TransactionRow transaction={transaction} />
    </View>
  );
});

interface TransactionListProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

export function TransactionList({ filter, onClearFilter }: TransactionListProps): ReactElement {
  const t = useStrings();
  const transactions = useTransactions(filter);
  const items = transactions.query.data;

  const emptyState = isFiltered(filter) ? (
    <MessageState
      icon={SearchX}
      title={t('noMatch')}
      action={{ label: t('clearFilters'), onPress: onClearFilter }}
    />
  ) : (
    <MessageState
      icon={ReceiptText}
      title={t('empty')}
      message={t('emptyAdvice')}
      action={{ label: t('topUp'), onPress: () => router.navigate('/top-up') }}
    />
  );
  return (
    <PagedList
      {...transactions}
      banner={<StaleDataBanner query={transactions.query} />}
      emptyState={emptyState}
      renderItem={({ item, index }) => (
        <HistoryRow transaction={item} startsMonth={item.month !== items?.[index - 1]?.month} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACING.md },
});
