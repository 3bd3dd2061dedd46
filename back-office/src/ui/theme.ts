import {
  FONT_FAMILY,
  PALETTES,
  RADII,
  type ColorScheme,
  type Palette,
} from '@fuel-card/client/design-tokens';
import { useTheme, type ThemeOptions } from '@mui/material';

/** The design tokens' colours for the current colour scheme. */
export function usePalette(): Palette {
  return PALETTES[useTheme().palette.mode];
}

function createComponentStyles(colors: Palette): ThemeOptions['components'] {
  const hairline = `1px solid ${colors.divider}`;
  const fieldProps = {
    variant: 'outlined',
    size: 'small',
    margin: 'dense',
    fullWidth: true,
  } as const;
  return {
    MuiCssBaseline: {
      styleOverrides: {
        // Turns off hinting, which on Linux joins the dot of Barlow's "i" to its stem.
        '*': { textRendering: 'geometricPrecision' },
        body: { fontVariantNumeric: 'tabular-nums' },
        '::-webkit-search-cancel-button': { filter: 'grayscale(1)' },
        '.lucide': { flexShrink: 0 },
      },
    },
    MuiButtonBase: {
      defaultProps: { disableRipple: true },
      styleOverrides: {
        root: {
          '&.Mui-focusVisible': { outline: `2px solid ${colors.primary}`, outlineOffset: 2 },
        },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: { lineHeight: 1.25 },
        sizeSmall: { minHeight: 32, paddingInline: 10, fontSize: '0.875rem', whiteSpace: 'nowrap' },
        sizeMedium: { minHeight: 40, paddingInline: 16 },
        sizeLarge: { minHeight: 48, fontSize: '1.0625rem' },
      },
    },
    MuiPaper: {
      defaultProps: { elevation: 0 },
      styleOverrides: { root: { backgroundImage: 'none', boxShadow: 'none' } },
    },
    MuiCard: { styleOverrides: { root: { border: hairline, borderRadius: RADII.panel } } },
    MuiPopover: { styleOverrides: { paper: { border: `1px solid ${colors.border}` } } },
    MuiDialog: {
      styleOverrides: {
        paper: { border: hairline, borderRadius: RADII.card, margin: 16 },
        paperFullWidth: { width: 'calc(100% - 32px)' },
      },
    },
    MuiDialogTitle: {
      defaultProps: { variant: 'h2' },
      styleOverrides: { root: { padding: '24px 24px 8px', overflowWrap: 'anywhere' } },
    },
    MuiDialogActions: { styleOverrides: { root: { padding: '0 24px 24px' } } },
    MuiTextField: { defaultProps: fieldProps },
    MuiFormControl: { defaultProps: fieldProps },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { backgroundColor: colors.surface },
        notchedOutline: { borderColor: colors.border },
      },
    },
    MuiFormHelperText: {
      styleOverrides: { root: { marginBottom: 4, fontSize: '0.8125rem', lineHeight: 1.3 } },
    },
    MuiSwitch: {
      styleOverrides: { switchBase: { color: colors.textMuted }, thumb: { boxShadow: 'none' } },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderBottom: hairline },
        sizeSmall: {
          padding: 10,
          '&:first-of-type': { paddingLeft: 16 },
          '&:last-of-type': { paddingRight: 16 },
        },
        paddingCheckbox: { padding: 0 },
        head: { color: colors.textMuted, fontSize: '0.8125rem', whiteSpace: 'nowrap' },
      },
    },
    MuiAlert: {
      styleOverrides: {
        standardError: { backgroundColor: colors.dangerSurface, color: colors.danger },
        standardWarning: { backgroundColor: colors.warningSurface, color: colors.warning },
        standardSuccess: { backgroundColor: colors.successSurface, color: colors.success },
        standardInfo: { backgroundColor: colors.surfaceMuted, color: colors.text },
      },
    },
  };
}

export function createThemeOptions(mode: ColorScheme): ThemeOptions {
  const colors = PALETTES[mode];
  return {
    palette: {
      mode,
      // With the default of 0.2, a hovered button in the dark theme falls below AA contrast.
      tonalOffset: 0.1,
      primary: { main: colors.primary, contrastText: colors.onPrimary },
      secondary: { main: colors.brand, contrastText: colors.onBrand },
      success: { main: colors.success, contrastText: colors.onStatus },
      warning: { main: colors.warning, contrastText: colors.onStatus },
      error: { main: colors.danger, contrastText: colors.onStatus },
      info: { main: colors.textMuted, contrastText: colors.onStatus },
      background: { default: colors.background, paper: colors.surface },
      text: { primary: colors.text, secondary: colors.textMuted },
      divider: colors.divider,
    },
    shape: { borderRadius: RADII.control },
    // One step denser than the phone's type scale: staff read tables at a desk.
    typography: {
      fontFamily: `${FONT_FAMILY}, sans-serif`,
      fontWeightMedium: 600,
      h1: { fontSize: '1.75rem', lineHeight: 1.2, fontWeight: 700 },
      h2: { fontSize: '1.25rem', lineHeight: 1.2, fontWeight: 600 },
      h3: { fontSize: '1.0625rem', lineHeight: 1.4, fontWeight: 600 },
      body2: { fontSize: '0.9375rem' },
      caption: { fontSize: '0.8125rem' },
      button: { fontSize: '0.9375rem', textTransform: 'none' },
    },
    components: createComponentStyles(colors),
  };
}
