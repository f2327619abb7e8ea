// react-native-nitro-image on real pixels. As on Android, a resize reads only
// the four nearest pixels, and one to the same size shares its bitmap.
import type * as Library from 'react-native-nitro-image';

import { hybrid, partOf, world } from './world';

export interface Bitmap {
  width: number;
  height: number;
  rgba: Uint8Array;
  recycled?: boolean;
}

/** What each base64 "JPEG" holds. */
export const encoded = new Map<string, Bitmap>();
const jpegs = new WeakMap<ArrayBuffer, Bitmap>();
const { floor, min, max } = Math;

function draw(
  width: number,
  height: number,
  byteAt: (x: number, y: number, channel: number) => number,
): Bitmap {
  const rgba = new Uint8Array(4 * width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 4; channel++) {
        rgba[at++] = byteAt(x, y, channel);
      }
    }
  }
  return { width, height, rgba };
}

function imageOf(bitmap: Bitmap): Library.Image {
  const { width, height, rgba } = bitmap;
  const at = (x: number, y: number, channel: number) =>
    rgba[4 * (min(y, height - 1) * width + min(x, width - 1)) + channel];
  const later = async <T>(work: () => T) => {
    await Promise.resolve();
    if (bitmap.recycled) throw new Error('A recycled bitmap was used');
    return work();
  };
  const resize = (toWidth: number, toHeight: number) =>
    draw(toWidth, toHeight, (x, y, channel) => {
      const across = max(0, ((x + 0.5) * width) / toWidth - 0.5);
      const down = max(0, ((y + 0.5) * height) / toHeight - 0.5);
      const left = floor(across);
      const top = floor(down);
      const right = across - left;
      const upper =
        at(left, top, channel) * (1 - right) +
        at(left + 1, top, channel) * right;
      const lower =
        at(left, top + 1, channel) * (1 - right) +
        at(left + 1, top + 1, channel) * right;
      return upper + (lower - upper) * (down - top) + 0.5;
    });
  const rotate = (degrees: number) => {
    const [right, bottom] = [width - 1, height - 1];
    if (degrees === 180) {
      return draw(width, height, (x, y, c) => at(right - x, bottom - y, c));
    }
    return draw(height, width, (x, y, c) =>
      degrees === 90 ? at(y, bottom - x, c) : at(right - y, x, c),
    );
  };

  return hybrid<Library.Image>('image', {
    width,
    height,
    dispose: () => void (bitmap.recycled = true),
    resizeAsync: (w, h) =>
      later(() => imageOf(w === width && h === height ? bitmap : resize(w, h))),
    rotateAsync: degrees => later(() => imageOf(rotate(degrees))),
    cropAsync: (left, top, right, bottom) =>
      later(() =>
        imageOf(
          draw(right - left, bottom - top, (x, y, c) =>
            at(left + x, top + y, c),
          ),
        ),
      ),
    toRawPixelDataAsync: () =>
      later(() => {
        const pixelFormat = world.os === 'ios' ? world.drawnOrder : 'RGBA';
        const order = [...pixelFormat].map(name => 'RGBA'.indexOf(name));
        const bytes = draw(width, height, (x, y, c) => at(x, y, order[c])).rgba;
        const buffer = bytes.buffer as ArrayBuffer;
        return { buffer, width, height, pixelFormat } as const;
      }),
    toEncodedImageDataAsync: imageFormat =>
      later(() => {
        const buffer = new ArrayBuffer(1);
        jpegs.set(buffer, bitmap);
        return { buffer, width, height, imageFormat };
      }),
  });
}

export const Images = partOf<typeof Library.Images>({
  loadFromRawPixelData({ buffer, width, height, pixelFormat }) {
    if (buffer.byteLength < 4 * width * height) {
      throw new Error('ByteBuffer is too small!');
    }
    const bytes = new Uint8Array(buffer);
    const order = [...'RGB'].map(name => pixelFormat.indexOf(name));
    return imageOf(
      draw(width, height, (x, y, channel) =>
        channel === 3 ? 255 : bytes[4 * (y * width + x) + order[channel]],
      ),
    );
  },
});

export const thumbHashToBase64String: typeof Library.thumbHashToBase64String =
  buffer => {
    const text = `jpeg${encoded.size}`;
    encoded.set(text, jpegs.get(buffer) as Bitmap);
    return text;
  };
