import { formatCountdown } from '@fuel-card/client/dates';
import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { formatDigitGroups } from '@fuel-card/domain/format';
import type { PaymentToken } from '@fuel-card/server/features/fuel/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrandSurface, Wordmark } from '../../ui/brand-surface.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { QrCode } from '../../ui/qr-code.tsx';
import { Text } from '../../ui/text.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import { useStrings } from './strings.ts';

/** Leaves room for the short code and the countdown on a short screen. */
const CODE_HEIGHT_RATIO = 0.38;

interface PaymentCodeProps {
  token: PaymentToken;
  secondsLeft: number;
}

/** The attendant looks at this screen, so it shows no balance. */
export function PaymentCode({ token, secondsLeft }: PaymentCodeProps): ReactElement {
  const t = useStrings();
  const network = useNetwork().data;
  const company = useCompanyPayment();

  return (
    <Column gap="md" justify="center" style={styles.content}>
      <BrandSurface stripeSize={56} style={styles.card}>
        <Wordmark name={company?.companyName ?? network?.name} />
        <QrCode value={token.token} label={t('qrCode')} maxHeightRatio={CODE_HEIGHT_RATIO} />
        <Row gap="md" justify="space-between">
          <Column accessible>
            <Text variant="caption" color="textMuted">
              {t('shortCode')}
            </Text>
            <Text variant="title" testID="short-code">
              {formatDigitGroups(token.shortCode)}
            </Text>
          </Column>
          <Column align="flex-end" accessible>
            <Text variant="caption" color="textMuted">
              {t('expiresIn')}
            </Text>
            <Text variant="title" role="timer">
              {formatCountdown(secondsLeft)}
            </Text>
          </Column>
        </Row>
        <ProgressBar
          label={t('expiresIn')}
          ratio={secondsLeft / token.expiresInSeconds}
          color="accent"
        />
      </BrandSurface>
      <Column>
        <Text variant="label" role="heading" align="center">
          {t('showCode')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('confirmNext')}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
});
