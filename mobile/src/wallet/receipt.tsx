import {
  FAILURE_REASON_TEXTS,
  TRANSACTION_TYPE_NAMES,
  type Transaction,
} from '@fuel-card/domain/transaction';
import type { ReactElement } from 'react';
import { useLanguage } from '../platform/i18n.ts';
import { Amount } from '../ui/amount.tsx';
import { Banner } from '../ui/banner.tsx';
import { DashedRule, DetailRows } from '../ui/detail-rows.tsx';
import { IconBadge } from '../ui/icon.tsx';
import { Column, Panel } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { TONE_COLORS } from '../ui/theme.ts';
import { useReceiptDetails } from './receipt-details.ts';
import { useWalletStrings } from './strings.ts';
import { getAmountSign, STATUS_APPEARANCES, TYPE_APPEARANCES } from './transaction-appearance.ts';
import { useTransactionStrings } from './transaction-strings.ts';

/** A transaction of any type and status, laid out as a pump ticket. */
export function Receipt({ transaction }: { transaction: Transaction }): ReactElement {
  const t = useTransactionStrings();
  const tWallet = useWalletStrings();
  const language = useLanguage();
  const details = useReceiptDetails(transaction);
  const { type, status, amountUv, failureReason, isOverBudget } = transaction;
  const { icon, tone } = STATUS_APPEARANCES[status];

  return (
    <Panel gap="lg" testID="receipt">
      <Column gap="xs" align="center">
        <IconBadge icon={icon} tone={tone} size={56} />
        <Text variant="heading" role="heading" color={TONE_COLORS[tone].foreground}>
          {t(status === 'succeeded' ? TYPE_APPEARANCES[type].successLabel : status)}
        </Text>
        <Amount value={Math.abs(amountUv)} sign={getAmountSign(transaction)} />
        <Text color="textMuted">{TRANSACTION_TYPE_NAMES[language][type]}</Text>
      </Column>
      {(status === 'failed' || status === 'expired') && (
        <Banner
          tone="danger"
          title={failureReason && FAILURE_REASON_TEXTS[language][failureReason]}
          message={tWallet('balanceUnchanged')}
        />
      )}
      {isOverBudget && <Banner tone="warning" message={t('overBudget')} />}
      <DashedRule />
      <DetailRows details={details} />
    </Panel>
  );
}
