import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { usePalette, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** `accent` is reserved for paying. */
type ButtonVariant = 'primary' | 'accent' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName; outline?: ColorName }
> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  accent: { label: 'onAccent', fill: 'accent' },
  secondary: { label: 'primary', fill: 'surface', outline: 'divider' },
  danger: { label: 'onStatus', fill: 'danger' },
  text: { label: 'primary' },
};

interface ButtonProps extends Pick<ViewProps, 'style'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Glyph;
  isLarge?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner, and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        colors.fill && [styles.filled, { backgroundColor: palette[colors.fill] }],
        colors.outline && { borderWidth: 1, borderColor: palette[colors.outline] },
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[colors.label]} />}
      {icon && !isBusy && <Icon icon={icon} color={colors.label} size={isLarge ? 28 : 20} />}
      <Text variant={isLarge ? 'title' : 'label'} color={colors.label} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  large: { minHeight: 64, gap: SPACING.md },
});
