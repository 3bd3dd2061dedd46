import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  usePalette,
  type ColorName,
  type TextVariant,
} from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isStrong?: boolean;
}

/** Memoized, so that a recycled list row renders only the texts that differ. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  isStrong = false,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        isStrong && styles.strong,
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  // Wraps inside a row, instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
  strong: { fontFamily: FONT_FAMILIES[600] },
});
