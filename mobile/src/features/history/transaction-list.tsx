import { SPACING } from '@fuel-card/client/design-tokens';
import type { Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../ui/layout.tsx';
import { PagedList, type SeparatorProps } from '../../ui/paged-list.tsx';
import { MessageState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatMonthTitle } from '../../wallet/reports/use-format-month-title.ts';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { TransactionRow } from '../../wallet/transaction-row.tsx';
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

function RowSeparator({ leadingItem, trailingItem }: SeparatorProps<Transaction>): ReactElement {
  return (
    <>
      <Divider />
      {trailingItem.month !== leadingItem.month && <MonthHeading month={trailingItem.month} />}
    </>
  );
}

function renderRow({ item }: { item: Transaction }): ReactElement {
  return (
    <View testID="history-row">
      <TransactionRow transaction={item} />
    </View>
  );
}

interface TransactionListProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

export function TransactionList({ filter, onClearFilter }: TransactionListProps): ReactElement {
  const t = useStrings();
  const transactions = useTransactions(filter);
  const firstMonth = transactions.query.data?.[0]?.month;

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
      banner={
        <>
          <StaleDataBanner query={transactions.query} />
          {firstMonth !== undefined && <MonthHeading month={firstMonth} />}
        </>
      }
      emptyState={emptyState}
      renderItem={renderRow}
      Separator={RowSeparator}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACING.md },
});
