import { QR_COLORS, RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

/** The standard's 4 modules, for the smallest symbol: 4 / (4 + 21 + 4). */
const QUIET_ZONE_RATIO = 4 / 29;
const MAX_SIZE = 320;
/** The padding of the screen and of the card around the code, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  /** The fraction of the window's height that the code and its quiet zone may take. */
  maxHeightRatio: number;
}

/** Black on white with its quiet zone, in both colour schemes. */
export function QrCode({ value, label, maxHeightRatio }: QrCodeProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - HORIZONTAL_PADDING, Math.round(height * maxHeightRatio));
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
