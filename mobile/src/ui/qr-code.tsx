import { QR_COLORS, RADII } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

/** The standard's 4 modules, for the smallest symbol: 4 / (4 + 21 + 4). */
const QUIET_ZONE_RATIO = 4 / 29;

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  /** Includes the quiet zone. */
  size: number;
}

/** Black on white with its quiet zone, in both colour schemes. */
export function QrCode({ value, label, size }: QrCodeProps): ReactElement {
  const padding = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="qr-code"
      style={[styles.quietZone, { padding }]}
    >
      <QrCodeSvg
        value={value}
        size={size - 2 * padding}
        color={QR_COLORS.foreground}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    borderRadius: RADII.card,
    backgroundColor: QR_COLORS.background,
  },
});
