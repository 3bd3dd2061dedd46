import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { PALETTES, TYPE_SCALE, type Palette } from '@fuel-card/client/design-tokens';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export type ColorName = keyof Palette;

export type TextVariant = keyof typeof TYPE_SCALE;

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const FONT_SOURCES = { Barlow_400Regular, Barlow_600SemiBold, Barlow_700Bold };

// Android selects a loaded font by family name alone, so each weight is its own family.
export const FONT_FAMILIES = {
  400: 'Barlow_400Regular',
  600: 'Barlow_600SemiBold',
  700: 'Barlow_700Bold',
} as const;

function createTextStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight, fontWeight } = TYPE_SCALE[variant];
  return {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[fontWeight],
    fontVariant: ['tabular-nums'],
  };
}

export const TEXT_STYLES: Record<TextVariant, TextStyle> = StyleSheet.create({
  display: createTextStyle('display'),
  title: createTextStyle('title'),
  heading: createTextStyle('heading'),
  body: createTextStyle('body'),
  label: createTextStyle('label'),
  caption: createTextStyle('caption'),
});

/** The app's root provides it, so that no text or icon has to subscribe to the system's scheme. */
export const ColorSchemeContext = createContext<keyof typeof PALETTES>('light');

/** True inside a `BrandSurface`. */
export const BrandSurfaceContext = createContext(false);

function createBrandPalette({ brand, onBrand, onBrandMuted }: Palette): Palette {
  return {
    ...PALETTES.dark,
    brand,
    background: brand,
    surfaceMuted: PALETTES.light.primary,
    text: onBrand,
    textMuted: onBrandMuted,
    primary: onBrand,
    onPrimary: brand,
  };
}

const BRAND_PALETTES = {
  light: createBrandPalette(PALETTES.light),
  dark: createBrandPalette(PALETTES.dark),
};

/** The colours for the system's scheme, and for the surface that the component is drawn on. */
export function usePalette(): Palette {
  return (use(BrandSurfaceContext) ? BRAND_PALETTES : PALETTES)[use(ColorSchemeContext)];
}
