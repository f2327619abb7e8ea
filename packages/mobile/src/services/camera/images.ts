// Native work on pictures in memory, through react-native-nitro-image.
import type { Picture, Size } from '@forefeel/shared';
import {
  Images,
  type Image,
  type PixelFormat,
  type RawPixelData,
} from 'react-native-nitro-image';

import type { PictureCapture } from './worklets';

const BYTES_PER_PIXEL = 4;

/** Hands an image to `task`, and frees it afterwards. */
export async function withImage<T>(
  making: Image | Promise<Image>,
  task: (image: Image) => Promise<T>,
): Promise<T> {
  const image = await making;
  try {
    return await task(image);
  } finally {
    image.dispose();
  }
}

/** Android leaves the padding off the last row. */
function wholeRows({ buffer, bytesPerRow, height }: PictureCapture) {
  if (buffer.byteLength >= bytesPerRow * height) return buffer;
  const whole = new Uint8Array(bytesPerRow * height);
  whole.set(new Uint8Array(buffer));
  return whole.buffer;
}

/** The library knows no padding, so it is loaded as pixels and cropped off. */
async function load(
  capture: PictureCapture,
  pixelFormat: PixelFormat,
): Promise<Image> {
  const { width, height, bytesPerRow } = capture;
  const paddedWidth = bytesPerRow / BYTES_PER_PIXEL;
  // The asynchronous call copies on this thread too, onto Android's small heap.
  const padded = Images.loadFromRawPixelData({
    buffer: wholeRows(capture),
    width: paddedWidth,
    height,
    pixelFormat,
  });
  return paddedWidth === width
    ? padded
    : withImage(padded, image => image.cropAsync(0, 0, width, height));
}

export function trueColourImage(capture: PictureCapture): Promise<Image> {
  return load(capture, capture.blueFirst ? 'BGRX' : 'RGBA');
}

/**
 * iOS draws blue first, as its camera does. Loaded with red and blue exchanged,
 * a picture comes out of a resize as RGBA, and Hermes is spared every pixel.
 */
export function imageToResize(capture: PictureCapture): Promise<Image> {
  return load(capture, capture.blueFirst ? 'RGBX' : 'RGBA');
}

/**
 * Shrinks by at most half at a time, as Android reads only four pixels for each
 * one that it makes and would lose a thin pole between them.
 */
export function withResized<T>(
  image: Image,
  size: Size,
  task: (resized: Image) => Promise<T>,
): Promise<T> {
  const { width, height } = image;
  // Asked for the same size, Android hands back the same bitmap, not a copy.
  if (width === size.width && height === size.height) return task(image);
  const step = image.resizeAsync(
    Math.max(size.width, Math.ceil(width / 2)),
    Math.max(size.height, Math.ceil(height / 2)),
  );
  return withImage(step, nearer => withResized(nearer, size, task));
}

/** `turns` are clockwise quarter turns. */
export function withTurned<T>(
  image: Image,
  turns: number,
  task: (turned: Image) => Promise<T>,
): Promise<T> {
  const degrees = (turns % 4) * 90;
  return degrees
    ? withImage(image.rotateAsync(degrees, false), task)
    : task(image);
}

/** Pixels drawn from `imageToResize`. Any other order is mended in place. */
export function toPicture(raw: RawPixelData, blueFirst: boolean): Picture {
  const { buffer, width, height, pixelFormat } = raw;
  if (pixelFormat.length !== BYTES_PER_PIXEL) {
    throw new Error(`Pixels in ${pixelFormat} order cannot be read`);
  }
  const rgba = new Uint8Array(buffer);
  const wanted = blueFirst ? 'BGR' : 'RGB';
  if (pixelFormat === `${wanted}A`) return { width, height, rgba };

  const [red, green, blue] = [...wanted].map(
    channel => 8 * pixelFormat.indexOf(channel),
  );
  const pixels = new Int32Array(buffer);
  for (let at = pixels.length - 1; at >= 0; at--) {
    const pixel = pixels[at];
    pixels[at] =
      ((pixel >> red) & 0xff) |
      (((pixel >> green) & 0xff) << 8) |
      (((pixel >> blue) & 0xff) << 16) |
      (0xff << 24);
  }
  return { width, height, rgba };
}
