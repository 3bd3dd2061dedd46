import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { formatDigitGroups } from '@fuel-card/domain/format';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../platform/services.tsx';
import { useFormatters } from '../../platform/use-formatters.ts';
import { BrandSurface } from '../../ui/brand-surface.tsx';
import { Column } from '../../ui/layout.tsx';
import { QrCode } from '../../ui/qr-code.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import type { KeptPass } from './kept-passes.ts';
import { useStrings } from './strings.ts';

/** Leaves room for the number and the digits on a short screen. */
const QR_HEIGHT_RATIO = 0.4;

interface PassCodeScreenProps {
  pass: KeptPass;
  onHide: () => void;
}

export function PassCodeScreen({ pass, onHide }: PassCodeScreenProps): ReactElement {
  const t = useStrings();
  const device = useDevice();
  const { formatUv } = useFormatters();
  const formatPhone = useFormatPhone();
  useEffect(() => device.preventScreenCapture(), [device]);

  const typedFields = [
    { label: t('number'), value: formatPhone(pass.secret.phone) },
    { label: t('code'), value: formatDigitGroups(pass.secret.code) },
  ];
  return (
    <Screen title={t('title')} onBack={onHide}>
      <Column gap="md" justify="center" style={styles.content}>
        <BrandSurface stripeSize={56} style={styles.ticket}>
          <Text variant="title">{formatUv(pass.amountUv)}</Text>
          <QrCode value={pass.secret.token} label={t('qrCode')} maxHeightRatio={QR_HEIGHT_RATIO} />
          {typedFields.map(({ label, value }) => (
            <Column key={label} accessible>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="title">{value}</Text>
            </Column>
          ))}
        </BrandSurface>
        <Text variant="label" align="center">
          {t('showToAttendant')}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  ticket: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
});
