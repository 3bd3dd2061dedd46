import {
  HOLD_LIFETIME_MINUTES,
  type PaymentRequestStatus,
} from '@fuel-card/domain/payment-request';
import type { Transaction } from '@fuel-card/domain/transaction';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { goHome } from '../../platform/navigation.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Amount } from '../../ui/amount.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { DashedRule, DetailRows, type Detail } from '../../ui/detail-rows.tsx';
import { Column, Panel } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import { OutcomeScreen } from '../../wallet/outcome-screen.tsx';
import { useFillStrings } from './fill-strings.ts';

interface HoldScreenProps {
  status: PaymentRequestStatus;
  ceilingUv: number;
  details: Detail[];
  transaction: Transaction | undefined;
}

/** An approved fill: still held, charged, or released with no charge. */
export function HoldScreen({
  status,
  ceilingUv,
  details,
  transaction,
}: HoldScreenProps): ReactElement {
  const t = useFillStrings();
  const tCommon = useCommonStrings();
  const { formatUv } = useFormatters();
  const company = useCompanyPayment();

  if (transaction) {
    const releasedUv = ceilingUv + transaction.amountUv;
    return (
      <OutcomeScreen outcome={{ outcome: 'done', result: transaction }} onClose={goHome}>
        {releasedUv > 0 && <Banner message={t('released', { amount: formatUv(releasedUv) })} />}
      </OutcomeScreen>
    );
  }

  const footer = <Button variant="secondary" label={tCommon('backToHome')} onPress={goHome} />;
  if (status !== 'authorized') {
    const cause = status === 'voided' ? 'voided' : 'lapsed';
    const message = t(`${cause}Advice`, { amount: formatUv(ceilingUv) });
    return (
      <Screen title={t('title')} footer={footer}>
        <MessageState title={t(cause)} message={message} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} footer={footer}>
      <Banner
        tone="success"
        icon={Fuel}
        title={t('heldTitle')}
        message={t('heldAdvice', { minutes: HOLD_LIFETIME_MINUTES })}
      />
      <Panel gap="lg">
        <Column align="center">
          <Amount value={ceilingUv} />
          <Text color="textMuted">{t(company ? 'heldOnCompanyCard' : 'held')}</Text>
        </Column>
        <DashedRule />
        <DetailRows details={details} />
      </Panel>
    </Screen>
  );
}
