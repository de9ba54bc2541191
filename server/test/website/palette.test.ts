import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPalette, getContrastRatio } from '../../src/modules/publicSite/palette.js';

const colors = fc
  .uint8Array({ minLength: 3, maxLength: 3 })
  .map((channels) => `#${Buffer.from(channels).toString('hex')}`);

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#ff0000', 4],
])('computes the contrast of %s on white as %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#ffffff')).toBeCloseTo(expectedRatio);
});

it.each(['light', 'dark'])(
  'keeps a text contrast of 4.5 for any accent in the %s scheme',
  (scheme) => {
    fc.assert(
      fc.property(colors, (accent) => {
        const { onAccent, accentShade, link, background, tint } = buildPalette(accent, scheme);
        const pairs = [
          [onAccent, accent],
          [onAccent, accentShade],
          [link, background],
          [link, tint],
        ];
        return pairs.every(
          ([textColor, fillColor]) => getContrastRatio(textColor, fillColor) >= 4.5,
        );
      }),
      { seed: 1, numRuns: 2000, examples: [['#ffffff'], ['#000000'], ['#777777'], ['#ffff00']] },
    );
  },
);
