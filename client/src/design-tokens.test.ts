import { describe, expect, test } from '@jest/globals';
import { PALETTES } from './design-tokens.ts';

/** WCAG 2's relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_GROUND = [
  ...['text', 'textMuted', 'primary', 'success', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((ground) => [text, ground]),
  ),
  ...['success', 'warning', 'danger'].flatMap((status) => [
    [status, `${status}Surface`],
    ['onStatus', status],
  ]),
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  test('gives every text colour a contrast of 4.5 on its grounds', () => {
    const failingPairs = TEXT_ON_GROUND.filter((names) => {
      const luminances = names.map((name) => getLuminance(PALETTES[scheme][name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  });
});
