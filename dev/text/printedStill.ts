// Text printed on a white picture, for trying the real recogniser.
import { resolve } from 'node:path';

import sharp from 'sharp';

import { stillOf, type Still } from '../node/openImage';

const FONT_FILE =
  'packages/mobile/src/assets/fonts/AtkinsonHyperlegible-Regular.ttf';
const MARGIN_PX = 100;

export async function printedStill(
  text: string,
  clockwiseDeg = 0,
): Promise<Still> {
  const print = await sharp({
    text: {
      text,
      font: 'Atkinson Hyperlegible 28',
      fontfile: resolve(FONT_FILE),
    },
  })
    .negate()
    .png()
    .toBuffer();
  const { data, info } = await sharp(print)
    .rotate(clockwiseDeg)
    .extend({
      top: MARGIN_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      right: MARGIN_PX,
      background: 'white',
    })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return stillOf(data, info);
}
