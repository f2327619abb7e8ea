// Every pairing of tokens that the screens use keeps WCAG's 7:1.
import fc from 'fast-check';

import { palettes } from './theme';

type Rgb = number[];

/** A token, which may be translucent, laid over a colour. */
function over(token: string, below: Rgb = [0, 0, 0]): Rgb {
  const bytes = token.match(/\w\w/g).map(byte => parseInt(byte, 16));
  const alpha = (bytes[3] ?? 255) / 255;
  return below.map((value, at) => bytes[at] * alpha + value * (1 - alpha));
}

function luminance(colour: Rgb): number {
  const [red, green, blue] = colour
    .map(value => value / 255)
    .map(v => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: string, surface: Rgb): number {
  const both = [luminance(over(ink, surface)), luminance(surface)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', over('#FFFFFF'))).toBeCloseTo(21);
  expect(contrast('#595959', over('#FFFFFF'))).toBeCloseTo(7, 1);
});

describe.each(Object.entries(palettes))('%s', (_, { colors, tones }) => {
  test.each(['text', 'mutedText', 'accent'])('%s on every ground', ink => {
    const grounds = [colors.page, colors.card, tones.plain.pressed];
    for (const ground of [...grounds, tones.tinted.fill]) {
      expect(contrast(colors[ink], over(ground))).toBeGreaterThanOrEqual(7);
    }
  });

  test.each(Object.entries(tones))(
    '%s, at rest and pressed, over the page or any camera picture',
    (_, { ink, fill, pressed }) => {
      const keepsContrast = (below: Rgb) =>
        [fill, pressed].every(token => contrast(ink, over(token, below)) >= 7);
      const pixel = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
      expect(keepsContrast(over(colors.page))).toBe(true);
      fc.assert(
        fc.property(pixel, seen => keepsContrast(over(colors.dimmer, seen))),
        { seed: 1, examples: [[[0, 0, 0]], [[255, 255, 255]]] },
      );
    },
  );
});
