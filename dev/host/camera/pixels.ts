// Moves pixels between the browser's pictures and the core's.
import type { Picture, Size } from '@forefeel/shared';

import type { Shot } from './source';

const PREVIEW_SIDE = 640;

function scratch(): (size: Size) => OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  return ({ width, height }) => {
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height });
    }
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
  context.imageSmoothingQuality = 'high';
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

/** The size, shrunk if need be until its longer side is `side`. */
export function within({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A shot by a camera that tells nothing of its lens, its tilt or depth. */
export function plainShot(picture: Picture): Shot {
  return {
    width: picture.width,
    height: picture.height,
    horizontalFovDeg: null,
    gravity: null,
    sensorDepth: null,
    trueDistanceM: null,
    preview: stretched(picture, within(picture, PREVIEW_SIDE)),
    resized: async size => stretched(picture, size),
  };
}
