import { RADII } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type ColorName } from './theme.ts';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color?: ColorName;
}

export function ProgressBar({ label, ratio, color = 'primary' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.round },
});
