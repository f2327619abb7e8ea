// Moves pixels between the browser's pictures and the core's.
import type { Picture, Size } from '@forefeel/shared';

import type { Shot } from './source';

export const PREVIEW_SIDE = 640;

/** Setting a canvas's size makes it anew, even if the size is the same. */
export function setSize(canvas: Size, { width, height }: Size): void {
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
  }
}

function scratch(): (size: Size) => OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  return size => {
    setSize(canvas, size);
    return context;
  };
}

const [input, output] = [scratch(), scratch()];

export function imageDataOf({ rgba, width, height }: Picture): ImageData {
  const bytes = new Uint8ClampedArray(rgba.buffer as ArrayBuffer);
  return new ImageData(bytes, width, height);
}

/** Stretches the image smoothly, and lays anything see-through on white. */
export function pictureOf(image: CanvasImageSource, size: Size): Picture {
  const { width, height } = size;
  const context = output(size);
  context.imageSmoothingQuality = 'medium';
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, rgba: new Uint8Array(data.buffer) };
}

export function stretched(picture: Picture, size: Size): Picture {
  const context = input(picture);
  context.putImageData(imageDataOf(picture), 0, 0);
  return pictureOf(context.canvas, size);
}

export function fitsIn(inner: Size, outer: Size): boolean {
  return inner.width <= outer.width && inner.height <= outer.height;
}

/** The size, shrunk if need be until its longer side is `side`. */
export function within({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A shot by a camera that tells nothing of its lens, its tilt or depth. */
export function plainShot(picture: Picture): Shot {
  const small = within(picture, PREVIEW_SIDE);
  const preview = fitsIn(picture, small) ? picture : stretched(picture, small);
  return {
    width: picture.width,
    height: picture.height,
    horizontalFovDeg: null,
    gravity: null,
    sensorDepth: null,
    trueDistanceM: null,
    preview,
    resized: async size =>
      stretched(fitsIn(size, preview) ? preview : picture, size),
  };
}
