import { SPACING } from '@fuel-card/client/design-tokens';
import { TRANSACTION_TYPE_NAMES, type Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../platform/i18n.ts';
import { useFormatters } from '../platform/use-formatters.ts';
import { IconBadge } from '../ui/icon.tsx';
import { Text } from '../ui/text.tsx';
import { TONE_COLORS } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { getAmountSign, STATUS_APPEARANCES, TYPE_APPEARANCES } from './transaction-appearance.ts';
import { useTransactionStrings } from './transaction-strings.ts';

function openTransaction({ id, type, status }: Transaction): void {
  router.navigate(
    type === 'topup' && status === 'pending' ? `/top-up/${id}` : `/transactions/${id}`,
  );
}

/** Memoized, because a translation costs more than the rest of a row's text. */
const StatusText = memo(function StatusText({ status }: Pick<Transaction, 'status'>): ReactElement {
  const t = useTransactionStrings();
  const { foreground } = TONE_COLORS[STATUS_APPEARANCES[status].tone];
  return (
    <Text variant="caption" color={foreground} isStrong style={styles.trailing}>
      {t(status)}
    </Text>
  );
});

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { formatUv, formatDate } = useFormatters();
  const { type, status, amountUv, counterpartyName, driverName, createdAt } = transaction;
  const typeName = TRANSACTION_TYPE_NAMES[useLanguage()][type];
  const hasSucceeded = status === 'succeeded';
  const amountTone = amountUv > 0 ? 'success' : 'neutral';

  return (
    <Touchable onPress={() => openTransaction(transaction)} style={styles.row}>
      {hasSucceeded ? (
        <IconBadge icon={TYPE_APPEARANCES[type].icon} tone={amountTone} />
      ) : (
        <IconBadge {...STATUS_APPEARANCES[status]} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="label">{typeName}</Text>
          <Text
            variant="label"
            color={hasSucceeded ? TONE_COLORS[amountTone].foreground : 'textMuted'}
            style={styles.trailing}
          >
            {getAmountSign(transaction) + formatUv(Math.abs(amountUv))}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {[formatDate(createdAt, 'dayAndTime'), driverName, counterpartyName]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {!hasSucceeded && <StatusText status={status} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  trailing: { flexShrink: 0 },
});
