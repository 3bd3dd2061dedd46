import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { PIN_LENGTH } from '@fuel-card/domain/pin';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../platform/services.tsx';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { useCommonStrings } from './strings.ts';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const TALL_SCREEN_HEIGHT = 700;

interface PadKeyProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

function PadKey({ label, isDisabled, onPress, children }: PadKeyProps): ReactElement {
  const { surfaceMuted } = usePalette();
  const minHeight = useWindowDimensions().height >= TALL_SCREEN_HEIGHT ? 72 : 56;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        { minHeight },
        pressed && { backgroundColor: surfaceMuted },
      ]}
    >
      {children}
    </Pressable>
  );
}

function PinDots({ typedCount }: { typedCount: number }): ReactElement {
  const t = useCommonStrings();
  const { primary, textMuted } = usePalette();
  const filledStyle = { backgroundColor: primary, borderColor: primary };
  return (
    <Row
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('pinProgress', { typedCount, length: PIN_LENGTH })}
      gap="lg"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < typedCount ? filledStyle : { borderColor: textMuted }]}
        />
      ))}
    </Row>
  );
}

export function PinHeading({ title, advice }: { title: string; advice?: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.heading}>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {advice !== undefined && (
        <Text color="textMuted" align="center">
          {advice}
        </Text>
      )}
    </Column>
  );
}

interface PinPadProps {
  /** Called at the fourth digit. The pad then clears itself. */
  onComplete: (pin: string) => void;
  error?: string;
  isBusy?: boolean;
  /** What the PIN is for, shown above the dots. */
  children: ReactNode;
}

export function PinPad({ onComplete, error, isBusy = false, children }: PinPadProps): ReactElement {
  const t = useCommonStrings();
  const palette = usePalette();
  const device = useDevice();
  const [digits, setDigits] = useState('');
  useEffect(() => device.preventScreenCapture(), [device]);

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    const isComplete = pin.length === PIN_LENGTH;
    setDigits(isComplete ? '' : pin);
    if (isComplete) onComplete(pin);
  }

  return (
    <View style={styles.grow}>
      <Column gap="md" align="center" justify="center" style={styles.grow}>
        {children}
        <Column justify="center" style={styles.progress}>
          {isBusy ? (
            <ActivityIndicator aria-label={t('loading')} color={palette.primary} />
          ) : (
            <PinDots typedCount={digits.length} />
          )}
        </Column>
        <View aria-live="assertive" style={styles.error}>
          {error !== undefined && digits === '' && (
            <Text role="alert" variant="caption" color="danger" align="center" isStrong>
              {error}
            </Text>
          )}
        </View>
      </Column>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <PadKey key={digit} label={digit} isDisabled={isBusy} onPress={() => appendDigit(digit)}>
            <Text variant="display" isStrong style={styles.digit}>
              {digit}
            </Text>
          </PadKey>
        ))}
        <PadKey
          label={t('deleteDigit')}
          isDisabled={isBusy}
          onPress={() => setDigits(digits.slice(0, -1))}
        >
          <Icon icon={Delete} />
        </PadKey>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  heading: { alignSelf: 'stretch' },
  progress: { height: SPACING.xxl },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADII.round },
  // Reserves two lines, so that the keys do not move when an error appears.
  error: { minHeight: 40, alignSelf: 'stretch' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  key: {
    width: '33.3%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  digit: { fontSize: 28 },
});
