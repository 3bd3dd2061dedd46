import {
  FONT_FAMILY,
  MIN_TARGET_SIZE,
  PALETTES,
  RADII,
  SPACING,
  TYPE_SCALE,
} from './design-tokens.ts';

const ROOT_FONT_SIZE = 16;

function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}-${kebabName}: ${formatValue(value)};`;
    })
    .join('\n');
}

/** The design tokens as CSS: `--color-text-muted`, `--space-lg`, `--radius-card`, `--font-body`. */
export function createTokenStylesheet(): string {
  const fonts = declareVariables(
    'font',
    TYPE_SCALE,
    ({ fontWeight, fontSize, lineHeight }) =>
      `${fontWeight} ${fontSize / ROOT_FONT_SIZE}rem/${lineHeight / ROOT_FONT_SIZE}rem ${FONT_FAMILY}, sans-serif`,
  );
  return `
    :root {
      color-scheme: light dark;
      --min-target-size: ${MIN_TARGET_SIZE}px;
      ${declareVariables('space', SPACING, (size) => `${size}px`)}
      ${declareVariables('radius', RADII, (size) => `${size}px`)}
      ${declareVariables('color', { ...PALETTES.light }, String)}
      ${fonts}
    }
    @media screen and (prefers-color-scheme: dark) {
      :root { ${declareVariables('color', { ...PALETTES.dark }, String)} }
    }`;
}
