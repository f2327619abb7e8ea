// A picture file as a camera would give it: upright, in colour, 8 bits deep.
import { stat } from 'node:fs/promises';

import type { Frame, Size } from '@forefeel/shared';
import sharp from 'sharp';

import { MAX_MEGAPIXELS } from '../runtime/imageLimits';

export type Still = Pick<Frame, 'width' | 'height' | 'resized'>;

const CAUSES: [RegExp, string][] = [
  [/ENOENT/, 'there is no such file'],
  [/pixel limit/, `it is over the limit of ${MAX_MEGAPIXELS} megapixels`],
  [
    /unsupported image format|compression format/i,
    'it is not a JPEG, PNG, WebP, AVIF, GIF or TIFF picture',
  ],
  [
    /premature end|end of stream|read error|corrupt/i,
    'it is cut off or damaged',
  ],
];

async function decode(path: string) {
  try {
    if ((await stat(path)).size === 0) throw new Error('it is empty');
    return await sharp(path, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_MEGAPIXELS * 1e6,
    })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    const { message } = error as Error;
    const cause = CAUSES.find(([pattern]) => pattern.test(message))?.[1];
    throw new Error(`Can't read ${path}: ${cause ?? message}`);
  }
}

export function stillOf(rgb: Uint8Array, { width, height }: Size): Still {
  return {
    width,
    height,
    resized: async size => ({
      ...size,
      rgba: new Uint8Array(
        await sharp(rgb, { raw: { width, height, channels: 3 } })
          .resize(size.width, size.height, { fit: 'fill' })
          .ensureAlpha()
          .raw()
          .toBuffer(),
      ),
    }),
  };
}

export async function openImage(path: string): Promise<Still> {
  const { data, info } = await decode(path);
  return stillOf(data, info);
}
