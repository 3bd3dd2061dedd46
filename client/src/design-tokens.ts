export interface Palette {
  background: string;
  surface: string;
  /** Pressed rows, chips, skeletons and the track of a progress bar. */
  surfaceMuted: string;
  divider: string;
  /** The outline of a control: 3:1 against every ground. */
  border: string;
  text: string;
  textMuted: string;
  /** The deep green field of the card and the headers. */
  brand: string;
  onBrand: string;
  onBrandMuted: string;
  primary: string;
  onPrimary: string;
  accent: string;
  onAccent: string;
  success: string;
  successSurface: string;
  warning: string;
  warningSurface: string;
  danger: string;
  dangerSurface: string;
  /** Text on a solid `success`, `warning` or `danger` field. */
  onStatus: string;
  scrim: string;
}

export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F6F3EC',
    surface: '#FFFFFF',
    surfaceMuted: '#EBE6DA',
    divider: '#DED8CA',
    border: '#7F8174',
    text: '#1B1F1A',
    textMuted: '#5C5F55',
    brand: '#0B3D2C',
    onBrand: '#FFFFFF',
    onBrandMuted: '#BBD8CA',
    primary: '#0F5A3F',
    onPrimary: '#FFFFFF',
    accent: '#FFB31A',
    onAccent: '#1F1600',
    success: '#13693F',
    successSurface: '#DFF0E4',
    warning: '#7A4E00',
    warningSurface: '#FFEFC9',
    danger: '#B3261E',
    dangerSurface: '#FBE5E1',
    onStatus: '#FFFFFF',
    scrim: '#0A0F0B99',
  },
  dark: {
    background: '#121512',
    surface: '#1C211D',
    surfaceMuted: '#2A302A',
    divider: '#343A33',
    border: '#82887C',
    text: '#F1EFE7',
    textMuted: '#AEB2A6',
    brand: '#11493A',
    onBrand: '#FFFFFF',
    onBrandMuted: '#BBD8CA',
    primary: '#6FD3A4',
    onPrimary: '#06241A',
    accent: '#FFB31A',
    onAccent: '#1F1600',
    success: '#6FD3A4',
    successSurface: '#16352A',
    warning: '#FFC95C',
    warningSurface: '#3A2D0E',
    danger: '#FF9A8F',
    dangerSurface: '#431E1A',
    onStatus: '#121512',
    scrim: '#000000B3',
  },
};

/** Scanners need dark modules on a light ground in both colour schemes. */
export const QR_COLORS = { foreground: '#000000', background: '#FFFFFF' } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADII = { control: 8, panel: 12, card: 16, round: 999 } as const;

export const MIN_TARGET_SIZE = 48;

export const FONT_FAMILY = 'Barlow';

export const TYPE_SCALE = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: 700 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: 700 },
  heading: { fontSize: 20, lineHeight: 24, fontWeight: 600 },
  label: { fontSize: 17, lineHeight: 24, fontWeight: 600 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: 400 },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: 400 },
} as const;
