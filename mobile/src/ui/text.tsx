import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_FAMILIES,
  getTextStyle,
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

export function Text({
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
        getTextStyle(variant),
        isStrong && styles.strong,
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Wraps inside a row, instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
  strong: { fontFamily: FONT_FAMILIES[600] },
});
