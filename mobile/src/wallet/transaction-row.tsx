import { SPACING } from '@fuel-card/client/design-tokens';
import { TRANSACTION_TYPE_NAMES, type Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../platform/i18n.ts';
import { useFormatters } from '../platform/use-formatters.ts';
import { IconBadge } from '../ui/icon.tsx';
import { Column, Row } from '../ui/layout.tsx';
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

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const t = useTransactionStrings();
  const { formatUv, formatDate } = useFormatters();
  const { type, status, amountUv, counterpartyName, driverName, createdAt } = transaction;
  const typeName = TRANSACTION_TYPE_NAMES[useLanguage()][type];
  const statusAppearance = STATUS_APPEARANCES[status];
  const hasSucceeded = status === 'succeeded';
  const amountTone = amountUv > 0 ? 'success' : 'neutral';

  return (
    <Touchable onPress={() => openTransaction(transaction)} style={styles.row}>
      {hasSucceeded ? (
        <IconBadge icon={TYPE_APPEARANCES[type].icon} tone={amountTone} />
      ) : (
        <IconBadge {...statusAppearance} />
      )}
      <Column flex={1}>
        <Row gap="sm" justify="space-between" align="flex-start">
          <Text variant="label">{typeName}</Text>
          <Text
            variant="label"
            color={hasSucceeded ? TONE_COLORS[amountTone].foreground : 'textMuted'}
            style={styles.trailing}
          >
            {getAmountSign(transaction) + formatUv(Math.abs(amountUv))}
          </Text>
        </Row>
        <Row gap="sm" justify="space-between">
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {[formatDate(createdAt, 'dayAndTime'), driverName, counterpartyName]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {!hasSucceeded && (
            <Text
              variant="caption"
              color={TONE_COLORS[statusAppearance.tone].foreground}
              isStrong
              style={styles.trailing}
            >
              {t(status)}
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  trailing: { flexShrink: 0 },
});
